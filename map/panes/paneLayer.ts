import {findLayer} from '@skyperch/domain/layers/catalog';
import type {LayerState} from '@skyperch/domain/viewerState';
import {createBoundaryLayer, isBoundary} from '@skyperch/map/boundaries/boundaryLayer';
import type {Step} from '@skyperch/map/loop/steps';
import type {MapState} from '@skyperch/map/messages/state';
import type {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import {PictureLayer} from '@skyperch/map/pictures/PictureLayer';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type BaseLayer from 'ol/layer/Base.js';

/** What holds for the whole life of a pane. A new projection brings new panes, and a share is drawn in panes of its own. */
export interface PaneContext {
  index: number;
  projection: MapProjection;
  bitmaps: BitmapCache;
}

/** One of the user's layers in one pane, which sets its opacity and order. A tap reports those of its features that have an id. */
export interface PaneLayer {
  layer: BaseLayer;
  /** Called for each step shown and each change of state, so it must do nothing when nothing that it draws has changed. */
  show?: (step: Step | undefined, state: MapState, choice: LayerState) => void;
}

/** Undefined for a layer that this release does not know. */
export function createPaneLayer(layerId: string, {index, projection, bitmaps}: PaneContext): PaneLayer | undefined {
  if (isBoundary(layerId)) return {layer: createBoundaryLayer(layerId, projection)};
  if (findLayer(layerId)?.kind !== 'picture') return undefined;
  const picture = new PictureLayer(bitmaps, projection);
  return {layer: picture.layer, show: step => picture.show(step?.panes.at(index)?.pictures[layerId] ?? null)};
}
