import {interpolate} from '@skyperch/domain/numbers';

// A profile is a list of levels ordered from the ground up, so pressure decreases with the index.

interface PressureLevel {
  pressure: number;
}

/** Interpolates linearly in log-pressure. Returns the nearest end's value when `pressure` is outside the profile. */
export function interpolateAtPressure<Level extends PressureLevel>(levels: Level[], pressure: number, getValue: (level: Level) => number): number {
  const upperIndex = levels.findIndex(level => level.pressure <= pressure);
  if (upperIndex === 0) return getValue(levels[0]);
  if (upperIndex < 0) return getValue(levels[levels.length - 1]);
  const [lower, upper] = [levels[upperIndex - 1], levels[upperIndex]];
  return interpolate(getValue(lower), getValue(upper), Math.log(pressure / lower.pressure) / Math.log(upper.pressure / lower.pressure));
}

/** Returns the pressure-weighted mean from the ground to `topPressure`. */
export function getLayerMean<Level extends PressureLevel>(levels: Level[], topPressure: number, getValue: (level: Level) => number): number {
  const samples = levels.filter(level => level.pressure > topPressure).map(level => ({pressure: level.pressure, value: getValue(level)}));
  samples.push({pressure: topPressure, value: interpolateAtPressure(levels, topPressure, getValue)});
  let integral = 0;
  for (let index = 1; index < samples.length; index++) {
    const [lower, upper] = [samples[index - 1], samples[index]];
    integral += ((lower.value + upper.value) / 2) * (lower.pressure - upper.pressure);
  }
  return integral / (levels[0].pressure - topPressure);
}
