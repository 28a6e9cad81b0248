import type {Gun, RgbRecipe} from '@skyperch/domain/products/recipe';
import {NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {readSignals} from '@skyperch/server/render/painting/signals';

const curves = new Map<number, Uint8Array>();

function gammaCurve(gamma: number): Uint8Array {
  // A gamma above 1 rises so steeply from black that it needs very fine steps.
  const steps = gamma > 1 ? 2 ** 17 : 2 ** 12;
  const curve = curves.get(gamma) ?? new Uint8Array(steps + 1).map((_, step) => Math.round(255 * (step / steps) ** (1 / gamma)));
  curves.set(gamma, curve);
  return curve;
}

/** Sets one byte of each pixel. A pixel that lacks any gun's value stays without color. */
function fireGun({from, to, gamma}: Gun, values: Float32Array, shift: number, pixels: Int32Array): void {
  const curve = gammaCurve(gamma);
  const steps = curve.length - 1;
  const scale = 1 / (to - from);
  for (let index = 0; index < pixels.length; index++) {
    const value = values[index];
    const pixel = pixels[index];
    pixels[index] = Number.isNaN(value) || pixel === NO_COLOR ? NO_COLOR : pixel | (curve[(saturate((value - from) * scale) * steps + 0.5) | 0] << shift);
  }
}

export function rgbPainter(scene: Scene, recipe: RgbRecipe): RowPainter {
  const signals = recipe.guns.map(gun => gun.signal);
  const readers = readSignals(scene, recipe, signals);
  return (row, pixels) => {
    pixels.fill(packColor(0, 0, 0));
    recipe.guns.forEach((gun, index) => fireGun(gun, readers[index](row), 8 * index, pixels));
  };
}
