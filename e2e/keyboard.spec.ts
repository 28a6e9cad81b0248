import type {Page} from '@playwright/test';
import {pressButton} from '@skyperch/e2e/support/field';
import {expect, test} from '@skyperch/e2e/support/test';

/** The camera is stored when it comes to rest. */
function readStoredCamera(page: Page): Promise<{center: {lat: number; lon: number}; zoom: number}> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('skyperch.viewer')!).state);
}

test.beforeEach(async ({page}) => {
  await page.goto('/?product=c13&layers=states');
  await pressButton(page, 'Pause');
  await expect(page.getByTestId('frame-time')).toBeVisible();
});

test('the arrow keys and Enter measure a distance on the focused map', async ({page}) => {
  const map = page.frameLocator('iframe').getByRole('application');
  await page.getByRole('button', {name: 'Measure'}).press('Enter');
  await map.press('Enter');
  await expect(page.getByText('Tap the next point')).toBeVisible();

  const {center} = await readStoredCamera(page);
  await map.press('ArrowUp');
  await expect.poll(async () => (await readStoredCamera(page)).center.lat).toBeGreaterThan(center.lat + 2);
  await map.press('Enter');

  await expect(page.getByRole('group', {name: 'Measurement'}).getByRole('status')).toContainText(/\d{3} km/);
});

test('Space selects a radio button that was reached with Tab', async ({page}) => {
  await page.getByRole('radio', {name: 'East'}).press('Tab');
  await page.keyboard.press('Space');

  await expect(page.getByRole('radio', {name: 'West'})).toBeChecked();
});
