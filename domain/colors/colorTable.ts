import {clamp, interpolate} from '@skyperch/domain/numbers';

/** Each from 0 to 255. */
export type Rgba = [red: number, green: number, blue: number, alpha: number];

/** The color is `#rrggbb` or `#rrggbbaa`. */
export type ColorStop = [value: number, color: string];

export interface Tick {
  value: number;
  label: string;
}

/** How values become colors. Pixels and legends both read it. */
export interface ColorTable {
  /** Ascending, in the data's own unit. Two stops at one value make a jump, and that value takes the second color. */
  stops: ColorStop[];
  ticks: Tick[];
  /** The unit of the ticks' labels. */
  unit: string;
  logarithmic?: boolean;
}

/** Ticks at round numbers of the legend's unit. `toValue` converts them where the data has another unit. */
export function ticksAt(labels: number[], toValue: (label: number) => number = label => label): Tick[] {
  return labels.map(label => ({value: toValue(label), label: String(label).replace('-', '−')}));
}

function parseColor(color: string): Rgba {
  const byteAt = (start: number): number => parseInt(color.slice(start, start + 2) || 'ff', 16);
  return [byteAt(1), byteAt(3), byteAt(5), byteAt(7)];
}

function fractionBetween(table: ColorTable, from: number, to: number, value: number): number {
  const held = clamp(value, from, to);
  return table.logarithmic ? Math.log(held / from) / Math.log(to / from) : (held - from) / (to - from);
}

/** Where a value lies along the table, from 0 at its first stop to 1 at its last. */
export function scalePosition(table: ColorTable, value: number): number {
  return fractionBetween(table, table.stops[0][0], table.stops[table.stops.length - 1][0], value);
}

/** Values beyond either end take that end's color, and NaN is transparent. Too slow for every pixel: fill a look-up table with it. */
export function sampleColor(table: ColorTable, value: number): Rgba {
  if (Number.isNaN(value)) return [0, 0, 0, 0];
  const {stops} = table;
  const above = stops.findIndex(([stopValue]) => stopValue > value);
  if (above <= 0) return parseColor(stops[above === 0 ? 0 : stops.length - 1][1]);

  const fraction = fractionBetween(table, stops[above - 1][0], stops[above][0], value);
  const upper = parseColor(stops[above][1]);
  return parseColor(stops[above - 1][1]).map((lower, index) => Math.round(interpolate(lower, upper[index], fraction))) as Rgba;
}
