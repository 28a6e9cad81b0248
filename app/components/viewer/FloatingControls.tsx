import {Box, Column, Row} from '@skyperch/app/components/core';
import {LegendPill} from '@skyperch/app/components/legend/LegendPill';
import {BadgeRow} from '@skyperch/app/components/viewer/BadgeRow';
import {LoopControls} from '@skyperch/app/components/viewer/LoopControls';
import {LoopNotices} from '@skyperch/app/components/viewer/LoopNotices';
import {PaneOverlays} from '@skyperch/app/components/viewer/PaneOverlays';
import {COMPANIONS, RAIL_BUTTONS, useModeParts} from '@skyperch/app/components/viewer/parts';
import {TopBar} from '@skyperch/app/components/viewer/TopBar';
import {useMapState} from '@skyperch/app/map/useMap';
import {COLORS} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {LinearGradient} from 'expo-linear-gradient';
import {useState, type ReactNode} from 'react';
import {useWindowDimensions, type LayoutChangeEvent, type LayoutRectangle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Size = Pick<LayoutRectangle, 'width' | 'height'>;

const MARGIN = 8;
const BOTTOM_WIDTH = 640;
const SIDE_NOTICES_WIDTH = 580;
const MIN_WIDE_WIDTH = 700;
const MAX_SHORT_HEIGHT = 440;
const FADE = [COLORS['page.floating'], COLORS['page.faded']] as const;

function useMeasuredSize(guess: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(guess);
  // A browser reports no size for a screen that another covers.
  return [size, ({nativeEvent: {layout}}) => layout.width > 0 && setSize(layout)];
}

function RailAndNotices({isSideBySide}: {isSideBySide: boolean}): ReactNode {
  const {needsRoom, AboveLoop} = useModeParts();
  const hasMode = useViewerSession('mode') !== null;
  return (
    <Box pointerEvents="box-none" flex={1} flexDirection={isSideBySide ? 'row-reverse' : 'column'} gap={4} mt={4}>
      {/* The rail wraps into more columns when it runs out of height. */}
      <Column pointerEvents="box-none" flex={1} flexWrap="wrap-reverse" gap={MARGIN}>
        {!needsRoom && RAIL_BUTTONS.map((Button, index) => <Button key={index} />)}
      </Column>
      <Column pointerEvents="box-none" alignSelf={isSideBySide ? 'flex-end' : 'center'} width="100%" maxWidth={isSideBySide ? SIDE_NOTICES_WIDTH : BOTTOM_WIDTH} gap={4}>
        <BadgeRow />
        {!hasMode && <LoopNotices />}
        {COMPANIONS.map((Companion, index) => (
          <Companion key={index} />
        ))}
        {AboveLoop && <AboveLoop />}
      </Column>
    </Box>
  );
}

/** Everything that floats over the map. It tells the page how much of each edge is covered. */
export function FloatingControls(): ReactNode {
  const {needsRoom} = useModeParts();
  const insets = useSafeAreaInsets();
  const [size, measure] = useMeasuredSize(useWindowDimensions());
  const [topBar, measureTopBar] = useMeasuredSize({width: 0, height: TOUCH_TARGET});

  const margins = {pt: insets.top + MARGIN, pr: insets.right + MARGIN, pb: (needsRoom ? insets.bottom : 0) + MARGIN, pl: insets.left + MARGIN};
  const padding = {top: margins.pt + topBar.height + MARGIN, right: margins.pr + TOUCH_TARGET + 4, bottom: margins.pb + TOUCH_TARGET + MARGIN, left: insets.left};
  useMapState(useViewer().map, {padding});

  const {panes} = useAllowedChoices();
  const isWide = size.width - insets.left - insets.right >= MIN_WIDE_WIDTH;
  // In landscape on a phone, height is scarce: the legend moves beside the loop controls, and notices beside the rail.
  const isShort = isWide && size.height <= MAX_SHORT_HEIGHT;
  const legend = panes.length === 1 && <LegendPill productId={panes[0].productId} colorTable={panes[0].colorTable} flexGrow={isShort ? 0 : 1} />;

  return (
    <Box pointerEvents="box-none" position="absolute" inset={0} onLayout={measure}>
      <Box pointerEvents="none" position="absolute" width="100%" height={margins.pt + 2 * TOUCH_TARGET}>
        <LinearGradient colors={FADE} style={{flex: 1}} />
      </Box>
      <PaneOverlays size={size} padding={padding} />
      <Column pointerEvents="box-none" flex={1} gap={4} {...margins}>
        <Box pointerEvents="box-none" onLayout={measureTopBar}>
          <TopBar isWide={isWide} legend={!isShort && legend} />
        </Box>
        <RailAndNotices isSideBySide={isShort && !needsRoom} />
        <Row pointerEvents="box-none" alignSelf="center" width="100%" maxWidth={isShort ? undefined : BOTTOM_WIDTH} gap={MARGIN}>
          <LoopControls />
          {isShort && legend}
        </Row>
      </Column>
    </Box>
  );
}
