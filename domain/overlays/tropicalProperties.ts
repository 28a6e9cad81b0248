import {motionSchema} from '@skyperch/domain/overlays/severeProperties';
import * as z from 'zod';

const cyclonePartSchema = z.object({title: z.string(), stormId: z.string(), stormName: z.string(), advisory: z.string()});

export const cyclonePositionSchema = cyclonePartSchema.extend({
  kind: z.literal('cyclone-position'),
  phase: z.enum(['past', 'current', 'forecast']),
  time: z.string(),
  /** Such as "Tropical Storm". */
  classification: z.string(),
  /** Saffir-Simpson, for a hurricane. */
  category: z.int().optional(),
  windKt: z.number().optional(),
  gustKt: z.number().optional(),
  pressureHpa: z.number().optional(),
  motion: motionSchema.optional(),
});

export const cyclonePathSchema = cyclonePartSchema.extend({kind: z.literal('cyclone-path'), part: z.enum(['past-track', 'forecast-track', 'cone'])});

/** A stretch of coast under a watch or warning. `hazardColor` takes its event. */
export const cycloneCoastSchema = cyclonePartSchema.extend({kind: z.literal('cyclone-coast'), event: z.string()});

/** An area where a cyclone may form, or the disturbance's position or path. */
export const disturbanceSchema = z.object({kind: z.literal('disturbance'), title: z.string(), twoDayPercent: z.number(), sevenDayPercent: z.number()});
