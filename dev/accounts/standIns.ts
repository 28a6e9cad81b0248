import {addDevRoutes} from '@skyperch/dev/accounts/devRoutes';
import {addFaults} from '@skyperch/dev/accounts/faults';
import {startMailCatcher} from '@skyperch/dev/accounts/mailCatcher';
import {startOpenIdProvider, type OpenIdProvider} from '@skyperch/dev/accounts/openIdProvider';
import type {Clock} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import type {Environment, Settings} from '@skyperch/server/settings';

export interface AccountStandIns {
  /** The settings that point a server at these stand-ins. */
  environment: Environment;
  /** Adds the `/dev` routes. Call it before the API starts. */
  addRoutes: (api: Api, settings: Settings) => void;
  openId: OpenIdProvider;
  stop: () => Promise<void>;
}

export async function startAccountStandIns(clock: Clock, onCode?: (email: string, code: string) => void): Promise<AccountStandIns> {
  const [mail, openId] = await Promise.all([startMailCatcher(onCode), startOpenIdProvider(clock)]);

  return {
    environment: {
      SMTP_URL: mail.url,
      // Every test calls from the same address.
      SIGN_INS_PER_MINUTE: '10000',
      APPLE_ISSUER: openId.issuer,
      APPLE_CLIENT_ID: 'apple',
      GOOGLE_ISSUER: openId.issuer,
      GOOGLE_CLIENT_ID: 'google',
    },
    addRoutes: (api, settings) => {
      addFaults(api);
      addDevRoutes(api, mail, settings.BILLING_SECRET, clock);
    },
    openId,
    stop: async () => void (await Promise.all([mail.stop(), openId.stop()])),
  };
}
