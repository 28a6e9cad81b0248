import {Box, Column} from '@skyperch/app/components/core';
import {BadgeRow} from '@skyperch/app/components/viewer/BadgeRow';
import {LoopControls} from '@skyperch/app/components/viewer/LoopControls';
import {LoopNotices} from '@skyperch/app/components/viewer/LoopNotices';
import {PaneOverlays} from '@skyperch/app/components/viewer/PaneOverlays';
import {COMPANIONS, RAIL_BUTTONS, useModeParts} from '@skyperch/app/components/viewer/parts';
import {TopBar} from '@skyperch/app/components/viewer/TopBar';
import {useMapState} from '@skyperch/app/map/useMap';
import {COLORS} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {LinearGradient} from 'expo-linear-gradient';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

const MARGIN = 8;
const BOTTOM_WIDTH = 640;
const FADE = [COLORS['page.floating'], COLORS['page.faded']] as const;

function useMeasuredSize(guess: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(guess);
  // A browser reports no size for a screen that another covers.
  return [size, ({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)];
}

/** Everything that floats over the map. It tells the page how much of each edge is covered. */
export function FloatingControls(): ReactNode {
  const {needsRoom, AboveLoop} = useModeParts();
  const hasMode = useViewerSession('mode') !== null;
  const insets = useSafeAreaInsets();
  const [size, measure] = useMeasuredSize(useWindowDimensions());
  const [topBar, measureTopBar] = useMeasuredSize({width: 0, height: TOUCH_TARGET});

  const margins = {pt: insets.top + MARGIN, pr: insets.right + MARGIN, pb: (needsRoom ? insets.bottom : 0) + MARGIN, pl: insets.left + MARGIN};
  const padding = {top: margins.pt + topBar.height + MARGIN, right: margins.pr + TOUCH_TARGET + 4, bottom: margins.pb + TOUCH_TARGET + MARGIN, left: margins.pl};
  useMapState(useViewer().map, {padding});

  return (
    <Box pointerEvents="box-none" position="absolute" inset={0} onLayout={measure}>
      <Box pointerEvents="none" position="absolute" width="100%" height={margins.pt + 2 * TOUCH_TARGET}>
        <LinearGradient colors={FADE} style={{flex: 1}} />
      </Box>
      <PaneOverlays size={size} padding={padding} />
      <Column pointerEvents="box-none" flex={1} gap={MARGIN} {...margins}>
        <Box pointerEvents="box-none" onLayout={measureTopBar}>
          <TopBar width={size.width - insets.left - insets.right} />
        </Box>
        {/* Where the height runs out, the rail goes on in a second column. */}
        <Column pointerEvents="box-none" flex={1} flexWrap="wrap-reverse" gap={MARGIN}>
          {!needsRoom && RAIL_BUTTONS.map((Button, index) => <Button key={index} />)}
        </Column>
        <Column pointerEvents="box-none" alignSelf="center" width="100%" maxWidth={BOTTOM_WIDTH} gap={4}>
          <BadgeRow />
          {!hasMode && <LoopNotices />}
          {COMPANIONS.map((Companion, index) => (
            <Companion key={index} />
          ))}
          {AboveLoop && <AboveLoop />}
          <LoopControls />
        </Column>
      </Column>
    </Box>
  );
}
