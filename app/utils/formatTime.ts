import {HOUR, MINUTE} from '@skyperch/domain/time';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';

/** An instant, or its ISO 8601 text. */
type Time = number | string;

function deviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "18:41 UTC" */
export function formatUtc(time: Time, pattern: string = 'HH:mm'): string {
  return `${formatInTimeZone(time, 'UTC', pattern)} UTC`;
}

/** "1:41 PM EST" */
export function formatLocal(time: Time, pattern: string = 'h:mm a zzz', timeZone: string = deviceTimeZone()): string {
  return formatInTimeZone(time, timeZone, pattern);
}

/** "3 min ago" */
export function formatAge(time: Time, now: number): string {
  const age = now - new Date(time).getTime();
  const hours = Math.floor(age / HOUR);
  const minutes = Math.floor((age % HOUR) / MINUTE);
  if (age < MINUTE) return 'just now';
  if (hours === 0) return `${minutes} min ago`;
  if (hours >= 72) return `${Math.floor(hours / 24)} days ago`;
  return hours < 6 && minutes > 0 ? `${hours} h ${minutes} min ago` : `${hours} h ago`;
}
