import {tileBox, type Level, type PixelBox, type TiledPicture} from '@skyperch/domain/frames';
import {getHeight, getWidth, type Extent} from 'ol/extent.js';

/** A pane's visible extent, and its resolution in map units per canvas pixel. */
export interface Viewport {
  extent: Extent;
  resolution: number;
}

/** The part of a tile to decode. */
export interface TileRegion {
  url: string;
  /** In the tile's own pixels. */
  crop: PixelBox;
  /** The size to decode the crop at. */
  width: number;
  height: number;
  extent: Extent;
}

// A level is upscaled by up to this factor before the next, with four times the bytes, is loaded.
const MAX_UPSCALE_FACTOR = 1.25;
// Crops are quantized, so that a small pan needs no new decode.
const CROP_STEP = 128;

export function selectLevel({levels, extent}: TiledPicture, {resolution}: Viewport, levelCap: number | null): number {
  const sharpEnough = levels.findIndex(({width}) => width * MAX_UPSCALE_FACTOR >= getWidth(extent) / resolution);
  return Math.min(sharpEnough < 0 ? levels.length - 1 : sharpEnough, levelCap ?? Infinity);
}

function isSingleTile({columns, rows}: Level): boolean {
  return columns * rows === 1;
}

function getVisiblePixels({extent}: TiledPicture, level: Level, [west, south, east, north]: Extent): PixelBox {
  const stepsPerUnitX = level.width / getWidth(extent) / CROP_STEP;
  const stepsPerUnitY = level.height / getHeight(extent) / CROP_STEP;
  const left = Math.floor((west - extent[0]) * stepsPerUnitX) * CROP_STEP;
  const top = Math.floor((extent[3] - north) * stepsPerUnitY) * CROP_STEP;
  return {left, top, width: Math.ceil((east - extent[0]) * stepsPerUnitX) * CROP_STEP - left, height: Math.ceil((extent[3] - south) * stepsPerUnitY) * CROP_STEP - top};
}

function intersectBoxes(first: PixelBox, second: PixelBox): PixelBox {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  return {left, top, width: Math.min(first.left + first.width, second.left + second.width) - left, height: Math.min(first.top + first.height, second.top + second.height) - top};
}

function getBoxExtent({extent}: TiledPicture, level: Level, {left, top, width, height}: PixelBox): Extent {
  const pixelWidth = getWidth(extent) / level.width;
  const pixelHeight = getHeight(extent) / level.height;
  return [extent[0] + left * pixelWidth, extent[3] - (top + height) * pixelHeight, extent[0] + (left + width) * pixelWidth, extent[3] - top * pixelHeight];
}

/** Returns the regions of a level that intersect `viewport`, halved in size while they exceed twice its resolution. */
function getRegions(picture: TiledPicture, levelIndex: number, viewport: Viewport): TileRegion[] {
  const level = picture.levels[levelIndex];
  // A decoder reads the whole file anyway, so a single-tile level is not cropped and stays valid through any pan.
  const visible = getVisiblePixels(picture, level, isSingleTile(level) ? picture.extent : viewport.extent);
  const scale = Math.min(1, 2 ** Math.ceil(Math.log2(getWidth(picture.extent) / viewport.resolution / level.width)));
  const regions: TileRegion[] = [];
  for (let row = 0; row < level.rows; row++) {
    for (let column = 0; column < level.columns; column++) {
      const tile = tileBox(level, column, row);
      const part = intersectBoxes(tile, visible);
      if (part.width <= 0 || part.height <= 0) continue;
      regions.push({
        url: picture.tileUrlTemplate.replace('{z}', `${levelIndex}`).replace('{x}', `${column}`).replace('{y}', `${row}`),
        crop: {...part, left: part.left - tile.left, top: part.top - tile.top},
        width: Math.ceil(part.width * scale),
        height: Math.ceil(part.height * scale),
        extent: getBoxExtent(picture, level, part),
      });
    }
  }
  return regions;
}

/** Returns the URLs of the level's tiles that intersect `extent`. */
export function getTileUrls(picture: TiledPicture, levelIndex: number, extent: Extent = picture.extent): string[] {
  return getRegions(picture, levelIndex, {extent, resolution: 1}).map(({url}) => url);
}

/** `base` is the whole of level 0. It is drawn wherever `detail` does not cover the viewport, and is empty if `detail` is a whole level. */
export interface RegionSelection<Part = TileRegion> {
  base: Part[];
  detail: Part[];
}

/** Selects the fully loaded level nearest to the target level, preferring higher ones. */
export function selectRegions(picture: TiledPicture, viewport: Viewport, isLoaded: (url: string) => boolean): RegionSelection {
  const base = getRegions(picture, 0, {...viewport, extent: picture.extent});
  const targetLevel = selectLevel(picture, viewport, null);
  if (targetLevel === 0) return {base, detail: []};

  const indexes = [...picture.levels.keys()];
  for (const index of [...indexes.slice(targetLevel), ...indexes.slice(1, targetLevel).reverse()]) {
    const detail = getRegions(picture, index, viewport);
    if (detail.every(({url}) => isLoaded(url))) return {base: isSingleTile(picture.levels[index]) ? [] : base, detail};
  }
  return {base, detail: []};
}

export function getDecodedBytes({base, detail}: RegionSelection): number {
  return [...base, ...detail].reduce((sum, {width, height}) => sum + width * height * 4, 0);
}
