import type {MapState} from '@skyperch/map/messages/state';
import type {OverlayDataset} from '@skyperch/map/overlays/OverlayDataset';

/** The state that the app has sent, with the features of each `setOverlay` message by key. */
export interface PageState extends MapState {
  overlays: ReadonlyMap<string, OverlayDataset>;
  /** False until the BoundaryDelay ends. */
  showsBoundaries: boolean;
}
