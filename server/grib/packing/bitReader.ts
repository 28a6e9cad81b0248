import {GribError} from '@skyperch/server/grib/gribError';

const MAX_BIT_COUNT = 31;

/** Reads unsigned big-endian integers of any width up to 31 bits. */
export class BitReader {
  private bitOffset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  readBits(bitCount: number): number {
    if (bitCount > MAX_BIT_COUNT) throw new GribError(`${bitCount} bits per value is not supported`);
    const endOffset = this.bitOffset + bitCount;
    if (endOffset > this.bytes.length * 8) throw new GribError(`the packed data ends early, after ${this.bytes.length} bytes`);

    let value = 0;
    while (this.bitOffset < endOffset) {
      const availableBits = 8 - (this.bitOffset & 7);
      const takenBits = Math.min(availableBits, endOffset - this.bitOffset);
      value = (value << takenBits) | ((this.bytes[this.bitOffset >>> 3] >> (availableBits - takenBits)) & ((1 << takenBits) - 1));
      this.bitOffset += takenBits;
    }
    return value;
  }

  /** Reads a sign bit followed by a magnitude. */
  readSignedBits(bitCount: number): number {
    const sign = this.readBits(1) === 1 ? -1 : 1;
    return sign * this.readBits(bitCount - 1);
  }

  /** Reads `length` integers, then skips the padding up to the next byte boundary. */
  readArray(length: number, bitCount: number): Int32Array {
    const values = new Int32Array(length);
    for (let index = 0; index < length; index++) values[index] = this.readBits(bitCount);
    this.bitOffset = Math.ceil(this.bitOffset / 8) * 8;
    return values;
  }
}
