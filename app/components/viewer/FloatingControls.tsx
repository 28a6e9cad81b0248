import {Box, Column, Row, type BoxProps} from '@skyperch/app/components/core';
import {LEGEND_WIDTH, LegendPill} from '@skyperch/app/components/legend/LegendPill';
import {BadgeRow} from '@skyperch/app/components/viewer/BadgeRow';
import {LoopControls} from '@skyperch/app/components/viewer/LoopControls';
import {LoopNotices} from '@skyperch/app/components/viewer/LoopNotices';
import {PaneOverlays} from '@skyperch/app/components/viewer/PaneOverlays';
import {COMPANIONS, RAIL_BUTTONS, useModeParts} from '@skyperch/app/components/viewer/parts';
import {TopBar} from '@skyperch/app/components/viewer/TopBar';
import {useMeasuredSize} from '@skyperch/app/hooks/useMeasuredSize';
import {useMapState} from '@skyperch/app/map/useMap';
import {COLORS} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {LinearGradient} from 'expo-linear-gradient';
import {type ReactNode} from 'react';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

const MARGIN = 8;
const BOTTOM_WIDTH = 640;
const MIN_WIDE_WIDTH = 700;
const MAX_SHORT_HEIGHT = 440;
const FADE = [COLORS['page.floating'], COLORS['page.faded']] as const;

function RailAndNotices({isSideBySide}: {isSideBySide: boolean}): ReactNode {
  const {needsRoom, AboveLoop} = useModeParts();
  const hasMode = useViewerSession('mode') !== null;
  // In both layouts the notices are as wide as the loop controls below them.
  const railLayout: BoxProps = isSideBySide ? {width: LEGEND_WIDTH} : {flex: 1};
  const noticesLayout: BoxProps = isSideBySide ? {flex: 1, alignSelf: 'flex-end'} : {alignSelf: 'center', width: '100%', maxWidth: BOTTOM_WIDTH};
  return (
    <Box pointerEvents="box-none" flex={1} flexDirection={isSideBySide ? 'row-reverse' : 'column'} gap={MARGIN} mt={4}>
      {/* The rail wraps into more columns when it runs out of height. */}
      <Column pointerEvents="box-none" flexWrap="wrap-reverse" gap={MARGIN} {...railLayout}>
        {!needsRoom && RAIL_BUTTONS.map((Button, index) => <Button key={index} />)}
      </Column>
      <Column pointerEvents="box-none" gap={4} {...noticesLayout}>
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
  const screenFrame = useSafeAreaFrame();
  const [size, measure] = useMeasuredSize(screenFrame);
  const [topBar, measureTopBar] = useMeasuredSize({width: 0, height: TOUCH_TARGET});

  // The tab bar or a docked sheet below the map already covers the bottom inset.
  const bottomInset = Math.max(insets.bottom - (screenFrame.height - size.height), 0);
  const margins = {pt: insets.top + MARGIN, pr: insets.right + MARGIN, pb: bottomInset + MARGIN, pl: insets.left + MARGIN};
  const railInset = margins.pr + TOUCH_TARGET + 4;
  // In portrait the width limits the imagery's size, so the imagery extends under the rail.
  const rightPadding = size.height > size.width ? insets.right : railInset;
  const padding = {top: margins.pt + topBar.height + MARGIN, right: rightPadding, bottom: margins.pb + TOUCH_TARGET + MARGIN, left: insets.left};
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
      <PaneOverlays size={size} padding={padding} railInset={railInset} />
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
