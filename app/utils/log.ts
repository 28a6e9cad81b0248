import {createLogger, stdSerializers} from 'browser-bunyan';

/** Never give it tokens, codes, addresses or positions. */
export type Log = Pick<ReturnType<typeof createLogger>, 'debug' | 'info' | 'warn' | 'error'>;

export function createLog(level: 'debug' | 'warn' | 'fatal'): Log {
  return createLogger({name: 'skyperch', level, serializers: stdSerializers});
}
