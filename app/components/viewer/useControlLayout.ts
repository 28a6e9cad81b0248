import {useModeParts} from '@skyperch/app/components/viewer/parts';
import type {Size} from '@skyperch/app/hooks/useMeasuredSize';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useViewerSession} from '@skyperch/app/viewer/useViewer';
import {clamp} from '@skyperch/domain/numbers';
import type {Padding} from '@skyperch/map/messages/state';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

export const MARGIN = 8;
const MIN_WIDE_WIDTH = 700;
const MIN_WIDTH_FOR_RIGHT_RAIL = 600;
const MAX_SHORT_HEIGHT = 440;
const TYPICAL_CARD_HEIGHT = 240;
const RAIL_THICKNESS = TOUCH_TARGET + 4;

export interface ControlLayout {
  /** Whether the time fits beside the pills. */
  isWide: boolean;
  legendPosition: 'top' | 'bottom' | 'hidden';
  railPosition: 'right' | 'bottom' | 'hidden';
  /** The distance from each edge to the controls. */
  margins: Record<'pt' | 'pr' | 'pb' | 'pl', number>;
  /** How much of each edge of the map is covered. */
  padding: Padding;
  /** The distance from the right edge that a pane's own controls keep clear. */
  railInset: number;
}

/** Places the floating controls on a map of `size`, so that they cover as little imagery as possible. */
export function useControlLayout(size: Size, topBarHeight: number): ControlLayout {
  const {needsRoom = false} = useModeParts();
  const sheet = useViewerSession('sheet');
  const isCardOpen = useViewerSession('isCardOpen');
  const hasSidePanel = useSidePanelLayout();
  const insets = useSafeAreaInsets();
  const screenFrame = useSafeAreaFrame();

  // The imagery moves above the half-height Layers sheet, so that each change to a layer is visible.
  const sheetHeight = sheet === 'layers' && !hasSidePanel ? Math.round(size.height / 2) : 0;
  const isWide = size.width - insets.left - insets.right >= MIN_WIDE_WIDTH;
  const isNarrow = size.width < MIN_WIDTH_FOR_RIGHT_RAIL;
  const cardHeight = isCardOpen && isNarrow ? TYPICAL_CARD_HEIGHT : 0;
  const isShort = size.height - Math.max(sheetHeight, cardHeight) <= MAX_SHORT_HEIGHT;

  function getLegendPosition(): ControlLayout['legendPosition'] {
    if (!isShort) return 'top';
    return isNarrow ? 'hidden' : 'bottom';
  }

  function getRailPosition(): ControlLayout['railPosition'] {
    if (needsRoom) return 'hidden';
    if (!isNarrow) return 'right';
    const hasOpenPanel = isCardOpen || (hasSidePanel && sheet !== null);
    // On a narrow map the imagery spans the full width, and leaves room below it.
    return isShort && hasOpenPanel ? 'hidden' : 'bottom';
  }

  // The tab bar or a docked sheet below the map already covers the bottom inset.
  const bottomInset = clamp(insets.bottom - (screenFrame.height - size.height), 0, insets.bottom);
  const margins = {pt: insets.top + MARGIN, pr: insets.right + MARGIN, pb: bottomInset + MARGIN, pl: insets.left + MARGIN};
  const railPosition = getRailPosition();
  const railInset = margins.pr + (railPosition === 'right' ? RAIL_THICKNESS : 0);
  const bottomControlsHeight = margins.pb + TOUCH_TARGET + MARGIN + (railPosition === 'bottom' ? RAIL_THICKNESS : 0);
  const padding = {
    top: margins.pt + topBarHeight + MARGIN,
    right: size.width > size.height && railPosition === 'right' ? railInset : insets.right,
    bottom: Math.max(bottomControlsHeight, sheetHeight),
    left: insets.left,
  };
  return {isWide, legendPosition: getLegendPosition(), railPosition, margins, padding, railInset};
}
