import type {Level, PixelBox} from '@skyperch/domain/frames';
import type {RowPainter} from '@skyperch/server/render/painting/painter';
import {createIntegerRows} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {listTileBoxes, splitIntoBlocks} from '@skyperch/server/render/tiling';

/** RGB for imagery, which spares the encoder a copy, or RGBA for overlays. */
type ChannelCount = 3 | 4;

/** A pixel buffer that worker threads write and the encoder reads without a copy. */
export interface Canvas {
  pixels: SharedArrayBuffer;
  /** The region of the level that `pixels` covers. */
  box: PixelBox;
  channels: ChannelCount;
}

export interface BlockPainter {
  channels: ChannelCount;
  paint: (canvas: Canvas, block: PixelBox) => Promise<void>;
}

/** Resolves once the first `rowCount` rows of a canvas are painted. */
export type WaitForRows = (rowCount: number) => Promise<unknown>;

/** Fits any tile or local view, so pooled buffers are interchangeable. */
const MIN_BUFFER_BYTES = 16 * 1024 * 1024;

// A SharedArrayBuffer is freed only after a garbage collection in every thread that received it, so buffers are pooled.
const bufferPool: SharedArrayBuffer[] = [];

const [rgbaWords, rgbWords] = createIntegerRows(2);

function acquireCanvas(box: PixelBox, channels: ChannelCount): Canvas {
  const byteLength = Math.max(box.width * box.height * channels, MIN_BUFFER_BYTES);
  const pooledBuffer = bufferPool.pop();
  return {pixels: pooledBuffer && pooledBuffer.byteLength >= byteLength ? pooledBuffer : new SharedArrayBuffer(byteLength), box, channels};
}

/** Starts `paint` for every block of `tile`, and calls `read` at once, so that it can process the upper rows while the lower ones are painted. */
export async function paintTile<Result>(
  level: Level,
  tile: PixelBox,
  {channels, paint}: BlockPainter,
  read: (canvas: Canvas, waitForRows: WaitForRows) => Promise<Result>,
): Promise<Result> {
  const canvas = acquireCanvas(tile, channels);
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

/** Paints every block of `level`, and calls `encode` for each tile once its blocks are complete. */
export function paintTiles<Tile>(level: Level, painter: BlockPainter, encode: (canvas: Canvas) => Promise<Tile>): Promise<Tile[]> {
  return Promise.all(listTileBoxes(level).map(tile => paintTile(level, tile, painter, (canvas, waitForRows) => waitForRows(tile.height).then(() => encode(canvas)))));
}

/** Packs each four RGBA colors into three words of RGB. */
const removeAlpha = preventInlining((colors: Int32Array): Int32Array => {
  rgbaWords.set(colors);
  for (let source = 0, target = 0, width = colors.length; source < width; source += 4, target += 3) {
    rgbWords[target] = (rgbaWords[source] & 0xffffff) | (rgbaWords[source + 1] << 24);
    rgbWords[target + 1] = ((rgbaWords[source + 1] >> 8) & 0xffff) | (rgbaWords[source + 2] << 16);
    rgbWords[target + 2] = ((rgbaWords[source + 2] >> 16) & 0xff) | (rgbaWords[source + 3] << 8);
  }
  return rgbWords;
});

export function paintOnCanvas({pixels, box, channels}: Canvas, block: PixelBox, paint: RowPainter): void {
  const canvasBytes = Buffer.from(pixels);
  const blockOffset = (block.top - box.top) * box.width + block.left - box.left;
  for (let row = 0; row < block.height; row++) {
    const colors = paint(row).subarray(0, block.width);
    const {buffer, byteOffset} = channels === 4 ? colors : removeAlpha(colors);
    Buffer.from(buffer, byteOffset, block.width * channels).copy(canvasBytes, (blockOffset + row * box.width) * channels);
  }
}
