import type {ScanAngles} from '@skyperch/domain/geo/fixedGrid';
import type {Satellite} from '@skyperch/domain/satellites';
import type {GridPosition} from '@skyperch/server/grib/gridProjection';
import {createGlmNavigation, createImageryNavigation} from '@skyperch/server/grids/lightning/glmNavigation';
import type {CellProjection} from '@skyperch/server/grids/pictures/paintSparseGrid';

// Lightning is gridded on ABI's 2 km full disk grid, which is regular in scan angles.

export const CELL_RADIANS = 56e-6;
export const CELLS_PER_SIDE = 5424;

const CENTER_INDEX = (CELLS_PER_SIDE - 1) / 2;

/** Determines where cells lie on the map. */
export interface CellPlacement {
  satellite: Satellite;
  time: number;
  parallax: boolean;
}

export function anglesToCell({x, y}: ScanAngles): GridPosition {
  return {column: CENTER_INDEX + x / CELL_RADIANS, row: CENTER_INDEX - y / CELL_RADIANS};
}

export function createCellProjection({satellite, time, parallax}: CellPlacement): CellProjection {
  const {toAngles, toPoint} = parallax ? createGlmNavigation(satellite, time) : createImageryNavigation(satellite);
  return {
    toGrid: point => {
      const angles = toAngles(point);
      return angles && anglesToCell(angles);
    },
    toGround: ({column, row}) => toPoint({x: (column - CENTER_INDEX) * CELL_RADIANS, y: (CENTER_INDEX - row) * CELL_RADIANS}),
  };
}
