import {MAX_FONT_SCALE} from '@skyperch/app/theme/typography';
import {useWindowDimensions} from 'react-native';

/** The width, in points at the default text size, that the app's rows of text controls need. */
const MIN_ROW_WIDTH = 300;

/** Whether the system's text size is so large for this window that rows must wrap and pinned panels must scroll. */
export function useIsNarrowForText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALE) < MIN_ROW_WIDTH;
}
