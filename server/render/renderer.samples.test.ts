import {diskSource, findScanInDirectory} from '@skyperch/dev/testing/diskScans';
import {samplePath} from '@skyperch/dev/testing/samples';
import {countTransparentPixels, renderRgba} from '@skyperch/dev/testing/testRenderer';
import {PRODUCTS} from '@skyperch/domain/products/catalog';
import {findView} from '@skyperch/domain/views/catalog';
import {STANDARD_ATMOSPHERE} from '@skyperch/server/parallax/modelAtmosphere';
import {createRenderer} from '@skyperch/server/render/createRenderer';
import {mercatorGrid} from '@skyperch/server/render/viewGrid';
import {readdirSync, readFileSync} from 'node:fs';
import sharp from 'sharp';
import {afterAll, describe, expect, test} from 'vitest';

const DAY_SCENE = 'g17-meso1-l1b-2019-10-27-day';
const NIGHT_SCENE = 'g17-meso1-l1b-2019-12-01-night';
const HURRICANE_SCENE = 'g16-meso1-l1b-2018-10-09-hurricane';
const SCENES = readdirSync(samplePath('abi')).filter(name => /^g\d\d-/.test(name));

const renderer = createRenderer({...diskSource, threads: 1});
afterAll(renderer.close);

const getMaxDifference = (first, second) => first.reduce((max, value, index) => Math.max(max, Math.abs(value - second[index])), 0);

/** A job on the scene's 2 km grid. */
async function createJob(scene, productId) {
  const scan = findScanInDirectory(samplePath('abi', scene));
  return {...scan, productId, grid: await renderer.footprint(scan.files.find(({channel}) => channel === 13))};
}

test.each(SCENES)('every image of %s matches expected.json to 0.01', async scene => {
  const rows = JSON.parse(readFileSync(samplePath('abi', scene, 'expected.json'), 'utf8'));
  for (const image of findScanInDirectory(samplePath('abi', scene)).files) {
    const {file, points} = rows.find(row => image.file.url.endsWith(row.file));
    for (const point of points) expect(Math.abs(((await renderer.probe(image, point)) ?? NaN) - point.value), file).toBeLessThanOrEqual(0.01);
  }
});

test.each([
  ['air-mass', DAY_SCENE],
  ['ash', DAY_SCENE],
  ['dust', DAY_SCENE],
  ['so2', DAY_SCENE],
  ['air-mass', NIGHT_SCENE],
  ['night-microphysics', NIGHT_SCENE],
])('%s of %s is within 2 levels of the reference picture', async (productId, scene) => {
  const expected = await sharp(samplePath('abi', scene, `expected-${productId}.png`))
    .ensureAlpha()
    .raw()
    .toBuffer();
  const {data} = await renderRgba(renderer, await createJob(scene, productId));
  expect(getMaxDifference(data, expected)).toBeLessThanOrEqual(2);
});

test.each(PRODUCTS)('$id renders the night scene without holes', async ({id}) => {
  expect(countTransparentPixels(await renderRgba(renderer, await createJob(NIGHT_SCENE, id)))).toBe(0);
});

test('a metro render of channel 2 has detail that 2 km pixels cannot hold', async () => {
  const grid = mercatorGrid(findView('metro-boston').grid.bbox);
  const {data, width, height} = await renderRgba(renderer, {...(await createJob('g16-meso1-l1b-2019-07-28-morning', 'c02')), grid});
  const widthKm = ((grid.extent[2] - grid.extent[0]) * Math.cos((42.4 * Math.PI) / 180)) / 1000;
  const reduced = await sharp(data, {raw: {width, height, channels: 4}})
    .resize(Math.round(widthKm / 2))
    .png()
    .toBuffer();
  const magnified = await sharp(reduced).resize(width, height, {fit: 'fill'}).raw().toBuffer();
  // The sum of squared differences between pixels 0.5 km apart.
  const lagBytes = 4 * Math.round((0.5 * width) / widthKm);
  const getDetailEnergy = pixels =>
    pixels.subarray(lagBytes).reduce((sum, value, index) => sum + (index % (4 * width) < 4 * width - lagBytes ? (value - pixels[index]) ** 2 : 0), 0);

  expect(getDetailEnergy(data) / getDetailEnergy(magnified)).toBeGreaterThan(2);
});

describe('Hurricane Michael with parallax correction', () => {
  const createCorrectedJob = async () => ({...(await createJob(HURRICANE_SCENE, 'c13')), colorTable: 'gray', parallaxAtmosphere: STANDARD_ATMOSPHERE});

  test('has no holes', async () => {
    expect(countTransparentPixels(await renderRgba(renderer, await createCorrectedJob()))).toBe(0);
  });

  test('has no seams between blocks', async () => {
    const job = await createCorrectedJob();
    const box = {left: 0, top: 0, width: 500, height: 500};
    const canvas = {box, channels: 4, pixels: new SharedArrayBuffer(500 * 500 * 4)};
    await renderer.runTask('paintImagery', {job, canvas, box});
    expect(getMaxDifference((await renderRgba(renderer, job)).data, new Uint8Array(canvas.pixels))).toBeLessThanOrEqual(1);
  });
});

test('the coldest pixel of Hurricane Michael is an overshooting top', async () => {
  const {files} = await createJob(HURRICANE_SCENE, 'c13');
  const cloudTop = await renderer.estimateCloudTop(files[0], {lat: 26.243777, lon: -86.168564}, STANDARD_ATMOSPHERE);
  expect(cloudTop).toMatchObject({isOvershooting: true, heightKm: expect.closeTo(17, 0)});
});
