import type {Clock} from '@skyperch/domain/time';

/** Starts at the given instant and runs at the normal rate. */
export function clockStartingAt(start: number): Clock {
  const offset = start - Date.now();
  return {now: () => Date.now() + offset};
}
