import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {SECOND} from '@skyperch/domain/time';
import * as Location from 'expo-location';
import {Linking} from 'react-native';

const MAX_POSITION_AGE = 15 * SECOND;
export const POSITION_TIMEOUT = 20 * SECOND;

export interface LocationAdapter {
  /** Prompts if the user has not decided yet. */
  requestPermission: () => Promise<'granted' | 'denied'>;
  /** Rejects when location services are off, or after `POSITION_TIMEOUT`. */
  getPosition: () => Promise<LatLon>;
  /** Undefined in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
}

function toLatLon({coords}: {coords: {latitude: number; longitude: number}}): LatLon {
  return {lat: coords.latitude, lon: coords.longitude};
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  const {status} = await Location.requestForegroundPermissionsAsync();
  return status === Location.PermissionStatus.GRANTED ? 'granted' : 'denied';
}

/** expo-location has no timeout option, and without a GPS fix it can wait indefinitely. */
function getCurrentPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No position within ${POSITION_TIMEOUT} ms`)), POSITION_TIMEOUT);
    void Location.getCurrentPositionAsync({accuracy: Location.Accuracy.Balanced})
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const phoneLocation: LocationAdapter = {
  requestPermission,
  getPosition: async () => {
    const recentPosition = await Location.getLastKnownPositionAsync({maxAge: MAX_POSITION_AGE});
    return toLatLon(recentPosition ?? (await getCurrentPositionWithTimeout()));
  },
  openSettings: () => Linking.openSettings(),
};

export const browserLocation: LocationAdapter = {
  requestPermission,
  // The web build of expo-location accepts a cached position of any age, which is wrong in a moving vehicle.
  getPosition: async () => {
    const options = {maximumAge: MAX_POSITION_AGE, timeout: POSITION_TIMEOUT};
    return toLatLon(await new Promise<GeolocationPosition>((resolve, reject) => navigator.geolocation.getCurrentPosition(resolve, reject, options)));
  },
};
