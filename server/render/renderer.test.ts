import {abiGrid, pixelAngles} from '@skyperch/dev/noaa/abi/grid';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import {countTransparentPixels, findCentroid, getPixel, MemorySource, renderRgba, toSourcePixel} from '@skyperch/dev/testing/testRenderer';
import {anglesToGround} from '@skyperch/domain/geo/fixedGrid';
import {PRODUCTS} from '@skyperch/domain/products/catalog';
import {CHANNEL_NUMBERS, isSolarChannel} from '@skyperch/domain/products/channels';
import {findView} from '@skyperch/domain/views/catalog';
import {gridOfView} from '@skyperch/server/imagery/viewGeometry';
import {STANDARD_ATMOSPHERE} from '@skyperch/server/parallax/modelAtmosphere';
import {createRenderer} from '@skyperch/server/render/createRenderer';
import {groundToPixel, mercatorGrid, pixelToGround} from '@skyperch/server/render/viewGrid';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {setTimeout as sleep} from 'node:timers/promises';
import {afterAll, describe, expect, onTestFinished, test, vi} from 'vitest';

const OKLAHOMA_CITY = {lat: 35.47, lon: -97.52};
const NOON = Date.parse('2027-05-06T18:30Z');
const MIDNIGHT = Date.parse('2027-05-06T06:30Z');
const SMALL_GRID = abiGrid('east', 'M1', 40);
const CENTER = {x: 20, y: 20};

const workers = [];
process.on('worker', worker => workers.push(worker));
const source = new MemorySource();
const readInto = vi.fn(source.readInto);
const renderer = createRenderer({readInto, prefetchRange: source.prefetchRange, threads: 1});
afterAll(renderer.close);

const resizeGrid = (grid, width) => ({...grid, width, height: Math.round((grid.height * width) / grid.width)});
const render = async (productId, files, options = {}) =>
  renderRgba(renderer, {productId, files, scanTime: NOON, grid: options.grid ?? (await renderer.footprint(files[0])), ...options});
const addUniformImages = values => Promise.all(Object.entries(values).map(([channel, value]) => source.addImage(SMALL_GRID, Number(channel), () => value)));

describe('navigation', () => {
  test.each([
    {viewId: 'conus', sector: 'C'},
    {viewId: 'disk', sector: 'F'},
    {viewId: 'disk-north', sector: 'F'},
    {viewId: 'disk-south', sector: 'F', location: {lat: -30, lon: -60}},
    {viewId: 'meso1', sector: 'M1'},
    {viewId: 'ocean-gulf', sector: 'F', location: {lat: 25, lon: -90}},
    {viewId: 'state-ok', sector: 'C'},
    {viewId: 'metro-oklahoma-city', sector: 'M1'},
    {viewId: 'custom', sector: 'M1', satellite: 'west', bbox: [176, 18, -176, 22], location: {lat: 20, lon: 179}},
  ])('a marked source pixel lands within one source pixel of its position in $viewId', async ({viewId, sector, bbox, satellite = 'east', location = OKLAHOMA_CITY}) => {
    const sourceGrid = abiGrid(satellite, sector, 500, location);
    const {x, y} = toSourcePixel(sourceGrid, location);
    const expected = {x: Math.round(x), y: Math.round(y)};
    const image = await source.addImage(sourceGrid, 2, (column, row) => (column === expected.x && row === expected.y ? 1 : 0));
    const grid = resizeGrid(gridOfView(findView(viewId, bbox), await renderer.footprint(image)), 700);

    const centroid = findCentroid(await render('c02', [image], {grid}), 20);
    const actual = toSourcePixel(sourceGrid, pixelToGround(grid, centroid.x, centroid.y));
    expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(0.4);
  });

  test('a view across 180° has no holes', async () => {
    const image = await source.addImage(abiGrid('west', 'F', 200), 13, () => 250);
    expect(countTransparentPixels(await render('c13', [image], {grid: resizeGrid(mercatorGrid([165, 10, -165, 30]), 500)}))).toBe(0);
  });

  test.each([
    ['uncorrected', undefined],
    ['corrected', STANDARD_ATMOSPHERE],
  ])('the %s view is filled exactly up to the limb', async (_, parallaxAtmosphere) => {
    const disk = abiGrid('east', 'F', 600);
    const image = await source.addImage(disk, 13, (column, row) => (anglesToGround(disk.viewpoint, pixelAngles(disk, column, row)) ? 210 : NaN));
    const footprint = await renderer.footprint(image);
    const grid = resizeGrid(mercatorGrid([-25, 10, 15, 35]), 250);
    const isBeyondLimb = (_, index) => !groundToPixel(footprint, pixelToGround(grid, (index % grid.width) + 0.5, Math.floor(index / grid.width) + 0.5));
    const expectedCount = Array.from({length: grid.width * grid.height}).filter(isBeyondLimb).length;

    expect(countTransparentPixels(await render('c13', [image], {grid, parallaxAtmosphere}))).toBe(expectedCount);
  });
});

