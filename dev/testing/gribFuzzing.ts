import {chance} from '@skyperch/dev/noaa/scene/curves';
import {decodeRows} from '@skyperch/server/grib/decodeValues';
import {GribError} from '@skyperch/server/grib/gribError';
import {readFields} from '@skyperch/server/grib/readFields';

/** Covers sections 0 to 6 and the header of the embedded image. */
const HEADER_LENGTH = 300;

/** Returns a copy of `message` with one to three bytes overwritten, mostly in the headers. */
export function corruptMessage(message: Buffer, seed: number): Buffer {
  const corrupted = Buffer.from(message);
  let randomIndex = 0;
  const getRandomInteger = (limit: number): number => Math.floor(chance(seed, randomIndex++) * limit);
  for (let remainingCount = 1 + getRandomInteger(3); remainingCount > 0; remainingCount--) {
    const offset = getRandomInteger(getRandomInteger(4) > 0 ? Math.min(HEADER_LENGTH, message.length) : message.length);
    corrupted[offset] = [0x00, 0xff, getRandomInteger(256)][getRandomInteger(3)];
  }
  return corrupted;
}

/** Returns the number of values that `bytes` decodes to, or `refused` on a `GribError`. Any other error propagates. */
export async function countDecodedValues(bytes: Buffer): Promise<number | 'refused'> {
  try {
    let valueCount = 0;
    for (const field of readFields(bytes)) await decodeRows(field, values => void (valueCount += values.length));
    return valueCount;
  } catch (error) {
    if (error instanceof GribError) return 'refused';
    throw error;
  }
}
