import {solarZenithCosine} from '@skyperch/domain/geo/sun';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {mixColors, NO_COLOR, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import type {Mesh} from '@skyperch/server/render/sampling/mesh';

// Cosines of the sun's zenith angle.
const [FULL_DAY, LAST_LIGHT, DARK] = [80, 88, 95].map(degrees => Math.cos(degrees * RADIANS_PER_DEGREE));

/** Scales reflectance to an overhead sun, by Li and Shibata's path length. It stops growing near sunset, then fades out. */
export function sunGain(sunCosine: number): number {
  const held = Math.max(sunCosine, LAST_LIGHT);
  return (24.35 / (2 * held + Math.sqrt(498.5225 * held * held + 1))) * saturate((sunCosine - DARK) / (LAST_LIGHT - DARK));
}

/** A mesh of one quantity that depends on the cosine of the sun's zenith angle. */
export function sunMesh(scene: Scene, quantity: (sunCosine: number) => number): Mesh {
  return scene.groundMesh(place => [quantity(solarZenithCosine(scene.subsolar, place))]);
}

function blendRow(pixels: Int32Array, dayPixels: Int32Array, dayWeights: Float32Array): void {
  for (let index = 0; index < pixels.length; index++) pixels[index] = mixColors(pixels[index], dayPixels[index], saturate(dayWeights[index]));
}

/** Blends two pictures across the terminator. A block on one side of it never starts the other painter, so that one's channels stay unread. */
export function dayNightPainter(scene: Scene, start: Record<'day' | 'night', () => RowPainter>): RowPainter {
  const daylight = sunMesh(scene, sunCosine => (sunCosine - LAST_LIGHT) / (FULL_DAY - LAST_LIGHT));
  const [darkest, brightest] = daylight.range(0);
  if (darkest > brightest) return (_row, pixels) => pixels.fill(NO_COLOR);
  if (darkest >= 1) return start.day();
  if (brightest <= 0) return start.night();

  const [paintDay, paintNight, dayWeights] = [start.day(), start.night(), daylight.reader(0)];
  const dayPixels = new Int32Array(scene.block.width);
  return (row, pixels) => {
    paintNight(row, pixels);
    paintDay(row, dayPixels);
    blendRow(pixels, dayPixels, dayWeights(row));
  };
}