describe('sampling', () => {
  test('shrinking averages the source pixels', async () => {
    const stripes = await source.addImage(abiGrid('east', 'M1', 160), 2, column => (column % 4 === 0 ? 0.8 : 0));
    const [mean] = await addUniformImages({2: 0.2});
    const grid = await renderer.footprint(mean);
    expect(getPixel(await render('c02', [stripes], {grid}), CENTER)).toEqual(getPixel(await render('c02', [mean]), CENTER));
  });

  test.each([1, 2])('on the satellite’s own grid, each pixel keeps its position when shrunk by %i', async factor => {
    const isMarked = (x, y) => (7 * x + 13 * y) % 31 === 0;
    const image = await source.addImage(abiGrid('east', 'M1', 600), 2, (column, row) => Number(isMarked(Math.floor(column / factor), Math.floor(row / factor))));
    const picture = await render('c02', [image], {grid: resizeGrid(await renderer.footprint(image), 600 / factor)});

    const points = Array.from({length: picture.width * picture.height}, (_, index) => ({x: index % picture.width, y: Math.floor(index / picture.width)}));
    expect(points.find(point => getPixel(picture, point)[0] > 128 !== isMarked(point.x, point.y))).toBeUndefined();
  });

  test('enlarging interpolates between source pixels', async () => {
    const edge = await source.addImage(SMALL_GRID, 2, column => (column < 20 ? 0.1 : 0.9));
    const picture = await render('c02', [edge], {grid: resizeGrid(await renderer.footprint(edge), 400)});
    const reds = Array.from({length: 400}, (_, x) => getPixel(picture, {x, y: 0})[0]);
    expect(new Set(reds).size).toBe(12);
  });

  test('a pixel that lacks one channel of an RGB is blank', async () => {
    expect(getPixel(await render('night-microphysics', await addUniformImages({7: NaN, 13: 280, 15: 280})), CENTER)).toEqual([0, 0, 0, 0]);
  });

  test('every product renders from one MCMIP file', async () => {
    const channels = Object.fromEntries(CHANNEL_NUMBERS.map(channel => [channel, () => (isSolarChannel(channel) ? 0.5 : 250)]));
    const file = source.addFile((await writeAbi({grid: SMALL_GRID, start: NOON, channels, family: 'L2-MCMIP'})).bytes);
    const files = CHANNEL_NUMBERS.map(channel => ({channel, file}));
    for (const {id} of PRODUCTS) expect(countTransparentPixels(await render(id, files)), id).toBe(0);
  });
});

