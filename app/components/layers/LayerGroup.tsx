import {ListRow} from '@skyperch/app/components/content/ListRow';
import {Toggle} from '@skyperch/app/components/content/Toggle';
import {Column, Icon, Row, type IconName} from '@skyperch/app/components/core';
import {LayerError} from '@skyperch/app/components/layers/LayerStatus';
import {VariableControls} from '@skyperch/app/components/layers/VariableControls';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {usePaneLayers} from '@skyperch/app/layers/usePaneLayers';
import {LAYERS} from '@skyperch/domain/layers/catalog';
import type {Layer, LAYER_GROUPS} from '@skyperch/domain/layers/layer';
import type {ReactNode} from 'react';

const GROUP_ICONS: Record<Layer['group'], IconName> = {
  radar: 'radio-outline',
  lightning: 'flash-outline',
  hazards: 'warning-outline',
  outlooks: 'thunderstorm-outline',
  model: 'analytics-outline',
  surface: 'thermometer-outline',
  aviation: 'airplane-outline',
  fires: 'flame-outline',
  tropical: 'aperture-outline',
  boundaries: 'map-outline',
};

function LayerToggle({layer}: {layer: Layer}): ReactNode {
  const {activeLayers, updateLayer} = usePaneLayers();
  const activeLayer = activeLayers.find(candidate => candidate.layer.id === layer.id);
  const setVisible = (visible: boolean): void => updateLayer(layer, {visible});
  return (
    <>
      <Toggle label={layer.name} detail={layer.summary} value={activeLayer !== undefined} onChange={setVisible} />
      <LayerError layerId={layer.id} />
      {activeLayer && <VariableControls activeLayer={activeLayer} px={16} pb={12} />}
    </>
  );
}

export function LayerGroup({group}: {group: (typeof LAYER_GROUPS)[number]}): ReactNode {
  const {isOpen, open, close} = useDisclosure();
  const activeCount = usePaneLayers().activeLayers.filter(({layer}) => layer.group === group.id).length;
  const trailing = (
    <Row gap={12}>
      {activeCount > 0 && (
        <HeavyCaptionText color="accent" px={8} py={4} radius="pill" bg="accent.tint">
          {activeCount} on
        </HeavyCaptionText>
      )}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="text.faint" />
    </Row>
  );
  return (
    <>
      <ListRow
        title={group.name}
        aria-label={`${group.name} layers, ${activeCount} on`}
        aria-expanded={isOpen}
        onPress={isOpen ? close : open}
        minHeight={48}
        leading={<Icon name={GROUP_ICONS[group.id]} size={20} color="accent" />}
        trailing={trailing}
      />
      {isOpen && (
        <Column py={4} bg="page" borderBottomWidth={1} borderColor="rule">
          {LAYERS.filter(layer => layer.group === group.id).map(layer => (
            <LayerToggle key={layer.id} layer={layer} />
          ))}
        </Column>
      )}
    </>
  );
}
