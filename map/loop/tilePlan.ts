import type {Step} from '@skyperch/map/loop/steps';
import type {MapState} from '@skyperch/map/messages/state';
import type {VisiblePicture} from '@skyperch/map/pictures/BitmapCache';
import {getTileUrls, selectLevel, type Viewport} from '@skyperch/map/pictures/tileRegions';

type Quality = Pick<MapState, 'levelCap' | 'wholeView'>;

/** Bounds the memory of encoded tiles. It fits 100 full-disk frames at full size. */
const MAX_LOOP_PIXELS = 750_000_000;

function getVisibleFrames(steps: Step[], viewports: Viewport[]): VisiblePicture[] {
  return steps.flatMap(({panes}) => panes.slice(0, viewports.length).flatMap(({frame}, pane) => (frame ? [{picture: frame, viewport: viewports[pane]}] : [])));
}

function getVisibleLayerPictures(steps: Step[], viewports: Viewport[]): VisiblePicture[] {
  return steps.flatMap(({panes}) => panes.slice(0, viewports.length).flatMap(({pictures}, pane) => Object.values(pictures).map(picture => ({picture, viewport: viewports[pane]}))));
}

/** Returns the frames of `steps`, then their picture layers, each with the viewport of its pane. */
export function getVisiblePictures(steps: Step[], viewports: Viewport[]): VisiblePicture[] {
  return [...getVisibleFrames(steps, viewports), ...getVisibleLayerPictures(steps, viewports)];
}

function getDetailTiles({picture, viewport}: VisiblePicture, {levelCap, wholeView}: Quality): {urls: string[]; levelIndex: number; pixelCount: number} {
  const levelIndex = selectLevel(picture, viewport, levelCap);
  const urls = getTileUrls(picture, levelIndex, wholeView ? picture.extent : viewport.extent);
  const {width, height, columns, rows} = picture.levels[levelIndex];
  return {urls, levelIndex, pixelCount: (urls.length * width * height) / (columns * rows)};
}

/** Lowers the level until the tiles of all `pictures` fit in MAX_LOOP_PIXELS. */
function getBoundedDetailUrls(pictures: VisiblePicture[], quality: Quality): string[] {
  const tiles = pictures.map(picture => getDetailTiles(picture, quality));
  const highestLevel = Math.max(0, ...tiles.map(({levelIndex}) => levelIndex));
  const totalPixels = tiles.reduce((sum, {pixelCount}) => sum + pixelCount, 0);
  if (totalPixels > MAX_LOOP_PIXELS && highestLevel > 0) return getBoundedDetailUrls(pictures, {...quality, levelCap: highestLevel - 1});
  return tiles.flatMap(({urls}) => urls);
}

function getBaseUrls(pictures: VisiblePicture[]): string[] {
  return pictures.flatMap(({picture}) => getTileUrls(picture, 0));
}

/** Orders the tiles: level 0 of every picture, then the level that the screen needs. In each, `target` comes first, then newest to oldest. */
export function planTiles(steps: Step[], target: Step | undefined, viewports: Viewport[], quality: Quality): {urgent: string[]; rest: string[]} {
  const prioritySteps = target ? [target, ...steps.slice(-1)] : [];
  const priorityPictures = getVisiblePictures(prioritySteps, viewports);
  const newestFirst = [...steps].reverse();
  const frames = getVisibleFrames(newestFirst, viewports);
  const layerPictures = getVisibleLayerPictures(newestFirst, viewports);
  const pictureGroups = [priorityPictures, frames, layerPictures];
  return {
    urgent: getBaseUrls(getVisibleFrames(prioritySteps, viewports)),
    rest: [...new Set([...pictureGroups.flatMap(getBaseUrls), ...pictureGroups.flatMap(pictures => getBoundedDetailUrls(pictures, quality))])],
  };
}
