import {computedRows, type Block, type RowReader} from '@skyperch/server/render/sampling/block';
import type {Field, Raster} from '@skyperch/server/render/sampling/field';
import {pixelSize, shrunkLayout, type Point} from '@skyperch/server/render/sampling/layout';
import type {Sampler} from '@skyperch/server/render/sampling/sampler';
import {borrowFloats} from '@skyperch/server/render/sampling/scratch';

const STRONGEST_DETAIL = 1.5;

/** Averages pairs of pixels along each axis whose factor is 2. */
function coarsen(raster: Raster, factor: Point): Raster {
  const {extent, width, height} = shrunkLayout(raster, {left: 0, top: 0, width: raster.width, height: raster.height}, factor);
  const values = borrowFloats(width * height);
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

function sharpenRow(soft: Float32Array, reds: Float32Array, softReds: Float32Array, values: Float32Array): void {
  for (let index = 0; index < values.length; index++) {
    const detail = reds[index] / softReds[index];
    values[index] = soft[index] * (detail > STRONGEST_DETAIL ? STRONGEST_DETAIL : detail > 0 ? detail : 1);
  }
}

/** Samples red and then the coarser channels. Where the view resolves it, those take on red's detail: its ratio to itself at their resolution. */
export function readSharpenedColors(block: Block, sampler: Sampler, [redField, ...coarseFields]: Field[]): RowReader[] {
  const coarse = coarseFields.map(field => sampler.sample(field));
  const [redSize, coarseSize] = [redField, coarseFields[0]].map(({layout}) => ({pixel: pixelSize(layout), shrink: sampler.shrinkFor(layout)}));
  const factorAlong = (axis: keyof Point): number => (coarseSize.pixel[axis] * coarseSize.shrink[axis] > 1.5 * redSize.pixel[axis] * redSize.shrink[axis] ? 2 : 1);
  const factor = {x: factorAlong('x'), y: factorAlong('y')};
  if (factor.x === 1 && factor.y === 1) return [sampler.sample(redField), ...coarse];

  // The margin pairs red's pixels as the coarser channels pair them, in every block alike.
  const red = sampler.read(redField, 2);
  const [reds, softReds] = [sampler.resample(red), sampler.resample(coarsen(red, factor))];
  return [reds, ...coarse.map(soft => computedRows(block, (row, values) => sharpenRow(soft(row), reds(row), softReds(row), values)))];
}
