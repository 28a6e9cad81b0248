import {startAccountBackend, type AccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {call, testSession, type Reply} from '@skyperch/dev/accounts/backendClient';
import {createTestContext} from '@skyperch/dev/testing/testContext';
import type {Session} from '@skyperch/domain/accounts/signIn';
import type {Tier} from '@skyperch/domain/tiers';
import {toIsoTime} from '@skyperch/domain/time';
import {postgresStores} from '@skyperch/server/accounts/createAccounts';
import {beforeAll, describe} from 'vitest';

interface Subject {
  backend: () => AccountBackend;
  send: (route: string, body?: object, session?: Session) => Promise<Reply>;
  signIn: (tier: Tier, email?: string) => Promise<Session>;
  /** The server's clock stands still but for this. */
  pass: (duration: number) => void;
  /** A time that far from the server's present. */
  at: (offset: number) => string;
}

/** Runs one suite twice: on the in-memory backend and on PostgreSQL. */
export function describeContract(title: string, suite: (subject: Subject) => void): void {
  describe.each(['memory', 'PostgreSQL'])(`${title} in %s`, storage => {
    let now = Date.now();
    let backend: AccountBackend;

    beforeAll(async () => {
      const context = storage === 'memory' ? undefined : await createTestContext();
      backend = await startAccountBackend({clock: {now: () => now}, stores: context && postgresStores(context.database)});
      return () => backend.stop().then(context?.close);
    });

    suite({
      backend: () => backend,
      send: (route, body, session) => call(backend.url, route, body, session),
      signIn: (tier, email) => testSession(backend.url, tier, email),
      pass: duration => void (now += duration),
      at: offset => toIsoTime(now + offset),
    });
  });
}
