import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';

/** Eastward (`u`) and northward (`v`) components. */
export interface WindVector {
  u: number;
  v: number;
}

/** `direction` is where the wind blows from, in degrees true. */
export function toWindVector(direction: number, speed: number): WindVector {
  return {u: -speed * Math.sin(direction * RADIANS_PER_DEGREE), v: -speed * Math.cos(direction * RADIANS_PER_DEGREE)};
}

export function getWindSpeed({u, v}: WindVector): number {
  return Math.hypot(u, v);
}

/** Returns where the wind blows from, in degrees true, in [0, 360). */
export function getWindDirection({u, v}: WindVector): number {
  return (Math.atan2(u, v) / RADIANS_PER_DEGREE + 180) % 360;
}

export function subtractWinds(first: WindVector, second: WindVector): WindVector {
  return {u: first.u - second.u, v: first.v - second.v};
}
