import {encodeJpeg} from '@skyperch/server/render/encoding';
import sharp from 'sharp';
import {expect, test} from 'vitest';

test.each([
  [301, 203],
  [2500, 1500],
  [3001, 3301],
])('a %d×%d JPEG joined from strips decodes to the same pixels as one encoded whole', async (width, height) => {
  const pixels = new SharedArrayBuffer(width * height * 3);
  const data = Buffer.from(pixels).fill(Uint8Array.from({length: 3 * 251}, (_, index) => Math.floor(index / 3) * (index % 3)));
  const expected = await sharp(data, {raw: {width, height, channels: 3}})
    .jpeg({quality: 85})
    .toBuffer();
  const {bytes} = await encodeJpeg({pixels, channels: 3, box: {left: 0, top: 0, width, height}});

  expect(Buffer.compare(await sharp(bytes).raw().toBuffer(), await sharp(expected).raw().toBuffer())).toBe(0);
});
