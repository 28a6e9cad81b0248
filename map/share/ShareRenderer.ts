import type {PixelBox} from '@skyperch/domain/frames';
import {fitExtent} from '@skyperch/map/camera/viewState';
import {createContext} from '@skyperch/map/canvas';
import type {Step} from '@skyperch/map/loop/steps';
import {getVisiblePictures} from '@skyperch/map/loop/tilePlan';
import type {ShareOptions} from '@skyperch/map/messages/share';
import type {MapState} from '@skyperch/map/messages/state';
import type {Pane} from '@skyperch/map/panes/Pane';
import {PaneGrid} from '@skyperch/map/panes/PaneGrid';
import {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import type {TileStore} from '@skyperch/map/pictures/TileStore';
import {CAPTION_POINTS, drawCaption, drawPaneName} from '@skyperch/map/share/caption';
import {getShareScale, roundToEven} from '@skyperch/map/share/size';
import {COLORS, DIVIDER_WIDTH} from '@skyperch/map/theme';

export interface ShareSource {
  paneGrid: PaneGrid;
  tiles: TileStore;
  state: MapState;
}

/** An unseen copy of the screen in which share frames are drawn, while the loop plays on and the map stays free to move. */
export class ShareRenderer {
  readonly size: {width: number; height: number};
  readonly paneGrid: PaneGrid;
  private readonly container = document.createElement('div');
  private readonly bitmaps: BitmapCache;
  private readonly context: CanvasRenderingContext2D;
  private readonly state: MapState;
  private readonly scale: number;
  private readonly captionHeight: number;

  constructor(
    {paneGrid, tiles, state}: ShareSource,
    private readonly options: ShareOptions,
    steps: Step[],
  ) {
    const {width, height} = paneGrid.layout;
    this.scale = getShareScale(options.format, width * height, steps.length);
    this.captionHeight = options.caption ? roundToEven(CAPTION_POINTS * Math.max(this.scale, 1)) : 0;
    this.size = {width: roundToEven(width * this.scale), height: roundToEven(height * this.scale) + this.captionHeight};
    this.context = createContext(this.size.width, this.size.height, {willReadFrequently: true});
    // The device's position is never part of a share.
    this.state = {...state, drawings: options.withDrawings ? state.drawings : [], markers: state.markers.filter(({kind}) => kind !== 'location')};

    this.container.style.visibility = 'hidden';
    document.body.append(this.container);
    this.bitmaps = new BitmapCache(tiles, 0);
    this.paneGrid = new PaneGrid(this.container, {...paneGrid.layout, pixelRatio: this.scale}, this.bitmaps);
    // A video's crop goes to the server, so it must not give away a center that is the user's location.
    const wholePicture = options.format === 'mp4' && state.wholeView && steps.at(-1)?.panes[0].frame;
    this.paneGrid.setViewState(wholePicture ? fitExtent(wholePicture.extent, this.paneGrid.panes[0].contentSize) : paneGrid.panes[0].viewState);
  }

  /** In the share's pixels. */
  getPaneBox({box}: Pane): PixelBox {
    const [left, top, right, bottom] = [box.left, box.top, box.left + box.width, box.top + box.height].map(points => roundToEven(points * this.scale));
    return {left, top, width: right - left, height: bottom - top};
  }

  caption({scanTime}: Step): HTMLCanvasElement | null {
    const {caption} = this.options;
    return caption && drawCaption(caption.title, caption.times[scanTime] ?? scanTime, this.size.width, this.captionHeight);
  }

  /** The whole frame. The next call draws over it. */
  async drawFrame(step: Step): Promise<CanvasRenderingContext2D> {
    await this.draw(step, 'source-over');
    const caption = this.caption(step);
    if (caption) this.context.drawImage(caption, 0, this.size.height - caption.height);
    return this.context;
  }

  /** The frame with no caption, and a hole where its imagery shows. */
  async drawOverlay(step: Step): Promise<CanvasRenderingContext2D> {
    await this.draw(step, 'destination-out');
    return this.context;
  }

  close(): void {
    this.paneGrid.clear();
    this.bitmaps.retainOnly([]);
    this.container.remove();
  }

  private async draw(step: Step, imageryOperation: GlobalCompositeOperation): Promise<void> {
    await Promise.all(this.bitmaps.prepare(getVisiblePictures([step], this.paneGrid.getViewports())));
    this.paneGrid.show(step, this.state);
    this.context.clearRect(0, 0, this.size.width, this.size.height);
    for (const pane of this.paneGrid.panes) this.drawPane(pane, imageryOperation);
  }

  private drawPane(pane: Pane, imageryOperation: GlobalCompositeOperation): void {
    const {context, scale} = this;
    const box = this.getPaneBox(pane);
    pane.map.renderSync();
    context.save();
    for (const canvas of pane.element.querySelectorAll('canvas')) {
      context.globalAlpha = Number(canvas.style.opacity || 1);
      context.globalCompositeOperation = canvas === pane.imagery.canvas ? imageryOperation : 'source-over';
      context.drawImage(canvas, box.left, box.top, box.width, box.height);
    }
    context.restore();

    context.fillStyle = COLORS.page;
    context.fillRect(box.left, box.top, -DIVIDER_WIDTH * scale, box.height);
    context.fillRect(box.left, box.top, box.width, -DIVIDER_WIDTH * scale);
    const name = this.options.paneNames?.[pane.context.index];
    if (name) drawPaneName(context, name, box, Math.max(scale, 1));
  }
}
