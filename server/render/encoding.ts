import type {Canvas, WaitForRows} from '@skyperch/server/render/canvas';
import {joinJpegStrips, MCU_SIZE} from '@skyperch/server/render/joinJpegStrips';
import type {EncodedPicture} from '@skyperch/server/render/renderer';
import sharp, {type Sharp} from 'sharp';

// No image is encoded twice, so the libvips operation cache would only use memory.
sharp.cache(false);

/** libjpeg encodes an image on one thread, so an image above this size is encoded as parallel strips. */
const MAX_STRIP_PIXELS = 950_000;

function createImage({pixels, box, channels}: Canvas, top: number = 0, height: number = box.height): Sharp {
  const rowBytes = box.width * channels;
  return sharp(Buffer.from(pixels, top * rowBytes, height * rowBytes), {raw: {width: box.width, height, channels}});
}

/** For the full-size level, where encoding time matters most. Pass `waitForRows` if `canvas` is still being painted. */
export async function encodeJpeg(canvas: Canvas, waitForRows?: WaitForRows): Promise<EncodedPicture> {
  const {width, height} = canvas.box;
  const stripHeight = MCU_SIZE * Math.ceil(MAX_STRIP_PIXELS / width / MCU_SIZE);
  const strips = Array.from({length: Math.ceil(height / stripHeight)}, async (_, index) => {
    const top = index * stripHeight;
    await waitForRows?.(top + stripHeight);
    // Without optimized coding, every strip has the standard Huffman tables.
    return createImage(canvas, top, Math.min(stripHeight, height - top))
      .jpeg({quality: 85, chromaSubsampling: '4:2:0', optimiseCoding: false})
      .toBuffer();
  });
  return {contentType: 'image/jpeg', bytes: joinJpegStrips(await Promise.all(strips), {width, height, stripHeight})};
}

/** For the reduced levels, where transfer size matters most. */
export async function encodeWebp(canvas: Canvas): Promise<EncodedPicture> {
  return {contentType: 'image/webp', bytes: await createImage(canvas).webp({quality: 70, effort: 2}).toBuffer()};
}

/** For overlays, which have transparency and a few flat colors that must match their legend exactly. */
export async function encodeLosslessWebp(canvas: Canvas): Promise<EncodedPicture> {
  return {contentType: 'image/webp', bytes: await createImage(canvas).webp({lossless: true, effort: 1, quality: 10}).toBuffer()};
}
