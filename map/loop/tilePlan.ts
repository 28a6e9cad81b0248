import type {Step} from '@skyperch/map/loop/steps';
import type {MapState} from '@skyperch/map/messages/state';
import type {VisiblePicture} from '@skyperch/map/pictures/BitmapCache';
import {getTileUrls, selectLevel, type Viewport} from '@skyperch/map/pictures/tileRegions';

export type Quality = Pick<MapState, 'levelCap' | 'wholeView'>;

function getVisibleFrames(steps: Step[], viewports: Viewport[]): VisiblePicture[] {
  return steps.flatMap(({panes}) => panes.slice(0, viewports.length).flatMap(({frame}, pane) => (frame ? [{picture: frame, viewport: viewports[pane]}] : [])));
}

/** The steps' frames and then their picture layers, each with the viewport of its pane. */
export function getVisiblePictures(steps: Step[], viewports: Viewport[]): VisiblePicture[] {
  const layers = steps.flatMap(({panes}) =>
    panes.slice(0, viewports.length).flatMap(({pictures}, pane) => Object.values(pictures).map(picture => ({picture, viewport: viewports[pane]}))),
  );
  return [...getVisibleFrames(steps, viewports), ...layers];
}

/** The tiles to load, in order: the newest and the wanted frame, every picture at its smallest, then every picture as sharp as the screen. */
export function planTiles(steps: Step[], target: Step | undefined, viewports: Viewport[], {levelCap, wholeView}: Quality): {urgent: string[]; rest: string[]} {
  const first = target ? [target, ...steps.slice(-1)] : [];
  const pictures = [...getVisiblePictures(first, viewports), ...getVisiblePictures([...steps].reverse(), viewports)];
  const smallest = pictures.flatMap(({picture}) => getTileUrls(picture, 0));
  const sharp = pictures.flatMap(({picture, viewport}) => getTileUrls(picture, selectLevel(picture, viewport, levelCap), wholeView ? picture.extent : viewport.extent));
  return {urgent: getVisibleFrames(first, viewports).flatMap(({picture}) => getTileUrls(picture, 0)), rest: [...smallest, ...sharp]};
}
