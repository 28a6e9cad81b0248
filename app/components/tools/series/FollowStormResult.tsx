import {Toggle} from '@skyperch/app/components/content/Toggle';
import {Column, Rule} from '@skyperch/app/components/core';
import {QueryResult} from '@skyperch/app/components/tools/QueryResult';
import {LoopSeries} from '@skyperch/app/components/tools/series/LoopSeries';
import {SeriesOptions, useSeriesRadius} from '@skyperch/app/components/tools/series/SeriesOptions';
import {TrackSummary} from '@skyperch/app/components/tools/series/TrackSummary';
import {NoImageryMessage} from '@skyperch/app/components/tools/ToolMessage';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useStormTrack} from '@skyperch/app/tools/toolQueries';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useCameraTrack, useTrackMarkers} from '@skyperch/app/tools/useTrackOnMap';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import type {StormTrack} from '@skyperch/domain/analysis/stormTrack';
import {useEffect, type ReactNode} from 'react';

/** A live loop eventually drops the scan that was tapped. Tracking then restarts from the newest known position. */
function useRestartFromNewest(track: StormTrack | undefined, isStartBeforeLoop: boolean): void {
  const {toolStore} = useRuntime();
  useEffect(() => {
    if (!track || !isStartBeforeLoop || track.points.length === 1) return;
    const {scanTime, ...position} = track.points[track.points.length - 1];
    toolStore.setState({points: [position], markerPoints: [position], scanTime});
  }, [toolStore, track, isStartBeforeLoop]);
}

function TrackedStorm({scanTimes}: {scanTimes: string[]}): ReactNode {
  const [[position]] = useToolState('points');
  const [tappedScanTime] = useToolState('scanTime');
  const [isCentered, setIsCentered] = useToolState('keepsStormCentered');
  const start = {...position, scanTime: tappedScanTime ?? scanTimes[scanTimes.length - 1]};
  const query = useStormTrack(start, scanTimes);
  const currentTrack = query.isPlaceholderData ? undefined : query.data;
  useTrackMarkers(currentTrack, position, useSeriesRadius().kilometers);
  useCameraTrack(isCentered ? currentTrack : undefined);
  useRestartFromNewest(currentTrack, start.scanTime < scanTimes[0]);

  return (
    <QueryResult query={query}>
      {track => (
        <>
          <TrackSummary track={track} />
          {track.motion && (
            <>
              <Toggle label="Keep the storm centered" value={isCentered} onChange={setIsCentered} mx={-16} />
              <Rule mb={8} />
              <LoopSeries centers={track.points} />
              <SeriesOptions />
            </>
          )}
        </>
      )}
    </QueryResult>
  );
}

export function FollowStormResult(): ReactNode {
  const [{frames}] = useLoops();
  return (
    <Column px={16} pt={8} pb={16}>
      {frames.length > 0 ? <TrackedStorm scanTimes={frames.map(frame => frame.scanTime)} /> : <NoImageryMessage />}
    </Column>
  );
}
