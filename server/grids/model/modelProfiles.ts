import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createGridProjection, type GridPosition} from '@skyperch/server/grib/gridProjection';
import {createNodeReader, interpolateNodes, isInsideGrid} from '@skyperch/server/grids/model/modelField';
import type {Forecast} from '@skyperch/server/grids/model/modelReader';
import type {ModelQuantity} from '@skyperch/server/grids/model/quantities';
import type {ModelLevel} from '@skyperch/server/grids/model/storedFields';

/** The ground first, then every isobaric level above it. */
export type ModelProfile<Quantity extends ModelQuantity> = Record<Quantity | 'pressure', number>[];

type Sampler<Value> = (position: GridPosition) => Value;

async function createQuantitySampler(forecast: Forecast, quantity: ModelQuantity, level: ModelLevel): Promise<Sampler<number>> {
  if (quantity === 'pressure' && level !== 'surface') return () => level;
  // The model stores no vertical velocity at the ground.
  if (quantity === 'vertical-velocity' && level === 'surface') return () => 0;
  const field = await forecast.readField(quantity, level);
  const readNode = createNodeReader(field);
  return position => interpolateNodes(field.grid, readNode, position);
}

async function createLevelSampler<Quantity extends ModelQuantity>(forecast: Forecast, quantities: Quantity[], level: ModelLevel): Promise<Sampler<Record<Quantity, number>>> {
  const samplers = await Promise.all(quantities.map(quantity => createQuantitySampler(forecast, quantity, level)));
  return position => Object.fromEntries(quantities.map((quantity, index) => [quantity, samplers[index](position)])) as Record<Quantity, number>;
}

/** Returns one bilinearly interpolated profile for each of `points`, or null for a point outside the model. */
export async function readProfiles<Quantity extends ModelQuantity>(
  forecast: Forecast,
  points: LatLon[],
  quantities: readonly Quantity[],
  pressureLevels: number[] = forecast.pressureLevels,
): Promise<(ModelProfile<Quantity> | null)[]> {
  const levels: ModelLevel[] = ['surface', ...pressureLevels];
  const samplers = await Promise.all(levels.map(level => createLevelSampler(forecast, ['pressure', ...quantities], level)));
  const {grid} = await forecast.readField('pressure', 'surface');
  return points.map(createGridProjection(grid).toGrid).map(position => {
    if (!isInsideGrid(grid, position)) return null;
    const [ground, ...isobaricLevels] = samplers.map(sample => sample(position));
    return [ground, ...isobaricLevels.filter(level => level.pressure < ground.pressure)];
  });
}
