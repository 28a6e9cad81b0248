import {useFocusEffect} from '@react-navigation/native';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {Runtime} from '@skyperch/app/runtime';
import {MINUTE} from '@skyperch/domain/time';
import {useQuery, type QueryClient, type UseQueryOptions} from '@tanstack/react-query';
import {useCallback} from 'react';

const SYNC_QUERY_KEY = ['sync'];

export type SyncStatus = 'syncing' | 'synced' | 'retrying';

/** As a query, sync runs on foreground and reconnect, retries with exponential backoff, and pauses in the background. */
export function getSyncQueryOptions({runSync}: Runtime): UseQueryOptions<null> {
  return {queryKey: SYNC_QUERY_KEY, queryFn: ({signal}) => runSync(signal).then(() => null), staleTime: 0, retry: true, refetchInterval: 5 * MINUTE};
}

export function scheduleSync(queryClient: QueryClient): void {
  // Without the cancellation, the refetch would join a first run that may already have read the queue.
  void queryClient.cancelQueries({queryKey: SYNC_QUERY_KEY}).then(() => queryClient.refetchQueries({queryKey: SYNC_QUERY_KEY, type: 'active'}));
}

/** Syncs whenever the calling screen gains focus. */
export function useSyncOnFocus(): SyncStatus {
  const runtime = useRuntime();
  useFocusEffect(useCallback(() => scheduleSync(runtime.queryClient), [runtime]));
  const {isFetching, isPaused, failureCount} = useQuery({...getSyncQueryOptions(runtime), enabled: false});
  if (isPaused || failureCount > 0) return 'retrying';
  return isFetching ? 'syncing' : 'synced';
}
