import {clamp} from '@skyperch/domain/numbers';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import type {Raster} from '@skyperch/server/render/sampling/field';
import {pixelSize} from '@skyperch/server/render/sampling/layout';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {SCRATCH} from '@skyperch/server/render/sampling/scratch';

/** Positions are 16.16 fixed-point pixel coordinates, which step twice as fast as floats. */
const FIXED_ONE = 2 ** 16;
const MAX_POSITION = 2 ** 14 - 1;

const [samples, displacements] = createFloatRows(2);
const [columns, rows, interiorFlags] = createIntegerRows(3);
// V8 constant-folds a module’s own constants, but not its imports.
const scratch = SCRATCH;

const lerp = (from: number, to: number, fraction: number): number => from + (to - from) * fraction;

/** Clamps `position` to the range of a 32-bit fixed-point number. NaN maps to the minimum. */
const toFixedPoint = (position: number): number => (position > -MAX_POSITION ? (position < MAX_POSITION ? position : MAX_POSITION) : -MAX_POSITION) * FIXED_ONE;

/** Computes each knot’s column and row relative to the first pixel center, and whether its four neighbors are inside `raster`. */
function locateKnots(raster: Raster, count: number, xs: Float32Array, ys: Float32Array): void {
  const {width, height, extent} = raster;
  const size = pixelSize(raster);
  for (let knot = 0; knot < count; knot++) {
    const column = (xs[knot] - extent[0]) / size.x - 0.5;
    const row = (extent[3] - ys[knot]) / size.y - 0.5;
    columns[knot] = toFixedPoint(column);
    rows[knot] = toFixedPoint(row);
    interiorFlags[knot] = column >= 0 && row >= 0 && column < width - 1 && row < height - 1 ? 1 : 0;
  }
}

/** Bilinear interpolation at a fixed-point position whose four neighbors are inside the raster that begins at `scratch[start]`. */
const sampleInterior = (start: number, width: number, column: number, row: number): number => {
  const offset = (start + Math.imul(row >> 16, width) + (column >> 16)) | 0;
  const columnFraction = (column & (FIXED_ONE - 1)) / FIXED_ONE;
  const upper = lerp(scratch[offset], scratch[offset + 1], columnFraction);
  return lerp(upper, lerp(scratch[offset + width], scratch[offset + width + 1], columnFraction), (row & (FIXED_ONE - 1)) / FIXED_ONE);
};

/** Bilinear interpolation at an edge or next to NaN: the weights are renormalized over the valid neighbors. */
export function sampleValidNeighbors({values, width, height}: Raster, column: number, row: number): number {
  if (!(column >= -0.5 && row >= -0.5 && column < width - 0.5 && row < height - 0.5)) return NaN;
  let sum = 0;
  let weightSum = 0;
  for (let corner = 0; corner < 4; corner++) {
    const cornerColumn = Math.floor(column) + (corner & 1);
    const cornerRow = Math.floor(row) + (corner >> 1);
    const value = values[clamp(cornerRow, 0, height - 1) * width + clamp(cornerColumn, 0, width - 1)];
    if (Number.isNaN(value)) continue;
    const weight = (1 - Math.abs(column - cornerColumn)) * (1 - Math.abs(row - cornerRow));
    sum += value * weight;
    weightSum += weight;
  }
  return sum / weightSum;
}

/** Samples `raster` along one view row. `xs` and `ys` are the projected positions of the columns in `knots`, with linear interpolation between them. */
export const sampleBilinear = preventInlining((raster: Raster, knots: Int32Array, xs: Float32Array, ys: Float32Array): Float32Array => {
  const width = raster.width | 0;
  const start = raster.values.byteOffset >> 2;
  locateKnots(raster, knots.length, xs, ys);
  for (let knot = 0; knot < knots.length; knot++) {
    const next = Math.min(knot + 1, knots.length - 1);
    const count = knots[next] - knots[knot] || 1;
    const isInterior = interiorFlags[knot] === 1 && interiorFlags[next] === 1;
    const columnStep = ((columns[next] - columns[knot]) / count) | 0;
    const rowStep = ((rows[next] - rows[knot]) / count) | 0;
    let column = columns[knot];
    let row = rows[knot];
    for (let index = knots[knot], end = index + count; index < end; index++) {
      const sample = isInterior ? sampleInterior(start, width, column, row) : NaN;
      samples[index] = Number.isNaN(sample) ? sampleValidNeighbors(raster, column / FIXED_ONE, row / FIXED_ONE) : sample;
      column = (column + columnStep) | 0;
      row = (row + rowStep) | 0;
    }
  }
  return samples;
});

/** The slow path of `sampleDisplaced`: a source beyond the raster is clamped to its edge, and a missing source falls back to the undisplaced value. */
function sampleDisplacedAtEdge(raster: Raster, column: number, row: number, sourceColumn: number, sourceRow: number): number {
  const undisplaced = sampleValidNeighbors(raster, column / FIXED_ONE, row / FIXED_ONE);
  if (Number.isNaN(undisplaced)) return NaN;
  const displaced = sampleValidNeighbors(raster, clamp(sourceColumn / FIXED_ONE, 0, raster.width - 1), clamp(sourceRow / FIXED_ONE, 0, raster.height - 1));
  return Number.isNaN(displaced) ? undisplaced : displaced;
}

/** Like `sampleBilinear`, with the projected position of each pixel multiplied by 1 plus its entry in `rowDisplacements`. */
export function sampleDisplaced(raster: Raster, knots: Int32Array, xs: Float32Array, ys: Float32Array, rowDisplacements: Float32Array): Float32Array {
  const width = raster.width | 0;
  const start = raster.values.byteOffset >> 2;
  const size = pixelSize(raster);
  const columnLimit = (width - 1) << 16;
  const rowLimit = (raster.height - 1) << 16;
  displacements.set(rowDisplacements);
  locateKnots(raster, knots.length, xs, ys);
  for (let knot = 0; knot < knots.length; knot++) {
    const next = Math.min(knot + 1, knots.length - 1);
    const count = knots[next] - knots[knot] || 1;
    const columnStep = ((columns[next] - columns[knot]) / count) | 0;
    const rowStep = ((rows[next] - rows[knot]) / count) | 0;
    const columnsFromOrigin = (xs[knot] / size.x) * FIXED_ONE;
    const rowsFromOrigin = (-ys[knot] / size.y) * FIXED_ONE;
    let column = columns[knot];
    let row = rows[knot];
    for (let index = knots[knot], end = index + count; index < end; index++) {
      const displacement = displacements[index];
      const sourceColumn = (column + displacement * columnsFromOrigin) | 0;
      const sourceRow = (row + displacement * rowsFromOrigin) | 0;
      const isInterior = displacement >= 0 && sourceColumn >= 0 && sourceRow >= 0 && sourceColumn < columnLimit && sourceRow < rowLimit;
      const sample = isInterior ? sampleInterior(start, width, sourceColumn, sourceRow) : NaN;
      samples[index] = Number.isNaN(sample) ? sampleDisplacedAtEdge(raster, column, row, sourceColumn, sourceRow) : sample;
      column = (column + columnStep) | 0;
      row = (row + rowStep) | 0;
    }
  }
  return samples;
}
