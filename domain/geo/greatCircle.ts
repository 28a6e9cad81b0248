import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';

export const EARTH_RADIUS_KM = 6371.0088;

export function distanceKm(from: LatLon, to: LatLon): number {
  const [fromLatitude, toLatitude, eastward] = [from.lat, to.lat, to.lon - from.lon].map(degrees => degrees * RADIANS_PER_DEGREE);
  const haversine = Math.sin((toLatitude - fromLatitude) / 2) ** 2 + Math.cos(fromLatitude) * Math.cos(toLatitude) * Math.sin(eastward / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** The heading at the start, in degrees clockwise from true north. */
export function initialBearing(from: LatLon, to: LatLon): number {
  const [fromLatitude, toLatitude, eastward] = [from.lat, to.lat, to.lon - from.lon].map(degrees => degrees * RADIANS_PER_DEGREE);
  const north = Math.cos(fromLatitude) * Math.sin(toLatitude) - Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(eastward);
  return (Math.atan2(Math.sin(eastward) * Math.cos(toLatitude), north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function destination(from: LatLon, bearing: number, kilometers: number): LatLon {
  const [latitude, heading, arc] = [from.lat * RADIANS_PER_DEGREE, bearing * RADIANS_PER_DEGREE, kilometers / EARTH_RADIUS_KM];
  const north = Math.sin(latitude) * Math.cos(arc) + Math.cos(latitude) * Math.sin(arc) * Math.cos(heading);
  const outward = Math.cos(latitude) * Math.cos(arc) - Math.sin(latitude) * Math.sin(arc) * Math.cos(heading);
  const eastward = Math.atan2(Math.sin(heading) * Math.sin(arc), outward);
  return {lat: Math.asin(clamp(north, -1, 1)) / RADIANS_PER_DEGREE, lon: wrapLongitude(from.lon + eastward / RADIANS_PER_DEGREE)};
}

/** Evenly spaced, both ends included. */
export function pointsAlong(from: LatLon, to: LatLon, count: number): LatLon[] {
  const [bearing, kilometers] = [initialBearing(from, to), distanceKm(from, to)];
  return Array.from({length: count}, (_, index) => destination(from, bearing, (kilometers * index) / (count - 1)));
}

/** A closed ring: the last point repeats the first. */
export function ringAround(center: LatLon, radiusKm: number, sides: number): LatLon[] {
  return Array.from({length: sides + 1}, (_, index) => destination(center, (360 * (index % sides)) / sides, radiusKm));
}
