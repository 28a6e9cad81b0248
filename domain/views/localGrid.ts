import type {TiledPicture} from '@skyperch/domain/frames';
import {bboxCenter, bboxWidth, wrapLongitude, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';

export const LOCAL_WIDTH = 2500;
export const LOCAL_HEIGHT = 1500;

const SPHERE_RADIUS = 6_378_137;
const HIGHEST_LATITUDE = 85;

function northing(latitude: number): number {
  return SPHERE_RADIUS * Math.asinh(Math.tan(clamp(latitude, -HIGHEST_LATITUDE, HIGHEST_LATITUDE) * RADIANS_PER_DEGREE));
}

export function groundToMercator({lat, lon}: LatLon): {x: number; y: number} {
  return {x: SPHERE_RADIUS * wrapLongitude(lon) * RADIANS_PER_DEGREE, y: northing(lat)};
}

export function mercatorToGround(x: number, y: number): LatLon {
  return {lat: Math.atan(Math.sinh(y / SPHERE_RADIUS)) / RADIANS_PER_DEGREE, lon: wrapLongitude(x / SPHERE_RADIUS / RADIANS_PER_DEGREE)};
}

/** The box widened about its center to the picture's shape, in Web Mercator meters. Across 180°, x runs on past the edge of the world. */
export function localExtent(bbox: Bbox): TiledPicture['extent'] {
  const [south, north] = [northing(bbox[1]), northing(bbox[3])];
  const x = bboxCenter(bbox).lon * RADIANS_PER_DEGREE * SPHERE_RADIUS;
  const y = (south + north) / 2;
  const halfPixel = Math.max((bboxWidth(bbox) * RADIANS_PER_DEGREE * SPHERE_RADIUS) / LOCAL_WIDTH, (north - south) / LOCAL_HEIGHT) / 2;
  return [x - halfPixel * LOCAL_WIDTH, y - halfPixel * LOCAL_HEIGHT, x + halfPixel * LOCAL_WIDTH, y + halfPixel * LOCAL_HEIGHT];
}
