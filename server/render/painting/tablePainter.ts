import {sampleColor, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {interpolate} from '@skyperch/domain/numbers';
import {NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {RowReader} from '@skyperch/server/render/sampling/block';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';

const MAX_PALETTE_INDEX = 8191;

interface Palette {
  minValue: number;
  maxValue: number;
  entries: Int32Array;
}

const palettes = new WeakMap<ColorTable, Palette>();
const [values] = createFloatRows(1);
const [colors] = createIntegerRows(1);

function createPalette(table: ColorTable): Palette {
  const [minValue, maxValue] = [table.stops[0][0], table.stops[table.stops.length - 1][0]];
  return {
    minValue,
    maxValue,
    entries: Int32Array.from({length: MAX_PALETTE_INDEX + 1}, (_, index) => packColor(...sampleColor(table, interpolate(minValue, maxValue, index / MAX_PALETTE_INDEX)))),
  };
}

const paintRow = preventInlining(({minValue, maxValue, entries}: Palette, row: Float32Array): Int32Array => {
  const scale = 1 / (maxValue - minValue);
  values.set(row);
  for (let index = 0, width = row.length; index < width; index++) {
    const value = values[index];
    colors[index] = Number.isNaN(value) ? NO_COLOR : entries[(saturate((value - minValue) * scale) * MAX_PALETTE_INDEX + 0.5) | 0];
  }
  return colors;
});

export function createTablePainter(table: ColorTable, readValues: RowReader): RowPainter {
  const palette = palettes.get(table) ?? createPalette(table);
  palettes.set(table, palette);
  return row => paintRow(palette, readValues(row));
}
