import {BoundaryLayer} from '@skyperch/map/boundaries/BoundaryLayer';
import {BASE_MAP_LEVELS} from '@skyperch/map/boundaries/detailLevels';
import type {PaneContext} from '@skyperch/map/panes/paneContext';
import {createPolylinePath} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';

/** The sea, land and borders that are visible outside the imagery. */
export class BaseMapLayer extends BoundaryLayer {
  constructor(pane: PaneContext) {
    super(pane, BASE_MAP_LEVELS);
  }

  protected override paint(surface: Surface): void {
    const outline = createPolylinePath(this.pane.projection.outline.map(coordinate => surface.toPixel(coordinate)));
    surface.context.fillStyle = COLORS.space;
    surface.context.fillRect(0, 0, this.canvas.width / surface.pixelRatio, this.canvas.height / surface.pixelRatio);
    surface.fillPath(outline, COLORS.sea);
    super.paint(surface);
    surface.strokePaths([outline], {color: COLORS.landEdge, width: 0.5, casing: null});
  }
}
