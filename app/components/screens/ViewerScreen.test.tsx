import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {pressLabel, pressText} from '@skyperch/dev-app/testing/press';
import {launchSignedInApp} from '@skyperch/dev-app/testing/testAccount';
import {createTestDevice} from '@skyperch/dev-app/testing/testDevice';
import {createFrameList} from '@skyperch/dev-app/testing/testFrames';
import {createTestMapPage} from '@skyperch/dev-app/testing/testMapPage';
import {cannedTransport} from '@skyperch/dev-app/testing/testServices';
import {TEST_START_TIME} from '@skyperch/dev/clock';
import {ApiError} from '@skyperch/domain/errors';
import {MINUTE} from '@skyperch/domain/time';
import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useKeepAwake} from 'expo-keep-awake';
import {useEffect} from 'react';
import {DeviceEventEmitter, Platform} from 'react-native';

jest.mock('expo-keep-awake');

const AFTERNOON = Date.parse(TEST_START_TIME);
const NIGHT = Date.parse('2027-05-06T07:02:00Z');

let now;
let page;
let getFrames;
let services;

const getLoop = (paneIndex = 0) => page.state.loops?.[paneIndex] ?? [];
const getLastSeekTime = () => page.received.findLast(message => message.type === 'seek').scanTime;
const waitForFrames = expected => waitFor(() => expect(getLoop().at(-1)).toMatchObject(expected));

function extendFrameList(fields) {
  getFrames.mockImplementation(({params}) => ({...createFrameList(params, now), ...fields}));
}

async function showFrame(index) {
  await waitForFrames({});
  const {scanTime} = getLoop().at(index);
  act(() => page.emit({type: 'frameShown', scanTime, paneTimes: [scanTime]}));
}

beforeEach(() => {
  now = AFTERNOON;
  page = createTestMapPage();
  getFrames = jest.fn(({params}) => createFrameList(params, now));
  services = {clock: {now: () => now}, device: createTestDevice({MapHost: page.MapHost}), transport: cannedTransport({'/frames': getFrames})};
  focusManager.setFocused(true);
});

describe('loop', () => {
  test('the first launch plays East CONUS True Color', async () => {
    await launchApp(services);
    await showFrame(-1);

    expect(getLoop()[19]).toMatchObject({satellite: 'east', viewId: 'conus', productId: 'true-color'});
    expect(page.state.playing).toBe(true);
    expect(screen.getByTestId('frame-time')).toHaveTextContent(/^20:30 UTC · .* · 2 min ago$/);
  });

  test('stepping back from the first frame loads the previous archive page', async () => {
    await launchApp(services);
    await showFrame(0);
    await pressLabel('Step back');

    expect(await screen.findByText('Back to live')).toBeVisible();
    expect(getLastSeekTime()).toBe('2027-05-06T18:50:00.000Z');
  });

  test('the screen stays awake until the loop is paused', async () => {
    const releaseWakeLock = jest.fn();
    jest.mocked(useKeepAwake).mockImplementation(function useWakeLock() {
      useEffect(() => releaseWakeLock, []);
    });
    await launchApp(services);
    await showFrame(-1);
    expect(releaseWakeLock).not.toHaveBeenCalled();
    await pressLabel('Pause');

    expect(releaseWakeLock).toHaveBeenCalled();
  });

  test('a restarted map page returns to the frame that was shown', async () => {
    await launchApp(services);
    await showFrame(3);
    act(() => page.emit({type: 'ready'}));

    expect(getLastSeekTime()).toBe(getLoop()[3].scanTime);
  });

  test('playback stops in the background', async () => {
    await launchApp(services);
    await showFrame(-1);
    act(() => focusManager.setFocused(false));

    expect(page.state.playing).toBe(false);
  });

  test('a failed frame list shows the cause and loads on Retry', async () => {
    getFrames.mockRejectedValueOnce(new ApiError('source_unavailable', 'NOAA is not answering.'));
    await launchApp(services);
    expect(await screen.findByText('NOAA is not answering.')).toBeVisible();
    await pressText('Retry');

    await waitForFrames({viewId: 'conus'});
  });

  test('an offline relaunch shows the cached frame list under the banner', async () => {
    await launchApp(services);
    await showFrame(-1);
    screen.unmount();
    page = createTestMapPage();
    const watchConnectivity = report => {
      report(false);
      return () => {};
    };
    await launchApp({...services, transport: () => new Promise(() => {}), device: {...services.device, MapHost: page.MapHost, watchConnectivity}});

    expect(await screen.findByText(/^Offline — showing cached data from \d\d:\d\d$/)).toBeVisible();
    expect(getLoop()).toHaveLength(20);
  });
});

