import {SECOND} from '@skyperch/domain/time';
import * as z from 'zod';

export const MAX_EXPORT_BODY_BYTES = 48 * 2 ** 20;
const MAX_VIDEO_PIXELS = 1920 * 1080;
const MAX_VIDEO_SIDE = 4096;
const MAX_PATCHES_PER_FRAME = 256;
const MAX_PANE_COUNT = 4;
/** The file signatures of PNG and WebP in base64. */
const IMAGE_SIGNATURE = /^(iVBORw0KGgo|UklGR)/;

const offsetSchema = z.int().min(0).max(MAX_VIDEO_SIDE);
const lengthSchema = z.int().min(1).max(MAX_VIDEO_SIDE);
const evenLengthSchema = lengthSchema.multipleOf(2, 'expected an even number, as H.264 requires');

const extentSchema = z
  .tuple([z.number(), z.number(), z.number(), z.number()])
  .refine(([minX, minY, maxX, maxY]) => minX < maxX && minY < maxY, 'expected minX < maxX and minY < maxY');

const tileCountSchema = z.int().min(1).max(8);
const levelSchema = z.object({width: z.int().min(1).max(12_000), height: z.int().min(1).max(12_000), columns: tileCountSchema, rows: tileCountSchema});

/** The fields of a `Frame` that locate its pixels. */
const sourceImageSchema = z.object({tileUrlTemplate: z.string().max(2000), extent: extentSchema, levels: z.array(levelSchema).min(1).max(8)});
export type SourceImage = z.infer<typeof sourceImageSchema>;

/** An image that replaces a rectangle of the overlay, from its frame onward. The overlay starts transparent. */
const overlayPatchSchema = z.object({left: offsetSchema, top: offsetSchema, image: z.string().regex(IMAGE_SIGNATURE, 'expected a PNG or WebP in base64')});
export type OverlayPatch = z.infer<typeof overlayPatchSchema>;

/** `extent`, in the projection of the frames, is scaled to fill `box`, in video pixels. */
const videoPaneSchema = z.object({box: z.object({left: offsetSchema, top: offsetSchema, width: lengthSchema, height: lengthSchema}), extent: extentSchema});
export type VideoPane = z.infer<typeof videoPaneSchema>;

const videoLayoutSchema = z
  .object({width: evenLengthSchema, height: evenLengthSchema, panes: z.array(videoPaneSchema).min(1).max(MAX_PANE_COUNT)})
  .refine(({width, height}) => width * height <= MAX_VIDEO_PIXELS, `expected width × height of at most ${MAX_VIDEO_PIXELS}`)
  .refine(({width, height, panes}) => panes.every(({box}) => box.left + box.width <= width && box.top + box.height <= height), 'expected every pane box inside the video');
export type VideoLayout = z.infer<typeof videoLayoutSchema>;

const videoFrameSchema = sourceImageSchema.extend({
  /** The images of the panes after the first. Null leaves a pane black. */
  otherPanes: z
    .array(sourceImageSchema.nullable())
    .max(MAX_PANE_COUNT - 1)
    .default([]),
  overlayPatches: z.array(overlayPatchSchema).max(MAX_PATCHES_PER_FRAME).default([]),
});
export type VideoFrame = z.infer<typeof videoFrameSchema>;

/** The body of `POST /export`. The reply of `GET /frames` is a valid one. */
export const exportRequestSchema = z.object({
  frames: z.array(videoFrameSchema).min(1),
  fps: z.int().min(1).max(10).default(6),
  /** Extra display time of the last frame. */
  dwellMs: z
    .number()
    .min(0)
    .max(3 * SECOND)
    .default(0),
  layout: videoLayoutSchema.optional(),
});
export type ExportRequest = z.infer<typeof exportRequestSchema>;

/** H.264 with 4:2:0 chroma requires an even width and height. */
export function roundToEven(length: number): number {
  return 2 * Math.round(length / 2);
}
