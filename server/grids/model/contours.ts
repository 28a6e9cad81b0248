import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {createGridProjection, type GridPosition} from '@skyperch/server/grib/gridProjection';
import {computeNodeValues, isBelowGround, type ModelField} from '@skyperch/server/grids/model/modelField';
import {findNodeWindow, type NodeWindow} from '@skyperch/server/grids/model/nodeWindow';
import {simplify} from '@turf/simplify';
import {contours} from 'd3-contour';
import type {Position} from 'geojson';

/** Shorter lines are specks of noise. */
const MIN_VERTEX_COUNT = 8;
/** In cells of the subsampled grid. */
const SIMPLIFY_TOLERANCE = 0.04;
const MAX_THRESHOLD_COUNT = 100;

interface ContourRequest {
  field: ModelField;
  interval: number;
  bbox?: Bbox;
  maxNodeCount: number;
}

export interface Contour {
  value: number;
  /** Longitude and latitude pairs. */
  lines: Position[][];
}

/** Samples the window's nodes through a triangular filter, which removes the detail that the stride cannot resolve. */
function sampleSmoothed(field: ModelField, {columns, rows, stride}: NodeWindow): number[] {
  const {width, height} = field.grid;
  const values = computeNodeValues(field);

  function getWeightedMean(centerColumn: number, centerRow: number): number {
    // The kernel stays symmetric near the grid's edge, so that it does not bend the lines there.
    const columnRadius = Math.min(stride, centerColumn, width - 1 - centerColumn);
    const rowRadius = Math.min(stride, centerRow, height - 1 - centerRow);
    let sum = 0;
    let totalWeight = 0;
    for (let rowOffset = -rowRadius; rowOffset <= rowRadius; rowOffset++) {
      for (let columnOffset = -columnRadius; columnOffset <= columnRadius; columnOffset++) {
        const weight = (stride + 1 - Math.abs(rowOffset)) * (stride + 1 - Math.abs(columnOffset));
        sum += weight * values[(centerRow + rowOffset) * width + centerColumn + columnOffset];
        totalWeight += weight;
      }
    }
    return sum / totalWeight;
  }
  return rows.flatMap(row => columns.map(column => getWeightedMean(column, row)));
}

function listThresholds(values: number[], interval: number, {quantity}: ModelField): number[] {
  const finiteValues = values.filter(Number.isFinite);
  const firstStep = Math.ceil(finiteValues.reduce((min, value) => Math.min(min, value), Infinity) / interval);
  const lastStep = Math.floor(finiteValues.reduce((max, value) => Math.max(max, value), -Infinity) / interval);
  const thresholds = Array.from({length: Math.min(lastStep - firstStep + 1, MAX_THRESHOLD_COUNT)}, (_, index) => (firstStep + index) * interval);
  // Other quantities hover about zero over wide areas, where that contour would trace noise.
  const hasZeroContour = quantity === 'temperature' || quantity === 'dewpoint' || quantity === 'height';
  return thresholds.filter(threshold => hasZeroContour || threshold !== 0);
}

/** Splits `ring` into its runs of vertices that satisfy `isVisible`. */
function splitRing(ring: Position[], isVisible: (vertex: Position) => boolean): Position[][] {
  const lines: Position[][] = [[]];
  for (const vertex of ring) {
    if (isVisible(vertex)) lines[lines.length - 1].push(vertex);
    else lines.push([]);
  }
  return lines.filter(line => line.length >= MIN_VERTEX_COUNT);
}

/** A worker task. Lines end at the edge of the window and where the level is below ground. */
export function traceContours({field, interval, bbox, maxNodeCount}: ContourRequest): Contour[] {
  const window = findNodeWindow(field.grid, bbox, maxNodeCount);
  const {columns, rows, stride} = window;
  const values = sampleSmoothed(field, window);
  const {toGround} = createGridProjection(field.grid);
  // Two decimals are about 1 km, which shows as kinks in a local view.
  const decimals = stride === 1 ? 3 : 2;

  // d3-contour puts value i at coordinate i + 0.5, and closes its rings along the border outside the outermost values.
  const toGridPosition = ([x, y]: Position): GridPosition => ({column: columns[0] + (x - 0.5) * stride, row: rows[0] + (y - 0.5) * stride});
  const isInsideBorder = ([x, y]: Position): boolean => x > 0 && x < columns.length && y > 0 && y < rows.length;
  const isVisible = (vertex: Position): boolean => isInsideBorder(vertex) && !isBelowGround(field, toGridPosition(vertex));

  function toCoordinates(line: Position[]): Position[] {
    const {coordinates} = simplify({type: 'LineString', coordinates: line}, {tolerance: SIMPLIFY_TOLERANCE});
    return coordinates.map(vertex => toGround(toGridPosition(vertex))).map(({lat, lon}) => [Number(lon.toFixed(decimals)), Number(lat.toFixed(decimals))]);
  }

  const generator = contours().size([columns.length, rows.length]);
  return listThresholds(values, interval, field)
    .map(value => {
      const rings = generator.contour(values, value).coordinates.flat();
      return {value, lines: rings.flatMap(ring => splitRing(ring, isVisible)).map(toCoordinates)};
    })
    .filter(contour => contour.lines.length > 0);
}
