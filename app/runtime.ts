import {createApiClient, type ApiClient} from '@skyperch/app/network/apiClient';
import {createQueryClient} from '@skyperch/app/network/queryClient';
import type {AppServices} from '@skyperch/app/services';
import {openSettingsStore, type Settings} from '@skyperch/app/stores/settingsStore';
import type {QueryClient} from '@tanstack/react-query';
import type {StoreApi} from 'zustand';

/** The services, and the long-lived objects that the app builds from them at launch. */
export interface Runtime extends AppServices {
  api: ApiClient;
  queryClient: QueryClient;
  settingsStore: StoreApi<Settings>;
}

export async function createRuntime(services: AppServices): Promise<Runtime> {
  return {...services, api: createApiClient(services), queryClient: createQueryClient(), settingsStore: await openSettingsStore(services)};
}
