import {interpolate} from '@skyperch/domain/numbers';
import type {TemperatureProfile} from '@skyperch/server/parallax/atmosphere';

/** The channel whose brightness temperature gives the height. */
export const HEIGHT_CHANNEL = 13;
/** In meters. */
export const MAX_CLOUD_HEIGHT = 19_000;
/** Water vapor absorption and nighttime cooling make clear ground read up to this many kelvin below the air temperature. */
const CLEAR_SKY_MARGIN = 8;
/** In kelvin per meter. An updraft keeps cooling above the tropopause, although its environment does not. */
const OVERSHOOT_LAPSE_RATE = 0.0073;

/** The lowest height, in meters above sea level, at which `profile` has `temperature`. 0 for clear ground and for NaN. */
export function getCloudHeight({levels, minSurfaceTemperature}: TemperatureProfile, temperature: number): number {
  if (!(temperature < minSurfaceTemperature - CLEAR_SKY_MARGIN)) return 0;
  for (let index = 1; index < levels.length; index++) {
    const lower = levels[index - 1];
    const upper = levels[index];
    if (upper.temperature <= temperature) return interpolate(lower.height, upper.height, (lower.temperature - temperature) / (lower.temperature - upper.temperature));
  }
  const tropopause = levels[levels.length - 1];
  return Math.min(tropopause.height + (tropopause.temperature - temperature) / OVERSHOOT_LAPSE_RATE, MAX_CLOUD_HEIGHT);
}
