import * as z from 'zod';

/** Degrees true that it moves toward, and knots. */
export const motionSchema = z.object({heading: z.number(), speedKt: z.number()});
export type Motion = z.infer<typeof motionSchema>;

export const alertSchema = z.object({
  kind: z.literal('alert'),
  title: z.string(),
  /** The official name, which `hazardColor` and `hazardRank` take. */
  event: z.string(),
  /** The same for every update of one warning or watch. */
  eventId: z.string(),
  /** A tornado or flash flood emergency. */
  emergency: z.boolean(),
  area: z.string(),
  office: z.string(),
  /** The hazard's own times. A later update does not change them, as it does `validTo`. */
  startsAt: z.string(),
  endsAt: z.string(),
  /** Such as "considerable", "destructive" or "catastrophic". */
  damageThreat: z.string().optional(),
  /** Such as "possible", "radar indicated" or "observed". */
  tornado: z.string().optional(),
  hailInches: z.number().optional(),
  gustKt: z.number().optional(),
  motion: motionSchema.optional(),
});

export const discussionSchema = z.object({
  kind: z.literal('discussion'),
  title: z.string(),
  number: z.int(),
  endsAt: z.string(),
  area: z.string().optional(),
  concerning: z.string().optional(),
  summary: z.string().optional(),
  watchPercent: z.number().optional(),
  /** The most probable peaks as issued, such as "55-70 MPH". */
  peakTornado: z.string().optional(),
  peakGust: z.string().optional(),
  peakHail: z.string().optional(),
});

export const outlookSchema = z.object({
  kind: z.literal('outlook'),
  title: z.string(),
  variable: z.string(),
  /** A category ("SLGT"), a chance ("15%") or an intensity group ("CIG1", formerly "SIGN"). */
  label: z.string(),
  percent: z.number().optional(),
  /** From 1 to 3. It says how strong the hazard would be, not how likely, and is drawn hatched. */
  intensityGroup: z.int().optional(),
  /** The period that it forecasts. */
  startsAt: z.string(),
  endsAt: z.string(),
});

export const probSevereSchema = z.object({
  kind: z.literal('probsevere'),
  title: z.string(),
  stormId: z.string(),
  severePercent: z.number(),
  hailPercent: z.number(),
  windPercent: z.number(),
  tornadoPercent: z.number(),
  hailInches: z.number().optional(),
  flashesPerMinute: z.number().optional(),
  /** Most-unstable CAPE in J/kg. */
  cape: z.number().optional(),
  shearKt: z.number().optional(),
  motion: motionSchema.optional(),
});

export const stormReportSchema = z.object({
  kind: z.literal('storm-report'),
  title: z.string(),
  hazard: z.enum(['tornado', 'wind', 'hail']),
  place: z.string(),
  county: z.string(),
  state: z.string(),
  remarks: z.string(),
  rating: z.string().optional(),
  gustKt: z.number().optional(),
  hailInches: z.number().optional(),
});
