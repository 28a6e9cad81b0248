import type {CardContent, CardContext} from '@skyperch/app/components/cards/content/cardContent';
import type {Formatter} from '@skyperch/app/components/cards/content/formatter';
import {formatLayerVariable, type ActiveLayer} from '@skyperch/app/layers/layerStates';
import type {GridUnit, GridValue} from '@skyperch/domain/grids/gridValue';
import {isModelVariableId, MODEL_VARIABLES} from '@skyperch/domain/grids/modelVariables';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';

const MISSING_VALUE_TEXTS = {'none-detected': 'None detected', 'no-coverage': 'No coverage here', 'below-ground': 'Below ground here'};
const DECIMALS: Partial<Record<GridUnit, number>> = {'°C': 1, 'Pa/s': 2};

/** Model temperatures and winds lead with the legend's unit (°C, kt) and add the user's unit where it differs. */
function formatGridValue(value: number, unit: GridUnit, format: Formatter): string | undefined {
  if (unit === 'mm') return format.millimeters(value);
  if (unit.startsWith('10')) return format.quantity(value, `× ${unit}`);
  if (unit === '%') return format.percent(Math.round(value));
  if (unit === 'hPa') return format.hectopascals(Number(value.toFixed(1)));

  const text = format.quantity(value, unit, DECIMALS[unit]);
  const conversions: Partial<Record<GridUnit, string>> = {'°C': format.celsius(value), kt: format.knots(value)};
  const converted = conversions[unit];
  return converted && !converted.endsWith(unit) ? `${text} (${converted})` : text;
}

export function describeGridValue({value, unit, reason = 'none-detected', windDirection, dataTime, runTime}: GridValue, activeLayer: ActiveLayer, format: Formatter): CardContent {
  return {
    facts: {
      [formatLayerVariable(activeLayer) ?? 'Value']: value === null ? MISSING_VALUE_TEXTS[reason] : formatGridValue(value, unit, format),
      From: format.direction(windDirection),
    },
    times: runTime ? {Valid: dataTime, 'RAP run': runTime} : {Observed: dataTime},
  };
}

export function describeFlash({areaKm2}: PropertiesOf<'flash'>, {format, feature}: CardContext): CardContent {
  return {
    facts: {Area: format.quantity(areaKm2, 'km²')},
    times: {Detected: feature.validFrom},
    description: 'The center of the lit cloud top as seen from space, not a strike point.',
  };
}

export function describeContour({label, value, validTime, runTime}: PropertiesOf<'contour'>, context: CardContext): CardContent {
  const variableId = context.variable?.id;
  const text = value !== undefined && isModelVariableId(variableId) ? formatGridValue(value, MODEL_VARIABLES[variableId].unit, context.format) : label;
  return {title: context.layer.name, facts: {[formatLayerVariable(context) ?? 'Value']: text}, times: {Valid: validTime, 'RAP run': runTime}};
}

export function describeWindBarb({windKt, windDirection, validTime, runTime}: PropertiesOf<'wind-barb'>, context: CardContext): CardContent {
  const gridValue: GridValue = {value: windKt, unit: 'kt', windDirection, dataTime: validTime ?? context.feature.validFrom, runTime};
  return {title: context.layer.name, ...describeGridValue(gridValue, context, context.format)};
}
