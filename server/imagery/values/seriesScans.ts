import {commaListSchema} from '@skyperch/domain/numbers';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {instantSchema, SECOND} from '@skyperch/domain/time';
import type {Scan} from '@skyperch/server/imagery/scans';
import type {Sources} from '@skyperch/server/sources/createSources';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {z} from 'zod';

// Allows the longest loop plus one gap for each frame.
const MAX_TIME_COUNT = 2 * TIER_LIMITS.pro.frames;
const START_JITTER = 5 * SECOND;

export const timesParameter = commaListSchema.pipe(z.array(instantSchema).max(MAX_TIME_COUNT, `expected at most ${MAX_TIME_COUNT} times`));

/** Returns the scan in progress at `time`. Returns undefined if that scan is missing, rather than the one before it. */
export function findScanAt(scans: Scan[], time: number): Scan | undefined {
  const scan = scans.findLast(candidate => candidate.time <= time);
  return scan && time < scan.time + scan.cadence - START_JITTER ? scan : undefined;
}

/** Resolves to null if `read` hits a damaged file, so that one bad scan becomes a gap. */
export async function skipDamagedFile<Result>(sources: Sources, read: Promise<Result>): Promise<Result | null> {
  try {
    return await read;
  } catch (error) {
    if (!(error instanceof DamagedFileError)) throw error;
    await sources.reportDamage(error);
    return null;
  }
}
