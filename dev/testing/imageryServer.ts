import type {Sky} from '@skyperch/dev/noaa/sky';
import {startNoaa, type Noaa} from '@skyperch/dev/noaa/startNoaa';
import {createTestContext} from '@skyperch/dev/testing/testContext';
import {frameListSchema, type FrameList, type TiledPicture} from '@skyperch/domain/frames';
import type {Tier} from '@skyperch/domain/tiers';
import type {Clock} from '@skyperch/domain/time';
import {createAnalysis} from '@skyperch/server/analysis/createAnalysis';
import {createModelReader} from '@skyperch/server/grids/model/modelReader';
import {createApi} from '@skyperch/server/http/api';
import {createImagery, type Imagery} from '@skyperch/server/imagery/createImagery';
import {createRenderer} from '@skyperch/server/render/createRenderer';
import type {Environment} from '@skyperch/server/settings';
import {createSources} from '@skyperch/server/sources/createSources';
import {createTiles} from '@skyperch/server/tiles/createTiles';

export interface ImageryClient {
  url: string;
  get: (path: string, tier?: Tier) => Promise<Response>;
  frames: (query: string, tier?: Tier) => Promise<FrameList>;
}

export interface ImageryServer extends ImageryClient {
  noaa: Noaa;
  imagery: Imagery;
  close: () => Promise<void>;
}

export function tilePath({tileUrlTemplate}: TiledPicture, z: number = 0, x: number = 0, y: number = 0): string {
  return tileUrlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`);
}

export function imageryClient(url: string): ImageryClient {
  const get: ImageryClient['get'] = (path, tier) => fetch(url + path, {headers: tier === 'pro' ? {authorization: 'pro'} : {}});
  const frames: ImageryClient['frames'] = async (query, tier) => {
    const response = await get(`/frames?${query}`, tier);
    if (!response.ok) throw new Error(await response.text());
    return frameListSchema.parse(await response.json());
  };
  return {url, get, frames};
}

/** The imagery routes alone, over a sky. Any `Authorization` header counts as Pro, and no job runs by itself. */
export async function startImageryServer(sky: Sky, clock: Clock, environment: Environment = {}, threads: number = 1): Promise<ImageryServer> {
  const noaa = await startNoaa({sky});
  const context = await createTestContext({SOURCE_URL_TEMPLATE: noaa.urlTemplate, RENDER_AHEAD_VIEWS: '0', ...environment}, clock);
  const [sources, tiles] = await Promise.all([createSources(context), createTiles(context)]);
  const renderer = createRenderer({...sources, threads});
  const model = createModelReader(sources, renderer);
  const imagery = createImagery(context, {sources, renderer, tiles, model});
  const api = await createApi(context, [tiles, createAnalysis(imagery.context, model), imagery], () => Promise.resolve({userId: 'someone', tier: 'pro'}));
  const url = await api.listen({host: '127.0.0.1', port: 0});

  const close = async (): Promise<void> => {
    api.server.closeAllConnections();
    for (const part of [api, imagery, renderer, tiles, sources, noaa, context]) await part.close?.();
  };
  return {...imageryClient(url), noaa, imagery, close};
}
