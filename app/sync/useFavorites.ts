import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {ANONYMOUS_OWNER, type RecordsState, getReplica} from '@skyperch/app/sync/recordRepository';
import {listAcceptedRecords, listRecords} from '@skyperch/app/sync/replica';
import {activeFavorites} from '@skyperch/domain/sync/limits';
import {inOrder} from '@skyperch/domain/sync/order';
import type {Favorite} from '@skyperch/domain/sync/records';
import type {Tier} from '@skyperch/domain/tiers';
import {useMemo} from 'react';
import {useStore} from 'zustand';

/** `readOnly` is beyond the tier limit after a downgrade. `deviceOnly` did not fit in the account and is not synced. */
export type FavoriteStatus = 'active' | 'readOnly' | 'deviceOnly';

export interface FavoriteItem {
  favorite: Favorite;
  status: FavoriteStatus;
}

export interface FavoriteItems {
  /** The favorites that count against the tier limit, in the user's order. */
  countedItems: FavoriteItem[];
  deviceOnlyItems: FavoriteItem[];
}

function listFavoriteItems(state: RecordsState, userId: string | undefined, tier: Tier): FavoriteItems {
  const replica = getReplica(state, userId ?? ANONYMOUS_OWNER);
  const acceptedIds = new Set(listAcceptedRecords(replica, 'favorites').map(({id}) => id));
  const anonymousFavorites = userId ? listRecords(getReplica(state, ANONYMOUS_OWNER), 'favorites') : [];
  const favorites = inOrder([...listRecords(replica, 'favorites'), ...anonymousFavorites]);

  const countedFavorites = favorites.filter(({id}) => acceptedIds.has(id));
  const editableFavorites = activeFavorites(countedFavorites, tier);
  return {
    countedItems: countedFavorites.map(favorite => ({favorite, status: editableFavorites.includes(favorite) ? 'active' : 'readOnly'})),
    deviceOnlyItems: favorites.filter(({id}) => !acceptedIds.has(id)).map(favorite => ({favorite, status: 'deviceOnly'})),
  };
}

export function useFavorites(): FavoriteItems {
  const {user, tier} = useAccountStatus();
  const state = useStore(useRuntime().records.store);
  return useMemo(() => listFavoriteItems(state, user?.id, tier), [state, user?.id, tier]);
}
