import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {ANONYMOUS_OWNER, getReplica} from '@skyperch/app/sync/recordRepository';
import {listRecords} from '@skyperch/app/sync/replica';
import type {CustomRegion} from '@skyperch/domain/sync/records';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

const NAME_COLLATOR = new Intl.Collator('en-US', {numeric: true});

/** The signed-in user's regions and the anonymous ones, sorted by name. */
export function useCustomRegions(): CustomRegion[] {
  const {user} = useAccountStatus();
  const ownerIds = user ? [user.id, ANONYMOUS_OWNER] : [ANONYMOUS_OWNER];
  return useStore(
    useRuntime().records.store,
    useShallow(state => ownerIds.flatMap(ownerId => listRecords(getReplica(state, ownerId), 'regions')).sort((first, second) => NAME_COLLATOR.compare(first.name, second.name))),
  );
}
