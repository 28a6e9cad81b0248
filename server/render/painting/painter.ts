/** Fills one row of a block with packed colors. */
export type RowPainter = (row: number, pixels: Int32Array) => void;

/** Transparent black, for space and missing data. */
export const NO_COLOR = 0;

/** Whole levels from 0 to 255, as the bytes R, G, B, A of a little-endian integer. */
export function packColor(red: number, green: number, blue: number, alpha: number = 255): number {
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

/** Lays one packed color over another, two bytes to each multiplication. */
export function mixColors(under: number, over: number, opacity: number): number {
  const weight = (opacity * 256) | 0;
  const redBlue = Math.imul(under & 0xff00ff, 256 - weight) + Math.imul(over & 0xff00ff, weight);
  const greenAlpha = Math.imul((under >> 8) & 0xff00ff, 256 - weight) + Math.imul((over >> 8) & 0xff00ff, weight);
  return ((redBlue >> 8) & 0xff00ff) | (greenAlpha & ~0xff00ff);
}

/** Holds a value from 0 to 1, and turns NaN into 0. In a pixel loop it is several times faster than `Math.min` and `Math.max`. */
export function saturate(value: number): number {
  return value > 0 ? (value < 1 ? value : 1) : 0;
}

/** RGBA bytes. */
export function paintRows(width: number, height: number, paint: RowPainter): ArrayBuffer {
  const pixels = new Int32Array(width * height);
  for (let row = 0; row < height; row++) paint(row, pixels.subarray(row * width, (row + 1) * width));
  return pixels.buffer;
}
