import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import {mixColors, NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {sunGain, sunMesh} from '@skyperch/server/render/painting/sunlight';
import {tablePainter} from '@skyperch/server/render/painting/tablePainter';

const BLACK = packColor(0, 0, 0);
const WHITE = packColor(255, 255, 255);
/** In percent. Sunlit sides of towers reflect well over 100. */
const WHITE_REFLECTANCE = 130;
/** The tint sets in over this many kelvin, so that it has no hard edge. */
const TINT_ONSET = 4;

/** Shades the infrared colors already in `pixels`. Tinted tops take reflectance as it is, which shows their relief better than the gray's square root. */
function shadeRow(reflectances: Float32Array, gains: Float32Array, temperatures: Float32Array, warmest: number, pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index++) {
    const reflectance = reflectances[index] * gains[index];
    const gray = mixColors(BLACK, WHITE, Math.sqrt(saturate(reflectance / WHITE_REFLECTANCE)));
    const tinted = mixColors(BLACK, pixels[index], saturate(0.2 + reflectance / WHITE_REFLECTANCE));
    pixels[index] = Number.isNaN(reflectance + temperatures[index]) ? NO_COLOR : mixColors(gray, tinted, saturate((warmest - temperatures[index]) / TINT_ONSET));
  }
}

export function sandwichPainter(scene: Scene, table: ColorTable, warmest: number): RowPainter {
  const {2: reflectances, 13: temperatures} = scene.sample([2, 13]);
  const paintInfrared = tablePainter(table, temperatures);
  const gains = sunMesh(scene, sunGain).reader(0);
  return (row, pixels) => {
    paintInfrared(row, pixels);
    shadeRow(reflectances(row), gains(row), temperatures(row), warmest, pixels);
  };
}
