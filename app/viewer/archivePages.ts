import type {ArchivePage} from '@skyperch/app/stores/viewerSession';
import type {FrameList} from '@skyperch/domain/frames';
import {HOUR, SECOND, toIsoTime} from '@skyperch/domain/time';

/** The scans before a time, or null where the next older one would lie past the tier's edge. */
export function pageBefore(scanTime: string, {archiveStart, cadenceSeconds}: FrameList): ArchivePage | null {
  const time = Date.parse(scanTime);
  return time - cadenceSeconds * SECOND < Date.parse(archiveStart) ? null : {to: toIsoTime(time - 1)};
}

/** The scans after a time, or null where a loop of that many hours would reach the present. */
export function pageAfter(scanTime: string, loopHours: number, now: number): ArchivePage | null {
  if (loopHours === 0) return {after: scanTime};
  const end = Date.parse(scanTime) + loopHours * HOUR;
  return end < now ? {to: toIsoTime(end)} : null;
}
