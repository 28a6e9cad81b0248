import type {CreateBilling, PlanOffer} from '@skyperch/app/accounts/billingService';
import {notify} from '@skyperch/app/components/content/Notices';
import type {ApiClient} from '@skyperch/app/network/apiClient';
import {entitlementSchema, TRIAL_DAYS, type Plan, type Subscription} from '@skyperch/domain/accounts/entitlement';
import {DAY, toIsoTime, type Clock} from '@skyperch/domain/time';

const OFFERS: PlanOffer[] = [
  {plan: 'yearly', price: 59.99, currency: 'USD'},
  {plan: 'monthly', price: 7.99, currency: 'USD'},
];
const PLAN_DAYS: Record<Plan, number> = {monthly: 30, yearly: 365};

/** A BillingService that charges nothing and keeps purchases in memory. It has no management page, so `manage` expires the subscription. */
export function createMemoryBilling(api: ApiClient, clock: Clock): CreateBilling {
  const purchases = new Map<string | undefined, Subscription>();
  const listeners = new Set<() => void>();
  const getExpiryTime = (dayCount: number): string => toIsoTime(clock.now() + dayCount * DAY);

  return getUser => {
    async function reportSubscription(subscription: Subscription): Promise<Subscription> {
      const email = getUser()?.email;
      const granted = await api.request(entitlementSchema, {method: 'POST', url: '/dev/entitlement', data: {...subscription, email}});
      purchases.set(email, granted);
      listeners.forEach(listener => listener());
      return granted;
    }

    return {
      getPlans: () => Promise.resolve(OFFERS),
      startPurchase: async plan => {
        const {status} = await reportSubscription({status: 'trial', plan, expiresAt: getExpiryTime(TRIAL_DAYS)});
        if (status !== 'trial') await reportSubscription({status: 'active', plan, expiresAt: getExpiryTime(PLAN_DAYS[plan])});
      },
      restore: async () => {
        const purchase = purchases.get(getUser()?.email);
        if (purchase) await reportSubscription(purchase);
      },
      manage: async () => {
        await reportSubscription({status: 'expired', plan: null, expiresAt: getExpiryTime(0)});
        notify('info', 'The test store ended the subscription.');
      },
      onEntitlementChange: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  };
}
