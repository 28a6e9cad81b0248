import {isSolarChannel} from '@skyperch/domain/products/channels';
import {recipeChannels, type Recipe, type Signal} from '@skyperch/domain/products/recipe';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {createSunMesh, getSunGain} from '@skyperch/server/render/painting/sunlight';
import {createFloatRows, memoizeRow, type RowReader} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';

// Planck’s law at 3.9 µm, and the radiance of a white surface under an overhead sun, in mW / (m² sr cm⁻¹).
const getShortwaveRadiance = (kelvin: number): number => 202_263 * Math.exp(-3698.19 / kelvin);
const SOLAR_RADIANCE = 14.7 / Math.PI;
/** At low sun the emitted radiance can equal the solar radiance. This bound keeps the quotient finite. */
const MIN_DENOMINATOR = 0.05;

const [leftOperands, rightOperands, results] = createFloatRows(3);

function computeShortwaveReflectance(shortwave: Float32Array, longwave: Float32Array, sunCosines: Float32Array): Float32Array {
  for (let index = 0; index < longwave.length; index++) {
    const emitted = getShortwaveRadiance(longwave[index]);
    const denominator = Math.max(SOLAR_RADIANCE * sunCosines[index] - emitted, MIN_DENOMINATOR);
    results[index] = sunCosines[index] <= 0 ? 0 : (100 * (getShortwaveRadiance(shortwave[index]) - emitted)) / denominator;
  }
  return results;
}

const subtractRow = preventInlining((left: Float32Array, right: Float32Array): Float32Array => {
  leftOperands.set(left);
  rightOperands.set(right);
  for (let index = 0, width = left.length; index < width; index++) results[index] = leftOperands[index] - rightOperands[index];
  return results;
});

const multiplyRow = preventInlining((left: Float32Array, right: Float32Array): Float32Array => {
  leftOperands.set(left);
  rightOperands.set(right);
  for (let index = 0, width = left.length; index < width; index++) results[index] = leftOperands[index] * rightOperands[index];
  return results;
});

function createSignalReader(scene: Scene, channels: Record<number, RowReader>, signal: Signal): RowReader {
  if (signal.kind === 'channel') return channels[signal.channel];
  if (signal.kind === 'difference') return memoizeRow(scene.block, row => subtractRow(channels[signal.channel](row), channels[signal.minus](row)));
  const sunCosines = createSunMesh(scene, sunCosine => sunCosine).createReader(0);
  return memoizeRow(scene.block, row => computeShortwaveReflectance(channels[7](row), channels[13](row), sunCosines(row)));
}

function isSolarSignal(signal: Signal): boolean {
  return 'channel' in signal && isSolarChannel(signal.channel);
}

/** Reads the channels of `recipe` and returns one reader for each of `signals`. */
export function readSignals(scene: Scene, recipe: Recipe, signals: Signal[]): RowReader[] {
  const channels = scene.sample(recipeChannels(recipe));
  const needsGains = recipe.kind === 'rgb' && recipe.sunNormalized && signals.some(isSolarSignal);
  const gains = needsGains ? createSunMesh(scene, getSunGain).createReader(0) : undefined;
  return signals.map(signal => {
    const reader = createSignalReader(scene, channels, signal);
    return gains && isSolarSignal(signal) ? memoizeRow(scene.block, row => multiplyRow(reader(row), gains(row))) : reader;
  });
}
