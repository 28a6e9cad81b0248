import {isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

const gridUnitSchema = z.enum(['dBZ', 'mm', '10⁻³/s', 'flashes/5 min', 'km²', '°C', '%', 'm', 'kt', 'Pa/s', '10⁻⁵/s', 'hPa', 'J/kg', 'm²/s²']);
export type GridUnit = z.infer<typeof gridUnitSchema>;

/** The response of `/overlays/:layerId/value`. */
export const gridValueSchema = z.object({
  value: z.number().nullable(),
  unit: gridUnitSchema,
  /** The observation time, or the model's valid time. */
  dataTime: isoTimeSchema,
  /** Why `value` is null. `none-detected` means that the sensor covers the point and detected nothing. */
  reason: z.enum(['none-detected', 'no-coverage', 'below-ground']).optional(),
  /** Model layers only. */
  runTime: isoTimeSchema.optional(),
  /** Model wind only: the direction that it blows from, in degrees true. */
  windDirection: z.number().optional(),
});
export type GridValue = z.infer<typeof gridValueSchema>;
