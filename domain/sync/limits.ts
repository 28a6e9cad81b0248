import {canonicalJson} from '@skyperch/domain/sync/lastWriteWins';
import {inOrder} from '@skyperch/domain/sync/order';
import type {CustomRegion, Favorite, RecordKind, RecordTypes} from '@skyperch/domain/sync/records';
import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';

const MAX_REGION_COUNT = 200;

const FAVORITE_LIMIT_MESSAGES: Record<Tier, string> = {
  free: `The free plan keeps ${TIER_LIMITS.free.favorites} favorite. Pro keeps ${TIER_LIMITS.pro.favorites}.`,
  pro: `You have ${TIER_LIMITS.pro.favorites} favorites, which is the limit. Delete one to add another.`,
};

/** The first by position, as many as the tier allows. A downgrade leaves the others read-only. */
export function activeFavorites(live: Favorite[], tier: Tier): Favorite[] {
  return inOrder(live).slice(0, TIER_LIMITS[tier].favorites);
}

/** The user-facing message if `tier` allows no more than `favoriteCount` favorites. */
export function checkFavoriteCount(favoriteCount: number, tier: Tier): string | undefined {
  return favoriteCount < TIER_LIMITS[tier].favorites ? undefined : FAVORITE_LIMIT_MESSAGES[tier];
}

function contentOf({position, rank, updatedAt, userId, ...content}: Favorite): string {
  return canonicalJson(content);
}

function findFavoriteViolation(write: Favorite, live: Favorite[], tier: Tier): string | undefined {
  const current = live.find(({id}) => id === write.id);
  if (!current) return checkFavoriteCount(live.length, tier);

  const isActive = activeFavorites([write, ...live.filter(other => other !== current)], tier).includes(write);
  // A move is always allowed, since that is how the active favorite is picked.
  const isOnlyMoved = contentOf(write) === contentOf(current);
  return isActive || isOnlyMoved ? undefined : 'This favorite is read-only. Make it the active one, or get Skyperch Pro.';
}

function findRegionViolation(write: CustomRegion, live: CustomRegion[]): string | undefined {
  return live.filter(({id}) => id !== write.id).length < MAX_REGION_COUNT
    ? undefined
    : `You have ${MAX_REGION_COUNT} custom regions, which is the limit. Delete one to add another.`;
}

type Rule<Item> = (write: Item, live: Item[], tier: Tier) => string | undefined;
const RULES: {[Kind in RecordKind]: Rule<RecordTypes[Kind]>} = {favorites: findFavoriteViolation, regions: findRegionViolation};

/** The user-facing message if `tier` does not allow `write`, given the account's `live` records. A delete is always allowed. */
export function findLimitViolation<Kind extends RecordKind>(kind: Kind, write: RecordTypes[Kind], live: RecordTypes[Kind][], tier: Tier): string | undefined {
  return write.deleted ? undefined : RULES[kind](write, live, tier);
}
