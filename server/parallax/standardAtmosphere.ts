import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp, interpolate} from '@skyperch/domain/numbers';
import {DRY_AIR_GAS_CONSTANT} from '@skyperch/domain/thermodynamics/adiabats';
import type {ProfileLevel, TemperatureProfile} from '@skyperch/server/parallax/atmosphere';

/** In kelvin per meter. */
const LAPSE_RATE = 0.0065;
const SCALE_HEIGHT_PER_KELVIN = DRY_AIR_GAS_CONSTANT / 9.80665;
const SEA_LEVEL_PRESSURE = 1013.25;
const ICAO = {latitude: 45, surfaceTemperature: 288.15, tropopauseHeight: 11_000};
const TROPICAL = {latitude: 20, surfaceTemperature: 300, tropopauseHeight: 16_000};

function createLevel(surfaceTemperature: number, height: number): ProfileLevel {
  const temperature = surfaceTemperature - LAPSE_RATE * height;
  return {height, temperature, pressure: SEA_LEVEL_PRESSURE * (temperature / surfaceTemperature) ** (1 / (LAPSE_RATE * SCALE_HEIGHT_PER_KELVIN))};
}

/** The ICAO standard atmosphere poleward of 45°, a tropical atmosphere within 20° of the equator, and a linear blend between. */
export function getStandardProfile({lat}: LatLon): TemperatureProfile {
  const icaoWeight = clamp((Math.abs(lat) - TROPICAL.latitude) / (ICAO.latitude - TROPICAL.latitude), 0, 1);
  const surfaceTemperature = interpolate(TROPICAL.surfaceTemperature, ICAO.surfaceTemperature, icaoWeight);
  const tropopauseHeight = interpolate(TROPICAL.tropopauseHeight, ICAO.tropopauseHeight, icaoWeight);
  return {source: 'standard', levels: [0, tropopauseHeight].map(height => createLevel(surfaceTemperature, height)), minSurfaceTemperature: surfaceTemperature};
}

/** The pressure at `height` by the hypsometric equation, for a layer from `base` whose top has `temperature`. */
export function getPressureAbove(base: ProfileLevel, height: number, temperature: number): number {
  const meanTemperature = (base.temperature + temperature) / 2;
  return base.pressure * Math.exp((base.height - height) / (SCALE_HEIGHT_PER_KELVIN * meanTemperature));
}

/** The height in meters at which the ICAO standard atmosphere has `pressure`. Flight levels are defined on this scale. */
export function getPressureAltitude(pressure: number): number {
  const tropopause = createLevel(ICAO.surfaceTemperature, ICAO.tropopauseHeight);
  if (pressure < tropopause.pressure) return tropopause.height + SCALE_HEIGHT_PER_KELVIN * tropopause.temperature * Math.log(tropopause.pressure / pressure);
  return (ICAO.surfaceTemperature / LAPSE_RATE) * (1 - (pressure / SEA_LEVEL_PRESSURE) ** (LAPSE_RATE * SCALE_HEIGHT_PER_KELVIN));
}
