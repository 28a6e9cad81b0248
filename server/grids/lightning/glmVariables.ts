import {SECOND} from '@skyperch/domain/time';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';

// LCFA files come in three formats. They differ in the units of times and areas, and in whether times are signed.

const TIME_VARIABLE = 'flash_time_offset_of_first_event';
const TIME_UNITS = /^(milli)?seconds since (\d{4}-\d\d-\d\d) ([\d:.]+)/;
const SQUARE_KILOMETERS_PER_UNIT: Partial<Record<string, number>> = {km2: 1, m2: 1e-6};

type NumericArray = Int16Array | Uint16Array | Int32Array | Uint32Array | Float32Array;

/** By h5wasm's type code. */
const ARRAY_TYPES: Partial<Record<string, new (buffer: ArrayBuffer) => NumericArray>> = {
  '<h': Int16Array,
  '<H': Uint16Array,
  '<i': Int32Array,
  '<I': Uint32Array,
  '<f': Float32Array,
};

function readUnits(file: HdfFile, name: string): string {
  return file.variable(name, variable => String(variable.get_attribute('units', true)));
}

export function readStored(file: HdfFile, name: string): NumericArray {
  const ArrayType = file.variable(name, ({dtype}) => (typeof dtype === 'string' ? ARRAY_TYPES[dtype] : undefined));
  if (!ArrayType) throw file.damaged(`${name} has an unsupported data type`);
  return new ArrayType(file.readBytes(name));
}

/** Unpacks a 16-bit variable. Fill values become NaN. */
export function readPacked(file: HdfFile, name: string, isSigned: boolean = false): Float32Array {
  const [scale = 1, offset = 0, fillValue] = file.attributes(name, ['scale_factor', 'add_offset', '_FillValue']);
  return new Float32Array(readStored(file, name)).map(count => (count === fillValue ? NaN : (isSigned ? count : count & 0xffff) * scale + offset));
}

/** In km². NaN where the file has the fill value. */
export function readFlashAreas(file: HdfFile): Float32Array {
  const units = readUnits(file, 'flash_area');
  const factor = SQUARE_KILOMETERS_PER_UNIT[units];
  if (!factor) throw file.damaged(`flash_area has unknown units "${units}"`);
  return readPacked(file, 'flash_area').map(area => area * factor);
}

/** The time of each flash's first event, in milliseconds after `epoch`. */
export function readFlashTimes(file: HdfFile): {epoch: number; timeOffsets: Float32Array} {
  const units = readUnits(file, TIME_VARIABLE);
  const [, milliPrefix, date, timeOfDay] = TIME_UNITS.exec(units) ?? [];
  const epoch = Date.parse(`${date}T${timeOfDay}Z`);
  if (Number.isNaN(epoch)) throw file.damaged(`${TIME_VARIABLE} has unknown units "${units}"`);
  // Only the format with milliseconds is signed. `_Unsigned` cannot tell, because files of late October 2018 lack it.
  return {epoch, timeOffsets: milliPrefix ? readPacked(file, TIME_VARIABLE, true) : readPacked(file, TIME_VARIABLE).map(seconds => seconds * SECOND)};
}
