import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import type {GribGrid, LambertGrid, LatLonGrid} from '@skyperch/server/grib/gridDefinition';

/** Fractional grid coordinates. Nodes lie at whole numbers, and the first stored node is at 0, 0. */
export interface GridPosition {
  column: number;
  row: number;
}

export interface GridProjection {
  /** The result may lie outside the grid. */
  toGrid: (point: LatLon) => GridPosition;
  toGround: (position: GridPosition) => LatLon;
}

function createLatLonProjection({firstPoint, columnStep, rowStep, width}: LatLonGrid): GridProjection {
  // Wrapping about the grid's center keeps columns continuous on both sides of the grid.
  const halfSpan = (columnStep * (width - 1)) / 2;
  return {
    toGrid: ({lat, lon}) => ({column: (wrapLongitude(lon - firstPoint.lon - halfSpan) + halfSpan) / columnStep, row: (lat - firstPoint.lat) / rowStep}),
    toGround: ({column, row}) => ({lat: firstPoint.lat + row * rowStep, lon: wrapLongitude(firstPoint.lon + column * columnStep)}),
  };
}

// Lambert conformal conic on a sphere: Snyder, Map Projections: A Working Manual, chapter 15.

function getConformalTangent(latitude: number): number {
  return Math.tan(Math.PI / 4 + (latitude * RADIANS_PER_DEGREE) / 2);
}

function getParallelRadius({earthRadius}: LambertGrid, latitude: number): number {
  return earthRadius * Math.cos(latitude * RADIANS_PER_DEGREE);
}

function getConeConstant(grid: LambertGrid): number {
  const [first, second] = grid.standardParallels;
  if (first === second) return Math.sin(first * RADIANS_PER_DEGREE);
  return Math.log(getParallelRadius(grid, first) / getParallelRadius(grid, second)) / Math.log(getConformalTangent(second) / getConformalTangent(first));
}

/** The projected distance in meters from the cone's apex to `latitude`. */
function getApexDistance(grid: LambertGrid, latitude: number): number {
  const cone = getConeConstant(grid);
  const [standardParallel] = grid.standardParallels;
  return (getParallelRadius(grid, standardParallel) / cone) * (getConformalTangent(standardParallel) / getConformalTangent(latitude)) ** cone;
}

/** Projected distance divided by true distance at `latitude`. */
export function getMapFactor(grid: LambertGrid, latitude: number): number {
  return (getConeConstant(grid) * getApexDistance(grid, latitude)) / getParallelRadius(grid, latitude);
}

/** The clockwise angle in radians from true north to the grid's y axis at `longitude`. */
export function getConvergenceAngle(grid: LambertGrid, longitude: number): number {
  return getConeConstant(grid) * wrapLongitude(longitude - grid.centralLongitude) * RADIANS_PER_DEGREE;
}

/** Meters from the cone's apex. */
function projectLambert(grid: LambertGrid, {lat, lon}: LatLon): {x: number; y: number} {
  const distance = getApexDistance(grid, lat);
  const angle = getConvergenceAngle(grid, lon);
  return {x: distance * Math.sin(angle), y: -distance * Math.cos(angle)};
}

function createLambertProjection(grid: LambertGrid): GridProjection {
  const cone = getConeConstant(grid);
  const equatorDistance = getApexDistance(grid, 0);
  const origin = projectLambert(grid, grid.firstPoint);
  return {
    toGrid: point => {
      const {x, y} = projectLambert(grid, point);
      return {column: (x - origin.x) / grid.columnStep, row: (y - origin.y) / grid.rowStep};
    },
    toGround: ({column, row}) => {
      const x = origin.x + column * grid.columnStep;
      const y = origin.y + row * grid.rowStep;
      return {
        lat: (2 * Math.atan((equatorDistance / Math.sqrt(x * x + y * y)) ** (1 / cone))) / RADIANS_PER_DEGREE - 90,
        lon: wrapLongitude(grid.centralLongitude + Math.atan2(x, -y) / cone / RADIANS_PER_DEGREE),
      };
    },
  };
}

export function createGridProjection(grid: GribGrid): GridProjection {
  return grid.kind === 'lambert' ? createLambertProjection(grid) : createLatLonProjection(grid);
}
