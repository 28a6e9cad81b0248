import {Box, Column, Row, type BoxProps} from '@skyperch/app/components/core';
import {LEGEND_WIDTH, LegendPill} from '@skyperch/app/components/legend/LegendPill';
import {BadgeRow} from '@skyperch/app/components/viewer/BadgeRow';
import {LoopControls} from '@skyperch/app/components/viewer/LoopControls';
import {LoopNotices} from '@skyperch/app/components/viewer/LoopNotices';
import {PaneOverlays} from '@skyperch/app/components/viewer/PaneOverlays';
import {COMPANIONS, RAIL_BUTTONS, useModeParts} from '@skyperch/app/components/viewer/parts';
import {TopBar} from '@skyperch/app/components/viewer/TopBar';
import {MARGIN, useControlLayout, type ControlLayout} from '@skyperch/app/components/viewer/useControlLayout';
import {useMeasuredSize} from '@skyperch/app/hooks/useMeasuredSize';
import {useMapState} from '@skyperch/app/map/useMap';
import {COLORS} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

const BOTTOM_WIDTH = 640;
const FADE = [COLORS['page.floating'], COLORS['page.faded']] as const;

function RailButtons(): ReactNode {
  return RAIL_BUTTONS.map((Button, index) => <Button key={index} />);
}

function getRailLayout({railPosition, legendPosition}: ControlLayout): BoxProps {
  if (railPosition !== 'right') return {flexDirection: 'row', justifyContent: 'space-between'};
  // It wraps into more columns when it runs out of height.
  const columnLayout: BoxProps = {flexWrap: 'wrap-reverse', alignItems: 'flex-start', gap: MARGIN};
  return {...columnLayout, ...(legendPosition === 'bottom' ? {width: LEGEND_WIDTH} : {flex: 1})};
}

/** Only styles differ between the layouts, so that rotating the device keeps an open card or dialog. */
function RailAndNotices({layout}: {layout: ControlLayout}): ReactNode {
  const {railPosition, legendPosition} = layout;
  const {AboveLoop} = useModeParts();
  const hasMode = useViewerSession('mode') !== null;
  const isCardOpen = useViewerSession('isCardOpen');
  const isSideBySide = railPosition === 'right' && legendPosition === 'bottom';
  const stackDirection = railPosition === 'right' ? 'column' : 'column-reverse';
  // In every layout the notices are as wide as the loop controls below them.
  const noticesLayout: BoxProps = isSideBySide ? {flex: 1, alignSelf: 'flex-end'} : {alignSelf: 'center', width: '100%', maxWidth: BOTTOM_WIDTH};
  return (
    <Box pointerEvents="box-none" flex={1} flexDirection={isSideBySide ? 'row-reverse' : stackDirection} gap={MARGIN} mt={4}>
      {railPosition !== 'hidden' && (
        <Box pointerEvents="box-none" {...getRailLayout(layout)}>
          <RailButtons />
        </Box>
      )}
      <Column pointerEvents="box-none" gap={4} {...noticesLayout}>
        <BadgeRow />
        {/* Hidden instead of unmounted, so that a dismissed notice stays dismissed. */}
        <Column pointerEvents="box-none" gap={4} style={{display: hasMode || isCardOpen ? 'none' : 'flex'}}>
          <LoopNotices />
        </Column>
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
  const [size, measure] = useMeasuredSize(useSafeAreaFrame());
  const [topBar, measureTopBar] = useMeasuredSize({width: 0, height: TOUCH_TARGET});
  const layout = useControlLayout(size, topBar.height);
  const {isWide, legendPosition, margins, padding, railInset} = layout;
  useMapState(useViewer().map, {padding});

  const {panes} = useAllowedChoices();
  const hasBottomLegend = legendPosition === 'bottom';
  const legend = panes.length === 1 && <LegendPill productId={panes[0].productId} colorTable={panes[0].colorTable} flexGrow={hasBottomLegend ? 0 : 1} />;

  return (
    <Box pointerEvents="box-none" position="absolute" inset={0} onLayout={measure}>
      <Box pointerEvents="none" position="absolute" width="100%" height={margins.pt + 2 * TOUCH_TARGET}>
        <LinearGradient colors={FADE} style={{flex: 1}} />
      </Box>
      <PaneOverlays size={size} padding={padding} railInset={railInset} />
      <Column pointerEvents="box-none" flex={1} gap={4} {...margins}>
        <Box pointerEvents="box-none" onLayout={measureTopBar}>
          <TopBar isWide={isWide} legend={legendPosition === 'top' && legend} />
        </Box>
        <RailAndNotices layout={layout} />
        <Row pointerEvents="box-none" alignSelf="center" width="100%" maxWidth={hasBottomLegend ? undefined : BOTTOM_WIDTH} gap={MARGIN}>
          <LoopControls />
          {hasBottomLegend && legend}
        </Row>
      </Column>
    </Box>
  );
}
