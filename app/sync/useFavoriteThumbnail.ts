import {useIsFocused} from '@react-navigation/native';
import {useTier} from '@skyperch/app/accounts/useTier';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {UnreachableError} from '@skyperch/app/network/apiClient';
import {allowChoices} from '@skyperch/app/viewer/allowedChoices';
import {framesQuery} from '@skyperch/app/viewer/framesQuery';
import {frameListSchema, getSmallestTileUrl} from '@skyperch/domain/frames';
import type {Favorite} from '@skyperch/domain/sync/records';
import {MINUTE} from '@skyperch/domain/time';
import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';

const THUMBNAIL_STALE_TIME = 30 * MINUTE;

/** A data URI of the newest frame that `favorite` opens at the user's tier, at the smallest level. Offline, it is the last cached one. */
export function useFavoriteThumbnail(favorite: Favorite): string | undefined {
  const {api, tiles} = useRuntime();
  const choices = allowChoices({...favorite, loopFrames: 1, loopHours: 0, centerIsLocation: false, rapid: false}, useTier(), false);

  const {data: frameList} = useQuery({
    ...framesQuery(api, choices, choices.panes[0], null),
    staleTime: THUMBNAIL_STALE_TIME,
    refetchInterval: false,
    // The tab stays mounted in the background, where thumbnails must not compete with the loop for bandwidth.
    enabled: useIsFocused(),
    meta: {stored: {name: `favorite/${favorite.id}`, schema: frameListSchema}},
  });
  const newestFrame = frameList?.frames.at(-1);
  const tileUrl = newestFrame && getSmallestTileUrl(newestFrame.tileUrlTemplate);

  async function loadDataUri(url: string): Promise<string> {
    const base64 = await tiles.load(url).data;
    if (base64 === null) throw new UnreachableError();
    // Image decoders detect the format from the content, so this media type also works for a JPEG tile.
    return `data:image/webp;base64,${base64}`;
  }

  return useQuery({
    queryKey: ['favoriteThumbnail', tileUrl],
    queryFn: tileUrl ? () => loadDataUri(tileUrl) : skipToken,
    staleTime: Infinity,
    networkMode: 'offlineFirst',
    placeholderData: keepPreviousData,
  }).data;
}
