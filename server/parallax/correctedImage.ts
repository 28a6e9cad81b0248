import type {PixelBox} from '@skyperch/domain/frames';
import {clamp} from '@skyperch/domain/numbers';
import type {AbiImage} from '@skyperch/server/abi/abiImage';
import type {Atmosphere} from '@skyperch/server/parallax/atmosphere';
import {computeDisplacements} from '@skyperch/server/parallax/displacement';
import {MAX_SHIFT_PIXELS} from '@skyperch/server/parallax/rayMarch';
import {sampleValidNeighbors} from '@skyperch/server/render/sampling/bilinear';
import {readRaster} from '@skyperch/server/render/sampling/field';
import {fromPixel, pixelSize, toPixel, windowWithin, type Layout} from '@skyperch/server/render/sampling/layout';

/** The pixels of `target` that lie within `paddingMeters` of `window`, which is in pixels of `source`. */
function getPaddedWindow(source: Layout, window: PixelBox, target: Layout, paddingMeters: number): PixelBox {
  const first = toPixel(target, fromPixel(source, window.left, window.top));
  const last = toPixel(target, fromPixel(source, window.left + window.width, window.top + window.height));
  const padding = paddingMeters / pixelSize(target).x;
  return windowWithin(target, Math.floor(first.x - padding), Math.floor(first.y - padding), Math.ceil(last.x + padding), Math.ceil(last.y + padding));
}

/** Reads `window` and returns a lookup by column and row of `image`, clamped to the window. */
function createCountLookup(image: AbiImage, window: PixelBox): (column: number, row: number) => number {
  const rows = Array.from(image.readRows(window), counts => counts.slice());
  return (column, row) => rows[clamp(row - window.top, 0, window.height - 1)][clamp(column - window.left, 0, window.width - 1)];
}

/** `image` with each cloudy pixel moved to its ground position, by nearest neighbor so that counts stay exact. `heightImage` is channel 13 of the same scan. */
export function correctImage(image: AbiImage, heightImage: AbiImage, atmosphere: Atmosphere): AbiImage {
  const {layout, fill} = image;
  const paddingMeters = (MAX_SHIFT_PIXELS + 1) * pixelSize(heightImage.layout).x;

  function* readRows(window: PixelBox): Generator<Uint16Array> {
    const temperatures = readRaster(heightImage, getPaddedWindow(layout, window, heightImage.layout, paddingMeters), {x: 1, y: 1});
    const displacements = computeDisplacements(temperatures, heightImage.layout, atmosphere);
    const getCount = createCountLookup(image, getPaddedWindow(layout, window, layout, paddingMeters));

    const getCorrectedCount = (column: number, row: number): number => {
      const position = fromPixel(layout, column + 0.5, row + 0.5);
      const pixel = toPixel(displacements, position);
      const scale = 1 + sampleValidNeighbors(displacements, pixel.x - 0.5, pixel.y - 0.5);
      const source = toPixel(layout, {x: position.x * scale, y: position.y * scale});
      const count = getCount(Math.floor(source.x), Math.floor(source.y));
      return count === fill ? getCount(column, row) : count;
    };
    for (let row = window.top; row < window.top + window.height; row++) yield new Uint16Array(window.width).map((_, index) => getCorrectedCount(window.left + index, row));
  }
  return {...image, readRows};
}
