import {clamp} from '@skyperch/domain/numbers';
import type {Raster} from '@skyperch/server/render/sampling/field';
import {pixelSize} from '@skyperch/server/render/sampling/layout';

/** Beside an edge or a missing pixel, the neighbors that have values share the weight. */
function sampleWithGaps({values, width, height}: Raster, column: number, row: number): number {
  if (!(column >= -0.5 && row >= -0.5 && column < width - 0.5 && row < height - 0.5)) return NaN;
  let sum = 0;
  let weights = 0;
  for (let corner = 0; corner < 4; corner++) {
    const cornerColumn = Math.floor(column) + (corner & 1);
    const cornerRow = Math.floor(row) + (corner >> 1);
    const value = values[clamp(cornerRow, 0, height - 1) * width + clamp(cornerColumn, 0, width - 1)];
    if (Number.isNaN(value)) continue;
    const weight = (1 - Math.abs(column - cornerColumn)) * (1 - Math.abs(row - cornerRow));
    sum += value * weight;
    weights += weight;
  }
  return sum / weights;
}

/** Interpolates the raster at each of the projected positions. */
export function sampleBilinear(raster: Raster, xs: Float32Array, ys: Float32Array, samples: Float32Array): void {
  const {values, width, height, extent} = raster;
  const size = pixelSize(raster);
  const firstX = extent[0] + size.x / 2;
  const firstY = extent[3] - size.y / 2;
  const columnsPerUnit = 1 / size.x;
  const rowsPerUnit = 1 / size.y;
  for (let index = 0; index < samples.length; index++) {
    const column = (xs[index] - firstX) * columnsPerUnit;
    const row = (firstY - ys[index]) * rowsPerUnit;
    if (column >= 0 && row >= 0 && column < width - 1 && row < height - 1) {
      const corner = (row | 0) * width + (column | 0);
      const across = column - (column | 0);
      const upper = values[corner] + (values[corner + 1] - values[corner]) * across;
      const lower = values[corner + width] + (values[corner + width + 1] - values[corner + width]) * across;
      const sample = upper + (lower - upper) * (row - (row | 0));
      samples[index] = sample;
      if (!Number.isNaN(sample)) continue;
    }
    samples[index] = sampleWithGaps(raster, column, row);
  }
}
