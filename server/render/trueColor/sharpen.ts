import {type RowReader} from '@skyperch/server/render/sampling/block';
import type {Field, Raster} from '@skyperch/server/render/sampling/field';
import {pixelSize, shrunkLayout, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import type {Sampler} from '@skyperch/server/render/sampling/sampler';
import {allocateFloats} from '@skyperch/server/render/sampling/scratch';

/** Averages pairs of pixels along each axis whose `factor` is 2. */
function downsampleRaster(raster: Raster, factor: Point): Raster {
  const {extent, width, height} = shrunkLayout(raster, {left: 0, top: 0, width: raster.width, height: raster.height}, factor);
  const values = allocateFloats(width * height);
  const fine = raster.values;
  for (let row = 0; row < height; row++) {
    const upper = row * factor.y * raster.width;
    const lower = (Math.min((row + 1) * factor.y, raster.height) - 1) * raster.width;
    for (let column = 0; column < width; column++) {
      const left = column * factor.x;
      const right = Math.min(left + factor.x, raster.width) - 1;
      values[row * width + column] = (fine[upper + left] + fine[upper + right] + fine[lower + left] + fine[lower + right]) / 4;
    }
  }
  return {extent, width, height, values};
}

/** Samples `field` at its own resolution and at that of `coarseLayout`. The readers are identical if the view is coarser than both. */
export function sampleSharpAndSoft(sampler: Sampler, field: Field, coarseLayout: Layout): [sharp: RowReader, soft: RowReader] {
  const getSampledSize = (layout: Layout, axis: keyof Point): number => pixelSize(layout)[axis] * sampler.getShrinkFactor(layout)[axis];
  const getFactor = (axis: keyof Point): number => (getSampledSize(coarseLayout, axis) > 1.5 * getSampledSize(field.layout, axis) ? 2 : 1);
  const factor = {x: getFactor('x'), y: getFactor('y')};
  if (factor.x === 1 && factor.y === 1) {
    const reader = sampler.sample(field);
    return [reader, reader];
  }
  // A margin of 2 aligns the pixel pairs with the coarse channel’s pixels in every block.
  const raster = sampler.read(field, 2);
  return [sampler.resample(raster), sampler.resample(downsampleRaster(raster, factor))];
}
