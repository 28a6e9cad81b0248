import {listActiveLayers, moveLayerState, updateLayerState, type ActiveLayer} from '@skyperch/app/layers/layerStates';
import {useActivePane, useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import type {Layer} from '@skyperch/domain/layers/layer';
import type {LayerState} from '@skyperch/domain/viewerState';
import {useMemo} from 'react';

interface PaneLayers {
  /** Topmost first. */
  activeLayers: ActiveLayer[];
  updateLayer: (layer: Layer, change: Partial<LayerState>) => void;
  moveLayer: (fromIndex: number, toIndex: number) => void;
}

/** Reads and edits the layers of the active pane. */
export function usePaneLayers(): PaneLayers {
  const {changePane} = useViewer();
  const paneIndex = useActivePane();
  const {layers} = useAllowedChoices().panes[paneIndex];
  return {
    activeLayers: useMemo(() => listActiveLayers(layers), [layers]),
    updateLayer: (layer, change) => changePane(paneIndex, {layers: updateLayerState(layers, layer, change)}),
    moveLayer: (fromIndex, toIndex) => changePane(paneIndex, {layers: moveLayerState(layers, fromIndex, toIndex)}),
  };
}
