import {createContext} from '@skyperch/map/canvas';
import type {PaneContext} from '@skyperch/map/panes/paneContext';
import {Surface} from '@skyperch/map/rendering/Surface';
import {buffer, containsExtent, equals, getHeight, getWidth, type Extent} from 'ol/extent.js';
import Layer from 'ol/layer/Layer.js';
import type {FrameState} from 'ol/Map.js';

/** A ratio of 3 would take 2.25 times the canvas memory for a barely visible gain. */
export const MAX_PIXEL_RATIO = 2;
/** Points painted beyond each edge of the pane while the camera moves. */
const MOVING_MARGIN = 96;
const MAX_MOVING_UPSCALE = 1.4;
/** Milliseconds into a pane's render after which optional repaints wait for the next animation frame. */
const OPTIONAL_REPAINT_DEADLINE = 2;

/**
 * A layer with its own canvas, so that a loop step repaints only the layers whose content changed.
 * While the camera moves, the canvas is repositioned with a CSS transform and repainted only when its margin runs low.
 */
export abstract class CanvasLayer {
  readonly layer: Layer = new Layer({render: frameState => this.render(frameState)});
  private readonly canvasContext = createContext(1, 1);
  private paintedSurface?: Surface;

  constructor(protected readonly pane: PaneContext) {
    this.canvas.className = 'canvas-layer';
  }

  get canvas(): HTMLCanvasElement {
    return this.canvasContext.canvas;
  }

  dispose(): void {
    this.layer.dispose();
    // WebKit counts an unreferenced canvas against its memory limit until it is resized.
    Object.assign(this.canvas, {width: 0, height: 0});
  }

  protected abstract paint(surface: Surface): void;

  /** Schedules a repaint for the next animation frame, in which all layers and panes update together. */
  protected invalidate(): void {
    this.paintedSurface = undefined;
    this.layer.changed();
  }

  private render(frameState: FrameState): HTMLElement {
    const extent = frameState.extent as Extent;
    const {resolution} = frameState.viewState;
    const surface = this.paintedSurface && this.isReusable(this.paintedSurface, frameState) ? this.paintedSurface : this.repaint(frameState);
    const left = Math.round((surface.extent[0] - extent[0]) / resolution);
    const top = Math.round((extent[3] - surface.extent[3]) / resolution);
    this.canvas.style.transform = `translate(${left}px, ${top}px) scale(${surface.resolution / resolution})`;
    this.canvas.style.opacity = `${this.layer.getOpacity()}`;
    return this.canvas;
  }

  private isReusable(surface: Surface, frameState: FrameState): boolean {
    const extent = frameState.extent as Extent;
    const {resolution} = frameState.viewState;
    if (!this.pane.isCameraMoving()) return equals(surface.extent, extent) && surface.resolution === resolution;
    if (!containsExtent(surface.extent, extent)) return false;

    const isMarginLow = !containsExtent(surface.extent, buffer(extent, (MOVING_MARGIN / 3) * resolution));
    const isBlurred = surface.resolution > resolution * MAX_MOVING_UPSCALE;
    return !(isMarginLow || isBlurred) || Date.now() - frameState.time > OPTIONAL_REPAINT_DEADLINE;
  }

  private repaint(frameState: FrameState): Surface {
    const {canvas, canvasContext} = this;
    const {resolution} = frameState.viewState;
    const extent = buffer(frameState.extent as Extent, this.pane.isCameraMoving() ? MOVING_MARGIN * resolution : 0);
    const size = [getWidth(extent), getHeight(extent)].map(length => Math.round(length / resolution));
    const pixelRatio = Math.min(frameState.pixelRatio, MAX_PIXEL_RATIO);
    const [width, height] = size.map(length => Math.round(length * pixelRatio));
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, {width, height});
    Object.assign(canvas.style, {width: `${size[0]}px`, height: `${size[1]}px`});

    const surface = new Surface(canvasContext, extent, resolution, pixelRatio);
    canvasContext.clearRect(0, 0, width, height);
    canvasContext.save();
    canvasContext.scale(pixelRatio, pixelRatio);
    this.paint(surface);
    surface.drawQueuedLabels();
    canvasContext.restore();
    this.paintedSurface = surface;
    return surface;
  }
}
