import type {AppServices} from '@skyperch/app/services';
import {openStoredStore} from '@skyperch/app/stores/storedStore';
import {sessionSchema} from '@skyperch/domain/accounts/signIn';
import {z} from 'zod';
import type {StoreApi} from 'zustand';

const sessionStateSchema = z.object({
  session: sessionSchema.nullable(),
  /** Refresh tokens of local sign-outs that `POST /auth/logout` has not acknowledged yet. */
  tokensToRevoke: z.array(z.string()),
});

export type SessionStore = StoreApi<z.infer<typeof sessionStateSchema>>;

export function openSessionStore(services: AppServices): Promise<SessionStore> {
  const {device, log} = services;

  /** The Android Keystore can fail to decrypt on every launch. The app then starts signed out, and the stored session stays until the next sign-in. */
  async function getItem(key: string): Promise<string | null> {
    try {
      return await device.secureStorage.getItem(key);
    } catch (error) {
      log.error({err: error, key}, 'failed to read secure storage');
      return null;
    }
  }

  return openStoredStore(services, 'session', sessionStateSchema, {session: null, tokensToRevoke: []}, {storage: {...device.secureStorage, getItem}, syncAcrossTabs: true});
}
