import {useWindowDimensions} from 'react-native';

/** True on a wide screen, and on a phone held sideways, where a rising sheet would leave no map. */
export function useSidePanelLayout(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= 900 || (width >= 640 && height < 500);
}
