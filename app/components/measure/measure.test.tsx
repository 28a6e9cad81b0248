import {launchFieldApp, type FieldApp} from '@skyperch/dev-app/testing/launchFieldApp';
import {fireEvent, screen} from '@testing-library/react-native';

let app: FieldApp;

function tapMap(lat: number, lon: number) {
  return app.emitPageEvent({type: 'tap', position: {lat, lon}, pane: 0, features: []});
}

function getHandles() {
  return app.page.state.markers!.filter(marker => marker.kind === 'handle');
}

beforeEach(async () => {
  app = await launchFieldApp();
  fireEvent.press(screen.getByLabelText('Measure'));
  await tapMap(35, -97);
  await tapMap(36, -97);
});

test('shows the distance and bearing of a leg', () => {
  expect(screen.getByRole('listitem')).toHaveTextContent('A–B69 mi · 111 km · 60 nm000° N');
});

test('shows the total of several legs', async () => {
  await tapMap(34, -97);
  expect(screen.getByText('207 mi')).toBeOnTheScreen();
  expect(screen.getByText('334 km · 180 nm')).toBeOnTheScreen();
});

test('updates a leg while its point is dragged', async () => {
  await app.emitPageEvent({type: 'markerDragged', id: getHandles()[1].id, position: {lat: 33, lon: -97}, done: false});
  expect(screen.getByRole('listitem')).toHaveTextContent(/222 km.*180° S/);
});

test('removes the last point', () => {
  fireEvent.press(screen.getByLabelText('Remove the last point'));
  expect(getHandles()).toMatchObject([{label: 'A'}]);
});

test('removes its markers on Done', () => {
  fireEvent.press(screen.getByText('Done'));
  expect(app.page.state.markers).toEqual([]);
});
