import type {Gun, RgbRecipe} from '@skyperch/domain/products/recipe';
import {NO_COLOR, packColor, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {readSignals} from '@skyperch/server/render/painting/signals';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';

/** A lookup table of `lastStep` + 1 entries that begins at `curveBytes[start]`. */
interface GammaCurve {
  start: number;
  lastStep: number;
}

/** A gamma above 1 has an unbounded slope at 0, so its lookup table needs many steps. */
const CURVE_LENGTH = 2 ** 17;
const MAX_CURVE_COUNT = 64;

const curvesByGamma = new Map<number, GammaCurve>();
// Module constants, for the reason given at `createFloatRows`.
const curveBytes = new Uint8Array(MAX_CURVE_COUNT * CURVE_LENGTH);
const [reds, greens, blues] = createFloatRows(3);
const [colors] = createIntegerRows(1);

function getGammaCurve(gamma: number): GammaCurve {
  const cachedCurve = curvesByGamma.get(gamma);
  if (cachedCurve) return cachedCurve;
  const curve = {start: curvesByGamma.size * CURVE_LENGTH, lastStep: gamma === 1 ? 255 : CURVE_LENGTH - 1};
  const entries = new Uint8Array(curve.lastStep + 1).map((_, step) => Math.round(255 * (step / curve.lastStep) ** (1 / gamma)));
  curveBytes.set(entries, curve.start);
  curvesByGamma.set(gamma, curve);
  return curve;
}

/** A gun's range and gamma, as a map from a signal's value to a step of its curve. */
interface Stretch extends GammaCurve {
  scale: number;
  offset: number;
}

function createStretch({from, to, gamma}: Gun): Stretch {
  const {start, lastStep} = getGammaCurve(gamma);
  const scale = lastStep / (to - from);
  return {start, lastStep, scale, offset: 0.5 - from * scale};
}

const readCurve = (step: number, start: number, lastStep: number): number => curveBytes[(start + (step < 0 ? 0 : step > lastStep ? lastStep : step)) | 0];

const paintRow = preventInlining(([red, green, blue]: Stretch[], width: number): Int32Array => {
  const {scale: redScale, offset: redOffset, start: redStart, lastStep: redLastStep} = red;
  const {scale: greenScale, offset: greenOffset, start: greenStart, lastStep: greenLastStep} = green;
  const {scale: blueScale, offset: blueOffset, start: blueStart, lastStep: blueLastStep} = blue;
  for (let index = 0; index < width; index++) {
    const redStep = reds[index] * redScale + redOffset;
    const greenStep = greens[index] * greenScale + greenOffset;
    const blueStep = blues[index] * blueScale + blueOffset;
    // A pixel with one missing channel would otherwise have a false color.
    colors[index] = Number.isNaN(redStep + greenStep + blueStep)
      ? NO_COLOR
      : packColor(readCurve(redStep | 0, redStart, redLastStep), readCurve(greenStep | 0, greenStart, greenLastStep), readCurve(blueStep | 0, blueStart, blueLastStep));
  }
  return colors;
});

export function createRgbPainter(scene: Scene, recipe: RgbRecipe): RowPainter {
  const signals = recipe.guns.map(gun => gun.signal);
  const [readReds, readGreens, readBlues] = readSignals(scene, recipe, signals);
  const stretches = recipe.guns.map(createStretch);
  return row => {
    reds.set(readReds(row));
    greens.set(readGreens(row));
    blues.set(readBlues(row));
    return paintRow(stretches, scene.block.width | 0);
  };
}