describe('notices', () => {
  test('a sector move is announced with its time', async () => {
    extendFrameList({sectorMovedAt: '2027-05-06T20:00:00.000Z'});
    await launchApp(services);

    expect(await screen.findByText(/The sector moved at 20:00 UTC/)).toBeVisible();
  });

  test('a product whose channel is late is marked overdue', async () => {
    getFrames.mockImplementation(({params}) => createFrameList(params, now - 20 * MINUTE));
    await launchApp(services);
    await showFrame(-1);

    expect(screen.getByLabelText('The next scan is overdue')).toBeVisible();
    expect(screen.getByTestId('frame-time')).toHaveTextContent(/22 min ago/);
  });

  test('a day-only product at night offers its night counterpart', async () => {
    now = NIGHT;
    const {viewer} = await launchApp(services);
    act(() => viewer.changePane(0, {productId: 'c02'}));
    await pressText('Switch');

    await waitForFrames({productId: 'c13'});
  });

  test('a local view under a mesoscale sector offers one-minute scans', async () => {
    extendFrameList({rapidSector: 'M2'});
    const {viewer} = await launchSignedInApp('pro', services);
    act(() => viewer.chooseView('state-ok'));
    await pressText('Use it');

    await waitFor(() => expect(getFrames.mock.lastCall[0].params).toMatchObject({view: 'state-ok', rapid: 1}));
  });
});

describe('pickers', () => {
  test('a product found by search loads its frames', async () => {
    await launchApp(services);
    await pressLabel('Product: True Color');
    fireEvent.changeText(await screen.findByLabelText('Search products'), 'fog');
    await pressText('Night Microphysics');

    await waitForFrames({productId: 'night-microphysics'});
  });

  test('a color table is sent with the frame list request', async () => {
    const {viewer} = await launchApp(services);
    act(() => viewer.changePane(0, {productId: 'c13'}));
    await pressLabel(/^Product:/);
    await pressText('Dvorak');

    await waitFor(() => expect(getFrames.mock.lastCall[0].params).toMatchObject({product: 'c13', colorTable: 'dvorak'}));
  });

  test('a Pro view that only West sees switches the satellite', async () => {
    await launchSignedInApp('pro', services);
    await pressLabel('View: CONUS');
    fireEvent.changeText(await screen.findByLabelText('Search views'), 'honolulu');
    await pressText('Honolulu');

    await waitForFrames({satellite: 'west', viewId: 'metro-honolulu'});
  });
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('closes the open sheet', async () => {
      const {viewer} = await launchApp(services);
      await pressLabel(/^Loop settings/);
      expect(viewer.session.getState().sheet).toBe('loop');
      pressBack();

      expect(viewer.session.getState().sheet).toBeNull();
    });

    test('returns from a picker to the Viewer', async () => {
      await launchApp(services);
      await pressLabel('View: CONUS');
      await screen.findByLabelText('Search views');
      pressBack();

      expect(screen.queryByLabelText('Search views')).toBeNull();
    });
  });
}

test('a notice explains the single pane when Pro expires', async () => {
  const app = await launchSignedInApp('pro', services);
  act(() => app.viewer.choosePaneLayout(2));

  await app.setTier('free');

  expect(await screen.findByText('Multiple panes need Pro, so this is the first one.')).toBeOnTheScreen();
});
