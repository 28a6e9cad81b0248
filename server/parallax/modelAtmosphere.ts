import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import {createGridProjection, type GridPosition} from '@skyperch/server/grib/gridProjection';
import {createNodeReader, getNearestNodeIndex, isInsideGrid, type ModelField} from '@skyperch/server/grids/model/modelField';
import type {Forecast} from '@skyperch/server/grids/model/modelReader';
import {PASCALS_PER_HECTOPASCAL, type ModelLevel} from '@skyperch/server/grids/model/storedFields';
import type {Atmosphere, ProfileLevel} from '@skyperch/server/parallax/atmosphere';
import {getStandardProfile} from '@skyperch/server/parallax/standardAtmosphere';

/** The structured-cloneable form of an `Atmosphere`: model fields by level, surface first. */
export interface AtmosphereData {
  modelLevels: {temperature: ModelField; height: ModelField}[];
}

export const STANDARD_ATMOSPHERE: AtmosphereData = {modelLevels: []};

/** In hPa. Each level costs two JPEG 2000 decodes per model hour. */
const PRESSURE_LEVELS = [850, 700, 500, 400, 300, 250, 200, 175, 150, 125, 100];
const MAX_TROPOPAUSE_PRESSURE = 400;
/** In kelvin per meter, from the WMO definition of the tropopause. */
const TROPOPAUSE_LAPSE_RATE = 0.002;
/** Covers the area that shares one profile in a picture, so cold sea next to hot land is not classified as cloud. */
const SURFACE_SEARCH_METERS = 130_000;

export async function readAtmosphereData(forecast: Forecast): Promise<AtmosphereData> {
  const levels: ModelLevel[] = ['surface', ...PRESSURE_LEVELS.filter(level => forecast.pressureLevels.includes(level))];
  const modelLevels = levels.map(async level => {
    const [temperature, height] = await Promise.all([forecast.readField('temperature', level), forecast.readField('height', level)]);
    return {temperature, height};
  });
  return {modelLevels: await Promise.all(modelLevels)};
}

/** Drops the levels above the tropopause. */
function getTroposphere(levels: ProfileLevel[]): ProfileLevel[] {
  const stratosphereIndex = levels.findIndex((upper, index) => {
    const lower = levels[index - 1];
    return index > 0 && lower.pressure <= MAX_TROPOPAUSE_PRESSURE && lower.temperature - upper.temperature <= TROPOPAUSE_LAPSE_RATE * (upper.height - lower.height);
  });
  return stratosphereIndex < 0 ? levels : levels.slice(0, stratosphereIndex);
}

function getMinValueNear(field: ModelField, position: GridPosition): number {
  const {width, height, columnStep} = field.grid;
  const readNode = createNodeReader(field);
  const radius = Math.round(SURFACE_SEARCH_METERS / Math.abs(columnStep));
  const [centerColumn, centerRow] = [Math.round(position.column), Math.round(position.row)];
  let minValue = Infinity;
  for (let row = Math.max(centerRow - radius, 0); row <= Math.min(centerRow + radius, height - 1); row++) {
    for (let column = Math.max(centerColumn - radius, 0); column <= Math.min(centerColumn + radius, width - 1); column++) {
      minValue = Math.min(minValue, readNode(row * width + column));
    }
  }
  return minValue;
}

/** The profile of the nearest model node, or the standard atmosphere outside the model's domain. */
export function createAtmosphere({modelLevels}: AtmosphereData): Atmosphere {
  if (modelLevels.length === 0) return getStandardProfile;
  const surface = modelLevels[0].temperature;
  const {toGrid} = createGridProjection(surface.grid);
  const readers = modelLevels.map(({temperature, height}) => ({level: height.level, readCelsius: createNodeReader(temperature), readHeight: createNodeReader(height)}));

  return location => {
    const position = toGrid(location);
    if (!isInsideGrid(surface.grid, position)) return getStandardProfile(location);
    const nodeIndex = getNearestNodeIndex(surface.grid, position);
    const surfacePressure = surface.surfacePascals[nodeIndex] / PASCALS_PER_HECTOPASCAL;
    const levels = readers
      .filter(({level}) => level === 'surface' || level < surfacePressure)
      .map(({level, readCelsius, readHeight}) => ({
        pressure: level === 'surface' ? surfacePressure : level,
        height: readHeight(nodeIndex),
        temperature: readCelsius(nodeIndex) + ZERO_CELSIUS_IN_KELVIN,
      }));
    return {source: 'rap', levels: getTroposphere(levels), minSurfaceTemperature: getMinValueNear(surface, position) + ZERO_CELSIUS_IN_KELVIN};
  };
}
