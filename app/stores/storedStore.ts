import type {TextStorage} from '@skyperch/app/platform/device';
import type {AppServices} from '@skyperch/app/services';
import type {Log} from '@skyperch/app/utils/log';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

/** Everything that the app keeps in the device's key-value storage. */
type StoredName = 'settings' | 'viewer' | 'session' | 'entitlement' | 'records';

const STORED_FORMAT_VERSION = 1;

type StorageServices = Pick<AppServices, 'device' | 'log'>;

interface StoredOptions {
  /** Defaults to `device.storage`. */
  storage?: TextStorage;
  /** Reloads the state when another browser tab saves it, so that this tab never overwrites it with a stale copy. */
  syncAcrossTabs?: boolean;
  onSaveError?: () => void;
}

async function readStored<State>(storage: TextStorage, log: Log, key: string, schema: z.ZodType<State>): Promise<State | undefined> {
  const text = await storage.getItem(key);
  if (text === null) return undefined;
  try {
    return schema.parse(z.object({version: z.literal(STORED_FORMAT_VERSION), state: z.unknown()}).parse(JSON.parse(text)).state);
  } catch {
    // The next save would overwrite it, so it is kept aside, where it can still be recovered.
    await storage.setItem(`${key}.unreadable`, text).catch((error: unknown) => log.error({err: error, key}, 'could not keep an unreadable value'));
    return undefined;
  }
}

/** A store that opens with what was saved, or with the defaults where that is missing or corrupt, and saves every change. */
export async function openStoredStore<State extends object>(
  {device, log}: StorageServices,
  name: StoredName,
  schema: z.ZodType<State>,
  defaults: State,
  {storage = device.storage, syncAcrossTabs, onSaveError}: StoredOptions = {},
): Promise<StoreApi<State>> {
  const key = `skyperch.${name}`;
  const loadState = async (): Promise<State> => (await readStored(storage, log, key, schema)) ?? {...defaults};
  let loadedState: State = await loadState();
  const store = createStore<State>(() => loadedState);

  async function reloadState(): Promise<void> {
    loadedState = await loadState();
    store.setState(loadedState, true);
  }

  store.subscribe(state => {
    if (state === loadedState) return;
    storage.setItem(key, JSON.stringify({version: STORED_FORMAT_VERSION, state})).catch((error: unknown) => {
      log.error({err: error, key}, 'failed to write stored state');
      onSaveError?.();
    });
  });
  if (syncAcrossTabs) device.watchStorageKey?.(key, () => void reloadState());
  return store;
}
