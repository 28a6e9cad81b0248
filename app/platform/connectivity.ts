import {addNetworkStateListener, getNetworkStateAsync, NetworkStateType, type NetworkState} from 'expo-network';
import {AppState} from 'react-native';

/** Reports whether the device has a network, now and at each change. Returns the function that unsubscribes. */
export type WatchConnectivity = (report: (isOnline: boolean) => void) => () => void;

export const watchConnectivity: WatchConnectivity = report => {
  // `isInternetReachable` is false on a weak signal that still carries requests, and on Android `isConnected` is false for a transport that expo-network does not know.
  const reportState = ({type}: NetworkState): void => report(type !== NetworkStateType.NONE);
  const readState = (): void => void getNetworkStateAsync().then(reportState);
  readState();
  const subscriptions = [
    addNetworkStateListener(reportState),
    // Android reports no network while it blocks a background app, and expo-network emits no event when the block ends.
    AppState.addEventListener('change', appState => appState === 'active' && readState()),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};
