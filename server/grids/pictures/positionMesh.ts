import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {GridPosition} from '@skyperch/server/grib/gridProjection';
import type {Block} from '@skyperch/server/render/sampling/block';
import {Mesh} from '@skyperch/server/render/sampling/mesh';
import {pixelToGround} from '@skyperch/server/render/viewGrid';

/** The source grid's column (quantity 0) and row (quantity 1) under each pixel of `block`. */
export function createPositionMesh(block: Block, toGrid: (point: LatLon) => GridPosition | null): Mesh {
  return new Mesh(block, (column, row) => {
    const point = pixelToGround(block.grid, column, row);
    const position = point && toGrid(point);
    return position && [position.column, position.row];
  });
}
