import {ApiError} from '@skyperch/domain/errors';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {findProduct} from '@skyperch/domain/products/catalog';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import type {Satellite, Sector} from '@skyperch/domain/satellites';
import {customView, findView} from '@skyperch/domain/views/catalog';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {getJobFiles, readAtmosphere, type AtmosphereKey} from '@skyperch/server/imagery/parallax';
import {surveyScans} from '@skyperch/server/imagery/scans';
import {gridOfView, isCoarseView} from '@skyperch/server/imagery/viewGeometry';
import type {EncodedPicture} from '@skyperch/server/render/renderer';
import {describeGrid} from '@skyperch/server/render/viewGrid';

/** A list and not an object, to keep tile addresses short. The area is a view's id, or a local view's box. */
export type FrameSubject = [satellite: Satellite, sector: Sector, productId: string, colorTable: string, area: string | Bbox, parallaxKey?: AtmosphereKey];

export function drawFrameLevel(context: ImageryContext, subject: FrameSubject, scanTime: number, levelIndex: number, signal: AbortSignal): Promise<EncodedPicture[]> {
  const [satellite, sector, productId, colorTable, area, parallaxKey] = subject;
  const product = findProduct(productId);
  const view = typeof area === 'string' ? findView(area) : customView(area);
  if (!product || !view) throw new ApiError('not_found', 'This view or product is no longer offered.');
  const query = {satellite, sector, channels: recipeChannels(product.recipe), isCoarse: isCoarseView(view, levelIndex), parallax: parallaxKey !== undefined};

  return context.sources.avoidingDamage(async () => {
    const scan = (await surveyScans(context, query, scanTime, scanTime)).scans.at(0);
    if (!scan) throw new ApiError('not_found', 'NOAA’s file for this scan is missing or damaged.');
    const grid = gridOfView(view, await context.footprints.of(scan.images[0]));
    const parallaxAtmosphere = parallaxKey && (await readAtmosphere(context, parallaxKey));
    return context.renderer.renderLevel({productId, colorTable, files: getJobFiles(scan), scanTime, grid, parallaxAtmosphere}, describeGrid(grid).levels[levelIndex], signal);
  });
}
