import type {Logger} from '@skyperch/server/capability';
import type {Settings} from '@skyperch/server/settings';
import {pino, type DestinationStream} from 'pino';

/** Libraries hang row values and mail addresses on their errors, so only these fields are kept. */
function describeError(error: NodeJS.ErrnoException): object {
  return {type: error.name, code: error.code, message: error.message, stack: error.stack};
}

export function createLog(level: Settings['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({level, serializers: {err: describeError}}, destination);
}
