import {useIsFocused} from '@react-navigation/native';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useEffect, useEffectEvent} from 'react';

/** Takes Android's Back and a browser's Escape while the caller is on screen. The caller that opened last gets them. */
export function useBackAction(action: () => void): void {
  const {device} = useRuntime();
  const isFocused = useIsFocused();
  const runLatest = useEffectEvent(action);
  useEffect(() => (isFocused ? device.onBack(() => runLatest()) : undefined), [device, isFocused]);
}
