import {createLayerStates, createWarning, getScanTime} from '@skyperch/dev/testing/mapFixtures';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {createGrayFrames, createGrayTile, openMapPage, recordPaneSamples, waitForPaint} from '@skyperch/e2e/support/mapPage';
import {MapPageHost} from '@skyperch/e2e/support/MapPageHost';
import {expect, test} from '@skyperch/e2e/support/test';

const WARNINGS_STATE = {layers: [createLayerStates(['warnings'])], overlayKeys: [{warnings: 'key'}]};

// The frames span ten degrees, so each degree of longitude is a column of 40 points.
test.use({viewport: {width: 400, height: 400}});

function getColumnBox(column: number): Bbox {
  return [column - 84.8, -1, column - 84.2, 1];
}

test('fast scrubbing never shows the features of another time', async ({page}) => {
  const frames = createGrayFrames(10);
  const host = await openMapPage(page, {loops: [frames], ...WARNINGS_STATE});
  const features = frames.map((_, index) => createWarning({id: `${index}`, frameRange: [index, index + 1], bbox: getColumnBox(index)}));
  await host.send({type: 'setOverlay', key: 'key', features});
  const getSamples = await recordPaneSamples(host);
  await expect.poll(async () => (await getSamples()).at(-1)![0].drawnColumns).toContain(true);
  const firstSampleIndex = (await getSamples()).length;

  for (let seekIndex = 0; seekIndex < 30; seekIndex++) {
    await host.send(...[3, 7].map(stride => ({type: 'seek' as const, scanTime: frames[(seekIndex * stride) % 10].scanTime})));
    await waitForPaint(host);
  }

  const samples = (await getSamples()).slice(firstSampleIndex).flat();
  expect(new Set(samples.map(({frameIndex}) => frameIndex)).size).toBeGreaterThan(5);
  expect(samples.filter(({frameIndex, drawnColumns}) => drawnColumns.some((isDrawn, column) => isDrawn !== (column === frameIndex)))).toEqual([]);
});

test('four panes stay in step and never go blank while a scan joins', async ({page}) => {
  const loops = ['c02', 'c07', 'c09', 'c13'].map(productId => createGrayFrames(6, productId));
  const host = await openMapPage(page, {loops: loops.map(frames => frames.slice(0, 5)), playing: true, fps: 10});
  const getSamples = await recordPaneSamples(host);

  await host.send({type: 'state', state: {loops: loops.map(frames => frames.slice(1))}});
  await expect.poll(async () => (await getSamples()).map(([pane]) => pane.frameIndex)).toEqual(expect.arrayContaining([1, 2, 3, 4, 5]));

  expect((await getSamples()).filter(panes => panes.some(({frameIndex}) => frameIndex < 0 || frameIndex !== panes[0].frameIndex))).toEqual([]);
});

test('a tap reports its position and the features in force there', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(3)], ...WARNINGS_STATE});
  const features = [
    createWarning({id: 'expected', bbox: getColumnBox(2)}),
    createWarning({id: 'expired', bbox: getColumnBox(2), frameRange: [0, 1]}),
    createWarning({id: 'distant', bbox: getColumnBox(7)}),
  ];
  await host.send({type: 'setOverlay', key: 'key', features}, {type: 'fit', bbox: null});
  await expect.poll(() => host.getMessages('cameraMoved')).not.toEqual([]);

  await page.mouse.click(100, 200);

  await expect.poll(() => host.getMessages('tap')).toMatchObject([{position: {lon: expect.closeTo(-82.5)}, features: [{layerId: 'warnings', id: 'expected'}]}]);
});

test('markup in a feed is drawn as text', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)], ...WARNINGS_STATE});
  const drawnTexts = await host.mapFrame.evaluateHandle(() => {
    const texts: string[] = [];
    CanvasRenderingContext2D.prototype.fillText = text => void texts.push(text);
    return texts;
  });
  const markup = '</SCRIPT><IMG ALT="TEXT">';

  await host.send({type: 'setOverlay', key: 'key', features: [createWarning({id: 'a', event: markup, emergency: true, bbox: getColumnBox(5)})]});

  await expect.poll(() => drawnTexts.jsonValue()).toContain(markup);
  await expect(host.mapFrame.locator('img')).toHaveCount(0);
});

test('a drag moves the overlays with the map', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)], ...WARNINGS_STATE});
  await host.send({type: 'setOverlay', key: 'key', features: [createWarning({id: 'a', bbox: [-120, -1, -86, 1]})]});
  const getSamples = await recordPaneSamples(host);
  expect((await getSamples())[0][0].drawnColumns).not.toContain(true);

  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(260, 200, {steps: 16});
  await page.mouse.up();

  await expect.poll(() => host.getMessages('cameraMoved').at(-1)?.byUser).toBe(true);
  await expect.poll(async () => (await getSamples()).at(-1)![0].drawnColumns[1]).toBe(true);
});

test('overlays and markers of a paused loop are redrawn after a resize', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)], ...WARNINGS_STATE, markers: [{kind: 'box', id: 'box', bbox: getColumnBox(8)}]});
  await host.send({type: 'setOverlay', key: 'key', features: [createWarning({id: 'a', bbox: getColumnBox(1)})]});

  await page.setViewportSize({width: 600, height: 700});
  await expect(host.mapFrame.locator('.pane-canvas')).toHaveAttribute('width', '600');

  const [[{drawnColumns}]] = await (await recordPaneSamples(host))();
  expect(drawnColumns.flatMap((isDrawn, column) => (isDrawn ? column : []))).toEqual([1, 8]);
});

