import {tiledPictureSchema} from '@skyperch/domain/frames';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

/** Set on every feature of a model layer. */
const modelTimes = {runTime: isoTimeSchema.optional(), validTime: isoTimeSchema.optional()};

/** A Point. `validFrom` is the time of the flash. */
export const flashSchema = z.object({kind: z.literal('flash'), title: z.string(), areaKm2: z.number().optional()});

/** A LineString or MultiLineString. `label` is drawn along the line, and `value` is in the variable's unit. */
export const contourSchema = z.object({
  kind: z.literal('contour'),
  title: z.string(),
  label: z.string(),
  value: z.number().optional(),
  color: z.string().optional(),
  dashed: z.boolean().optional(),
  ...modelTimes,
});

/** A Point. `windDirection` is the direction that the wind comes from, in degrees true. */
export const windBarbSchema = z.object({kind: z.literal('wind-barb'), title: z.string(), windDirection: z.number(), windKt: z.number(), ...modelTimes});

/** The tiles of a picture layer for one time, on the view's grid. */
export const pictureSchema = tiledPictureSchema.extend({kind: z.literal('picture'), title: z.string(), dataTime: isoTimeSchema, ...modelTimes});

/** Many flashes in one feature, as parallel arrays. `unpackFeatures` expands it. */
export const flashBatchSchema = z.object({
  kind: z.literal('flash-batch'),
  title: z.string(),
  lonDeltas: z.array(z.number()),
  latDeltas: z.array(z.number()),
  secondDeltas: z.array(z.number()),
  areasKm2: z.array(z.number().nullable()),
});

/** The wind barbs of one valid time in one feature, as parallel arrays. `unpackFeatures` expands it. */
export const windBatchSchema = z.object({
  kind: z.literal('wind-batch'),
  title: z.string(),
  lonDeltas: z.array(z.number()),
  latDeltas: z.array(z.number()),
  directionDeltas: z.array(z.number()),
  knotDeltas: z.array(z.number()),
  ...modelTimes,
});
