import {clamp} from '@skyperch/domain/numbers';
import {FLASH_LIFETIME} from '@skyperch/domain/overlays/featureBatches';
import type {Satellite} from '@skyperch/domain/satellites';
import {floorTime, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {createCellProjection} from '@skyperch/server/grids/lightning/cellGrid';
import type {GlmCache} from '@skyperch/server/grids/lightning/glmCache';
import {dedupeFiles, getGlmProduct, GLM_FILE_DURATION} from '@skyperch/server/grids/lightning/glmProduct';
import {LIGHTNING_LAYERS, type LightningLayerId} from '@skyperch/server/grids/lightning/lightningGrid';
import type {FileCells} from '@skyperch/server/grids/lightning/readGlmCells';
import {listLoopSteps, type LoopStep} from '@skyperch/server/grids/loopSteps';
import {createDamagedDataError, createMissingDataError} from '@skyperch/server/grids/missingData';
import type {PictureSource} from '@skyperch/server/grids/pictures/pictureProvider';
import {readNearestCell, type SparseGrid} from '@skyperch/server/grids/pictures/sparseGrid';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {IndexedFile} from '@skyperch/server/sources/bucketProduct';

/** One picture reads at most 270 files. */
const MAX_DURATION = 90 * MINUTE;

/** The files that start from `end - duration` up to, but not including, `end`. `fileCount` changes the tile URL when a late file arrives. */
interface TimeWindow {
  end: number;
  duration: number;
  fileCount: number;
}

type LightningSubject = [satellite: Satellite, parallax: boolean, duration: number, fileCount: number];

function filterFiles(files: IndexedFile[], end: number, duration: number): IndexedFile[] {
  return files.filter(file => file.time >= end - duration && file.time < end);
}

/** At least five minutes, and back to the previous frame, so that consecutive windows leave no gap. */
function getDuration(end: number, {previousTime}: LoopStep): number {
  return clamp(end - previousTime, FLASH_LIFETIME, MAX_DURATION);
}

/** Ends with the newest file that starts before the step's time. */
function findWindow(files: IndexedFile[], step: LoopStep): TimeWindow | undefined {
  const newestFile = filterFiles(files, step.time, getDuration(step.time, step)).at(-1);
  if (!newestFile) return undefined;
  const end = newestFile.time + GLM_FILE_DURATION;
  const duration = floorTime(getDuration(end, step), GLM_FILE_DURATION);
  return {end, duration, fileCount: filterFiles(files, end, duration).length};
}

export function createLightningSource(
  {settings, clock, sources, renderer}: ImageryContext,
  cache: GlmCache<FileCells>,
  layerId: LightningLayerId,
): PictureSource<LightningSubject> {
  async function findWindows(satellite: Satellite, steps: LoopStep[]): Promise<{windows: (TimeWindow | undefined)[]; newestWindow: TimeWindow; failed: boolean}> {
    const product = getGlmProduct(settings, satellite);
    // A window ends early when its newest files are late, and then it starts early too.
    const oldestTime = steps[0].time - getDuration(steps[0].time, steps[0]) - FLASH_LIFETIME;
    const survey = await sources.index.survey(product, oldestTime, steps[steps.length - 1].time);
    const files = dedupeFiles(survey.files);
    const windows = steps.map(step => findWindow(files, step));
    const failed = steps.some(step => filterFiles(survey.damaged, step.time, getDuration(step.time, step)).length > 0);
    const newestWindow = windows.findLast(Boolean);
    if (!newestWindow) throw failed ? createDamagedDataError('lightning') : await createMissingDataError(sources.index, product, 'lightning');
    return {windows, newestWindow, failed};
  }

  async function buildGrid(satellite: Satellite, {end, duration, fileCount}: TimeWindow): Promise<SparseGrid> {
    const listedFiles = dedupeFiles(await sources.index.list(getGlmProduct(settings, satellite), end - duration, end - 1));
    const files = (await Promise.all(listedFiles.map(file => cache.readFile({satellite, file})))).filter(cells => cells !== undefined);
    if (files.length < fileCount) throw createDamagedDataError('lightning');
    return renderer.runTask('buildLightningGrid', {layerId, files, duration});
  }

  return {
    name: layerId,
    findPictures: async ({layer, sat = 'east', parallax = false}, steps) => {
      const {windows, failed} = await findWindows(sat, steps);
      const properties = {title: layer.name};
      return {pictures: windows.map(window => window && {subject: [sat, parallax, window.duration, window.fileCount], dataTime: window.end, properties}), failed};
    },
    loadPainter: async ([satellite, parallax, duration, fileCount], end, signal) => {
      const grid = await buildGrid(satellite, {end, duration, fileCount});
      return target => renderer.runTask('paintLightning', {layerId, grid, placement: {satellite, time: end, parallax}, target}, signal);
    },
    readValue: async (request, point) => {
      const {sat = 'east', parallax = false} = request;
      const {newestWindow} = await findWindows(sat, await listLoopSteps(request, clock));
      const position = createCellProjection({satellite: sat, time: newestWindow.end, parallax}).toGrid(point);
      return {...readNearestCell(await buildGrid(sat, newestWindow), position), unit: LIGHTNING_LAYERS[layerId].unit, dataTime: toIsoTime(newestWindow.end)};
    },
  };
}
