import AsyncStorage from '@react-native-async-storage/async-storage';
import {listenForEscape, onHardwareBack, type OnBack} from '@skyperch/app/platform/backAction';
import {watchConnectivity, type WatchConnectivity} from '@skyperch/app/platform/connectivity';
import {Platform} from 'react-native';

export interface TextStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** Everything that the app needs from a phone or a browser. Only the entry points build one: other files import its types alone. */
export interface Device {
  storage: TextStorage;
  watchConnectivity: WatchConnectivity;
  onBack: OnBack;
}

export function createDevice(): Device {
  const common = {storage: AsyncStorage, watchConnectivity};
  return Platform.OS === 'web' ? {...common, onBack: listenForEscape()} : {...common, onBack: onHardwareBack};
}
