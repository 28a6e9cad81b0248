import type {MapLink} from '@skyperch/app/map/mapLink';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {ShareOptions, ShareResult} from '@skyperch/map/messages/share';

/** From the top left of the map page, in points. */
export type ScreenPoint = [x: number, y: number];

export type ShareFormat = ShareOptions['format'];
export type Composition<Format extends ShareFormat> = Extract<ShareResult, {format: Format}>;

interface CompositionControls {
  signal: AbortSignal;
  onProgress?: (completedCount: number, totalCount: number) => void;
}

type Unsubscribe = () => void;

let nextRequestId = 1;

/** Settles through the listeners that `subscribe` adds, and then removes them. A page reload loses the request, so it rejects. */
async function waitForReply<Reply>(map: MapLink, subscribe: (resolve: (reply: Reply) => void, reject: (error: Error) => void) => Unsubscribe[]): Promise<Reply> {
  if (!map.status.getState().isReady) throw new Error('The map is still starting. Try again in a moment.');
  const subscriptions: Unsubscribe[] = [];
  try {
    return await new Promise<Reply>((resolve, reject) => {
      subscriptions.push(map.on('ready', () => reject(new Error('The map restarted. Try again.'))));
      subscriptions.push(...subscribe(resolve, reject));
    });
  } finally {
    for (const unsubscribe of subscriptions) unsubscribe();
  }
}

/** A position is null where its point is off the Earth's disk. */
export function unprojectPoints(map: MapLink, points: ScreenPoint[]): Promise<(LatLon | null)[]> {
  const requestId = `unproject-${nextRequestId++}`;
  const reply = waitForReply<(LatLon | null)[]>(map, resolve => [map.on('unprojected', event => event.requestId === requestId && resolve(event.positions))]);
  map.send({type: 'unproject', requestId, points});
  return reply;
}

/** Has the page compose a share. Aborting `signal` cancels the page's work and rejects. */
export function composeShare<Format extends ShareFormat>(
  map: MapLink,
  options: ShareOptions & {format: Format},
  {signal, onProgress}: CompositionControls,
): Promise<Composition<Format>> {
  const requestId = `share-${nextRequestId++}`;
  const reply = waitForReply<Composition<Format>>(map, (resolve, reject) => {
    function cancelRequest(): void {
      map.send({type: 'cancelShare', requestId});
      reject(new Error(`Request ${requestId} was aborted`));
    }
    signal.addEventListener('abort', cancelRequest);
    return [
      () => signal.removeEventListener('abort', cancelRequest),
      map.on('shareProgress', event => event.requestId === requestId && onProgress?.(event.done, event.total)),
      map.on('shared', event => event.requestId === requestId && resolve(event.result as Composition<Format>)),
      map.on('shareFailed', event => event.requestId === requestId && reject(new Error(event.message))),
    ];
  });
  map.send({type: 'share', requestId, options});
  return reply;
}
