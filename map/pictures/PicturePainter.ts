import type {TiledPicture} from '@skyperch/domain/frames';
import type {GridContext} from '@skyperch/map/panes/paneContext';
import type {DecodedPicture, GeoreferencedBitmap} from '@skyperch/map/pictures/BitmapCache';
import {isInsideHorizon} from '@skyperch/map/projection/geometry';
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

/** Paints one tiled picture, such as a frame or a radar mosaic. */
export class PicturePainter {
  private picture: TiledPicture | null = null;
  private lastDecodedPicture?: DecodedPicture;

  constructor(private readonly grid: GridContext) {}

  /** Returns true if the pixels to paint have changed since the previous call. */
  setPicture(picture: TiledPicture | null): boolean {
    const previous = this.lastDecodedPicture;
    this.picture = picture;
    this.lastDecodedPicture = this.getDecodedPicture();
    return this.lastDecodedPicture !== previous;
  }

  isDecoded(): boolean {
    return this.getDecodedPicture() !== undefined;
  }

  coversExtent(extent: Extent): boolean {
    return this.picture !== null && this.isDecoded() && containsExtent(this.picture.extent, extent) && isInsideHorizon(extent, this.grid.projection);
  }

  paint(surface: Surface): void {
    const decodedPicture = this.getDecodedPicture();
    if (!this.picture || !decodedPicture) return;

    const {projection} = this.grid;
    const visibleExtent = getIntersection(surface.extent, this.picture.extent);
    if (!isInsideHorizon(visibleExtent, projection)) surface.context.clip(createPolylinePath(projection.horizon.map(coordinate => surface.toPixel(coordinate))));

    const {base, detail} = decodedPicture;
    const detailExtent = detail.reduce((union, {extent}) => extend(union, extent), createEmpty());
    if (base.length > 0 && !containsExtent(detailExtent, visibleExtent)) {
      drawBitmaps(surface, base);
      // The base level must not show through the transparent parts of the detail level.
      if (detail.length > 0) surface.context.clearRect(...toRectangle(surface, detailExtent));
    }
    drawBitmaps(surface, detail);
  }

  private getDecodedPicture(): DecodedPicture | undefined {
    return this.picture ? this.grid.bitmaps.get(this.picture) : undefined;
  }
}
