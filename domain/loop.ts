import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';
import {HOUR, MINUTE, SECOND} from '@skyperch/domain/time';
import type {ViewerState} from '@skyperch/domain/viewerState';

type LoopLength = Pick<ViewerState, 'loopFrames' | 'loopHours'>;

const SPAN_STEP = 10 * MINUTE;

export function clampLoop({loopFrames, loopHours}: LoopLength, tier: Tier): LoopLength {
  return {loopFrames: Math.min(loopFrames, TIER_LIMITS[tier].frames), loopHours: Math.min(loopHours, TIER_LIMITS[tier].archiveHours)};
}

/** The oldest instant that a tier may see. */
export function archiveStart(tier: Tier, now: number): number {
  return now - TIER_LIMITS[tier].archiveHours * HOUR;
}

function firstOfEachSlot(times: number[], slot: number): number[] {
  return times.filter((time, index) => index === 0 || Math.floor(time / slot) !== Math.floor(times[index - 1] / slot));
}

/**
 * Picks `count` of the ascending times of a window `span` long, evenly and always with the newest.
 * Slots are tied to the clock and not to the window, so a sliding window keeps its picks. Where slots are empty, finer ones make up the count.
 */
export function spreadEvenly(times: number[], count: number, span: number): number[] {
  if (times.length <= count) return times;
  // A span worked out from two clocks is a few seconds off each time, which would shift every slot.
  const steadySpan = Math.max(Math.ceil((span - MINUTE) / SPAN_STEP), 1) * SPAN_STEP;
  const picks = new Set(times.slice(-1));
  for (let slot = steadySpan / count; picks.size < count && slot >= SECOND / 20; slot /= 2) {
    // The oldest scan is first in its slot only because the window cuts that slot, and it would change with every refresh.
    for (const time of firstOfEachSlot(times, slot).slice(1).reverse()) if (picks.size < count) picks.add(time);
  }
  return times.filter(time => picks.has(time));
}
