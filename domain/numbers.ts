import * as z from 'zod';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

/** The values from `first` in increments of `step` that do not pass `last`. */
export function createRange(first: number, last: number, step: number = 1): number[] {
  return Array.from({length: Math.floor((last - first) / step) + 1}, (_, index) => first + index * step);
}

/** A decimal number as text. Unlike `Number`, it rejects the empty string and hexadecimal, octal and binary literals. */
export const numberTextSchema = z
  .string()
  .trim()
  .regex(/^[-+.\de]+$/i, 'expected a number')
  .transform(Number)
  .pipe(z.number({error: 'expected a number'}));

export const commaListSchema = z.string().transform(text => text.split(',').map(item => item.trim()));
