import {ramp} from '@skyperch/dev/noaa/scene/curves';
import {FIRES} from '@skyperch/dev/noaa/scene/weather';
import type {Exposure} from '@skyperch/dev/noaa/simulated/exposure';
import {getPixelPosition, sweepMesh} from '@skyperch/dev/noaa/simulated/mesh';
import {paintGround} from '@skyperch/dev/noaa/simulated/paintGround';
import {paintMatter} from '@skyperch/dev/noaa/simulated/paintMatter';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {solarZenithCosine} from '@skyperch/domain/geo/sun';
import {interpolate} from '@skyperch/domain/numbers';
import {MINUTE} from '@skyperch/domain/time';

const KELVIN_PER_KM = 6.4;
const STRATOSPHERE_KELVIN = 222;

/** How a channel departs from the clean window. */
interface Response {
  /** Kelvin added over water cloud. */
  water?: number;
  /** How opaque ice is. Where it differs, thin cirrus shows in a difference of channels. */
  ice?: number;
  /** The share of the signal that comes from cold gas high up. */
  gas?: number;
  /** Kelvin of the level that dry air lets it see down to. */
  vapor?: number;
  /** Kelvin added by a fire. */
  fire?: number;
}

const RESPONSES: Record<number, Response> = {
  7: {water: -4.5, ice: 0.65, fire: 85},
  8: {ice: 1.3, vapor: 250},
  9: {ice: 1.2, vapor: 260},
  10: {ice: 1.1, vapor: 269},
  11: {water: -1, ice: 0.82, gas: 0.04, fire: 12},
  12: {gas: 0.34},
  13: {gas: 0.008, fire: 8},
  14: {water: 0.4, ice: 1.08, gas: 0.018, fire: 7},
  15: {water: 2.8, ice: 1.25, gas: 0.048, fire: 5},
  16: {ice: 1.3, gas: 0.27},
};

/** Brightness temperatures of one of channels 7 to 16. */
export function paintInfraredChannel(exposure: Exposure, channel: number): Float32Array {
  const response = RESPONSES[channel];
  const pixels = paintWarmth(exposure, response);
  if (response.vapor) veilInVapor(exposure, pixels, response.vapor);
  if (response.fire) addFires(exposure, pixels, response.fire);
  if (channel === 7) addReflectedSun(exposure, pixels);
  return pixels;
}

function paintWarmth({grid, sun, ice, water}: Exposure, {water: waterKelvin = 0, ice: iceOpacity = 1, gas = 0}: Response): Float32Array {
  const land = paintGround(grid, 'land');
  const redAlbedo = paintGround(grid, 2);
  const pixels = new Float32Array(land.length);
  sweepMesh(grid, {smoothKm: 150, getValues: position => [getSeaLevelKelvin(position), getLandHeating(sun, position)]}, (start, length, values, slopes) => {
    for (let step = 0, index = start; step < length; step++, index++) {
      const airKelvin = values[0] + slopes[0] * step;
      let kelvin = airKelvin + (values[1] + slopes[1] * step) * (0.5 * land[index] + 4 * redAlbedo[index]);
      if (water.depth[index] > 0) kelvin = interpolate(kelvin, airKelvin - KELVIN_PER_KM * water.topKm[index] + waterKelvin, emissivity(water.depth[index]));
      if (ice.depth[index] > 0) kelvin = interpolate(kelvin, airKelvin - KELVIN_PER_KM * ice.topKm[index], emissivity(ice.depth[index] * iceOpacity));
      pixels[index] = interpolate(kelvin, STRATOSPHERE_KELVIN, gas);
    }
  });
  return pixels;
}

function getSeaLevelKelvin({lat}: LatLon): number {
  return 301 - 42 * ramp(Math.abs(lat), 10, 85);
}

function getLandHeating(sun: LatLon, position: LatLon): number {
  return -6 + 19 * ramp(solarZenithCosine(sun, position), -0.3, 1);
}

function emissivity(depth: number): number {
  return 1 - 1 / (1 + depth * (0.45 + 0.12 * depth));
}

function veilInVapor({grid, time}: Exposure, pixels: Float32Array, dryKelvin: number): void {
  const moisture = paintMatter(grid, time, 'vapor').depth;
  for (let index = 0; index < pixels.length; index++) {
    const vapor = dryKelvin - 14 * Math.sqrt(moisture[index]) - 0.25 * Math.max(285 - pixels[index], 0);
    pixels[index] = Math.min(pixels[index], vapor);
  }
}

function addFires({grid, time}: Exposure, pixels: Float32Array, kelvin: number): void {
  for (const fire of FIRES) {
    const {column = -1, row = -1} = getPixelPosition(grid, fire) ?? {};
    if (column < 1 || row < 1 || column > grid.width - 2 || row > grid.height - 2) continue;
    const index = Math.round(row) * grid.width + Math.round(column);
    const heat = kelvin * (0.85 + 0.15 * Math.sin(time / (7 * MINUTE) + fire.lat));
    pixels[index] += heat;
    for (const beside of [-1, 1, -grid.width, grid.width]) pixels[index + beside] += heat / 3;
  }
}

function addReflectedSun({light}: Exposure, pixels: Float32Array): void {
  for (let index = 0; index < pixels.length; index++) pixels[index] += 42 * light.ice[index] + 55 * light.water[index] + 4 * light.ground[index];
}
