import type {Canvas} from '@skyperch/server/render/canvas';
import type {EncodedPicture} from '@skyperch/server/render/renderer';
import sharp, {type Sharp} from 'sharp';

// No image is encoded twice, so the libvips operation cache would only use memory.
sharp.cache(false);

function createImage({pixels, box: {width, height}}: Canvas): Sharp {
  return sharp(Buffer.from(pixels, 0, width * height * 4), {raw: {width, height, channels: 4}});
}

function createOpaqueImage(canvas: Canvas): Sharp {
  return createImage(canvas).removeAlpha();
}

/** For the full-size level, where encoding time matters most. */
export async function encodeJpeg(canvas: Canvas): Promise<EncodedPicture> {
  return {contentType: 'image/jpeg', bytes: await createOpaqueImage(canvas).jpeg({quality: 85, optimiseCoding: false}).toBuffer()};
}

/** For the reduced levels, where transfer size matters most. */
export async function encodeWebp(canvas: Canvas): Promise<EncodedPicture> {
  return {contentType: 'image/webp', bytes: await createOpaqueImage(canvas).webp({quality: 70, effort: 2}).toBuffer()};
}

/** For overlays, which have transparency and a few flat colors that must match their legend exactly. */
export async function encodeLosslessWebp(canvas: Canvas): Promise<EncodedPicture> {
  return {contentType: 'image/webp', bytes: await createImage(canvas).webp({lossless: true, effort: 1, quality: 10}).toBuffer()};
}
