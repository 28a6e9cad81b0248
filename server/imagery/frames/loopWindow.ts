import {archiveStart} from '@skyperch/domain/loop';
import {numberTextSchema} from '@skyperch/domain/numbers';
import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';
import {HOUR, instantSchema} from '@skyperch/domain/time';
import {z} from 'zod';

export const windowQuerySchema = z
  .object({
    count: numberTextSchema.pipe(z.int({error: 'expected a whole number'}).min(1, 'expected at least 1')).optional(),
    to: instantSchema.optional(),
    from: instantSchema.optional(),
    hours: numberTextSchema.pipe(z.number().min(0, 'expected 0 or more')).optional(),
    after: instantSchema.optional(),
  })
  .refine(({from = -Infinity, to = Infinity}) => from <= to, {path: ['from'], error: 'must not be later than `to`', when: ({issues}) => issues.length === 0})
  .refine(({from, hours, after}) => [from, hours, after].filter(Boolean).length <= 1, 'give only one of `from`, `hours` and `after`');

/** Which scans a loop holds: `count` of those between two instants, both included. */
export interface LoopWindow {
  from: number;
  to: number;
  count: number;
  pick: 'newest' | 'oldest' | 'spread';
}

export function loopWindow({count = Infinity, from, hours, after, ...query}: z.infer<typeof windowQuerySchema>, tier: Tier, now: number): LoopWindow {
  const to = Math.min(query.to ?? now, now);
  const starting = (start: number, pick: LoopWindow['pick']): LoopWindow => ({
    from: Math.max(start, archiveStart(tier, now)),
    to,
    count: Math.min(count, TIER_LIMITS[tier].frames),
    pick,
  });
  if (after !== undefined) return starting(after + 1, 'oldest');
  if (from !== undefined) return starting(from, 'spread');
  return hours ? starting(to - hours * HOUR, 'spread') : starting(-Infinity, 'newest');
}
