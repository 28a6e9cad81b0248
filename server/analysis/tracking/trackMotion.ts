import type {TrackMotion, TrackPoint} from '@skyperch/domain/analysis/stormTrack';
import {getDistanceKm, getInitialBearing} from '@skyperch/domain/geo/greatCircle';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {KILOMETERS_PER_NAUTICAL_MILE} from '@skyperch/domain/units';

/** Half an hour, less the jitter in scan starts. A longer window would hide a storm's turn. */
const MOTION_WINDOW = 29.5 * MINUTE;

/** Returns the mean motion over the last `MOTION_WINDOW` of `points`, which are oldest first. */
export function getTrackMotion(points: TrackPoint[]): TrackMotion | null {
  if (points.length < 2) return null;
  const last = points[points.length - 1];
  const getAge = (point: TrackPoint): number => Date.parse(last.scanTime) - Date.parse(point.scanTime);
  const first = points.findLast(point => getAge(point) >= MOTION_WINDOW) ?? points[0];
  const speed = getDistanceKm(first, last) / KILOMETERS_PER_NAUTICAL_MILE / (getAge(first) / HOUR);
  return {speed, heading: getInitialBearing(first, last), from: first.scanTime, to: last.scanTime};
}
