import {exportRequestSchema} from '@skyperch/domain/videoExport';
import * as z from 'zod';

const formatSchema = z.enum(['still', 'gif', 'mp4']);

export const shareOptionsSchema = z.object({
  format: formatSchema,
  /** Makes a still small, and gives it the crop that this format would have. */
  previewOf: formatSchema.optional(),
  withDrawings: z.boolean(),
  /** A band under the picture: the title, then the text that `times` gives for the frame's scan time. Null leaves the band off. */
  caption: z.object({title: z.string(), times: z.record(z.string(), z.string())}).nullable(),
  /** A name for the corner of each pane. */
  paneNames: z.array(z.string()).optional(),
});
export type ShareOptions = z.infer<typeof shareOptionsSchema>;

/** `jpeg` and `gif` are base64. `width` and `height` are in pixels, and `pixelRatio` is pixels per point. */
export const shareResultSchema = z.discriminatedUnion('format', [
  z.object({format: z.literal('still'), width: z.int(), height: z.int(), pixelRatio: z.number(), scanTime: z.string(), jpeg: z.string()}),
  z.object({format: z.literal('gif'), gif: z.string()}),
  z.object({format: z.literal('mp4'), exportRequest: exportRequestSchema}),
]);
export type ShareResult = z.infer<typeof shareResultSchema>;
