import type {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import type {MapProjection} from '@skyperch/map/projection/projection';

/** Constant for the lifetime of a pane. A change of projection creates new panes. */
export interface PaneContext {
  index: number;
  projection: MapProjection;
  bitmaps: BitmapCache;
  /** True during a gesture or an animation in any pane. */
  isCameraMoving: () => boolean;
}
