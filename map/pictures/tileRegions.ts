import {tileBox, type Level, type PixelBox, type TiledPicture} from '@skyperch/domain/frames';
import {getHeight, getWidth, type Extent} from 'ol/extent.js';

/** What a pane shows: an extent of the map, and the map units that one of its pixels spans. */
export interface Viewport {
  extent: Extent;
  resolution: number;
}

/** The part of a tile that is worth decoding. */
export interface TileRegion {
  url: string;
  /** In the tile's own pixels. */
  crop: PixelBox;
  /** The size to decode the crop at. */
  width: number;
  height: number;
  extent: Extent;
}

// A level may be stretched this much before the next, at four times the bytes, is worth loading.
const MAX_UPSCALE_FACTOR = 1.25;
// Crops and scales move in steps, so that a small pan or zoom decodes nothing again.
const CROP_STEP = 128;
const SCALE_STEP = 1 / 8;

export function selectLevel({levels, extent}: TiledPicture, {resolution}: Viewport, levelCap: number | null): number {
  const sharpEnough = levels.findIndex(({width}) => width * MAX_UPSCALE_FACTOR >= getWidth(extent) / resolution);
  return Math.min(sharpEnough < 0 ? levels.length - 1 : sharpEnough, levelCap ?? Infinity);
}

function getVisiblePixels({extent}: TiledPicture, level: Level, [west, south, east, north]: Extent): PixelBox {
  const stepsAcross = level.width / getWidth(extent) / CROP_STEP;
  const stepsDown = level.height / getHeight(extent) / CROP_STEP;
  const left = Math.floor((west - extent[0]) * stepsAcross) * CROP_STEP;
  const top = Math.floor((extent[3] - north) * stepsDown) * CROP_STEP;
  return {left, top, width: Math.ceil((east - extent[0]) * stepsAcross) * CROP_STEP - left, height: Math.ceil((extent[3] - south) * stepsDown) * CROP_STEP - top};
}

function intersectBoxes(first: PixelBox, second: PixelBox): PixelBox {
  const left = Math.max(first.left, second.left);
  const top = Math.max(first.top, second.top);
  return {left, top, width: Math.min(first.left + first.width, second.left + second.width) - left, height: Math.min(first.top + first.height, second.top + second.height) - top};
}

function getBoxExtent({extent}: TiledPicture, level: Level, {left, top, width, height}: PixelBox): Extent {
  const across = getWidth(extent) / level.width;
  const down = getHeight(extent) / level.height;
  return [extent[0] + left * across, extent[3] - (top + height) * down, extent[0] + (left + width) * across, extent[3] - top * down];
}

/** The regions of one level that lie in viewport, no sharper than the screen. */
function getRegions(picture: TiledPicture, levelIndex: number, viewport: Viewport): TileRegion[] {
  const level = picture.levels[levelIndex];
  const visible = getVisiblePixels(picture, level, viewport.extent);
  const scale = Math.min(1, Math.ceil(getWidth(picture.extent) / viewport.resolution / level.width / SCALE_STEP) * SCALE_STEP);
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

/** The tiles of one level that reach into an extent, which by default is the whole picture. */
export function getTileUrls(picture: TiledPicture, levelIndex: number, extent: Extent = picture.extent): string[] {
  return getRegions(picture, levelIndex, {extent, resolution: 1}).map(({url}) => url);
}

/** `base` is the whole smallest level, which shows wherever a pan outruns the `detail` regions. */
export interface RegionSelection<Part = TileRegion> {
  base: Part[];
  detail: Part[];
}

/** Picks the level nearest to the screen's need whose tiles are all at hand, so that a zoom never falls back to the blurriest. */
export function selectRegions(picture: TiledPicture, viewport: Viewport, isLoaded: (url: string) => boolean): RegionSelection {
  const base = getRegions(picture, 0, {...viewport, extent: picture.extent});
  const targetLevel = selectLevel(picture, viewport, null);
  if (targetLevel === 0) return {base, detail: []};

  const indexes = [...picture.levels.keys()];
  for (const index of [...indexes.slice(targetLevel), ...indexes.slice(1, targetLevel).reverse()]) {
    const detail = getRegions(picture, index, viewport);
    if (detail.every(({url}) => isLoaded(url))) return {base, detail};
  }
  return {base, detail: []};
}

export function getDecodedBytes({base, detail}: RegionSelection): number {
  return [...base, ...detail].reduce((sum, {width, height}) => sum + width * height * 4, 0);
}
