import {ApiError} from '@skyperch/domain/errors';
import {MINUTE, SECOND} from '@skyperch/domain/time';
import type {Settings} from '@skyperch/server/settings';
import {setTimeout as sleep} from 'node:timers/promises';

const RETRY_DELAYS = [100, 400];
const TRANSFER_TIMEOUT = 5 * MINUTE;

/** Concurrent range requests share the link, so a healthy transfer can take much longer than BUCKET_TIMEOUT_SECONDS. */
export function getBucketTimeouts({BUCKET_TIMEOUT_SECONDS}: Settings): {timeout: number; idleTimeout: number} {
  return {timeout: TRANSFER_TIMEOUT, idleTimeout: BUCKET_TIMEOUT_SECONDS * SECOND};
}

export function sourceUnavailable(): ApiError {
  return new ApiError('source_unavailable', 'NOAA is not answering right now. Try again shortly.');
}

/** S3 throttles and drops a small share of requests by design, and asks its clients to repeat them. */
export async function withRetries<Result>(attempt: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
  for (const delay of RETRY_DELAYS) {
    try {
      return await attempt();
    } catch {
      signal.throwIfAborted();
      await sleep(delay * (0.5 + Math.random()));
    }
  }
  return attempt();
}

/** An ETag comes in quotes, which a listing may escape. */
export function versionOfTag(tag: string): string {
  return tag.replaceAll(/"|&quot;|&#34;/g, '');
}

/** A `catch` handler for work that an answer can do without while the bucket is down. */
export function ignoreOutage(error: unknown): undefined {
  if (!(error instanceof ApiError && error.code === 'source_unavailable')) throw error;
}
