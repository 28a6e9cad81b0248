import type {Level, PixelBox} from '@skyperch/domain/frames';
import type {RowPainter} from '@skyperch/server/render/painting/painter';
import {listTileBoxes, splitIntoBlocks} from '@skyperch/server/render/tiling';

/** An RGBA buffer that worker threads write and the encoder reads without a copy. */
export interface Canvas {
  pixels: SharedArrayBuffer;
  /** The region of the level that `pixels` covers. */
  box: PixelBox;
}

/** Fits any tile or local view, so pooled buffers are interchangeable. */
const MIN_BUFFER_BYTES = 16 * 1024 * 1024;

// A SharedArrayBuffer is freed only after a garbage collection in every thread that received it, so buffers are pooled.
const bufferPool: SharedArrayBuffer[] = [];

function acquireCanvas(box: PixelBox): Canvas {
  const byteLength = Math.max(box.width * box.height * 4, MIN_BUFFER_BYTES);
  const pooledBuffer = bufferPool.pop();
  return {pixels: pooledBuffer && pooledBuffer.byteLength >= byteLength ? pooledBuffer : new SharedArrayBuffer(byteLength), box};
}

/** Calls `paint` for every block of `level`, and `encode` for each tile once its blocks are complete. */
export function paintTiles<Tile>(level: Level, paint: (canvas: Canvas, block: PixelBox) => Promise<void>, encode: (canvas: Canvas) => Promise<Tile>): Promise<Tile[]> {
  async function paintTile(tile: PixelBox): Promise<Tile> {
    const canvas = acquireCanvas(tile);
    const blockTasks = splitIntoBlocks(level, tile).map(block => paint(canvas, block));
    try {
      await Promise.all(blockTasks);
      return await encode(canvas);
    } finally {
      // After one task rejects, the others can still be writing to the buffer.
      await Promise.allSettled(blockTasks);
      bufferPool.push(canvas.pixels);
    }
  }
  return Promise.all(listTileBoxes(level).map(paintTile));
}

export function paintOnCanvas({pixels, box}: Canvas, block: PixelBox, paint: RowPainter): void {
  const colors = new Int32Array(pixels);
  const blockOffset = (block.top - box.top) * box.width + block.left - box.left;
  for (let row = 0; row < block.height; row++) colors.set(paint(row).subarray(0, block.width), blockOffset + row * box.width);
}
