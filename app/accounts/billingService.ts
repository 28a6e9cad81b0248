import type {Plan} from '@skyperch/domain/accounts/entitlement';
import type {User} from '@skyperch/domain/accounts/signIn';

export interface PlanOffer {
  plan: Plan;
  /** The price of one billing period, in major units of `currency`. */
  price: number;
  /** An ISO 4217 code. */
  currency: string;
}

/**
 * An adapter for store billing. The store reports purchases to `POST /billing/events`, and the app reads the result from `GET /entitlement` only.
 * The message of a rejected promise is shown to the user.
 */
export interface BillingService {
  getPlans: () => Promise<PlanOffer[]>;
  /** Resolves when the purchase dialog closes, also when the user cancels. */
  startPurchase: (plan: Plan) => Promise<void>;
  restore: () => Promise<void>;
  manage: () => Promise<void>;
  /** Returns the function that unsubscribes `listener`. */
  onEntitlementChange: (listener: () => void) => () => void;
}

/** `getUser` returns the signed-in user, whom a purchase is attributed to. */
export type CreateBilling = (getUser: () => User | undefined) => BillingService;
