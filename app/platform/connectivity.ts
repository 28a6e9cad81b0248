import {addNetworkStateListener, getNetworkStateAsync, type NetworkState} from 'expo-network';

/** Reports whether the device has a network, now and at each change. Returns the function that stops the reports. */
export type WatchConnectivity = (report: (isOnline: boolean) => void) => () => void;

export const watchConnectivity: WatchConnectivity = report => {
  // Not isInternetReachable: the system's own probe fails on a weak signal that our requests still get through.
  const reportState = (state: NetworkState): void => report(state.isConnected !== false);
  void getNetworkStateAsync().then(reportState);
  const subscription = addNetworkStateListener(reportState);
  return () => subscription.remove();
};
