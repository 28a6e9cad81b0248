import type {Page} from '@playwright/test';
import {pressButton} from '@skyperch/e2e/support/field';
import {expect, test} from '@skyperch/e2e/support/test';

async function enableParallax(page: Page) {
  await pressButton(page, /^Layers, /);
  await page.getByRole('switch', {name: 'Parallax correction'}).click();
}

test.beforeEach(async ({page}) => {
  await page.goto('/?view=conus&product=c13');
});

test('the parallax switch loads corrected tiles', async ({page}) => {
  const loadedPaths = new Set<string>();
  page.on('response', response => response.ok() && loadedPaths.add(new URL(response.url()).pathname));
  const [framesResponse] = await Promise.all([page.waitForResponse(/\/frames\?.*parallax=1/), enableParallax(page)]);
  const {frames} = await framesResponse.json();

  await expect.poll(() => loadedPaths).toContain(frames.at(-1).tileUrlTemplate.replace('{z}/{x}/{y}', '0/0/0'));
});

test('the parallax badge survives a relaunch', async ({page}) => {
  await enableParallax(page);
  await expect(page.getByText('Parallax corrected')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Parallax corrected')).toBeVisible();
});

test('the info icon explains parallax', async ({page}) => {
  await pressButton(page, /^Layers, /);
  await pressButton(page, 'About Parallax correction');
  await expect(page.getByText(/looks at clouds from the side/)).toBeVisible();
});
