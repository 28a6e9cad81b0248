import {openAccount, type Account} from '@skyperch/app/accounts/account';
import {openFileCache, type FileCache} from '@skyperch/app/cache/fileCache';
import {storeQueries} from '@skyperch/app/cache/storedQueries';
import {createField, type Field} from '@skyperch/app/field/createField';
import type {ApiClient} from '@skyperch/app/network/apiClient';
import {createQueryClient} from '@skyperch/app/network/queryClient';
import {createTileLoader, type TileLoader} from '@skyperch/app/network/tiles/tileLoader';
import type {AppServices} from '@skyperch/app/services';
import {openSettingsStore, type Settings} from '@skyperch/app/stores/settingsStore';
import {openRecordRepository, type RecordRepository} from '@skyperch/app/sync/recordRepository';
import {createSync, type RunSync} from '@skyperch/app/sync/sync';
import {createToolStore, type ToolState} from '@skyperch/app/tools/toolStore';
import {openViewer, type Viewer} from '@skyperch/app/viewer/openViewer';
import type {QueryClient} from '@tanstack/react-query';
import type {StoreApi} from 'zustand';

/** The services, and the long-lived objects that the app builds from them at launch. */
export interface Runtime extends AppServices {
  api: ApiClient;
  queryClient: QueryClient;
  account: Account;
  records: RecordRepository;
  runSync: RunSync;
  settingsStore: StoreApi<Settings>;
  fileCache: FileCache;
  tiles: TileLoader;
  viewer: Viewer;
  toolStore: StoreApi<ToolState>;
  field: Field;
}

export async function createRuntime(services: AppServices): Promise<Runtime> {
  const queryClient = createQueryClient();
  const fileCache = openFileCache(services.device.cacheDirectory, services.log);
  storeQueries(queryClient, fileCache);
  const [settingsStore, viewer, account] = await Promise.all([openSettingsStore(services), openViewer(services), openAccount(services)]);
  const records = await openRecordRepository(services, account.statusStore);
  const runSync = createSync(account, records, services.clock);
  return {
    ...services,
    api: account.api,
    account,
    records,
    runSync,
    queryClient,
    settingsStore,
    fileCache,
    tiles: createTileLoader(services, fileCache),
    viewer,
    field: createField(viewer),
    toolStore: createToolStore(viewer.session),
  };
}
