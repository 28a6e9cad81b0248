import {commaListSchema, numberTextSchema} from '@skyperch/domain/numbers';
import * as z from 'zod';

export const EARTH_RADIUS_KM = 6371.0088;

const LATITUDE_RANGE = 'latitude must be between -90 and 90';
const LONGITUDE_RANGE = 'longitude must be between -180 and 180';
export const latitudeSchema = z.number().min(-90, LATITUDE_RANGE).max(90, LATITUDE_RANGE);
export const longitudeSchema = z.number().min(-180, LONGITUDE_RANGE).max(180, LONGITUDE_RANGE);

export const latLonSchema = z.object({lat: latitudeSchema, lon: longitudeSchema});
export type LatLon = z.infer<typeof latLonSchema>;

export const latLonQuerySchema = z.object({lat: numberTextSchema.pipe(latitudeSchema), lon: numberTextSchema.pipe(longitudeSchema)});

/** Parses `lat,lon,lat,lon,…` into positions. */
export const positionListSchema = commaListSchema
  .refine(values => values.length % 2 === 0, 'expected lat,lon pairs')
  .transform(values => Array.from({length: values.length / 2}, (_, index) => ({lat: values[2 * index], lon: values[2 * index + 1]})))
  .pipe(z.array(latLonQuerySchema));

/** West, south, east and north in degrees. A box whose west is greater than its east crosses 180°. */
export const bboxSchema = z
  .tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema], {error: 'expected four numbers: west, south, east, north'})
  .refine(([, south, , north]) => south <= north, 'the box is inverted: its south edge lies north of its north edge')
  .refine(([west, south, east, north]) => south !== north && west !== east && west - east !== 360, 'the box is empty: it has no width or no height');
export type Bbox = [west: number, south: number, east: number, north: number];

export const bboxTextSchema = commaListSchema.pipe(z.array(numberTextSchema)).pipe(bboxSchema);

export function wrapLongitude(longitude: number): number {
  return longitude - 360 * Math.floor((longitude + 180) / 360);
}

/** In degrees of longitude. */
export function bboxWidth([west, , east]: Bbox): number {
  return east >= west ? east - west : east - west + 360;
}

export function bboxCenter(bbox: Bbox): LatLon {
  const [west, south, , north] = bbox;
  return {lat: (south + north) / 2, lon: wrapLongitude(west + bboxWidth(bbox) / 2)};
}

export function bboxContains(bbox: Bbox, {lat, lon}: LatLon): boolean {
  const [west, south, , north] = bbox;
  return lat >= south && lat <= north && (lon - west + 720) % 360 <= bboxWidth(bbox);
}
