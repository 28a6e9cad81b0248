import {type Account, openAccount} from '@skyperch/app/accounts/account';
import type {Device} from '@skyperch/app/platform/device';
import type {AppServices} from '@skyperch/app/services';
import {ANONYMOUS_OWNER, type RecordRepository, getReplica, openRecordRepository} from '@skyperch/app/sync/recordRepository';
import {listRecords} from '@skyperch/app/sync/replica';
import {type RunSync, createSync} from '@skyperch/app/sync/sync';
import {createLog} from '@skyperch/app/utils/log';
import {createMemoryStorage} from '@skyperch/dev-app/testing/memoryStorage';
import {inOrder} from '@skyperch/domain/sync/order';
import type {Favorite} from '@skyperch/domain/sync/records';
import type {Clock} from '@skyperch/domain/time';
import {type AxiosAdapter, AxiosError, getAdapter} from 'axios';

function respondWith(status: number, data: unknown): AxiosAdapter {
  return config => {
    const response = {status, data, statusText: '', headers: {}, config};
    return status < 400 ? Promise.resolve(response) : Promise.reject(new AxiosError(`HTTP ${status}`, undefined, config, undefined, response));
  };
}

const sendRequest = getAdapter('fetch');
const failWith = (code: string): Promise<never> => Promise.reject(new AxiosError(code, code));

export const NETWORKS = {
  online: sendRequest,
  offline: () => failWith(AxiosError.ERR_NETWORK),
  timeout: () => failWith(AxiosError.ECONNABORTED),
  /** The server handles the request, but the response does not arrive. */
  lostResponse: config => sendRequest(config).finally(() => failWith(AxiosError.ERR_NETWORK)),
  serverError: respondWith(500, {code: 'internal_error', message: 'Something went wrong.'}),
  badGateway: respondWith(502, '<h1>Bad Gateway</h1>'),
  captivePortal200: respondWith(200, '<h1>Log in to hotel Wi-Fi</h1>'),
  captivePortal401: respondWith(401, '<h1>Log in to hotel Wi-Fi</h1>'),
} satisfies Record<string, AxiosAdapter>;

type DeviceStorage = Pick<Device, 'storage' | 'secureStorage'>;

/** The app's account and sync logic without React Native, for Node tests against the real routes. */
export interface HeadlessApp {
  account: Account;
  records: RecordRepository;
  runSync: RunSync;
  setNetwork: (network: AxiosAdapter) => void;
  /** In list order. `ownerId` defaults to the signed-in user. */
  listFavorites: (ownerId?: string) => Favorite[];
  /** A new instance on the same storage, online. */
  restart: () => Promise<HeadlessApp>;
}

export async function launchHeadlessApp(
  apiUrl: string,
  clock: Clock,
  device: DeviceStorage = {storage: createMemoryStorage(), secureStorage: createMemoryStorage()},
): Promise<HeadlessApp> {
  let currentNetwork: AxiosAdapter = NETWORKS.online;
  const services: AppServices = {apiUrl, clock, log: createLog('fatal'), device: device as Device, transport: config => currentNetwork(config)};
  const account = await openAccount(services);
  const records = await openRecordRepository(services, account.statusStore);
  return {
    account,
    records,
    runSync: createSync(account, records, clock),
    setNetwork: network => {
      currentNetwork = network;
    },
    listFavorites: (ownerId = account.statusStore.getState().user?.id ?? ANONYMOUS_OWNER) => inOrder(listRecords(getReplica(records.store.getState(), ownerId), 'favorites')),
    restart: () => launchHeadlessApp(apiUrl, clock, device),
  };
}
