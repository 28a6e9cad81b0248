import {MODEL_GRID} from '@skyperch/dev/noaa/grids/modelFields';
import {encodeIntegers, packPng, packSimple, writeGribMessage, type FieldToWrite, type PackedValues} from '@skyperch/dev/noaa/grids/writeGrib';
import {chance} from '@skyperch/dev/noaa/scene/curves';
import {corruptMessage, countDecodedValues} from '@skyperch/dev/testing/gribFuzzing';
import {decodeValues} from '@skyperch/server/grib/decodeValues';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {readFields} from '@skyperch/server/grib/readFields';
import {createRequire} from 'node:module';
import {describe, expect, test} from 'vitest';

const GRID = {...MODEL_GRID, width: 24, height: 16};
const SIX_POINT_GRID = {...MODEL_GRID, width: 3, height: 2};
const TEMPERATURE = {parameter: '0/0/0', surfaceType: 100, surfaceValue: 50_000};
const UNSCALED = {referenceValue: 0, binaryScale: 0, decimalScale: 0};
const INTEGERS = Uint16Array.from({length: GRID.width * GRID.height}, (_, index) => 9 * index + 500 * chance(index, 0));

function writeMessage(values: PackedValues, grid = GRID, bitmap?: Buffer) {
  return writeGribMessage({grid, referenceTime: 0, fields: [{product: TEMPERATURE, values, bitmap}]});
}

async function decodeMessage(message: Buffer) {
  return [...(await decodeValues(readFields(message)[0]))];
}

async function packJpeg2000(): Promise<PackedValues> {
  const openJpeg = await createRequire(import.meta.url)('@cornerstonejs/codec-openjpeg/wasmjs')({print: () => undefined});
  const encoder = new openJpeg.J2KEncoder();
  encoder.getDecodedBuffer({width: GRID.width, height: GRID.height, bitsPerSample: 12, componentCount: 1, isSigned: false}).set(new Uint8Array(INTEGERS.buffer));
  encoder.setDecompositions(2);
  encoder.encode();
  return {template: 40, valueCount: INTEGERS.length, bitsPerValue: 12, ...UNSCALED, data: Buffer.from(encoder.getEncodedBuffer())};
}

/** Six values in two groups of three. References, widths, lengths and differencing descriptors each take one byte of `data`. */
function packComplex(data: number[], {differencingOrder = 0, missingValueManagement = 0} = {}): PackedValues {
  const groupLayout = [encodeIntegers(4, 0, 0, 2), Buffer.of(0, 8), encodeIntegers(4, 0), Buffer.of(1), encodeIntegers(4, 3), Buffer.of(8)];
  const templateBytes = Buffer.concat([Buffer.of(1, missingValueManagement), ...groupLayout, Buffer.of(differencingOrder, 1)]);
  return {template: differencingOrder > 0 ? 3 : 2, valueCount: 6, bitsPerValue: 8, ...UNSCALED, templateBytes, data: Buffer.from(data)};
}

const MESSAGES = {
  simple: writeMessage(packSimple(new Float32Array(INTEGERS))),
  PNG: writeMessage(await packPng(INTEGERS, GRID, UNSCALED)),
  JPEG2000: writeMessage(await packJpeg2000()),
  // Initial values 10 and 12, minimum -1, then second differences 0, 1, 1, 1.
  complex: writeMessage(packComplex([10, 12, 0x81, 0, 2, 8, 0, 3, 3, 0, 0, 1], {differencingOrder: 2}), SIX_POINT_GRID),
};

