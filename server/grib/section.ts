import {GribError} from '@skyperch/server/grib/gribError';

/** Bounds-checked access to one section of a message. `octet` counts from 1, as the WMO tables do. */
export class Section {
  constructor(
    readonly sectionNumber: number,
    private readonly bytes: Buffer,
  ) {}

  readUnsigned(octet: number, byteCount: number = 1): number {
    return this.readBytes(octet, byteCount).readUIntBE(0, byteCount);
  }

  /** GRIB stores negative integers as a sign bit and a magnitude. */
  readSigned(octet: number, byteCount: number = 1): number {
    const value = this.readUnsigned(octet, byteCount);
    const signBit = 2 ** (8 * byteCount - 1);
    return value >= signBit ? signBit - value : value;
  }

  readFloat(octet: number): number {
    return this.readBytes(octet, 4).readFloatBE();
  }

  /** The bytes from `octet` to the end of the section. */
  readRemainder(octet: number): Buffer {
    return this.bytes.subarray(octet - 1);
  }

  private readBytes(octet: number, byteCount: number): Buffer {
    const end = octet - 1 + byteCount;
    if (end > this.bytes.length) throw new GribError(`section ${this.sectionNumber} has ${this.bytes.length} bytes, expected at least ${end}`);
    return this.bytes.subarray(octet - 1, end);
  }
}
