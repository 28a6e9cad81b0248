import {createContext, releaseCanvas} from '@skyperch/map/canvas';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import {isSharpEnough} from '@skyperch/map/rendering/CanvasLayer';
import {resizeSurface, type Surface} from '@skyperch/map/rendering/Surface';
import {buffer, containsExtent, equals, getHeight, getWidth, type Extent} from 'ol/extent.js';
import Layer from 'ol/layer/Layer.js';

/** A ratio of 3 would take 2.25 times the canvas memory for a barely visible gain. */
export const MAX_PIXEL_RATIO = 2;
/** Points drawn beyond each edge of the pane while the camera moves. */
export const PANE_MARGIN = 48;

interface PaneContent {
  getExtent: () => Extent;
  drawLayers: (surface: Surface) => void;
}

/**
 * The opaque canvas in which a pane's layers are merged, so that the browser composites one image for each pane.
 * While the camera moves, it is repositioned with a CSS transform and redrawn only when its margin runs out.
 */
export class PaneCanvas {
  readonly layer: Layer = new Layer({render: ({viewState, pixelRatio}) => this.render(viewState.resolution, Math.min(pixelRatio, MAX_PIXEL_RATIO))});
  private readonly context = createContext(1, 1, {alpha: false});
  /** Given a bare canvas, OpenLayers would draw the next vector layer into it. */
  private readonly container = document.createElement('div');
  private drawnSurface?: Surface;

  constructor(
    private readonly grid: GridContext,
    private readonly content: PaneContent,
  ) {
    this.context.canvas.className = 'pane-canvas';
    this.container.append(this.context.canvas);
  }

  /** Schedules a redraw for the next animation frame, in which all panes update together. */
  invalidate(): void {
    this.drawnSurface = undefined;
    this.layer.changed();
  }

  dispose(): void {
    this.layer.dispose();
    releaseCanvas(this.context.canvas);
  }

  private render(resolution: number, pixelRatio: number): HTMLElement {
    const extent = this.content.getExtent();
    if (this.drawnSurface?.pixelRatio !== pixelRatio || !this.isReusable(this.drawnSurface, extent, resolution)) this.drawnSurface = this.redraw(extent, resolution, pixelRatio);
    const left = Math.round((this.drawnSurface.extent[0] - extent[0]) / resolution);
    const top = Math.round((extent[3] - this.drawnSurface.extent[3]) / resolution);
    this.context.canvas.style.transform = `translate(${left}px, ${top}px) scale(${this.drawnSurface.resolution / resolution})`;
    return this.container;
  }

  private isReusable(surface: Surface, extent: Extent, resolution: number): boolean {
    const isMoving = this.grid.isCameraMoving();
    return isSharpEnough(surface, resolution, isMoving) && (isMoving ? containsExtent(surface.extent, extent) : equals(surface.extent, extent));
  }

  private redraw(visibleExtent: Extent, resolution: number, pixelRatio: number): Surface {
    const {context} = this;
    const extent = buffer(visibleExtent, this.grid.isCameraMoving() ? PANE_MARGIN * resolution : 0);
    const surface = resizeSurface(context, extent, resolution, pixelRatio);
    Object.assign(context.canvas.style, {width: `${Math.round(getWidth(extent) / resolution)}px`, height: `${Math.round(getHeight(extent) / resolution)}px`});
    this.content.drawLayers(surface);
    return surface;
  }
}
