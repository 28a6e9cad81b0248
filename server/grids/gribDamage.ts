import {GribError} from '@skyperch/server/grib/gribError';
import {DamagedFileError, type SourceFile} from '@skyperch/server/sources/sourceFile';

/** Runs `decode`, and rethrows a `GribError` as a `DamagedFileError` for `file`. */
export async function attributeGribErrors<Result>(file: SourceFile, decode: () => Promise<Result>): Promise<Result> {
  try {
    return await decode();
  } catch (error) {
    throw error instanceof GribError ? new DamagedFileError(file, error.message) : error;
  }
}
