import type {Frame} from '@skyperch/domain/frames';
import type {Bbox, LatLon} from '@skyperch/domain/geo/coordinates';
import {findView} from '@skyperch/domain/views/catalog';
import {fitExtent, toCameraPosition, toViewState, type CameraPosition, type ViewState} from '@skyperch/map/camera/viewState';
import type {PaneGrid} from '@skyperch/map/panes/PaneGrid';
import {projectBox} from '@skyperch/map/projection/geometry';
import {equals} from 'ol/coordinate.js';
import {boundingExtent} from 'ol/extent.js';

const IDLE_DELAY = 150;
const ANIMATION_DURATION = 400;
/** The minimum distance in points between a revealed position and the top padding. */
const REVEAL_MARGIN = 24;
const SECTOR_MOVE_METERS = 5000;

/** The last requested fit or position. It is resolved again for each projection and page size. */
type CameraTarget = {bbox: Bbox | null} | CameraPosition;

interface CameraListener {
  /** The camera has not moved for IDLE_DELAY. A gesture may still be active. */
  onIdle: () => void;
  onMoveEnd: (position: CameraPosition, byUser: boolean) => void;
}

export class Camera {
  private target: CameraTarget = {bbox: null};
  private newest?: Frame;
  private movedBy: 'none' | 'app' | 'user' = 'none';
  private animationCount = 0;
  private idleTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly paneGrid: PaneGrid,
    private readonly listener: CameraListener,
  ) {}

  fit(bbox: Bbox | null): void {
    this.target = {bbox};
    this.movedBy = 'app';
    this.applyTarget();
  }

  moveTo(center: LatLon, zoom: number = this.getPosition().zoom, isAnimated: boolean = false): void {
    this.target = {center, zoom};
    this.movedBy = 'app';
    if (!isAnimated || matchMedia('(prefers-reduced-motion: reduce)').matches) return this.applyTarget();
    this.animationCount++;
    this.paneGrid.panes[0].view.animate({...this.getViewState(), duration: ANIMATION_DURATION}, () => this.animationCount--);
  }

  reveal(paneIndex: number, position: LatLon, maxY: number): void {
    const pane = this.paneGrid.panes.at(paneIndex);
    const pixel = pane?.toPixel(position);
    if (!pane || !pixel) return;
    const offsetY = pixel[1] - Math.max(maxY - pane.box.top, pane.padding.top + REVEAL_MARGIN);
    if (offsetY <= 0) return;
    const {center, resolution} = pane.viewState;
    const target = toCameraPosition({center: [center[0], center[1] - offsetY * resolution], resolution}, this.paneGrid.projection);
    this.moveTo(target.center, target.zoom, true);
  }

  /** Centers on a tracked position at the current resolution. It does nothing during a gesture. */
  centerOn(position: LatLon): void {
    const {projection, panes} = this.paneGrid;
    const center = projection.project(position);
    if (!center || this.paneGrid.isMoving() || equals(center, panes[0].viewState.center)) return;
    this.paneGrid.setViewState({...panes[0].viewState, center});
    this.target = this.getPosition();
    this.movedBy = 'app';
    this.restartIdleTimer();
  }

  /** Reapplies the target when the extent changes, and fits a mesoscale sector that has moved. */
  setNewestFrame(newest: Frame): void {
    const last = this.newest;
    this.newest = newest;
    const hasMoved = !last || newest.extent.some((edge, index) => Math.abs(edge - last.extent[index]) > SECTOR_MOVE_METERS);
    if (!hasMoved) return;
    const isSameSector = newest.satellite === last?.satellite && newest.viewId === last.viewId && findView(newest.viewId)?.grid.kind === 'meso';
    if (isSameSector) this.fit(null);
    else if (!this.isMovedByUser()) this.applyTarget();
  }

  /** True during a gesture and during the animation that follows it. */
  isMovedByUser(): boolean {
    return this.animationCount === 0 && this.paneGrid.isMoving();
  }

  applyTarget(): void {
    this.paneGrid.setViewState(this.getViewState());
    this.restartIdleTimer();
  }

  /** Call whenever a gesture or an animation moves the panes. */
  handleMove(): void {
    if (this.animationCount === 0) {
      this.target = this.getPosition();
      this.movedBy = 'user';
    }
    this.restartIdleTimer();
  }

  private getPosition(): CameraPosition {
    return toCameraPosition(this.paneGrid.panes[0].viewState, this.paneGrid.projection);
  }

  private getViewState(): ViewState {
    const {projection, panes} = this.paneGrid;
    const wholePicture = fitExtent(this.newest?.extent ?? boundingExtent(projection.horizon), panes[0].contentSize);
    if ('center' in this.target) return toViewState(this.target, projection) ?? wholePicture;
    return this.target.bbox ? fitExtent(boundingExtent(projectBox(this.target.bbox, projection)), panes[0].contentSize) : wholePicture;
  }

  private restartIdleTimer(): void {
    clearTimeout(this.idleTimer);
    this.idleTimer = setTimeout(() => {
      this.listener.onIdle();
      if (this.paneGrid.isMoving()) this.restartIdleTimer();
      else if (this.movedBy !== 'none') this.listener.onMoveEnd(this.getPosition(), this.movedBy === 'user');
    }, IDLE_DELAY);
  }
}
