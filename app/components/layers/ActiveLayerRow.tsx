import {IconButton} from '@skyperch/app/components/content/IconButton';
import {LabeledSlider} from '@skyperch/app/components/content/LabeledSlider';
import {DragHandle} from '@skyperch/app/components/content/SortableList';
import {Column, Icon, Row, Tappable} from '@skyperch/app/components/core';
import {LayerLegend} from '@skyperch/app/components/layers/LayerLegend';
import {LayerAge, LayerError} from '@skyperch/app/components/layers/LayerStatus';
import {VariableControls} from '@skyperch/app/components/layers/VariableControls';
import {BoldBodyText, CaptionText, SmallText} from '@skyperch/app/components/text';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {formatLayerVariable, type ActiveLayer} from '@skyperch/app/layers/layerStates';
import {useOverlay} from '@skyperch/app/layers/overlayContext';
import {usePaneLayers} from '@skyperch/app/layers/usePaneLayers';
import type {ReactNode} from 'react';

interface ActiveLayerRowProps {
  activeLayer: ActiveLayer;
  /** Zero is the topmost layer. */
  index: number;
}

function LayerDetails({activeLayer, index}: ActiveLayerRowProps): ReactNode {
  const {layer, opacity} = activeLayer;
  const {activeLayers, updateLayer, moveLayer} = usePaneLayers();
  const {thinned = false, skipped = 0} = useOverlay(layer.id)?.reply ?? {};
  const percent = Math.round(opacity * 100);
  const setPercent = (newPercent: number): void => updateLayer(layer, {opacity: newPercent / 100});
  const moveUp = (): void => moveLayer(index, index - 1);
  const moveDown = (): void => moveLayer(index, index + 1);
  return (
    <Column gap={8} px={16} pt={4} pb={12}>
      <LayerLegend activeLayer={activeLayer} />
      <LabeledSlider label="Opacity" valueText={`${percent}%`} value={percent} min={0} max={100} step={5} onChange={setPercent} />
      <VariableControls activeLayer={activeLayer} />
      {thinned && <CaptionText color="warning">There are too many to show. A shorter loop or a smaller view has them all.</CaptionText>}
      {skipped > 0 && <CaptionText color="text.secondary">{skipped} of the source’s records could not be read or placed.</CaptionText>}
      <Row gap={8}>
        <CaptionText color="text.faint" flex={1}>
          Source: {layer.credit}
        </CaptionText>
        <SmallText color="text.secondary">Order</SmallText>
        <IconButton icon="caret-up" size={16} bg="surface.raised" label={`Move ${layer.name} up`} disabled={index === 0} onPress={moveUp} />
        <IconButton icon="caret-down" size={16} bg="surface.raised" label={`Move ${layer.name} down`} disabled={index === activeLayers.length - 1} onPress={moveDown} />
      </Row>
    </Column>
  );
}

export function ActiveLayerRow({activeLayer, index}: ActiveLayerRowProps): ReactNode {
  const {layer, opacity, variable} = activeLayer;
  const {isOpen, open, close} = useDisclosure();
  const {updateLayer} = usePaneLayers();
  const overlay = useOverlay(layer.id);
  const hideLayer = (): void => updateLayer(layer, {visible: false});
  return (
    <Column role="listitem" aria-label={layer.name} bg="surface" borderBottomWidth={1} borderColor="rule">
      <Row pr={4}>
        <DragHandle pl={8} />
        <Tappable aria-expanded={isOpen} onPress={isOpen ? close : open} flex={1} flexDirection="row" alignItems="center" gap={8} px={4} py={6} radius="button">
          <Column flex={1}>
            <BoldBodyText>
              {layer.name}
              {variable && <SmallText color="text.secondary"> · {formatLayerVariable(activeLayer)}</SmallText>}
            </BoldBodyText>
            {overlay && <LayerAge overlay={overlay} />}
          </Column>
          <SmallText color="text.faint">{Math.round(opacity * 100)}%</SmallText>
          <Icon name={isOpen ? 'chevron-up' : 'options-outline'} size={18} color="accent" />
        </Tappable>
        <IconButton icon="eye-off-outline" size={20} color="text.secondary" label={`Hide ${layer.name}`} onPress={hideLayer} />
      </Row>
      <LayerError layerId={layer.id} />
      {isOpen && <LayerDetails activeLayer={activeLayer} index={index} />}
    </Column>
  );
}
