import type {BoundaryFileStore} from '@skyperch/map/boundaries/BoundaryFileStore';
import type {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Extent} from 'ol/extent.js';

/** What all panes and layers of a grid share. */
export interface GridContext {
  projection: MapProjection;
  bitmaps: BitmapCache;
  boundaryFiles: BoundaryFileStore;
  isCameraMoving: () => boolean;
  /** The union of the panes' extents, which differ by their padding. */
  getVisibleExtent: () => Extent;
  invalidatePanes: () => void;
}

export interface PaneContext extends GridContext {
  index: number;
}
