import type {GridUnit} from '@skyperch/domain/grids/gridValue';
import {FLASH_AREA_TABLE, FLASH_DENSITY_TABLE} from '@skyperch/domain/grids/observationColors';
import {FLASH_LIFETIME} from '@skyperch/domain/overlays/featureBatches';
import {CELLS_PER_SIDE, createCellProjection, type CellPlacement} from '@skyperch/server/grids/lightning/cellGrid';
import type {FileCells} from '@skyperch/server/grids/lightning/readGlmCells';
import {paintSparseGrid, type SparseGridStyle} from '@skyperch/server/grids/pictures/paintSparseGrid';
import type {PaintTarget} from '@skyperch/server/grids/pictures/pictureProvider';
import {getCode, MAX_CODE, NONE_DETECTED, SparseGridBuilder, type SparseGrid} from '@skyperch/server/grids/pictures/sparseGrid';

/** The largest area that a file can state. A cell lit only by flashes without an area takes this value. */
const MAX_FLASH_AREA_KM2 = 10_000;

export type LightningLayerId = 'lightning-density' | 'lightning-min-area';

interface LightningLayer extends SparseGridStyle {
  unit: GridUnit;
  getPrecision: (duration: number) => number;
  /** Merges entry `index` of `cells` into a cell's code, which is undefined until a flash has lit the cell. */
  accumulate: (cells: FileCells, index: number, code?: number) => number;
}

export const LIGHTNING_LAYERS: Record<LightningLayerId, LightningLayer> = {
  'lightning-density': {
    unit: 'flashes/5 min',
    // Codes are flash counts, so this scales a longer window to five minutes.
    getPrecision: duration => FLASH_LIFETIME / duration,
    accumulate: ({flashCounts}, index, code = 0) => Math.min(code + flashCounts[index], MAX_CODE),
    colorTable: FLASH_DENSITY_TABLE,
    reduction: 'maximum',
    reductionThreshold: 0,
  },
  'lightning-min-area': {
    unit: 'km²',
    getPrecision: () => 1,
    accumulate: ({minAreasKm2}, index, code = MAX_FLASH_AREA_KM2) => Math.min(code, Math.round(minAreasKm2[index])),
    colorTable: FLASH_AREA_TABLE,
    reduction: 'minimum',
    reductionThreshold: 0,
  },
};

/** A worker task. `files` spans `duration` milliseconds. */
export function buildLightningGrid({layerId, files, duration}: {layerId: LightningLayerId; files: FileCells[]; duration: number}): SparseGrid {
  const {getPrecision, accumulate} = LIGHTNING_LAYERS[layerId];
  const builder = new SparseGridBuilder(CELLS_PER_SIDE, CELLS_PER_SIDE, getPrecision(duration));
  for (const cells of files) {
    cells.cellIndices.forEach((cellIndex, index) => {
      const column = cellIndex % CELLS_PER_SIDE;
      const row = Math.floor(cellIndex / CELLS_PER_SIDE);
      const code = getCode(builder.grid, column, row);
      builder.setCode(column, row, accumulate(cells, index, code === NONE_DETECTED ? undefined : code));
    });
  }
  return builder.build();
}

/** A worker task. */
export function paintLightning({layerId, grid, placement, target}: {layerId: LightningLayerId; grid: SparseGrid; placement: CellPlacement; target: PaintTarget}): void {
  paintSparseGrid(target, grid, createCellProjection(placement), LIGHTNING_LAYERS[layerId]);
}
