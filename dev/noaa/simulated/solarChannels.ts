import type {Exposure} from '@skyperch/dev/noaa/simulated/exposure';
import {sweepMesh} from '@skyperch/dev/noaa/simulated/mesh';
import {paintGround} from '@skyperch/dev/noaa/simulated/paintGround';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {solarZenithCosine} from '@skyperch/domain/geo/sun';

/** How well each kind of matter reflects. Water vapor hides all low things from channel 4, and ice absorbs in 5 and 6. */
const BRIGHTNESS: Record<number, {ice: number; water: number; smoke: number; air: number}> = {
  1: {ice: 1, water: 1, smoke: 0.17, air: 0.185},
  2: {ice: 1, water: 1, smoke: 0.12, air: 0.053},
  3: {ice: 1, water: 1, smoke: 0.06, air: 0.016},
  4: {ice: 0.55, water: 0.005, smoke: 0, air: 0},
  5: {ice: 0.32, water: 0.78, smoke: 0.01, air: 0},
  6: {ice: 0.34, water: 0.58, smoke: 0, air: 0},
};

/** Reflectance factors of one of channels 1 to 6. */
export function paintSolarChannel(exposure: Exposure, channel: number): Float32Array {
  const {grid, light, smoke} = exposure;
  const brightness = BRIGHTNESS[channel];
  const albedo = paintGround(grid, channel);
  const pixels = new Float32Array(albedo.length);
  sweepMesh(grid, {smoothKm: 150, getValues: position => [getHaze(exposure, position, brightness.air)]}, (start, length, values, slopes) => {
    for (let step = 0, index = start; step < length; step++, index++) {
      const haze = values[0] + slopes[0] * step + brightness.smoke * smoke.depth[index];
      pixels[index] = brightness.ice * light.ice[index] + brightness.water * light.water[index] + (albedo[index] + haze) * light.ground[index];
    }
  });
  return pixels;
}

/** Rayleigh scattering by clear air of the given optical depth. */
function getHaze({grid, sun}: Exposure, position: LatLon, depth: number): number {
  const nadir = {lat: 0, lon: grid.viewpoint.longitude};
  const sunCosine = Math.max(solarZenithCosine(sun, position), 0.2);
  const viewCosine = Math.max(1.15 * solarZenithCosine(nadir, position) - 0.15, 0.2);
  const scattering = 0.8 * (1 + solarZenithCosine(sun, nadir) ** 2);
  return (depth * scattering) / (4 * sunCosine * viewCosine + 2.4 * depth * (sunCosine + viewCosine));
}
