import {formatCompassPoint} from '@skyperch/domain/geo/compass';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {getDistanceKm, getInitialBearing} from '@skyperch/domain/geo/greatCircle';
import {formatDistance, type UnitSystem} from '@skyperch/domain/units';

const POINT_LABELS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const MAX_POINT_COUNT = POINT_LABELS.length;

export interface Leg {
  name: string;
  kilometers: number;
  /** At the start of the leg, in degrees clockwise from true north. */
  bearing: number;
}

export function getPointLabel(index: number): string {
  return POINT_LABELS[index];
}

export function measureLegs(points: LatLon[]): Leg[] {
  return points.slice(1).map((end, index) => ({
    name: `${getPointLabel(index)}–${getPointLabel(index + 1)}`,
    kilometers: getDistanceKm(points[index], end),
    bearing: getInitialBearing(points[index], end),
  }));
}

/** `primary` is in `units`, and `secondary` holds the other two units. */
export function formatDistances(kilometers: number, units: UnitSystem): {primary: string; secondary: string} {
  const otherUnits = units === 'metric' ? 'imperial' : 'metric';
  return {primary: formatDistance(kilometers, units), secondary: `${formatDistance(kilometers, otherUnits)} · ${formatDistance(kilometers, 'nautical')}`};
}

/** "045° NE" */
export function formatBearing(bearing: number): string {
  const degrees = String(Math.round(bearing) % 360).padStart(3, '0');
  return `${degrees}° ${formatCompassPoint(bearing)}`;
}
