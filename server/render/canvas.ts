import type {Level, PixelBox} from '@skyperch/domain/frames';
import type {RowPainter} from '@skyperch/server/render/painting/painter';
import {listTileBoxes, splitIntoBlocks} from '@skyperch/server/render/tiling';

/** An RGBA buffer that worker threads write and the encoder reads without a copy. */
export interface Canvas {
  pixels: SharedArrayBuffer;
  /** The region of the level that `pixels` covers. */
  box: PixelBox;
}

export type PaintBlock = (canvas: Canvas, block: PixelBox) => Promise<void>;

/** Resolves once the first `rowCount` rows of a canvas are painted. */
export type WaitForRows = (rowCount: number) => Promise<unknown>;

/** Fits any tile or local view, so pooled buffers are interchangeable. */
const MIN_BUFFER_BYTES = 16 * 1024 * 1024;

// A SharedArrayBuffer is freed only after a garbage collection in every thread that received it, so buffers are pooled.
const bufferPool: SharedArrayBuffer[] = [];

function acquireCanvas(box: PixelBox): Canvas {
  const byteLength = Math.max(box.width * box.height * 4, MIN_BUFFER_BYTES);
  const pooledBuffer = bufferPool.pop();
  return {pixels: pooledBuffer && pooledBuffer.byteLength >= byteLength ? pooledBuffer : new SharedArrayBuffer(byteLength), box};
}

/** Starts `paint` for every block of `tile`, and calls `read` at once, so that it can process the upper rows while the lower ones are painted. */
export async function paintTile<Result>(level: Level, tile: PixelBox, paint: PaintBlock, read: (canvas: Canvas, waitForRows: WaitForRows) => Promise<Result>): Promise<Result> {
  const canvas = acquireCanvas(tile);
  const blocks = splitIntoBlocks(level, tile);
  const blockTasks = blocks.map(block => paint(canvas, block));
  try {
    return await read(canvas, rowCount => Promise.all(blockTasks.filter((_, index) => blocks[index].top - tile.top < rowCount)));
  } finally {
    // After one task rejects, the others can still be writing to the buffer.
    await Promise.allSettled(blockTasks);
    bufferPool.push(canvas.pixels);
  }
}

/** Calls `paint` for every block of `level`, and `encode` for each tile once its blocks are complete. */
export function paintTiles<Tile>(level: Level, paint: PaintBlock, encode: (canvas: Canvas) => Promise<Tile>): Promise<Tile[]> {
  return Promise.all(listTileBoxes(level).map(tile => paintTile(level, tile, paint, (canvas, waitForRows) => waitForRows(tile.height).then(() => encode(canvas)))));
}

export function paintOnCanvas({pixels, box}: Canvas, block: PixelBox, paint: RowPainter): void {
  const colors = new Int32Array(pixels);
  const blockOffset = (block.top - box.top) * box.width + block.left - box.left;
  for (let row = 0; row < block.height; row++) colors.set(paint(row).subarray(0, block.width), blockOffset + row * box.width);
}
