import {GribError} from '@skyperch/server/grib/gribError';
import {BitReader} from '@skyperch/server/grib/packing/bitReader';
import {unpackComplex} from '@skyperch/server/grib/packing/complex';
import {unpackJpeg2000} from '@skyperch/server/grib/packing/jpeg2000';
import type {Packing} from '@skyperch/server/grib/packing/packing';
import {parsePng, readPngRows, unpackPng} from '@skyperch/server/grib/packing/png';
import type {GribField} from '@skyperch/server/grib/readFields';

/** Twice the HRRR grid. Only PNG-packed fields, which `decodeRows` streams, may be larger. */
const MAX_BUFFERED_POINT_COUNT = 4_000_000;

function hasValue(bitmap: Buffer, pointIndex: number): boolean {
  return (bitmap[pointIndex >> 3] & (0x80 >> (pointIndex & 7))) !== 0;
}

function countValues(bitmap: Buffer, pointCount: number): number {
  if (bitmap.length * 8 < pointCount) throw new GribError(`a bitmap of ${bitmap.length} bytes is too short for ${pointCount} points`);
  let valueCount = 0;
  for (let index = 0; index < pointCount; index++) if (hasValue(bitmap, index)) valueCount++;
  return valueCount;
}

function validateValueCount({grid, packing, bitmap}: GribField): void {
  const pointCount = grid.width * grid.height;
  const expectedCount = bitmap ? countValues(bitmap, pointCount) : pointCount;
  if (packing.valueCount !== expectedCount) throw new GribError(`value count is ${packing.valueCount}, expected ${expectedCount}`);
}

async function unpackIntegers({packing, data}: GribField): Promise<ArrayLike<number>> {
  const {method, valueCount, bitsPerValue} = packing;
  if (method === 'complex' || method === 'complex-differenced') return unpackComplex(packing, data);
  // A constant or fully masked field has no data.
  if (bitsPerValue === 0 || valueCount === 0) return new Uint8Array(valueCount);
  if (method === 'jpeg2000') return unpackJpeg2000(data, valueCount);
  if (method === 'png') return unpackPng(data, valueCount);
  return new BitReader(data).readArray(valueCount, bitsPerValue);
}

function scaleRow(integers: Int32Array, {offset, scale}: Packing, values: Float32Array): Float32Array {
  for (let index = 0; index < values.length; index++) values[index] = offset + integers[index] * scale;
  return values;
}

/** Returns the field's values in storage order, with NaN for missing points. Throws `GribError`. */
export async function decodeValues(field: GribField): Promise<Float32Array> {
  const {grid, packing, bitmap} = field;
  const pointCount = grid.width * grid.height;
  if (pointCount > MAX_BUFFERED_POINT_COUNT) throw new GribError(`${pointCount} points exceed the limit of ${MAX_BUFFERED_POINT_COUNT} for a buffered decode`);
  validateValueCount(field);

  const integers = await unpackIntegers(field);
  const values = new Float32Array(pointCount);
  let valueIndex = 0;
  for (let index = 0; index < pointCount; index++) values[index] = !bitmap || hasValue(bitmap, index) ? packing.offset + integers[valueIndex++] * packing.scale : NaN;
  return values;
}

/** Calls `onRow` with each row in storage order. `values` is valid only during the call. A PNG-packed field streams in constant memory. */
export async function decodeRows(field: GribField, onRow: (values: Float32Array, rowIndex: number) => void): Promise<void> {
  const {grid, packing, bitmap, data} = field;
  if (packing.method === 'png' && packing.bitsPerValue > 0 && !bitmap) {
    validateValueCount(field);
    const image = parsePng(data, packing.valueCount);
    const rowValues = new Float32Array(grid.width);
    if (image.width === grid.width) return readPngRows(image, (integers, rowIndex) => onRow(scaleRow(integers, packing, rowValues), rowIndex));
  }
  const values = await decodeValues(field);
  for (let rowIndex = 0; rowIndex < grid.height; rowIndex++) onRow(values.subarray(rowIndex * grid.width, (rowIndex + 1) * grid.width), rowIndex);
}
