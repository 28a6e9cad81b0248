import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import type {CloudTop} from '@skyperch/domain/probe';
import {METERS_PER_FOOT} from '@skyperch/domain/units';
import type {AbiImage} from '@skyperch/server/abi/abiImage';
import {minimumWithin} from '@skyperch/server/abi/pointValues';
import type {TemperatureProfile} from '@skyperch/server/parallax/atmosphere';
import {getCloudHeight} from '@skyperch/server/parallax/cloudHeight';
import {getPressureAbove, getPressureAltitude} from '@skyperch/server/parallax/standardAtmosphere';

/** About 17 km, which is outside an overshooting top but inside its anvil. */
const ANVIL_RADIUS_DEGREES = 0.15;
const ANVIL_BEARINGS = [0, 45, 90, 135, 180, 225, 270, 315].map(degrees => degrees * RADIANS_PER_DEGREE);
/** In kelvin. A whole anvil can be colder than the profile's tropopause, so an overshooting top must also be colder than its surroundings. */
const MIN_ANVIL_CONTRAST = 5;

/** The mean temperature on a circle around `center`. NaN if no point of the circle has a value. */
function getAnvilTemperature(image: AbiImage, center: LatLon): number {
  const temperatures = ANVIL_BEARINGS.flatMap(bearing => {
    const lat = center.lat + ANVIL_RADIUS_DEGREES * Math.cos(bearing);
    const lon = center.lon + (ANVIL_RADIUS_DEGREES * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE);
    return minimumWithin(image, {lat, lon}, 0) ?? [];
  });
  return temperatures.reduce((sum, temperature) => sum + temperature, 0) / temperatures.length;
}

/** Estimates the top of the cloud that the channel 13 `image` shows at `location`. Null for clear ground or a missing pixel. */
export function estimateCloudTop(image: AbiImage, location: LatLon, profile: TemperatureProfile): CloudTop | null {
  const temperature = minimumWithin(image, location, 0) ?? NaN;
  const height = getCloudHeight(profile, temperature);
  if (height === 0) return null;

  const levelBelow = profile.levels.findLast(level => level.height < height) ?? profile.levels[0];
  const pressureAltitude = getPressureAltitude(getPressureAbove(levelBelow, height, temperature));
  const isAboveTropopause = levelBelow === profile.levels.at(-1);
  return {
    heightKm: Math.round(height / 100) / 10,
    flightLevel: 10 * Math.round(pressureAltitude / METERS_PER_FOOT / 1000),
    isOvershooting: isAboveTropopause && getAnvilTemperature(image, location) - temperature >= MIN_ANVIL_CONTRAST,
    profileSource: profile.source,
  };
}
