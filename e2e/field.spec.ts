import type {Page} from '@playwright/test';
import {getColorDistance, type Rgb} from '@skyperch/dev/testing/decodeAnimation';
import {dragPointer, findScreenPoint, pressButton, selectRadio, tapMap, unprojectPoints, type ScreenPoint} from '@skyperch/e2e/support/field';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, sharePage, test} from '@skyperch/e2e/support/test';
import sharp from 'sharp';

const MAGENTA: Rgb = [255, 61, 242];

async function openPausedViewer(page: Page) {
  await page.goto('/?product=c13&layers=states');
  await pressButton(page, 'Pause');
  await expect(page.getByTestId('frame-time')).toBeVisible();
}

/** The map is resized when the tab bar leaves, so screen points are stable only after that. */
async function startMode(page: Page, name: string) {
  await pressButton(page, name);
  await expect(page.getByRole('tablist')).toBeHidden();
}

async function readTotalKilometers(page: Page) {
  const text = await page.getByRole('group', {name: 'Measurement'}).getByRole('status').innerText();
  return Number(/(\d+) km/.exec(text)?.[1]);
}

async function readScreenPixel(page: Page, [x, y]: ScreenPoint) {
  const screenshot = await page.screenshot({clip: {x: Math.floor(x), y: Math.floor(y), width: 1, height: 1}});
  return [...(await sharp(screenshot).removeAlpha().raw().toBuffer())] as Rgb;
}

test.describe('Measure', () => {
  sharePage(async page => {
    // At this size one pixel is about 4 km.
    await page.setViewportSize(SCREEN_SIZES.desktop);
    await openPausedViewer(page);
  });

  test.beforeEach(async ({page}) => {
    await startMode(page, 'Measure');
    await tapMap(page, {lat: 35, lon: -97});
    await expect(page.getByText('Tap the next point')).toBeVisible();
    await tapMap(page, {lat: 36, lon: -97});
    await expect(page.getByRole('list', {name: 'Legs'})).toBeVisible();
  });
  test.afterEach(({page}) => pressButton(page, 'Done'));

  test('acceptance 9: two points 1° of latitude apart measure about 111 km', async ({page}) => {
    expect(await readTotalKilometers(page)).toBeCloseTo(111, -1);
  });

  test('dragging a point updates the distance', async ({page}) => {
    await dragPointer(page, await findScreenPoint(page, {lat: 36, lon: -97}), await findScreenPoint(page, {lat: 40, lon: -97}));
    await expect.poll(async () => Math.abs((await readTotalKilometers(page)) - 556)).toBeLessThan(10);
  });
});

test('a drawing stays on the same ground after a change of view', async ({page}) => {
  const tail = {lat: 32, lon: -100};
  await openPausedViewer(page);
  await startMode(page, 'Draw');
  await selectRadio(page, 'Arrow');
  await selectRadio(page, 'Magenta');
  const originalPoint = await findScreenPoint(page, tail);
  await dragPointer(page, originalPoint, await findScreenPoint(page, {lat: 40, lon: -85}));
  await expect(page.getByRole('button', {name: 'Undo'})).toBeEnabled();
  await pressButton(page, 'Done');

  await pressButton(page, /^View:/);
  await page.getByText(/^Full disk$/i).click();

  await expect(async () => {
    const point = await findScreenPoint(page, tail);
    expect(Math.abs(point[1] - originalPoint[1])).toBeGreaterThan(20);
    expect(getColorDistance(await readScreenPixel(page, point), MAGENTA)).toBeLessThan(60);
  }).toPass({timeout: 60_000});
});

test('acceptance 11: with location denied, Locate explains, offers Settings and leaves the map still', async ({page, context}) => {
  await context.grantPermissions([]);
  await context.setGeolocation({latitude: 30.4, longitude: -84.3});
  await openPausedViewer(page);
  const expectedPositions = await unprojectPoints(page, [[190, 400]]);

  await pressButton(page, 'Locate');

  await expect(page.getByText('Location access is off')).toBeVisible();
  await pressButton(page, 'Browser Settings');
  await expect(page.getByText('allow Location')).toBeVisible();
  expect(await unprojectPoints(page, [[190, 400]])).toEqual(expectedPositions);
});
