import {bboxSchema, latLonSchema} from '@skyperch/domain/geo/coordinates';
import * as z from 'zod';

/** A marker with a `scanTime` is drawn only on the frame with that scan time. */
const baseSchema = z.object({id: z.string(), color: z.string().optional(), scanTime: z.string().optional()});

/** What tools put on the map. Every pane shows every marker. */
export const markerSchema = z.discriminatedUnion('kind', [
  /** A handle and a crosshair are draggable. A location is the device's position. */
  baseSchema.extend({kind: z.enum(['handle', 'crosshair', 'dot', 'location']), position: latLonSchema, label: z.string().optional()}),
  /** Not drawn. It only appears in the `visibleMarkers` of `cameraMoved`. */
  baseSchema.extend({kind: z.literal('anchor'), position: latLonSchema}),
  /** Great circles between the points, with a label for each leg. */
  baseSchema.extend({kind: z.literal('line'), points: z.array(latLonSchema), labels: z.array(z.string()).optional(), dashed: z.boolean().optional()}),
  baseSchema.extend({kind: z.literal('circle'), center: latLonSchema, radiusKm: z.number().nonnegative()}),
  baseSchema.extend({kind: z.literal('box'), bbox: bboxSchema}),
]);
export type Marker = z.infer<typeof markerSchema>;
