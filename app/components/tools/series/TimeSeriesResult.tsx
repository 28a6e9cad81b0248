import {Button} from '@skyperch/app/components/content/Button';
import {Column} from '@skyperch/app/components/core';
import {NoImageryMessage} from '@skyperch/app/components/tools/ToolMessage';
import {LoopSeries} from '@skyperch/app/components/tools/series/LoopSeries';
import {SeriesOptions, useSeriesRadius} from '@skyperch/app/components/tools/series/SeriesOptions';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useMapMarkers} from '@skyperch/app/map/useMap';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {Marker} from '@skyperch/map/messages/markers';
import {useMemo, type ReactNode} from 'react';

/** A component of its own, so that a drag does not render the chart again. */
function RadiusMarker(): null {
  const [[center]] = useToolState('markerPoints');
  const radiusKm = useSeriesRadius().kilometers;
  const markers = useMemo((): Marker[] => [{id: 'series-radius', kind: 'circle', center, radiusKm}], [center, radiusKm]);
  useMapMarkers(useViewer().map, markers);
  return null;
}

export function TimeSeriesResult(): ReactNode {
  const {toolStore, viewer} = useRuntime();
  const [points] = useToolState('points');
  const [{frames}] = useLoops();

  function followStorm(): void {
    viewer.startMode('followStorm');
    toolStore.setState({points, markerPoints: points, scanTime: viewer.map.status.getState().scanTime});
  }

  return (
    <Column px={16} pt={8} pb={16}>
      <RadiusMarker />
      {frames.length > 0 ? <LoopSeries centers={frames.map(({scanTime}) => ({...points[0], scanTime}))} /> : <NoImageryMessage />}
      <Button label="Ride with this storm" icon="navigate-outline" onPress={followStorm} mb={12} />
      <SeriesOptions />
    </Column>
  );
}
