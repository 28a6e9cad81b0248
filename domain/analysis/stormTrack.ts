import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

const trackPointSchema = latLonSchema.extend({scanTime: isoTimeSchema});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** `scanTime` is the last scan, in the direction of tracking, in which the storm was found. */
const trackLossSchema = z.object({scanTime: isoTimeSchema, reason: z.enum(['no_match', 'outside_sector', 'interval_too_long'])});
export type TrackLoss = z.infer<typeof trackLossSchema>;

/** The mean motion between `from` and `to`. `speed` is in knots. `heading` is the direction of travel in degrees true. */
const trackMotionSchema = z.object({speed: z.number(), heading: z.number(), from: isoTimeSchema, to: isoTimeSchema});
export type TrackMotion = z.infer<typeof trackMotionSchema>;

export const stormTrackSchema = z.object({
  /** One point for each scan in which the storm was found, oldest first. */
  points: z.array(trackPointSchema).min(1),
  /** Null if there is only one point. */
  motion: trackMotionSchema.nullable(),
  /** Null if the track reaches the oldest requested scan. */
  lostBefore: trackLossSchema.nullable(),
  /** Null if the track reaches the newest requested scan. */
  lostAfter: trackLossSchema.nullable(),
});
export type StormTrack = z.infer<typeof stormTrackSchema>;
