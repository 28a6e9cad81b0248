import {createFeature, createReply, launchOverlayApp, TORNADO_WARNING} from '@skyperch/dev-app/testing/testOverlays';
import {ApiError} from '@skyperch/domain/errors';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

const POSITION = {lat: 35, lon: -97};
const TORNADO = createFeature('warnings', TORNADO_WARNING, {hasText: true});
const FLOOD = createFeature('warnings', {...TORNADO_WARNING, title: 'Flood Warning', event: 'Flood Warning'}, {id: '2'});

const getRadarValue = jest.fn();
let app;

function tapMap(...features) {
  act(() => app.page.emit({type: 'tap', pane: 0, position: POSITION, features: features.map(({layerId, id}) => ({layerId, id}))}));
}

beforeEach(async () => {
  getRadarValue.mockReset().mockReturnValue({value: 52, unit: 'dBZ', dataTime: '2027-05-06T20:30:00Z'});
  app = await launchOverlayApp({
    '/overlays/warnings/text/1': () => ({sections: [{heading: 'What to do', text: '<b>Take cover</b>'}]}),
    '/overlays/warnings': () => createReply([TORNADO, FLOOD]),
    '/overlays/radar-reflectivity/value': getRadarValue,
    '/overlays/radar-reflectivity': () => createReply([]),
  });
  await waitFor(() => expect(app.getMapFeatures('warnings')).toHaveLength(2));
});

test('a tap opens the feature’s card, banded in its official color', () => {
  tapMap(TORNADO);

  expect(screen.getByLabelText('Tornado Warning')).toHaveTextContent(/Hail2\.00 in.*Until .* 21:00 UTC/);
  expect(screen.getByTestId('card-band')).toHaveStyle({backgroundColor: '#FF0000'});
});

test('swiping the strip moves the outline to the next feature', () => {
  tapMap(TORNADO, FLOOD);
  const strip = screen.getByTestId('card-strip');
  fireEvent.scroll(strip, {nativeEvent: {contentOffset: {x: strip.props.snapToInterval}}});

  expect(app.page.state.selectedFeature).toEqual({layerId: 'warnings', id: FLOOD.id});
});

test('a tap on bare map closes the card, even over radar', async () => {
  app.showLayers('warnings', 'radar-reflectivity');
  tapMap(TORNADO);
  await screen.findByText('52 dBZ');
  tapMap();

  expect(screen.queryByTestId('card-strip')).toBeNull();
  expect(app.page.state.selectedFeature).toBeNull();
});

test('the loop pauses only while a card is open', () => {
  tapMap(TORNADO);
  expect(app.page.state.playing).toBe(false);

  fireEvent.press(screen.getByLabelText('Close card'));
  expect(app.page.state.playing).toBe(true);
});

test('the official text is shown literally', async () => {
  tapMap(TORNADO);
  fireEvent.press(screen.getByText('Official text'));

  expect(await screen.findByText('<b>Take cover</b>')).toBeOnTheScreen();
});

test('a tap during Measure opens no card', () => {
  act(() => app.viewer.startMode('measure'));
  tapMap(TORNADO);

  expect(screen.queryByTestId('card-strip')).toBeNull();
});

test('a tap on radar reads the value for the frame on screen', async () => {
  const scanTime = '2027-05-06T20:00:00.000Z';
  app.showLayers('radar-reflectivity');
  act(() => app.page.emit({type: 'frameShown', scanTime, paneTimes: [scanTime]}));
  tapMap();

  expect(await screen.findByText('52 dBZ')).toBeVisible();
  expect(getRadarValue.mock.lastCall[0].params).toMatchObject({...POSITION, time: scanTime});
});

test('a failed value recovers on Retry', async () => {
  getRadarValue.mockRejectedValueOnce(new ApiError('source_unavailable', 'The radar file is unreadable.'));
  app.showLayers('radar-reflectivity');
  await screen.findByText(/^Updated/);
  tapMap();
  fireEvent.press(await screen.findByText('Retry'));

  expect(await screen.findByText('52 dBZ')).toBeVisible();
});
