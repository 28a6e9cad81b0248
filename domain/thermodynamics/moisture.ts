import {clamp} from '@skyperch/domain/numbers';
import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';

// Temperatures are °C, pressures are hPa and mixing ratios are kg/kg. Saturation is over liquid water (Bolton 1980, equation 10).

/** Ratio of the molar masses of water vapor and dry air. */
export const EPSILON = 0.62196;

const VAPOR_PRESSURE_AT_FREEZING = 6.112;
const MAGNUS_FACTOR = 17.67;
const MAGNUS_OFFSET = 243.5;
// Models report 0 % in the stratosphere, where the dewpoint would be undefined.
const MIN_RELATIVE_HUMIDITY = 0.5;

function getVaporPressure(dewpoint: number): number {
  return VAPOR_PRESSURE_AT_FREEZING * Math.exp((MAGNUS_FACTOR * dewpoint) / (dewpoint + MAGNUS_OFFSET));
}

function getDewpointFromVaporPressure(vaporPressure: number): number {
  const logRatio = Math.log(vaporPressure / VAPOR_PRESSURE_AT_FREEZING);
  return (MAGNUS_OFFSET * logRatio) / (MAGNUS_FACTOR - logRatio);
}

/** `relativeHumidity` is in percent. */
export function getDewpoint(temperature: number, relativeHumidity: number): number {
  return getDewpointFromVaporPressure((getVaporPressure(temperature) * clamp(relativeHumidity, MIN_RELATIVE_HUMIDITY, 100)) / 100);
}

export function getMixingRatio(pressure: number, dewpoint: number): number {
  const vaporPressure = getVaporPressure(dewpoint);
  return (EPSILON * vaporPressure) / (pressure - vaporPressure);
}

export function getDewpointFromMixingRatio(pressure: number, mixingRatio: number): number {
  return getDewpointFromVaporPressure((pressure * mixingRatio) / (EPSILON + mixingRatio));
}

export function getVirtualTemperature(temperature: number, mixingRatio: number): number {
  return ((temperature + ZERO_CELSIUS_IN_KELVIN) * (mixingRatio + EPSILON)) / (EPSILON * (1 + mixingRatio)) - ZERO_CELSIUS_IN_KELVIN;
}
