import {CROSS_SECTION_VARIABLES, crossSectionSchema, crossSectionVariableSchema, type CrossSection, type CrossSectionVariable} from '@skyperch/domain/analysis/crossSection';
import {ApiError} from '@skyperch/domain/errors';
import {positionListSchema, type LatLon} from '@skyperch/domain/geo/coordinates';
import {getDistanceKm, listPointsAlong} from '@skyperch/domain/geo/greatCircle';
import {clamp, roundTo} from '@skyperch/domain/numbers';
import {getEquivalentPotentialTemperature, getPotentialTemperature} from '@skyperch/domain/thermodynamics/adiabats';
import {instantSchema, type Clock} from '@skyperch/domain/time';
import {getForecastTimes, requireModelTime, requireProfiles} from '@skyperch/server/analysis/modelQueries';
import type {Forecast, ModelReader} from '@skyperch/server/grids/model/modelReader';
import type {ModelQuantity} from '@skyperch/server/grids/model/quantities';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import {idParameter} from '@skyperch/server/imagery/queries';
import {z} from 'zod';

const MIN_LINE_KM = 1;
const MODEL_GRID_SPACING_KM = 13;
const MIN_COLUMN_COUNT = 21;
const MAX_COLUMN_COUNT = 121;

interface VariableSource {
  quantities: ModelQuantity[];
  getValue: (level: Record<ModelQuantity, number>) => number;
}

function getVariableSource(variable: CrossSectionVariable): VariableSource {
  switch (variable) {
    case 'theta':
      return {quantities: ['temperature'], getValue: level => getPotentialTemperature(level.pressure, level.temperature)};
    case 'theta-e':
      return {quantities: ['temperature', 'dewpoint'], getValue: getEquivalentPotentialTemperature};
    default:
      return {quantities: [variable], getValue: level => level[variable]};
  }
}

function listColumnPositions([start, end]: LatLon[]): LatLon[] {
  const lengthKm = getDistanceKm(start, end);
  if (lengthKm < MIN_LINE_KM) throw new ApiError('invalid_request', `The ends of the line must be at least ${MIN_LINE_KM} km apart.`);
  return listPointsAlong(start, end, clamp(Math.ceil(lengthKm / MODEL_GRID_SPACING_KM) + 1, MIN_COLUMN_COUNT, MAX_COLUMN_COUNT));
}

async function readCrossSection(forecast: Forecast, positions: LatLon[], variable: CrossSectionVariable): Promise<CrossSection> {
  const {decimals, colorTable} = CROSS_SECTION_VARIABLES[variable];
  const {quantities, getValue} = getVariableSource(variable);
  const profiles = await requireProfiles(forecast, positions, quantities);
  const valuesByPressure = profiles.map(profile => new Map(profile.slice(1).map(level => [level.pressure, roundTo(getValue(level), decimals)])));
  return {
    ...getForecastTimes(forecast),
    variable,
    unit: colorTable.unit,
    positions: positions.map(({lat, lon}) => ({lat: roundTo(lat, 3), lon: roundTo(lon, 3)})),
    distances: positions.map(position => roundTo(getDistanceKm(positions[0], position), 2)),
    pressures: forecast.pressureLevels,
    values: forecast.pressureLevels.map(pressure => valuesByPressure.map(column => column.get(pressure) ?? null)),
    // Rounded up, so that every level with a value has a lower pressure than the ground.
    groundPressures: profiles.map(([ground]) => Math.ceil(ground.pressure * 10) / 10),
    groundValues: profiles.map(([ground]) => roundTo(getValue(ground), decimals)),
  };
}

export function addCrossSectionRoute(api: Api, model: ModelReader, clock: Clock): void {
  const querystring = z.object({
    line: positionListSchema.refine(positions => positions.length === 2, 'expected four numbers: lat,lon,lat,lon'),
    variable: idParameter.pipe(crossSectionVariableSchema),
    time: instantSchema.optional(),
  });
  const schema = {summary: 'A model variable by pressure along a great circle (Pro)', querystring, response: {200: crossSectionSchema}};

  api.get('/xsection', {schema, onRequest: requirePro}, ({query}) => {
    const positions = listColumnPositions(query.line);
    return model.readForecast(requireModelTime(query.time, clock), forecast => readCrossSection(forecast, positions, query.variable));
  });
}
