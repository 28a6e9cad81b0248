import {createAccounts, postgresStores} from '@skyperch/server/accounts/createAccounts';
import {createAnalysis} from '@skyperch/server/analysis/createAnalysis';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import {openDatabase} from '@skyperch/server/db/database';
import {migrate} from '@skyperch/server/db/migrate';
import {createExport} from '@skyperch/server/export/createExport';
import {createGrids} from '@skyperch/server/grids/createGrids';
import {createModelReader} from '@skyperch/server/grids/model/modelReader';
import {createApi, type Api} from '@skyperch/server/http/api';
import {createImagery} from '@skyperch/server/imagery/createImagery';
import {startJobs} from '@skyperch/server/jobs/startJobs';
import {createOverlays} from '@skyperch/server/overlays/createOverlays';
import {createRenderer} from '@skyperch/server/render/createRenderer';
import {createSources} from '@skyperch/server/sources/createSources';
import {createThumbnails} from '@skyperch/server/thumbnails/createThumbnails';
import {createTiles} from '@skyperch/server/tiles/createTiles';

export type ServerServices = Omit<ServerContext, 'database'>;

export interface SkyperchServer {
  api: Api;
  /** Starts the API, the jobs or both, as the ROLE setting says. */
  start: () => Promise<void>;
  stop: () => Promise<void>;
}

/** In the order in which they depend on each other. They close in reverse. */
async function createWeatherCapabilities(context: ServerContext): Promise<Capability[]> {
  const sources = await createSources(context);
  const renderer = createRenderer({...sources, threads: context.settings.RENDER_THREADS});
  const model = createModelReader(sources, renderer);
  const tiles = await createTiles(context);
  const imagery = createImagery(context, {sources, renderer, tiles, model});
  const grids = createGrids(imagery.context);
  const overlays = createOverlays(context, sources, grids.providers);
  return [sources, renderer, tiles, imagery, createAnalysis(imagery.context, model), createThumbnails(imagery.context), grids, overlays, createExport(context, tiles.store)];
}

export async function createServer(services: ServerServices): Promise<SkyperchServer> {
  const {settings, log} = services;
  const context: ServerContext = {...services, database: openDatabase(settings.DATABASE_URL, log)};
  await migrate(context.database);

  const accounts = createAccounts(context, postgresStores(context.database));
  const capabilities = [accounts, ...(await createWeatherCapabilities(context))];
  const api = await createApi(context, capabilities, accounts.identifyCaller);
  const jobs = capabilities.flatMap(capability => capability.jobs ?? []);
  let stopJobs: (() => Promise<void>) | undefined;

  return {
    api,
    start: async () => {
      if (settings.ROLE !== 'api') stopJobs = await startJobs(context, jobs);
      if (settings.ROLE !== 'worker') await api.listen({host: settings.HOST, port: settings.PORT});
    },
    stop: async () => {
      await Promise.all([api.close(), stopJobs?.()]);
      for (const capability of capabilities.toReversed()) await capability.close?.();
      await context.database.destroy();
    },
  };
}
