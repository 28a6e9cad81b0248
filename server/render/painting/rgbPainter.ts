import type {Gun, RgbRecipe} from '@skyperch/domain/products/recipe';
import {NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {readSignals} from '@skyperch/server/render/painting/signals';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';

/** A gamma above 1 has an unbounded slope at 0, so its lookup table needs many steps. */
const CURVE_STEPS = 2 ** 17;
const ALPHA_OFFSET = 3;

const curvesByGamma = new Map<number, Uint8Array>();
const [values] = createFloatRows(1);
const [colors] = createIntegerRows(1);
const colorBytes = new Uint8ClampedArray(colors.buffer);

function getGammaCurve(gamma: number): Uint8Array {
  const curve = curvesByGamma.get(gamma) ?? new Uint8Array(CURVE_STEPS + 1).map((_, step) => Math.round(255 * (step / CURVE_STEPS) ** (1 / gamma)));
  curvesByGamma.set(gamma, curve);
  return curve;
}

/** Writes the component at `byteOffset` of each color, and sets alpha to 0 where `row` is NaN. Returns whether any value was NaN. */
function writeComponent({from, to, gamma}: Gun, row: Float32Array, byteOffset: number): boolean {
  const curve = gamma === 1 ? null : getGammaCurve(gamma);
  const scale = 1 / (to - from);
  const offset = -from * scale;
  let hasMissingValues = false;
  values.set(row);
  for (let index = 0, width = row.length; index < width; index++) {
    const fraction = values[index] * scale + offset;
    colorBytes[(index << 2) | byteOffset] = curve === null ? fraction * 255 : curve[(saturate(fraction) * CURVE_STEPS + 0.5) | 0];
    if (Number.isNaN(fraction)) {
      colorBytes[(index << 2) | ALPHA_OFFSET] = 0;
      hasMissingValues = true;
    }
  }
  return hasMissingValues;
}

/** A pixel with one missing channel would otherwise have a false color. */
function clearMissingPixels(width: number): void {
  for (let index = 0; index < width; index++) if (colors[index] >>> 24 === 0) colors[index] = NO_COLOR;
}

export function createRgbPainter(scene: Scene, recipe: RgbRecipe): RowPainter {
  const signals = recipe.guns.map(gun => gun.signal);
  const readers = readSignals(scene, recipe, signals);
  return row => {
    colors.fill(packColor(0, 0, 0));
    const missingFlags = recipe.guns.map((gun, byteOffset) => writeComponent(gun, readers[byteOffset](row), byteOffset));
    if (missingFlags.includes(true)) clearMissingPixels(scene.block.width);
    return colors;
  };
}
