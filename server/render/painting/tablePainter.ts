import {sampleColor, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {interpolate} from '@skyperch/domain/numbers';
import {NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {RowReader} from '@skyperch/server/render/sampling/block';

const STEPS = 8191;

interface Palette {
  lowest: number;
  highest: number;
  colors: Int32Array;
}

const palettes = new WeakMap<ColorTable, Palette>();

function createPalette(table: ColorTable): Palette {
  const [lowest, highest] = [table.stops[0][0], table.stops[table.stops.length - 1][0]];
  return {lowest, highest, colors: Int32Array.from({length: STEPS + 1}, (_, step) => packColor(...sampleColor(table, interpolate(lowest, highest, step / STEPS))))};
}

function colorRow({lowest, highest, colors}: Palette, values: Float32Array, pixels: Int32Array): void {
  const scale = 1 / (highest - lowest);
  for (let index = 0; index < pixels.length; index++) {
    const value = values[index];
    pixels[index] = Number.isNaN(value) ? NO_COLOR : colors[(saturate((value - lowest) * scale) * STEPS + 0.5) | 0];
  }
}

export function tablePainter(table: ColorTable, values: RowReader): RowPainter {
  const palette = palettes.get(table) ?? createPalette(table);
  palettes.set(table, palette);
  return (row, pixels) => colorRow(palette, values(row), pixels);
}
