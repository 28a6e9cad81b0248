import {GribError} from '@skyperch/server/grib/gribError';
import {readGrid, type GribGrid} from '@skyperch/server/grib/gridDefinition';
import {readPacking, type Packing} from '@skyperch/server/grib/packing/packing';
import {readProduct, type GribProduct} from '@skyperch/server/grib/productDefinition';
import {Section} from '@skyperch/server/grib/section';

const INDICATOR_LENGTH = 16;
const SECTION_HEADER_LENGTH = 5;
const END_MARKER = '7777';
/** Sections 2 to 7, 3 to 7 or 4 to 7 repeat for each further field of a message. */
const SECTION_ORDER = /^12?34567((2?3)?4567)*$/;

/** Code table 6.0. */
const BITMAP_INCLUDED = 0;
const BITMAP_AS_BEFORE = 254;
const BITMAP_ABSENT = 255;

/** One field's parsed headers, with views of its still-packed data. */
export interface GribField {
  grid: GribGrid;
  product: GribProduct;
  packing: Packing;
  /** One bit for each grid point, set where the point has a value. */
  bitmap?: Buffer;
  data: Buffer;
}

/** Validates the framing of the message at the start of `bytes`, and returns that message. */
function sliceMessage(bytes: Buffer): Buffer {
  if (bytes.toString('latin1', 0, 4) !== 'GRIB') throw new GribError('the message does not start with "GRIB"');
  const indicator = new Section(0, bytes.subarray(0, INDICATOR_LENGTH));
  const edition = indicator.readUnsigned(8);
  if (edition !== 2) throw new GribError(`GRIB edition ${edition} is not supported`);

  const length = indicator.readUnsigned(9, 4) * 2 ** 32 + indicator.readUnsigned(13, 4);
  if (length > bytes.length) throw new GribError(`the message is truncated: ${bytes.length} of ${length} bytes`);
  if (bytes.toString('latin1', length - END_MARKER.length, length) !== END_MARKER) throw new GribError(`the message does not end with "${END_MARKER}"`);
  return bytes.subarray(0, length);
}

function splitSections(message: Buffer): Section[] {
  const sections: Section[] = [];
  let remainder = message.subarray(INDICATOR_LENGTH, -END_MARKER.length);
  while (remainder.length > 0) {
    const length = remainder.length >= SECTION_HEADER_LENGTH ? remainder.readUInt32BE() : 0;
    if (length < SECTION_HEADER_LENGTH || length > remainder.length) throw new GribError(`section length ${length} is invalid with ${remainder.length} bytes remaining`);
    sections.push(new Section(remainder[4], remainder.subarray(0, length)));
    remainder = remainder.subarray(length);
  }
  const numbers = sections.map(section => section.sectionNumber);
  if (numbers.some(number => number > 7) || !SECTION_ORDER.test(numbers.join(''))) throw new GribError('sections are missing or out of order');
  return sections;
}

function readBitmap(section: Section, previousBitmap: Buffer | undefined): Buffer | undefined {
  const indicator = section.readUnsigned(6);
  if (indicator === BITMAP_ABSENT) return undefined;
  if (indicator === BITMAP_INCLUDED) return section.readRemainder(7);
  if (indicator === BITMAP_AS_BEFORE && previousBitmap) return previousBitmap;
  throw new GribError(`bitmap indicator ${indicator} refers to a bitmap outside the message`);
}

function readMessageFields(message: Buffer): GribField[] {
  const discipline = message[6];
  const fields: GribField[] = [];
  const latestSections: Record<number, Section> = {};
  for (const section of splitSections(message)) {
    latestSections[section.sectionNumber] = section;
    if (section.sectionNumber !== 7) continue;
    fields.push({
      grid: readGrid(latestSections[3]),
      product: readProduct(latestSections[4], discipline),
      packing: readPacking(latestSections[5]),
      bitmap: readBitmap(latestSections[6], fields.findLast(field => field.bitmap)?.bitmap),
      data: section.readRemainder(6),
    });
  }
  return fields;
}

/** Parses the headers of every field in one or more concatenated GRIB2 messages. Throws `GribError`. */
export function readFields(bytes: Uint8Array): GribField[] {
  const fields: GribField[] = [];
  let remainder = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  do {
    const message = sliceMessage(remainder);
    fields.push(...readMessageFields(message));
    remainder = remainder.subarray(message.length);
  } while (remainder.length > 0);
  return fields;
}
