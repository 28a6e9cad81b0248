import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {isSolarChannel, type Channel} from '@skyperch/domain/products/channels';
import {isoTimeSchema} from '@skyperch/domain/time';
import {z} from 'zod';

export const LARGEST_SERIES_RADIUS_KM = 200;

const unitSchema = z.enum(['K', '%']);

export function channelUnit(channel: Channel): z.infer<typeof unitSchema> {
  return isSolarChannel(channel) ? '%' : 'K';
}

/** One reading for each channel of the product, in channel order. */
export const probeSchema = latLonSchema.extend({scanTime: isoTimeSchema, readings: z.array(z.object({channel: z.int(), value: z.number(), unit: unitSchema}))});
export type Probe = z.infer<typeof probeSchema>;

/** One point for each time asked for, in that order. A gap has a null value, and the asked time as its `scanTime`. */
export const timeSeriesSchema = z.object({unit: unitSchema, points: z.array(z.object({scanTime: isoTimeSchema, value: z.number().nullable()}))});
export type TimeSeries = z.infer<typeof timeSeriesSchema>;
