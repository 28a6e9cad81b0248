import {z} from 'zod';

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

/** A time parameter, read as an instant. */
export const instantSchema = z
  .string()
  .trim()
  .toUpperCase()
  .pipe(isoTimeSchema)
  .transform(text => Date.parse(text));

export function toIsoTime(instant: number): string {
  return new Date(instant).toISOString();
}

export function floorTime(instant: number, step: number): number {
  return Math.floor(instant / step) * step;
}
