import type {Device} from '@skyperch/app/platform/device';
import type {LocationAdapter} from '@skyperch/app/platform/location';
import {launchFieldApp, type FieldApp} from '@skyperch/dev-app/testing/launchFieldApp';
import {createMemoryStorage} from '@skyperch/dev-app/testing/memoryStorage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

const NORMAN = {lat: 35.22, lon: -97.44};
const GRANTED_LOCATION: LocationAdapter = {requestPermission: async () => 'granted', getPosition: async () => NORMAN, openSettings: async () => {}};

async function launchAndLocate(overrides: Partial<LocationAdapter> = {}, device: Partial<Device> = {}) {
  const app = await launchFieldApp({...device, location: {...GRANTED_LOCATION, ...overrides}});
  fireEvent.press(screen.getByLabelText('Locate'));
  return app;
}

async function launchCentered(device: Partial<Device> = {}) {
  const app = await launchAndLocate({}, device);
  await waitFor(() => expect(app.getSentMessages('moveCamera')).toHaveLength(1));
  return app;
}

function reportCamera(app: FieldApp, {areMarkersVisible}: {areMarkersVisible: boolean}) {
  const visibleMarkers = areMarkersVisible ? (app.page.state.markers ?? []).map(marker => marker.id) : [];
  return app.emitPageEvent({type: 'cameraMoved', center: {lat: 36, lon: -98}, zoom: 6, byUser: true, visibleMarkers});
}

test('centers the map on the device', async () => {
  const app = await launchCentered();
  expect(app.getSentMessages('moveCamera')).toMatchObject([{center: NORMAN}]);
});

test('centers the map while CONUS replaces a locked view', async () => {
  const app = await launchFieldApp({location: GRANTED_LOCATION});
  act(() => app.viewer.chooseView('state-ok'));
  fireEvent.press(screen.getByLabelText('Locate'));
  await waitFor(() => expect(app.getSentMessages('moveCamera')).toMatchObject([{center: NORMAN}]));
});

test('explains a denied permission and leaves the map still', async () => {
  const app = await launchAndLocate({requestPermission: async () => 'denied'});
  expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  expect(app.getSentMessages('moveCamera')).toEqual([]);
});

test('opens Settings from the explanation', async () => {
  const openSettings = jest.fn(async () => {});
  await launchAndLocate({requestPermission: async () => 'denied', openSettings});
  fireEvent.press(await screen.findByText('Open Settings'));
  await waitFor(() => expect(screen.queryByText('Open Settings')).toBeNull());
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('says when the device is outside the view', async () => {
  const app = await launchAndLocate({getPosition: async () => ({lat: -34.6, lon: -58.4})});
  expect(await screen.findByText(/outside the CONUS view/)).toBeOnTheScreen();
  expect(app.getSentMessages('moveCamera')).toEqual([]);
});

test('says when no position is available', async () => {
  await launchAndLocate({getPosition: () => Promise.reject(new Error('timeout'))});
  expect(await screen.findByText(/location can’t be found/)).toBeOnTheScreen();
});

test('loads the whole view while the position is on screen', async () => {
  const app = await launchCentered();
  await reportCamera(app, {areMarkersVisible: true});
  expect(app.page.state.wholeView).toBe(true);
});

test('stops loading the whole view once the position is off screen', async () => {
  const app = await launchCentered();
  await reportCamera(app, {areMarkersVisible: false});
  expect(app.page.state.wholeView).toBe(false);
});

test('still loads the whole view after a relaunch', async () => {
  const storage = createMemoryStorage();
  await launchCentered({storage});
  screen.unmount();
  const app = await launchFieldApp({storage});
  await reportCamera(app, {areMarkersVisible: true});
  expect(app.page.state.wholeView).toBe(true);
});
