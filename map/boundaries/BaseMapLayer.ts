import {BoundaryLayer} from '@skyperch/map/boundaries/BoundaryLayer';
import {BASE_MAP_LEVELS} from '@skyperch/map/boundaries/detailLevels';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import {createPolylinePath} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';

/** The sea, land and borders that are visible outside the imagery. */
export class BaseMapLayer extends BoundaryLayer {
  private showsBoundaries = false;

  constructor(grid: GridContext) {
    super(grid, 'base-map', BASE_MAP_LEVELS);
  }

  /** Only the sea is painted while `showsBoundaries` is false. */
  show(showsBoundaries: boolean): void {
    if (showsBoundaries === this.showsBoundaries) return;
    this.showsBoundaries = showsBoundaries;
    this.invalidate();
  }

  protected override paint(surface: Surface): void {
    const outline = createPolylinePath(this.grid.projection.outline.map(coordinate => surface.toPixel(coordinate)));
    surface.fillPath(outline, COLORS.sea);
    if (this.showsBoundaries) super.paint(surface);
    surface.strokePaths([outline], {color: COLORS.landEdge, width: 0.5, casing: null});
  }
}
