import {latitudeSchema, longitudeSchema} from '@skyperch/domain/geo/coordinates';
import * as z from 'zod';

/** A finished mark on the map. Its points are latitude then longitude; an arrow points at the last, and text is centered on the first. */
export const drawingSchema = z.object({
  id: z.string(),
  type: z.enum(['free', 'line', 'arrow', 'text']),
  points: z.array(z.tuple([latitudeSchema, longitudeSchema])).min(1),
  color: z.string(),
  text: z.string().optional(),
});
export type Drawing = z.infer<typeof drawingSchema>;

/** In points. The stroke in progress and the finished drawing share these, so that they look the same. */
export const DRAWING_STROKE_WIDTH = 3.5;
const ARROWHEAD_LENGTH = 16;
const ARROWHEAD_HALF_ANGLE = 0.5;

/** The three points of the arrowhead at `tip`, in the coordinate system of `tail` and `tip`. */
export function getArrowhead(tail: number[], tip: number[], unitsPerPoint: number = 1): number[][] {
  const length = ARROWHEAD_LENGTH * unitsPerPoint;
  const angleToTail = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  const getEndPoint = (angle: number): number[] => [tip[0] + Math.cos(angle) * length, tip[1] + Math.sin(angle) * length];
  return [getEndPoint(angleToTail - ARROWHEAD_HALF_ANGLE), tip, getEndPoint(angleToTail + ARROWHEAD_HALF_ANGLE)];
}
