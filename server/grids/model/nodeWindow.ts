import {bboxWidth, type Bbox} from '@skyperch/domain/geo/coordinates';
import {clamp, createRange, interpolate} from '@skyperch/domain/numbers';
import type {LambertGrid} from '@skyperch/server/grib/gridDefinition';
import {createGridProjection, type GridPosition} from '@skyperch/server/grib/gridProjection';

const SAMPLE_FRACTIONS = createRange(0, 1, 1 / 16);
/** Lets contours run past the edge of the box. */
const MARGIN_NODES = 4;

/** Every `stride`-th column and row of a rectangle of nodes. */
export interface NodeWindow {
  columns: number[];
  rows: number[];
  stride: number;
}

function sampleBoxPositions(grid: LambertGrid, bbox: Bbox): GridPosition[] {
  const [west, south, , north] = bbox;
  const {toGrid} = createGridProjection(grid);
  return SAMPLE_FRACTIONS.flatMap(x => SAMPLE_FRACTIONS.map(y => toGrid({lat: interpolate(south, north, y), lon: west + x * bboxWidth(bbox)})));
}

function listNodeIndices(nodeCount: number, coordinates: number[] = [0, nodeCount]): number[] {
  // The South Pole projects to infinity.
  const finiteCoordinates = coordinates.filter(Number.isFinite);
  const start = clamp(Math.floor(Math.min(...finiteCoordinates)) - MARGIN_NODES, 0, nodeCount);
  const end = clamp(Math.ceil(Math.max(...finiteCoordinates)) + MARGIN_NODES, start, nodeCount);
  return createRange(start, end - 1, 1);
}

/** The nodes around `bbox`, subsampled to about `maxNodeCount` or fewer. */
export function findNodeWindow(grid: LambertGrid, bbox: Bbox | undefined, maxNodeCount: number): NodeWindow {
  const positions = bbox && sampleBoxPositions(grid, bbox);
  const columns = listNodeIndices(
    grid.width,
    positions?.map(({column}) => column),
  );
  const rows = listNodeIndices(
    grid.height,
    positions?.map(({row}) => row),
  );
  const stride = Math.max(Math.ceil(Math.sqrt((columns.length * rows.length) / maxNodeCount)), 1);
  return {columns: columns.filter(column => column % stride === 0), rows: rows.filter(row => row % stride === 0), stride};
}
