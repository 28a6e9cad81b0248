import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp} from '@skyperch/domain/numbers';
import type {GridPosition} from '@skyperch/server/grib/gridProjection';
import {createColorLookup, LOOKUP_OFFSET} from '@skyperch/server/grids/pictures/colorLookup';
import type {PaintTarget} from '@skyperch/server/grids/pictures/pictureProvider';
import {createPositionMesh} from '@skyperch/server/grids/pictures/positionMesh';
import {getCode, hasDataInSegment, NONE_DETECTED, SEGMENT_LENGTH, type SparseGrid} from '@skyperch/server/grids/pictures/sparseGrid';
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

/** Calls `visit` for each cell under `mesh` whose code is at least `minCode`. */
function visitCells(grid: SparseGrid, mesh: Mesh, minCode: number, visit: (position: GridPosition, code: number) => void): void {
  const [firstColumn, lastColumn] = mesh.getRange(0).map(column => clamp(Math.round(column), 0, grid.width - 1));
  const [firstRow, lastRow] = mesh.getRange(1).map(row => clamp(Math.round(row), 0, grid.height - 1));
  for (let row = firstRow; row <= lastRow; row++) {
    for (let segmentStart = firstColumn - (firstColumn % SEGMENT_LENGTH); segmentStart <= lastColumn; segmentStart += SEGMENT_LENGTH) {
      if (!hasDataInSegment(grid, segmentStart, row)) continue;
      for (let column = segmentStart; column < segmentStart + SEGMENT_LENGTH; column++) {
        const code = getCode(grid, column, row);
        if (code >= minCode) visit({column, row}, code);
      }
    }
  }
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
  visitCells(grid, mesh, Math.round(style.reductionThreshold / grid.precision), (position, code) => {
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
