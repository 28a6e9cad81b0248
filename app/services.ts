import type {CreateBilling} from '@skyperch/app/accounts/billingService';
import type {Device} from '@skyperch/app/platform/device';
import type {Log} from '@skyperch/app/utils/log';
import type {Clock} from '@skyperch/domain/time';
import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

/** What an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  /** Carries requests in place of the platform's own HTTP. */
  transport?: AxiosAdapter;
  clock: Clock;
  log: Log;
  device: Device;
  /** A few words over the map, for a build whose data is not live. */
  dataBadge?: string;
  /** If omitted, the Paywall says that purchases are unavailable. */
  createBilling?: CreateBilling;
  /** Shown under the sign-in form. */
  SignInFooter?: ComponentType;
}
