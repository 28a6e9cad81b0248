import type {PixelBox} from '@skyperch/domain/frames';
import {shrunkLayout, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {allocateFloats, SCRATCH} from '@skyperch/server/render/sampling/scratch';

export interface Packing {
  /** The count that marks a pixel with no value. */
  fill: number;
  /** Maps a count to its physical value, and `fill` to NaN. */
  valueOfCount: Float32Array;
}

/** Gridded data stored as 16-bit counts, readable by window. */
export interface Field extends Packing {
  layout: Layout;
  /** Yields the counts of each row of `window` from the top. A row is valid only until the next one is requested. */
  readRows: (window: PixelBox) => Generator<Uint16Array>;
}

/** Values in the scratch arena. NaN marks a missing value. */
export interface Raster extends Layout {
  values: Float32Array;
}

/** Exceeds the width of the largest field, the full disk at 0.5 km. */
const MAX_WINDOW_WIDTH = 2 ** 15;

// Module constants, for the reason given at `createFloatRows`.
const scratch = SCRATCH;
const counts = new Uint16Array(MAX_WINDOW_WIDTH);
const cellSums = new Int32Array(MAX_WINDOW_WIDTH);
const cellValidCounts = new Int32Array(MAX_WINDOW_WIDTH);
const values = new Float32Array(MAX_WINDOW_WIDTH);

/** `tableStart` is the index of the field's `valueOfCount` in `scratch`. */
const unpackCounts = preventInlining((width: number, tableStart: number): Float32Array => {
  for (let index = 0; index < width; index++) values[index] = scratch[(tableStart + counts[index]) | 0];
  return values.subarray(0, width);
});

/** Adds the first `width` entries of `counts` to the cell accumulators, `cellWidth` entries per cell. */
const accumulateCounts = preventInlining((width: number, cellWidth: number, fill: number): void => {
  for (let index = 0, cell = 0; index < width; cell++) {
    const end = index + cellWidth < width ? index + cellWidth : width;
    let validCount = end - index;
    let sum = 0;
    for (; index < end; index++) {
      const count = counts[index];
      if (count === fill) validCount--;
      else sum = (sum + count) | 0;
    }
    cellSums[cell] += sum;
    cellValidCounts[cell] += validCount;
  }
});

const averageCells = preventInlining((cellCount: number, tableStart: number): Float32Array => {
  for (let cell = 0; cell < cellCount; cell++) values[cell] = cellValidCounts[cell] > 0 ? scratch[(tableStart + cellSums[cell] / cellValidCounts[cell] + 0.5) | 0] : NaN;
  return values.subarray(0, cellCount);
});

/** Each call of the result returns the next row of `window`, with each `shrink.x` by `shrink.y` pixels averaged into one. The next row of any field overwrites it. */
export function createValueRowReader(field: Field, window: PixelBox, shrink: Point): () => Float32Array {
  const table = allocateFloats(field.valueOfCount.length);
  table.set(field.valueOfCount);
  const tableStart = table.byteOffset >> 2;
  const cellCount = Math.ceil(window.width / shrink.x) | 0;
  const countRows = field.readRows(window);

  function readRow(): Float32Array {
    counts.set(countRows.next().value as Uint16Array);
    return unpackCounts(cellCount | 0, tableStart | 0);
  }

  function readAveragedRow(): Float32Array {
    cellSums.fill(0, 0, cellCount);
    cellValidCounts.fill(0, 0, cellCount);
    for (let rowInCell = 0; rowInCell < shrink.y; rowInCell++) {
      const nextRow = countRows.next();
      if (nextRow.done) break;
      counts.set(nextRow.value);
      accumulateCounts(window.width | 0, shrink.x | 0, field.fill | 0);
    }
    return averageCells(cellCount | 0, tableStart | 0);
  }

  return shrink.x === 1 && shrink.y === 1 ? readRow : readAveragedRow;
}

/** Collects the rows of `createValueRowReader` in the scratch arena. */
export function readRaster(field: Field, window: PixelBox, shrink: Point): Raster {
  const {extent, width, height} = shrunkLayout(field.layout, window, shrink);
  const raster = {extent, width, height, values: allocateFloats(width * height)};
  if (raster.values.length === 0) return raster;
  const readNextRow = createValueRowReader(field, window, shrink);
  for (let row = 0; row < height; row++) raster.values.set(readNextRow(), row * width);
  return raster;
}
