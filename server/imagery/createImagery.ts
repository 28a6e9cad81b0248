import {satelliteSchema, type Sector} from '@skyperch/domain/satellites';
import {HOUR, SECOND} from '@skyperch/domain/time';
import type {Capability, ServerContext, SourceTimes} from '@skyperch/server/capability';
import {abiProduct, SECTORS, type ScanSource} from '@skyperch/server/imagery/abiProducts';
import {Footprints} from '@skyperch/server/imagery/footprints';
import {addFramesRoute} from '@skyperch/server/imagery/frames/framesRoute';
import {drawFrameLevel, type FrameSubject} from '@skyperch/server/imagery/frames/frameTiles';
import {RenderAhead} from '@skyperch/server/imagery/frames/renderAhead';
import type {ImageryContext, Pipeline} from '@skyperch/server/imagery/imageryContext';
import {addRenderRoute} from '@skyperch/server/imagery/renderRoute';
import {addSectorsRoute} from '@skyperch/server/imagery/sectorsRoute';
import {addProbeRoute} from '@skyperch/server/imagery/values/probeRoute';
import {addTimeSeriesRoute} from '@skyperch/server/imagery/values/timeSeriesRoute';
import type {RecurringJob} from '@skyperch/server/jobs/recurringJob';
import type {BucketProduct} from '@skyperch/server/sources/bucketProduct';
import {INDEX_RETENTION} from '@skyperch/server/sources/createSources';

const LISTING_INTERVAL = 8 * SECOND;
const SECTOR_NAMES: Record<Sector, string> = {C: 'conus', F: 'disk', M1: 'meso1', M2: 'meso2'};

export interface Imagery extends Capability {
  /** For capabilities that look up scans or sectors. */
  context: ImageryContext;
}

function productsOf({settings}: ImageryContext, source: ScanSource): BucketProduct[] {
  return settings.IMAGERY_FAMILIES.map(family => abiProduct(settings, source, family));
}

function listingJobs(context: ImageryContext): RecurringJob[] {
  return satelliteSchema.options.map(satellite => {
    const products = SECTORS.flatMap(sector => productsOf(context, {satellite, sector}));
    const run = async (signal: AbortSignal): Promise<void> => void (await Promise.all(products.map(product => context.sources.index.listPresent(product, signal))));
    return {name: `list-imagery-${satellite}`, interval: LISTING_INTERVAL, run};
  });
}

async function sourceTimes(context: ImageryContext): Promise<SourceTimes> {
  const newestOf = async (source: ScanSource): Promise<[string, number | null]> => {
    const times = await Promise.all(productsOf(context, source).map(product => context.sources.index.newestTime(product)));
    return [`imagery-${source.satellite}-${SECTOR_NAMES[source.sector]}`, Math.max(...times.map(time => time ?? 0)) || null];
  };
  return Object.fromEntries(await Promise.all(satelliteSchema.options.flatMap(satellite => SECTORS.map(sector => newestOf({satellite, sector})))));
}

export function createImagery(server: ServerContext, pipeline: Pipeline): Imagery {
  const footprints = new Footprints(server.database, pipeline.renderer);
  const frameTiles = pipeline.tiles.addKind<FrameSubject>('frame', (...request) => drawFrameLevel(context, ...request));
  const context: ImageryContext = {...server, ...pipeline, footprints, frameTiles};
  const renderAhead = new RenderAhead(context);

  return {
    context,
    addRoutes: api => {
      addFramesRoute(api, context, renderAhead.noteWatched);
      for (const addRoute of [addSectorsRoute, addRenderRoute, addProbeRoute, addTimeSeriesRoute]) addRoute(api, context);
      api.server.once('listening', () => renderAhead.start());
    },
    jobs: [...listingJobs(context), {name: 'prune-footprints', interval: HOUR, run: () => footprints.removeBefore(server.clock.now() - INDEX_RETENTION)}],
    sourceTimes: () => sourceTimes(context),
    close: () => Promise.resolve(renderAhead.stop()),
  };
}
