import {notify} from '@skyperch/app/components/content/Notices';
import {getPointLabel, MAX_POINT_COUNT, measureLegs, type Leg} from '@skyperch/app/field/measurement';
import {useMapEvent, useMapMarkers} from '@skyperch/app/map/useMap';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {formatDistance, type UnitSystem} from '@skyperch/domain/units';
import type {Marker} from '@skyperch/map/messages/markers';
import {useMemo, useState} from 'react';

interface Measurement {
  pointCount: number;
  legs: Leg[];
  removeLastPoint: () => void;
  clearPoints: () => void;
}

function getHandleId(index: number): string {
  return `measure-point-${index}`;
}

function createMarkers(points: LatLon[], units: UnitSystem): Marker[] {
  const handles = points.map((position, index): Marker => ({id: getHandleId(index), kind: 'handle', position, label: getPointLabel(index)}));
  if (points.length < 2) return handles;
  const labels = measureLegs(points).map(leg => formatDistance(leg.kilometers, units));
  return [{id: 'measure-line', kind: 'line', points, labels}, ...handles];
}

/** Collects the points that the user taps and drags on the map, for as long as the caller is mounted. */
export function useMeasurement(): Measurement {
  const {map} = useViewer();
  const [units] = useSetting('units');
  const [points, setPoints] = useState<LatLon[]>([]);
  const markers = useMemo(() => createMarkers(points, units), [points, units]);
  useMapMarkers(map, markers);

  useMapEvent(map, 'tap', ({position}) => {
    if (!position) notify('info', 'That’s space. Tap a point on the Earth.');
    else if (points.length >= MAX_POINT_COUNT) notify('info', `A measurement holds up to ${MAX_POINT_COUNT} points. Drag one, or clear them.`);
    else setPoints(current => [...current, position]);
  });
  useMapEvent(map, 'markerDragged', ({id, position}) => setPoints(current => current.map((point, index) => (getHandleId(index) === id ? position : point))));

  return {
    pointCount: points.length,
    legs: measureLegs(points),
    removeLastPoint: () => setPoints(current => current.slice(0, -1)),
    clearPoints: () => setPoints([]),
  };
}
