import type {Drawing} from '@skyperch/domain/drawing';
import type {PixelBox} from '@skyperch/domain/frames';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {AnnotationLayer} from '@skyperch/map/annotations/AnnotationLayer';
import {createDrawingFeatures} from '@skyperch/map/annotations/drawings';
import {createMarkerFeatures} from '@skyperch/map/annotations/markers';
import {isBoundaryId} from '@skyperch/map/boundaries/detailLevels';
import type {ViewState} from '@skyperch/map/camera/viewState';
import type {Step} from '@skyperch/map/loop/steps';
import type {Marker} from '@skyperch/map/messages/markers';
import type {Padding} from '@skyperch/map/messages/state';
import {OverlayLayer} from '@skyperch/map/overlays/OverlayLayer';
import type {PageState} from '@skyperch/map/pageState';
import {findSourcePaneIndex, type LayerPool} from '@skyperch/map/panes/LayerPool';
import type {PaneContext} from '@skyperch/map/panes/paneContext';
import type {PaneLayer} from '@skyperch/map/panes/paneLayer';
import {PictureLayer} from '@skyperch/map/pictures/PictureLayer';
import {PicturePainter} from '@skyperch/map/pictures/PicturePainter';
import type {Viewport} from '@skyperch/map/pictures/tileRegions';
import {MAX_PIXEL_RATIO, PaneCanvas} from '@skyperch/map/rendering/PaneCanvas';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS, DIVIDER_WIDTH} from '@skyperch/map/theme';
import type {Coordinate} from 'ol/coordinate.js';
import {boundingExtent} from 'ol/extent.js';
import OpenLayersMap from 'ol/Map.js';
import type {Pixel} from 'ol/pixel.js';
import Projection from 'ol/proj/Projection.js';
import type {Size} from 'ol/size.js';
import View from 'ol/View.js';

// Everything is projected before OpenLayers sees it, so its own projection is only a plane.
const PLANE = new Projection({code: 'plane', units: 'm'});
const RESOLUTION_LIMITS = {minResolution: 30, maxResolution: 80_000};
const MIN_CONTENT_SIZE = 64;

interface VisibleLayer {
  layer: PaneLayer;
  opacity: number;
}

function areLayersEqual(first: VisibleLayer[], second: VisibleLayer[]): boolean {
  return first.length === second.length && first.every(({layer, opacity}, index) => layer === second[index].layer && opacity === second[index].opacity);
}

/** One map: the base, the imagery, the user's layers, then drawings and markers. */
export class Pane {
  readonly element = Object.assign(document.createElement('div'), {className: 'pane'});
  readonly view: View;
  readonly map: OpenLayersMap;
  readonly canvas: PaneCanvas;
  readonly markers: AnnotationLayer<Marker>;
  box: PixelBox = {left: 0, top: 0, width: 0, height: 0};
  padding: Padding = {top: 0, right: 0, bottom: 0, left: 0};
  private readonly imagery: PicturePainter;
  private readonly drawings: AnnotationLayer<Drawing>;
  /** In draw order. */
  private visibleLayers: VisibleLayer[] = [];

  constructor(
    readonly context: PaneContext,
    private readonly layerPool: LayerPool,
  ) {
    const {projection} = context;
    this.canvas = new PaneCanvas(context, {getExtent: () => this.viewport.extent, drawLayers: surface => this.drawLayers(surface)});
    this.imagery = new PicturePainter(context);
    this.drawings = new AnnotationLayer(drawing => createDrawingFeatures(drawing, projection));
    this.markers = new AnnotationLayer(marker => createMarkerFeatures(marker, projection));
    const limits = {extent: boundingExtent(projection.outline), constrainOnlyCenter: true, enableRotation: false, ...RESOLUTION_LIMITS};
    this.view = new View({projection: PLANE, center: [0, 0], resolution: RESOLUTION_LIMITS.maxResolution, ...limits});
    const layers = [this.canvas.layer, this.drawings.layer, this.markers.layer];
    this.element.style.outline = `${DIVIDER_WIDTH}px solid ${COLORS.page}`;
    this.map = new OpenLayersMap({target: this.element, view: this.view, layers, controls: [], interactions: [], moveTolerance: 4});
  }

  /** `center` is the center of the area inside the padding. */
  get viewState(): ViewState {
    return {center: this.view.getCenter(), resolution: this.view.getResolution()} as ViewState;
  }

  set viewState({center, resolution}: ViewState) {
    this.view.setResolution(resolution);
    this.view.setCenter(center);
  }

  get contentSize(): Size {
    const {top, right, bottom, left} = this.padding;
    return [this.box.width - left - right, this.box.height - top - bottom].map(points => Math.max(points, MIN_CONTENT_SIZE));
  }

