import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {bearing as getTurfBearing} from '@turf/bearing';
import {destination as getTurfDestination} from '@turf/destination';
import {distance as getTurfDistance} from '@turf/distance';

export function getDistanceKm(from: LatLon, to: LatLon): number {
  return getTurfDistance([from.lon, from.lat], [to.lon, to.lat]);
}

/** The heading at the start, in degrees clockwise from true north. */
export function getInitialBearing(from: LatLon, to: LatLon): number {
  return (getTurfBearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function getDestination(from: LatLon, bearing: number, kilometers: number): LatLon {
  const [lon, lat] = getTurfDestination([from.lon, from.lat], kilometers, bearing).geometry.coordinates;
  return {lat, lon: wrapLongitude(lon)};
}

/** Evenly spaced, both ends included. */
export function listPointsAlong(from: LatLon, to: LatLon, count: number): LatLon[] {
  const [bearing, kilometers] = [getInitialBearing(from, to), getDistanceKm(from, to)];
  return Array.from({length: count}, (_, index) => getDestination(from, bearing, (kilometers * index) / (count - 1)));
}

/** A closed ring: the last point repeats the first. */
export function createRing(center: LatLon, radiusKm: number, sides: number): LatLon[] {
  return Array.from({length: sides + 1}, (_, index) => getDestination(center, (360 * (index % sides)) / sides, radiusKm));
}
