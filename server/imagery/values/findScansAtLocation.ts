import {ApiError} from '@skyperch/domain/errors';
import {latLonQuerySchema, wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import {SATELLITES, satelliteSchema, type Satellite, type Sector} from '@skyperch/domain/satellites';
import {SECTORS, type ScanSource} from '@skyperch/server/imagery/abiProducts';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {flagParameter, idParameter, productParameter, requireView, satelliteParameter} from '@skyperch/server/imagery/queries';
import {earliestNear, scanNear, surveyScans, type Scan} from '@skyperch/server/imagery/scans';
import {usualSector} from '@skyperch/server/imagery/sectors';
import {holdsPlace} from '@skyperch/server/imagery/viewGeometry';
import type {z} from 'zod';

export const locationQuerySchema = latLonQuerySchema.extend({product: productParameter, sat: satelliteParameter.optional(), view: idParameter.optional(), parallax: flagParameter});
type LocationQuery = z.infer<typeof locationQuerySchema>;

function listVisibleSatellites(location: LatLon, requested: Satellite | undefined): Satellite[] {
  const distance = (satellite: Satellite): number => Math.abs(wrapLongitude(SATELLITES[satellite].longitude - location.lon));
  const seeing = (requested ? [requested] : satelliteSchema.options).filter(satellite => groundToAngles(nominalViewpoint(SATELLITES[satellite].longitude), location));
  if (seeing.length === 0) throw new ApiError('invalid_request', `${requested ? `The ${SATELLITES[requested].name} satellite cannot` : 'Neither satellite can'} see this point.`);
  return seeing.sort((a, b) => distance(a) - distance(b));
}

/** A local view's frames can come from any sector. */
function sectorsToTry(satellite: Satellite, viewId: string | undefined): Sector[] {
  if (viewId === undefined || viewId === 'custom') return SECTORS;
  const view = requireView(viewId);
  return view.grid.kind === 'local' ? [...new Set([usualSector(satellite, view), ...SECTORS])] : [view.grid.sector];
}

function sourcesToTry(query: LocationQuery): ScanSource[] {
  return listVisibleSatellites(query, query.sat).flatMap(satellite => sectorsToTry(satellite, query.view).map(sector => ({satellite, sector})));
}

/**
 * One sector's scans around these times. It is the first sector that holds the location,
 * unless another has a scan that started at exactly such a time, which marks it as the one on the caller's screen.
 */
export async function findScansAtLocation(context: ImageryContext, query: LocationQuery, times: number[]): Promise<Scan[]> {
  const channels = recipeChannels(query.product.recipe);
  const newestFirst = times.toSorted((a, b) => b - a);
  let fallback: Scan[] | undefined;
  let isOutside = false;

  for (const source of sourcesToTry(query)) {
    const {scans} = await surveyScans(context, {...source, channels, isCoarse: false, parallax: query.parallax}, earliestNear(source, Math.min(...times)), newestFirst[0]);
    const near = newestFirst.flatMap(time => scanNear(scans, time) ?? []);
    if (near.length === 0) continue;
    const isHeld = holdsPlace(await context.footprints.of(near[0].images[0]), query);
    if (isHeld && near.some(scan => times.includes(scan.time))) return scans;
    if (isHeld) fallback ??= scans;
    else isOutside = true;
  }
  if (fallback) return fallback;
  throw new ApiError('not_found', isOutside ? 'This point is outside the scanned sector.' : 'There is no scan of this product near that time.');
}
