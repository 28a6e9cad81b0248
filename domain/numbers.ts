import {z} from 'zod';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** A decimal number as text. Unlike `Number`, it rejects the empty string and hexadecimal, octal and binary literals. */
export const numberTextSchema = z
  .string()
  .trim()
  .regex(/^[-+.\de]+$/i, 'expected a number')
  .transform(Number)
  .pipe(z.number({error: 'expected a number'}));

export const commaListSchema = z.string().transform(text => text.split(',').map(item => item.trim()));
