import {phoneLocation, POSITION_TIMEOUT} from '@skyperch/app/platform/location';
import * as Location from 'expo-location';
import {Linking} from 'react-native';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);

function createPosition(latitude: number, longitude: number) {
  return {coords: {latitude, longitude}} as Location.LocationObject;
}

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [Location.PermissionStatus.GRANTED, 'granted'],
  [Location.PermissionStatus.DENIED, 'denied'],
  [Location.PermissionStatus.UNDETERMINED, 'denied'],
])('reports permission status %s as %s', async (status, expected) => {
  library.requestForegroundPermissionsAsync.mockResolvedValue({status} as Location.LocationPermissionResponse);
  expect(await phoneLocation.requestPermission()).toBe(expected);
});

test('uses a position from the last 15 seconds', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(createPosition(35.2, -97.4));
  expect(await phoneLocation.getPosition()).toEqual({lat: 35.2, lon: -97.4});
  expect(library.getLastKnownPositionAsync).toHaveBeenCalledWith({maxAge: 15_000});
});

test('requests a new position when there is no recent one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(createPosition(41.3, -96));
  expect(await phoneLocation.getPosition()).toEqual({lat: 41.3, lon: -96});
});

test('rejects when no position arrives within the timeout', async () => {
  jest.useFakeTimers();
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const rejection = expect(phoneLocation.getPosition()).rejects.toThrow('No position');
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT);
  await rejection;
});

test('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await phoneLocation.openSettings?.();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
