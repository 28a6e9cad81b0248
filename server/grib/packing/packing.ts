import {GribError} from '@skyperch/server/grib/gribError';
import type {Section} from '@skyperch/server/grib/section';

/** The part of section 5 that all supported templates share. A packed integer X stands for `offset + X * scale`. */
export interface Packing {
  method: 'simple' | 'complex' | 'complex-differenced' | 'jpeg2000' | 'png';
  /** The number of packed values, which excludes points masked by the bitmap. */
  valueCount: number;
  bitsPerValue: number;
  offset: number;
  scale: number;
  section: Section;
}

const METHODS_BY_TEMPLATE: Partial<Record<number, Packing['method']>> = {0: 'simple', 2: 'complex', 3: 'complex-differenced', 40: 'jpeg2000', 41: 'png'};

export function readPacking(section: Section): Packing {
  const template = section.readUnsigned(10, 2);
  const method = METHODS_BY_TEMPLATE[template];
  if (!method) throw new GribError(`data representation template 5.${template} is not supported`);

  const decimalFactor = 10 ** section.readSigned(18, 2);
  const offset = section.readFloat(12) / decimalFactor;
  const scale = 2 ** section.readSigned(16, 2) / decimalFactor;
  if (!Number.isFinite(offset) || !Number.isFinite(scale)) throw new GribError(`offset ${offset} and scale ${scale} must be finite`);
  return {method, valueCount: section.readUnsigned(6, 4), bitsPerValue: section.readUnsigned(20), offset, scale, section};
}
