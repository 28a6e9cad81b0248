import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {ViewState} from '@skyperch/map/camera/viewState';
import type {Step} from '@skyperch/map/loop/steps';
import {paneBoxes} from '@skyperch/map/messages/paneBoxes';
import type {Padding} from '@skyperch/map/messages/state';
import type {PageState} from '@skyperch/map/pageState';
import {LayerPool} from '@skyperch/map/panes/LayerPool';
import {Pane} from '@skyperch/map/panes/Pane';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import type {Viewport} from '@skyperch/map/pictures/tileRegions';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {createEmpty, extend} from 'ol/extent.js';
import type {Pixel} from 'ol/pixel.js';

export interface Layout {
  projection: MapProjection;
  paneCount: number;
  width: number;
  height: number;
  padding: Padding;
  pixelRatio: number;
}

interface PaneGridListener {
  onNewPane: (pane: Pane) => void;
  onMove: () => void;
}

function getLayoutKey(layout: Layout): string {
  return JSON.stringify({...layout, projection: layout.projection.key});
}

/** Lays out the panes and keeps their views synchronized. */
export class PaneGrid {
  readonly panes: Pane[] = [];
  private layerPool: LayerPool;
  private isArranging = false;

  constructor(
    private readonly container: HTMLElement,
    public layout: Layout,
    private readonly stores: Pick<GridContext, 'bitmaps' | 'boundaryFiles'>,
    private readonly listener?: PaneGridListener,
  ) {
    this.layerPool = this.createLayerPool(layout.projection);
    this.build();
  }

  get projection(): MapProjection {
    return this.layout.projection;
  }

  isMoving(): boolean {
    return this.panes.some(({view}) => view.getInteracting() || view.getAnimating());
  }

  getViewports(): Viewport[] {
    return this.panes.map(pane => pane.viewport);
  }

  /** Returns true if `layout` differs from the current one. The caller must then set the view state again. */
  arrange(layout: Layout): boolean {
    if (getLayoutKey(layout) === getLayoutKey(this.layout)) return false;
    const keepsProjection = layout.projection.key === this.projection.key;
    if (!keepsProjection) {
      this.clear();
      this.layerPool = this.createLayerPool(layout.projection);
    }
    this.layout = keepsProjection ? {...layout, projection: this.projection} : layout;
    this.build();
    return true;
  }

  setViewState(viewState: ViewState, except?: Pane): void {
    this.isArranging = true;
    for (const pane of this.panes) if (pane !== except) pane.viewState = viewState;
    this.isArranging = false;
  }

  show(step: Step | undefined, state: PageState): void {
    this.layerPool.baseMap.show(state.showsBoundaries);
    for (const pane of this.panes) pane.show(step, state);
    this.layerPool.retainOnly(this.panes.flatMap(pane => pane.layers));
  }

  /** Unprojects all `points` in the pane that contains the first, so that a stroke across a divider stays continuous. */
  toPositions(points: Pixel[]): (LatLon | null)[] {
    const toPanePixel = ({box}: Pane, [x, y]: Pixel): Pixel => [x - box.left, y - box.top];
    const pane = this.panes.find(candidate => points.length > 0 && candidate.containsPixel(toPanePixel(candidate, points[0]))) ?? this.panes[0];
    return points.map(point => pane.toPosition(toPanePixel(pane, point)));
  }

  isOnScreen(position: LatLon): boolean {
    return this.panes.some(pane => {
      const pixel = pane.toPixel(position);
      return pixel && pane.containsPixel(pixel);
    });
  }

  clear(): void {
    this.removePanes(0);
    this.layerPool.dispose();
  }

  private removePanes(startIndex: number): void {
    for (const pane of this.panes.splice(startIndex)) pane.dispose();
  }

  private createLayerPool(projection: MapProjection): LayerPool {
    return new LayerPool({
      projection,
      ...this.stores,
      isCameraMoving: () => this.isMoving(),
      getVisibleExtent: () => this.getViewports().reduce((union, {extent}) => extend(union, extent), createEmpty()),
      invalidatePanes: () => this.panes.forEach(pane => pane.canvas.invalidate()),
    });
  }

  private build(): void {
    const {paneCount, width, height, padding, pixelRatio} = this.layout;
    this.isArranging = true;
    this.removePanes(paneCount);
    for (const [index, box] of paneBoxes(paneCount, {width, height}, padding).entries()) {
      const pane = this.panes.at(index) ?? this.addPane(index);
      pane.map.setPixelRatio(pixelRatio);
      pane.setBox(box, {
        top: box.top === 0 ? padding.top : 0,
        right: box.left + box.width === width ? padding.right : 0,
        bottom: box.top + box.height === height ? padding.bottom : 0,
        left: box.left === 0 ? padding.left : 0,
      });
    }
    this.isArranging = false;
  }

  private addPane(index: number): Pane {
    const pane = new Pane({...this.layerPool.grid, index}, this.layerPool);
    this.panes.push(pane);
    this.container.append(pane.element);
    pane.view.on(['change:center', 'change:resolution'], () => {
      if (this.isArranging) return;
      this.setViewState(pane.viewState, pane);
      this.listener?.onMove();
    });
    // Only the pane that owns a gesture renders by itself when the gesture ends.
    pane.view.on('change', () => this.panes.forEach(({map}) => map.render()));
    this.listener?.onNewPane(pane);
    return pane;
  }
}
