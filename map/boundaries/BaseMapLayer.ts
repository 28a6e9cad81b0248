import {BoundaryLayer} from '@skyperch/map/boundaries/BoundaryLayer';
import {BASE_MAP_LEVELS} from '@skyperch/map/boundaries/detailLevels';
import type {PaneContext} from '@skyperch/map/panes/paneContext';
import {createPolylinePath} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import {containsExtent, createEmpty, equals, type Extent} from 'ol/extent.js';

/** The sea, land and borders that are visible outside the imagery. */
export class BaseMapLayer extends BoundaryLayer {
  private imageryExtent: Extent = createEmpty();

  constructor(pane: PaneContext) {
    super(pane, BASE_MAP_LEVELS);
  }

  /** `extent` is undefined while no imagery is displayed. */
  setImageryExtent(extent: Extent = createEmpty()): void {
    if (equals(extent, this.imageryExtent)) return;
    this.imageryExtent = extent;
    this.invalidate();
  }

  protected override paint(surface: Surface): void {
    surface.context.fillStyle = COLORS.space;
    surface.context.fillRect(0, 0, this.canvas.width / surface.pixelRatio, this.canvas.height / surface.pixelRatio);
    if (containsExtent(this.imageryExtent, surface.extent)) return;

    const outline = createPolylinePath(this.pane.projection.outline.map(coordinate => surface.toPixel(coordinate)));
    surface.fillPath(outline, COLORS.sea);
    super.paint(surface);
    surface.strokePaths([outline], {color: COLORS.landEdge, width: 0.5, casing: null});
  }
}
