import {MODEL_VARIABLES, type ModelVariableId} from '@skyperch/domain/grids/modelVariables';
import type {LayerVariable, ServedLayer} from '@skyperch/domain/layers/layer';
import {createRange} from '@skyperch/domain/numbers';
import {HOUR, MINUTE, SECOND} from '@skyperch/domain/time';

const RADAR = {kind: 'picture', group: 'radar', credit: 'NOAA MRMS', defaultOpacity: 0.85, refreshInterval: MINUTE, staleAfter: 10 * MINUTE} as const;
const LIGHTNING = {kind: 'picture', group: 'lightning', credit: 'NOAA GOES GLM', defaultOpacity: 0.85, refreshInterval: MINUTE, staleAfter: 5 * MINUTE} as const;
const MODEL = {kind: 'vector', group: 'model', credit: 'NOAA Rapid Refresh', defaultOpacity: 1, refreshInterval: 5 * MINUTE, staleAfter: HOUR} as const;

/** NOAA updates swaths of two hours and longer every 30 minutes. */
const SWATH_STALE_AFTER = 40 * MINUTE;

const SWATH_PERIODS: LayerVariable[] = [
  {id: '60min', name: 'Past hour'},
  {id: '120min', name: 'Past 2 hours'},
  {id: '240min', name: 'Past 4 hours'},
  {id: '360min', name: 'Past 6 hours'},
  {id: '1440min', name: 'Past 24 hours'},
];

const PRESSURE_LEVELS = createRange(1000, 100, -25);

const ALL_MODEL_VARIABLES: LayerVariable[] = Object.entries(MODEL_VARIABLES).map(([id, {name, defaultLevel}]) =>
  defaultLevel ? {id, name, levels: PRESSURE_LEVELS, defaultLevel} : {id, name},
);

function listModelVariables(defaultId: ModelVariableId): LayerVariable[] {
  return [...ALL_MODEL_VARIABLES.filter(({id}) => id === defaultId), ...ALL_MODEL_VARIABLES.filter(({id}) => id !== defaultId)];
}

export const GRID_LAYERS: ServedLayer[] = [
  {
    ...RADAR,
    id: 'radar-reflectivity',
    name: 'Radar',
    summary: 'Reflectivity from every radar in the lower 48 states',
    defaultOrder: 120,
    variables: [
      {id: 'composite', name: 'Composite'},
      {id: 'lowest', name: 'Lowest altitude'},
    ],
  },
  {
    ...RADAR,
    id: 'radar-hail',
    name: 'Hail size',
    summary: 'The largest hail that radar estimates (MESH)',
    defaultOrder: 130,
    staleAfter: SWATH_STALE_AFTER,
    variables: [{id: 'now', name: 'Now'}, ...SWATH_PERIODS],
  },
  {
    ...RADAR,
    id: 'radar-rotation',
    name: 'Rotation tracks',
    summary: 'Where radar saw rotation in the lowest 2 km',
    defaultOrder: 140,
    staleAfter: SWATH_STALE_AFTER,
    variables: SWATH_PERIODS,
  },
  {
    ...LIGHTNING,
    kind: 'vector',
    id: 'lightning-flashes',
    name: 'Lightning flashes',
    summary: 'In-cloud and ground flashes, fading with age',
    defaultOrder: 470,
    defaultOpacity: 1,
    refreshInterval: 30 * SECOND,
  },
  {...LIGHTNING, id: 'lightning-density', name: 'Flash density', summary: 'How many flashes lit each spot in five minutes', defaultOrder: 150},
  {...LIGHTNING, id: 'lightning-min-area', name: 'Minimum flash area', summary: 'Small flashes point to new, strong updrafts', defaultOrder: 160},
  {...MODEL, id: 'model-contours', name: 'Model contours', summary: 'A model field as labeled lines', defaultOrder: 400, variables: listModelVariables('height')},
  {
    ...MODEL,
    kind: 'picture',
    id: 'model-shaded',
    name: 'Model shading',
    summary: 'A model field in color',
    defaultOrder: 100,
    defaultOpacity: 0.5,
    variables: listModelVariables('temperature'),
  },
  {...MODEL, id: 'model-wind', name: 'Model wind', summary: 'Wind barbs at a pressure level', defaultOrder: 405, variables: ALL_MODEL_VARIABLES.filter(({id}) => id === 'wind')},
];
