import type {AccountStatus} from '@skyperch/app/accounts/account';
import {formatLocal} from '@skyperch/app/utils/formatTime';
import type {Plan} from '@skyperch/domain/accounts/entitlement';
import {LAYERS} from '@skyperch/domain/layers/catalog';
import {TIER_LIMITS} from '@skyperch/domain/tiers';

export const PLAN_NAMES: Record<Plan, string> = {monthly: 'Monthly', yearly: 'Yearly'};
export const PLAN_PERIODS: Record<Plan, string> = {monthly: 'month', yearly: 'year'};

export const PRIVACY_NOTES = [
  'No ads and no third-party tracking.',
  'Your location only centers the map. It never leaves this device.',
  'An account holds your email address, subscription, favorites and custom regions, and nothing else.',
];

interface DataCredit {
  source: string;
  usage: string;
}

const IMAGERY_CREDIT: DataCredit = {source: 'NOAA GOES-East and GOES-West', usage: 'Satellite imagery'};
const BOUNDARY_CREDITS: DataCredit[] = [
  {source: 'Natural Earth', usage: 'Coasts, borders, roads and rivers'},
  {source: 'US Census Bureau', usage: 'States and counties'},
  {source: 'GeoNames (geonames.org), CC BY 4.0', usage: 'A selection of its cities and towns'},
];

export function listDataCredits(): DataCredit[] {
  const servedLayers = LAYERS.filter(layer => layer.kind !== 'bundled');
  const layerCredits = [...new Set(servedLayers.map(layer => layer.credit))].map(source => {
    const layerNames = servedLayers.filter(layer => layer.credit === source).map(layer => layer.name);
    return {source, usage: layerNames.join(', ')};
  });
  return [IMAGERY_CREDIT, ...layerCredits, ...BOUNDARY_CREDITS];
}

/** One sentence on the plan and its renewal or expiry date. */
export function describeSubscription({entitlement, tier}: AccountStatus): string {
  const {favorites, frames, archiveHours} = TIER_LIMITS.free;
  if (!entitlement || entitlement.status === 'none') {
    return tier === 'pro' ? 'Your subscription is active.' : `Every channel and overlay, ${frames}-frame loops, a ${archiveHours}-hour archive and ${favorites} favorite.`;
  }

  const {status, plan, expiresAt} = entitlement;
  const expiryDate = expiresAt && formatLocal(expiresAt, 'MMMM d, yyyy');
  const planSentence = plan ? `${PLAN_NAMES[plan]} plan.` : 'Your subscription is active.';
  if (status === 'expired') return 'Your Pro subscription has ended. Your favorites and regions are all kept.';
  if (tier === 'free') return 'Connect to the internet to confirm that your subscription renewed.';
  if (status === 'grace') return 'Your renewal didn’t go through. Update your payment method to keep Pro.';
  if (!expiryDate) return planSentence;
  return status === 'trial' ? `Free trial until ${expiryDate}.` : `${planSentence} Renews on ${expiryDate}.`;
}
