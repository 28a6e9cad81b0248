import {GribError} from '@skyperch/server/grib/gribError';
import {BitReader} from '@skyperch/server/grib/packing/bitReader';
import {unfilterRow} from '@skyperch/server/grib/packing/pngFilters';
import {createInflate} from 'node:zlib';

// An image library would return the whole raster, which is 196 MB for the rotation grid. This decoder holds two rows.

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const HEADER_END = 33;
const CHUNK_OVERHEAD = 12;
const INFLATE_CHUNK_BYTES = 512 * 1024;

/** Template 7.41 stores up to 16 bits as grayscale (color type 0), and 24 bits as RGB (color type 2). */
const BITS_BY_COLOR_TYPE_AND_DEPTH: Partial<Record<string, number>> = {'0/1': 1, '0/2': 2, '0/4': 4, '0/8': 8, '0/16': 16, '2/8': 24};

interface PngImage {
  width: number;
  height: number;
  bitsPerPixel: number;
  compressed: Buffer;
}

function joinDataChunks(png: Buffer): Buffer {
  const chunks: Buffer[] = [];
  for (let offset = HEADER_END; offset + CHUNK_OVERHEAD <= png.length; offset += CHUNK_OVERHEAD + png.readUInt32BE(offset)) {
    if (png.toString('latin1', offset + 4, offset + 8) === 'IDAT') chunks.push(png.subarray(offset + 8, offset + 8 + png.readUInt32BE(offset)));
  }
  return Buffer.concat(chunks);
}

export function parsePng(png: Buffer, valueCount: number): PngImage {
  if (png.length < HEADER_END || png.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE) throw new GribError('the PNG signature is missing');
  const width = png.readUInt32BE(16);
  const height = png.readUInt32BE(20);
  const [bitDepth, colorType, , , interlaceMethod] = png.subarray(24);
  const bitsPerPixel = BITS_BY_COLOR_TYPE_AND_DEPTH[`${colorType}/${bitDepth}`];
  if (!bitsPerPixel) throw new GribError(`PNG color type ${colorType} at bit depth ${bitDepth} is not supported`);
  if (interlaceMethod !== 0) throw new GribError('interlaced PNG is not supported');
  if (width * height !== valueCount) throw new GribError(`a PNG of ${width} × ${height} does not match value count ${valueCount}`);
  return {width, height, bitsPerPixel, compressed: joinDataChunks(png)};
}

async function* inflateChunks(compressed: Buffer): AsyncGenerator<Buffer> {
  try {
    yield* createInflate({chunkSize: INFLATE_CHUNK_BYTES}).end(compressed);
  } catch (error) {
    throw new GribError(`the PNG data does not inflate (${String(error)})`);
  }
}

/** Calls `onScanline` with each filtered scanline, in a buffer that the next call overwrites. */
async function readScanlines({compressed, height}: PngImage, scanlineLength: number, onScanline: (scanline: Uint8Array, rowIndex: number) => void): Promise<void> {
  const scanline = new Uint8Array(scanlineLength);
  let filledLength = 0;
  let rowCount = 0;
  for await (const chunk of inflateChunks(compressed)) {
    for (let offset = 0; offset < chunk.length;) {
      if (rowCount === height) throw new GribError(`the PNG data exceeds its ${height} rows`);
      const copiedLength = chunk.copy(scanline, filledLength, offset);
      offset += copiedLength;
      filledLength = (filledLength + copiedLength) % scanlineLength;
      if (filledLength === 0) onScanline(scanline, rowCount++);
    }
  }
  if (rowCount < height) throw new GribError(`the PNG data ends after ${rowCount} of ${height} rows`);
}

function unpackPixels(row: Uint8Array, bitsPerPixel: number, pixels: Int32Array): void {
  if (bitsPerPixel === 8) pixels.set(row);
  else if (bitsPerPixel === 16) for (let index = 0; index < pixels.length; index++) pixels[index] = (row[2 * index] << 8) | row[2 * index + 1];
  else pixels.set(new BitReader(row).readArray(pixels.length, bitsPerPixel));
}

/** Calls `onRow` with each row's integers, in an array that the next call overwrites. */
export async function readPngRows(image: PngImage, onRow: (pixels: Int32Array, rowIndex: number) => void): Promise<void> {
  const {width, bitsPerPixel} = image;
  const rowLength = Math.ceil((width * bitsPerPixel) / 8);
  const previousRow = new Uint8Array(rowLength);
  const pixels = new Int32Array(width);
  await readScanlines(image, 1 + rowLength, (scanline, rowIndex) => {
    const row = scanline.subarray(1);
    unfilterRow(scanline[0], row, previousRow, Math.ceil(bitsPerPixel / 8));
    previousRow.set(row);
    unpackPixels(row, bitsPerPixel, pixels);
    onRow(pixels, rowIndex);
  });
}

export async function unpackPng(png: Buffer, valueCount: number): Promise<Int32Array> {
  const values = new Int32Array(valueCount);
  await readPngRows(parsePng(png, valueCount), (pixels, rowIndex) => values.set(pixels, rowIndex * pixels.length));
  return values;
}
