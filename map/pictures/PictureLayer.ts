import type {TiledPicture} from '@skyperch/domain/frames';
import {createContext} from '@skyperch/map/canvas';
import type {BitmapCache, DecodedPicture, GeoreferencedBitmap} from '@skyperch/map/pictures/BitmapCache';
import type {Viewport} from '@skyperch/map/pictures/tileRegions';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Coordinate} from 'ol/coordinate.js';
import {containsExtent, createEmpty, extend, getBottomRight, getIntersection, getTopLeft} from 'ol/extent.js';
import Layer from 'ol/layer/Layer.js';
import type {FrameState} from 'ol/Map.js';

/** Imagery gains nothing that the eye can see from more pixels to the point than this. */
export const MAX_PICTURE_PIXEL_RATIO = 2;

function toPixel([x, y]: Coordinate, {extent, resolution}: Viewport): [number, number] {
  return [(x - extent[0]) / resolution, (extent[3] - y) / resolution];
}

/** Draws one tiled picture, such as a frame or radar. It has its own canvas, so a playing loop redraws no lines or labels. */
export class PictureLayer {
  readonly layer: Layer = new Layer({render: frameState => this.render(frameState)});
  private readonly context = createContext(1, 1);
  private viewport?: Viewport;
  private picture: TiledPicture | null = null;
  private painted?: DecodedPicture;

  constructor(
    private readonly bitmaps: BitmapCache,
    private readonly projection: MapProjection,
  ) {
    this.canvas.className = 'picture';
  }

  get canvas(): HTMLCanvasElement {
    return this.context.canvas;
  }

  show(picture: TiledPicture | null): void {
    this.picture = picture;
    if (this.viewport && this.decoded() !== this.painted) this.paint(this.viewport);
  }

  private decoded(): DecodedPicture | undefined {
    return this.picture ? this.bitmaps.get(this.picture) : undefined;
  }

  private render({size, pixelRatio, extent, viewState}: FrameState): HTMLElement {
    const ratio = Math.min(pixelRatio, MAX_PICTURE_PIXEL_RATIO);
    const [width, height] = size.map(points => Math.round(points * ratio));
    if (this.canvas.width !== width || this.canvas.height !== height) Object.assign(this.canvas, {width, height});
    this.canvas.style.opacity = `${this.layer.getOpacity()}`;
    this.viewport = {extent: extent ?? createEmpty(), resolution: viewState.resolution / ratio};
    this.paint(this.viewport);
    return this.canvas;
  }

  private paint(viewport: Viewport): void {
    this.context.clearRect(0, 0, this.canvas.width, this.canvas.height);
    this.painted = this.decoded();
    if (!this.picture || !this.painted) return;

    const {base, sharp} = this.painted;
    const sharpExtent = sharp.reduce((union, {extent}) => extend(union, extent), createEmpty());
    const isCovered = containsExtent(sharpExtent, getIntersection(viewport.extent, this.picture.extent));
    if (!isCovered) for (const region of base) this.draw(region, viewport, false);
    for (const region of sharp) this.draw(region, viewport, !isCovered);
    this.eraseBeyondHorizon(viewport);
  }

  private draw({bitmap, extent}: GeoreferencedBitmap, viewport: Viewport, clearsFirst: boolean): void {
    // Edges on whole pixels leave no hairline between tiles.
    const [left, top] = toPixel(getTopLeft(extent), viewport).map(Math.round);
    const [right, bottom] = toPixel(getBottomRight(extent), viewport).map(Math.round);
    if (clearsFirst) this.context.clearRect(left, top, right - left, bottom - top);
    this.context.drawImage(bitmap, left, top, right - left, bottom - top);
  }

  private eraseBeyondHorizon(viewport: Viewport): void {
    const {context, canvas} = this;
    context.beginPath();
    for (const point of this.projection.horizon) context.lineTo(...toPixel(point, viewport));
    context.rect(0, 0, canvas.width, canvas.height);
    context.globalCompositeOperation = 'destination-out';
    context.fill('evenodd');
    context.globalCompositeOperation = 'source-over';
  }
}
