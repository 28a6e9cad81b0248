import {latLonSchema} from '@skyperch/domain/geo/coordinates';
import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

/** Units: hPa, meters above sea level, °C, degrees true and knots. */
const soundingLevelSchema = z.object({
  pressure: z.number(),
  height: z.number(),
  temperature: z.number(),
  dewpoint: z.number(),
  windDirection: z.number(),
  windSpeed: z.number(),
});
export type SoundingLevel = z.infer<typeof soundingLevelSchema>;

export const soundingSchema = latLonSchema.extend({
  validTime: isoTimeSchema,
  runTime: isoTimeSchema,
  /** `cape` and `cin` describe the surface parcel, in J/kg. `cin` is zero or negative. */
  cape: z.number(),
  cin: z.number(),
  /** Ordered from the ground up. */
  levels: z.array(soundingLevelSchema).min(2),
});
export type Sounding = z.infer<typeof soundingSchema>;
