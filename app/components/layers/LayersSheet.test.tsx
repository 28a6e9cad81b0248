import {pressLabel} from '@skyperch/dev-app/testing/press';
import {createMemoryDirectory} from '@skyperch/dev-app/testing/testDevice';
import {createFeature, createReply, launchOverlayApp, TORNADO_WARNING} from '@skyperch/dev-app/testing/testOverlays';
import {NOW} from '@skyperch/dev-app/testing/viewerServices';
import {ApiError} from '@skyperch/domain/errors';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

const WARNING = createFeature('warnings', TORNADO_WARNING);

const getWarnings = jest.fn();
const openLayersSheet = () => pressLabel(/^Layers, /);
const launch = (replies = {}, device = {}) => launchOverlayApp({'/overlays/warnings': getWarnings, ...replies}, device);

function failRequest() {
  throw new ApiError('source_unavailable', 'Could not get data from National Weather Service.');
}

function reportOffline(report) {
  report(false);
  return () => {};
}

beforeEach(() => {
  getWarnings.mockReset().mockReturnValue(createReply([WARNING]));
  focusManager.setFocused(true);
});

describe('loading', () => {
  test('one request covers the whole loop and the view’s bounds', async () => {
    const app = await launch();
    await waitFor(() => expect(app.getMapFeatures('warnings')).toEqual([WARNING]));

    const [{params}] = getWarnings.mock.lastCall;
    expect(getWarnings).toHaveBeenCalledTimes(1);
    expect(params).toMatchObject({bbox: '-153,14,-52,57', live: true});
    expect(params.times.split(',')).toHaveLength(20);
  });

  test('features stay on the map when the request for a changed loop fails', async () => {
    const app = await launch();
    await waitFor(() => expect(app.getMapFeatures('warnings')).toEqual([WARNING]));
    const messageCount = app.page.received.length;
    getWarnings.mockImplementation(failRequest);
    act(() => app.viewer.choose({loopFrames: 10}));
    await screen.findByLabelText(/1 failing$/);

    expect(app.page.received.slice(messageCount).filter(message => message.type === 'setOverlay')).toEqual([]);
  });

  test('an offline relaunch restores the features and their age', async () => {
    const cacheDirectory = createMemoryDirectory();
    await launch({}, {cacheDirectory});
    await waitFor(async () => expect(await cacheDirectory.list()).toHaveLength(2));
    screen.unmount();
    getWarnings.mockImplementation(failRequest);

    const app = await launch({}, {cacheDirectory, watchConnectivity: reportOffline});
    await openLayersSheet();

    expect(await screen.findByText('Updated 2 min ago')).toBeOnTheScreen();
    expect(app.getMapFeatures('warnings')).toEqual([WARNING]);
  });
});

describe('map notices', () => {
  test('hazards older than 30 minutes by the device’s clock are marked', async () => {
    getWarnings.mockReturnValue(createReply([WARNING], {dataTime: toIsoTime(NOW - 31 * MINUTE)}));
    await launch();

    expect(await screen.findByText('Stale warnings: last updated 31 min ago.')).toBeVisible();
  });

  test('hazards that the server reports as stale are marked', async () => {
    getWarnings.mockReturnValue(createReply([WARNING], {status: 'stale'}));
    await launch();

    expect(await screen.findByText(/^Stale warnings/)).toBeVisible();
  });

  test('hazards that never loaded are marked', async () => {
    getWarnings.mockImplementation(failRequest);
    await launch();

    expect(await screen.findByText('Can’t show warnings right now.')).toBeVisible();
  });
});

describe('sheet', () => {
  const getLayerState = (app, layerId) => app.page.state.layers[0].find(state => state.layerId === layerId);

  test('lists the ten groups', async () => {
    await launch();
    await openLayersSheet();

    expect(await screen.findAllByLabelText(/ layers, \d+ on$/)).toHaveLength(10);
  });

  test('a model layer is requested with the selected variable and level', async () => {
    const getContours = jest.fn(() => createReply([]));
    await launch({'/overlays/model-contours': getContours});
    await openLayersSheet();
    for (const label of [/^Model layers/, 'Model contours', 'Temperature', '700', 'Next level up']) await pressLabel(label);

    await waitFor(() => expect(getContours.mock.lastCall[0].params).toMatchObject({variable: 'temperature', level: 675}));
  });

  test('the opacity slider updates the map', async () => {
    const app = await launch();
    await openLayersSheet();
    fireEvent.press(await screen.findByText('Warnings'));
    fireEvent(screen.getByLabelText('Opacity'), 'valueChange', 40);

    await waitFor(() => expect(getLayerState(app, 'warnings').opacity).toBe(0.4));
  });

  test('Hide removes a layer from the map', async () => {
    const app = await launch();
    await openLayersSheet();
    await pressLabel('Hide Warnings');

    await waitFor(() => expect(getLayerState(app, 'warnings').visible).toBe(false));
  });

  test('Retry asks the server to poll again and draws the reply', async () => {
    getWarnings.mockImplementation(({params}) => (params.retry ? createReply([WARNING]) : failRequest()));
    const app = await launch();
    await openLayersSheet();
    await pressLabel('Retry Warnings');

    await waitFor(() => expect(app.getMapFeatures('warnings')).toEqual([WARNING]));
    expect(screen.queryByLabelText('Retry Warnings')).toBeNull();
  });
});

test('the imagery moves above the open sheet', async () => {
  const app = await launch();
  await openLayersSheet();

  const screenHeight = 844;
  expect(app.page.state.padding.bottom).toBe(screenHeight / 2);
});
