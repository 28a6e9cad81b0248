import {ApiError} from '@skyperch/domain/errors';
import type {BucketIndex} from '@skyperch/server/sources/bucketIndex';
import type {BucketProduct} from '@skyperch/server/sources/bucketProduct';

export type DataName = 'radar' | 'lightning' | 'model';

export function createDamagedDataError(dataName: DataName): ApiError {
  return new ApiError('source_unavailable', `NOAA’s ${dataName} data for this time is damaged. Try again shortly.`);
}

/** Returns 503 for a product that has never loaded, and 404 for a time without files. */
export async function createMissingDataError(index: BucketIndex, product: BucketProduct, dataName: DataName): Promise<ApiError> {
  const hasLoaded = (await index.newestTime(product)) !== null;
  return hasLoaded ? new ApiError('not_found', `There is no ${dataName} data for this time.`) : new ApiError('source_unavailable', `Could not get ${dataName} data from NOAA.`);
}