test('a marker with a scanTime shows only on its frame', async ({page}) => {
  const frames = createGrayFrames(3);
  const markers = frames.map(({scanTime}, index) => ({kind: 'dot' as const, id: scanTime, scanTime, position: {lat: 0, lon: index - 84.5}}));
  const host = await openMapPage(page, {loops: [frames], markers});
  const getSamples = await recordPaneSamples(host);

  await host.send({type: 'seek', scanTime: frames[1].scanTime});

  await expect.poll(async () => (await getSamples()).at(-1)![0].drawnColumns.slice(0, 3)).toEqual([false, true, false]);
});

test('the camera centers on the track position of the displayed frame', async ({page}) => {
  const frames = createGrayFrames(3);
  const cameraTrack = Object.fromEntries(frames.map(({scanTime}, index) => [scanTime, {lat: index, lon: index - 82}]));
  const host = await openMapPage(page, {loops: [frames], cameraTrack});

  await host.send({type: 'seek', scanTime: frames[1].scanTime});

  await expect.poll(() => host.getMessages('cameraMoved').at(-1)).toMatchObject({center: {lat: expect.closeTo(1), lon: expect.closeTo(-81)}, byUser: false});
});

test('reveal pans a covered position up to maxY', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)]});

  await host.send({type: 'reveal', pane: 0, position: {lat: 0, lon: -80}, maxY: 160});

  await expect.poll(() => host.getMessages('cameraMoved').at(-1)?.center).toEqual({lat: expect.closeTo(-1), lon: expect.closeTo(-80)});
});

test('a current warning is drawn when the imagery fails to load', async ({page}) => {
  const host = await MapPageHost.open(page, () => Promise.resolve(null));

  await host.send(
    {type: 'state', state: {loops: [createGrayFrames(1)], liveNow: getScanTime(1), ...WARNINGS_STATE}},
    {type: 'setOverlay', key: 'key', features: [createWarning({id: 'a', bbox: getColumnBox(3)})]},
  );

  await expect(host.mapFrame.locator('.pane-canvas')).toBeVisible();
  const getSamples = await recordPaneSamples(host);
  await expect.poll(async () => (await getSamples()).at(-1)![0].drawnColumns[3]).toBe(true);
});

test('the mouse wheel zooms the map', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)]});
  await host.send({type: 'moveCamera', center: {lat: 0, lon: -80}, zoom: 7});
  await expect.poll(() => host.getMessages('cameraMoved')).not.toEqual([]);

  await page.mouse.move(200, 200);
  await page.mouse.wheel(0, 120);

  await expect.poll(() => host.getMessages('cameraMoved').at(-1)?.zoom).toBeLessThan(6.9);
});

test('a wheel zoom completes although the padding changes during it', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)]});
  await host.send({type: 'moveCamera', center: {lat: 0, lon: -80}, zoom: 7});
  await expect.poll(() => host.getMessages('cameraMoved')).not.toEqual([]);
  // OpenLayers starts the zoom animation 80 ms after the wheel event.
  await host.mapFrame.evaluate(
    data => addEventListener('wheel', () => setTimeout(() => dispatchEvent(new MessageEvent('message', {data})), 90)),
    JSON.stringify({type: 'state', state: {padding: {top: 0, right: 0, bottom: 50, left: 0}}}),
  );

  await page.mouse.move(200, 200);
  await page.mouse.wheel(0, 300);

  await expect.poll(() => host.getMessages('cameraMoved').at(-1)?.zoom).toBeCloseTo(6, 1);
});

test('the first frame is painted before any boundary file is requested', async ({page}) => {
  const host = await MapPageHost.open(page, createGrayTile);
  const eventsHandle = await host.mapFrame.evaluateHandle(() => {
    const events: string[] = [];
    window.ReactNativeWebView = {
      postMessage: text => {
        const {type, name} = JSON.parse(text);
        if (type === 'requestBoundaryFile') events.push(name);
      },
    };
    CanvasRenderingContext2D.prototype.drawImage = image => void (image instanceof ImageBitmap && events.push('frame'));
    return events;
  });
  const url = 'c13/0/0/0/0';

  await host.send(
    {type: 'state', state: {loops: [createGrayFrames(1)], layers: [createLayerStates(['states'])]}},
    {type: 'tile', url, data: (await createGrayTile(url)).toString('base64')},
  );

  await expect.poll(() => eventsHandle.jsonValue()).toContain('states');
  expect((await eventsHandle.jsonValue())[0]).toBe('frame');
});

test('a share waits for a boundary file that is still loading', async ({page}) => {
  const host = await openMapPage(page, {loops: [createGrayFrames(1)]});
  const options = {format: 'still' as const, withDrawings: false, caption: null};

  await host.send({type: 'state', state: {layers: [createLayerStates(['rivers'])]}}, {type: 'share', requestId: 'loading', options});
  await expect.poll(() => host.getMessages('shared')).toHaveLength(1);
  await host.send({type: 'state', state: {layers: [[]]}}, {type: 'share', requestId: 'without rivers', options});
  await expect.poll(() => host.getMessages('shared')).toHaveLength(2);

  const [withRivers, withoutRivers] = host.getMessages('shared');
  expect(withRivers.result).not.toEqual(withoutRivers.result);
});
