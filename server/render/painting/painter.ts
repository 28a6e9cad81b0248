/** Returns the packed colors of one row of a block. The array can be longer than the row, and the next call of any painter overwrites it. */
export type RowPainter = (row: number) => Int32Array;

/** Transparent black, for space and missing data. */
export const NO_COLOR = 0;

/** Packs integers from 0 to 255 as the bytes R, G, B, A of a little-endian integer. */
export function packColor(red: number, green: number, blue: number, alpha: number = 255): number {
  return red | (green << 8) | (blue << 16) | (alpha << 24);
}

/** Alpha-blends two packed colors, two components per multiplication. */
export function mixColors(background: number, foreground: number, opacity: number): number {
  const weight = (opacity * 256) | 0;
  const redBlue = Math.imul(background & 0xff00ff, 256 - weight) + Math.imul(foreground & 0xff00ff, weight);
  const greenAlpha = Math.imul((background >> 8) & 0xff00ff, 256 - weight) + Math.imul((foreground >> 8) & 0xff00ff, weight);
  return ((redBlue >> 8) & 0xff00ff) | (greenAlpha & ~0xff00ff);
}

/** Clamps `value` to [0, 1] and maps NaN to 0. Several times faster than `Math.min` and `Math.max` in a pixel loop. */
export function saturate(value: number): number {
  return value > 0 ? (value < 1 ? value : 1) : 0;
}
