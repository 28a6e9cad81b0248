import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {FRAME_TIMES, launchTool, OKLAHOMA} from '@skyperch/dev-app/testing/launchTool';
import {ApiError} from '@skyperch/domain/errors';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

const INFRARED_READING = {channel: 13, value: 208.15, unit: 'K'};

function launchInspector(probeFields = {}) {
  const createProbe = ({params}) => ({lat: Number(params.lat), lon: Number(params.lon), scanTime: params.time, readings: [INFRARED_READING], ...probeFields});
  return launchTool('Pixel inspector', {'/probe': createProbe});
}

describe('starting and ending a tool', () => {
  test('a free user sees five locked tools, and cannot start one', async () => {
    const {viewer} = await launchApp();
    fireEvent.press(screen.getByLabelText('Tools'));
    expect(await screen.findAllByLabelText('Locked, needs Pro')).toHaveLength(5);
    fireEvent.press(screen.getByText('Sounding'));
    await screen.findByText(/^Restore/);
    expect(viewer.session.getState().mode).toBeNull();
  });

  test('closing the result removes the marker and returns to the prompt', async () => {
    const {page, tapMap} = await launchInspector();
    tapMap(OKLAHOMA);
    await screen.findByText('−65.0 °C');
    fireEvent.press(screen.getByLabelText('Close Pixel inspector'));
    expect(screen.getByText('Tap the map, then drag the crosshair.')).toBeOnTheScreen();
    expect(page.state.markers).toEqual([]);
  });

  test('the prompt switches to another tool', async () => {
    await launchInspector();
    fireEvent.press(screen.getByLabelText('Sounding'));
    expect(screen.getByText('Tap the map where you want a sounding.')).toBeOnTheScreen();
  });

  test('the tool ends when Pro expires', async () => {
    const {app} = await launchInspector();
    await app.setTier('free');
    expect(app.viewer.session.getState().mode).toBeNull();
  });
});

describe('the pixel inspector', () => {
  test('shows kelvin, Celsius, the channel and the position', async () => {
    const {tapMap} = await launchInspector();
    tapMap(OKLAHOMA);
    for (const text of ['208.2 K', '−65.0 °C', /^Channel 13/, '35.500° N, 97.500° W']) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('lists each source channel of a composite', async () => {
    const {tapMap} = await launchInspector({readings: [{channel: 2, value: 81.2, unit: '%'}, INFRARED_READING]});
    tapMap(OKLAHOMA);
    for (const text of ['Ch 2 · Red Visible', '81.2 %', 'Ch 13 · Clean IR', '208.2 K']) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('shows the estimated height of an overshooting top', async () => {
    const {tapMap} = await launchInspector({cloudTop: {heightKm: 14.2, flightLevel: 450, isOvershooting: true, profileSource: 'rap'}});
    tapMap(OKLAHOMA);
    for (const text of ['Estimated cloud top', '14.2 km · FL450', 'Overshooting top']) expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  test('gives clear ground no height', async () => {
    const {tapMap} = await launchInspector({cloudTop: null});
    tapMap(OKLAHOMA);
    expect(await screen.findByText('Clear, or very low cloud')).toBeOnTheScreen();
  });

  test('follows the frame', async () => {
    const {tapMap, showFrame} = await launchInspector();
    tapMap(OKLAHOMA);
    await screen.findByText('20:30:00 UTC');
    showFrame(FRAME_TIMES.at(-2));
    expect(await screen.findByText('20:25:00 UTC')).toBeOnTheScreen();
  });

  test('skips the drag positions that pass while a request is in flight', async () => {
    const {tapMap, emit, page, getRequests} = await launchInspector();
    tapMap(OKLAHOMA);
    for (const lat of [36, 37, 38]) emit({type: 'markerDragged', id: page.state.markers[0].id, position: {...OKLAHOMA, lat}, done: false});
    await screen.findByText('38.000° N, 97.500° W');
    expect(getRequests('/probe').map(params => Number(params.lat))).toEqual([35.5, 38]);
  });

  test('reads corrected pixels while parallax correction is on', async () => {
    const {app, tapMap, getRequests} = await launchInspector();
    act(() => app.viewer.choose({parallax: true}));
    tapMap(OKLAHOMA);
    await screen.findByText('208.2 K');
    expect(getRequests('/probe')).toMatchObject([{parallax: 1}]);
  });

  test('replaces the reading with a sentence after a tap in space', async () => {
    const {tapMap} = await launchInspector();
    tapMap(OKLAHOMA);
    await screen.findByText('208.2 K');
    tapMap(null);
    expect(screen.getByText(/That point is in space/)).toBeOnTheScreen();
    expect(screen.queryByText('208.2 K')).toBeNull();
  });

  test('shows the server’s sentence for a point outside the sector', async () => {
    const {tapMap} = await launchTool('Pixel inspector', {'/probe': () => Promise.reject(new ApiError('not_found', 'This point is outside the scanned sector.'))});
    tapMap(OKLAHOMA);
    expect(await screen.findByText('This point is outside the scanned sector.')).toBeOnTheScreen();
  });

  test('requests again when Retry is pressed after a failure', async () => {
    const {tapMap, getRequests} = await launchTool('Pixel inspector', {'/probe': () => Promise.reject(new ApiError('source_unavailable', 'NOAA is not answering.'))});
    tapMap(OKLAHOMA);
    await screen.findByText('NOAA is not answering.');
    fireEvent.press(screen.getByText('Retry'));
    await waitFor(() => expect(getRequests('/probe')).toHaveLength(2));
  });
});
