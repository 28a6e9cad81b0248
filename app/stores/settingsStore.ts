import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {AppServices} from '@skyperch/app/services';
import {openStoredStore} from '@skyperch/app/stores/storedStore';
import {unitSystemSchema} from '@skyperch/domain/units';
import {z} from 'zod';
import {useStore, type StoreApi} from 'zustand';

const settingsSchema = z.object({
  units: unitSystemSchema.catch('imperial'),
  fps: z.int().min(1).max(10).catch(6),
  dataSaver: z.boolean().catch(false),
  locationPermission: z.enum(['undetermined', 'granted', 'denied']).catch('undetermined'),
});

export type Settings = z.infer<typeof settingsSchema>;

export function openSettingsStore(services: AppServices): Promise<StoreApi<Settings>> {
  return openStoredStore(services, 'settings', settingsSchema, settingsSchema.parse({}));
}

export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const {settingsStore} = useRuntime();
  return [useStore(settingsStore, settings => settings[name]), value => settingsStore.setState({[name]: value})];
}
