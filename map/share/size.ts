import type {ShareOptions} from '@skyperch/map/messages/share';

const MAX_SCALE = 2;
const FRAME_PIXELS = {preview: 700 * 500, still: 2560 * 1600, gif: 900 * 600, mp4: 1440 * 900};
/** A long GIF gets smaller frames, so that it can still be sent. */
const GIF_PIXELS = 24_000_000;

/** Pixels to the point in a share of a page of this many square points. */
export function getShareScale({format, previewOf}: ShareOptions, area: number, frameCount: number): number {
  const pixels = Math.min(FRAME_PIXELS[previewOf ? 'preview' : format], format === 'gif' ? GIF_PIXELS / frameCount : Infinity);
  return Math.min(Math.sqrt(pixels / area), MAX_SCALE);
}
