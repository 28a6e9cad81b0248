import type {PixelBox} from '@skyperch/domain/frames';
import type {Padding} from '@skyperch/map/messages/state';

interface Size {
  width: number;
  height: number;
}

/** Returns each pane's box in row-major order. Panes divide the area inside `padding` equally, and two panes split the longer side. */
export function paneBoxes(count: number, {width, height}: Size, padding: Padding): PixelBox[] {
  const freeWidth = width - padding.left - padding.right;
  const freeHeight = height - padding.top - padding.bottom;
  const hasColumns = count > 2 || (count === 2 && width > height);
  const hasRows = count > 2 || (count === 2 && !hasColumns);
  const columnEdges = hasColumns ? [0, Math.round(padding.left + freeWidth / 2), width] : [0, width];
  const rowEdges = hasRows ? [0, Math.round(padding.top + freeHeight / 2), height] : [0, height];
  return rowEdges
    .slice(0, -1)
    .flatMap((top, row) => columnEdges.slice(0, -1).map((left, column) => ({left, top, width: columnEdges[column + 1] - left, height: rowEdges[row + 1] - top})))
    .slice(0, count);
}
