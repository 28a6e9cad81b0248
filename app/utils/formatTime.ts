import {UTCDateMini} from '@date-fns/utc/date/mini';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {toZonedTime} from 'date-fns-tz/toZonedTime';
import {format} from 'date-fns/format';

/** An instant, or its ISO 8601 text. */
type Time = number | string;

/** On Hermes, creating an Intl formatter is a slow native call, and the Viewer formats a time for every frame of the loop. */
const zoneNameFormatters = new Map<string, Intl.DateTimeFormat>();
let deviceTimeZone = {name: '', expiresAt: -Infinity};

/** The cached value expires, because a user can drive into another time zone. */
function getDeviceTimeZone(): string {
  if (Date.now() >= deviceTimeZone.expiresAt) deviceTimeZone = {name: Intl.DateTimeFormat().resolvedOptions().timeZone, expiresAt: Date.now() + MINUTE};
  return deviceTimeZone.name;
}

/** date-fns-tz reads the name with `formatToParts`, which on Hermes for iOS truncates "GMT+2" to "GMT". */
function getZoneName(time: Time, timeZone: string): string {
  const formatter = zoneNameFormatters.get(timeZone) ?? new Intl.DateTimeFormat('en-US', {timeZone, hour: 'numeric', timeZoneName: 'short'});
  zoneNameFormatters.set(timeZone, formatter);
  const words = formatter.format(new Date(time)).split(/\s/);
  return words[words.length - 1];
}

/** date-fns-tz is unsuitable: it is an hour off for a UTC time that the device's zone skips at the start of daylight saving time. */
function formatInUtc(time: Time, pattern: string): string {
  return format(new UTCDateMini(time), pattern);
}

/** "18:41 UTC" */
export function formatUtc(time: Time, pattern: string = 'HH:mm'): string {
  return `${formatInUtc(time, pattern)} UTC`;
}

/** "18Z" */
export function formatZuluHour(time: Time): string {
  return `${formatInUtc(time, 'HH')}Z`;
}

/** "1:41 PM EST" */
export function formatLocal(time: Time, pattern: string = 'h:mm a zzz', timeZone: string = getDeviceTimeZone()): string {
  const patternWithZone = pattern.replace('zzz', () => `'${getZoneName(time, timeZone)}'`);
  // `formatInTimeZone` does the same, but imports all of date-fns.
  return format(toZonedTime(time, timeZone), patternWithZone);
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
