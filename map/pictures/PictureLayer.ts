import type {TiledPicture} from '@skyperch/domain/frames';
import type {DecodedPicture, GeoreferencedBitmap} from '@skyperch/map/pictures/BitmapCache';
import {isInsideHorizon} from '@skyperch/map/projection/geometry';
import {CanvasLayer} from '@skyperch/map/rendering/CanvasLayer';
import {createPolylinePath} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {containsExtent, createEmpty, extend, getBottomRight, getIntersection, getTopLeft, type Extent} from 'ol/extent.js';

/** Snaps the edges to device pixels, which prevents seams between tiles. */
function toRectangle(surface: Surface, extent: Extent): [left: number, top: number, width: number, height: number] {
  const snap = (value: number): number => Math.round(value * surface.pixelRatio) / surface.pixelRatio;
  const [left, top] = surface.toPixel(getTopLeft(extent)).map(snap);
  const [right, bottom] = surface.toPixel(getBottomRight(extent)).map(snap);
  return [left, top, right - left, bottom - top];
}

function drawBitmaps(surface: Surface, bitmaps: GeoreferencedBitmap[]): void {
  for (const {bitmap, extent} of bitmaps) surface.context.drawImage(bitmap, ...toRectangle(surface, extent));
}

/** Draws one tiled picture, such as a frame or a radar mosaic. */
export class PictureLayer extends CanvasLayer {
  private picture: TiledPicture | null = null;
  private paintedPicture?: DecodedPicture;

  show(picture: TiledPicture | null): void {
    this.picture = picture;
    if (this.getDecodedPicture() !== this.paintedPicture) this.invalidate();
  }

  protected paint(surface: Surface): void {
    this.paintedPicture = this.getDecodedPicture();
    if (!this.picture || !this.paintedPicture) return;

    const {base, detail} = this.paintedPicture;
    const visibleExtent = getIntersection(surface.extent, this.picture.extent);
    const detailExtent = detail.reduce((union, {extent}) => extend(union, extent), createEmpty());
    if (base.length > 0 && !containsExtent(detailExtent, visibleExtent)) {
      drawBitmaps(surface, base);
      // The base level must not show through the transparent parts of the detail level.
      if (detail.length > 0) surface.context.clearRect(...toRectangle(surface, detailExtent));
    }
    drawBitmaps(surface, detail);
    if (!isInsideHorizon(visibleExtent, this.pane.projection)) this.eraseBeyondHorizon(surface);
  }

  private getDecodedPicture(): DecodedPicture | undefined {
    return this.picture ? this.pane.bitmaps.get(this.picture) : undefined;
  }

  private eraseBeyondHorizon(surface: Surface): void {
    const path = createPolylinePath(this.pane.projection.horizon.map(coordinate => surface.toPixel(coordinate)));
    path.rect(...toRectangle(surface, surface.extent));
    surface.context.globalCompositeOperation = 'destination-out';
    surface.context.fill(path, 'evenodd');
  }
}
