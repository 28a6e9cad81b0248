import {interpolate} from '@skyperch/domain/numbers';
import type {LambertGrid} from '@skyperch/server/grib/gridDefinition';
import type {GridPosition} from '@skyperch/server/grib/gridProjection';
import {QUANTITIES, type ModelQuantity, type NodeReader} from '@skyperch/server/grids/model/quantities';
import {PASCALS_PER_HECTOPASCAL, type ModelLevel} from '@skyperch/server/grids/model/storedFields';

/** The stored fields from which one quantity derives at one level. It is structured-cloneable. */
export interface ModelField {
  quantity: ModelQuantity;
  level: ModelLevel;
  grid: LambertGrid;
  inputs: Float32Array[];
  surfacePascals: Float32Array;
}

/** Does not mask nodes below ground, where the model holds extrapolated values. */
export function createNodeReader({quantity, inputs, grid}: ModelField): NodeReader {
  return QUANTITIES[quantity].createReader(inputs, grid);
}

export function computeNodeValues(field: ModelField): Float32Array {
  const readNode = createNodeReader(field);
  return new Float32Array(field.grid.width * field.grid.height).map((_, index) => readNode(index));
}

/** False outside the grid. */
export function isBelowGround({level, grid, surfacePascals}: ModelField, position: GridPosition): boolean {
  return level !== 'surface' && level * PASCALS_PER_HECTOPASCAL > interpolateNodes(grid, index => surfacePascals[index], position);
}

export function isInsideGrid({width, height}: LambertGrid, {column, row}: GridPosition): boolean {
  return column >= 0 && column <= width - 1 && row >= 0 && row <= height - 1;
}

/** `position` must be inside the grid. */
export function getNearestNodeIndex({width}: LambertGrid, position: GridPosition): number {
  return Math.round(position.row) * width + Math.round(position.column);
}

/** Interpolates bilinearly. Returns NaN outside the grid. */
export function interpolateNodes(grid: LambertGrid, readNode: NodeReader, position: GridPosition): number {
  if (!isInsideGrid(grid, position)) return NaN;
  const column = Math.min(Math.floor(position.column), grid.width - 2);
  const row = Math.min(Math.floor(position.row), grid.height - 2);
  const index = row * grid.width + column;
  const firstRowValue = interpolate(readNode(index), readNode(index + 1), position.column - column);
  const secondRowValue = interpolate(readNode(index + grid.width), readNode(index + grid.width + 1), position.column - column);
  return interpolate(firstRowValue, secondRowValue, position.row - row);
}
