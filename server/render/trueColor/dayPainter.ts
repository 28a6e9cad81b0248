import {NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {createIlluminationModel} from '@skyperch/server/render/trueColor/haze';
import {sampleSharpAndSoft} from '@skyperch/server/render/trueColor/sharpen';

// Reflectances are in percent.
const WHITE_REFLECTANCE = 112;
const TOE_REFLECTANCE = 5.5;
const TONE_STEPS = 4095;
/** ABI has no green channel. Green is the mean of red and blue, mixed with this weight of channel 3 for vegetation. */
const NEAR_INFRARED_WEIGHT = 0.09;
const MAX_SHARPENING_RATIO = 1.5;

/** Logarithmic, with a linear toe below `TOE_REFLECTANCE` that keeps the ocean above black. */
const TONE_CURVE = new Uint8Array(TONE_STEPS + 1).map((_, step) =>
  Math.round((255 * Math.log1p(((step / TONE_STEPS) * WHITE_REFLECTANCE) / TOE_REFLECTANCE)) / Math.log1p(WHITE_REFLECTANCE / TOE_REFLECTANCE)),
);

const [reds, blues, nearInfrareds, softReds, gains, redHazes, blueHazes] = createFloatRows(7);
const [colors] = createIntegerRows(1);

const applyToneCurve = (reflectance: number): number => TONE_CURVE[(saturate(reflectance * (1 / WHITE_REFLECTANCE)) * TONE_STEPS) | 0];

const paintRow = preventInlining((width: number): Int32Array => {
  for (let index = 0; index < width; index++) {
    const hazyRed = reds[index] * gains[index];
    // Ratio sharpening: the 1 km channels are scaled by red divided by its own 1 km mean.
    const ratio = reds[index] / softReds[index];
    const coarseGain = gains[index] * (ratio > MAX_SHARPENING_RATIO ? MAX_SHARPENING_RATIO : ratio > 0 ? ratio : 1);
    // Over bright cloud, extinction cancels the path radiance, so the haze correction fades to 0 and the cloud stays white.
    const darkness = saturate(1.04 - hazyRed * 0.01);
    const red = hazyRed - redHazes[index] * darkness * darkness;
    const blue = blues[index] * coarseGain - blueHazes[index] * darkness * darkness;
    const green = (red + blue) * ((1 - NEAR_INFRARED_WEIGHT) / 2) + nearInfrareds[index] * coarseGain * NEAR_INFRARED_WEIGHT;
    colors[index] = Number.isNaN(green) ? NO_COLOR : packColor(applyToneCurve(red), applyToneCurve(green), applyToneCurve(blue));
  }
  return colors;
});

/** Daytime natural color from channels 1, 2 and 3. */
export function createDayPainter(scene: Scene): RowPainter {
  const {images, sampler} = scene.open([1, 2, 3]);
  const [blue, red, nearInfrared] = images;
  const [readBlues, readNearInfrareds] = [sampler.sample(blue), sampler.sample(nearInfrared)];
  const [readReds, readSoftReds] = sampleSharpAndSoft(sampler, red, blue.layout);
  const light = scene.createGroundMesh(createIlluminationModel(red.layout.viewpoint, scene.subsolar));
  const [readGains, readRedHazes, readBlueHazes] = [light.createReader(0), light.createReader(1), light.createReader(2)];
  return row => {
    reds.set(readReds(row));
    blues.set(readBlues(row));
    nearInfrareds.set(readNearInfrareds(row));
    softReds.set(readSoftReds(row));
    gains.set(readGains(row));
    redHazes.set(readRedHazes(row));
    blueHazes.set(readBlueHazes(row));
    return paintRow(scene.block.width);
  };
}
