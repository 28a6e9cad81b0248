import {useIsFocused} from '@react-navigation/native';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {createOverlayQuery} from '@skyperch/app/layers/overlayQuery';
import {listOverlayRequests, type OverlayRequest} from '@skyperch/app/layers/overlayRequests';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useIsInForeground} from '@skyperch/app/viewer/useAppPresence';
import {useActivePane, useAllowedChoices, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {isStale, type ServedLayer} from '@skyperch/domain/layers/layer';
import type {OverlayReply} from '@skyperch/domain/overlays/overlay';
import {useQueries, type UseQueryResult} from '@tanstack/react-query';
import {createContext, use, type ReactNode} from 'react';

export interface Overlay extends OverlayRequest {
  /** The last good reply. It stays set while requests fail. */
  reply?: OverlayReply;
  /** User-facing text, set while the request or the server's own feed is failing. */
  errorMessage?: string;
}

const OverlaysContext = createContext<Overlay[][]>([]);

function getErrorMessage(layer: ServedLayer, query: UseQueryResult<OverlayReply>): string | undefined {
  if (query.isPaused && !query.data) return 'You’re offline. This will load when the signal is back.';
  // React Query clears `error` while it refetches a query that has no data.
  if (query.errorUpdatedAt > query.dataUpdatedAt) return query.error?.message ?? 'Trying again…';
  return query.data?.status === 'failed' ? `Could not get the latest data from ${layer.credit}.` : undefined;
}

/** Loads and polls the visible layers of every pane while the Viewer is on screen. */
export function OverlaysProvider({children}: {children: ReactNode}): ReactNode {
  const runtime = useRuntime();
  const choices = useAllowedChoices();
  const [loop] = useLoops();
  const isLive = useViewerSession('archivePage') === null;
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isLoopSettled = loop.list !== undefined || loop.error !== undefined || loop.isOffline;
  const enabled = isFocused && isInForeground && isLoopSettled;

  const requestsByPane = choices.panes.map(pane => listOverlayRequests(pane, choices, loop.frames, isLive));
  const uniqueRequests = [...new Map(requestsByPane.flat().map(request => [request.key, request])).values()];
  const queries = useQueries({queries: uniqueRequests.map(request => ({...createOverlayQuery(runtime, request), enabled}))});

  function toOverlay(request: OverlayRequest): Overlay {
    const query = queries[uniqueRequests.findIndex(({key}) => key === request.key)];
    return {...request, reply: query.data, errorMessage: getErrorMessage(request.layer, query)};
  }
  return <OverlaysContext value={requestsByPane.map(requests => requests.map(toOverlay))}>{children}</OverlaysContext>;
}

/** By pane index, topmost layer first. */
export function useOverlays(): Overlay[][] {
  return use(OverlaysContext);
}

/** The active pane's overlay for `layerId`. Undefined for a bundled or hidden layer. */
export function useOverlay(layerId: string): Overlay | undefined {
  return useOverlays()[useActivePane()].find(overlay => overlay.layer.id === layerId);
}

/** The server reports a stale feed; the device's clock also detects a reply that could not be refreshed. */
export function isOverlayStale({layer, reply, isLive}: Overlay, now: number): boolean {
  if (!reply) return false;
  return reply.status === 'stale' || (isLive && isStale(layer, Date.parse(reply.dataTime), now));
}
