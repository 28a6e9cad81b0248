import {FRAME_TIMES, launchTool, OKLAHOMA} from '@skyperch/dev-app/testing/launchTool';
import {SUPERCELL_PROFILE} from '@skyperch/dev/testing/supercellProfile';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';

const MODEL_TIMES = {runTime: '2027-05-06T19:00:00Z', validTime: '2027-05-06T21:00:00Z'};
const DENVER = {lat: 39.7, lon: -105};

async function incrementCursor(chartLabel) {
  fireEvent(await screen.findByLabelText(chartLabel), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
}

describe('the sounding', () => {
  async function openSounding() {
    const {tapMap} = await launchTool('Sounding', {'/sounding': () => ({...OKLAHOMA, ...MODEL_TIMES, cape: 3800, cin: -55, levels: SUPERCELL_PROFILE})});
    tapMap(OKLAHOMA);
    await screen.findByText('RAP 2 h forecast for May 6, 21:00 UTC');
  }

  test('reads out the level at the cursor', async () => {
    await openSounding();
    await incrementCursor('Skew-T chart');
    expect(screen.getByLabelText('Skew-T chart')).toHaveAccessibilityValue({text: 'Level 925 hPa, AGL 1,230 ft, Temp 25.4 °C, Dewpoint 19.5 °C, Wind 175° 27 kt'});
  });

  test('lists CAPE and CIN for three parcels, precipitable water and shear', async () => {
    await openSounding();
    expect(screen.getAllByText(/^(3,\d{3}|−\d+) J\/kg$/)).toHaveLength(6);
    for (const text of ['1.29 in', '60 kt']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('explains a term', async () => {
    await openSounding();
    fireEvent.press(screen.getByLabelText('About LFC'));
    expect(screen.getByText(/^Level of free convection/)).toBeOnTheScreen();
  });
});

describe('the cross-section', () => {
  const createSection = ({params}) => ({
    ...MODEL_TIMES,
    variable: params.variable,
    unit: 'K',
    positions: [OKLAHOMA, {lat: 37.7, lon: -101.1}, DENVER],
    distances: [0, 400, 800],
    pressures: [900, 500],
    values: [
      [345, 340, null],
      [322, 324, 326],
    ],
    groundPressures: [965, 910, 835],
    groundValues: [350, 342, 330],
  });

  async function openCrossSection() {
    const tool = await launchTool('Cross-section', {'/xsection': createSection});
    tool.tapMap(OKLAHOMA);
    tool.tapMap(DENVER);
    await screen.findByText('324.0 K');
    return tool;
  }

  test('marks the cursor’s position on the map', async () => {
    const {page} = await openCrossSection();
    await incrementCursor('Cross-section chart');
    expect(page.state.markers).toContainEqual(expect.objectContaining({kind: 'dot', position: DENVER}));
  });

  test('requests the chosen variable', async () => {
    const {getRequests} = await openCrossSection();
    fireEvent.press(screen.getByLabelText('Wind speed'));
    await waitFor(() => expect(getRequests('/xsection').at(-1)).toMatchObject({variable: 'wind'}));
  });

  test('moves the nearer end to a third tap', async () => {
    const {tapMap, getRequests} = await openCrossSection();
    tapMap({lat: 41, lon: -106});
    await waitFor(() => expect(getRequests('/xsection').at(-1)).toMatchObject({line: '35.5000,-97.5000,41.0000,-106.0000'}));
  });
});

/** Cools by 2 K per five-minute scan. The second scan has no value. */
const createSeries = ({params}) => ({unit: 'K', points: params.times.split(',').map((scanTime, index) => ({scanTime, value: index === 1 ? null : 260 - 2 * index}))});

describe('the time series', () => {
  async function openTimeSeries() {
    const tool = await launchTool('Time series', {'/timeseries': createSeries});
    tool.tapMap(OKLAHOMA);
    await screen.findByLabelText('Time series chart');
    return tool;
  }

  test('shows the value and cooling rate of the frame on screen', async () => {
    const {showFrame} = await openTimeSeries();
    showFrame(FRAME_TIMES[10]);
    expect(screen.getByLabelText('Time series chart')).toHaveAccessibilityValue({text: /^Scan 19:45 UTC, .* 240\.0 K, Rate per 15 min Cooling 6\.0 °C$/});
  });

  test('shows no number for a gap', async () => {
    const {showFrame} = await openTimeSeries();
    showFrame(FRAME_TIMES[1]);
    expect(screen.getByText('No data')).toBeOnTheScreen();
  });

  test('moves the loop with its cursor', async () => {
    const {page, showFrame} = await openTimeSeries();
    showFrame(FRAME_TIMES[4]);
    await incrementCursor('Time series chart');
    expect(page.received).toContainEqual({type: 'seek', scanTime: FRAME_TIMES[5]});
  });

  test('requests the chosen radius and channel', async () => {
    const {getRequests} = await openTimeSeries();
    fireEvent.press(screen.getByLabelText('30 mi'));
    fireEvent.press(screen.getByLabelText('Ch 8'));
    await waitFor(() => expect(getRequests('/timeseries').at(-1)).toMatchObject({radiusKm: '48.3', product: 'c08'}));
  });
});

describe('Follow a storm', () => {
  const POINTS = FRAME_TIMES.slice(0, 2).map((scanTime, index) => ({lat: 35 + index, lon: -97, scanTime}));
  const TRACK = {
    points: POINTS,
    motion: {speed: 30, heading: 68, from: FRAME_TIMES[0], to: FRAME_TIMES[1]},
    lostBefore: null,
    lostAfter: {scanTime: FRAME_TIMES[1], reason: 'no_match'},
  };

  async function openTrack(tappedScanTime = FRAME_TIMES[0]) {
    const tool = await launchTool('Follow a storm', {'/track': () => TRACK, '/timeseries': createSeries});
    tool.showFrame(tappedScanTime);
    tool.tapMap(OKLAHOMA);
    await screen.findByLabelText('Time series chart');
    return tool;
  }

  test('shows the speed and heading', async () => {
    await openTrack();
    expect(screen.getByText('Moving ENE at 35 mph')).toBeOnTheScreen();
  });

  test('says when the track was lost', async () => {
    await openTrack();
    expect(screen.getByText(/^Track lost after 19:00 UTC/)).toBeOnTheScreen();
  });

  test('requests the time series along the track', async () => {
    const {getRequests} = await openTrack();
    expect(getRequests('/timeseries')).toMatchObject([{track: '35.0000,-97.0000,36.0000,-97.0000'}]);
  });

  test('centers the camera on the track until the result is closed', async () => {
    const {page} = await openTrack();
    fireEvent.press(screen.getByLabelText('Keep the storm centered'));
    expect(page.state.cameraTrack).toEqual({[FRAME_TIMES[0]]: {lat: 35, lon: -97}, [FRAME_TIMES[1]]: {lat: 36, lon: -97}});
    fireEvent.press(screen.getByLabelText('Close Follow a storm'));
    expect(page.state.cameraTrack).toBeNull();
  });

  test('restarts from the newest position once the tapped scan has left the loop', async () => {
    const {getRequests} = await openTrack('2027-05-06T18:50:00.000Z');
    await waitFor(() => expect(getRequests('/track').at(-1)).toMatchObject({lat: '36.0000', time: FRAME_TIMES[1]}));
  });
});
