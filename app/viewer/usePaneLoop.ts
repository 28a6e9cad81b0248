import {useIsFocused} from '@react-navigation/native';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {UnreachableError} from '@skyperch/app/network/apiClient';
import {framesQuery} from '@skyperch/app/viewer/framesQuery';
import {useIsOnline} from '@skyperch/app/viewer/useAppPresence';
import {useAllowedChoices, useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {Frame, FrameList} from '@skyperch/domain/frames';
import {useQuery} from '@tanstack/react-query';
import {useEffect, useMemo, useState} from 'react';

export interface PaneLoop {
  /** Oldest first. */
  frames: Frame[];
  list?: FrameList;
  /** Why the last request failed. Frames from before it may still be there. */
  error?: Error;
  /** There is no network, or the server does not answer over it. */
  isOffline: boolean;
  /** When the frames were fetched. Set only while they cannot be refreshed. */
  cachedAt?: number;
  retry: () => Promise<unknown>;
}

/** Polls for a pane's frames while that pane is on screen. */
export function usePaneLoop(index: number): PaneLoop {
  const {api, clock, viewer} = useRuntime();
  const choices = useAllowedChoices();
  const options = framesQuery(api, choices, choices.panes.at(index) ?? choices.panes[0], useViewerSession('archivePage'));
  const query = useQuery({...options, enabled: useIsFocused() && index < choices.panes.length});
  const {dataUpdatedAt, refetch} = query;

  // A query with no data forgets its error at each new try, which would make the message blink.
  const [lastError, setLastError] = useState<Error>();
  if (query.error && query.error !== lastError) setLastError(query.error);
  const error = query.errorUpdatedAt > dataUpdatedAt ? lastError : undefined;
  const isOffline = !useIsOnline() || error instanceof UnreachableError;
  const isStuck = isOffline || error !== undefined;
  // Another product's frames must not stay under this one's name.
  const list = query.isPlaceholderData && isStuck ? undefined : query.data;
  const stuckAt = isStuck && list ? dataUpdatedAt : undefined;

  useEffect(() => {
    if (index === 0) viewer.map.send({type: 'retryRequests'});
  }, [viewer, index, dataUpdatedAt]);

  // A saved list may be longer than the tier now allows.
  const frames = useMemo(() => list?.frames.slice(-choices.loopFrames) ?? [], [list?.frames, choices.loopFrames]);
  return useMemo(
    () => ({frames, list, error, isOffline, cachedAt: stuckAt && stuckAt + clock.now() - Date.now(), retry: refetch}),
    [frames, list, error, isOffline, stuckAt, clock, refetch],
  );
}
