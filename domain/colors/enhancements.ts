import {ticksAt, type ColorStop, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import * as z from 'zod';

export const colorTableIdSchema = z.enum(['standard', 'gray', 'dvorak', 'color-blind']);
export type ColorTableId = z.infer<typeof colorTableIdSchema>;
export type ColorTableChoice = Record<ColorTableId, ColorTable>;

const toKelvin = (celsius: number): number => celsius + ZERO_CELSIUS_IN_KELVIN;

/** Written and labeled in °C, sampled in kelvin. */
function temperatureTable(ticks: number[], stops: ColorStop[]): ColorTable {
  return {unit: '°C', ticks: ticksAt(ticks, toKelvin), stops: stops.map(([celsius, color]) => [toKelvin(celsius), color])};
}

/** Gray that rises with the square root of reflectance, which keeps dark land and low sun readable. */
export function reflectanceTable(white: number, ticks: number[]): ColorTable {
  const levels = Array.from({length: 52}, (_, index) => index * 5);
  return {unit: '%', ticks: ticksAt(ticks), stops: levels.map(level => [white * (level / 255) ** 2, `#${level.toString(16).padStart(2, '0').repeat(3)}`])};
}

const WINDOW_TICKS = [-90, -60, -30, 0, 30];
const VAPOR_TICKS = [-80, -60, -40, -20, 0];

// prettier-ignore
const DVORAK = temperatureTable([-80, -60, -30, 0, 20], [
  [-90, '#555555'], [-80, '#555555'], [-80, '#878787'], [-75, '#878787'], [-75, '#ffffff'], [-69, '#ffffff'], [-69, '#000000'], [-63, '#000000'], [-63, '#a0a0a0'],
  [-53, '#a0a0a0'], [-53, '#6e6e6e'], [-41, '#6e6e6e'], [-41, '#3c3c3c'], [-30, '#3c3c3c'], [-30, '#c9c9c9'], [9, '#6d6d6d'], [9, '#f7f7f7'], [28, '#030303'],
]);

// The color-blind tables use only blue against yellow, and lightness.
// prettier-ignore
export const WINDOW_TABLES: ColorTableChoice = {
  standard: temperatureTable(WINDOW_TICKS, [
    [-102, '#7f007f'], [-90, '#e6e6e6'], [-80, '#000000'], [-70, '#ff0000'], [-59, '#ffff00'], [-51, '#00ff00'], [-35, '#000073'], [-24, '#00ffff'], [-24, '#c1c1c1'], [45, '#000000'],
  ]),
  gray: temperatureTable(WINDOW_TICKS, [[-110.15, '#ffffff'], [-31.15, '#b0b0b0'], [56.85, '#000000']]),
  dvorak: DVORAK,
  'color-blind': temperatureTable(WINDOW_TICKS, [
    [-95, '#ffffff'], [-78, '#ffe945'], [-65, '#c9b458'], [-52, '#7f8a96'], [-39, '#2f62b3'], [-24, '#00204d'], [-24, '#c1c1c1'], [45, '#000000'],
  ]),
};

// Channel 7 reaches far hotter than the others, so that fires stand out.
// prettier-ignore
export const SHORTWAVE_TABLES: ColorTableChoice = {
  ...WINDOW_TABLES,
  standard: temperatureTable([-60, -30, 0, 30, 60, 90, 120], [
    [-76, '#ff00ff'], [-58, '#7f007f'], [-48, '#00007f'], [-38, '#007fff'], [-27, '#00ffff'], [-27, '#e6e6e6'], [55, '#000000'], [55, '#8c0000'], [75, '#ff3c00'], [127, '#ffff00'],
  ]),
};

// prettier-ignore
export const VAPOR_TABLES: ColorTableChoice = {
  standard: temperatureTable([-100, ...VAPOR_TICKS], [[-109, '#000000'], [-60, '#438323'], [-45, '#ffffff'], [-24, '#000073'], [-14, '#ffff00'], [5, '#ff0000']]),
  gray: temperatureTable(VAPOR_TICKS, [[-85, '#ffffff'], [-60, '#e6e6e6'], [-10, '#141414'], [5, '#000000']]),
  dvorak: DVORAK,
  'color-blind': temperatureTable(VAPOR_TICKS, [[-85, '#ffffff'], [-60, '#d3e6fa'], [-45, '#6ba6e8'], [-33, '#1f54a3'], [-24, '#0b1526'], [-14, '#a37d12'], [5, '#ffe945']]),
};

// prettier-ignore
export const NIGHT_FOG_TABLE: ColorTable = {unit: 'K', ticks: ticksAt([-12, -8, -4, 0, 4, 8]), stops: [[-15, '#000000'], [0.5, '#8c8c8c'], [2, '#00ffff'], [8, '#004bff']]};

// prettier-ignore
export const SPLIT_WINDOW_TABLE: ColorTable = {
  unit: 'K',
  ticks: ticksAt([-6, -3, 0, 3, 6, 9]),
  stops: [[-6, '#824513'], [-1, '#ffdead'], [0, '#ffffff'], [1, '#ffffff'], [1, '#0000ff'], [3.5, '#ffff00'], [8, '#ff0000'], [10, '#ff00ff']],
};
