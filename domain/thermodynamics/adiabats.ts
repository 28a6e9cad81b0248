import {EPSILON, getMixingRatio} from '@skyperch/domain/thermodynamics/moisture';
import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';

/** J/(kg K) */
export const DRY_AIR_GAS_CONSTANT = 287.047;
const DRY_AIR_HEAT_CAPACITY = 1004.666;
const KAPPA = DRY_AIR_GAS_CONSTANT / DRY_AIR_HEAT_CAPACITY;
/** J/kg */
const LATENT_HEAT_OF_VAPORIZATION = 2.50084e6;
const MAX_LOG_PRESSURE_STEP = 0.02;

/** The pressure at which potential temperature equals temperature, in hPa. */
export const REFERENCE_PRESSURE = 1000;

/** Pressure in hPa, temperature and dewpoint in °C. */
export interface AirState {
  pressure: number;
  temperature: number;
  dewpoint: number;
}

/** Returns the temperature of unsaturated air moved adiabatically from `fromPressure` to `toPressure`. */
export function followDryAdiabat(temperature: number, fromPressure: number, toPressure: number): number {
  return (temperature + ZERO_CELSIUS_IN_KELVIN) * (toPressure / fromPressure) ** KAPPA - ZERO_CELSIUS_IN_KELVIN;
}

/** Returns dT/d(ln p) along a pseudoadiabat. */
function getMoistLapseRate(temperature: number, logPressure: number): number {
  const kelvin = temperature + ZERO_CELSIUS_IN_KELVIN;
  const latentHeat = LATENT_HEAT_OF_VAPORIZATION * getMixingRatio(Math.exp(logPressure), temperature);
  const heatCapacity = DRY_AIR_HEAT_CAPACITY + (latentHeat * LATENT_HEAT_OF_VAPORIZATION * EPSILON) / (DRY_AIR_GAS_CONSTANT * kelvin ** 2);
  return (DRY_AIR_GAS_CONSTANT * kelvin + latentHeat) / heatCapacity;
}

/** Returns the temperature of saturated air moved along a pseudoadiabat, integrated with the midpoint method. */
export function followMoistAdiabat(temperature: number, fromPressure: number, toPressure: number): number {
  const logRatio = Math.log(toPressure / fromPressure);
  const stepCount = Math.ceil(Math.abs(logRatio) / MAX_LOG_PRESSURE_STEP);
  const step = logRatio / stepCount;
  let result = temperature;
  for (let index = 0; index < stepCount; index++) {
    const logPressure = Math.log(fromPressure) + index * step;
    const midpoint = result + (getMoistLapseRate(result, logPressure) * step) / 2;
    result += getMoistLapseRate(midpoint, logPressure + step / 2) * step;
  }
  return result;
}

/** Returns the state of the air at its lifting condensation level (Bolton 1980, equation 15). */
export function findLcl({pressure, temperature, dewpoint}: AirState): AirState {
  const kelvin = temperature + ZERO_CELSIUS_IN_KELVIN;
  const dewpointKelvin = Math.min(dewpoint, temperature) + ZERO_CELSIUS_IN_KELVIN;
  const lclKelvin = Math.min(1 / (1 / (dewpointKelvin - 56) + Math.log(kelvin / dewpointKelvin) / 800) + 56, kelvin);
  const lclTemperature = lclKelvin - ZERO_CELSIUS_IN_KELVIN;
  return {pressure: pressure * (lclKelvin / kelvin) ** (1 / KAPPA), temperature: lclTemperature, dewpoint: lclTemperature};
}

/** Returns kelvin. */
export function getPotentialTemperature(pressure: number, temperature: number): number {
  return followDryAdiabat(temperature, pressure, REFERENCE_PRESSURE) + ZERO_CELSIUS_IN_KELVIN;
}

/** Returns kelvin (Bolton 1980, equation 43). */
export function getEquivalentPotentialTemperature(air: AirState): number {
  const mixingRatio = getMixingRatio(air.pressure, air.dewpoint);
  const lclKelvin = findLcl(air).temperature + ZERO_CELSIUS_IN_KELVIN;
  const moistTheta = (air.temperature + ZERO_CELSIUS_IN_KELVIN) * (REFERENCE_PRESSURE / air.pressure) ** (0.2854 * (1 - 0.28 * mixingRatio));
  return moistTheta * Math.exp((3376 / lclKelvin - 2.54) * mixingRatio * (1 + 0.81 * mixingRatio));
}
