import {shapeSchema} from '@skyperch/domain/overlays/overlay';
import {numberField, optional, textField} from '@skyperch/server/overlays/parsing/fields';
import {collectionSchema, readJson} from '@skyperch/server/overlays/parsing/formats';
import type {Poll} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

const SERVICE = 'https://mapservices.weather.noaa.gov/tropical/rest/services/tropical/NHC_tropical_weather_summary/MapServer';
const UNKNOWN = 9999;

const reading = optional(numberField.refine(value => value > 0 && value < UNKNOWN));
const replySchema = collectionSchema.extend({exceededTransferLimit: z.literal(false, 'the reply is cut short').optional()});

/** Such as "36A". The index pads it with zeros, and the map service does not. */
export const advisoryField = z.coerce
  .string()
  .trim()
  .toUpperCase()
  .regex(/^\d{1,3}[A-Z]?$/)
  .transform(number => number.replace(/^0+/, ''));

/** The fields of all of the service's layers. */
export const mapFeatureSchema = z.object({
  geometry: shapeSchema,
  properties: z.object({
    /** Starts with the storm's id. Its bin would not do: bins are reused, and change at 140° W. */
    idp_source: textField.toLowerCase(),
    advisnum: optional(advisoryField),
    stormtype: optional(textField),
    tcww: optional(textField),
    validtime: optional(textField),
    dtg: optional(numberField),
    tau: optional(numberField),
    maxwind: reading,
    intensity: reading,
    gust: reading,
    mslp: reading,
  }),
});
export type MapFields = z.infer<typeof mapFeatureSchema>['properties'];

/** One layer, for every storm. The service sends its errors with status 200, and they fail here for want of features. */
export async function downloadMapLayer({download}: Poll, layer: number): Promise<unknown[]> {
  return readJson(await download(`${SERVICE}/${layer}/query?where=1%3D1&outFields=*&outSR=4326&f=geojson`), replySchema).features;
}
