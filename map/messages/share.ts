import {tiledPictureSchema} from '@skyperch/domain/frames';
import {z} from 'zod';

export const shareOptionsSchema = z.object({
  format: z.enum(['still', 'gif', 'mp4']),
  withDrawings: z.boolean(),
  /** A band under the picture: the title, then the text that `times` gives for the frame's scan time. Null leaves the band off. */
  caption: z.object({title: z.string(), times: z.record(z.string(), z.string())}).nullable(),
  /** A name for the corner of each pane. */
  paneNames: z.array(z.string()).optional(),
});
export type ShareOptions = z.infer<typeof shareOptionsSchema>;

/** In pixels, caption included. Both are even, as H.264 needs. */
const sizeSchema = z.object({width: z.int(), height: z.int()});

/** Every picture is base64. */
export const shareResultSchema = z.discriminatedUnion('format', [
  sizeSchema.extend({format: z.literal('still'), scanTime: z.string(), png: z.string()}),
  sizeSchema.extend({format: z.literal('gif'), gif: z.string()}),
  /** A video frame is each pane's imagery, then its overlay at the top left, then its caption at the bottom left. */
  sizeSchema.extend({
    format: z.literal('mp4'),
    /** `extent`, in the frames' projection, fills `box`. It may reach past the imagery, and the overlay is opaque there. */
    panes: z.array(z.object({box: sizeSchema.extend({left: z.int(), top: z.int()}), extent: tiledPictureSchema.shape.extent})),
    /** Transparent PNGs of all but the imagery. Frames that look alike share one. */
    overlays: z.array(z.string()),
    /** `duration` is in milliseconds, `overlay` is an index into `overlays`, and `caption` a PNG. */
    frames: z.array(z.object({scanTime: z.string(), duration: z.number(), overlay: z.int(), caption: z.string().nullable()})),
  }),
]);
export type ShareResult = z.infer<typeof shareResultSchema>;
