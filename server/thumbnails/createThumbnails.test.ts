import {startDevServer} from '@skyperch/dev/server/startDevServer';
import {PRODUCTS} from '@skyperch/domain/products/catalog';
import sharp from 'sharp';
import {afterAll, beforeAll, expect, test} from 'vitest';

const NIGHT_ON_THE_PLAINS = Date.parse('2027-05-06T08:00:00Z');

let server;
let thumbnailUrls;

const fetchThumbnail = productId => fetch(server.url + thumbnailUrls[productId]);
const decodeThumbnail = async productId => sharp(await (await fetchThumbnail(productId)).arrayBuffer());

beforeAll(async () => {
  server = await startDevServer({now: NIGHT_ON_THE_PLAINS, detail: 0.2, environment: {RENDER_AHEAD_VIEWS: '0'}});
  thumbnailUrls = await (await fetch(`${server.url}/thumbnails?sat=east`)).json();
});
afterAll(() => server.stop());

test('a free caller gets a thumbnail for every product', () => {
  expect(Object.keys(thumbnailUrls)).toEqual(PRODUCTS.map(product => product.id));
});

test('a thumbnail is a 128 px WebP under 5 kB', async () => {
  const image = await decodeThumbnail('c02');

  expect(await image.metadata()).toMatchObject({format: 'webp', width: 128, height: 128, size: expect.toSatisfy(byteCount => byteCount < 5000)});
});

test('a thumbnail is cacheable as immutable', async () => {
  expect((await fetchThumbnail('c02')).headers.get('cache-control')).toContain('immutable');
});

test('a day-only product uses a daytime scan at night', async () => {
  const {channels} = await (await decodeThumbnail('c02')).stats();

  expect(channels[0].mean).toBeGreaterThan(50);
});

test('an unknown satellite gets status 400', async () => {
  expect((await fetch(`${server.url}/thumbnails?sat=north`)).status).toBe(400);
});
