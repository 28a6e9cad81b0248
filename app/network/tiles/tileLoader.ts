import type {FileCache} from '@skyperch/app/cache/fileCache';
import {downloadTile} from '@skyperch/app/network/tiles/downloadTile';
import type {AppServices} from '@skyperch/app/services';
import axios from 'axios';

export interface TileLoad {
  /** The file in base64, or null where it cannot be had now. */
  data: Promise<string | null>;
  /** The download stops once everyone who wanted it has cancelled. */
  cancel: () => void;
}

export interface TileLoader {
  load: (url: string) => TileLoad;
  forget: (url: string) => Promise<void>;
}

interface SharedLoad {
  data: Promise<string | null>;
  controller: AbortController;
  waiters: number;
}

/** Loads each tile once: from the device where it is kept, else in one download that all callers share. */
export function createTileLoader({apiUrl, transport}: Pick<AppServices, 'apiUrl' | 'transport'>, cache: FileCache): TileLoader {
  // Not the API client: tile addresses are signed and may be a CDN's, so they must not carry the user's token.
  const http = axios.create({baseURL: apiUrl, adapter: transport});
  const loads = new Map<string, SharedLoad>();

  function start(url: string): SharedLoad {
    const controller = new AbortController();
    const saved = cache.get(url);
    const load = {controller, waiters: 0, data: saved.then(data => data ?? downloadTile(http, url, controller.signal))};
    loads.set(url, load);
    // The picture does not wait for the disk, so the load stays shared until the file is there.
    void load.data.then(async data => {
      if (data !== null && (await saved) === null) await cache.set(url, data);
      if (loads.get(url) === load) loads.delete(url);
    });
    return load;
  }

  return {
    load: url => {
      const running = loads.get(url);
      const load = running && !running.controller.signal.aborted ? running : start(url);
      load.waiters++;
      return {
        data: load.data,
        cancel: () => {
          if (--load.waiters === 0) load.controller.abort();
        },
      };
    },
    forget: cache.remove,
  };
}
