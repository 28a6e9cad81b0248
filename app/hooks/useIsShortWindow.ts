import {useWindowDimensions} from 'react-native';

const MAX_SHORT_HEIGHT = 500;

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MAX_SHORT_HEIGHT;
}
