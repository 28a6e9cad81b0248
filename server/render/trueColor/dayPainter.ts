import {NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {illumination} from '@skyperch/server/render/trueColor/haze';
import {readSharpenedColors} from '@skyperch/server/render/trueColor/sharpen';

// Reflectances are in percent.
const WHITE = 112;
const SHADOW = 5.5;
const TONE_STEPS = 4095;
/** Haze is removed in full below the first reflectance and not at all above the second, so that cloud stays white. */
const [CLEAR, OVERCAST] = [20, 100];
/** ABI has no green channel. Red and blue in equal parts stand in for it, with a little near infrared to bring out plants. */
const VEGGIE_SHARE = 0.09;

/** Logarithmic like the eye, with a straight foot that keeps the sea from going black. */
const TONE_CURVE = new Uint8Array(TONE_STEPS + 1).map((_, step) => Math.round((255 * Math.log1p(((step / TONE_STEPS) * WHITE) / SHADOW)) / Math.log1p(WHITE / SHADOW)));

function tone(reflectance: number): number {
  return TONE_CURVE[(saturate(reflectance * (1 / WHITE)) * TONE_STEPS) | 0];
}

function colorRow([reds, blues, veggies, gains, redHazes, blueHazes]: Float32Array[], pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index++) {
    const gain = gains[index];
    const hazyRed = reds[index] * gain;
    const clearness = saturate((OVERCAST - hazyRed) * (1 / (OVERCAST - CLEAR)));
    const red = hazyRed - redHazes[index] * clearness;
    const blue = blues[index] * gain - blueHazes[index] * clearness;
    const green = (red + blue) * ((1 - VEGGIE_SHARE) / 2) + veggies[index] * gain * VEGGIE_SHARE;
    pixels[index] = Number.isNaN(green) ? NO_COLOR : packColor(tone(red), tone(green), tone(blue));
  }
}

/** The sunlit Earth in natural color. */
export function dayPainter(scene: Scene): RowPainter {
  const {images, sampler} = scene.open([2, 1, 3]);
  const light = scene.groundMesh(illumination(images[0].layout.viewpoint, scene.subsolar));
  const readers = [...readSharpenedColors(scene.block, sampler, images), light.reader(0), light.reader(1), light.reader(2)];
  return (row, pixels) => {
    const rows = readers.map(read => read(row));
    colorRow(rows, pixels);
  };
}
