import {GifQuantizer} from '@skyperch/map/share/GifQuantizer';
import {expect, test} from 'vitest';

const PIXEL_COUNT = 256 * 64;
const RED = [255, 0, 0];

function createGrayRamp(): Uint8ClampedArray {
  return Uint8ClampedArray.from({length: 4 * PIXEL_COUNT}, (_, index) => (index % 4 === 3 ? 255 : Math.floor(index / 4) % 256));
}

test('a gray ramp stays within two levels of its source', () => {
  const {palette, indexes} = new GifQuantizer().quantizeFrame(createGrayRamp());

  const errors = Array.from(indexes.subarray(0, 256), (paletteIndex, gray) => Math.abs(palette[paletteIndex][0] - gray));
  expect(Math.max(...errors)).toBeLessThanOrEqual(2);
});

test('frames with the same colors share a palette', () => {
  const quantizer = new GifQuantizer();
  const firstFrame = quantizer.quantizeFrame(createGrayRamp());

  expect(quantizer.quantizeFrame(createGrayRamp()).palette).toBe(firstFrame.palette);
});

test('a color that first appears in a later frame is preserved', () => {
  const quantizer = new GifQuantizer();
  quantizer.quantizeFrame(createGrayRamp());
  const rgba = createGrayRamp();
  for (let pixelIndex = 0; pixelIndex < 20; pixelIndex++) rgba.set(RED, 4 * pixelIndex);

  const {palette, indexes} = quantizer.quantizeFrame(rgba);

  expect(palette[indexes[0]]).toEqual(RED);
});
