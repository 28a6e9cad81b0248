import {MODEL_VARIABLES} from '@skyperch/domain/grids/modelVariables';
import {clamp} from '@skyperch/domain/numbers';
import {packWindBarbs} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {Forecast} from '@skyperch/server/grids/model/modelReader';
import {describeForecast, getModelSelection} from '@skyperch/server/grids/model/modelSelection';
import {listWindBarbs} from '@skyperch/server/grids/model/windBarbs';
import type {OverlayRequest} from '@skyperch/server/overlays/provider';
import type {Renderer} from '@skyperch/server/render/renderer';

/** For one forecast hour at full detail. */
const MAX_CONTOUR_NODE_COUNT = 18_000;
const MAX_BARB_COUNT = 2500;
/** A loop that spans more forecast hours gets less detail in each, which bounds the response size. */
const FULL_DETAIL_HOUR_COUNT = 3;
const MIN_DETAIL = 1 / 8;
const METERS_PER_DECAMETER = 10;

type FeatureContent = Pick<OverlayFeature, 'id' | 'geometry' | 'properties'>;

/** Creates the features for one of the `hourCount` forecasts in a response. */
export type CreateFeatures = (forecast: Forecast, request: OverlayRequest, hourCount: number, renderer: Renderer) => Promise<FeatureContent[]>;

function getDetail(hourCount: number): number {
  return clamp(FULL_DETAIL_HOUR_COUNT / hourCount, MIN_DETAIL, 1);
}

export const createContourFeatures: CreateFeatures = async (forecast, request, hourCount, renderer) => {
  const selection = getModelSelection(request);
  const {contourColor, getContourInterval} = MODEL_VARIABLES[selection.variable];
  const contours = await renderer.runTask('traceContours', {
    field: await forecast.readField(selection.variable, selection.level),
    interval: getContourInterval(request.level ?? 0),
    bbox: request.bbox,
    maxNodeCount: MAX_CONTOUR_NODE_COUNT * getDetail(hourCount),
  });
  // Weather charts label heights in decameters.
  const labelUnit = selection.variable === 'height' ? METERS_PER_DECAMETER : 1;
  return contours.map(({value, lines}) => ({
    id: `${forecast.validTime}/${value}`,
    geometry: {type: 'MultiLineString', coordinates: lines},
    properties: {kind: 'contour', ...describeForecast(selection, forecast), value, label: String(value / labelUnit).replace('-', '−'), color: contourColor, dashed: value < 0},
  }));
};

export const createWindFeatures: CreateFeatures = async (forecast, request, hourCount) => {
  const selection = getModelSelection(request);
  const barbs = listWindBarbs(await forecast.readField('wind', selection.level), request.bbox, MAX_BARB_COUNT * getDetail(hourCount));
  if (barbs.length === 0) return [];
  const [{lat, lon}] = barbs;
  return [{id: String(forecast.validTime), geometry: {type: 'Point', coordinates: [lon, lat]}, properties: {...describeForecast(selection, forecast), ...packWindBarbs(barbs)}}];
};
