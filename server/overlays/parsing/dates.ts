import {instantSchema} from '@skyperch/domain/time';

const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const WRITTEN_TIME = new RegExp(String.raw`\b(${MONTHS.join('|')})\s+(\d\d?)\s+(?:(\d\d:\d\d:\d\d)\s+)?(?:UTC\s+)?(\d{4})\b`, 'i');

export function tryStamp(stamp: string): number | undefined {
  const digits = stamp.replace(/\D/g, '').padEnd(14, '0');
  return instantSchema.safeParse(digits.replace(/^(....)(..)(..)(..)(..)(..)$/, '$1-$2-$3T$4:$5:$6Z')).data;
}

/** Reads the digits of YYYYMMDD and as much of HHMMSS as there is, in UTC, whatever stands between them. */
export function stampTime(stamp: string): number {
  const time = tryStamp(stamp);
  if (time === undefined) throw new Error(`${stamp} is not a time`);
  return time;
}

/** Reads DDHHMM in whichever month puts it closest to `near`. */
export function dayTimeNear(dayTime: string, near: number): number {
  const date = new Date(near);
  const months = [-1, 0, 1].map(step => new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + step)).toISOString().slice(0, 7));
  const times = months.flatMap(month => tryStamp(month + dayTime) ?? []).sort((a, b) => Math.abs(a - near) - Math.abs(b - near));
  if (times.length === 0) throw new Error(`${dayTime} is not a day and time`);
  return times[0];
}

/** Finds the first date written as "Mar 25 2024" or "May 7 17:49:01 UTC 2024". */
export function findWrittenTime(text: string): number | undefined {
  const [, month, day, time = '', year] = WRITTEN_TIME.exec(text) ?? [];
  return year ? tryStamp(`${year}${String(MONTHS.indexOf(month.toUpperCase()) + 1).padStart(2, '0')}${day.padStart(2, '0')}${time}`) : undefined;
}
