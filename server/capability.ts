import type {Clock} from '@skyperch/domain/time';
import type {Database} from '@skyperch/server/db/database';
import type {Api} from '@skyperch/server/http/api';
import type {RecurringJob} from '@skyperch/server/jobs/recurringJob';
import type {Settings} from '@skyperch/server/settings';
import type {FastifyBaseLogger} from 'fastify';

export type Logger = FastifyBaseLogger;

/** What every capability is built from. */
export interface ServerContext {
  settings: Settings;
  clock: Clock;
  log: Logger;
  database: Database;
}

/** The time of the newest data from each source by name, or null for one that has never loaded. */
export type SourceTimes = Record<string, number | null>;

/** One folder's contribution to the running server. */
export interface Capability {
  addRoutes?: (api: Api) => void;
  jobs?: RecurringJob[];
  sourceTimes?: () => Promise<SourceTimes>;
  close?: () => Promise<void>;
}
