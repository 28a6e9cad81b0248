import type {PlanOffer} from '@skyperch/app/accounts/billingService';
import {PLAN_PERIODS} from '@skyperch/app/content/account';

const MONTHS_PER_YEAR = 12;

/** For example, "$7.99/month". */
export function formatPrice({plan, price, currency}: PlanOffer): string {
  return `${price.toLocaleString('en-US', {style: 'currency', currency})}/${PLAN_PERIODS[plan]}`;
}

/** The discount of a yearly `offer` against the monthly one in `offers`, rounded down. It is 0 for any other offer. */
export function computeDiscountPercent(offer: PlanOffer, offers: PlanOffer[]): number {
  const monthlyOffer = offers.find(({plan}) => plan === 'monthly');
  if (offer.plan !== 'yearly' || !monthlyOffer) return 0;
  return Math.floor(100 * (1 - offer.price / (MONTHS_PER_YEAR * monthlyOffer.price)));
}
