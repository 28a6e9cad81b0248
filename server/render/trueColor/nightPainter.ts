import type {ColorTable} from '@skyperch/domain/colors/colorTable';
import {interpolate} from '@skyperch/domain/numbers';
import {mixColors, NO_COLOR, packColor, saturate, type RowPainter} from '@skyperch/server/render/painting/painter';
import type {Scene} from '@skyperch/server/render/painting/scene';
import {createTablePainter} from '@skyperch/server/render/painting/tablePainter';
import {createFloatRows, createIntegerRows} from '@skyperch/server/render/sampling/block';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {Sampler} from '@skyperch/server/render/sampling/sampler';
import {LAND, nightEarth, toNightEarth} from '@skyperch/server/render/trueColor/nightEarth';
import {pixelToGround} from '@skyperch/server/render/viewGrid';

// prettier-ignore
const GROUND_COLORS: ColorTable = {unit: '', ticks: [], stops: [[0, '#030814'], [LAND, '#151a2e'], [70, '#70502f'], [150, '#e0a040'], [255, '#fff0c0']]};
const WATER = packColor(0x03, 0x08, 0x14);
const LOW_CLOUD = packColor(125, 170, 225);
/** Indexed by coldness: 0 at the clear-sky temperature, 1 at `WHITE_TEMPERATURE`. Alpha rises early so that thick cloud hides city lights. */
// prettier-ignore
const CLOUD_COLORS: ColorTable = {unit: '', ticks: [], stops: [[0, '#56607800'], [0.15, '#5a647c90'], [0.38, '#747e94e6'], [0.7, '#bcc3d2fc'], [1, '#ffffff']]};
const OPAQUE = packColor(0, 0, 0);

// Temperatures are in kelvin.
const WHITE_TEMPERATURE = 200;
/** Channel 13 minus channel 7, which is positive over water droplets: the values at which low cloud is transparent and opaque. */
const [MIN_STRATUS_DIFFERENCE, MAX_STRATUS_DIFFERENCE] = [0.8, 5];
/** Below this, channel 7 is mostly noise. */
const MIN_STRATUS_TEMPERATURE = 236;

const [shortwaves, longwaves, clearSkies, coldnesses] = createFloatRows(4);
const [grounds, clouds, colors] = createIntegerRows(3);

/** The lower bound of clear ground on a typical night. Colder pixels are drawn as cloud, which makes mid-level cloud visible. */
function getClearSkyTemperature(latitude: number, sunLatitude: number): number {
  return interpolate(291, 271, saturate((Math.abs(latitude - sunLatitude / 2) - 20) / 40));
}

const computeColdness = preventInlining((width: number): Float32Array => {
  for (let index = 0; index < width; index++) coldnesses[index] = (clearSkies[index] - longwaves[index]) / (clearSkies[index] - WHITE_TEMPERATURE);
  return coldnesses.subarray(0, width);
});

const compositeRow = preventInlining((width: number): Int32Array => {
  for (let index = 0; index < width; index++) {
    const stratus = (longwaves[index] - shortwaves[index] - MIN_STRATUS_DIFFERENCE) / (MAX_STRATUS_DIFFERENCE - MIN_STRATUS_DIFFERENCE);
    const low = mixColors(grounds[index] || WATER, LOW_CLOUD, 0.9 * saturate(stratus) * saturate((longwaves[index] - MIN_STRATUS_TEMPERATURE) * 0.05));
    colors[index] = Number.isNaN(stratus + coldnesses[index]) ? NO_COLOR : mixColors(low, clouds[index] | OPAQUE, (clouds[index] >>> 24) * (1 / 255));
  }
  return colors;
});

function createGroundPainter({block}: Scene): RowPainter {
  const sampler = new Sampler(block, (column, row) => {
    const place = pixelToGround(block.grid, column, row);
    return place && toNightEarth(place);
  });
  return createTablePainter(GROUND_COLORS, sampler.sample(nightEarth));
}

/** Night composite: middle and high cloud in gray to white and low cloud in blue, over land, water and city lights. */
export function createNightPainter(scene: Scene): RowPainter {
  const {7: readShortwaves, 13: readLongwaves} = scene.sample([7, 13]);
  const readClearSkies = scene.createGroundMesh(({lat}) => [getClearSkyTemperature(lat, scene.subsolar.lat)]).createReader(0);
  const paintGround = createGroundPainter(scene);
  const paintClouds = createTablePainter(CLOUD_COLORS, () => computeColdness(scene.block.width));
  return row => {
    shortwaves.set(readShortwaves(row));
    longwaves.set(readLongwaves(row));
    clearSkies.set(readClearSkies(row));
    grounds.set(paintGround(row));
    clouds.set(paintClouds(row));
    return compositeRow(scene.block.width);
  };
}
