import {ApiError} from '@skyperch/domain/errors';
import {tileBox, type PixelBox} from '@skyperch/domain/frames';
import type {SourceImage, VideoPane} from '@skyperch/domain/videoExport';
import type {PositionedRaster} from '@skyperch/server/export/raster';
import sharp from 'sharp';

export type ReadTile = (image: SourceImage, tileIndex: {z: number; x: number; y: number}) => Promise<Uint8Array>;

/** A level is upscaled by up to this factor before the next level, which has four times the pixels, is used. */
const TOLERATED_UPSCALE = 1.25;
const MAX_UPSCALE = 1000;

/** An interval of pixels along one axis. */
interface Span {
  start: number;
  length: number;
}

/** How one axis of a tile maps to the pane: cut `source`, resize it to `scaledLength`, cut `visible`, and put that at `paneOffset`. */
interface AxisMapping {
  source: Span;
  scaledLength: number;
  visible: Span;
  paneOffset: number;
}

/** The bounds of the whole image in fractional pane pixels. They may reach outside the pane. */
function getImageBounds({extent: [minX, minY, maxX, maxY]}: SourceImage, {box, extent}: VideoPane): PixelBox {
  const scaleX = box.width / (extent[2] - extent[0]);
  const scaleY = box.height / (extent[3] - extent[1]);
  return {left: (minX - extent[0]) * scaleX, top: (extent[3] - maxY) * scaleY, width: (maxX - minX) * scaleX, height: (maxY - minY) * scaleY};
}

/**
 * Returns null when the tile is outside the pane. `tileOffset` is in pane pixels, and `scale` is pane pixels per tile pixel.
 * Cutting again after the resize keeps magnified imagery aligned with the overlay to within one pane pixel.
 */
function mapAxis(tileOffset: number, tileLength: number, scale: number, paneLength: number): AxisMapping | null {
  const sourceStart = Math.max(Math.floor(-tileOffset / scale), 0);
  const sourceEnd = Math.min(Math.ceil((paneLength - tileOffset) / scale), tileLength);
  const scaledStart = Math.round(tileOffset + sourceStart * scale);
  const scaledEnd = Math.round(tileOffset + sourceEnd * scale);
  const paneOffset = Math.max(scaledStart, 0);
  const visibleLength = Math.min(scaledEnd, paneLength) - paneOffset;
  if (visibleLength <= 0) return null;
  return {
    source: {start: sourceStart, length: sourceEnd - sourceStart},
    scaledLength: scaledEnd - scaledStart,
    visible: {start: paneOffset - scaledStart, length: visibleLength},
    paneOffset,
  };
}

function toPixelBox(horizontal: Span, vertical: Span): PixelBox {
  return {left: horizontal.start, top: vertical.start, width: horizontal.length, height: vertical.length};
}

async function resampleTile(encodedTile: Uint8Array, expectedSize: PixelBox, horizontal: AxisMapping, vertical: AxisMapping): Promise<Buffer> {
  const tile = sharp(encodedTile);
  const {width, height} = await tile.metadata();
  if (width !== expectedSize.width || height !== expectedSize.height) throw new ApiError('invalid_request', 'levels: expected the value from GET /frames');
  return tile
    .extract(toPixelBox(horizontal.source, vertical.source))
    .resize(horizontal.scaledLength, vertical.scaledLength, {fit: 'fill', kernel: 'linear'})
    .extract(toPixelBox(horizontal.visible, vertical.visible))
    .ensureAlpha()
    .raw()
    .toBuffer();
}

/** Returns the visible part of each tile of `image`, positioned in video pixels. */
export async function renderPaneImagery(image: SourceImage, pane: VideoPane, readTile: ReadTile): Promise<PositionedRaster[]> {
  const bounds = getImageBounds(image, pane);
  const sufficientIndex = image.levels.findIndex(level => level.width * TOLERATED_UPSCALE >= bounds.width);
  const levelIndex = sufficientIndex === -1 ? image.levels.length - 1 : sufficientIndex;
  const level = image.levels[levelIndex];
  const scaleX = bounds.width / level.width;
  const scaleY = bounds.height / level.height;
  if (Math.max(scaleX, scaleY) > MAX_UPSCALE) throw new ApiError('invalid_request', `layout.panes: extent magnifies the imagery more than ${MAX_UPSCALE} times`);

  const rasters: PositionedRaster[] = [];
  for (let y = 0; y < level.rows; y++) {
    for (let x = 0; x < level.columns; x++) {
      const tile = tileBox(level, x, y);
      const horizontal = mapAxis(bounds.left + tile.left * scaleX, tile.width, scaleX, pane.box.width);
      const vertical = mapAxis(bounds.top + tile.top * scaleY, tile.height, scaleY, pane.box.height);
      if (!horizontal || !vertical) continue;
      rasters.push({
        left: pane.box.left + horizontal.paneOffset,
        top: pane.box.top + vertical.paneOffset,
        width: horizontal.visible.length,
        height: vertical.visible.length,
        pixels: await resampleTile(await readTile(image, {z: levelIndex, x, y}), tile, horizontal, vertical),
      });
    }
  }
  return rasters;
}
