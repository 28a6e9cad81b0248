import type {AppServices} from '@skyperch/app/services';
import {openStoredStore} from '@skyperch/app/stores/storedStore';
import {defaultLayerState, LAYERS} from '@skyperch/domain/layers/catalog';
import {DEFAULT_PRODUCT} from '@skyperch/domain/products/catalog';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {viewerStateSchema} from '@skyperch/domain/viewerState';
import {DEFAULT_VIEW} from '@skyperch/domain/views/catalog';
import {z} from 'zod';
import type {StoreApi} from 'zustand';

const viewerChoicesSchema = viewerStateSchema.extend({
  /** The camera is fitted to the view, and `center` and `zoom` only record where that put it. */
  fitted: z.boolean(),
  /** From Locate until that position is off the screen. Nothing that is sent may then depend on the center. */
  centerIsLocation: z.boolean(),
  /** A local view takes the one-minute scans of a mesoscale sector that covers it. */
  rapid: z.boolean(),
});

/** What the user chose, whether or not their tier allows it now. */
export type ViewerChoices = z.infer<typeof viewerChoicesSchema>;

export const FIRST_LAUNCH: ViewerChoices = {
  satellite: 'east',
  viewId: DEFAULT_VIEW.id,
  productId: DEFAULT_PRODUCT.id,
  layers: LAYERS.filter(layer => ['coasts', 'states', 'warnings'].includes(layer.id)).map(defaultLayerState),
  center: {lat: 38, lon: -96},
  zoom: 3.5,
  loopFrames: TIER_LIMITS.free.frames,
  loopHours: 0,
  paneLayout: 1,
  fitted: true,
  centerIsLocation: false,
  rapid: false,
};

export function openViewerStore(services: AppServices): Promise<StoreApi<ViewerChoices>> {
  return openStoredStore(services, 'viewer', viewerChoicesSchema, FIRST_LAUNCH);
}
