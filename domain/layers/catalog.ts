import {BOUNDARY_LAYERS} from '@skyperch/domain/layers/boundaries';
import {FEED_LAYERS} from '@skyperch/domain/layers/feedLayers';
import {GRID_LAYERS} from '@skyperch/domain/layers/gridLayers';
import type {Layer} from '@skyperch/domain/layers/layer';
import type {LayerState} from '@skyperch/domain/viewerState';

export const LAYERS: Layer[] = [...GRID_LAYERS, ...FEED_LAYERS, ...BOUNDARY_LAYERS];

export function findLayer(id: string): Layer | undefined {
  return LAYERS.find(layer => layer.id === id);
}

/** A layer as it is when first switched on. */
export function defaultLayerState(layer: Layer): LayerState {
  const variable = layer.variables?.[0];
  return {layerId: layer.id, visible: true, opacity: layer.defaultOpacity, order: layer.defaultOrder, variable: variable?.id, level: variable?.defaultLevel};
}
