import {MINUTE} from '@skyperch/domain/time';
import type {Scan} from '@skyperch/server/imagery/scans';

const PREFERRED_INTERVAL = 9.5 * MINUTE;
const MAX_ADDED_SCAN_COUNT = 100;

/**
 * Returns the scans to match on the way from `startScan` through `requestedScans`, in that order.
 * `sectorScans` lists all scans on one side of `startScan`, nearest first.
 *
 * Cloud tops change too much between the frames of a sparse loop, so scans between them are added.
 * The nearest scan is always included, which keeps the search small while the motion is unknown.
 */
export function selectTrackingScans(startScan: Scan, sectorScans: Scan[], requestedScans: Set<Scan>): Scan[] {
  const candidates = sectorScans.slice(0, sectorScans.findLastIndex(scan => requestedScans.has(scan)) + 1);
  const duration = Math.abs((candidates.at(-1) ?? startScan).time - startScan.time);
  const minInterval = Math.max(PREFERRED_INTERVAL, duration / MAX_ADDED_SCAN_COUNT);

  const selected: Scan[] = [];
  for (const scan of candidates) {
    const previous = selected.at(-1);
    if (!previous || requestedScans.has(scan) || Math.abs(scan.time - previous.time) >= minInterval) selected.push(scan);
  }
  return selected;
}
