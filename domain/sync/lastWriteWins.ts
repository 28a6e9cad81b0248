import type {SyncedRecord} from '@skyperch/domain/sync/records';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';

const CLOCK_TOLERANCE = 5 * MINUTE;

/** The same text for the same value, whatever the order of its keys. */
export function canonicalJson(value: object): string {
  return JSON.stringify(value, (_key, part: unknown) =>
    part && typeof part === 'object' && !Array.isArray(part) ? Object.fromEntries(Object.entries(part).sort(([first], [second]) => (first < second ? -1 : 1))) : part,
  );
}

/** Writes of the same instant are settled by content, a delete first, so that the order of arrival never matters. */
export function supersedes(write: SyncedRecord, other: SyncedRecord): boolean {
  const lead = Date.parse(write.updatedAt) - Date.parse(other.updatedAt) || Number(write.deleted) - Number(other.deleted);
  return lead === 0 ? canonicalJson({...write, userId: null}) > canonicalJson({...other, userId: null}) : lead > 0;
}

/** An edit is always newer than the version that it changes, even on a device whose clock is slow. */
export function editTime(edited: SyncedRecord, now: number): string {
  return toIsoTime(Math.max(now, Date.parse(edited.updatedAt) + 1));
}

/** A time from the future would beat every honest edit until it came, so it counts as now. */
export function believableTime(updatedAt: string, now: number): string {
  return Date.parse(updatedAt) > now + CLOCK_TOLERANCE ? toIsoTime(now) : updatedAt;
}

/** Milliseconds to add to `deviceTime` to match `serverTime`. A difference within CLOCK_TOLERANCE may be network latency, and gives 0. */
export function computeClockOffset(serverTime: string, deviceTime: number): number {
  const difference = Date.parse(serverTime) - deviceTime;
  return Math.abs(difference) > CLOCK_TOLERANCE ? difference : 0;
}
