import {ApiError} from '@skyperch/domain/errors';
import {archiveStart} from '@skyperch/domain/loop';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {MINUTE, toIsoTime, type Clock} from '@skyperch/domain/time';
import type {OverlayRequest} from '@skyperch/server/overlays/provider';
import {isDeepStrictEqual} from 'node:util';

const LAST_STEP_VALIDITY = 5 * MINUTE;
/** The oldest frame of a loop stays on screen for a while after it leaves the archive. */
const ARCHIVE_GRACE_PERIOD = 10 * MINUTE;

export type Validity = Pick<OverlayFeature, 'validFrom' | 'validTo'>;

/** One frame of the requested loop. */
export interface LoopStep extends Validity {
  /** The instant whose data the frame shows. */
  time: number;
  /** The previous frame's `time`. For the first frame, the request's `from` if it has one. */
  previousTime: number;
}

/** Returns the oldest time that the caller may request. Rejects if the request's `time` is older. */
export async function requireArchiveAccess({time, caller}: OverlayRequest, clock: Clock): Promise<number> {
  const {tier} = await caller();
  const oldestTime = archiveStart(tier, clock.now()) - ARCHIVE_GRACE_PERIOD;
  if (time < oldestTime) throw new ApiError(tier === 'pro' ? 'not_found' : 'pro_required', `This archive reaches back ${TIER_LIMITS[tier].archiveHours} hours.`);
  return oldestTime;
}

/** The frames of `request` that lie in the caller's archive, oldest first. Never empty. */
export async function listLoopSteps(request: OverlayRequest, clock: Clock): Promise<LoopStep[]> {
  const {instants, live, from} = request;
  const oldestTime = await requireArchiveAccess(request, clock);
  const times = instants.filter(instant => instant >= oldestTime);

  // In a live loop the last instant is the present, and the newest frame shows its data.
  const frameTimes = live && times.length > 1 ? times.slice(0, -1) : times;
  const lastTime = times[times.length - 1];
  return frameTimes.map((frameTime, index) => {
    const isLast = index === frameTimes.length - 1;
    const time = isLast ? lastTime : frameTime;
    const validTo = isLast ? time + LAST_STEP_VALIDITY : frameTimes[index + 1];
    const previousTime = index > 0 ? frameTimes[index - 1] : Math.max(from ?? time, oldestTime);
    return {time, previousTime, validFrom: toIsoTime(frameTime), validTo: isLast && live ? null : toIsoTime(validTo)};
  });
}

/** Pairs each step with its entry in `sources`, and merges adjacent steps whose sources are equal. Steps without a source are dropped. */
export function mergeSteps<Source>(steps: LoopStep[], sources: (Source | undefined)[]): {source: Source; validity: Validity}[] {
  const spans: {source: Source; validity: Validity}[] = [];
  steps.forEach(({validFrom, validTo}, index) => {
    const source = sources[index];
    if (source === undefined) return;
    if (index > 0 && isDeepStrictEqual(source, sources[index - 1])) spans[spans.length - 1].validity.validTo = validTo;
    else spans.push({source, validity: {validFrom, validTo}});
  });
  return spans;
}
