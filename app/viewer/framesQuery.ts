import type {ApiClient} from '@skyperch/app/network/apiClient';
import {isWorthRetrying} from '@skyperch/app/network/queryClient';
import type {ArchivePage} from '@skyperch/app/stores/viewerSession';
import type {AllowedChoices} from '@skyperch/app/viewer/allowedChoices';
import {frameListSchema, getSmallestTileUrl, type FrameList} from '@skyperch/domain/frames';
import {MINUTE, SECOND} from '@skyperch/domain/time';
import type {Pane} from '@skyperch/domain/viewerState';
import type {UseQueryOptions} from '@tanstack/react-query';

// The platform's HTTP cache makes each poll conditional, so an unchanged list costs only its headers.
const LIVE_POLL_INTERVAL = 5 * SECOND;
const REQUEST_TIMEOUT = 15 * SECOND;

export function framesQuery(api: ApiClient, choices: AllowedChoices, pane: Pane, archivePage: ArchivePage | null): UseQueryOptions<FrameList> {
  const area = {sat: choices.satellite, view: choices.view.id, bbox: choices.bbox?.join(',')};
  const areaKey = JSON.stringify(area);
  const picture = {...area, product: pane.productId, colorTable: pane.colorTable, parallax: choices.parallax ? 1 : undefined, rapid: choices.rapid ? 1 : undefined};
  const params = {...picture, count: choices.loopFrames, hours: choices.loopHours || undefined, ...archivePage};
  return {
    queryKey: ['frames', areaKey, choices.tier, params],
    queryFn: ({signal}) => api.request(frameListSchema, {url: '/frames', params, signal, timeout: REQUEST_TIMEOUT}),
    staleTime: LIVE_POLL_INTERVAL,
    refetchInterval: archivePage ? MINUTE : LIVE_POLL_INTERVAL,
    // One dropped request is not yet an outage, and after that the next poll is the retry.
    retry: (failures, error) => failures < 1 && isWorthRetrying(error),
    // The old loop plays on while another of the same ground loads, which keeps the position.
    placeholderData: (previous, previousQuery) => (previousQuery?.queryKey[1] === areaKey ? previous : undefined),
    meta: archivePage
      ? undefined
      : {
          stored: {
            name: `frames/${JSON.stringify(picture)}`,
            schema: frameListSchema,
            listDependencies: ({frames}: FrameList) => frames.map(frame => getSmallestTileUrl(frame.tileUrlTemplate)),
          },
        },
  };
}
