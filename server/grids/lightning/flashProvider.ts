import {createFlashFeature, FLASH_LIFETIME, packFlashes, type Flash} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {Satellite} from '@skyperch/domain/satellites';
import {SECOND} from '@skyperch/domain/time';
import type {GlmCache} from '@skyperch/server/grids/lightning/glmCache';
import {dedupeFiles, getGlmProduct, GLM_FILE_DURATION} from '@skyperch/server/grids/lightning/glmProduct';
import type {FileFlashes} from '@skyperch/server/grids/lightning/readGlmFlashes';
import {listLoopSteps, type LoopStep} from '@skyperch/server/grids/loopSteps';
import {createDamagedDataError, createMissingDataError} from '@skyperch/server/grids/missingData';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {OverlayAnswer, OverlayProvider} from '@skyperch/server/overlays/provider';
import type {BucketIndex} from '@skyperch/server/sources/bucketIndex';
import type {BucketProduct, IndexedFile} from '@skyperch/server/sources/bucketProduct';
import {ignoreOutage, sourceUnavailable} from '@skyperch/server/sources/bucketRequest';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';

/** For one response, divided evenly among its frames. */
const MAX_FLASH_COUNT = 12_000;
/** A loop shows its newest flashes early, and the app asks again for the rest. */
const LOOP_TIMEOUT = 2 * SECOND;
const SINGLE_FRAME_TIMEOUT = 15 * SECOND;

interface Interval {
  from: number;
  to: number;
}

interface LoadedFiles {
  contents: FileFlashes[];
  failed: boolean;
  incomplete: boolean;
}

/** Contiguous intervals, so that every flash between the first frame and the last falls in exactly one. */
function listIntervals(steps: LoopStep[], requestedStart: number | undefined): Interval[] {
  return steps.map(({time, previousTime}, index) => ({from: index === 0 && requestedStart === undefined ? time - FLASH_LIFETIME : previousTime, to: time}));
}

/** A flash can begin a few seconds before its file does. */
function padInterval({from, to}: Interval): Interval {
  return {from: from - GLM_FILE_DURATION, to: to + GLM_FILE_DURATION};
}

/** Waits for the newest of `files`, and up to `timeout` more for the others, which continue loading afterward. */
async function loadFiles(cache: GlmCache<FileFlashes>, satellite: Satellite, files: IndexedFile[], timeout: number): Promise<LoadedFiles> {
  const results: (FileFlashes | undefined)[] = [];
  const reads = files.toReversed().map(async file => results.push(await cache.readFile({satellite, file}).catch(ignoreOutage)));
  const allReads = Promise.all(reads);
  await Promise.race([reads[0], allReads]);
  await waitAtMost(timeout, allReads);
  return {contents: results.filter(result => result !== undefined), failed: results.includes(undefined), incomplete: results.length < files.length};
}

function createFeatures(flashes: Flash[], packed?: boolean): OverlayFeature[] {
  if (!packed || flashes.length === 0) return flashes.map(createFlashFeature);
  return [{...createFlashFeature(flashes[0]), validTo: null, properties: packFlashes(flashes)}];
}

/** After the feed has stopped, the answer is empty and dated by the last file, which marks it as stale. */
async function answerWithoutFiles(index: BucketIndex, product: BucketProduct, time: number): Promise<OverlayAnswer> {
  const newestTime = await index.newestTime(product);
  if (newestTime === null || newestTime > time) throw await createMissingDataError(index, product, 'lightning');
  return {featuresJson: '[]', dataTime: newestTime + GLM_FILE_DURATION};
}

export function createFlashProvider({settings, clock, sources, renderer}: ImageryContext, cache: GlmCache<FileFlashes>): OverlayProvider {
  return {
    answer: async request => {
      const {sat = 'east', bbox, parallax, packed} = request;
      const product = getGlmProduct(settings, sat);
      const intervals = listIntervals(await listLoopSteps(request, clock), request.from);
      const span = padInterval({from: intervals[0].from, to: request.time});
      const {files, damaged} = await sources.index.survey(product, span.from, span.to);
      if (files.length === 0 && damaged.length > 0) throw createDamagedDataError('lightning');
      if (files.length === 0) return answerWithoutFiles(sources.index, product, request.time);

      const {contents, failed, incomplete} = await loadFiles(cache, sat, dedupeFiles(files), intervals.length > 1 ? LOOP_TIMEOUT : SINGLE_FRAME_TIMEOUT);
      if (contents.length === 0) throw sourceUnavailable();
      const selections = await Promise.all(
        intervals.map(interval => {
          const {from, to} = padInterval(interval);
          const intervalFiles = contents.filter(({epoch}) => epoch >= from && epoch <= to);
          return renderer.runTask('selectFlashes', {...interval, files: intervalFiles, bbox, parallax, maxCount: MAX_FLASH_COUNT / intervals.length});
        }),
      );
      const flashes = selections.flatMap(selection => selection.flashes);
      return {
        featuresJson: JSON.stringify(createFeatures(flashes, packed)),
        dataTime: Math.min(Math.max(...contents.map(({epoch}) => epoch)) + GLM_FILE_DURATION, request.time),
        failed: failed || damaged.length > 0,
        thinned: selections.some(selection => selection.thinned),
        incomplete,
      };
    },
  };
}
