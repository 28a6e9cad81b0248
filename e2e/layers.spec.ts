import type {Page} from '@playwright/test';
import {setFrameCount} from '@skyperch/e2e/support/field';
import {findDrawnPixel, getLayerCanvas} from '@skyperch/e2e/support/layerCanvas';
import {expect, sharePage, test} from '@skyperch/e2e/support/test';
import {getLoopSlider, waitForLoop} from '@skyperch/e2e/support/viewer';

const getLayerRow = (page: Page, name: string) => page.getByRole('listitem', {name, exact: true});

async function openLayersSheet(page: Page) {
  await page.getByRole('button', {name: /^Layers, /}).click();
}

test('a failing feed shows its error and recovers on Retry while other layers keep drawing', async ({page, request}) => {
  // No other test needs the surface analysis.
  await request.post('/dev/outage', {data: {source: 'tgftp.nws.noaa.gov'}});
  await expect.poll(async () => (await (await request.get('/overlays/surface-analysis')).json()).status).not.toBe('ok');
  await page.goto('/?layers=watches,surface-analysis');
  await page.getByRole('button', {name: 'Layers, 2 on, 1 failing'}).click();
  const failingRow = getLayerRow(page, 'Surface analysis');
  await expect(failingRow).toContainText(/Could not get.* from NOAA Weather Prediction Center/);
  await expect(getLayerRow(page, 'Watches')).toContainText('Updated');
  await expect.poll(() => findDrawnPixel(getLayerCanvas(page, 'watches'))).toBeDefined();

  await request.post('/dev/outage', {data: {}});
  await failingRow.getByRole('button', {name: 'Retry'}).click();

  await expect(page.getByRole('button', {name: 'Layers, 2 on', exact: true})).toBeVisible();
  await expect.poll(() => findDrawnPixel(getLayerCanvas(page, 'surface-analysis'))).toBeDefined();
});

test('a boundary layer whose file failed to download is drawn after a retry', async ({page}) => {
  await page.route(/\/roads\..*\.mapdata$/, route => route.abort(), {times: 1});
  const failedRequest = page.waitForEvent('requestfailed', request => request.url().endsWith('.mapdata'));
  await page.goto('/?product=c13&layers=roads');
  await failedRequest;

  await expect.poll(() => findDrawnPixel(getLayerCanvas(page, 'roads'))).toBeDefined();
});

test('dragging a layer’s handle changes the order, which survives a reload', async ({page}) => {
  await page.goto('/?layers=warnings,states');
  await openLayersSheet(page);
  await getLayerRow(page, 'Warnings').getByTestId('drag-handle').hover();
  const target = (await getLayerRow(page, 'States').getByTestId('drag-handle').boundingBox())!;
  await page.mouse.down();
  await expect(async () => {
    await page.mouse.move(target.x + 20, target.y, {steps: 5});
    await page.mouse.move(target.x + 20, target.y + 2 * target.height, {steps: 5});
    expect((await getLayerRow(page, 'States').boundingBox())!.y).toBeLessThan(target.y - target.height / 2);
  }).toPass();
  await page.mouse.up();
  await page.getByRole('button', {name: 'Close Layers'}).click();

  await page.reload();
  await openLayersSheet(page);
  await expect(page.getByRole('listitem')).toContainText(['States', 'Warnings']);
});

test('a tap on a watch opens its card and its official text', async ({page}) => {
  await page.goto('/?layers=watches');
  const watchCanvas = getLayerCanvas(page, 'watches');
  await waitForLoop(page);
  await expect.poll(() => findDrawnPixel(watchCanvas)).toBeDefined();
  // The northernmost drawn pixel lies on the outline of the simulated tornado watch.
  const {x, y} = (await findDrawnPixel(watchCanvas))!;
  await page.mouse.click(x, y + 4);

  await page
    .getByRole('article', {name: /^Tornado Watch/})
    .getByRole('button', {name: 'Official text'})
    .click();
  await expect(page.getByText('This tornado watch is simulated.')).toBeVisible();
});

test('fast scrubbing never pairs a frame with the features of another time', async ({page}) => {
  await page.goto('/?layers=probsevere');
  await waitForLoop(page);
  await expect.poll(() => findDrawnPixel(getLayerCanvas(page, 'probsevere'))).toBeDefined();
  const track = (await getLoopSlider(page).boundingBox())!;
  const moveTo = (fraction: number) => page.mouse.move(track.x + fraction * track.width, track.y + track.height / 2, {steps: 20});
  await moveTo(0.1);
  await page.mouse.down();
  await moveTo(0.2);
  await expect(getLoopSlider(page)).toHaveAttribute('aria-valuenow', /^\d$/);

  // Records, at every animation frame, the overlay pixels that accompany each imagery frame.
  const overlaysByImagery = await page
    .frameLocator('iframe')
    .locator('body')
    .evaluateHandle(body => {
      const pane = body.querySelector<HTMLCanvasElement>('.pane-canvas')!;
      const overlay = body.querySelector<HTMLCanvasElement>('[data-layer-id="probsevere"]')!;
      // The eastern third of the pane has no storms, so its pixels identify the imagery alone.
      const imagery = Object.assign(document.createElement('canvas'), {width: pane.width / 3, height: pane.height});
      const samples = new Map<string, Set<string>>();
      requestAnimationFrame(function recordSample() {
        imagery.getContext('2d')!.drawImage(pane, imagery.width - pane.width, 0);
        const key = imagery.toDataURL('image/jpeg');
        samples.set(key, (samples.get(key) ?? new Set()).add(overlay.toDataURL()));
        requestAnimationFrame(recordSample);
      });
      return samples;
    });
  // The newest frame is avoided, because its features follow the clock.
  for (const fraction of [0.8, 0.1, 0.8, 0.1, 0.8]) await moveTo(fraction);
  await page.mouse.up();

  const overlaySets = await overlaysByImagery.evaluate(samples => [...samples.values()].map(overlays => [...overlays]));
  expect(new Set(overlaySets.flat()).size).toBeGreaterThan(4);
  expect(overlaySets.map(overlays => overlays.length).filter(count => count > 1)).toEqual([]);
});

test.describe('gridded layers', () => {
  const layerIds = ['radar-reflectivity', 'lightning-density', 'model-contours'];

  sharePage(async page => {
    await page.goto(`/?product=c13&layers=${layerIds.join()}`);
    await setFrameCount(page, 6);
  });

  for (const layerId of layerIds) {
    test(`${layerId} draws on the map`, async ({page}) => {
      await expect.poll(() => findDrawnPixel(getLayerCanvas(page, layerId))).toBeDefined();
    });
  }
});
