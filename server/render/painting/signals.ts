import {isSolarChannel} from '@skyperch/domain/products/channels';
import {recipeChannels, type Recipe, type Signal} from '@skyperch/domain/products/recipe';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {sunGain, sunMesh} from '@skyperch/server/render/painting/sunlight';
import {computedRows, type RowReader} from '@skyperch/server/render/sampling/block';

// Planck's law at 3.9 µm, and the radiance of white ground under an overhead sun, in mW / (m² sr cm⁻¹).
const shortwaveRadiance = (kelvin: number): number => 202_263 * Math.exp(-3698.19 / kelvin);
const SHORTWAVE_SUNLIGHT = 14.7 / Math.PI;
/** At low sun, warm ground gives off as much as it could reflect. This keeps the quotient finite. */
const LEAST_CONTRAST = 0.05;

function shortwaveReflectanceRow(shortwave: Float32Array, window: Float32Array, sunCosines: Float32Array, values: Float32Array): void {
  for (let index = 0; index < values.length; index++) {
    const emitted = shortwaveRadiance(window[index]);
    const contrast = Math.max(SHORTWAVE_SUNLIGHT * sunCosines[index] - emitted, LEAST_CONTRAST);
    values[index] = sunCosines[index] <= 0 ? 0 : (100 * (shortwaveRadiance(shortwave[index]) - emitted)) / contrast;
  }
}

function subtractRow(first: Float32Array, second: Float32Array, values: Float32Array): void {
  for (let index = 0; index < values.length; index++) values[index] = first[index] - second[index];
}

function multiplyRow(first: Float32Array, second: Float32Array, values: Float32Array): void {
  for (let index = 0; index < values.length; index++) values[index] = first[index] * second[index];
}

function signalReader(scene: Scene, channels: Record<number, RowReader>, signal: Signal): RowReader {
  if (signal.kind === 'channel') return channels[signal.channel];
  if (signal.kind === 'difference') return computedRows(scene.block, (row, values) => subtractRow(channels[signal.channel](row), channels[signal.minus](row), values));
  const sunCosines = sunMesh(scene, sunCosine => sunCosine).reader(0);
  return computedRows(scene.block, (row, values) => shortwaveReflectanceRow(channels[7](row), channels[13](row), sunCosines(row), values));
}

/** Reads the recipe's channels, and derives the given signals from them. */
export function readSignals(scene: Scene, recipe: Recipe, signals: Signal[]): RowReader[] {
  const channels = scene.sample(recipeChannels(recipe));
  const gains = recipe.kind === 'rgb' && recipe.sunNormalized ? sunMesh(scene, sunGain).reader(0) : undefined;
  return signals.map(signal => {
    const reader = signalReader(scene, channels, signal);
    const isSolar = 'channel' in signal && isSolarChannel(signal.channel);
    return gains && isSolar ? computedRows(scene.block, (row, values) => multiplyRow(reader(row), gains(row), values)) : reader;
  });
}
