import type {ViewerChoices} from '@skyperch/app/stores/viewerStore';
import {clampLoop} from '@skyperch/domain/loop';
import {DEFAULT_PRODUCT, findProduct} from '@skyperch/domain/products/catalog';
import type {Tier} from '@skyperch/domain/tiers';
import type {Pane, ViewerState} from '@skyperch/domain/viewerState';
import {DEFAULT_VIEW, findView} from '@skyperch/domain/views/catalog';
import type {View} from '@skyperch/domain/views/view';

/** What new panes open with. Each works by day and by night. */
const COMPANION_PRODUCTS = ['c13', 'c09', 'air-mass', DEFAULT_PRODUCT.id];

type Camera = 'center' | 'zoom' | 'fitted';
export type PictureChoices = Omit<ViewerChoices, Camera>;

/** What the Viewer shows: the user's choices, cut to what their tier, their screen and this release's catalogs allow. */
export interface AllowedChoices extends Pick<ViewerChoices, 'satellite' | 'bbox' | 'loopFrames' | 'loopHours' | 'rapid' | 'centerIsLocation'> {
  tier: Tier;
  view: View;
  /** The chosen view, when it needs Pro and CONUS stands in for it. */
  lockedView?: View;
  /** One, two or four. */
  panes: Pane[];
  parallax: boolean;
}

/** Every pane that has been set up, on screen or not, and new ones up to `count`. */
export function listPanes({productId, colorTable, layers, otherPanes = []}: Omit<ViewerState, Camera>, count: number): Pane[] {
  const panes: Pane[] = [{productId, colorTable, layers}, ...otherPanes];
  const unused = COMPANION_PRODUCTS.filter(id => panes.every(pane => pane.productId !== id));
  return [...panes, ...unused.slice(0, Math.max(count - panes.length, 0)).map(id => ({productId: id, layers}))];
}

export function allowChoices(choices: PictureChoices, tier: Tier, fitsFourPanes: boolean): AllowedChoices {
  const chosenView = findView(choices.viewId, choices.bbox) ?? DEFAULT_VIEW;
  const lockedView = chosenView.tier === 'pro' && tier !== 'pro' ? chosenView : undefined;
  const view = lockedView ? DEFAULT_VIEW : chosenView;
  const paneCount = tier === 'pro' ? Math.min(choices.paneLayout, fitsFourPanes ? 4 : 2) : 1;
  return {
    ...clampLoop(choices, tier),
    tier,
    satellite: choices.satellite,
    view,
    lockedView,
    bbox: view.id === 'custom' ? choices.bbox : undefined,
    panes: listPanes(choices, paneCount)
      .slice(0, paneCount)
      .map(pane => (findProduct(pane.productId) ? pane : {...pane, productId: DEFAULT_PRODUCT.id})),
    parallax: choices.parallax === true,
    rapid: choices.rapid && view.grid.kind === 'local',
    centerIsLocation: choices.centerIsLocation,
  };
}
