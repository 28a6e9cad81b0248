import type {PixelBox} from '@skyperch/domain/frames';

const BYTES_PER_PIXEL = 4;

/** RGBA pixels in row-major order. */
export interface Raster {
  width: number;
  height: number;
  pixels: Buffer;
}

export type PositionedRaster = Raster & PixelBox;

/** Every pixel is transparent black. */
export function createRaster(width: number, height: number): Raster {
  return {width, height, pixels: Buffer.alloc(width * height * BYTES_PER_PIXEL)};
}

/** Overwrites a rectangle of `target`, without blending. `source` must lie inside it. */
export function copyRaster(source: PositionedRaster, target: Raster): void {
  const rowBytes = source.width * BYTES_PER_PIXEL;
  for (let row = 0; row < source.height; row++) {
    const targetOffset = ((source.top + row) * target.width + source.left) * BYTES_PER_PIXEL;
    source.pixels.copy(target.pixels, targetOffset, row * rowBytes, (row + 1) * rowBytes);
  }
}
