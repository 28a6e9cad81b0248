import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {DAY} from '@skyperch/domain/time';

const J2000 = Date.UTC(2000, 0, 1, 12);
const OBLIQUITY = 23.437 * RADIANS_PER_DEGREE;

/** Where the sun stands overhead, good to about 0.02°. */
export function subsolarPoint(instant: number): LatLon {
  const days = (instant - J2000) / DAY;
  const meanAnomaly = (357.529 + 0.98560028 * days) * RADIANS_PER_DEGREE;
  const eclipticLongitude = (280.459 + 0.98564736 * days + 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly)) * RADIANS_PER_DEGREE;
  const rightAscension = Math.atan2(Math.cos(OBLIQUITY) * Math.sin(eclipticLongitude), Math.cos(eclipticLongitude)) / RADIANS_PER_DEGREE;
  const siderealAngle = 280.46061837 + 360.98564736629 * days;
  return {lat: Math.asin(Math.sin(OBLIQUITY) * Math.sin(eclipticLongitude)) / RADIANS_PER_DEGREE, lon: wrapLongitude(rightAscension - siderealAngle)};
}

/** 1 with the sun overhead, 0 at sunset and negative at night. */
export function solarZenithCosine(subsolar: LatLon, place: LatLon): number {
  const declination = subsolar.lat * RADIANS_PER_DEGREE;
  const latitude = place.lat * RADIANS_PER_DEGREE;
  return Math.sin(declination) * Math.sin(latitude) + Math.cos(declination) * Math.cos(latitude) * Math.cos((place.lon - subsolar.lon) * RADIANS_PER_DEGREE);
}
