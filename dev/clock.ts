import type {Clock} from '@skyperch/domain/time';

/** Starts at the given instant and runs at the normal rate. */
export function clockStartingAt(start: number): Clock {
  const offset = start - Date.now();
  return {now: () => Date.now() + offset};
}

/** A spring afternoon on the Plains, at which tests and benchmarks start so that every run sees the same simulated weather in daylight. */
export const TEST_START_TIME = '2027-05-06T20:32:00Z';
