import {defaultLayerState, findLayer} from '@skyperch/domain/layers/catalog';
import type {Layer, LayerVariable} from '@skyperch/domain/layers/layer';
import type {LayerState} from '@skyperch/domain/viewerState';

/** A visible layer, with its stored variable and level resolved against the catalog. */
export interface ActiveLayer {
  layer: Layer;
  opacity: number;
  variable?: LayerVariable;
  level?: number;
}

function resolveLayer(layer: Layer, state: LayerState): ActiveLayer {
  const variable = layer.variables?.find(({id}) => id === state.variable) ?? layer.variables?.[0];
  const level = variable?.levels?.find(candidate => candidate === state.level) ?? variable?.defaultLevel;
  return {layer, opacity: state.opacity, variable, level};
}

/** Topmost first. Ids that this release's catalog lacks are omitted. */
export function listActiveLayers(states: LayerState[]): ActiveLayer[] {
  return states
    .filter(state => state.visible)
    .sort((first, second) => second.order - first.order)
    .flatMap(state => {
      const layer = findLayer(state.layerId);
      return layer ? [resolveLayer(layer, state)] : [];
    });
}

/** Adds the layer with its defaults if `states` lacks it. */
export function updateLayerState(states: LayerState[], layer: Layer, change: Partial<LayerState>): LayerState[] {
  const withLayer = states.some(state => state.layerId === layer.id) ? states : [...states, defaultLayerState(layer)];
  return withLayer.map(state => (state.layerId === layer.id ? {...state, ...change} : state));
}

/** Indexes refer to `listActiveLayers`. The existing order values are reassigned, so a layer enabled later still lands at its default depth. */
export function moveLayerState(states: LayerState[], fromIndex: number, toIndex: number): LayerState[] {
  const layerIds = listActiveLayers(states).map(({layer}) => layer.id);
  const [movedId] = layerIds.splice(fromIndex, 1);
  layerIds.splice(toIndex, 0, movedId);

  const orders = states
    .filter(state => layerIds.includes(state.layerId))
    .map(state => state.order)
    .sort((first, second) => second - first);
  // Equal orders would make the move a no-op.
  for (let index = 1; index < orders.length; index++) orders[index] = Math.min(orders[index], orders[index - 1] - 1);
  return states.map(state => (layerIds.includes(state.layerId) ? {...state, order: orders[layerIds.indexOf(state.layerId)]} : state));
}

/** "500 hPa Height" or "Tornado". Undefined for a layer without variables. */
export function formatLayerVariable({variable, level}: ActiveLayer): string | undefined {
  return variable && (level === undefined ? variable.name : `${level} hPa ${variable.name}`);
}
