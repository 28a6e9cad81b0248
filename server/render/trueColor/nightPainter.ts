import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import {interpolate} from '@skyperch/domain/numbers';
import {mixColors, NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {tablePainter} from '@skyperch/server/render/painting/tablePainter';
import {Sampler} from '@skyperch/server/render/sampling/sampler';
import {LAND, nightEarth, toNightEarth} from '@skyperch/server/render/trueColor/nightEarth';
import {pixelToGround} from '@skyperch/server/render/viewGrid';

// prettier-ignore
const GROUND_COLORS: ColorTable = {unit: '', ticks: [], stops: [[0, '#030814'], [LAND, '#151a2e'], [70, '#70502f'], [150, '#e0a040'], [255, '#fff0c0']]};
const WATER = packColor(0x03, 0x08, 0x14);
const LOW_CLOUD = packColor(125, 170, 225);
const HIGH_CLOUD = packColor(244, 246, 252);

// Temperatures are in kelvin.
const COLDEST_TOP = 200;
/** Water droplets look colder at 3.9 µm than at 10.3 µm: by the first difference in the thinnest cloud, and by the second in solid stratus. */
const [THIN_STRATUS, SOLID_STRATUS] = [0.8, 5];
/** Below this, channel 7 is mostly noise. */
const COLDEST_STRATUS = 236;

/** About as cold as clear ground gets on an ordinary night. Anything colder is drawn as cloud, so mid-level cloud shows as well as high. */
function clearSkyTemperature(latitude: number, sunLatitude: number): number {
  return interpolate(291, 271, saturate((Math.abs(latitude - sunLatitude / 2) - 20) / 40));
}

/** Lays low cloud, then colder cloud, over the ground already in `pixels`. */
function cloudRow(shortwaves: Float32Array, windows: Float32Array, clearSkies: Float32Array, pixels: Int32Array): void {
  for (let index = 0; index < pixels.length; index++) {
    const temperature = windows[index];
    const stratus = (temperature - shortwaves[index] - THIN_STRATUS) / (SOLID_STRATUS - THIN_STRATUS);
    const coldness = (clearSkies[index] - temperature) / (clearSkies[index] - COLDEST_TOP);
    const height = saturate(coldness);
    const low = mixColors(pixels[index] || WATER, LOW_CLOUD, 0.85 * saturate(stratus) * saturate((temperature - COLDEST_STRATUS) * 0.05));
    pixels[index] = Number.isNaN(stratus + coldness) ? NO_COLOR : mixColors(low, HIGH_CLOUD, height * (1.6 - 0.6 * height));
  }
}

/** The dark Earth: gray to white for middle and high cloud and blue for low cloud, over land, water and city lights. */
export function nightPainter(scene: Scene): RowPainter {
  const {7: shortwaves, 13: windows} = scene.sample([7, 13]);
  const clearSkies = scene.groundMesh(({lat}) => [clearSkyTemperature(lat, scene.subsolar.lat)]).reader(0);
  const groundSampler = new Sampler(scene.block, (column, row) => {
    const place = pixelToGround(scene.block.grid, column, row);
    return place && toNightEarth(place);
  });
  const paintGround = tablePainter(GROUND_COLORS, groundSampler.sample(nightEarth));
  return (row, pixels) => {
    paintGround(row, pixels);
    cloudRow(shortwaves(row), windows(row), clearSkies(row), pixels);
  };
}
