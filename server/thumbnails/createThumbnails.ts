import {ApiError} from '@skyperch/domain/errors';
import {getSmallestTileUrl} from '@skyperch/domain/frames';
import {findProduct, PRODUCTS} from '@skyperch/domain/products/catalog';
import type {Product} from '@skyperch/domain/products/product';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import {thumbnailsSchema, type Thumbnails} from '@skyperch/domain/products/thumbnails';
import {SATELLITES, type Satellite, type Sector} from '@skyperch/domain/satellites';
import {DAY, floorTime, HOUR, MINUTE} from '@skyperch/domain/time';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {Capability} from '@skyperch/server/capability';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {satelliteParameter} from '@skyperch/server/imagery/queries';
import {findScanNear, type ScanQuery} from '@skyperch/server/imagery/scans';
import type {EncodedPicture} from '@skyperch/server/render/renderer';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';

type ThumbnailSubject = [satellite: Satellite, sector: Sector, productId: string];

const LEVEL = {width: 128, height: 128, columns: 1, rows: 1};
// Mesoscale sectors point at the day's weather, and their files are the smallest.
const SECTORS_BY_PREFERENCE: Sector[] = ['M2', 'M1', 'C'];
const HALF_SIDE_METERS = 450_000;
const SOLAR_HOURS = {day: 14, night: 2};

const createScanQuery = (satellite: Satellite, sector: Sector, {recipe}: Product): ScanQuery => ({satellite, sector, channels: recipeChannels(recipe), isCoarse: true});

/** The last time that the light suited the product. It changes once a day, so a device downloads each thumbnail once a day. */
function portraitTime(satellite: Satellite, product: Product, now: number): number {
  const timeOfDay = Math.round(SOLAR_HOURS[product.dayCounterpart ? 'night' : 'day'] - SATELLITES[satellite].longitude / 15) * HOUR;
  // A few minutes' wait lets every channel of that scan arrive.
  return floorTime(now - 5 * MINUTE - timeOfDay, DAY) + timeOfDay;
}

function centralSquare(footprint: Footprint): Footprint {
  const [left, bottom, right, top] = footprint.extent;
  const [x, y] = [(left + right) / 2, (bottom + top) / 2];
  return {...footprint, extent: [x - HALF_SIDE_METERS, y - HALF_SIDE_METERS, x + HALF_SIDE_METERS, y + HALF_SIDE_METERS]};
}

function drawThumbnail(context: ImageryContext, [satellite, sector, productId]: ThumbnailSubject, time: number, signal: AbortSignal): Promise<EncodedPicture[]> {
  const product = findProduct(productId);
  return context.sources.avoidingDamage(async () => {
    const scan = product && (await findScanNear(context, createScanQuery(satellite, sector, product), time));
    if (!scan) throw new ApiError('not_found', 'This thumbnail is no longer available.');
    const grid = centralSquare(await context.footprints.of(scan.images[0]));
    return context.renderer.renderLevel({productId, files: scan.images, scanTime: scan.time, grid}, LEVEL, signal);
  });
}

/** A small picture of every product, for the picker. Each is served as an ordinary tile. */
export function createThumbnails(context: ImageryContext): Capability {
  const tiles = context.tiles.addKind<ThumbnailSubject>('thumbnail', (subject, time, _level, signal) => drawThumbnail(context, subject, time, signal));

  async function findThumbnail(satellite: Satellite, product: Product): Promise<[productId: string, url: string] | undefined> {
    const now = context.clock.now();
    for (const time of [portraitTime(satellite, product, now), now]) {
      for (const sector of SECTORS_BY_PREFERENCE) {
        const scan = await findScanNear(context, createScanQuery(satellite, sector, product), time);
        if (!scan) continue;
        // The scan may be a day old, so every caller gets an address that lasts as long as Pro's archive.
        const template = tiles.urlTemplate({subject: [satellite, sector, product.id], time: scan.time, levels: [LEVEL]}, 'pro');
        return [product.id, getSmallestTileUrl(template)];
      }
    }
    return undefined;
  }

  const lists = new LRUCache<Satellite, Thumbnails>({
    max: 2,
    ttl: 5 * MINUTE,
    fetchMethod: async satellite => Object.fromEntries((await Promise.all(PRODUCTS.map(product => findThumbnail(satellite, product)))).filter(entry => entry !== undefined)),
  });
  const schema = {summary: 'The address of each product’s thumbnail', querystring: z.object({sat: satelliteParameter}), response: {200: thumbnailsSchema}};

  return {addRoutes: api => void api.get('/thumbnails', {schema}, ({query}) => lists.forceFetch(query.sat))};
}
