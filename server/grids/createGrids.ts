import {satelliteSchema} from '@skyperch/domain/satellites';
import {MINUTE} from '@skyperch/domain/time';
import type {Capability} from '@skyperch/server/capability';
import {createFlashProvider} from '@skyperch/server/grids/lightning/flashProvider';
import {GlmCache} from '@skyperch/server/grids/lightning/glmCache';
import {getGlmProduct} from '@skyperch/server/grids/lightning/glmProduct';
import {createLightningSource} from '@skyperch/server/grids/lightning/lightningSource';
import {RAP_PRODUCT} from '@skyperch/server/grids/model/forecastFiles';
import {createModelProviders} from '@skyperch/server/grids/model/modelProviders';
import {createPictureProvider} from '@skyperch/server/grids/pictures/pictureProvider';
import {getMrmsProduct} from '@skyperch/server/grids/radar/radarProducts';
import {createRadarProviders} from '@skyperch/server/grids/radar/radarProviders';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {OverlayProviders} from '@skyperch/server/overlays/provider';

export interface Grids extends Capability {
  providers: OverlayProviders;
}

/** The radar, lightning and model layers. They use the imagery's bucket index, block cache, worker pool and tiles. */
export function createGrids(context: ImageryContext): Grids {
  const {settings, sources, renderer} = context;
  const flashCache = new GlmCache(sources, glmFile => renderer.runTask('readGlmFlashes', glmFile));
  const cellCache = new GlmCache(sources, glmFile => renderer.runTask('readGlmCells', glmFile));
  // Jobs list these so that /health can report their age. Any product is also listed on demand.
  const monitoredProducts = [getMrmsProduct('radar-reflectivity', 'composite'), ...satelliteSchema.options.map(satellite => getGlmProduct(settings, satellite)), RAP_PRODUCT];

  return {
    providers: {
      ...createRadarProviders(context),
      'lightning-flashes': createFlashProvider(context, flashCache),
      'lightning-density': createPictureProvider(context, createLightningSource(context, cellCache, 'lightning-density')),
      'lightning-min-area': createPictureProvider(context, createLightningSource(context, cellCache, 'lightning-min-area')),
      ...createModelProviders(context),
    },
    jobs: monitoredProducts.map(product => sources.index.job(product, MINUTE)),
    sourceTimes: async () => Object.fromEntries(await Promise.all(monitoredProducts.map(async product => [product.name, await sources.index.newestTime(product)] as const))),
    close: () => {
      flashCache.close();
      cellCache.close();
      return Promise.resolve();
    },
  };
}
