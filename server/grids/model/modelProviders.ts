import {ApiError} from '@skyperch/domain/errors';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {GridValue} from '@skyperch/domain/grids/gridValue';
import {MODEL_VARIABLES} from '@skyperch/domain/grids/modelVariables';
import {unpackFeatures} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {toIsoTime} from '@skyperch/domain/time';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {listLoopSteps, mergeSteps, requireArchiveAccess, type LoopStep} from '@skyperch/server/grids/loopSteps';
import {createDamagedDataError, createMissingDataError} from '@skyperch/server/grids/missingData';
import {listForecastFiles, RAP_PRODUCT, selectForecast, type ForecastKey} from '@skyperch/server/grids/model/forecastFiles';
import {createContourFeatures, createWindFeatures, type CreateFeatures} from '@skyperch/server/grids/model/modelFeatures';
import {createNodeReader, getNearestNodeIndex, isBelowGround, isInsideGrid, type ModelField} from '@skyperch/server/grids/model/modelField';
import {describeForecast, getModelSelection, type ModelSelection} from '@skyperch/server/grids/model/modelSelection';
import {createDirectionReader} from '@skyperch/server/grids/model/windBarbs';
import {createPictureProvider, type PictureSource} from '@skyperch/server/grids/pictures/pictureProvider';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {OverlayProvider, OverlayProviders, OverlayRequest} from '@skyperch/server/overlays/provider';

/** One entry for each step, undefined where the forecast is missing or damaged. Rejects if no step has one. */
async function findStepForecasts({sources}: ImageryContext, steps: LoopStep[]): Promise<{forecasts: (ForecastKey | undefined)[]; failed: boolean}> {
  const listedForecasts = await listForecastFiles(sources.index, steps[0].time, steps[steps.length - 1].time);
  const matches = steps.map(step => selectForecast(listedForecasts, step.time));
  const forecasts = matches.map(match => (match?.isDamaged ? undefined : match));
  const failed = matches.some(match => match?.isDamaged);
  if (!forecasts.some(Boolean)) throw failed ? createDamagedDataError('model') : await createMissingDataError(sources.index, RAP_PRODUCT, 'model');
  return {forecasts, failed};
}

function readNearestNode(field: ModelField, point: LatLon): Pick<GridValue, 'value' | 'reason' | 'windDirection'> {
  const position = createGridProjection(field.grid).toGrid(point);
  if (!isInsideGrid(field.grid, position)) return {value: null, reason: 'no-coverage'};
  if (isBelowGround(field, position)) return {value: null, reason: 'below-ground'};
  const index = getNearestNodeIndex(field.grid, position);
  const value = Number(createNodeReader(field)(index).toFixed(2));
  if (!Number.isFinite(value)) return {value: null, reason: 'no-coverage'};
  return {value, windDirection: field.quantity === 'wind' ? createDirectionReader(field)(index) : undefined};
}

async function readModelValue({clock, model}: ImageryContext, request: OverlayRequest, point: LatLon): Promise<GridValue> {
  await requireArchiveAccess(request, clock);
  const {variable, level} = getModelSelection(request);
  return model.readForecast(request.time, async ({runTime, validTime, readField}) => ({
    ...readNearestNode(await readField(variable, level), point),
    unit: MODEL_VARIABLES[variable].unit,
    dataTime: toIsoTime(validTime),
    runTime: toIsoTime(runTime),
  }));
}

function createShadingSource(context: ImageryContext): PictureSource<ModelSelection & {runTime: number}> {
  return {
    name: 'model-shaded',
    findPictures: async (request, steps) => {
      const selection = getModelSelection(request);
      const {forecasts, failed} = await findStepForecasts(context, steps);
      const pictures = forecasts.map(key => key && {subject: {...selection, runTime: key.runTime}, dataTime: key.validTime, properties: describeForecast(selection, key)});
      return {pictures, failed};
    },
    loadPainter: async ({variable, level, runTime}, validTime, signal) => {
      const field = await context.model.readForecast({runTime, validTime}, forecast => forecast.readField(variable, level));
      const colorTable = MODEL_VARIABLES[variable].getColorTable(level === 'surface' ? 0 : level);
      return target => context.renderer.runTask('paintModelField', {field, colorTable, target}, signal);
    },
    readValue: (request, point) => readModelValue(context, request, point),
  };
}

function createVectorProvider(context: ImageryContext, createFeatures: CreateFeatures): OverlayProvider {
  const answer: OverlayProvider['answer'] = async request => {
    const steps = await listLoopSteps(request, context.clock);
    const {forecasts, failed} = await findStepForecasts(context, steps);
    const spans = mergeSteps(steps, forecasts);
    const results = await Promise.allSettled(
      spans.map(async ({source: {validTime}, validity}) => {
        const contents = await context.model.readForecast(validTime, forecast => createFeatures(forecast, request, spans.length, context.renderer));
        return {validTime, features: contents.map((content): OverlayFeature => ({type: 'Feature', layerId: request.layer.id, ...validity, ...content}))};
      }),
    );

    // One unreadable hour does not fail the others.
    const hours = results.flatMap(result => (result.status === 'fulfilled' ? result.value : []));
    const errors = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
    for (const error of errors) if (hours.length === 0 || !(error instanceof ApiError)) throw error;
    const features = hours.flatMap(hour => hour.features);
    return {featuresJson: JSON.stringify(request.packed ? features : unpackFeatures(features)), dataTime: hours[hours.length - 1].validTime, failed: failed || errors.length > 0};
  };
  return {answer, readValue: (request, point) => readModelValue(context, request, point)};
}

export function createModelProviders(context: ImageryContext): OverlayProviders {
  return {
    'model-shaded': createPictureProvider(context, createShadingSource(context)),
    'model-contours': createVectorProvider(context, createContourFeatures),
    'model-wind': createVectorProvider(context, createWindFeatures),
  };
}
