import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {isSolarChannel, type Channel} from '@skyperch/domain/products/channels';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

export const LARGEST_SERIES_RADIUS_KM = 200;

const unitSchema = z.enum(['K', '%']);

export function channelUnit(channel: Channel): z.infer<typeof unitSchema> {
  return isSolarChannel(channel) ? '%' : 'K';
}

/** An estimate from the channel 13 temperature. `profileSource` names the temperature profile that it was matched to. */
const cloudTopSchema = z.object({heightKm: z.number(), flightLevel: z.int(), isOvershooting: z.boolean(), profileSource: z.enum(['rap', 'standard'])});
export type CloudTop = z.infer<typeof cloudTopSchema>;

/** One reading for each channel of the product, in channel order. */
export const probeSchema = latLonSchema.extend({
  scanTime: isoTimeSchema,
  readings: z.array(z.object({channel: z.int(), value: z.number(), unit: unitSchema})),
  /** Null over clear ground. Absent if the scan has no channel 13. */
  cloudTop: cloudTopSchema.nullish(),
});
export type Probe = z.infer<typeof probeSchema>;

/** One point for each time asked for, in that order. A gap has a null value, and the asked time as its `scanTime`. */
export const timeSeriesSchema = z.object({unit: unitSchema, points: z.array(z.object({scanTime: isoTimeSchema, value: z.number().nullable()}))});
export type TimeSeries = z.infer<typeof timeSeriesSchema>;
