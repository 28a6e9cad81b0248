import BottomSheet, {BottomSheetScrollView, useBottomSheet, type BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Box, Column, Row} from '@skyperch/app/components/core';
import {TitleText} from '@skyperch/app/components/text';
import {useBackAction} from '@skyperch/app/hooks/useBackAction';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import {RADII} from '@skyperch/app/theme/shapes';
import {createContext, use, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const PANEL_WIDTH = 380;
// Rows inserted above the viewport must not shift the content, which browsers already ensure.
const SCROLL_PROPS = {tabIndex: 0, keyboardShouldPersistTaps: 'handled', maintainVisibleContentPosition: {minIndexForVisible: 0}} as const;
const HALF_AND_FULL = ['50%', '100%'];
const ROUNDED_TOP = {borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet};

interface SheetHeading {
  title: string;
  onClose: () => void;
}

interface SheetProps extends SheetHeading {
  /** How tall it opens on a narrow screen. A half or full sheet can be dragged to the other size. A docked one sits below the map and covers none of it. */
  size?: 'content' | 'half' | 'full' | 'docked';
  /** Its width beside the map on a wide screen. */
  panelWidth?: number;
  children: ReactNode;
}

// The library takes its handle as a component and passes it no props of ours.
const HeadingContext = createContext<SheetHeading | null>(null);

function Heading({title, onClose}: SheetHeading): ReactNode {
  return (
    <Row pl={16} pr={4} borderBottomWidth={1} borderColor="rule">
      <TitleText role="heading" flex={1} numberOfLines={1}>
        {title}
      </TitleText>
      <IconButton icon="close" color="accent" label={`Close ${title}`} onPress={onClose} />
    </Row>
  );
}

function Handle(): ReactNode {
  const heading = use(HeadingContext);
  return (
    <Column>
      <Box alignSelf="center" width={48} height={4} mt={8} radius="pill" bg="border" />
      {heading && <Heading {...heading} />}
    </Column>
  );
}

function Background({style}: BottomSheetBackgroundProps): ReactNode {
  return <Box bg="surface" style={[style, ROUNDED_TOP]} />;
}

/** The library lays out the content at the tallest snap point. This fills the part below the screen, so that a half sheet can scroll to its end. */
function OffscreenSpacer(): ReactNode {
  const {animatedPosition} = useBottomSheet();
  const style = useAnimatedStyle(() => ({height: Math.max(animatedPosition.get(), 0)}), [animatedPosition]);
  return <Animated.View style={style} />;
}

/** Open for as long as it is rendered. Make it the last child of a Row beside the map: it rises over the map, or on a wide screen stands next to it. */
export function Sheet({size = 'content', panelWidth = PANEL_WIDTH, children, ...heading}: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollProps = {...SCROLL_PROPS, contentContainerStyle: {paddingBottom: insets.bottom}};
  useBackAction(heading.onClose);

  if (useSidePanelLayout()) {
    return (
      <Column width={panelWidth + insets.right} alignSelf="stretch" pt={insets.top + 4} pr={insets.right} bg="surface" borderLeftWidth={1} borderColor="rule">
        <Heading {...heading} />
        <ScrollView {...scrollProps}>{children}</ScrollView>
      </Column>
    );
  }
  if (size === 'docked') {
    return (
      <Column maxHeight="55%" pr={insets.right} pl={insets.left} bg="surface" style={ROUNDED_TOP}>
        <Heading {...heading} />
        <ScrollView {...scrollProps}>{children}</ScrollView>
      </Column>
    );
  }
  return (
    <HeadingContext value={heading}>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        enableDynamicSizing={size === 'content'}
        snapPoints={size === 'content' ? undefined : HALF_AND_FULL}
        index={size === 'full' ? 1 : 0}
        topInset={insets.top + 8}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={heading.onClose}>
        <BottomSheetScrollView {...scrollProps}>{children}</BottomSheetScrollView>
        {size !== 'content' && <OffscreenSpacer />}
      </BottomSheet>
    </HeadingContext>
  );
}
