import type {GridValue} from '@skyperch/domain/grids/gridValue';
import type {GridPosition} from '@skyperch/server/grib/gridProjection';

// Radar and lightning grids are mostly empty. Each row is split into segments, and all segments without data share their storage.

/** Codes for cells without a value. */
export const NO_COVERAGE = -32_768;
export const NONE_DETECTED = -32_767;
export const MAX_CODE = 32_767;

const SEGMENT_BITS = 6;
export const SEGMENT_LENGTH = 2 ** SEGMENT_BITS;

const NONE_DETECTED_OFFSET = 0;
const NO_COVERAGE_OFFSET = SEGMENT_LENGTH;
const FIRST_DATA_OFFSET = 2 * SEGMENT_LENGTH;

export interface SparseGrid {
  width: number;
  height: number;
  /** A cell's value is its code times this. */
  precision: number;
  segmentsPerRow: number;
  /** The index in `codes` of each segment's first cell. */
  segmentOffsets: Int32Array;
  codes: Int16Array;
}

function getSegmentIndex(grid: SparseGrid, column: number, row: number): number {
  return row * grid.segmentsPerRow + (column >> SEGMENT_BITS);
}

/** `column` and `row` are integers. A cell outside the grid has no coverage. */
export function getCode(grid: SparseGrid, column: number, row: number): number {
  if (!(column >= 0 && column < grid.width && row >= 0 && row < grid.height)) return NO_COVERAGE;
  return grid.codes[grid.segmentOffsets[getSegmentIndex(grid, column, row)] + (column & (SEGMENT_LENGTH - 1))];
}

/** Calls `visit` for each cell with a code of `minCode` or more, in the segments that overlap the rectangle from `first` to `last`. */
export function visitCells(grid: SparseGrid, first: GridPosition, last: GridPosition, minCode: number, visit: (position: GridPosition, code: number) => void): void {
  const {codes, segmentOffsets} = grid;
  for (let row = first.row; row <= last.row; row++) {
    for (let column = first.column - (first.column % SEGMENT_LENGTH); column <= last.column; column += SEGMENT_LENGTH) {
      const offset = segmentOffsets[getSegmentIndex(grid, column, row)];
      if (offset < FIRST_DATA_OFFSET) continue;
      for (let index = 0; index < SEGMENT_LENGTH; index++) if (codes[offset + index] >= minCode) visit({column: column + index, row}, codes[offset + index]);
    }
  }
}

export function readNearestCell(grid: SparseGrid, position: GridPosition | null): Pick<GridValue, 'value' | 'reason'> {
  const code = position ? getCode(grid, Math.round(position.column), Math.round(position.row)) : NO_COVERAGE;
  if (code === NO_COVERAGE) return {value: null, reason: 'no-coverage'};
  return code === NONE_DETECTED ? {value: null, reason: 'none-detected'} : {value: Number((code * grid.precision).toFixed(2))};
}

/** Starts with `NONE_DETECTED` in every cell. */
export class SparseGridBuilder {
  readonly grid: SparseGrid;
  private usedLength = FIRST_DATA_OFFSET;

  constructor(width: number, height: number, precision: number) {
    const segmentsPerRow = Math.ceil(width / SEGMENT_LENGTH);
    const codes = new Int16Array(FIRST_DATA_OFFSET).fill(NONE_DETECTED, NONE_DETECTED_OFFSET).fill(NO_COVERAGE, NO_COVERAGE_OFFSET);
    this.grid = {width, height, precision, segmentsPerRow, segmentOffsets: new Int32Array(segmentsPerRow * height), codes};
  }

  /** Sets every cell of the segment that contains the cell to `NO_COVERAGE`. */
  markSegmentUncovered(column: number, row: number): void {
    this.grid.segmentOffsets[getSegmentIndex(this.grid, column, row)] = NO_COVERAGE_OFFSET;
  }

  setCode(column: number, row: number, code: number): void {
    const segmentIndex = getSegmentIndex(this.grid, column, row);
    if (this.grid.segmentOffsets[segmentIndex] < FIRST_DATA_OFFSET) this.unshareSegment(segmentIndex);
    this.grid.codes[this.grid.segmentOffsets[segmentIndex] + (column & (SEGMENT_LENGTH - 1))] = code;
  }

  /** Returns a copy in shared memory, which passes between threads without being copied again. */
  build(): SparseGrid {
    const segmentOffsets = new Int32Array(new SharedArrayBuffer(this.grid.segmentOffsets.byteLength));
    segmentOffsets.set(this.grid.segmentOffsets);
    const codes = new Int16Array(new SharedArrayBuffer(this.usedLength * Int16Array.BYTES_PER_ELEMENT));
    codes.set(this.grid.codes.subarray(0, this.usedLength));
    return {...this.grid, segmentOffsets, codes};
  }

  private unshareSegment(segmentIndex: number): void {
    const {grid} = this;
    if (this.usedLength === grid.codes.length) {
      const largerCodes = new Int16Array(2 * grid.codes.length);
      largerCodes.set(grid.codes);
      grid.codes = largerCodes;
    }
    grid.codes.fill(grid.codes[grid.segmentOffsets[segmentIndex]], this.usedLength, this.usedLength + SEGMENT_LENGTH);
    grid.segmentOffsets[segmentIndex] = this.usedLength;
    this.usedLength += SEGMENT_LENGTH;
  }
}
