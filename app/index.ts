import {createApp} from '@skyperch/app/App';
import {createDevice} from '@skyperch/app/platform/device';
import {createRuntime} from '@skyperch/app/runtime';
import {createLog} from '@skyperch/app/utils/log';
import {systemClock} from '@skyperch/domain/time';
import {registerRootComponent} from 'expo';
import {Platform} from 'react-native';

function findApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address when you build for a phone.');
}

registerRootComponent(createApp(() => createRuntime({apiUrl: findApiUrl(), clock: systemClock, log: createLog('warn'), device: createDevice()})));
