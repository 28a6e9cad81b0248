import AsyncStorage from '@react-native-async-storage/async-storage';
import {readBrowserAsset, readPhoneAsset, type ReadTextAsset} from '@skyperch/app/platform/assets';
import {listenForEscape, onHardwareBack, type OnBack} from '@skyperch/app/platform/backAction';
import {watchConnectivity, type WatchConnectivity} from '@skyperch/app/platform/connectivity';
import {browserCacheDirectory} from '@skyperch/app/platform/fileCache/browserCacheDirectory';
import type {CacheDirectory} from '@skyperch/app/platform/fileCache/cacheDirectory';
import {openPhoneCacheDirectory} from '@skyperch/app/platform/fileCache/phoneCacheDirectory';
import {browserLocation, phoneLocation, type LocationAdapter} from '@skyperch/app/platform/location';
import {IframeHost} from '@skyperch/app/platform/mapHost/IframeHost';
import type {MapHostProps} from '@skyperch/app/platform/mapHost/mapHost';
import {WebViewHost} from '@skyperch/app/platform/mapHost/WebViewHost';
import {secureStorage} from '@skyperch/app/platform/secureStorage';
import {createBrowserSharing} from '@skyperch/app/platform/sharing/browserSharing';
import {captureView, type CaptureView} from '@skyperch/app/platform/sharing/captureView';
import {preparePhoneShare} from '@skyperch/app/platform/sharing/phoneSharing';
import type {PrepareShare} from '@skyperch/app/platform/sharing/sharing';
import {ignoreShortcuts, listenForShortcuts, type AddShortcuts} from '@skyperch/app/platform/shortcuts';
import {watchStorageKey, type WatchStorageKey} from '@skyperch/app/platform/storageEvents';
import type {ComponentType} from 'react';
import {Platform} from 'react-native';

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Everything that the app needs from a phone or a browser. Only the entry points build one: other files import its types alone. */
export interface Device {
  storage: TextStorage;
  /** For tokens: expo-secure-store on a phone, localStorage in a browser. */
  secureStorage: TextStorage;
  watchStorageKey?: WatchStorageKey;
  watchConnectivity: WatchConnectivity;
  onBack: OnBack;
  location: LocationAdapter;
  prepareShare: PrepareShare;
  captureView: CaptureView;
  addShortcuts: AddShortcuts;
  cacheDirectory: CacheDirectory;
  readTextAsset: ReadTextAsset;
  MapHost: ComponentType<MapHostProps>;
}

function createPhone(): Device {
  return {
    storage: AsyncStorage,
    watchConnectivity,
    secureStorage,
    onBack: onHardwareBack,
    location: phoneLocation,
    prepareShare: preparePhoneShare,
    captureView,
    addShortcuts: ignoreShortcuts,
    cacheDirectory: openPhoneCacheDirectory(),
    readTextAsset: readPhoneAsset,
    MapHost: WebViewHost,
  };
}

function createBrowser(): Device {
  return {
    storage: AsyncStorage,
    watchConnectivity,
    secureStorage: AsyncStorage,
    watchStorageKey,
    onBack: listenForEscape(),
    location: browserLocation,
    prepareShare: createBrowserSharing(),
    captureView,
    addShortcuts: listenForShortcuts(),
    cacheDirectory: browserCacheDirectory,
    readTextAsset: readBrowserAsset,
    MapHost: IframeHost,
  };
}

export function createDevice(): Device {
  return Platform.OS === 'web' ? createBrowser() : createPhone();
}
