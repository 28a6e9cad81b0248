import type {PixelBox} from '@skyperch/domain/frames';
import {roundToEven} from '@skyperch/domain/videoExport';
import type {BoundaryFileStore} from '@skyperch/map/boundaries/BoundaryFileStore';
import {createContext} from '@skyperch/map/canvas';
import type {Step} from '@skyperch/map/loop/steps';
import {getVisiblePictures} from '@skyperch/map/loop/tilePlan';
import type {ShareOptions} from '@skyperch/map/messages/share';
import type {PageState} from '@skyperch/map/pageState';
import type {Pane} from '@skyperch/map/panes/Pane';
import {PaneGrid} from '@skyperch/map/panes/PaneGrid';
import {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import type {TileStore} from '@skyperch/map/pictures/TileStore';
import {Surface} from '@skyperch/map/rendering/Surface';
import {CAPTION_POINTS, drawCaption, drawPaneName} from '@skyperch/map/share/caption';
import {frameVisibleArea, frameWholeView} from '@skyperch/map/share/framing';
import {getShareScale} from '@skyperch/map/share/size';
import {COLORS, DIVIDER_WIDTH} from '@skyperch/map/theme';

export interface ShareSource {
  paneGrid: PaneGrid;
  tiles: TileStore;
  boundaryFiles: BoundaryFileStore;
  state: PageState;
}

/** An unseen copy of the screen in which share frames are drawn, while the loop plays on and the map stays free to move. */
export class ShareRenderer {
  readonly size: {width: number; height: number};
  /** Pixels per point. */
  readonly scale: number;
  readonly paneGrid: PaneGrid;
  private readonly container = document.createElement('div');
  private readonly bitmaps: BitmapCache;
  private readonly boundaryFiles: BoundaryFileStore;
  private readonly context: CanvasRenderingContext2D;
  private readonly state: PageState;
  private readonly captionHeight: number;

  constructor(
    {paneGrid, tiles, boundaryFiles, state}: ShareSource,
    private readonly options: ShareOptions,
    steps: Step[],
  ) {
    // The device's position is never part of a share.
    this.state = {...state, showsBoundaries: true, drawings: options.withDrawings ? state.drawings : [], markers: state.markers.filter(({kind}) => kind !== 'location')};
    const imageryExtent = steps.at(-1)?.panes[0].frame?.extent;
    if (!imageryExtent) throw new Error('No imagery has loaded yet.');
    // A video's crop goes to the server, so it must not reveal a center that is the user's location.
    const hidesCrop = state.wholeView && (options.previewOf ?? options.format) === 'mp4';
    const {layout, viewState} = hidesCrop ? frameWholeView(paneGrid, imageryExtent) : frameVisibleArea(paneGrid, imageryExtent, this.state.drawings);

    const {width, height} = layout;
    this.scale = getShareScale(options, width * height, steps.length);
    const pixelWidth = roundToEven(width * this.scale);
    this.captionHeight = options.caption ? roundToEven(CAPTION_POINTS * Math.max(pixelWidth / width, 1)) : 0;
    this.size = {width: pixelWidth, height: roundToEven(height * this.scale) + this.captionHeight};
    this.context = createContext(this.size.width, this.size.height, {willReadFrequently: true});

    this.container.style.visibility = 'hidden';
    document.body.append(this.container);
    this.bitmaps = new BitmapCache(tiles, 0);
    this.boundaryFiles = boundaryFiles;
    this.paneGrid = new PaneGrid(this.container, {...layout, pixelRatio: this.scale}, {bitmaps: this.bitmaps, boundaryFiles});
    this.paneGrid.setViewState(viewState);
    // `drawPane` merges the layers directly into the share's canvas.
    for (const pane of this.paneGrid.panes) pane.canvas.layer.setVisible(false);
  }

  /** In the share's pixels. */
  getPaneBox({box}: Pane): PixelBox {
    const [left, top, right, bottom] = [box.left, box.top, box.left + box.width, box.top + box.height].map(points => roundToEven(points * this.scale));
    return {left, top, width: right - left, height: bottom - top};
  }

  /** The whole frame. The next call draws over it. */
  drawFrame(step: Step): Promise<CanvasRenderingContext2D> {
    return this.draw(step, 'source-over');
  }

  /** The frame with its imagery replaced by transparent pixels. */
  drawOverlay(step: Step): Promise<CanvasRenderingContext2D> {
    return this.draw(step, 'destination-out');
  }

  close(): void {
    this.paneGrid.clear();
    this.bitmaps.retainOnly([]);
    this.container.remove();
  }

  private async draw(step: Step, imageryOperation: GlobalCompositeOperation): Promise<CanvasRenderingContext2D> {
    await Promise.all(this.bitmaps.prepare(getVisiblePictures([step], this.paneGrid.getViewports())));
    this.paneGrid.show(step, this.state);
    this.drawPanes(imageryOperation);
    // Drawing requests the boundary files that have not loaded yet.
    while (this.boundaryFiles.hasPendingFiles()) {
      await this.boundaryFiles.waitForChange();
      this.drawPanes(imageryOperation);
    }

    const {caption} = this.options;
    if (caption) {
      const captionCanvas = drawCaption(caption.title, caption.times[step.scanTime] ?? step.scanTime, this.size.width, this.captionHeight);
      this.context.drawImage(captionCanvas, 0, this.size.height - this.captionHeight);
    }
    return this.context;
  }

  private drawPanes(imageryOperation: GlobalCompositeOperation): void {
    this.context.fillStyle = COLORS.space;
    this.context.fillRect(0, 0, this.size.width, this.size.height);
    for (const pane of this.paneGrid.panes) this.drawPane(pane, imageryOperation);
  }

  private drawPane(pane: Pane, imageryOperation: GlobalCompositeOperation): void {
    const {context, scale} = this;
    const box = this.getPaneBox(pane);
    context.save();
    context.beginPath();
    context.rect(box.left, box.top, box.width, box.height);
    context.clip();
    // The layers are stretched by up to a pixel, because `box` has even sides.
    context.setTransform(box.width / Math.round(pane.box.width * scale), 0, 0, box.height / Math.round(pane.box.height * scale), box.left, box.top);
    pane.drawLayers(new Surface(context, pane.viewport.extent, pane.viewState.resolution, scale), imageryOperation);
    context.restore();
    pane.map.renderSync();
    for (const annotationCanvas of pane.element.querySelectorAll('canvas')) context.drawImage(annotationCanvas, box.left, box.top, box.width, box.height);

    context.fillStyle = COLORS.page;
    context.fillRect(box.left, box.top, -DIVIDER_WIDTH * scale, box.height);
    context.fillRect(box.left, box.top, box.width, -DIVIDER_WIDTH * scale);
    const name = this.options.paneNames?.[pane.context.index];
    if (name) drawPaneName(context, name, box, Math.max(scale, 1));
  }
}
