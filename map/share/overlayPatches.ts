import type {PixelBox} from '@skyperch/domain/frames';
import type {OverlayPatch} from '@skyperch/domain/videoExport';
import {createContext, releaseCanvas} from '@skyperch/map/canvas';

const CELL_SIZE = 128;
const WEBP_QUALITY = 0.9;

function listCells({width, height}: ImageData): PixelBox[] {
  const cells: PixelBox[] = [];
  for (let top = 0; top < height; top += CELL_SIZE) {
    for (let left = 0; left < width; left += CELL_SIZE) {
      cells.push({left, top, width: Math.min(CELL_SIZE, width - left), height: Math.min(CELL_SIZE, height - top)});
    }
  }
  return cells;
}

function hasCellChanged(cell: PixelBox, previous: ImageData, current: ImageData): boolean {
  const previousPixels = new Uint32Array(previous.data.buffer);
  const currentPixels = new Uint32Array(current.data.buffer);
  for (let row = cell.top; row < cell.top + cell.height; row++) {
    const start = row * current.width + cell.left;
    for (let index = start; index < start + cell.width; index++) {
      if (previousPixels[index] !== currentPixels[index]) return true;
    }
  }
  return false;
}

function encodeCell(cell: PixelBox, image: ImageData): OverlayPatch {
  const context = createContext(cell.width, cell.height, {willReadFrequently: true});
  context.putImageData(image, -cell.left, -cell.top, cell.left, cell.top, cell.width, cell.height);
  // WebKit cannot encode WebP and returns a PNG, which the server also accepts.
  const dataUrl = context.canvas.toDataURL('image/webp', WEBP_QUALITY);
  releaseCanvas(context.canvas);
  return {left: cell.left, top: cell.top, image: dataUrl.split(',')[1]};
}

/** Encodes only the cells that differ from `previous`, which keeps the upload small when most layers are static. */
export function createOverlayPatches(previous: ImageData, current: ImageData): OverlayPatch[] {
  return listCells(current)
    .filter(cell => hasCellChanged(cell, previous, current))
    .map(cell => encodeCell(cell, current));
}
