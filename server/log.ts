import type {Logger} from '@skyperch/server/capability';
import type {Settings} from '@skyperch/server/settings';
import {pino, type DestinationStream} from 'pino';

/** Omits all other properties, in which libraries put row values and email addresses. `fetch` reports the reason for a failure only in `cause`. */
function serializeError({name, code, message, stack, cause}: NodeJS.ErrnoException): object {
  return {type: name, code, message, stack, cause: cause instanceof Error ? serializeError(cause) : undefined};
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: serializeError}}, destination);
}
