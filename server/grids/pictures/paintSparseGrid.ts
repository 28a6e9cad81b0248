import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp} from '@skyperch/domain/numbers';
import type {GridPosition} from '@skyperch/server/grib/gridProjection';
import {createColorLookup, LOOKUP_OFFSET} from '@skyperch/server/grids/pictures/colorLookup';
import type {PaintTarget} from '@skyperch/server/grids/pictures/pictureProvider';
import {createPositionMesh} from '@skyperch/server/grids/pictures/positionMesh';
import {getCode, NONE_DETECTED, visitCells, type SparseGrid} from '@skyperch/server/grids/pictures/sparseGrid';
import {paintOnCanvas} from '@skyperch/server/render/canvas';
import type {Block} from '@skyperch/server/render/sampling/block';
import type {Mesh} from '@skyperch/server/render/sampling/mesh';
import {groundToPixel} from '@skyperch/server/render/viewGrid';

/** Both conversions return null where the grid has no ground position. */
export interface CellProjection {
  toGrid: (point: LatLon) => GridPosition | null;
  toGround: (position: GridPosition) => LatLon | null;
}

export interface SparseGridStyle {
  colorTable: ColorTable;
  /** Which value a pixel takes when it covers several cells. */
  reduction: 'maximum' | 'minimum';
  /** Only cells from this value up take part in the reduction. Others show only where they are nearest to a pixel's center. */
  reductionThreshold: number;
}

function sampleRow(grid: SparseGrid, columns: Float32Array, rows: Float32Array, codes: Int16Array): void {
  for (let index = 0; index < codes.length; index++) {
    const column = columns[index];
    codes[index] = Number.isNaN(column) ? NONE_DETECTED : getCode(grid, Math.floor(column + 0.5) | 0, Math.floor(rows[index] + 0.5) | 0);
  }
}

function sampleNearestCells(grid: SparseGrid, {width, height}: Block, mesh: Mesh): Int16Array {
  const pixelCodes = new Int16Array(width * height);
  const [readColumns, readRows] = [mesh.createReader(0), mesh.createReader(1)];
  for (let row = 0; row < height; row++) sampleRow(grid, readColumns(row), readRows(row), pixelCodes.subarray(row * width, (row + 1) * width));
  return pixelCodes;
}

/** The first and last corner of the cells under `mesh`. The margin covers the outer halves of the block's edge pixels. */
function findCellBounds(grid: SparseGrid, block: Block, mesh: Mesh): [GridPosition, GridPosition] {
  const [columns, rows] = [grid.width, grid.height].map((cellCount, quantity) => {
    const [min, max] = mesh.getRange(quantity);
    const margin = Math.max((max - min) / Math.min(block.width, block.height), 1);
    return [min - margin, max + margin].map(coordinate => clamp(Math.round(coordinate), 0, cellCount - 1));
  });
  return [
    {column: columns[0], row: rows[0]},
    {column: columns[1], row: rows[1]},
  ];
}

/** Undefined outside `block`. */
function findPixelIndex(block: Block, point: LatLon | null): number | undefined {
  const pixel = point && groundToPixel(block.grid, point);
  if (!pixel) return undefined;
  const column = Math.floor(pixel.x) - block.left;
  const row = Math.floor(pixel.y) - block.top;
  return column >= 0 && column < block.width && row >= 0 && row < block.height ? row * block.width + column : undefined;
}

/** Each pixel samples its nearest cell. Significant cells are then projected onto their pixels, so that none is lost when the grid shrinks. */
export function paintSparseGrid({canvas, block}: PaintTarget, grid: SparseGrid, projection: CellProjection, style: SparseGridStyle): void {
  const mesh = createPositionMesh(block, projection.toGrid);
  const pixelCodes = sampleNearestCells(grid, block, mesh);
  const reduce = style.reduction === 'maximum' ? Math.max : Math.min;
  visitCells(grid, ...findCellBounds(grid, block, mesh), Math.round(style.reductionThreshold / grid.precision), (position, code) => {
    const index = findPixelIndex(block, projection.toGround(position));
    if (index !== undefined) pixelCodes[index] = pixelCodes[index] <= NONE_DETECTED ? code : reduce(pixelCodes[index], code);
  });

  const lookup = createColorLookup(style.colorTable, grid.precision);
  const colors = new Int32Array(block.width);
  paintOnCanvas(canvas, block, row => {
    for (let column = 0; column < colors.length; column++) colors[column] = lookup[LOOKUP_OFFSET + pixelCodes[row * colors.length + column]];
    return colors;
  });
}
