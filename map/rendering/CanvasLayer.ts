import {createContext} from '@skyperch/map/canvas';
import type {PaneContext} from '@skyperch/map/panes/paneContext';
import {Surface} from '@skyperch/map/rendering/Surface';
import {buffer, containsExtent, equals, getHeight, getWidth, type Extent} from 'ol/extent.js';
import Layer from 'ol/layer/Layer.js';
import type {FrameState} from 'ol/Map.js';

/** A ratio of 3 would take 2.25 times the canvas memory for a barely visible gain. */
export const MAX_PIXEL_RATIO = 2;
/** In points. A smaller remaining margin makes a repaint due. */
const MIN_MARGIN = 12;
/** In points. A wider unpainted strip along an edge makes a repaint urgent. */
const MAX_UNPAINTED_WIDTH = 32;
const MAX_MOVING_UPSCALE = 1.4;

/** Each pane does one non-urgent repaint per animation frame, so that they do not add up to a late loop step. */
const framesWithDeferrableRepaint = new WeakSet<FrameState>();

/**
 * A layer with its own canvas, so that a loop step repaints only the layers whose content changed.
 * While the camera moves, the canvas is repositioned with a CSS transform and repainted only when its margin runs low.
 */
export abstract class CanvasLayer {
  readonly layer: Layer = new Layer({render: frameState => this.render(frameState)});
  /** Points painted beyond each edge of the pane while the camera moves. */
  protected readonly movingMargin: number = 48;
  private readonly canvasContext = createContext(1, 1);
  /** Given a bare canvas, OpenLayers would draw the next vector layer into it. */
  private readonly container = document.createElement('div');
  private paintedSurface?: Surface;
  private wasPaintedMoving = false;

  constructor(protected readonly pane: PaneContext) {
    this.canvas.className = 'canvas-layer';
    this.container.append(this.canvas);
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
    const surface = this.updateSurface(frameState);
    const left = Math.round((surface.extent[0] - extent[0]) / resolution);
    const top = Math.round((extent[3] - surface.extent[3]) / resolution);
    this.canvas.style.transform = `translate(${left}px, ${top}px) scale(${surface.resolution / resolution})`;
    this.canvas.style.opacity = `${this.layer.getOpacity()}`;
    return this.container;
  }

  private updateSurface(frameState: FrameState): Surface {
    const surface = this.paintedSurface;
    if (!surface) return this.repaint(frameState);
    if (this.isUpToDate(surface, frameState)) return surface;
    if (!this.canDeferRepaint(surface, frameState)) return this.repaint(frameState);
    if (framesWithDeferrableRepaint.has(frameState)) {
      frameState.animate = true;
      return surface;
    }
    framesWithDeferrableRepaint.add(frameState);
    return this.repaint(frameState);
  }

  private isUpToDate(surface: Surface, {extent, viewState: {resolution}}: FrameState): boolean {
    if (!this.pane.isCameraMoving()) return equals(surface.extent, extent as Extent) && surface.resolution === resolution;
    return containsExtent(surface.extent, buffer(extent as Extent, MIN_MARGIN * resolution)) && surface.resolution <= resolution * MAX_MOVING_UPSCALE;
  }

  private canDeferRepaint(surface: Surface, {extent, viewState: {resolution}}: FrameState): boolean {
    const isInGesture = this.pane.isCameraMoving() || this.wasPaintedMoving;
    return isInGesture && containsExtent(buffer(surface.extent, MAX_UNPAINTED_WIDTH * resolution), extent as Extent);
  }

  private repaint(frameState: FrameState): Surface {
    const {canvas, canvasContext} = this;
    const {resolution} = frameState.viewState;
    this.wasPaintedMoving = this.pane.isCameraMoving();
    const extent = buffer(frameState.extent as Extent, this.wasPaintedMoving ? this.movingMargin * resolution : 0);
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
