import {clamp} from '@skyperch/domain/numbers';

/** Eases from 0 at `from` to 1 at `to`. The range may run downward. */
export function ramp(value: number, from: number, to: number): number {
  const fraction = clamp((value - from) / (to - from), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

/** 1 at no distance, about a third at `width`. */
export function bell(distance: number, width: number): number {
  return Math.exp(-(distance * distance) / (width * width));
}

/** A number from 0 to 1 that looks random and depends only on two integers. */
export function chance(first: number, second: number): number {
  let bits = Math.imul(first, 0x9e3779b1) ^ Math.imul(second + 1, 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 16), 0x7feb352d);
  bits = Math.imul(bits ^ (bits >>> 15), 0x846ca68b);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}
