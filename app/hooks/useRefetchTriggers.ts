import type {Device} from '@skyperch/app/platform/device';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';

/** Tells React Query of reconnects and of returns to the foreground. It polls only while in front. */
export function useRefetchTriggers(device: Device): void {
  useEffect(() => device.watchConnectivity(isOnline => onlineManager.setOnline(isOnline)), [device]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);
}
