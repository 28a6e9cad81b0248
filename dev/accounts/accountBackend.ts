import {createMemoryStores} from '@skyperch/dev/accounts/memoryStores';
import type {OpenIdProvider} from '@skyperch/dev/accounts/openIdProvider';
import {startAccountStandIns} from '@skyperch/dev/accounts/standIns';
import {testSettings} from '@skyperch/dev/testing/testContext';
import {systemClock, type Clock} from '@skyperch/domain/time';
import {createAccounts, type AccountStores} from '@skyperch/server/accounts/createAccounts';
import type {Logger} from '@skyperch/server/capability';
import {createApi} from '@skyperch/server/http/api';
import {createLog} from '@skyperch/server/log';
import type {Environment, Settings} from '@skyperch/server/settings';

export interface BackendOptions {
  stores?: AccountStores;
  clock?: Clock;
  log?: Logger;
  environment?: Environment;
}

export interface AccountBackend {
  url: string;
  settings: Settings;
  openId: OpenIdProvider;
  stop: () => Promise<void>;
}

/** The real account, billing and sync routes with the `/dev` ones, on a free port. It keeps all in memory unless it is given stores. */
export async function startAccountBackend({
  stores = createMemoryStores(),
  clock = systemClock,
  log = createLog('silent'),
  environment,
}: BackendOptions = {}): Promise<AccountBackend> {
  const standIns = await startAccountStandIns(clock);
  const settings = testSettings({...standIns.environment, ...environment});
  const accounts = createAccounts({settings, clock, log}, stores);
  const api = await createApi({settings, clock, log}, [accounts], accounts.identifyCaller);
  standIns.addRoutes(api, settings);

  const url = await api.listen({host: '127.0.0.1', port: 0});
  const stop = async (): Promise<void> => {
    api.server.close().closeAllConnections();
    await Promise.all([api.close(), standIns.stop()]);
  };
  return {url, settings, openId: standIns.openId, stop};
}
