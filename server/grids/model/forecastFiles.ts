import {HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import type {BucketIndex} from '@skyperch/server/sources/bucketIndex';
import type {BucketProduct, IndexedFile} from '@skyperch/server/sources/bucketProduct';

const KEY_PATTERN = /^rap\.(\d{4})(\d\d)(\d\d)\/rap\.t(\d\d)z\.awp130pgrbf(\d\d)\.grib2(?:\.idx)?$/;
const INDEX_SUFFIX = '.idx';
/** The listing prefix matches forecast hours 0 to 9. */
const MAX_FORECAST_HOUR = 9;
/** Allows a neighboring hour to substitute for a missing one. */
const MAX_VALID_TIME_DISTANCE = 90 * MINUTE;

/** A file's `time` is its run time, and its `part` is its forecast hour. */
export const RAP_PRODUCT: BucketProduct = {
  name: 'rap',
  host: 'noaa-rap-pds.s3.amazonaws.com',
  period: HOUR,
  filesPerPeriod: 2 * (MAX_FORECAST_HOUR + 1),
  prefixes: runTime => [toIsoTime(runTime).replace(/^(....)-(..)-(..)T(..).*/, 'rap.$1$2$3/rap.t$4z.awp130pgrbf0')],
  parseKey: key => {
    const match = KEY_PATTERN.exec(key);
    if (!match) return null;
    const [year, month, day, hour, forecastHour] = match.slice(1).map(Number);
    return {time: Date.UTC(year, month - 1, day, hour), part: forecastHour};
  },
};

/** Identifies one hour of one run. */
export interface ForecastKey {
  runTime: number;
  validTime: number;
}

export interface ForecastFiles extends ForecastKey {
  dataFile: IndexedFile;
  indexFile: IndexedFile;
  isDamaged: boolean;
}

/** Every forecast that could serve an instant between `from` and `to`, newest run first. */
export async function listForecastFiles(index: BucketIndex, from: number, to: number): Promise<ForecastFiles[]> {
  const {files, damaged} = await index.survey(RAP_PRODUCT, from - MAX_FORECAST_HOUR * HOUR, to + MAX_VALID_TIME_DISTANCE);
  const filesByUrl = new Map([...files, ...damaged].map(file => [file.url, file]));
  return [...filesByUrl.values()]
    .flatMap(dataFile => {
      const indexFile = filesByUrl.get(dataFile.url + INDEX_SUFFIX);
      if (!indexFile) return [];
      const isDamaged = damaged.includes(dataFile) || damaged.includes(indexFile);
      return {runTime: dataFile.time, validTime: dataFile.time + dataFile.part * HOUR, dataFile, indexFile, isDamaged};
    })
    .sort((first, second) => second.runTime - first.runTime);
}

/** The newest usable run for the valid time nearest to `time`. Returns a damaged forecast only when that valid time has no other. */
export function selectForecast(forecasts: ForecastFiles[], time: number): ForecastFiles | undefined {
  const getDistance = ({validTime}: ForecastKey): number => Math.abs(validTime - time);
  const minDistance = Math.min(MAX_VALID_TIME_DISTANCE, ...forecasts.map(getDistance));
  const candidates = forecasts.filter(forecast => getDistance(forecast) === minDistance);
  return candidates.find(forecast => !forecast.isDamaged) ?? candidates.at(0);
}
