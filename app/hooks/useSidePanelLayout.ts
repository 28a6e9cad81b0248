import {useIsShortWindow} from '@skyperch/app/hooks/useIsShortWindow';
import {useWindowDimensions} from 'react-native';

const MIN_WIDTH = 900;
const MIN_WIDTH_WHEN_SHORT = 640;

/** True in a wide window, and on a phone in landscape, where a bottom sheet would cover the map. */
export function useSidePanelLayout(): boolean {
  const minWidth = useIsShortWindow() ? MIN_WIDTH_WHEN_SHORT : MIN_WIDTH;
  return useWindowDimensions().width >= minWidth;
}
