import * as z from 'zod';

// Instants and durations are milliseconds in code, and ISO 8601 text on the wire and in storage.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Time is handed in, so that any past day can be replayed. */
export interface Clock {
  now: () => number;
}

export const systemClock: Clock = {now: () => Date.now()};

export const isoTimeSchema = z.iso.datetime({offset: true, error: 'expected an ISO 8601 time, such as 2027-05-06T21:30:00Z'});

const LENIENT_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:[\d.]+)?(?:Z|([-+ ])(\d\d):?(\d\d))$/;

/** Adds omitted seconds and the colon of an offset. Restores the offset's `+`, which a query string decodes as a space unless it is escaped. */
function normalizeIsoTime(text: string): string {
  const match = LENIENT_TIME_PATTERN.exec(text);
  if (!match) return text;
  const [, date, hoursAndMinutes, seconds = ':00', offsetSign, offsetHours = '00', offsetMinutes = '00'] = match;
  return `${date}T${hoursAndMinutes}${seconds}${offsetSign === '-' ? '-' : '+'}${offsetHours}:${offsetMinutes}`;
}

/** Parses a time with a UTC offset to epoch milliseconds. */
export const instantSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite(normalizeIsoTime)
  .pipe(isoTimeSchema)
  .transform(text => Date.parse(text));

export function toIsoTime(instant: number): string {
  return new Date(instant).toISOString();
}

export function floorTime(instant: number, step: number): number {
  return Math.floor(instant / step) * step;
}
