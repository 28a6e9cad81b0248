import {ticksAt, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {createBandedTable, createEvenStops, hideBelowMinimum} from '@skyperch/domain/grids/bandedTable';
import type {GridUnit} from '@skyperch/domain/grids/gridValue';
import {createRange} from '@skyperch/domain/numbers';

export const THERMAL_COLORS = ['#5e2b97', '#2c5fd6', '#35b7e8', '#5fd38d', '#f5e653', '#f5912b', '#d92b2b', '#8f1152'];
export const MOISTURE_COLORS = ['#7a4a1d', '#bf9552', '#ece2b6', '#8fd17f', '#1f9e4a', '#127c8c', '#2b3fa8', '#8a3fc9'];
export const WIND_COLORS = ['#7cc7f0', '#4a6fe0', '#a04ad9', '#e8449a', '#f0542e', '#ffd23f'];
const SEVERITY_COLORS = ['#7fb8e6', '#4fc96b', '#f5e653', '#f5912b', '#d92b2b', '#e04fd9'];
const VORTICITY_COLORS = ['#f7f08a', '#f5b02b', '#e8502b', '#b3165c', '#7a2bc2'];
const ASCENT_TO_DESCENT_COLORS = ['#e04fd9', '#d92b2b', '#f5912b', '#f5e653b0', '#ffffff00', '#7cc7f0b0', '#2c5fd6'];
const INHIBITION_COLORS = ['#5e2b97', '#2c3fb8', '#2c7fd6', '#35b7e8', '#a8e6f0c0', '#a8e6f000'];

const MAX_TICK_COUNT = 5;

interface ModelVariable {
  name: string;
  unit: GridUnit;
  /** In hPa. A variable without one has no pressure levels. */
  defaultLevel?: number;
  contourColor: string;
  getContourInterval: (level: number) => number;
  getColorTable: (level: number) => ColorTable;
}

export function createTable(unit: string, colors: string[], minimum: number, maximum: number, step: number): ColorTable {
  const edges = createRange(minimum, maximum, step);
  const tickStep = step * Math.ceil((edges.length - 1) / MAX_TICK_COUNT);
  const ticks = ticksAt(edges.slice(1, -1).filter(edge => edge % tickStep === 0));
  return createBandedTable({stops: createEvenStops(minimum, maximum - step, colors), ticks, unit}, edges);
}

/** `bandCount` bands of `step` on each side of `center`. */
function createCenteredTable(unit: GridUnit, colors: string[], center: number, step: number, bandCount: number): ColorTable {
  const middle = Math.round(center / step) * step;
  return createTable(unit, colors, middle - bandCount * step, middle + bandCount * step, step);
}

/** Approximate midlatitude means at `level` hPa. They only center the color tables. */
function getTypicalHeight(level: number): number {
  return 45_200 * (1 - (level / 1013.25) ** 0.1903);
}

function getTypicalTemperature(level: number): number {
  return Math.max(14 - 0.0058 * getTypicalHeight(level), -58);
}

function getHeightInterval(level: number): number {
  if (level >= 700) return 30;
  return level >= 400 ? 60 : 120;
}

const VARIABLES = {
  height: {
    name: 'Height',
    unit: 'm',
    defaultLevel: 500,
    contourColor: '#ffe58f',
    getContourInterval: getHeightInterval,
    getColorTable: level => createCenteredTable('m', THERMAL_COLORS, getTypicalHeight(level), getHeightInterval(level) / 2, 16),
  },
  temperature: {
    name: 'Temperature',
    unit: '°C',
    defaultLevel: 850,
    contourColor: '#ff9c6e',
    getContourInterval: () => 2,
    getColorTable: level => createCenteredTable('°C', THERMAL_COLORS, getTypicalTemperature(level), 2, level >= 700 ? 15 : 10),
  },
  dewpoint: {
    name: 'Dewpoint',
    unit: '°C',
    defaultLevel: 850,
    contourColor: '#95de64',
    getContourInterval: () => 4,
    getColorTable: level => createCenteredTable('°C', MOISTURE_COLORS, getTypicalTemperature(level) - 8, 2, 12),
  },
  humidity: {
    name: 'Relative humidity',
    unit: '%',
    defaultLevel: 700,
    contourColor: '#5cdbd3',
    getContourInterval: () => 20,
    getColorTable: () => createTable('%', MOISTURE_COLORS.slice(0, -1), 0, 100, 5),
  },
  wind: {
    name: 'Wind',
    unit: 'kt',
    defaultLevel: 500,
    contourColor: '#91d5ff',
    getContourInterval: level => (level >= 400 ? 10 : 20),
    getColorTable: level => hideBelowMinimum(level >= 400 ? createTable('kt', WIND_COLORS, 20, 100, 5) : createTable('kt', WIND_COLORS, 50, 190, 10)),
  },
  'vertical-velocity': {
    name: 'Vertical velocity',
    unit: 'Pa/s',
    defaultLevel: 700,
    contourColor: '#ffadd2',
    getContourInterval: () => 1,
    getColorTable: () => createTable('Pa/s', ASCENT_TO_DESCENT_COLORS, -3, 1.5, 0.25),
  },
  vorticity: {
    name: 'Absolute vorticity',
    unit: '10⁻⁵/s',
    defaultLevel: 500,
    contourColor: '#ffc069',
    getContourInterval: () => 8,
    getColorTable: () => hideBelowMinimum(createTable('10⁻⁵/s', VORTICITY_COLORS, 12, 48, 2)),
  },
  'sea-level-pressure': {
    name: 'Sea-level pressure',
    unit: 'hPa',
    contourColor: '#ffe58f',
    getContourInterval: () => 4,
    getColorTable: () => createTable('hPa', THERMAL_COLORS, 976, 1048, 2),
  },
  cape: {
    name: 'Surface CAPE',
    unit: 'J/kg',
    contourColor: '#ff7875',
    getContourInterval: () => 500,
    getColorTable: () => hideBelowMinimum(createTable('J/kg', SEVERITY_COLORS, 250, 5250, 250)),
  },
  cin: {
    name: 'Surface CIN',
    unit: 'J/kg',
    contourColor: '#69c0ff',
    getContourInterval: () => 50,
    getColorTable: () => createTable('J/kg', INHIBITION_COLORS, -400, 0, 25),
  },
  helicity: {
    name: '0–3 km helicity',
    unit: 'm²/s²',
    contourColor: '#d3adf7',
    getContourInterval: () => 100,
    getColorTable: () => hideBelowMinimum(createTable('m²/s²', SEVERITY_COLORS, 100, 600, 25)),
  },
  'precipitable-water': {
    name: 'Precipitable water',
    unit: 'mm',
    contourColor: '#95de64',
    getContourInterval: () => 5,
    getColorTable: () => createTable('mm', MOISTURE_COLORS, 0, 70, 2.5),
  },
} satisfies Record<string, ModelVariable>;

export type ModelVariableId = keyof typeof VARIABLES;

export const MODEL_VARIABLES: Record<ModelVariableId, ModelVariable> = VARIABLES;

export function isModelVariableId(id: string | undefined): id is ModelVariableId {
  return Object.keys(MODEL_VARIABLES).some(variableId => variableId === id);
}
