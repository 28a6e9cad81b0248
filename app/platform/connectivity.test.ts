import {watchConnectivity} from '@skyperch/app/platform/connectivity';
import {waitFor} from '@testing-library/react-native';
import {getNetworkStateAsync, NetworkStateType} from 'expo-network';
import {AppState} from 'react-native';

jest.mock('expo-network', () => ({...jest.requireActual('expo-network'), getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn()}));

test('an unknown transport counts as online', async () => {
  const report = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue({type: NetworkStateType.UNKNOWN, isConnected: false});
  watchConnectivity(report);
  await waitFor(() => expect(report).toHaveBeenCalledWith(true));
});

test('the state is read again on return to the foreground', async () => {
  const report = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValueOnce({type: NetworkStateType.NONE}).mockResolvedValueOnce({type: NetworkStateType.CELLULAR});
  watchConnectivity(report);
  const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  handleAppStateChange('active');
  await waitFor(() => expect(report.mock.calls).toEqual([[false], [true]]));
});
