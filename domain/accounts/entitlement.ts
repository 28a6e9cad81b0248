import type {Tier} from '@skyperch/domain/tiers';
import {DAY, isoTimeSchema} from '@skyperch/domain/time';
import * as z from 'zod';

export const TRIAL_DAYS = 14;
const GRACE_PERIOD = 3 * DAY;

const planSchema = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof planSchema>;

export const subscriptionSchema = z.object({
  /** `grace` is a renewal that the store is still trying to charge. */
  status: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
  plan: planSchema.nullable().default(null),
  expiresAt: isoTimeSchema.nullable().default(null),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const entitlementSchema = subscriptionSchema.extend({source: z.string().nullable(), trialAvailable: z.boolean()});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {status: 'none', plan: null, expiresAt: null, source: null, trialAvailable: true};

function tierOfStatus({status}: Subscription): Tier {
  return status === 'none' || status === 'expired' ? 'free' : 'pro';
}

export function expiryOf({expiresAt}: Subscription): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** A subscription lapses on time, even if the store never says so. */
export function entitlementAt(entitlement: Entitlement, now: number): Entitlement {
  const end = expiryOf(entitlement) + (entitlement.status === 'grace' ? GRACE_PERIOD : 0);
  return tierOfStatus(entitlement) === 'pro' && now >= end ? {...entitlement, status: 'expired'} : entitlement;
}

export function tierAt(entitlement: Entitlement, now: number): Tier {
  return tierOfStatus(entitlementAt(entitlement, now));
}

/**
 * Until when a device may act as Pro on the server's last answer, since a renewal may have happened unseen.
 * `fetchedAt` is by the device's clock, so that one which runs fast does not lock a subscriber out.
 */
export function cachedProUntil(entitlement: Entitlement, fetchedAt: number): number {
  return tierOfStatus(entitlement) === 'pro' ? Math.max(expiryOf(entitlement), fetchedAt) + GRACE_PERIOD : -Infinity;
}
