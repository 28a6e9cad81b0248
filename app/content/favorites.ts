import {listPanes} from '@skyperch/app/viewer/allowedChoices';
import {DEFAULT_PRODUCT, findProduct} from '@skyperch/domain/products/catalog';
import {SATELLITES} from '@skyperch/domain/satellites';
import type {CustomRegion} from '@skyperch/domain/sync/records';
import type {ViewerState} from '@skyperch/domain/viewerState';
import {DEFAULT_VIEW, findView} from '@skyperch/domain/views/catalog';

/** A custom view takes the name of the region in `regions` with the same box. */
function getViewName({viewId, bbox}: ViewerState, regions: CustomRegion[]): string {
  const region = viewId === 'custom' ? regions.find(candidate => candidate.bbox.join() === bbox?.join()) : undefined;
  return (region ?? findView(viewId, bbox) ?? DEFAULT_VIEW).name;
}

/** For example, "CONUS · True Color". */
export function describeImagery(state: ViewerState, regions: CustomRegion[]): string {
  return `${getViewName(state, regions)} · ${(findProduct(state.productId) ?? DEFAULT_PRODUCT).name}`;
}

/** For example, "East · 3 layers · 2 panes". */
export function describeSetup(state: ViewerState): string {
  const panes = listPanes(state, state.paneLayout).slice(0, state.paneLayout);
  const layerCount = new Set(panes.flatMap(pane => pane.layers.filter(layer => layer.visible).map(layer => layer.layerId))).size;
  const summary = `${SATELLITES[state.satellite].name} · ${layerCount} ${layerCount === 1 ? 'layer' : 'layers'}`;
  return panes.length > 1 ? `${summary} · ${panes.length} panes` : summary;
}