describe('True Color', () => {
  const renderColor = async (values, scanTime) => getPixel(await render('true-color', await addUniformImages(values), {scanTime}), {x: 12, y: 12});

  test('thick cloud is white by day', async () => {
    const [red, green, blue] = await renderColor({1: 0.9, 2: 0.9, 3: 0.9}, NOON);
    expect(Math.min(red, green, blue)).toBeGreaterThan(235);
    expect(Math.abs(red - blue)).toBeLessThanOrEqual(2);
  });

  test('vegetation is green by day', async () => {
    const [red, green, blue] = await renderColor({1: 0.11, 2: 0.06, 3: 0.35}, NOON);
    expect(green).toBeGreaterThan(Math.max(red, blue) + 10);
  });

  test('mid-level cloud is much brighter than clear ground at night', async () => {
    const [clearRed] = await renderColor({7: 290, 13: 290}, MIDNIGHT);
    const [cloudRed] = await renderColor({7: 263, 13: 263}, MIDNIGHT);
    expect(cloudRed - clearRed).toBeGreaterThan(50);
  });

  test('low cloud is blue at night', async () => {
    const [red, , blue] = await renderColor({7: 283, 13: 288}, MIDNIGHT);
    expect(blue - red).toBeGreaterThan(70);
  });
});

describe('failures', () => {
  test.each([
    ['empty', bytes => bytes.slice(0, 0)],
    ['truncated', bytes => bytes.slice(0, bytes.length / 2)],
    ['zeroed in its pixel data', bytes => bytes.slice().fill(0, bytes.length / 2, bytes.length / 2 + 1000)],
    ['not HDF5', () => Buffer.from('<Error>AccessDenied</Error>')],
  ])('a file that is %s rejects with DamagedFileError', async (_, corrupt) => {
    const image = await source.addImage(abiGrid('east', 'M1', 250), 13, (column, row) => 250 + 40 * Math.sin(column * row));
    const file = source.addFile(corrupt(source.getBytes(image.file)));
    await expect(render('c13', [{channel: 13, file}], {grid: await renderer.footprint(image)})).rejects.toThrow(DamagedFileError);
  });

  test('a failed read rejects with the source’s error, and does not mark the file as damaged', async () => {
    const [image] = await addUniformImages({13: 250});
    const outage = new Error('connection reset');
    readInto.mockRejectedValueOnce(outage);
    await expect(renderer.footprint(image)).rejects.toBe(outage);
  });

  test('a read that is pending when its task fails does not corrupt the next render', async () => {
    const image = await source.addImage(abiGrid('east', 'M1', 1200), 13, (column, row) => 250 + 40 * Math.sin(column * row));
    const grid = await renderer.footprint(image);
    const expected = await render('c13', [image], {grid});
    const damagedFile = source.addFile(source.getBytes(image.file).slice().fill(0, 100_000, 101_000));
    readInto.mockImplementation((...request) => sleep(2).then(() => source.readInto(...request)));
    onTestFinished(() => readInto.mockReset());

    await expect(render('c13', [{channel: 13, file: damagedFile}], {grid})).rejects.toThrow(/chunk at offset/);

    expect(Buffer.compare((await render('c13', [image], {grid})).data, expected.data)).toBe(0);
  });

  test('an aborted render stops reading', async () => {
    const files = await addUniformImages({13: 250});
    const job = {productId: 'c13', files, scanTime: NOON, grid: await renderer.footprint(files[0])};
    const controller = new AbortController();
    readInto.mockClear().mockImplementationOnce((...request) => {
      controller.abort();
      return source.readInto(...request);
    });
    await expect(renderer.renderPicture(job, controller.signal)).rejects.toMatchObject({name: 'AbortError'});
    expect(readInto).toHaveBeenCalledTimes(1);
  });

  test('the pool replaces a worker that dies during a task', async () => {
    const [image] = await addUniformImages({13: 250});
    readInto.mockImplementationOnce(() => new Promise(() => workers.forEach(worker => worker.terminate())));
    await expect(renderer.probe(image, OKLAHOMA_CITY)).rejects.toThrow(/exited/);
    expect(await renderer.probe(image, OKLAHOMA_CITY)).toBeCloseTo(250, 1);
  });
});
