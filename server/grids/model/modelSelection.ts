import {ApiError} from '@skyperch/domain/errors';
import {isModelVariableId, MODEL_VARIABLES, type ModelVariableId} from '@skyperch/domain/grids/modelVariables';
import {toIsoTime} from '@skyperch/domain/time';
import type {ForecastKey} from '@skyperch/server/grids/model/forecastFiles';
import type {ModelLevel} from '@skyperch/server/grids/model/storedFields';
import type {OverlayRequest} from '@skyperch/server/overlays/provider';

export interface ModelSelection {
  variable: ModelVariableId;
  level: ModelLevel;
}

export function getModelSelection({variable, level}: OverlayRequest): ModelSelection {
  if (!isModelVariableId(variable)) throw new ApiError('invalid_request', 'variable: the model has no such variable');
  return {variable, level: level ?? 'surface'};
}

/** The properties that all features of the model layers share. */
export function describeForecast({variable, level}: ModelSelection, {runTime, validTime}: ForecastKey): {title: string; runTime: string; validTime: string} {
  const {name} = MODEL_VARIABLES[variable];
  return {title: level === 'surface' ? name : `${name} at ${level} hPa`, runTime: toIsoTime(runTime), validTime: toIsoTime(validTime)};
}
