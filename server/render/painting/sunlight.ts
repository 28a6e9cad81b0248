import {solarZenithCosine} from '@skyperch/domain/geo/sun';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {mixColors, NO_COLOR, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import type {Mesh} from '@skyperch/server/render/sampling/mesh';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';

// Cosines of the solar zenith angle.
const [DAY_COSINE, TERMINATOR_COSINE, NIGHT_COSINE] = [80, 88, 95].map(degrees => Math.cos(degrees * RADIANS_PER_DEGREE));

const [dayWeights] = createFloatRows(1);
const [dayColors, nightColors, colors] = createIntegerRows(3);

/** The factor that normalizes reflectance to an overhead sun (Li and Shibata path length). It peaks at 88° and falls to 0 at 95°. */
export function getSunGain(sunCosine: number): number {
  const cosine = Math.max(sunCosine, TERMINATOR_COSINE);
  return (24.35 / (2 * cosine + Math.sqrt(498.5225 * cosine * cosine + 1))) * saturate((sunCosine - NIGHT_COSINE) / (TERMINATOR_COSINE - NIGHT_COSINE));
}

/** A mesh of one quantity, which `evaluate` computes from the cosine of the solar zenith angle. */
export function createSunMesh(scene: Scene, evaluate: (sunCosine: number) => number): Mesh {
  return scene.createGroundMesh(location => [evaluate(solarZenithCosine(scene.subsolar, location))]);
}

const blendRow = preventInlining((width: number): Int32Array => {
  for (let index = 0; index < width; index++) colors[index] = mixColors(nightColors[index], dayColors[index], saturate(dayWeights[index]));
  return colors;
});

/** Blends two painters across the terminator. A block entirely on one side creates only that painter, so the other’s channels are not read. */
export function createDayNightPainter(scene: Scene, factories: Record<'day' | 'night', () => RowPainter>): RowPainter {
  const dayWeightMesh = createSunMesh(scene, sunCosine => (sunCosine - TERMINATOR_COSINE) / (DAY_COSINE - TERMINATOR_COSINE));
  const [minDayWeight, maxDayWeight] = dayWeightMesh.getRange(0);
  if (minDayWeight > maxDayWeight) return () => colors.fill(NO_COLOR);
  if (minDayWeight >= 1) return factories.day();
  if (maxDayWeight <= 0) return factories.night();

  const [paintDay, paintNight, readDayWeights] = [factories.day(), factories.night(), dayWeightMesh.createReader(0)];
  return row => {
    dayColors.set(paintDay(row));
    nightColors.set(paintNight(row));
    dayWeights.set(readDayWeights(row));
    return blendRow(scene.block.width);
  };
}
