import type {Page} from '@playwright/test';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {MINUTE} from '@skyperch/domain/time';
import {expect} from '@skyperch/e2e/support/test';
import {getLoopSlider} from '@skyperch/e2e/support/viewer';
import {readFile} from 'node:fs/promises';

/** Explicit, because the benchmark calls these helpers outside the test runner, with loops of 100 frames. */
const LOOP_TIMEOUT = 4 * MINUTE;

export type ScreenPoint = [x: number, y: number];

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function selectRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', {name, exact: true}).click();
}

export async function setFrameCount(page: Page, frameCount: number): Promise<void> {
  await pressButton(page, /^Loop settings/);
  await page
    .getByRole('radiogroup', {name: 'Frames'})
    .getByRole('radio', {name: String(frameCount), exact: true})
    .click();
  await pressButton(page, 'Close Loop');
  await getLoopSlider(page)
    .and(page.locator(`[aria-valuetext*=": ${frameCount} loaded, 0 loading"]`))
    .waitFor({timeout: LOOP_TIMEOUT});
}

export async function dragPointer(page: Page, start: ScreenPoint, ...path: ScreenPoint[]): Promise<void> {
  await page.mouse.move(...start);
  await page.mouse.down();
  for (const point of path) await page.mouse.move(...point, {steps: 4});
  await page.mouse.up();
}

/** Asks the map page for the positions under `points`. */
export function unprojectPoints(page: Page, points: ScreenPoint[]): Promise<LatLon[]> {
  return page.evaluate(
    request =>
      new Promise<LatLon[]>(resolve => {
        addEventListener('message', ({data}: MessageEvent<unknown>) => {
          if (typeof data === 'string' && data.includes(request.requestId)) resolve((JSON.parse(data) as {positions: LatLon[]}).positions);
        });
        frames[0].postMessage(JSON.stringify(request), '*');
      }),
    {type: 'unproject', requestId: crypto.randomUUID(), points},
  );
}

/** Inverts `unprojectPoints` by Newton's method, until the point is within 0.001° of `target`. */
export async function findScreenPoint(page: Page, target: LatLon): Promise<ScreenPoint> {
  let [x, y] = [190, 400];
  await expect(async () => {
    const [origin, right, below] = await unprojectPoints(page, [
      [x, y],
      [x + 1, y],
      [x, y + 1],
    ]);
    const [lonError, latError] = [target.lon - origin.lon, target.lat - origin.lat];
    const [lonPerX, lonPerY, latPerX, latPerY] = [right.lon - origin.lon, below.lon - origin.lon, right.lat - origin.lat, below.lat - origin.lat];
    const determinant = lonPerX * latPerY - lonPerY * latPerX;
    x += (lonError * latPerY - latError * lonPerY) / determinant;
    y += (latError * lonPerX - lonError * latPerX) / determinant;
    expect(Math.hypot(lonError, latError)).toBeLessThan(0.001);
  }).toPass({intervals: [50]});
  return [x, y];
}

export async function tapMap(page: Page, position: LatLon): Promise<void> {
  await page.mouse.click(...(await findScreenPoint(page, position)));
}

/** Makes a loop in the open Share sheet, and waits until it can be downloaded. */
export async function makeLoop(page: Page, formatName: 'GIF' | 'MP4'): Promise<void> {
  await selectRadio(page, formatName);
  await pressButton(page, `Make ${formatName}`);
  await page.getByRole('button', {name: `Download ${formatName}`}).waitFor({timeout: LOOP_TIMEOUT});
}

export async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path());
}
