import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import type {LambertGrid} from '@skyperch/server/grib/gridDefinition';
import {createGridProjection, getConvergenceAngle, getMapFactor} from '@skyperch/server/grib/gridProjection';
import {LRUCache} from 'lru-cache';

/** In radians per second. */
const EARTH_ROTATION_RATE = 7.2921e-5;

/** One entry for each node. */
interface GridGeometry {
  convergenceAngles: Float32Array;
  mapFactors: Float32Array;
  coriolisParameters: Float32Array;
}

function computeGeometry(grid: LambertGrid): GridGeometry {
  const {toGround} = createGridProjection(grid);
  const nodeCount = grid.width * grid.height;
  const geometry = {convergenceAngles: new Float32Array(nodeCount), mapFactors: new Float32Array(nodeCount), coriolisParameters: new Float32Array(nodeCount)};
  for (let index = 0; index < nodeCount; index++) {
    const {lat, lon} = toGround({column: index % grid.width, row: Math.floor(index / grid.width)});
    geometry.convergenceAngles[index] = getConvergenceAngle(grid, lon);
    geometry.mapFactors[index] = getMapFactor(grid, lat);
    geometry.coriolisParameters[index] = 2 * EARTH_ROTATION_RATE * Math.sin(lat * RADIANS_PER_DEGREE);
  }
  return geometry;
}

const geometryCache = new LRUCache<string, GridGeometry, LambertGrid>({max: 2, memoMethod: (_key, _stale, {context}) => computeGeometry(context)});

export function getGridGeometry(grid: LambertGrid): GridGeometry {
  return geometryCache.memo(JSON.stringify(grid), {context: grid});
}
