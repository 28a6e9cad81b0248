import type {DetailLevel} from '@skyperch/map/boundaries/detailLevels';
import {getProjectedFeatures} from '@skyperch/map/boundaries/shapes';
import {getZoom} from '@skyperch/map/camera/viewState';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import {intersectsExtent, isPoint} from '@skyperch/map/projection/geometry';
import {CanvasLayer} from '@skyperch/map/rendering/CanvasLayer';
import type {PathGeometry} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import type {Pixel} from 'ol/pixel.js';

function queueCityLabel(surface: Surface, text: string, [x, y]: Pixel): void {
  surface.queueLabel({text, pixel: [x, y - 10], style: {size: 11}, onDraw: () => surface.drawDot([x, y], 1.75, COLORS.text)});
}

function queueGridLabel(surface: Surface, text: string, [x, y]: Pixel): void {
  surface.queueLabel({text, pixel: [x, y + 9], style: {size: 10, color: COLORS.secondaryText}});
}

const LABEL_WRITERS = {city: queueCityLabel, grid: queueGridLabel};

export class BoundaryLayer extends CanvasLayer {
  /** Wide, because boundaries are slow to paint and do not change between steps. */
  protected readonly movingMargin = 144;
  private readonly handleFileChange = (): void => this.invalidate();

  constructor(
    grid: GridContext,
    layerId: string,
    private readonly levels: DetailLevel[],
  ) {
    super(grid, layerId);
  }

  protected hasContent(target: Surface): boolean {
    return this.getVisibleLevels(target).length > 0;
  }

  protected paint(surface: Surface): void {
    for (const level of this.getVisibleLevels(surface)) this.paintLevel(surface, level);
  }

  private getVisibleLevels({resolution}: Surface): DetailLevel[] {
    const zoom = getZoom(resolution / this.grid.projection.typicalScale);
    return this.levels.filter(({minZoom = -Infinity, maxZoom = Infinity}) => zoom >= minZoom && zoom < maxZoom);
  }

  private paintLevel(surface: Surface, {read, line, fill, label}: DetailLevel): void {
    const {boundaryFiles, projection} = this.grid;
    const features = getProjectedFeatures(read, boundaryFiles, projection);
    if (!features) return boundaryFiles.addEventListener('change', this.handleFileChange, {once: true});

    const visibleFeatures = features.filter(({geometry}) => intersectsExtent(geometry, surface.extent));
    const geometries: PathGeometry[] = [];
    // Reversed so that the most populous city is queued last and wins a label collision.
    for (const {geometry, name} of visibleFeatures.reverse()) {
      if (!isPoint(geometry)) geometries.push(geometry);
      else if (label && name) LABEL_WRITERS[label](surface, name, surface.toPixel(geometry));
    }
    if (fill) surface.fillGeometries(geometries, fill);
    if (line) surface.strokeGeometries(geometries, line);
  }
}
