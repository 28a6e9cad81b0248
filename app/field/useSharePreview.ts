import type {ShareFormat} from '@skyperch/app/field/pageRequests';
import type {ShareComposer} from '@skyperch/app/field/useShareComposer';
import {useMapEvent} from '@skyperch/app/map/useMap';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useEffect, useReducer} from 'react';

interface PreviewImage {
  uri: string;
  aspectRatio: number;
}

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

/** The shown frame as `format` would crop and caption it. It follows the map while `enabled` is true. */
export function useSharePreview({composePreview, withDrawings}: ShareComposer, format: ShareFormat, enabled: boolean): {image?: PreviewImage; hasFailed: boolean} {
  const {data: image, isError: hasFailed} = useQuery({
    queryKey: ['sharePreview', format, withDrawings, useMapRevision()],
    queryFn: async ({signal}) => {
      const {jpeg, width, height} = await composePreview(format, signal);
      return {uri: `data:image/jpeg;base64,${jpeg}`, aspectRatio: width / height};
    },
    enabled,
    placeholderData: keepPreviousData,
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });
  return {image, hasFailed};
}
