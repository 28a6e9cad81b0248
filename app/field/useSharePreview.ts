import type {ShareFormat} from '@skyperch/app/field/pageRequests';
import type {ShareComposer} from '@skyperch/app/field/useShareComposer';
import {useMapEvent} from '@skyperch/app/map/useMap';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useReducer} from 'react';

/** A counter that increases whenever the picture on the map changes, except by the playback of the loop. */
function useMapRevision(): number {
  const {map, session} = useViewer();
  const [revision, incrementRevision] = useReducer((count: number) => count + 1, 0);
  useEffect(() => map.state.subscribe(() => incrementRevision()), [map]);
  useMapEvent(map, 'cameraMoved', () => incrementRevision());
  useMapEvent(map, 'frameShown', () => {
    if (!session.getState().playing) incrementRevision();
  });
  return revision;
}

/** A data URI of the shown frame as `format` would crop and caption it. It follows the map while `enabled` is true. */
export function useSharePreview({composePreview, withDrawings}: ShareComposer, format: ShareFormat, enabled: boolean): {uri?: string; hasFailed: boolean} {
  const {data: uri, isError: hasFailed} = useQuery({
    queryKey: ['sharePreview', format, withDrawings, useMapRevision()],
    queryFn: async ({signal}) => `data:image/jpeg;base64,${(await composePreview(format, signal)).jpeg}`,
    enabled,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  return {uri, hasFailed};
}
