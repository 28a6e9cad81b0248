import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {interpolate} from '@skyperch/domain/numbers';
import {getWindSpeed, subtractWinds, toWindVector, type WindVector} from '@skyperch/domain/thermodynamics/wind';
import {KNOTS_PER_METER_PER_SECOND} from '@skyperch/domain/units';

/** Components in knots, `height` in meters above ground. */
export interface WindLevel extends WindVector {
  height: number;
}

export const DEEP_LAYER_METERS = 6000;
const BUNKERS_END_LAYER_METERS = 500;
const BUNKERS_DEVIATION_KNOTS = 7.5 * KNOTS_PER_METER_PER_SECOND;

export function toWindProfile(levels: SoundingLevel[]): WindLevel[] {
  return levels.map(level => ({height: level.height - levels[0].height, ...toWindVector(level.windDirection, level.windSpeed)}));
}

/** Returns the top level's wind when `height` is above the profile. */
export function interpolateWind(profile: WindLevel[], height: number): WindLevel {
  const upperIndex = profile.findIndex(level => level.height > height);
  if (upperIndex < 0) return {...profile[profile.length - 1], height};
  const [lower, upper] = [profile[upperIndex - 1], profile[upperIndex]];
  const fraction = (height - lower.height) / (upper.height - lower.height);
  return {height, u: interpolate(lower.u, upper.u, fraction), v: interpolate(lower.v, upper.v, fraction)};
}

/** Returns the levels from `bottom` to `top`, with both ends interpolated. */
export function sliceWindProfile(profile: WindLevel[], bottom: number, top: number): WindLevel[] {
  return [interpolateWind(profile, bottom), ...profile.filter(({height}) => height > bottom && height < top), interpolateWind(profile, top)];
}

/** Returns the height-weighted mean. */
function getMeanWind(profile: WindLevel[], bottom: number, top: number): WindVector {
  const layer = sliceWindProfile(profile, bottom, top);
  const mean = {u: 0, v: 0};
  for (let index = 1; index < layer.length; index++) {
    const [lower, upper] = [layer[index - 1], layer[index]];
    const weight = (upper.height - lower.height) / (top - bottom);
    mean.u += (weight * (lower.u + upper.u)) / 2;
    mean.v += (weight * (lower.v + upper.v)) / 2;
  }
  return mean;
}

/** Returns the magnitude in knots of the wind difference between the ground and `top`. */
export function getBulkShear(profile: WindLevel[], top: number): number {
  return getWindSpeed(subtractWinds(interpolateWind(profile, top), profile[0]));
}

/** Returns the motion of a right-moving supercell (Bunkers et al. 2000). Without shear, this is the mean wind. */
export function getStormMotion(profile: WindLevel[]): WindVector {
  const mean = getMeanWind(profile, 0, DEEP_LAYER_METERS);
  const shear = subtractWinds(getMeanWind(profile, DEEP_LAYER_METERS - BUNKERS_END_LAYER_METERS, DEEP_LAYER_METERS), getMeanWind(profile, 0, BUNKERS_END_LAYER_METERS));
  if (getWindSpeed(shear) < 0.01) return mean;
  const scale = BUNKERS_DEVIATION_KNOTS / getWindSpeed(shear);
  return {u: mean.u + scale * shear.v, v: mean.v - scale * shear.u};
}

/** Returns storm-relative helicity from the ground to `top`, in m²/s². */
export function getHelicity(profile: WindLevel[], top: number, stormMotion: WindVector): number {
  const relativeWinds = sliceWindProfile(profile, 0, top).map(level => subtractWinds(level, stormMotion));
  let helicity = 0;
  for (let index = 1; index < relativeWinds.length; index++) {
    const [lower, upper] = [relativeWinds[index - 1], relativeWinds[index]];
    helicity += upper.u * lower.v - lower.u * upper.v;
  }
  return helicity / KNOTS_PER_METER_PER_SECOND ** 2;
}
