import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';

// Navigation of the ABI fixed grid (sweep axis x), after the GOES-R Product Definition and Users' Guide, section 4.2.8.

/** Where an imager looks from. Lengths are meters. */
export interface Viewpoint {
  longitude: number;
  height: number;
  equatorialRadius: number;
  polarRadius: number;
}

/** Radians east and north of the point below the satellite. Times the viewpoint's height, they are projected meters. */
export interface ScanAngles {
  x: number;
  y: number;
}

export function nominalViewpoint(longitude: number): Viewpoint {
  return {longitude, height: 35_786_023, equatorialRadius: 6_378_137, polarRadius: 6_356_752.31414};
}

/** Null where the line of sight misses the Earth. */
export function anglesToGround({longitude, height, equatorialRadius, polarRadius}: Viewpoint, {x, y}: ScanAngles): LatLon | null {
  const orbitRadius = height + equatorialRadius;
  const oblateness = (equatorialRadius / polarRadius) ** 2;
  const inward = Math.cos(x) * Math.cos(y);
  const eastward = Math.sin(x);
  const northward = Math.cos(x) * Math.sin(y);
  const quadratic = inward ** 2 + eastward ** 2 + oblateness * northward ** 2;
  const discriminant = (orbitRadius * inward) ** 2 - quadratic * (orbitRadius ** 2 - equatorialRadius ** 2);
  if (discriminant < 0 || inward <= 0) return null;

  const range = (orbitRadius * inward - Math.sqrt(discriminant)) / quadratic;
  const towardSatellite = orbitRadius - range * inward;
  const east = range * eastward;
  return {
    lat: Math.atan((oblateness * range * northward) / Math.sqrt(towardSatellite ** 2 + east ** 2)) / RADIANS_PER_DEGREE,
    lon: wrapLongitude(longitude + Math.atan(east / towardSatellite) / RADIANS_PER_DEGREE),
  };
}

/** Where the satellite sees a point `altitude` meters above the ground. Null beyond the limb. */
export function groundToAngles({longitude, height, equatorialRadius, polarRadius}: Viewpoint, {lat, lon}: LatLon, altitude: number = 0): ScanAngles | null {
  const orbitRadius = height + equatorialRadius;
  const roundness = (polarRadius / equatorialRadius) ** 2;
  const sinLatitude = Math.sin(lat * RADIANS_PER_DEGREE);
  const normalRadius = equatorialRadius / Math.sqrt(1 - (1 - roundness) * sinLatitude ** 2);
  const fromAxis = (normalRadius + altitude) * Math.cos(lat * RADIANS_PER_DEGREE);
  const towardSatellite = fromAxis * Math.cos((lon - longitude) * RADIANS_PER_DEGREE);
  if (orbitRadius * towardSatellite < equatorialRadius ** 2) return null;

  const east = fromAxis * Math.sin((lon - longitude) * RADIANS_PER_DEGREE);
  const north = (normalRadius * roundness + altitude) * sinLatitude;
  const inward = orbitRadius - towardSatellite;
  return {x: Math.asin(east / Math.sqrt(inward ** 2 + east ** 2 + north ** 2)), y: Math.atan(north / inward)};
}
