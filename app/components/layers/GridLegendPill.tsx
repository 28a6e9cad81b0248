import {Row, Tappable} from '@skyperch/app/components/core';
import {LayerAge} from '@skyperch/app/components/layers/LayerStatus';
import {ColorScale} from '@skyperch/app/components/legend/ColorScale';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import {findColorTable} from '@skyperch/app/layers/gridColors';
import {formatLayerVariable, type ActiveLayer} from '@skyperch/app/layers/layerStates';
import {useOverlay} from '@skyperch/app/layers/overlayContext';
import {usePaneLayers} from '@skyperch/app/layers/usePaneLayers';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

function LayerCaption({activeLayer}: {activeLayer: ActiveLayer}): ReactNode {
  const {layer} = activeLayer;
  const overlay = useOverlay(layer.id);
  const titleParts = [layer.group !== 'model' && layer.name, formatLayerVariable(activeLayer)];
  return (
    <Row flexWrap="wrap" justifyContent="space-between">
      <HeavyCaptionText mr={8}>{titleParts.filter(Boolean).join(' · ')}</HeavyCaptionText>
      {overlay && <LayerAge overlay={overlay} />}
    </Row>
  );
}

/** Floats over the map: the active pane's model fields with their run, and the color scale of its topmost picture layer. */
export function GridLegendPill(): ReactNode {
  const {openSheet} = useViewer();
  const {activeLayers} = usePaneLayers();
  const [units] = useSetting('units');
  const topPicture = activeLayers.find(({layer}) => layer.kind === 'picture');
  const modelLayers = activeLayers.filter(activeLayer => activeLayer.layer.group === 'model' && activeLayer !== topPicture);
  if (!topPicture && modelLayers.length === 0) return null;

  const table = topPicture && findColorTable(topPicture, units);
  const openLayers = (): void => openSheet('layers');
  return (
    <Tappable accessibilityHint="Opens Layers" onPress={openLayers} width="100%" maxWidth={400} gap={4} px={16} py={6} radius="dialog" bg="page.floating">
      {modelLayers.map(activeLayer => (
        <LayerCaption key={activeLayer.layer.id} activeLayer={activeLayer} />
      ))}
      {topPicture && <LayerCaption activeLayer={topPicture} />}
      {table && <ColorScale table={table} />}
    </Tappable>
  );
}
