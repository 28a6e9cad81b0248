import {motionSchema} from '@skyperch/domain/overlays/severeProperties';
import * as z from 'zod';

const intensitySchema = z.enum(['none', 'trace', 'light', 'moderate', 'severe', 'extreme']);
export type Intensity = z.infer<typeof intensitySchema>;

export const pilotReportSchema = z.object({
  kind: z.literal('pirep'),
  title: z.string(),
  urgent: z.boolean(),
  aircraft: z.string().optional(),
  altitudeFeet: z.number().optional(),
  /** The worst that was reported. */
  turbulence: intensitySchema.optional(),
  icing: intensitySchema.optional(),
  temperatureC: z.number().optional(),
  windDirection: z.number().optional(),
  windKt: z.number().optional(),
  weather: z.string().optional(),
});

/** A SIGMET or a G-AIRMET. A freezing level is a line, with its height in `baseFeet`. */
export const aviationHazardSchema = z.object({
  kind: z.literal('aviation-hazard'),
  title: z.string(),
  hazard: z.enum(['thunderstorms', 'turbulence', 'icing', 'ash', 'cyclone', 'dust', 'ifr', 'mountain-obscuration', 'wind', 'freezing-level', 'other']),
  /** The agency's own qualifier or cause, such as a volcano's name. */
  detail: z.string().optional(),
  baseFeet: z.number().optional(),
  topFeet: z.number().optional(),
  /** The hazard reaches above `topFeet`. */
  topAbove: z.boolean().optional(),
  motion: motionSchema.optional(),
  endsAt: z.string(),
});
