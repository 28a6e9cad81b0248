import {FeatureCard} from '@skyperch/app/components/cards/FeatureCard';
import {ValueCard} from '@skyperch/app/components/cards/ValueCard';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Box, Row} from '@skyperch/app/components/core';
import {CaptionText} from '@skyperch/app/components/text';
import {useBackAction} from '@skyperch/app/hooks/useBackAction';
import type {CardSubject, Selection} from '@skyperch/app/layers/selection';
import {useMapMarkers} from '@skyperch/app/map/useMap';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp} from '@skyperch/domain/numbers';
import type {Marker} from '@skyperch/map/messages/markers';
import {useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {ScrollView, useWindowDimensions, type LayoutChangeEvent, type NativeScrollEvent, type NativeSyntheticEvent, type View} from 'react-native';

const CARD_GAP = 8;
/** The minimum distance between the tapped position and the top of the strip. */
const REVEAL_MARGIN = 80;
const MIN_WIDE_CARD_WIDTH = 520;
/** Leaves the edge of the next card visible. */
const CARD_WIDTH_FRACTION = 0.94;

interface PagerProps {
  index: number;
  count: number;
  onSelect: (index: number) => void;
}

/** A mouse, a keyboard and a screen reader cannot swipe. */
function Pager({index, count, onSelect}: PagerProps): ReactNode {
  const selectPrevious = (): void => onSelect(index - 1);
  const selectNext = (): void => onSelect(index + 1);
  return (
    <Row ml="auto">
      <IconButton icon="chevron-back" size={18} color="accent" label="Previous card" disabled={index === 0} onPress={selectPrevious} />
      <CaptionText color="text.secondary">
        {index + 1} of {count}
      </CaptionText>
      <IconButton icon="chevron-forward" size={18} color="accent" label="Next card" disabled={index === count - 1} onPress={selectNext} />
    </Row>
  );
}

/** Outlines the subject's feature on the map, or marks `position` for a grid value. */
function useMapHighlight({feature}: CardSubject, position: LatLon): void {
  const {map} = useViewer();
  const markers = useMemo((): Marker[] => (feature ? [] : [{id: 'grid-value', kind: 'dot', position}]), [feature, position]);
  useMapMarkers(map, markers);
  useEffect(() => map.state.setState({selectedFeature: feature ? {layerId: feature.layerId, id: feature.id} : null}), [map, feature]);
  useEffect(() => () => map.state.setState({selectedFeature: null}), [map]);
}

export function CardStrip({selection: {subjects, position, paneIndex}, onClose}: {selection: Selection; onClose: () => void}): ReactNode {
  const {map, session} = useViewer();
  const container = useRef<View>(null);
  const scrollView = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(useWindowDimensions().width);
  const [scrollIndex, setScrollIndex] = useState(0);
  const hasMultiple = subjects.length > 1;
  const isWide = stripWidth >= MIN_WIDE_CARD_WIDTH;
  const pageWidth = hasMultiple && !isWide ? Math.round(stripWidth * CARD_WIDTH_FRACTION) : stripWidth;
  useMapHighlight(subjects[clamp(scrollIndex, 0, subjects.length - 1)], position);
  useBackAction(onClose);
  useEffect(() => {
    session.setState({isCardOpen: true});
    return () => session.setState({isCardOpen: false});
  }, [session]);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
    // A browser reports zero width while another screen covers the Viewer.
    if (layout.width === 0) return;
    setStripWidth(layout.width);
    container.current?.measureInWindow((_left, top) => map.send({type: 'reveal', pane: paneIndex, position, maxY: top - REVEAL_MARGIN}));
  }

  const handleScroll = ({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>): void => setScrollIndex(Math.round(nativeEvent.contentOffset.x / pageWidth));
  const scrollToCard = (index: number): void => scrollView.current?.scrollTo({x: index * pageWidth, animated: true});

  function renderCard(subject: CardSubject, index: number): ReactNode {
    const controls = {onClose, isWide, pager: hasMultiple && <Pager index={index} count={subjects.length} onSelect={scrollToCard} />};
    return (
      <Box key={`${subject.layer.id}/${subject.feature?.id}`} flexGrow={1} justifyContent="flex-end" width={pageWidth} pr={!isWide && index < subjects.length - 1 ? CARD_GAP : 0}>
        {subject.feature ? (
          <FeatureCard activeLayer={subject} tappedFeature={subject.feature} {...controls} />
        ) : (
          <ValueCard activeLayer={subject} position={position} {...controls} />
        )}
      </Box>
    );
  }

  // Phones snap by snapToInterval, which overrides pagingEnabled. React Native for Web implements only pagingEnabled.
  return (
    <Box ref={container} onLayout={handleLayout}>
      <ScrollView
        ref={scrollView}
        testID="card-strip"
        horizontal
        pagingEnabled
        snapToInterval={pageWidth}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}>
        {subjects.map(renderCard)}
      </ScrollView>
    </Box>
  );
}
