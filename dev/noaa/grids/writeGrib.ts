import type {GribGrid} from '@skyperch/server/grib/gridDefinition';
import type {GribProduct} from '@skyperch/server/grib/productDefinition';
import sharp, {type PngOptions} from 'sharp';

/** A packed integer X stands for (referenceValue + X × 2^binaryScale) / 10^decimalScale. */
export interface Scaling {
  referenceValue: number;
  binaryScale: number;
  decimalScale: number;
}

export interface PackedValues extends Scaling {
  template: number;
  valueCount: number;
  bitsPerValue: number;
  /** Section 5 from octet 22 on. */
  templateBytes?: Buffer;
  data: Buffer;
}

export interface FieldToWrite {
  product: GribProduct;
  values: PackedValues;
  bitmap?: Buffer;
}

interface MessageToWrite {
  grid: GribGrid;
  referenceTime: number;
  forecastHour?: number;
  fields: FieldToWrite[];
}

const NCEP_CENTER = 7;
const SPHERE_OF_6371229_METERS = 6;

/** Encodes big-endian integers, with a sign bit for negative ones. */
export function encodeIntegers(byteCount: number, ...values: number[]): Buffer {
  const bytes = Buffer.alloc(byteCount * values.length);
  values.map(Math.round).forEach((value, index) => bytes.writeUIntBE(value < 0 ? 2 ** (8 * byteCount - 1) - value : value, index * byteCount, byteCount));
  return bytes;
}

function encodeAngles(...degrees: number[]): Buffer {
  return encodeIntegers(4, ...degrees.map(angle => angle * 1e6));
}

function encodeSection(sectionNumber: number, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([encodeIntegers(4, 5 + body.length), Buffer.of(sectionNumber), body]);
}

function encodeIdentification(referenceTime: number): Buffer {
  const [year, ...monthToSecond] = new Date(referenceTime).toISOString().split(/\D/, 6).map(Number);
  return encodeSection(1, [encodeIntegers(2, NCEP_CENTER, 0), Buffer.of(2, 1, 1), encodeIntegers(2, year), Buffer.of(...monthToSecond, 0, 1)]);
}

function encodeProjection(grid: GribGrid): Buffer[] {
  const {width, height, columnStep, rowStep} = grid;
  const [lat, lon] = [grid.firstPoint.lat, (grid.firstPoint.lon + 360) % 360];
  const scanningMode = rowStep > 0 ? 0x40 : 0;
  if (grid.kind === 'lat-lon') {
    const lastPoint = encodeAngles(lat + (height - 1) * rowStep, lon + (width - 1) * columnStep);
    return [Buffer.alloc(8), encodeAngles(lat, lon), Buffer.of(0x30), lastPoint, encodeAngles(columnStep, Math.abs(rowStep)), Buffer.of(scanningMode)];
  }
  return [
    encodeAngles(lat, lon),
    Buffer.of(grid.hasGridRelativeWinds ? 0x38 : 0x30),
    encodeAngles(grid.standardParallels[0], (grid.centralLongitude + 360) % 360),
    encodeIntegers(4, columnStep * 1000, Math.abs(rowStep) * 1000),
    Buffer.of(0, scanningMode),
    encodeAngles(...grid.standardParallels, 0, 0),
  ];
}

function encodeGrid(grid: GribGrid): Buffer {
  const header = [Buffer.of(0), encodeIntegers(4, grid.width * grid.height), encodeIntegers(2, 0, grid.kind === 'lambert' ? 30 : 0)];
  return encodeSection(3, [...header, Buffer.of(SPHERE_OF_6371229_METERS), Buffer.alloc(15), encodeIntegers(4, grid.width, grid.height), ...encodeProjection(grid)]);
}

function encodeProduct({parameter, surfaceType, surfaceValue}: GribProduct, forecastHour: number): Buffer {
  const [, category, number] = parameter.split('/').map(Number);
  const surfaces = [Buffer.of(surfaceType, 0), encodeIntegers(4, surfaceValue), Buffer.alloc(6, 0xff)];
  return encodeSection(4, [Buffer.alloc(4), Buffer.of(category, number, 2, 0, 0, 0, 0, 0, 1), encodeIntegers(4, forecastHour), ...surfaces]);
}

function encodePacking({valueCount, template, referenceValue, binaryScale, decimalScale, bitsPerValue, templateBytes = Buffer.of()}: PackedValues): Buffer {
  const reference = Buffer.alloc(4);
  reference.writeFloatBE(referenceValue);
  return encodeSection(5, [
    encodeIntegers(4, valueCount),
    encodeIntegers(2, template),
    reference,
    encodeIntegers(2, binaryScale, decimalScale),
    Buffer.of(bitsPerValue, 0),
    templateBytes,
  ]);
}

/** Encodes one GRIB2 message. Fields after the first become sub-messages. */
export function writeGribMessage({grid, referenceTime, forecastHour = 0, fields}: MessageToWrite): Buffer {
  const fieldSections = fields.flatMap(({product, values, bitmap}) => [
    encodeProduct(product, forecastHour),
    encodePacking(values),
    encodeSection(6, bitmap ? [Buffer.of(0), bitmap] : [Buffer.of(255)]),
    encodeSection(7, [values.data]),
  ]);
  const body = Buffer.concat([encodeIdentification(referenceTime), encodeGrid(grid), ...fieldSections, Buffer.from('7777')]);
  const discipline = parseInt(fields[0].product.parameter);
  return Buffer.concat([Buffer.from('GRIB'), Buffer.of(0, 0, discipline, 2), encodeIntegers(4, 0, 16 + body.length), body]);
}

/** Simple packing at 16 bits, so the size depends only on the number of values. */
export function packSimple(values: Float32Array): PackedValues {
  let referenceValue = Infinity;
  let maximum = -Infinity;
  for (let index = 0; index < values.length; index++) {
    referenceValue = Math.min(referenceValue, values[index]);
    maximum = Math.max(maximum, values[index]);
  }
  const binaryScale = maximum > referenceValue ? Math.ceil(Math.log2((maximum - referenceValue) / 0xffff)) : 0;
  const step = 2 ** binaryScale;
  const integers = new Uint16Array(values.length);
  for (let index = 0; index < values.length; index++) integers[index] = Math.round((values[index] - referenceValue) / step);
  return {template: 0, valueCount: values.length, bitsPerValue: 16, referenceValue, binaryScale, decimalScale: 0, data: Buffer.from(integers.buffer).swap16()};
}

/** By default it chooses a filter for each row, as MRMS does. */
export async function packPng(
  integers: Uint8Array | Uint16Array,
  {width, height}: GribGrid,
  scaling: Scaling,
  options: PngOptions = {adaptiveFiltering: true},
): Promise<PackedValues> {
  const bitsPerValue = 8 * integers.BYTES_PER_ELEMENT;
  const colorspace = bitsPerValue === 16 ? 'grey16' : 'b-w';
  const image = sharp(integers, {raw: {width, height, channels: 1}})
    .pipelineColourspace(colorspace)
    .toColourspace(colorspace);
  return {template: 41, valueCount: integers.length, bitsPerValue, ...scaling, data: await image.png(options).toBuffer()};
}
