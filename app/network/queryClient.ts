import {ApiError} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import {QueryClient} from '@tanstack/react-query';

const MOST_RETRIES = 3;

/** Asking again helps after a dropped request or a busy server. Any other refusal would only be repeated. */
export function isWorthRetrying(error: unknown): boolean {
  return !(error instanceof ApiError) || ['busy', 'rate_limited', 'internal_error'].includes(error.code);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {staleTime: 10 * SECOND, retry: (failures, error) => failures < MOST_RETRIES && isWorthRetrying(error)},
      // A tap on a button should fail in plain sight when offline, and not act by surprise later.
      mutations: {networkMode: 'always'},
    },
  });
}