  get viewport(): Viewport {
    const {center, resolution} = this.viewState;
    const {box, padding} = this;
    const west = center[0] - ((box.width + padding.left - padding.right) / 2) * resolution;
    const north = center[1] + ((box.height + padding.top - padding.bottom) / 2) * resolution;
    const extent = [west, north - box.height * resolution, west + box.width * resolution, north];
    return {extent, resolution: resolution / Math.min(this.map.getPixelRatio(), MAX_PIXEL_RATIO)};
  }

  get layers(): PaneLayer[] {
    return this.visibleLayers.map(({layer}) => layer);
  }

  setBox(box: PixelBox, padding: Padding): void {
    this.box = box;
    this.padding = padding;
    Object.assign(this.element.style, {left: `${box.left}px`, top: `${box.top}px`, width: `${box.width}px`, height: `${box.height}px`});
    this.view.padding = [padding.top, padding.right, padding.bottom, padding.left];
    this.element.style.setProperty('--content-inset', this.view.padding.map(points => `${points}px`).join(' '));
    this.map.updateSize();
  }

  toPosition([x, y]: Pixel): LatLon | null {
    const [west, , , north] = this.viewport.extent;
    const {resolution} = this.viewState;
    return this.context.projection.unproject([west + x * resolution, north - y * resolution]);
  }

  /** Null beyond the limb. */
  toPixel(position: LatLon): Pixel | null {
    const [west, , , north] = this.viewport.extent;
    const {resolution} = this.viewState;
    const coordinate = this.context.projection.project(position);
    return coordinate && [(coordinate[0] - west) / resolution, (north - coordinate[1]) / resolution];
  }

  containsPixel([x, y]: Pixel): boolean {
    return x >= 0 && y >= 0 && x <= this.box.width && y <= this.box.height;
  }

  /** Returns the overlay features at `coordinate`, topmost layer first. */
  findFeatures(coordinate: Coordinate): OverlayFeature[] {
    const overlays = this.layers.filter(paneLayer => paneLayer instanceof OverlayLayer).reverse();
    return overlays.flatMap(overlay => overlay.findFeatures(coordinate, this.viewState.resolution));
  }

  show(step: Step | undefined, state: PageState): void {
    const frame = step?.panes.at(this.context.index)?.frame ?? null;
    if (this.imagery.setPicture(frame)) this.canvas.invalidate();
    this.showLayers(step, state);
    this.drawings.show(state.drawings);
    this.markers.show(state.markers.filter(({scanTime}) => scanTime === undefined || scanTime === step?.scanTime));
  }

  /** Draws everything except the drawings and the markers. */
  drawLayers(surface: Surface, imageryOperation: GlobalCompositeOperation = 'source-over'): void {
    const {context, extent} = surface;
    const visibleExtent = this.context.getVisibleExtent();
    if (!this.imagery.coversExtent(extent)) {
      context.fillStyle = COLORS.space;
      context.fillRect(0, 0, context.canvas.width, context.canvas.height);
      this.layerPool.baseMap.drawOnto(surface, visibleExtent);
    }
    context.globalCompositeOperation = imageryOperation;
    surface.drawInPoints(() => this.imagery.paint(surface));
    context.globalCompositeOperation = 'source-over';
    for (const {layer, opacity} of this.visibleLayers) {
      context.globalAlpha = opacity;
      layer.drawOnto(surface, visibleExtent);
    }
    context.globalAlpha = 1;
  }

  dispose(): void {
    this.map.dispose();
    this.canvas.dispose();
    this.element.remove();
  }

  private showLayers(step: Step | undefined, state: PageState): void {
    const {index: paneIndex} = this.context;
    const layerStates = (state.layers.at(paneIndex) ?? []).filter(({layerId, visible, opacity}) => visible && opacity > 0 && (state.showsBoundaries || !isBoundaryId(layerId)));
    const visibleLayers: VisibleLayer[] = [];
    for (const {layerId, opacity} of layerStates.sort((first, second) => first.order - second.order)) {
      const layer = this.layerPool.getLayer(layerId, findSourcePaneIndex(layerId, paneIndex, step, state.overlayKeys));
      if (layer instanceof PictureLayer) layer.show(step?.panes.at(paneIndex)?.pictures[layerId] ?? null);
      if (layer instanceof OverlayLayer) layer.show(step, state, paneIndex);
      if (layer) visibleLayers.push({layer, opacity});
    }
    if (!areLayersEqual(visibleLayers, this.visibleLayers)) this.canvas.invalidate();
    this.visibleLayers = visibleLayers;
  }
}
