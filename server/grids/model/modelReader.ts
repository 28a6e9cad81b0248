import {ApiError} from '@skyperch/domain/errors';
import {MEGABYTE} from '@skyperch/server/cache/byteCache';
import {createDamagedDataError, createMissingDataError} from '@skyperch/server/grids/missingData';
import type {DecodedField} from '@skyperch/server/grids/model/decodeModelMessage';
import {listForecastFiles, RAP_PRODUCT, selectForecast, type ForecastFiles, type ForecastKey} from '@skyperch/server/grids/model/forecastFiles';
import {listPressureLevels, parseGribIndex, type GribIndex} from '@skyperch/server/grids/model/gribIndex';
import type {ModelField} from '@skyperch/server/grids/model/modelField';
import {QUANTITIES, type ModelQuantity} from '@skyperch/server/grids/model/quantities';
import {describeStoredField, type ModelLevel, type StoredFieldName} from '@skyperch/server/grids/model/storedFields';
import type {Renderer} from '@skyperch/server/render/renderer';
import type {Sources} from '@skyperch/server/sources/createSources';
import {DamagedFileError, fileIdentity, type ByteRange, type SourceFile} from '@skyperch/server/sources/sourceFile';
import {LRUCache} from 'lru-cache';
import {isDeepStrictEqual} from 'node:util';
import PQueue from 'p-queue';

/** Holds the sounding fields of three RAP hours. */
const FIELD_CACHE_BYTES = 384 * MEGABYTE;
const MAX_CACHED_INDEXES = 128;
/** A sounding decodes 150 messages. Limiting them lets other tasks interleave in the worker pool. */
const CONCURRENT_DECODES = 8;
const PROFILE_FIELD_NAMES: StoredFieldName[] = ['HGT', 'TMP', 'RH', 'UGRD', 'VGRD'];

export interface Forecast extends ForecastKey {
  /** In hPa, highest pressure first. */
  pressureLevels: number[];
  /** Rejects with `not_found` if the file lacks an input of `quantity` at `level`. */
  readField: (quantity: ModelQuantity, level: ModelLevel) => Promise<ModelField>;
}

export interface ModelReader {
  /** The forecast for each of `times`, from the bucket index alone. Undefined where there is no usable one. */
  findForecasts: (times: number[]) => Promise<(ForecastKey | undefined)[]>;
  /** Runs `read` on the forecast for an instant, or on exactly the forecast of a key. For an instant, it runs again on an older run if a file proves damaged. */
  readForecast: <Result>(target: number | ForecastKey, read: (forecast: Forecast) => Promise<Result>) => Promise<Result>;
}

export function createModelReader(sources: Sources, renderer: Renderer): ModelReader {
  const decodeQueue = new PQueue({concurrency: CONCURRENT_DECODES});
  const indexCache = new LRUCache<string, GribIndex, ForecastFiles>({
    max: MAX_CACHED_INDEXES,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, {context}) => readIndex(context),
  });
  const messageCache = new LRUCache<string, DecodedField[], {file: SourceFile; range: ByteRange}>({
    maxSize: FIELD_CACHE_BYTES,
    sizeCalculation: fields => fields.reduce((sum, field) => sum + field.values.byteLength, 0),
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, {context}) => readMessage(context.file, context.range),
  });

  async function readIndex({indexFile, dataFile}: ForecastFiles): Promise<GribIndex> {
    const index = parseGribIndex(new TextDecoder().decode(await sources.readRange(indexFile, 0, indexFile.size)), dataFile.size);
    if (index.size === 0) throw new DamagedFileError(indexFile, 'it has no inventory lines');
    return index;
  }

  async function readMessage(file: SourceFile, {start, end}: ByteRange): Promise<DecodedField[]> {
    const bytes = await sources.readRange(file, start, end);
    return decodeQueue.add(() => renderer.runTask('decodeModelMessage', {file, bytes}));
  }

  async function readStoredField({dataFile, indexFile}: ForecastFiles, index: GribIndex, name: StoredFieldName, level: ModelLevel): Promise<DecodedField> {
    const {indexKey, product} = describeStoredField(name, level);
    const range = index.get(indexKey);
    if (!range) throw new ApiError('not_found', 'This model run does not include that variable at that level.');
    const fields = await messageCache.forceFetch(`${fileIdentity(dataFile)} ${range.start}`, {context: {file: dataFile, range}});
    const field = fields.find(candidate => isDeepStrictEqual(candidate.product, product));
    if (!field) throw new DamagedFileError(indexFile, `the message at offset ${range.start} does not hold ${indexKey}`);
    return field;
  }

  async function openForecast(files: ForecastFiles): Promise<Forecast> {
    const index = await indexCache.forceFetch(`${fileIdentity(files.indexFile)} ${files.dataFile.version}`, {context: files});
    return {
      runTime: files.runTime,
      validTime: files.validTime,
      pressureLevels: listPressureLevels(index, PROFILE_FIELD_NAMES),
      readField: async (quantity, level) => {
        const [surfacePressure, ...inputs] = await Promise.all([
          readStoredField(files, index, 'PRES', 'surface'),
          ...QUANTITIES[quantity].inputs.map(name => readStoredField(files, index, name, level)),
        ]);
        return {quantity, level, grid: surfacePressure.grid, inputs: inputs.map(input => input.values), surfacePascals: surfacePressure.values};
      },
    };
  }

  async function requireForecastFiles(target: number | ForecastKey): Promise<ForecastFiles> {
    const time = typeof target === 'number' ? target : target.validTime;
    const forecasts = await listForecastFiles(sources.index, time, time);
    const files = typeof target === 'number' ? selectForecast(forecasts, time) : forecasts.find(({runTime, validTime}) => runTime === target.runTime && validTime === time);
    if (!files) throw await createMissingDataError(sources.index, RAP_PRODUCT, 'model');
    if (files.isDamaged) throw createDamagedDataError('model');
    return files;
  }

  return {
    findForecasts: async times => {
      const forecasts = await listForecastFiles(sources.index, Math.min(...times), Math.max(...times));
      return times.map(time => selectForecast(forecasts, time)).map(files => (files && !files.isDamaged ? {runTime: files.runTime, validTime: files.validTime} : undefined));
    },
    readForecast: (target, read) => sources.avoidingDamage(async () => read(await openForecast(await requireForecastFiles(target)))),
  };
}
