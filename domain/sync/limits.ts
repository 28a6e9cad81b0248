import {ApiError} from '@skyperch/domain/errors';
import {canonicalJson} from '@skyperch/domain/sync/lastWriteWins';
import {inOrder} from '@skyperch/domain/sync/order';
import type {CustomRegion, Favorite, RecordKind, RecordTypes} from '@skyperch/domain/sync/records';
import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';

const MOST_REGIONS = 200;

const FULL_MESSAGES: Record<Tier, string> = {
  free: `The free plan keeps ${TIER_LIMITS.free.favorites} favorite. Skyperch Pro keeps ${TIER_LIMITS.pro.favorites}.`,
  pro: `You have ${TIER_LIMITS.pro.favorites} favorites, which is the limit. Delete one to add another.`,
};

/** The first by position, as many as the tier allows. A downgrade leaves the others read-only. */
export function activeFavorites(live: Favorite[], tier: Tier): Favorite[] {
  return inOrder(live).slice(0, TIER_LIMITS[tier].favorites);
}

function contentOf({position, rank, updatedAt, userId, ...content}: Favorite): string {
  return canonicalJson(content);
}

function checkFavorite(write: Favorite, live: Favorite[], tier: Tier): void {
  const current = live.find(({id}) => id === write.id);
  if (!current) {
    if (live.length >= TIER_LIMITS[tier].favorites) throw new ApiError('limit_reached', FULL_MESSAGES[tier]);
    return;
  }
  // A move is always allowed, since that is how the active favorite is picked.
  const isActive = activeFavorites([write, ...live.filter(other => other !== current)], tier).includes(write);
  if (!isActive && contentOf(write) !== contentOf(current)) throw new ApiError('limit_reached', 'This favorite is read-only. Make it the active one, or get Skyperch Pro.');
}

function checkRegion(write: CustomRegion, live: CustomRegion[]): void {
  if (live.filter(({id}) => id !== write.id).length >= MOST_REGIONS) {
    throw new ApiError('limit_reached', `You have ${MOST_REGIONS} custom regions, which is the limit. Delete one to add another.`);
  }
}

const CHECKS: {[Kind in RecordKind]: (write: RecordTypes[Kind], live: RecordTypes[Kind][], tier: Tier) => void} = {favorites: checkFavorite, regions: checkRegion};

/** Throws `limit_reached` unless the tier allows this write beside the account's live records. A delete is always allowed. */
export function checkLimits<Kind extends RecordKind>(kind: Kind, write: RecordTypes[Kind], live: RecordTypes[Kind][], tier: Tier): void {
  if (!write.deleted) CHECKS[kind](write, live, tier);
}
