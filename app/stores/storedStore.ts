import type {AppServices} from '@skyperch/app/services';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

/** Everything that the app keeps in the device's key-value storage. */
type StoredName = 'settings' | 'viewer' | 'account' | 'library';

const STORED_FORMAT_VERSION = 1;

type StorageServices = Pick<AppServices, 'device' | 'log'>;

async function readStored<State>({device: {storage}, log}: StorageServices, key: string, schema: z.ZodType<State>): Promise<State | undefined> {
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
export async function openStoredStore<State extends object>(services: StorageServices, name: StoredName, schema: z.ZodType<State>, defaults: State): Promise<StoreApi<State>> {
  const key = `skyperch.${name}`;
  const saved = await readStored(services, key, schema);
  const store = createStore<State>(() => saved ?? defaults);
  store.subscribe(state => {
    services.device.storage
      .setItem(key, JSON.stringify({version: STORED_FORMAT_VERSION, state}))
      .catch((error: unknown) => services.log.error({err: error, key}, 'could not save'));
  });
  return store;
}
