import type {TextStorage} from '@skyperch/app/platform/device';
import type {AppServices} from '@skyperch/app/services';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

/** Everything that the app keeps in the device's key-value storage. */
type StoredName = 'settings' | 'viewer' | 'session' | 'entitlement' | 'records';

const STORED_FORMAT_VERSION = 1;

const envelopeSchema = z.object({version: z.literal(STORED_FORMAT_VERSION), state: z.record(z.string(), z.unknown())});

type StorageServices = Pick<AppServices, 'device' | 'log'>;

interface StoredOptions {
  /** Defaults to `device.storage`. */
  storage?: TextStorage;
  /** Reloads the state when another browser tab saves it, so that this tab never overwrites it with a stale copy. */
  syncAcrossTabs?: boolean;
  onSaveError?: () => void;
}

/** The `state` object in `text`, or undefined if `text` is not JSON in the current format version. */
function parseEnvelope(text: string): Record<string, unknown> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text)).state;
  } catch {
    return undefined;
  }
}

/** `defaults`, overridden by each of `storedFields` that `schema` accepts. */
function recoverValidFields<State>(storedFields: Record<string, unknown>, schema: z.ZodType<State>, defaults: State): State {
  let state = {...defaults};
  for (const [name, value] of Object.entries(storedFields)) state = schema.safeParse({...state, [name]: value}).data ?? state;
  return state;
}

/** A store that loads the saved state, takes `defaults` for missing or invalid fields, and saves every change. */
export async function openStoredStore<State extends object>(
  {device, log}: StorageServices,
  name: StoredName,
  schema: z.ZodType<State>,
  defaults: State,
  {storage = device.storage, syncAcrossTabs, onSaveError}: StoredOptions = {},
): Promise<StoreApi<State>> {
  const key = `skyperch.${name}`;

  async function loadState(): Promise<State> {
    const text = await storage.getItem(key);
    if (text === null) return {...defaults};
    const storedFields = parseEnvelope(text);
    const result = schema.safeParse(storedFields);
    if (result.success) return result.data;

    log.warn({key}, 'stored state is invalid; recovering its valid fields');
    await storage.setItem(`${key}.unreadable`, text).catch((error: unknown) => log.error({err: error, key}, 'failed to back up invalid stored state'));
    return recoverValidFields(storedFields ?? {}, schema, defaults);
  }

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
