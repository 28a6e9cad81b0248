import type {PixelBox} from '@skyperch/domain/frames';
import {shrunkLayout, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import {allocateFloats} from '@skyperch/server/render/sampling/scratch';

export interface Packing {
  /** The count that marks a pixel with no value. */
  fill: number;
  /** Maps a count to its physical value, and `fill` to NaN. */
  valueOfCount: Float32Array;
}

/** Gridded data stored as 16-bit counts, readable by window. */
export interface Field extends Packing {
  layout: Layout;
  /** Calls `onRow` for each row of `window` from the top. `counts` is valid only during the call. */
  readRows: (window: PixelBox, onRow: (counts: Uint16Array) => void) => void;
}

/** Values in the scratch arena. NaN marks a missing value. */
export interface Raster extends Layout {
  values: Float32Array;
}

/** Exceeds the width of the largest field, the full disk at 0.5 km. */
const MAX_WINDOW_WIDTH = 2 ** 15;

// Module constants, for the reason given at `createFloatRows`.
const valueOfCount = new Float32Array(2 ** 16);
const counts = new Uint16Array(MAX_WINDOW_WIDTH);
const cellSums = new Int32Array(MAX_WINDOW_WIDTH);
const cellValidCounts = new Int32Array(MAX_WINDOW_WIDTH);
const values = new Float32Array(MAX_WINDOW_WIDTH);

function unpackCounts(width: number): Float32Array {
  for (let index = 0; index < width; index++) values[index] = valueOfCount[counts[index]];
  return values.subarray(0, width);
}

/** Adds the first `width` entries of `counts` to the cell accumulators, `cellWidth` entries per cell. */
function accumulateCounts(width: number, cellWidth: number, fill: number): void {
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
}

function averageCells(cellCount: number): Float32Array {
  for (let cell = 0; cell < cellCount; cell++) values[cell] = cellValidCounts[cell] > 0 ? valueOfCount[(cellSums[cell] / cellValidCounts[cell] + 0.5) | 0] : NaN;
  return values.subarray(0, cellCount);
}

/** Reads `window`, averaging each `shrink.x` by `shrink.y` pixels into one. */
export function readRaster(field: Field, window: PixelBox, shrink: Point): Raster {
  const {extent, width, height} = shrunkLayout(field.layout, window, shrink);
  const raster = {extent, width, height, values: allocateFloats(width * height)};
  if (raster.values.length === 0) return raster;

  valueOfCount.set(field.valueOfCount);
  let rowsRead = 0;
  field.readRows(window, row => {
    const start = Math.floor(rowsRead / shrink.y) * width;
    const rowsInCell = (rowsRead++ % shrink.y) + 1;
    counts.set(row);
    if (shrink.x === 1 && shrink.y === 1) return raster.values.set(unpackCounts(row.length), start);
    if (rowsInCell === 1) for (const totals of [cellSums, cellValidCounts]) totals.fill(0, 0, width);
    accumulateCounts(row.length, shrink.x | 0, field.fill);
    if (rowsInCell === shrink.y || rowsRead === window.height) raster.values.set(averageCells(width | 0), start);
  });
  return raster;
}
