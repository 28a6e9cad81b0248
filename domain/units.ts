import * as z from 'zod';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

export const ZERO_CELSIUS_IN_KELVIN = 273.15;
export const KILOMETERS_PER_MILE = 1.609344;
export const KILOMETERS_PER_NAUTICAL_MILE = 1.852;
export const METERS_PER_FOOT = 0.3048;
export const MILLIMETERS_PER_INCH = 25.4;
export const KNOTS_PER_METER_PER_SECOND = 3.6 / KILOMETERS_PER_NAUTICAL_MILE;

/** With thousands separators and a true minus sign, and never "−0". */
export function formatNumber(value: number, decimals: number = 0): string {
  const rounded = Number(value.toFixed(decimals));
  return (rounded < 0 ? '−' : '') + Math.abs(rounded).toLocaleString('en-US', {minimumFractionDigits: decimals});
}

export function formatTemperature(celsius: number, units: UnitSystem): string {
  return units === 'metric' ? `${formatNumber(celsius)} °C` : `${formatNumber(toFahrenheit(celsius))} °F`;
}

export function toFahrenheit(celsius: number): number {
  return celsius * 1.8 + 32;
}

export function formatDistance(kilometers: number, units: UnitSystem | 'nautical'): string {
  const [length, unit] = ({metric: [1, 'km'], imperial: [KILOMETERS_PER_MILE, 'mi'], nautical: [KILOMETERS_PER_NAUTICAL_MILE, 'nm']} as const)[units];
  const distance = kilometers / length;
  return `${formatNumber(distance, distance < 10 ? 1 : 0)} ${unit}`;
}

/** Rounds the converted speed to a multiple of `step`. */
export function formatSpeed(knots: number, units: UnitSystem, step: number = 1): string {
  const kilometersPerHour = knots * KILOMETERS_PER_NAUTICAL_MILE;
  const [speed, unit] = units === 'metric' ? [kilometersPerHour, 'km/h'] : [kilometersPerHour / KILOMETERS_PER_MILE, 'mph'];
  return `${formatNumber(Math.round(speed / step) * step)} ${unit}`;
}

export function formatHeight(meters: number, units: UnitSystem): string {
  return units === 'metric' ? `${formatNumber(meters)} m` : `${formatNumber(meters / METERS_PER_FOOT)} ft`;
}

/** For hail and water depths. */
export function formatSize(millimeters: number, units: UnitSystem): string {
  return units === 'metric' ? `${formatNumber(millimeters)} mm` : `${formatNumber(millimeters / MILLIMETERS_PER_INCH, 2)} in`;
}
