import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {MEGABYTE} from '@skyperch/server/cache/byteCache';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {requireArchiveAccess} from '@skyperch/server/grids/loopSteps';
import {createDamagedDataError, createMissingDataError} from '@skyperch/server/grids/missingData';
import {createPictureProvider, type PictureSource} from '@skyperch/server/grids/pictures/pictureProvider';
import {readNearestCell} from '@skyperch/server/grids/pictures/sparseGrid';
import type {Mosaic} from '@skyperch/server/grids/radar/mosaic';
import {getMrmsProduct, RADAR_LAYERS, type MrmsProduct, type RadarLayerId} from '@skyperch/server/grids/radar/radarProducts';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {OverlayProviders} from '@skyperch/server/overlays/provider';
import type {BucketIndex} from '@skyperch/server/sources/bucketIndex';
import type {IndexedFile} from '@skyperch/server/sources/bucketProduct';
import {fileIdentity} from '@skyperch/server/sources/sourceFile';
import {LRUCache} from 'lru-cache';

const MOSAIC_CACHE_BYTES = 256 * MEGABYTE;
/** How long after its successor was due a file still serves. */
const MAX_DELAY = 13 * MINUTE;

type MosaicCache = LRUCache<string, Mosaic, {layerId: RadarLayerId; file: IndexedFile}>;

interface RadarFiles {
  /** One entry for each requested time. Undefined where the file is missing or damaged. */
  files: (IndexedFile | undefined)[];
  newestFile: IndexedFile;
  failed: boolean;
}

/** Finds the newest file at or before each of `times`, which are ascending. Rejects if none is usable. */
async function findRadarFiles(index: BucketIndex, product: MrmsProduct, times: number[]): Promise<RadarFiles> {
  const maxAge = product.cadence + MAX_DELAY;
  const survey = await index.survey(product, times[0] - maxAge, times[times.length - 1]);
  const listedFiles = [...survey.files, ...survey.damaged].sort((first, second) => first.time - second.time);
  const matches = times.map(time => listedFiles.findLast(file => file.time <= time && file.time >= time - maxAge));
  const files = matches.map(file => (file && !survey.damaged.includes(file) ? file : undefined));
  const failed = survey.damaged.some(file => matches.includes(file));
  const newestFile = files.findLast(Boolean);
  if (!newestFile) throw failed ? createDamagedDataError('radar') : await createMissingDataError(index, product, 'radar');
  return {files, newestFile, failed};
}

/** A picture's subject is the layer's variable. */
function createRadarSource({clock, sources, renderer}: ImageryContext, mosaicCache: MosaicCache, layerId: RadarLayerId): PictureSource<string> {
  async function readMosaic(variable: string, time: number): Promise<{mosaic: Mosaic; dataTime: number}> {
    const {newestFile: file} = await findRadarFiles(sources.index, getMrmsProduct(layerId, variable), [time]);
    return {mosaic: await mosaicCache.forceFetch(fileIdentity(file), {context: {layerId, file}}), dataTime: file.time};
  }

  return {
    name: layerId,
    findPictures: async ({layer, variable = ''}, steps) => {
      const times = steps.map(step => step.time);
      const {files, failed} = await findRadarFiles(sources.index, getMrmsProduct(layerId, variable), times);
      return {pictures: files.map(file => file && {subject: variable, dataTime: file.time, properties: {title: layer.name}}), failed};
    },
    loadPainter: async (variable, dataTime, signal) => {
      const {mosaic} = await readMosaic(variable, dataTime);
      return target => renderer.runTask('paintMosaic', {mosaic, target}, signal);
    },
    readValue: async (request, point) => {
      await requireArchiveAccess(request, clock);
      const {mosaic, dataTime} = await readMosaic(request.variable ?? '', request.time);
      return {...readNearestCell(mosaic.cells, createGridProjection(mosaic.grid).toGrid(point)), unit: RADAR_LAYERS[layerId].unit, dataTime: toIsoTime(dataTime)};
    },
  };
}

export function createRadarProviders(context: ImageryContext): OverlayProviders {
  const {sources, renderer} = context;
  const mosaicCache: MosaicCache = new LRUCache({
    maxSize: MOSAIC_CACHE_BYTES,
    sizeCalculation: ({cells}) => cells.codes.byteLength + cells.segmentOffsets.byteLength,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, {context: {layerId, file}}) => renderer.runTask('decodeMosaic', {layerId, file, bytes: await sources.readRange(file, 0, file.size)}),
  });
  const layerIds = Object.keys(RADAR_LAYERS) as RadarLayerId[];
  return Object.fromEntries(layerIds.map(layerId => [layerId, createPictureProvider(context, createRadarSource(context, mosaicCache, layerId))]));
}
