import {findLayer} from '@skyperch/domain/layers/catalog';
import {BoundaryLayer} from '@skyperch/map/boundaries/BoundaryLayer';
import {BOUNDARY_LEVELS, isBoundaryId} from '@skyperch/map/boundaries/detailLevels';
import {OverlayLayer} from '@skyperch/map/overlays/OverlayLayer';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import {PictureLayer} from '@skyperch/map/pictures/PictureLayer';

export type PaneLayer = BoundaryLayer | PictureLayer | OverlayLayer;

/** Returns undefined if `layerId` is not in the catalog, as in a favorite saved by a newer release. */
export function createPaneLayer(layerId: string, grid: GridContext): PaneLayer | undefined {
  if (isBoundaryId(layerId)) return new BoundaryLayer(grid, layerId, BOUNDARY_LEVELS[layerId]);
  const layer = findLayer(layerId);
  if (!layer) return undefined;
  return layer.kind === 'picture' ? new PictureLayer(grid, layerId) : new OverlayLayer(grid, layerId);
}
