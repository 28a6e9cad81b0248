import {ApiError} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {Scan} from '@skyperch/server/imagery/scans';
import {readAtmosphereData, STANDARD_ATMOSPHERE, type AtmosphereData} from '@skyperch/server/parallax/modelAtmosphere';
import type {ChannelFile} from '@skyperch/server/render/renderer';
import {ignoreOutage} from '@skyperch/server/sources/bucketRequest';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';

/** Identifies the temperature profiles of a correction. It is part of a tile's URL, so a newer model run changes the URL and never the picture behind one. */
export type AtmosphereKey = 'standard' | [runTime: number, validTime: number];

const MODEL_LISTING_TIMEOUT = 4 * SECOND;

/** One key for each of `scanTimes`: the RAP forecast for that time, or the standard atmosphere if none is listed. */
export async function findAtmosphereKeys({model}: ImageryContext, scanTimes: number[]): Promise<AtmosphereKey[]> {
  const forecasts = await waitAtMost(MODEL_LISTING_TIMEOUT, model.findForecasts(scanTimes)).catch(ignoreOutage);
  return scanTimes.map((_, index) => {
    const forecast = forecasts?.[index];
    return forecast ? [forecast.runTime, forecast.validTime] : 'standard';
  });
}

/** Rejects if the forecast that `key` names cannot be read. */
export async function readAtmosphere({model}: ImageryContext, key: AtmosphereKey): Promise<AtmosphereData> {
  return key === 'standard' ? STANDARD_ATMOSPHERE : model.readForecast({runTime: key[0], validTime: key[1]}, readAtmosphereData);
}

/** For replies that are not cached, which can fall back to the standard atmosphere when the forecast is unreadable. */
export async function readBestAtmosphere(context: ImageryContext, scanTime: number): Promise<AtmosphereData> {
  const [key] = await findAtmosphereKeys(context, [scanTime]);
  return readAtmosphere(context, key).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    return STANDARD_ATMOSPHERE;
  });
}

/** The images of `scan` for pixel lookups, corrected if `parallax` is true. */
export async function getScanImages(context: ImageryContext, {images, heightImage, time}: Scan, parallax: boolean = false): Promise<ChannelFile[]> {
  if (!parallax || !heightImage) return images;
  const correction = {heightFile: heightImage.file, atmosphere: await readBestAtmosphere(context, time)};
  return images.map(image => ({...image, parallax: correction}));
}

/** The files of `scan` for a `FrameJob`. The renderer opens `heightImage` only for a corrected picture. */
export function getJobFiles({images, heightImage}: Scan): ChannelFile[] {
  return heightImage ? [...images, heightImage] : images;
}
