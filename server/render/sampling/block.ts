import type {PixelBox} from '@skyperch/domain/frames';
import {MAX_TILE_WIDTH} from '@skyperch/server/render/tiling';
import type {ViewGrid} from '@skyperch/server/render/viewGrid';

/** The region of a grid that one worker task paints. */
export interface Block extends PixelBox {
  grid: ViewGrid;
}

/** Returns one value per pixel of `row`, counted from the top of the block. No row may be skipped or read after a later one, and the next call overwrites the array. */
export type RowReader = (row: number) => Float32Array;

/**
 * Row buffers to store in module constants. V8 runs a loop over constant typed arrays two to three times as fast as over arguments,
 * so each pixel loop first copies its inputs into such buffers.
 */
export function createFloatRows(count: number): Float32Array[] {
  return Array.from({length: count}, () => new Float32Array(MAX_TILE_WIDTH));
}

/** Like `createFloatRows`, for integers such as packed colors. */
export function createIntegerRows(count: number): Int32Array[] {
  return Array.from({length: count}, () => new Int32Array(MAX_TILE_WIDTH));
}

/** Caches a copy of the latest row, because `compute` returns a shared buffer and several painters can read the same row. */
export function memoizeRow({width}: Block, compute: (row: number) => Float32Array): RowReader {
  const values = new Float32Array(width);
  let cachedRow = -1;
  return row => {
    if (row !== cachedRow) values.set(compute(row).subarray(0, width));
    cachedRow = row;
    return values;
  };
}
