import type {ViewerLink} from '@skyperch/app/routes';
import type {ViewerChoices} from '@skyperch/app/stores/viewerStore';
import type {Viewer} from '@skyperch/app/viewer/openViewer';
import {bboxTextSchema} from '@skyperch/domain/geo/coordinates';
import {defaultLayerState, LAYERS} from '@skyperch/domain/layers/catalog';
import {commaListSchema} from '@skyperch/domain/numbers';
import {findProduct} from '@skyperch/domain/products/catalog';
import {satelliteSchema} from '@skyperch/domain/satellites';
import type {LayerState} from '@skyperch/domain/viewerState';
import {findView} from '@skyperch/domain/views/catalog';
import {z} from 'zod';

const NO_LAYERS = 'none';

const wordSchema = z.string().trim().toLowerCase();

// A link is typed or pasted by people, so a part that cannot be read is passed over and the rest still opens.
const linkSchema = z.object({
  sat: wordSchema.pipe(satelliteSchema).optional().catch(undefined),
  view: wordSchema.optional().catch(undefined),
  bbox: bboxTextSchema.optional().catch(undefined),
  product: wordSchema.optional().catch(undefined),
  layers: wordSchema.pipe(commaListSchema).optional().catch(undefined),
});

/** It never holds the camera, which may be the user's location. */
export function toLink({satellite, viewId, bbox, productId, layers}: ViewerChoices): ViewerLink {
  const layerIds = layers.filter(layer => layer.visible).map(layer => layer.layerId);
  return {sat: satellite, view: viewId, bbox: bbox?.join(','), product: productId, layers: layerIds.join(',') || NO_LAYERS};
}

function showOnly(layerIds: string[], layers: LayerState[]): LayerState[] {
  const added = LAYERS.filter(({id}) => layerIds.includes(id) && layers.every(layer => layer.layerId !== id));
  return [...layers.map(layer => ({...layer, visible: layerIds.includes(layer.layerId)})), ...added.map(defaultLayerState)];
}

/** Changes only what differs, so that a reload keeps the camera and each layer's settings. */
export function openLink(viewer: Viewer, link: ViewerLink): void {
  const {sat, view, bbox, product, layers} = linkSchema.parse(link);
  const choices = viewer.choices.getState;
  if (sat && sat !== choices().satellite) viewer.chooseSatellite(sat);
  if (view && findView(view, bbox) && (view !== choices().viewId || String(bbox) !== String(choices().bbox))) viewer.chooseView(view, bbox);
  if (product && findProduct(product)) viewer.changePane(0, {productId: product});
  if (layers) viewer.changePane(0, {layers: showOnly(layers, choices().layers)});
}
