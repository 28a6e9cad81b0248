import {useMapMarkers} from '@skyperch/app/map/useMap';
import {COLORS} from '@skyperch/app/theme/colors';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {StormTrack} from '@skyperch/domain/analysis/stormTrack';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Marker} from '@skyperch/map/messages/markers';
import {useEffect, useMemo} from 'react';

function createTrackMarkers({points, lostAfter}: StormTrack, radiusKm: number): Marker[] {
  const positions = points.map(({lat, lon}) => ({lat, lon}));
  const markers: Marker[] = [
    {id: 'storm-track', kind: 'line', points: positions, color: COLORS.text},
    ...points.map(({scanTime}, index): Marker => ({id: `storm-${scanTime}`, kind: 'circle', center: positions[index], radiusKm, scanTime, color: COLORS.text})),
  ];
  if (lostAfter) markers.push({id: 'storm-lost', kind: 'dot', position: positions[positions.length - 1], label: 'Lost', color: COLORS.warning});
  return markers;
}

/** Draws `track`, with a circle on each frame's position. Without a track, it marks `tappedPosition`. */
export function useTrackMarkers(track: StormTrack | undefined, tappedPosition: LatLon, radiusKm: number): void {
  const markers = useMemo(
    (): Marker[] => (track ? createTrackMarkers(track, radiusKm) : [{id: 'storm-start', kind: 'dot', position: tappedPosition}]),
    [track, tappedPosition, radiusKm],
  );
  useMapMarkers(useViewer().map, markers);
}

/** Centers the camera on `track` in step with the loop. */
export function useCameraTrack(track: StormTrack | undefined): void {
  const {map} = useViewer();
  useEffect(() => {
    if (!track) return;
    map.state.setState({cameraTrack: Object.fromEntries(track.points.map(({scanTime, ...position}) => [scanTime, position]))});
    return () => map.state.setState({cameraTrack: null});
  }, [map, track]);
}
