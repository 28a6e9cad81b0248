import type {TextStorage} from '@skyperch/app/platform/device';
import {devSetupSchema, type DevSetup} from '@skyperch/dev/setup';
import Constants from 'expo-constants';
import {Platform} from 'react-native';

const STORAGE_KEY = 'skyperch.dev.setup';

/** The API runs on the machine that serves the app, so a phone finds it from the Expo host. */
export function findDevApiUrl(): string {
  const port = process.env.EXPO_PUBLIC_DEV_API_PORT;
  if (!port) return window.location.origin;
  return `http://${Platform.OS === 'web' ? window.location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname}:${port}`;
}

/** The last answer is kept, so that a relaunch with no network stays on the same clock. */
export async function loadDevSetup(apiUrl: string, storage: TextStorage): Promise<DevSetup> {
  try {
    const setup = devSetupSchema.parse(await (await fetch(`${apiUrl}/dev/setup`)).json());
    await storage.setItem(STORAGE_KEY, JSON.stringify(setup));
    return setup;
  } catch {
    return devSetupSchema.parse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null'));
  }
}
