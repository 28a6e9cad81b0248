import {z} from 'zod';

export const RADIANS_PER_DEGREE = Math.PI / 180;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** A number written as text. Unlike plain coercion, it does not read a blank as zero. */
export const numberTextSchema = z
  .string()
  .trim()
  .min(1, 'expected a number')
  .transform(Number)
  .pipe(z.number({error: 'expected a number'}));

export const commaListSchema = z.string().transform(text => text.split(',').map(item => item.trim()));
