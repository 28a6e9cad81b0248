import {latitudeSchema, longitudeSchema} from '@skyperch/domain/geo/coordinates';
import {z} from 'zod';

/** A finished mark on the map. Its points are latitude then longitude; an arrow points at the last, and text is centered on the first. */
export const drawingSchema = z.object({
  id: z.string(),
  type: z.enum(['free', 'line', 'arrow', 'text']),
  points: z.array(z.tuple([latitudeSchema, longitudeSchema])).min(1),
  color: z.string(),
  text: z.string().optional(),
});
export type Drawing = z.infer<typeof drawingSchema>;
