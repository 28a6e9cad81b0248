import {createAirColumn, getHumidity, getTemperature, type AirColumn} from '@skyperch/dev/noaa/grids/atmosphere';
import {bell, ramp} from '@skyperch/dev/noaa/scene/curves';
import {turned} from '@skyperch/dev/noaa/scene/plane';
import {frontAt, hurricaneAt} from '@skyperch/dev/noaa/scene/weather';
import {createRange} from '@skyperch/domain/numbers';
import {DRY_AIR_GAS_CONSTANT} from '@skyperch/domain/thermodynamics/adiabats';
import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import type {LambertGrid} from '@skyperch/server/grib/gridDefinition';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import type {ModelLevel, StoredFieldName} from '@skyperch/server/grids/model/storedFields';

const GRAVITY = 9.807;
const CORIOLIS_PARAMETER = 1e-4;
/** Geostrophic balance overestimates the wind in a hurricane, so speeds saturate here, in m/s. */
const MAX_WIND_SPEED = 70;

/** RAP's domain at a third of its resolution. */
export const MODEL_GRID: LambertGrid = {
  kind: 'lambert',
  width: 151,
  height: 113,
  firstPoint: {lat: 16.281, lon: -126.138},
  columnStep: 40_635,
  rowStep: 40_635,
  earthRadius: 6_371_229,
  centralLongitude: -95,
  standardParallels: [25, 25],
  hasGridRelativeWinds: true,
};

export const MODEL_LEVELS = createRange(1000, 100, -25);

type LevelFields = Partial<Record<StoredFieldName, Float32Array>>;

function mapColumns(columns: AirColumn[], getValue: (column: AirColumn, index: number) => number): Float32Array {
  const values = new Float32Array(columns.length);
  for (let index = 0; index < columns.length; index++) values[index] = getValue(columns[index], index);
  return values;
}

/** The geostrophic wind of `heights`, slowed and backed by friction near the ground. It is grid-relative, like RAP's. */
function computeWinds(columns: AirColumn[], heights: Float32Array): LevelFields {
  const {width, columnStep} = MODEL_GRID;
  const factor = GRAVITY / CORIOLIS_PARAMETER / columnStep;
  const winds = {UGRD: new Float32Array(columns.length), VGRD: new Float32Array(columns.length)};
  columns.forEach(({terrainMeters}, index) => {
    const eastIndex = index % width < width - 1 ? index + 1 : index;
    const northIndex = index + width < columns.length ? index + width : index;
    const u = -factor * (heights[northIndex] - heights[northIndex - width]);
    const v = factor * (heights[eastIndex] - heights[eastIndex - 1]);
    const friction = ramp(heights[index] - terrainMeters, 1100, 0);
    const speedFactor = (1 - 0.5 * friction) / Math.sqrt(1 + (u * u + v * v) / MAX_WIND_SPEED ** 2);
    const wind = turned({east: u * speedFactor, north: v * speedFactor}, 0.5 * friction);
    winds.UGRD[index] = wind.east;
    winds.VGRD[index] = wind.north;
  });
  return winds;
}

function getScaleHeight(column: AirColumn, heightMeters: number): number {
  return (DRY_AIR_GAS_CONSTANT / GRAVITY) * (getTemperature(column, heightMeters / 1000) + ZERO_CELSIUS_IN_KELVIN);
}

/** The hypsometric equation, with the temperature at the middle of the layer. */
function getLayerTop(column: AirColumn, bottomMeters: number, bottomHpa: number, topHpa: number): number {
  const logRatio = Math.log(bottomHpa / topHpa);
  return bottomMeters + getScaleHeight(column, bottomMeters + 3700 * logRatio) * logRatio;
}

function computeThermalFields(columns: AirColumn[], heights: Float32Array): LevelFields {
  return {
    HGT: heights,
    TMP: mapColumns(columns, (column, index) => getTemperature(column, heights[index] / 1000) + ZERO_CELSIUS_IN_KELVIN),
    RH: mapColumns(columns, (column, index) => getHumidity(column, heights[index] / 1000)),
  };
}

function computeSurfaceFields(columns: AirColumn[]): LevelFields {
  const terrain = mapColumns(columns, column => column.terrainMeters);
  const lowestHeights = mapColumns(columns, column => getLayerTop(column, 0, column.seaLevelHpa, MODEL_LEVELS[0]));
  return {
    ...computeThermalFields(columns, terrain),
    ...computeWinds(columns, lowestHeights),
    PRES: mapColumns(columns, column => 100 * column.seaLevelHpa * Math.exp(-column.terrainMeters / getScaleHeight(column, column.terrainMeters / 2))),
    MSLMA: mapColumns(columns, column => 100 * column.seaLevelHpa),
    CAPE: mapColumns(columns, column => column.moistureWeight * ramp(column.seaLevelCelsius, 19, 33) * (700 + 3400 * column.warmSectorWeight)),
    CIN: mapColumns(columns, column => column.warmSectorWeight * (200 * column.moistureWeight - 230)),
    HLCY: mapColumns(columns, column => 40 + 260 * column.warmSectorWeight + 180 * column.ascentWeight),
    PWAT: mapColumns(columns, column => (3 + 2.5 * column.moistureWeight + 7 * column.ascentWeight) * Math.exp(column.seaLevelCelsius / 16)),
  };
}

/** The model's fields for the simulated weather at `time`, in RAP's units. */
export function computeModelFields(time: number): Map<ModelLevel, LevelFields> {
  const {width, height} = MODEL_GRID;
  const {toGround} = createGridProjection(MODEL_GRID);
  const {low} = frontAt(time);
  const hurricane = hurricaneAt(time);
  const columns = Array.from({length: width * height}, (_, index) => createAirColumn(toGround({column: index % width, row: Math.floor(index / width)}), time, low, hurricane));

  const fields = new Map<ModelLevel, LevelFields>([['surface', computeSurfaceFields(columns)]]);
  let heights: Float32Array = new Float32Array(columns.length);
  MODEL_LEVELS.forEach((level, levelIndex) => {
    heights = mapColumns(columns, (column, index) => getLayerTop(column, heights[index], levelIndex === 0 ? column.seaLevelHpa : MODEL_LEVELS[levelIndex - 1], level));
    const VVEL = mapColumns(columns, column => (0.1 - 2.4 * column.ascentWeight ** 2 - 0.5 * column.warmSectorWeight) * bell(level - 550, 300));
    fields.set(level, {...computeThermalFields(columns, heights), ...computeWinds(columns, heights), VVEL});
  });
  return fields;
}
