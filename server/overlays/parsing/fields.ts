import {numberTextSchema, roundTo} from '@skyperch/domain/numbers';
import {SECOND} from '@skyperch/domain/time';
import {KILOMETERS_PER_MILE, KILOMETERS_PER_NAUTICAL_MILE} from '@skyperch/domain/units';
import {z} from 'zod';

/** Agencies write a number now as a number and now as text. */
export const numberField = z.union([z.number(), numberTextSchema]);
export const epochField = numberField.transform(seconds => seconds * SECOND);
export const textField = z.string().trim().min(1);

/** A detail that is blank, null or unreadable costs only itself, and not its record. */
export function optional<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z.optional(schema.optional().catch(undefined));
}

/** Keeps a decimal, so that the speed reads as issued when it is turned back. */
export function knotsFromMph(mph: number): number {
  return roundTo((mph * KILOMETERS_PER_MILE) / KILOMETERS_PER_NAUTICAL_MILE, 1);
}
