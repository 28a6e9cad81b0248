import {SECTOR_CADENCE, type Sector} from '@skyperch/domain/satellites';
import {MINUTE} from '@skyperch/domain/time';

const DISK_CADENCE_BY_MODE: Partial<Record<number, number>> = {3: 15 * MINUTE, 4: 5 * MINUTE};

/** Only the full disk's cadence depends on the imager's scan mode. */
export function scanCadence(sector: Sector, mode: number): number {
  return (sector === 'F' ? DISK_CADENCE_BY_MODE[mode] : undefined) ?? SECTOR_CADENCE[sector];
}

/** When the scans that are absent between these ascending ones were due. Across a change of mode the slower cadence counts. */
export function missingScanTimes(scans: {time: number; cadence: number}[]): number[] {
  return scans.slice(1).flatMap((later, index) => {
    const earlier = scans[index];
    const cadence = Math.max(earlier.cadence, later.cadence);
    const absent = Math.max(Math.round((later.time - earlier.time) / cadence) - 1, 0);
    return Array.from({length: absent}, (_, position) => earlier.time + (position + 1) * cadence);
  });
}
