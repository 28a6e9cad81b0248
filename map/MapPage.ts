import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {BoundaryDelay} from '@skyperch/map/boundaries/BoundaryDelay';
import {BoundaryFileStore} from '@skyperch/map/boundaries/BoundaryFileStore';
import type {Send} from '@skyperch/map/bridge';
import {Camera} from '@skyperch/map/camera/Camera';
import type {CameraPosition} from '@skyperch/map/camera/viewState';
import {Loop} from '@skyperch/map/loop/Loop';
import type {Step} from '@skyperch/map/loop/steps';
import type {ToPage} from '@skyperch/map/messages/toPage';
import {OverlayDataset} from '@skyperch/map/overlays/OverlayDataset';
import type {PageState} from '@skyperch/map/pageState';
import {addGestures} from '@skyperch/map/panes/gestures';
import {PaneGrid, type Layout} from '@skyperch/map/panes/PaneGrid';
import {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import {TileStore} from '@skyperch/map/pictures/TileStore';
import {createProjection, type MapProjection} from '@skyperch/map/projection/projection';
import {ShareJobs} from '@skyperch/map/share/ShareJobs';

const MAX_DECODED_BYTES = 80 * 2 ** 20;

const INITIAL_STATE: PageState = {
  satellite: 'east',
  forceMercator: false,
  loops: [[]],
  layers: [],
  pictures: [],
  overlays: new Map(),
  showsBoundaries: false,
  overlayKeys: [],
  selectedFeature: null,
  liveNow: null,
  units: 'imperial',
  cameraTrack: null,
  playing: false,
  fps: 1,
  levelCap: null,
  wholeView: false,
  padding: {top: 0, right: 0, bottom: 0, left: 0},
  drawings: [],
  markers: [],
};

/** Creates the page's components and dispatches the app's messages to them. */
export class MapPage {
  private state = INITIAL_STATE;
  private readonly tiles: TileStore;
  private readonly boundaryFiles: BoundaryFileStore;
  private readonly paneGrid: PaneGrid;
  private readonly camera: Camera;
  private readonly loop: Loop;
  private readonly shares: ShareJobs;
  private readonly boundaryDelay = new BoundaryDelay(() => this.showBoundaries());

  constructor(private readonly send: Send) {
    // The satellite is unknown until the first `state` message, and the page may have no size yet.
    document.body.hidden = true;
    this.tiles = new TileStore(send);
    this.boundaryFiles = new BoundaryFileStore(send);
    const bitmaps = new BitmapCache(this.tiles, MAX_DECODED_BYTES);
    const layout = this.getLayout(createProjection(this.state.satellite));
    this.paneGrid = new PaneGrid(
      document.body,
      layout,
      {bitmaps, boundaryFiles: this.boundaryFiles},
      {onNewPane: pane => addGestures(pane, send), onMove: () => this.camera.handleMove()},
    );
    this.loop = new Loop(
      this.tiles,
      bitmaps,
      {getViewports: () => this.paneGrid.getViewports(), isCameraMoving: () => this.paneGrid.isMoving(), show: step => this.showStep(step)},
      send,
    );
    this.camera = new Camera(this.paneGrid, {onIdle: () => this.handleCameraIdle(), onMoveEnd: (position, byUser) => this.reportCamera(position, byUser)});
    this.shares = new ShareJobs(send);
    window.addEventListener('resize', () => this.arrange(this.paneGrid.projection));
  }

  receive(message: ToPage): void {
    switch (message.type) {
      case 'state':
        return this.update({...this.state, ...message.state});
      case 'setOverlay':
        return this.setOverlay(message.key, message.features);
      case 'moveCamera':
        return this.camera.moveTo(message.center, message.zoom, message.animate);
      case 'fit':
        return this.camera.fit(message.bbox);
      case 'reveal':
        return this.camera.reveal(message.pane, message.position, message.maxY);
      case 'seek':
        return this.loop.seek(message.scanTime);
      case 'tile':
        return this.tiles.receive(message.url, message.data);
      case 'boundaryFile':
        return this.boundaryFiles.receiveFile(message.name, message.text);
      case 'retryRequests':
        this.boundaryFiles.retryFailedFiles();
        return this.tiles.retry();
      case 'unproject':
        return this.send({type: 'unprojected', requestId: message.requestId, positions: this.paneGrid.toPositions(message.points)});
      case 'share':
        return void this.shares.start(message.requestId, message.options, {
          paneGrid: this.paneGrid,
          loop: this.loop,
          tiles: this.tiles,
          boundaryFiles: this.boundaryFiles,
          state: this.state,
        });
      case 'cancelShare':
        return this.shares.cancel(message.requestId);
    }
  }

  private update(state: PageState): void {
    const newest = state.loops[0].at(-1);
    const keepsProjection = !newest && state.satellite === this.state.satellite && state.forceMercator === this.state.forceMercator;
    const projection = keepsProjection ? this.paneGrid.projection : createProjection(newest?.satellite ?? state.satellite, newest, state.forceMercator);
    this.state = state;
    // The displayed frame stays until its replacement is decoded, unless the projection changes.
    if (projection.key !== this.paneGrid.projection.key) this.loop.update({...state, loops: [[]]});
    this.arrange(projection);
    if (newest) this.camera.setNewestFrame(newest);
    this.loop.update(state);
    this.showStep(this.loop.shown);
  }

  private setOverlay(key: string, features: OverlayFeature[] | null): void {
    // A copy, because a share in progress holds the previous state.
    const overlays = new Map(this.state.overlays);
    if (features) overlays.set(key, new OverlayDataset(features));
    else overlays.delete(key);
    this.state = {...this.state, overlays};
    this.showStep(this.loop.shown);
  }

  private showStep(step: Step | undefined): void {
    const trackedPosition = step && this.state.cameraTrack?.[step.scanTime];
    if (trackedPosition) this.camera.centerOn(trackedPosition);
    this.paneGrid.show(step, this.state);
    // `forceMercator` is for maps without imagery, which have no frame to wait for.
    this.boundaryDelay.update(step === undefined && !this.state.forceMercator);
  }

  private showBoundaries(): void {
    this.state = {...this.state, showsBoundaries: true};
    this.showStep(this.loop.shown);
  }

  private getLayout(projection: MapProjection): Layout {
    return {projection, paneCount: this.state.loops.length, width: innerWidth, height: innerHeight, padding: this.state.padding, pixelRatio: devicePixelRatio};
  }

  private arrange(projection: MapProjection): void {
    const layout = this.getLayout(projection);
    // A hidden page has zero size. Keeping the previous size preserves the camera.
    const {width, height} = layout.width * layout.height > 0 ? layout : this.paneGrid.layout;
    // OpenLayers warns about a displayed map that has never had a size.
    document.body.hidden = this.state === INITIAL_STATE || width * height === 0;
    // OpenLayers cancels a zoom or a kinetic pan when the padding changes, so new padding waits for `handleCameraIdle`.
    const {padding} = this.camera.isMovedByUser() ? this.paneGrid.layout : layout;
    if (this.paneGrid.arrange({...layout, width, height, padding})) this.camera.applyTarget();
  }

  private handleCameraIdle(): void {
    this.arrange(this.paneGrid.projection);
    this.loop.updateTilePlan();
  }

  private reportCamera(position: CameraPosition, byUser: boolean): void {
    const visibleMarkers = this.state.markers.filter(marker => 'position' in marker && this.paneGrid.isOnScreen(marker.position)).map(({id}) => id);
    this.send({type: 'cameraMoved', ...position, byUser, visibleMarkers});
  }
}
