import {followDryAdiabat, getEquivalentPotentialTemperature, type AirState} from '@skyperch/domain/thermodynamics/adiabats';
import {getDewpointFromMixingRatio, getMixingRatio} from '@skyperch/domain/thermodynamics/moisture';
import {getLayerMean} from '@skyperch/domain/thermodynamics/profile';

const MIXED_LAYER_DEPTH_HPA = 100;
const MOST_UNSTABLE_DEPTH_HPA = 300;

/** Replaces the lowest 100 hPa with one surface level that has their mean potential temperature and mixing ratio. */
export function mixLowestLayer(levels: AirState[]): AirState[] {
  const {pressure} = levels[0];
  const topPressure = pressure - MIXED_LAYER_DEPTH_HPA;
  const temperature = getLayerMean(levels, topPressure, level => followDryAdiabat(level.temperature, level.pressure, pressure));
  const mixingRatio = getLayerMean(levels, topPressure, level => getMixingRatio(level.pressure, level.dewpoint));
  return [{pressure, temperature, dewpoint: getDewpointFromMixingRatio(pressure, mixingRatio)}, ...levels.filter(level => level.pressure < topPressure)];
}

/** Returns the level with the highest equivalent potential temperature in the lowest 300 hPa. */
export function getMostUnstableOrigin(levels: AirState[]): AirState {
  return levels
    .filter(level => level.pressure >= levels[0].pressure - MOST_UNSTABLE_DEPTH_HPA)
    .reduce((best, level) => (getEquivalentPotentialTemperature(level) > getEquivalentPotentialTemperature(best) ? level : best));
}
