import type {Page} from '@playwright/test';
import {unprojectPoints} from '@skyperch/e2e/support/field';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, test} from '@skyperch/e2e/support/test';

const CENTER = {x: 180, y: 400};

test.use({viewport: SCREEN_SIZES.phone, hasTouch: true});

test.beforeEach(async ({page}) => {
  await page.goto('/?product=c13&layers=states');
  await expect(page.getByTestId('frame-time')).toBeVisible();
});

/** Returns the degrees of longitude that 40 points span at CENTER. */
async function getLongitudeSpan(page: Page): Promise<number> {
  const [west, east] = await unprojectPoints(page, [
    [CENTER.x - 20, CENTER.y],
    [CENTER.x + 20, CENTER.y],
  ]);
  return east.lon - west.lon;
}

test('the wheel zooms the Viewer as soon as its first frame shows', async ({page}) => {
  const initialSpan = await getLongitudeSpan(page);

  await page.mouse.move(CENTER.x, CENTER.y);
  await page.mouse.wheel(0, -300);

  await expect.poll(() => getLongitudeSpan(page)).toBeLessThan(0.8 * initialSpan);
});

test('a pinch zooms the Viewer as soon as its first frame shows', async ({page}) => {
  const initialSpan = await getLongitudeSpan(page);
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset: number) => [-offset, offset].map((offsetX, id) => ({id, x: CENTER.x + offsetX, y: CENTER.y}));

  await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: getTouchPoints(20)});
  for (let offset = 30; offset <= 100; offset += 10) await session.send('Input.dispatchTouchEvent', {type: 'touchMove', touchPoints: getTouchPoints(offset)});
  await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []});

  await expect.poll(() => getLongitudeSpan(page)).toBeLessThan(0.8 * initialSpan);
});
