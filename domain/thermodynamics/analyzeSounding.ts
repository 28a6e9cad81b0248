import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {getMixingRatio} from '@skyperch/domain/thermodynamics/moisture';
import {liftParcel, type LiftedParcel} from '@skyperch/domain/thermodynamics/parcel';
import {getMostUnstableOrigin, mixLowestLayer} from '@skyperch/domain/thermodynamics/parcelOrigins';
import {getLayerMean} from '@skyperch/domain/thermodynamics/profile';
import type {WindVector} from '@skyperch/domain/thermodynamics/wind';
import {DEEP_LAYER_METERS, getBulkShear, getHelicity, getStormMotion, toWindProfile} from '@skyperch/domain/thermodynamics/windProfile';

const GRAVITY = 9.80665;
const PASCALS_PER_HECTOPASCAL = 100;

export type ParcelType = 'surface' | 'mixedLayer' | 'mostUnstable';

/** Shear and storm motion are in knots, helicity in m²/s². */
export interface WindParameters {
  shear1Km: number;
  shear6Km: number;
  helicity1Km: number;
  helicity3Km: number;
  stormMotion: WindVector;
}

export interface SoundingAnalysis {
  parcels: Record<ParcelType, LiftedParcel>;
  precipitableWaterMm: number;
  /** Null if the profile ends less than 6 km above the ground. */
  wind: WindParameters | null;
}

function getPrecipitableWaterMm(levels: SoundingLevel[]): number {
  const topPressure = levels[levels.length - 1].pressure;
  const meanMixingRatio = getLayerMean(levels, topPressure, level => getMixingRatio(level.pressure, level.dewpoint));
  return (meanMixingRatio * (levels[0].pressure - topPressure) * PASCALS_PER_HECTOPASCAL) / GRAVITY;
}

function getWindParameters(levels: SoundingLevel[]): WindParameters | null {
  const profile = toWindProfile(levels);
  if (profile[profile.length - 1].height < DEEP_LAYER_METERS) return null;
  const stormMotion = getStormMotion(profile);
  return {
    shear1Km: getBulkShear(profile, 1000),
    shear6Km: getBulkShear(profile, DEEP_LAYER_METERS),
    helicity1Km: getHelicity(profile, 1000, stormMotion),
    helicity3Km: getHelicity(profile, 3000, stormMotion),
    stormMotion,
  };
}

export function analyzeSounding(levels: SoundingLevel[]): SoundingAnalysis {
  const mixedLevels = mixLowestLayer(levels);
  return {
    parcels: {
      surface: liftParcel(levels, levels[0]),
      mixedLayer: liftParcel(mixedLevels, mixedLevels[0]),
      mostUnstable: liftParcel(levels, getMostUnstableOrigin(levels)),
    },
    precipitableWaterMm: getPrecipitableWaterMm(levels),
    wind: getWindParameters(levels),
  };
}
