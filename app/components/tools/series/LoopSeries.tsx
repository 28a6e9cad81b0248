import type {CursorStep} from '@skyperch/app/components/charts/ChartCursorArea';
import {findNearestIndex} from '@skyperch/app/components/charts/chartGeometry';
import {TimeSeriesChart} from '@skyperch/app/components/charts/TimeSeriesChart';
import {QueryResult} from '@skyperch/app/components/tools/QueryResult';
import {useSeriesRadius} from '@skyperch/app/components/tools/series/SeriesOptions';
import {TermLabel} from '@skyperch/app/components/tools/TermLabel';
import {ToolMessage} from '@skyperch/app/components/tools/ToolMessage';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import {useTimeSeries} from '@skyperch/app/tools/toolQueries';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {listTicks} from '@skyperch/app/viewer/ticks';
import type {PaneLoop} from '@skyperch/app/viewer/usePaneLoop';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {TrackPoint} from '@skyperch/domain/analysis/stormTrack';
import type {TemperatureSample} from '@skyperch/domain/analysis/temperatureTrend';
import {clamp} from '@skyperch/domain/numbers';
import type {TimeSeries} from '@skyperch/domain/probe';
import {findProduct} from '@skyperch/domain/products/catalog';
import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import {useMemo, type ReactNode} from 'react';
import {useStore} from 'zustand';

/** Returns one sample for each frame and each missing scan of the loop. */
function listSamples(series: TimeSeries, {frames, list}: PaneLoop): TemperatureSample[] {
  const kelvinByScanTime = new Map(series.points.map(point => [point.scanTime, point.value]));
  return listTicks(frames, list?.gaps ?? [], {}).map(({scanTime}) => {
    const kelvin = kelvinByScanTime.get(scanTime) ?? null;
    return {time: Date.parse(scanTime), celsius: kelvin === null ? null : kelvin - ZERO_CELSIUS_IN_KELVIN};
  });
}

function LinkedChart({series}: {series: TimeSeries}): ReactNode {
  const {map, showFrame} = useViewer();
  const [loop] = useLoops();
  const shownScanTime = useStore(map.status, status => status.scanTime);
  const samples = useMemo(() => listSamples(series, loop), [series, loop]);
  if (samples.every(sample => sample.celsius === null)) return <ToolMessage message="No scan of this loop has a value here." />;

  const frameTimes = loop.frames.map(frame => Date.parse(frame.scanTime));
  const cursorTime = shownScanTime ? Date.parse(shownScanTime) : frameTimes[frameTimes.length - 1];
  const showFrameAt = (index: number): void => showFrame(loop.frames[clamp(index, 0, frameTimes.length - 1)].scanTime);
  const selectTime = (time: number): void => showFrameAt(findNearestIndex(frameTimes, time));
  const stepCursor = ({right, up}: CursorStep): void => showFrameAt(findNearestIndex(frameTimes, cursorTime) + right + up);
  return <TimeSeriesChart samples={samples} cursorTime={cursorTime} onSelectTime={selectTime} onStep={stepCursor} />;
}

/** Charts the coldest pixel around each of `centers`, with a cursor that is tied to the loop. */
export function LoopSeries({centers}: {centers: TrackPoint[]}): ReactNode {
  const [productId] = useToolState('seriesProductId');
  const radius = useSeriesRadius();
  const query = useTimeSeries(productId, centers, radius.kilometers);
  return (
    <QueryResult query={query}>
      {series => (
        <>
          <LinkedChart series={series} />
          <TermLabel term={ANALYSIS_TERMS.coolingRate} label={`Coldest ${findProduct(productId)?.name} pixel within ${radius.label}`} justifyContent="space-between" />
        </>
      )}
    </QueryResult>
  );
}
