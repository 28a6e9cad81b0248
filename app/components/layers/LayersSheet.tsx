import {Segments} from '@skyperch/app/components/content/Choices';
import {Sheet} from '@skyperch/app/components/content/Sheet';
import {SortableList} from '@skyperch/app/components/content/SortableList';
import {Box} from '@skyperch/app/components/core';
import {ActiveLayerRow} from '@skyperch/app/components/layers/ActiveLayerRow';
import {LayerGroup} from '@skyperch/app/components/layers/LayerGroup';
import {ParallaxToggle} from '@skyperch/app/components/layers/ParallaxToggle';
import {CapitalsText, SmallText} from '@skyperch/app/components/text';
import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import {usePaneLayers} from '@skyperch/app/layers/usePaneLayers';
import {useActivePane, useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import {LAYER_GROUPS} from '@skyperch/domain/layers/layer';
import type {ReactNode} from 'react';
import {type SortableGridDragEndParams, type SortableGridRenderItem} from 'react-native-sortables';

const getLayerId = ({layer}: ActiveLayer): string => layer.id;
const renderRow: SortableGridRenderItem<ActiveLayer> = ({item, index}) => <ActiveLayerRow activeLayer={item} index={index} />;

function SectionHeading({children}: {children: string}): ReactNode {
  return (
    <CapitalsText role="heading" color="text.faint" px={16} pt={12} pb={4}>
      {children}
    </CapitalsText>
  );
}

function PaneSelector(): ReactNode {
  const {activatePane} = useViewer();
  const paneIndex = useActivePane();
  const choices = useAllowedChoices().panes.map((_, index) => ({value: index, label: `Pane ${index + 1}`}));
  return choices.length > 1 && <Segments label="Pane" choices={choices} value={paneIndex} onChange={activatePane} mx={16} mt={12} />;
}

function ActiveLayerList(): ReactNode {
  const {activeLayers, moveLayer} = usePaneLayers();
  const handleDragEnd = ({fromIndex, toIndex}: SortableGridDragEndParams<ActiveLayer>): void => moveLayer(fromIndex, toIndex);
  if (activeLayers.length === 0) {
    return (
      <SmallText color="text.secondary" px={16} py={8}>
        Only the imagery is showing. Add a layer below.
      </SmallText>
    );
  }
  return (
    <Box role="list" aria-label="Layers on the map">
      <SortableList data={activeLayers} keyExtractor={getLayerId} renderItem={renderRow} onDragEnd={handleDragEnd} />
    </Box>
  );
}

export function LayersSheet(): ReactNode {
  const {closeSheet} = useViewer();
  return (
    <Sheet title="Layers" size="half" onClose={closeSheet}>
      <PaneSelector />
      <SectionHeading>On the map</SectionHeading>
      <ActiveLayerList />
      <ParallaxToggle />
      <SectionHeading>All layers</SectionHeading>
      {LAYER_GROUPS.map(group => (
        <LayerGroup key={group.id} group={group} />
      ))}
    </Sheet>
  );
}
