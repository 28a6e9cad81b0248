import {MINUTE} from '@skyperch/domain/time';
import {openSignedIn} from '@skyperch/e2e/support/accounts';
import {findDrawnPixel, getLayerCanvas} from '@skyperch/e2e/support/layerCanvas';
import {SCREEN_SIZES} from '@skyperch/e2e/support/screenSizes';
import {expect, test} from '@skyperch/e2e/support/test';
import {waitForLoop} from '@skyperch/e2e/support/viewer';

const INFRARED_PATH = '/?product=c13&layers=states';

const getTileLevel = url => Number(url.split('/').at(-3));

function recordRequestUrls(page, pathPrefix) {
  const urls = [];
  page.on('request', request => new URL(request.url()).pathname.startsWith(pathPrefix) && urls.push(request.url()));
  return urls;
}

function setVisibility(page, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', {value, configurable: true});
    document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
  }, visibilityState);
}

test.describe('installed website', () => {
  test.use({serviceWorkers: 'allow'});

  test('acceptance 8: an offline relaunch keeps the session and Pro, and shows cached frames under the banner', async ({page, context}) => {
    const {user} = await openSignedIn(page, 'pro', `${INFRARED_PATH}&view=state-co`);
    await waitForLoop(page, 20);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await context.setOffline(true);
    await page.goto('/');

    await expect(page.getByText(/^Offline — showing cached data from \d\d:\d\d$/)).toBeVisible();
    await expect(page.getByRole('button', {name: 'View: Colorado'})).toBeVisible();
    await waitForLoop(page, 20);
    await page.getByRole('tab', {name: 'Account'}).click();
    await expect(page.getByText(user.email)).toBeVisible();
  });

  test('a boundary layer that was never shown online is drawn offline', async ({page, context}) => {
    await page.goto('/tools');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    await context.setOffline(true);
    await page.goto('/?layers=rivers');

    await expect.poll(() => findDrawnPixel(getLayerCanvas(page, 'rivers'))).toBeDefined();
  });
});

test('tiles load newest first, small before sharp, and once each', async ({page}) => {
  await page.setViewportSize(SCREEN_SIZES.desktop);
  const tileUrls = recordRequestUrls(page, '/tiles/');
  const framesResponse = page.waitForResponse(/\/frames\?.*product=c13/);
  await page.goto(INFRARED_PATH);
  await expect.poll(() => tileUrls.length).toBeGreaterThan(20);

  const {frames} = await (await framesResponse).json();
  const expectedPaths = frames.map(frame => frame.tileUrlTemplate.replace('{z}/{x}/{y}', '0/0/0')).reverse();
  expect(tileUrls.slice(0, 20).map(url => new URL(url).pathname)).toEqual(expectedPaths);
  expect(new Set(tileUrls).size).toBe(tileUrls.length);
});

test('Data Saver caps a desktop loop at the middle level', async ({page}) => {
  await page.setViewportSize({width: 2200, height: 1400});
  await page.goto('/account');
  await page.getByRole('switch', {name: 'Data Saver'}).click();
  const tileUrls = recordRequestUrls(page, '/tiles/');
  await page.goto(INFRARED_PATH);
  await expect.poll(() => tileUrls.length).toBeGreaterThan(20);

  expect(Math.max(...tileUrls.map(getTileLevel))).toBe(1);
});

test('Account shows the cache size and clears it', async ({page, context}) => {
  await page.goto(INFRARED_PATH);
  await waitForLoop(page, 20);
  await context.setOffline(true);
  await page.getByRole('tab', {name: 'Account'}).click();
  await expect(page.getByText(/^0\.\d MB of 300 MB$/)).toBeVisible();
  await page.getByRole('button', {name: 'Clear saved data'}).click();

  await expect(page.getByText('0 MB of 300 MB', {exact: true})).toBeVisible();
});

test('nothing polls in the background', async ({page}) => {
  await page.clock.install();
  await openSignedIn(page, 'pro', '/?product=c13');
  await waitForLoop(page, 20);
  await setVisibility(page, 'hidden');
  await page.waitForLoadState('networkidle');
  const requestUrls = recordRequestUrls(page, '/');
  await page.clock.fastForward(10 * MINUTE);
  // Any request that the timers started is recorded before this one.
  await page.evaluate(() => fetch('/health'));

  expect(requestUrls).toEqual([expect.stringContaining('/health')]);
});
