import type {Sky} from '@skyperch/dev/noaa/sky';
import type {Noaa} from '@skyperch/dev/noaa/startNoaa';
import {imageryClient, startImageryServer, tilePath, type ImageryClient} from '@skyperch/dev/testing/imageryServer';
import type {TiledPicture} from '@skyperch/domain/frames';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {gridValueSchema, type GridValue} from '@skyperch/domain/grids/gridValue';
import {pictureSchema} from '@skyperch/domain/overlays/gridProperties';
import {overlayReplySchema, type OverlayReply, type PropertiesOf} from '@skyperch/domain/overlays/overlay';
import type {Clock} from '@skyperch/domain/time';
import {createGrids} from '@skyperch/server/grids/createGrids';
import {createApi} from '@skyperch/server/http/api';
import {createOverlays} from '@skyperch/server/overlays/createOverlays';

/** The `fetch` methods call as a Pro user, and reject on an error status. */
export interface GridServer extends ImageryClient {
  noaa: Noaa;
  fetchOverlay: (layerId: string, query: string) => Promise<OverlayReply>;
  fetchPictures: (layerId: string, query: string) => Promise<PropertiesOf<'picture'>[]>;
  fetchValue: (layerId: string, point: LatLon, query: string) => Promise<GridValue>;
  fetchTile: (picture: TiledPicture, levelIndex?: number) => Promise<Buffer>;
  close: () => Promise<void>;
}

/** Serves the overlay and tile routes over `sky`. No job runs. */
export async function startGridServer(sky: Sky, clock: Clock, threadCount: number = 1): Promise<GridServer> {
  const imageryServer = await startImageryServer(sky, clock, {}, threadCount);
  const {context} = imageryServer.imagery;
  const grids = createGrids(context);
  const api = await createApi(context, [context.tiles, createOverlays(context, context.sources, grids.providers)], () => Promise.resolve({userId: 'user', tier: 'pro'}));
  const client = imageryClient(await api.listen({host: '127.0.0.1', port: 0}));

  async function fetchOk(path: string): Promise<Response> {
    const response = await client.get(path, 'pro');
    if (!response.ok) throw new Error(`${response.status} ${await response.text()}`);
    return response;
  }
  const fetchOverlay: GridServer['fetchOverlay'] = async (layerId, query) => overlayReplySchema.parse(await (await fetchOk(`/overlays/${layerId}?${query}`)).json());

  return {
    ...client,
    noaa: imageryServer.noaa,
    fetchOverlay,
    fetchPictures: async (layerId, query) => (await fetchOverlay(layerId, query)).features.map(feature => pictureSchema.parse(feature.properties)),
    fetchValue: async (layerId, {lat, lon}, query) => gridValueSchema.parse(await (await fetchOk(`/overlays/${layerId}/value?lat=${lat}&lon=${lon}&${query}`)).json()),
    fetchTile: async (picture, levelIndex) => Buffer.from(await (await fetchOk(tilePath(picture, levelIndex))).arrayBuffer()),
    close: async () => {
      api.server.closeAllConnections();
      for (const part of [api, grids, imageryServer]) await part.close?.();
    },
  };
}
