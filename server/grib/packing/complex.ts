import {GribError} from '@skyperch/server/grib/gribError';
import {BitReader} from '@skyperch/server/grib/packing/bitReader';
import type {Packing} from '@skyperch/server/grib/packing/packing';

// Templates 5.2 and 5.3 split the values into groups, each with its own reference value and bit width.

interface Groups {
  references: Int32Array;
  bitWidths: Int32Array;
  lengths: Int32Array;
}

/** The number of `initialValues` is the order of the differences. */
interface Differencing {
  initialValues: number[];
  minimum: number;
}

function readDifferencing({section}: Packing, reader: BitReader): Differencing {
  const order = section.readUnsigned(48);
  const bitCount = 8 * section.readUnsigned(49);
  if (order !== 1 && order !== 2) throw new GribError(`spatial differencing of order ${order} is not supported`);
  const readDescriptor = (): number => (bitCount === 0 ? 0 : reader.readSignedBits(bitCount));
  return {initialValues: Array.from({length: order}, readDescriptor), minimum: readDescriptor()};
}

function readGroups({section, bitsPerValue, valueCount}: Packing, groupCount: number, reader: BitReader): Groups {
  if (groupCount > valueCount) throw new GribError(`group count ${groupCount} exceeds value count ${valueCount}`);
  const widthReference = section.readUnsigned(36);
  const lengthReference = section.readUnsigned(38, 4);
  const lengthIncrement = section.readUnsigned(42);

  const references = reader.readArray(groupCount, bitsPerValue);
  const bitWidths = reader.readArray(groupCount, section.readUnsigned(37)).map(width => widthReference + width);
  const lengths = reader.readArray(groupCount, section.readUnsigned(47)).map(length => lengthReference + length * lengthIncrement);
  lengths[groupCount - 1] = section.readUnsigned(43, 4);

  const totalLength = lengths.reduce((sum, length) => sum + length, 0);
  if (totalLength !== valueCount || lengths.some(length => length < 0)) throw new GribError(`group lengths do not add up to value count ${valueCount}`);
  return {references, bitWidths, lengths};
}

function readGroupValues({section, bitsPerValue, valueCount}: Packing, {references, bitWidths, lengths}: Groups, reader: BitReader): Float64Array {
  // Code table 5.5: the highest 0, 1 or 2 codes of each bit width mark missing values.
  const missingCodeCount = section.readUnsigned(23);
  if (missingCodeCount > 2) throw new GribError(`missing value management ${missingCodeCount} is not supported`);

  const values = new Float64Array(valueCount);
  let start = 0;
  references.forEach((reference, groupIndex) => {
    const bitWidth = bitWidths[groupIndex];
    const end = start + lengths[groupIndex];
    if (bitWidth === 0) {
      values.fill(reference >= 2 ** bitsPerValue - missingCodeCount ? NaN : reference, start, end);
    } else {
      const firstMissingCode = 2 ** bitWidth - missingCodeCount;
      for (let index = start; index < end; index++) {
        const code = reader.readBits(bitWidth);
        values[index] = code >= firstMissingCode ? NaN : reference + code;
      }
    }
    start = end;
  });
  return values;
}

/** Replaces differences with values in place. Missing values take no part in the differences. */
function integrateDifferences(values: Float64Array, {initialValues, minimum}: Differencing): void {
  const order = initialValues.length;
  let presentCount = 0;
  let previous = 0;
  let beforePrevious = 0;
  for (let index = 0; index < values.length; index++) {
    if (Number.isNaN(values[index])) continue;
    const predicted = order === 1 ? previous : 2 * previous - beforePrevious;
    values[index] = presentCount < order ? initialValues[presentCount] : values[index] + minimum + predicted;
    beforePrevious = previous;
    previous = values[index];
    presentCount++;
  }
}

/** Returns the packed integers, with NaN for missing values. */
export function unpackComplex(packing: Packing, data: Uint8Array): Float64Array {
  const groupCount = packing.section.readUnsigned(32, 4);
  // NCEP writes a constant field with no groups.
  if (groupCount === 0) return new Float64Array(packing.valueCount);

  const reader = new BitReader(data);
  const differencing = packing.method === 'complex-differenced' ? readDifferencing(packing, reader) : undefined;
  const values = readGroupValues(packing, readGroups(packing, groupCount, reader), reader);
  if (differencing) integrateDifferences(values, differencing);
  return values;
}
