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
  return openStoredStore(services, 'session', sessionStateSchema, {session: null, tokensToRevoke: []}, {storage: services.device.secureStorage, syncAcrossTabs: true});
}
