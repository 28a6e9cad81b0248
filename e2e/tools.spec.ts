import type {Locator, Page} from '@playwright/test';
import {openSignedIn} from '@skyperch/e2e/support/accounts';
import {dragPointer, findScreenPoint, pressButton, setFrameCount, tapMap} from '@skyperch/e2e/support/field';
import {expect, sharePage, test} from '@skyperch/e2e/support/test';
import {getLoopSlider, STORM_TOP, STORM_VIEW} from '@skyperch/e2e/support/viewer';

sharePage(async page => {
  await openSignedIn(page, 'pro', STORM_VIEW);
  await setFrameCount(page, 6);
});

test.afterEach(async ({page}) => {
  await pressButton(page, /^Close /);
  await pressButton(page, 'Done');
});

async function startTool(page: Page, title: string) {
  await page.getByRole('tab', {name: 'Tools'}).click();
  await page.getByRole('button', {name: new RegExp(`^${title}`)}).click();
  await expect(page.getByRole('button', {name: 'Done'})).toBeVisible();
}

function getChart(page: Page, name: string): Locator {
  return page.getByRole('slider', {name: `${name} chart`});
}

test('acceptance 6: the inspector shows a cloud top in K and °C with its position', async ({page}) => {
  await startTool(page, 'Pixel inspector');
  await tapMap(page, STORM_TOP);
  const values = page.getByRole('group', {name: 'Pixel values'});
  await expect(values.getByText(/^(19|2[0-3])\d\.\d K$/)).toBeVisible();
  await expect(values.getByText(/^−\d\d\.\d °C$/)).toBeVisible();
  await expect(values.getByText(/^35\.\d{3}° N, 9[78]\.\d{3}° W$/)).toBeVisible();
  await expect(values.getByText(/^Channel 13/)).toBeVisible();
});

test('the inspector estimates the height of a storm top', async ({page}) => {
  await startTool(page, 'Pixel inspector');
  await tapMap(page, STORM_TOP);
  await expect(page.getByText(/^1\d\.\d km · FL[345]\d\d$/)).toBeVisible();
});

test('dragging the crosshair reads the new position', async ({page}) => {
  await startTool(page, 'Pixel inspector');
  await tapMap(page, STORM_TOP);
  await expect(page.getByText(/^Channel 13/)).toBeVisible();
  await dragPointer(page, await findScreenPoint(page, STORM_TOP), await findScreenPoint(page, {lat: 35.15, lon: -97.65}));
  await expect(page.getByText(/^35\.1\d\d° N, 97\.6\d\d° W$/)).toBeVisible();
});

test('tapping the skew-T reads out that level', async ({page}) => {
  await startTool(page, 'Sounding');
  await tapMap(page, STORM_TOP);
  const chart = getChart(page, 'Skew-T');
  await expect(chart).toHaveAttribute('aria-valuetext', /AGL 0 ft/);
  await chart.getByText('500', {exact: true}).click();
  await expect(chart).toHaveAttribute('aria-valuetext', /^Level 500 hPa, .* Temp −\d+\.\d °C/);
});

test('a cross-section plots the chosen variable between two taps', async ({page}) => {
  await startTool(page, 'Cross-section');
  await tapMap(page, {lat: 35.2, lon: -98.4});
  await expect(page.getByText('Now tap where the line ends.')).toBeVisible();
  await tapMap(page, {lat: 35.3, lon: -97.6});
  const chart = getChart(page, 'Cross-section');
  await chart.getByText('700', {exact: true}).click();
  await page.getByRole('radio', {name: 'Wind speed'}).click();
  await expect(chart).toHaveAttribute('aria-valuetext', /^Wind speed \d+ kt, Level 700 hPa, From A 0\.0 mi/);
});

test('tapping the time series moves the loop to that scan', async ({page}) => {
  await startTool(page, 'Time series');
  await tapMap(page, STORM_TOP);
  await getChart(page, 'Time series').click({position: {x: 45, y: 60}});
  await expect(page.getByRole('button', {name: 'Play', exact: true})).toBeVisible();
  await expect(getLoopSlider(page)).toHaveAttribute('aria-valuenow', '1');
  await expect(getChart(page, 'Time series')).toHaveAttribute('aria-valuenow', '1');
});

test('following a storm shows its motion and its own time series', async ({page}) => {
  await startTool(page, 'Follow a storm');
  const seriesRequest = page.waitForRequest(/\/timeseries\?.*track=/);
  await tapMap(page, STORM_TOP);
  await expect(page.getByText(/^Moving (NE|ENE|E) at \d\d mph$/)).toBeVisible();
  await seriesRequest;
  await expect(getChart(page, 'Time series')).toHaveAttribute('aria-valuetext', /Coldest −\d\d\.\d °C/);
});
