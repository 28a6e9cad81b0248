import type {Page, Request} from '@playwright/test';
import {frameListSchema} from '@skyperch/domain/frames';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import {SATELLITES} from '@skyperch/domain/satellites';
import {signIn} from '@skyperch/e2e/support/accounts';
import {dragPointer, findScreenPoint, pressButton, selectRadio, setFrameCount, unprojectPoints} from '@skyperch/e2e/support/field';
import {expect, test} from '@skyperch/e2e/support/test';

const DEVICE = {lat: 32.2988, lon: -90.1848};
const VIEWPOINT = nominalViewpoint(SATELLITES.east.longitude);
const DEVICE_ANGLES = groundToAngles(VIEWPOINT, DEVICE)!;

/** The position in each coordinate system that a request could use. The tolerance is larger than the pan in the test. */
const DEVICE_COORDINATES = [
  {x: DEVICE.lon, y: DEVICE.lat, tolerance: 2},
  {x: DEVICE.lat, y: DEVICE.lon, tolerance: 2},
  {x: DEVICE_ANGLES.x * VIEWPOINT.height, y: DEVICE_ANGLES.y * VIEWPOINT.height, tolerance: 150_000},
];

test.use({geolocation: {latitude: DEVICE.lat, longitude: DEVICE.lon}, permissions: ['geolocation']});

/** Whether consecutive numbers in `text` form a point near the device, or a box centered near it. */
function revealsDevice(text: string) {
  const numbers = (text.match(/-?\d+(\.\d+)?/g) ?? []).map(Number);
  const isNearDevice = (first: number, second: number) => DEVICE_COORDINATES.some(({x, y, tolerance}) => Math.hypot(first - x, second - y) < tolerance);
  return numbers.some((_, index) => {
    const [first, second, third, fourth] = numbers.slice(index, index + 4);
    return isNearDevice(first, second) || isNearDevice((first + third) / 2, (second + fourth) / 2);
  });
}

/** The URL, the referrer, the body without its images, and the decoded payload of a tile token. */
function serializeRequest(request: Request) {
  const tileToken = /\/tiles\/([^.]+)/.exec(request.url())?.[1] ?? '';
  const body = request.postData()?.replace(/"image":"[^"]*"/g, '');
  const text = [decodeURIComponent(request.url()), decodeURIComponent(request.headers().referer ?? ''), body, Buffer.from(tileToken, 'base64url').toString()].join(' ');
  // Signatures and UUIDs contain random digits.
  return text.replace(/[\w-]{22,}/g, '');
}

async function locateAndPan(page: Page) {
  await pressButton(page, 'Locate');
  const {width, height} = page.viewportSize()!;
  await expect(async () => {
    const [deviceX, deviceY] = await findScreenPoint(page, DEVICE);
    expect(deviceX).toBeCloseTo(width / 2, 0);
    // The map centers between the top and bottom controls, whose heights differ.
    expect(Math.abs(deviceY - height / 2)).toBeLessThan(30);
  }).toPass();

  const [x, y] = await findScreenPoint(page, DEVICE);
  const fullSizeTile = page.waitForRequest(/\/tiles\/.*\/2\/\d\/\d$/);
  await page.mouse.move(x, y);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    const [center, neighbor] = await unprojectPoints(page, [
      [x, y],
      [x + 1, y],
    ]);
    expect(getDistanceKm(center, neighbor)).toBeLessThan(1);
  }).toPass({intervals: [400]});
  await dragPointer(page, [x, y], [x + 20, y + 10]);
  await fullSizeTile;
}

async function turnOnLayer(page: Page, groupName: string, layerName: string, layerId: string) {
  await pressButton(page, /^Layers,/);
  await pressButton(page, new RegExp(`^${groupName} layers`));
  await Promise.all([page.waitForRequest(new RegExp(`/overlays/${layerId}`)), page.getByRole('switch', {name: layerName, exact: true}).click()]);
  await pressButton(page, 'Close Layers');
}

async function saveFavorite(page: Page) {
  await page.getByRole('tab', {name: 'Favorites'}).click();
  await pressButton(page, 'Add current view');
  await Promise.all([page.waitForRequest(request => request.method() === 'PUT'), pressButton(page, 'Save')]);
  await page.getByRole('tab', {name: 'Viewer'}).click();
}

async function requestVideo(page: Page) {
  await pressButton(page, 'Share');
  await selectRadio(page, 'MP4');
  await Promise.all([page.waitForRequest('**/export', {timeout: 120_000}), pressButton(page, 'Make MP4')]);
}

test('no request reveals the position while the user locates, pans, adds layers, saves a favorite and exports an MP4', async ({page, context}) => {
  const requests: Request[] = [];
  context.on('request', request => requests.push(request));
  await signIn(page, 'free');
  await page.goto('/?product=c13');
  await pressButton(page, 'Pause');
  await setFrameCount(page, 6);

  await locateAndPan(page);
  await turnOnLayer(page, 'Hazards', 'Watches', 'watches');
  await turnOnLayer(page, 'Radar', 'Radar', 'radar-reflectivity');
  await saveFavorite(page);
  await requestVideo(page);

  const networkRequests = requests.filter(request => request.url().startsWith('http'));
  expect(networkRequests.map(serializeRequest).filter(revealsDevice)).toEqual([]);
  expect(revealsDevice(decodeURIComponent(page.url()))).toBe(false);

  // Requesting only the visible tiles would also reveal the position.
  const {frames} = frameListSchema.parse(await (await page.request.get('/frames?sat=east&view=conus&product=c13&count=2')).json());
  const expectedPaths = ['2/0/0', '2/1/0', '2/0/1', '2/1/1'].map(tile => frames[0].tileUrlTemplate.replace('{z}/{x}/{y}', tile));
  await expect.poll(() => requests.map(request => new URL(request.url()).pathname)).toEqual(expect.arrayContaining(expectedPaths));
});

for (const [description, text] of Object.entries({
  'a point': '{"center":{"lat":32.31,"lon":-90.4}}',
  'a box': '/overlays/warnings?bbox=-100.2,27.3,-80.2,37.3',
  'a projected extent': JSON.stringify([-500_000, 500_000].flatMap(offset => [DEVICE_COORDINATES[2].x + offset, DEVICE_COORDINATES[2].y + offset])),
})) {
  test(`the leak detector finds ${description}`, () => {
    expect(revealsDevice(text)).toBe(true);
  });
}
