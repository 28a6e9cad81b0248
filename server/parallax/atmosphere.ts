import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {CloudTop} from '@skyperch/domain/probe';

/** In hPa, meters above sea level and kelvin. */
export interface ProfileLevel {
  pressure: number;
  height: number;
  temperature: number;
}

export interface TemperatureProfile {
  source: CloudTop['profileSource'];
  /** From the surface to the tropopause. */
  levels: ProfileLevel[];
  /** The minimum surface air temperature near the location, in kelvin. */
  minSurfaceTemperature: number;
}

export type Atmosphere = (location: LatLon) => TemperatureProfile;
