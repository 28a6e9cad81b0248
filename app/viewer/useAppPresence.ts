import {focusManager, onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const watchNetwork = (listener: () => void): (() => void) => onlineManager.subscribe(listener);
const watchForeground = (listener: () => void): (() => void) => focusManager.subscribe(listener);

export function useIsOnline(): boolean {
  return useSyncExternalStore(watchNetwork, () => onlineManager.isOnline());
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(watchForeground, () => focusManager.isFocused());
}
