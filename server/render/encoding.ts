import type {EncodedPicture} from '@skyperch/server/render/renderer';
import sharp, {type Sharp} from 'sharp';

interface Size {
  width: number;
  height: number;
}

// No picture is encoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

function opaqueImage(rgba: ArrayBuffer, {width, height}: Size): Sharp {
  return sharp(Buffer.from(rgba), {raw: {width, height, channels: 4}}).removeAlpha();
}

/** For full size, where time matters most. */
export async function encodeJpeg(rgba: ArrayBuffer, size: Size): Promise<EncodedPicture> {
  return {contentType: 'image/jpeg', bytes: await opaqueImage(rgba, size).jpeg({quality: 85, optimiseCoding: false}).toBuffer()};
}

/** For the smaller levels, where bytes matter most. */
export async function encodeWebp(rgba: ArrayBuffer, size: Size): Promise<EncodedPicture> {
  return {contentType: 'image/webp', bytes: await opaqueImage(rgba, size).webp({quality: 70, effort: 2}).toBuffer()};
}
