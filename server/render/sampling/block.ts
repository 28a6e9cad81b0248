import type {PixelBox} from '@skyperch/domain/frames';
import type {ViewGrid} from '@skyperch/server/render/viewGrid';

/** The part of a picture that one task paints. */
export interface Block extends PixelBox {
  grid: ViewGrid;
}

/** One number for each pixel of a block's row, counted from the block's top. The array is lent until the next call. */
export type RowReader = (row: number) => Float32Array;

/** Works out each row once, however many painters ask for it. */
export function computedRows({width}: Block, fillRow: (row: number, values: Float32Array) => void): RowReader {
  const values = new Float32Array(width);
  let heldRow = -1;
  return row => {
    if (row !== heldRow) fillRow(row, values);
    heldRow = row;
    return values;
  };
}
