import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';

export const KM_PER_DEGREE = 111.2;

/** Kilometers on a flat map around a weather system. */
export interface Offset {
  east: number;
  north: number;
}

export function offsetFrom(origin: LatLon, {lat, lon}: LatLon): Offset {
  return {east: wrapLongitude(lon - origin.lon) * KM_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE), north: (lat - origin.lat) * KM_PER_DEGREE};
}

export function movedBy({lat, lon}: LatLon, {east, north}: Offset): LatLon {
  return {lat: lat + north / KM_PER_DEGREE, lon: wrapLongitude(lon + east / (KM_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)))};
}

/** Counterclockwise, in radians. */
export function turned({east, north}: Offset, angle: number): Offset {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {east: east * cosine - north * sine, north: east * sine + north * cosine};
}

export function lengthOf({east, north}: Offset): number {
  return Math.sqrt(east * east + north * north);
}

export function getPlanarDistanceKm(origin: LatLon, position: LatLon): number {
  return lengthOf(offsetFrom(origin, position));
}
