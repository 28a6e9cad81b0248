import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {capitalize} from '@skyperch/app/utils/capitalize';
import {isModelVariableId, MODEL_VARIABLES} from '@skyperch/domain/grids/modelVariables';
import {NO_COVERAGE_COLOR} from '@skyperch/domain/grids/observationColors';
import {hazardColor, hazardRank} from '@skyperch/domain/layers/hazardColors';
import {outlookLevels} from '@skyperch/domain/layers/outlookColors';
import {
  AVIATION_HAZARD_STYLES,
  CYCLONE_CLASSES,
  DISCUSSION_COLOR,
  DISTURBANCE_CLASSES,
  FIRE_CLASSES,
  FLASH_AGE_CLASSES,
  FLIGHT_CATEGORY_COLORS,
  FRONT_COLORS,
  PILOT_REPORT_COLORS,
  PROBSEVERE_CLASSES,
  STATION_PLOT_COLORS,
  STORM_REPORT_COLORS,
} from '@skyperch/domain/layers/symbolColors';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';

export type LegendSymbolName =
  | 'area'
  | 'outline'
  | 'emergency'
  | 'hatch'
  | 'line'
  | 'dashed'
  | 'circle'
  | 'square'
  | 'triangle'
  | 'plus'
  | 'coldFront'
  | 'warmFront'
  | 'occludedFront'
  | 'stationaryFront'
  | 'halfBarb'
  | 'fullBarb'
  | 'pennant'
  | 'skyCover'
  | 'turbulence'
  | 'icing';

export interface LegendEntry {
  symbol: LegendSymbolName;
  name: string;
  /** Defaults to the text color. */
  color?: string;
}

function toEntries(symbol: LegendSymbolName, classes: {name: string; color: string}[]): LegendEntry[] {
  return classes.map(({name, color}) => ({symbol, name, color}));
}

const NO_COVERAGE_ENTRY: LegendEntry = {symbol: 'square', name: 'No radar coverage', color: NO_COVERAGE_COLOR};
const COASTAL_EVENTS = ['Hurricane Warning', 'Hurricane Watch', 'Tropical Storm Warning', 'Tropical Storm Watch'];

const WIND_BARB_ENTRIES: LegendEntry[] = [
  {symbol: 'halfBarb', name: '5 kt'},
  {symbol: 'fullBarb', name: '10 kt'},
  {symbol: 'pennant', name: '50 kt'},
];

/** By layer id. */
const STATIC_ENTRIES: Partial<Record<string, LegendEntry[]>> = {
  'radar-reflectivity': [NO_COVERAGE_ENTRY],
  'radar-hail': [NO_COVERAGE_ENTRY],
  'radar-rotation': [NO_COVERAGE_ENTRY],
  'lightning-flashes': toEntries('plus', FLASH_AGE_CLASSES),
  warnings: [
    {symbol: 'emergency', name: 'Emergency'},
    {symbol: 'dashed', name: 'In force now, issued after this frame'},
  ],
  discussions: [{symbol: 'outline', name: 'Area discussed', color: DISCUSSION_COLOR}],
  probsevere: toEntries('outline', PROBSEVERE_CLASSES),
  'storm-reports': [
    {symbol: 'triangle', name: 'Tornado', color: STORM_REPORT_COLORS.tornado},
    {symbol: 'circle', name: 'Hail', color: STORM_REPORT_COLORS.hail},
    {symbol: 'square', name: 'Wind', color: STORM_REPORT_COLORS.wind},
  ],
  'model-wind': WIND_BARB_ENTRIES,
  'surface-analysis': [
    {symbol: 'coldFront', name: 'Cold', color: FRONT_COLORS.cold},
    {symbol: 'warmFront', name: 'Warm', color: FRONT_COLORS.warm},
    {symbol: 'occludedFront', name: 'Occluded', color: FRONT_COLORS.occluded},
    {symbol: 'stationaryFront', name: 'Stationary'},
    {symbol: 'dashed', name: 'Trough', color: FRONT_COLORS.trough},
  ],
  stations: [
    {symbol: 'square', name: 'Temperature', color: STATION_PLOT_COLORS.temperature},
    {symbol: 'square', name: 'Dewpoint', color: STATION_PLOT_COLORS.dewpoint},
    {symbol: 'square', name: 'Gust in kt', color: STATION_PLOT_COLORS.gust},
    {symbol: 'square', name: 'Pressure: 132 is 1013.2 hPa', color: STATION_PLOT_COLORS.pressure},
    {symbol: 'skyCover', name: 'Sky cover'},
    ...WIND_BARB_ENTRIES,
  ],
  'flight-categories': Object.entries(FLIGHT_CATEGORY_COLORS).map(([name, color]) => ({symbol: 'circle', name, color})),
  pireps: [
    {symbol: 'turbulence', name: 'Turbulence'},
    {symbol: 'icing', name: 'Icing'},
    ...Object.entries(PILOT_REPORT_COLORS).map(([intensity, color]): LegendEntry => ({symbol: 'circle', name: capitalize(intensity), color})),
  ],
  fires: toEntries('circle', FIRE_CLASSES),
  tropical: [
    ...toEntries('circle', CYCLONE_CLASSES),
    {symbol: 'area', name: 'Forecast cone'},
    ...COASTAL_EVENTS.map((name): LegendEntry => ({symbol: 'line', name, color: hazardColor(name)})),
    ...DISTURBANCE_CLASSES.map(({name, color}): LegendEntry => ({symbol: 'area', name: `${name} chance to form`, color})),
  ],
};

/** There are over a hundred event types, so only those in `features` are listed. */
function listAlertEntries(features: OverlayFeature[]): LegendEntry[] {
  const events = new Set(features.flatMap(({properties}) => (properties.kind === 'alert' ? properties.event : [])));
  return [...events].sort((first, second) => hazardRank(first) - hazardRank(second)).map(name => ({symbol: 'area', name, color: hazardColor(name)}));
}

function listAviationEntries(features: OverlayFeature[]): LegendEntry[] {
  const styles = new Set(features.flatMap(({properties}) => (properties.kind === 'aviation-hazard' ? AVIATION_HAZARD_STYLES[properties.hazard] : [])));
  return toEntries('outline', [...styles]);
}

function listOutlookEntries(variableId: string): LegendEntry[] {
  const entries = outlookLevels(variableId).map(({name, fill}): LegendEntry => ({symbol: 'area', name, color: fill}));
  return variableId === 'categorical' ? entries : [...entries, {symbol: 'hatch', name: 'Could be intense'}];
}

function listContourEntries(variableId: string, level = 0): LegendEntry[] {
  if (!isModelVariableId(variableId)) return [];
  const {contourColor, getContourInterval, unit} = MODEL_VARIABLES[variableId];
  const labelNote = variableId === 'height' ? ', labeled in decameters' : '';
  return [{symbol: 'line', name: `Every ${getContourInterval(level)} ${unit}${labelNote}`, color: contourColor}];
}

export function listLegendEntries({layer, variable, level}: ActiveLayer, features: OverlayFeature[]): LegendEntry[] {
  if (variable && layer.id.startsWith('outlook-')) return listOutlookEntries(variable.id);
  if (variable && layer.id === 'model-contours') return listContourEntries(variable.id, level);
  return [...listAlertEntries(features), ...listAviationEntries(features), ...(STATIC_ENTRIES[layer.id] ?? [])];
}
