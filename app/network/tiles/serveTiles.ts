import type {MapLink} from '@skyperch/app/map/mapLink';
import type {TileLoad, TileLoader} from '@skyperch/app/network/tiles/tileLoader';
import {focusManager, onlineManager} from '@tanstack/react-query';

/** Answers a page's requests for tiles, until the returned function is called. The page decides their order and how many are open. */
export function serveTiles(map: MapLink, tiles: TileLoader): () => void {
  const open = new Map<string, TileLoad>();

  function cancel(url: string): void {
    open.get(url)?.cancel();
    open.delete(url);
  }

  async function answer(url: string): Promise<void> {
    if (open.has(url)) return;
    const load = tiles.load(url);
    open.set(url, load);
    const data = await load.data;
    if (open.get(url) !== load) return;
    open.delete(url);
    map.send({type: 'tile', url, data});
  }

  function retryIf(canLoad: boolean): void {
    if (canLoad) map.send({type: 'retryRequests'});
  }

  const subscriptions = [
    map.on('requestTile', ({url}) => void answer(url)),
    map.on('cancelTile', ({url}) => cancel(url)),
    map.on('tileCorrupt', ({url}) => void tiles.forget(url)),
    onlineManager.subscribe(retryIf),
    focusManager.subscribe(retryIf),
  ];
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    [...open.keys()].forEach(cancel);
  };
}
