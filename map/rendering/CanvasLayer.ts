import {createContext, releaseCanvas} from '@skyperch/map/canvas';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import {resizeSurface, type Surface} from '@skyperch/map/rendering/Surface';
import {buffer, containsExtent, getTopLeft, type Extent} from 'ol/extent.js';

const MAX_MOVING_UPSCALE = 1.4;

/** Whether `surface` can be displayed at `resolution`. Only a moving camera tolerates scaling. */
export function isSharpEnough(surface: Surface, resolution: number, isCameraMoving: boolean): boolean {
  return isCameraMoving ? surface.resolution <= resolution * MAX_MOVING_UPSCALE : surface.resolution === resolution;
}

/** A layer that caches its pixels in a hidden canvas. It repaints only when its content changes or the camera leaves the painted extent. */
export abstract class CanvasLayer {
  /** Points painted beyond each edge of the visible extent while the camera moves. At least PANE_MARGIN. */
  protected abstract readonly movingMargin: number;
  private readonly context = createContext(1, 1);
  private paintedSurface?: Surface;

  constructor(
    protected readonly grid: GridContext,
    protected readonly layerId: string,
  ) {
    // In the document, so that browser tests and developer tools can inspect a single layer.
    const {canvas} = this.context;
    canvas.hidden = true;
    canvas.dataset.layerId = layerId;
    document.body.append(canvas);
  }

  /** Draws the layer in the canvas pixels of `target`. A repaint covers `visibleExtent`, which spans all panes that share the layer. */
  drawOnto(target: Surface, visibleExtent: Extent): void {
    if (!this.hasContent(target)) return;
    const surface = this.paintedSurface && this.isReusable(this.paintedSurface, target) ? this.paintedSurface : this.repaint(target, visibleExtent);
    // At a whole-pixel offset, the copy needs no resampling.
    const [left, top] = target.toPixel(getTopLeft(surface.extent)).map(points => Math.round(points * target.pixelRatio));
    const scale = surface.resolution / target.resolution;
    const {canvas} = this.context;
    target.context.drawImage(canvas, left, top, canvas.width * scale, canvas.height * scale);
  }

  dispose(): void {
    this.context.canvas.remove();
    releaseCanvas(this.context.canvas);
  }

  protected abstract hasContent(target: Surface): boolean;

  protected abstract paint(surface: Surface): void;

  protected invalidate(): void {
    this.paintedSurface = undefined;
    this.grid.invalidatePanes();
  }

  private isReusable(surface: Surface, {extent, resolution, pixelRatio}: Surface): boolean {
    return surface.pixelRatio === pixelRatio && containsExtent(surface.extent, extent) && isSharpEnough(surface, resolution, this.grid.isCameraMoving());
  }

  private repaint({resolution, pixelRatio}: Surface, visibleExtent: Extent): Surface {
    const {context} = this;
    const margin = this.grid.isCameraMoving() ? this.movingMargin : 0;
    const surface = resizeSurface(context, buffer(visibleExtent, margin * resolution), resolution, pixelRatio);
    context.clearRect(0, 0, context.canvas.width, context.canvas.height);
    surface.drawInPoints(() => this.paint(surface));
    this.paintedSurface = surface;
    return surface;
  }
}
