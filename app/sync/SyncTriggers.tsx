import {useNavigation} from '@react-navigation/native';
import {notify} from '@skyperch/app/components/content/Notices';
import {useNow} from '@skyperch/app/hooks/useNow';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {Runtime} from '@skyperch/app/runtime';
import {getReplica} from '@skyperch/app/sync/recordRepository';
import {hasNewWrite} from '@skyperch/app/sync/replica';
import {getSyncQueryOptions, scheduleSync} from '@skyperch/app/sync/useSync';
import {ApiError} from '@skyperch/domain/errors';
import {DEFAULT_VIEW} from '@skyperch/domain/views/catalog';
import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';

function subscribeToSyncTriggers({account, records, queryClient}: Runtime): () => void {
  const unsubscribers = [
    account.billing?.onEntitlementChange(() => scheduleSync(queryClient)),
    account.statusStore.subscribe((status, previousStatus) => {
      if (status.user?.id === previousStatus.user?.id) return;
      scheduleSync(queryClient);
      void queryClient.invalidateQueries({predicate: query => query.state.status === 'error'});
    }),
    records.store.subscribe((state, previousState) => {
      const {user} = account.statusStore.getState();
      if (user && hasNewWrite(getReplica(state, user.id), getReplica(previousState, user.id))) scheduleSync(queryClient);
    }),
    // A `pro_required` response means that the cached entitlement is stale.
    queryClient.getQueryCache().subscribe(event => {
      if (event.type !== 'updated' || event.action.type !== 'error') return;
      if (event.action.error instanceof ApiError && event.action.error.code === 'pro_required') scheduleSync(queryClient);
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
}

function subscribeToSignOut({account, viewer}: Runtime): () => void {
  return account.statusStore.subscribe((status, previousStatus) => {
    if (status.user || !previousStatus.user) return;
    notify('info', 'You are signed out.');
    // The box of a custom view is account data, which the next user must not see.
    if (viewer.choices.getState().viewId === 'custom') viewer.chooseView(DEFAULT_VIEW.id);
  });
}

function subscribeToWriteErrors({account, records}: Runtime, openPaywall: () => void): () => void {
  return records.errorStore.subscribe(({error}) => {
    if (!error) return;
    if (!error.isFavoriteLimit || account.statusStore.getState().tier === 'pro') return notify('error', error.message);
    account.paywallStore.setState({reason: error.message});
    openPaywall();
  });
}

/** Renders nothing. Keeps the entitlement, favorites and regions synced while the app is open, and reports write errors. */
export function SyncTriggers(): null {
  const runtime = useRuntime();
  const {account} = runtime;
  const navigation = useNavigation();
  const now = useNow();

  useQuery({...getSyncQueryOptions(runtime), notifyOnChangeProps: []});
  useEffect(() => subscribeToSyncTriggers(runtime), [runtime]);
  useEffect(() => subscribeToSignOut(runtime), [runtime]);
  useEffect(() => account.updateStatus(), [account, now]);
  useEffect(() => subscribeToWriteErrors(runtime, () => navigation.navigate('paywall')), [runtime, navigation]);
  return null;
}
