import {expiryOf, NO_ENTITLEMENT, subscriptionSchema, TRIAL_DAYS, type Entitlement} from '@skyperch/domain/accounts/entitlement';
import {DAY, isoTimeSchema, toIsoTime} from '@skyperch/domain/time';
import {createHmac} from 'node:crypto';
import {z} from 'zod';

export const SIGNATURE_HEADER = 'x-skyperch-signature';

const labelSchema = z.string().regex(/^[\x20-\x7e]{1,200}$/, 'expected 1 to 200 ASCII characters');

/** A subscription's whole state, as a store saw it at one time. */
export const billingEventSchema = subscriptionSchema.extend({id: labelSchema, source: labelSchema, occurredAt: isoTimeSchema});
export type BillingEvent = z.infer<typeof billingEventSchema>;

export function signBillingEvent(body: string, secret: string): string {
  return createHmac('sha256', secret).update(body).digest('hex');
}

function applyEvent(current: Entitlement, event: BillingEvent): Entitlement {
  const {status, plan, expiresAt, source} = event;
  if (status !== 'trial') return {...current, status, plan, expiresAt, source};
  if (!current.trialAvailable && current.status !== 'trial') return current;

  // A running trial can be cut short, but never made longer.
  const latestEnd = current.trialAvailable ? Date.parse(event.occurredAt) + TRIAL_DAYS * DAY : expiryOf(current);
  return {status, plan, source, expiresAt: toIsoTime(Math.min(expiryOf(event), latestEnd)), trialAvailable: false};
}

/** Replays an account's events in the order that they happened, so that the order in which they arrived does not matter. */
export function settleEntitlement(events: BillingEvent[]): Entitlement {
  return events.toSorted((first, second) => Date.parse(first.occurredAt) - Date.parse(second.occurredAt) || (first.id < second.id ? -1 : 1)).reduce(applyEvent, NO_ENTITLEMENT);
}
