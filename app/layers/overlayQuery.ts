import type {OverlayRequest} from '@skyperch/app/layers/overlayRequests';
import type {ApiClient} from '@skyperch/app/network/apiClient';
import {isWorthRetrying} from '@skyperch/app/network/queryClient';
import type {Runtime} from '@skyperch/app/runtime';
import {overlayReplySchema, type OverlayReply} from '@skyperch/domain/overlays/overlay';
import {SECOND} from '@skyperch/domain/time';
import type {QueryClient, QueryKey, QueryState, UseQueryOptions} from '@tanstack/react-query';

const INCOMPLETE_POLL_INTERVAL = 2 * SECOND;
const FAILURE_POLL_INTERVAL = 10 * SECOND;

export function getOverlayQueryKey({key, params}: OverlayRequest): QueryKey {
  return ['overlay', key, params.times];
}

export function fetchOverlay(api: ApiClient, {layer, params}: OverlayRequest, {signal, retry}: {signal?: AbortSignal; retry?: true}): Promise<OverlayReply> {
  return api.request(overlayReplySchema, {url: `/overlays/${layer.id}`, params: {...params, retry}, signal});
}

function getPollInterval({layer, isLive}: OverlayRequest, {data, status}: QueryState<OverlayReply>): number | false {
  if (status === 'error' || data?.status === 'failed') return FAILURE_POLL_INTERVAL;
  if (data?.incomplete) return INCOMPLETE_POLL_INTERVAL;
  return isLive && layer.refreshInterval;
}

function findLatestReply(queryClient: QueryClient, key: string): OverlayReply | undefined {
  const queries = queryClient.getQueryCache().findAll({queryKey: ['overlay', key], predicate: query => query.state.data !== undefined});
  const latest = queries.sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt).at(-1);
  return latest && queryClient.getQueryData(latest.queryKey);
}

export function createOverlayQuery({api, queryClient}: Runtime, request: OverlayRequest): UseQueryOptions<OverlayReply> {
  return {
    queryKey: getOverlayQueryKey(request),
    queryFn: ({signal}) => fetchOverlay(api, request, {signal}),
    staleTime: request.layer.refreshInterval,
    refetchInterval: query => getPollInterval(request, query.state),
    retry: (failureCount, error) => failureCount < 1 && isWorthRetrying(error),
    // Each new scan changes the query key. Unlike placeholderData, initialData survives a failed request.
    // Features carry their validity, so the previous reply cannot appear on a wrong frame.
    initialData: () => findLatestReply(queryClient, request.key),
    initialDataUpdatedAt: 0,
    meta: request.isLive ? {stored: {name: `overlays/${request.key}`, schema: overlayReplySchema}} : undefined,
  };
}