describe('decoding', () => {
  test.each(['simple', 'PNG', 'JPEG2000'] as const)('round-trips %s packing', async name => {
    expect(await decodeMessage(MESSAGES[name])).toEqual([...INTEGERS]);
  });

  test('takes the bit depth of a PNG from the image', async () => {
    const bytes = new Uint8Array(INTEGERS);
    expect(await decodeMessage(writeMessage(await packPng(bytes, GRID, UNSCALED)))).toEqual([...bytes]);
  });

  test('applies negative binary and decimal scale factors', async () => {
    const values = await packPng(Uint8Array.of(0, 1, 2, 3, 4, 5), SIX_POINT_GRID, {referenceValue: -1, binaryScale: -1, decimalScale: -1});
    expect(await decodeMessage(writeMessage(values, SIX_POINT_GRID))).toEqual([-10, -5, 0, 5, 10, 15]);
  });

  test('integrates second-order spatial differences', async () => {
    expect(await decodeMessage(MESSAGES.complex)).toEqual([10, 12, 14, 17, 21, 26]);
  });

  test('integrates first-order spatial differences', async () => {
    const values = packComplex([10, 0x81, 0, 3, 8, 0, 3, 3, 0, 0, 1], {differencingOrder: 1});
    expect(await decodeMessage(writeMessage(values, SIX_POINT_GRID))).toEqual([10, 9, 9, 11, 13, 15]);
  });

  test('returns NaN for the missing values of complex packing', async () => {
    const values = packComplex([5, 255, 8, 0, 3, 3, 1, 255, 2], {missingValueManagement: 1});
    expect(await decodeMessage(writeMessage(values, SIX_POINT_GRID))).toEqual([6, NaN, 7, NaN, NaN, NaN]);
  });

  test('returns NaN where the bitmap masks a point', async () => {
    const message = writeMessage(packSimple(Float32Array.of(1, 2, 3)), SIX_POINT_GRID, Buffer.of(0b1001_0100));
    expect(await decodeMessage(message)).toEqual([1, NaN, NaN, 2, NaN, 3]);
  });

  test('fills a field of zero bits with its reference value', async () => {
    const values = {template: 40, valueCount: 6, bitsPerValue: 0, ...UNSCALED, referenceValue: 7, data: Buffer.of()};
    expect(await decodeMessage(writeMessage(values, SIX_POINT_GRID))).toEqual([7, 7, 7, 7, 7, 7]);
  });

  test('reads every sub-message', () => {
    const fields = ['0/2/2', '0/2/3'].map((parameter): FieldToWrite => ({product: {...TEMPERATURE, parameter}, values: packSimple(new Float32Array(6))}));
    const message = writeGribMessage({grid: SIX_POINT_GRID, referenceTime: 0, fields});
    expect(readFields(message).map(field => field.product.parameter)).toEqual(['0/2/2', '0/2/3']);
  });

  test('places the last node of the RAP domain at its published corner', () => {
    const [{grid}] = readFields(MESSAGES.simple);
    expect(createGridProjection(grid).toGround({column: 150, row: 112})).toEqual({lat: expect.closeTo(55.481, 2), lon: expect.closeTo(-57.383, 2)});
  });
});

describe('unsupported input', () => {
  test.each([
    ['grid definition template 3.90', 50],
    ['product definition template 4.90', 126],
    ['data representation template 5.90', 162],
    ['scanning mode 90', 101],
    ['GRIB edition 90', 7],
  ])('refuses %s by name', (name, offset) => {
    const message = Buffer.from(MESSAGES.simple);
    message[offset] = 90;
    expect(() => readFields(message)).toThrow(`${name} is not supported`);
  });

  test('refuses a tiny message that declares a huge constant field', async () => {
    const values = {template: 0, valueCount: 98_000_000, bitsPerValue: 0, ...UNSCALED, data: Buffer.of()};
    await expect(decodeMessage(writeMessage(values, {...GRID, width: 14_000, height: 7000}))).rejects.toThrow('exceed the limit');
  });
});

describe.each(Object.entries(MESSAGES))('a damaged %s message', (_name, message) => {
  test('is refused when truncated at any length', async () => {
    for (let length = 0; length < message.length; length++) expect(await countDecodedValues(message.subarray(0, length))).toBe('refused');
  });

  test('decodes to its full size or is refused when corrupted, without a large allocation', async () => {
    const expectedOutcomes = new Set([await countDecodedValues(message), 'refused']);
    const initialPeakKilobytes = process.resourceUsage().maxRSS;
    const outcomes = new Set();
    for (let seed = 0; seed < 1000; seed++) outcomes.add(await countDecodedValues(corruptMessage(message, seed)));
    expect(outcomes).toEqual(expectedOutcomes);
    expect(process.resourceUsage().maxRSS - initialPeakKilobytes).toBeLessThan(128 * 1024);
  });
});
