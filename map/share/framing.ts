import type {Drawing} from '@skyperch/domain/drawing';
import {fitExtent, type ViewState} from '@skyperch/map/camera/viewState';
import type {Layout, PaneGrid} from '@skyperch/map/panes/PaneGrid';
import {boundingExtent, buffer, extend, getCenter, getHeight, getIntersection, getWidth, type Extent} from 'ol/extent.js';

const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};
// Lengths are in points.
const WHOLE_VIEW_LONGEST_SIDE = 800;
const DRAWING_MARGIN = 24;
/** A narrower share would not fit its caption. */
const MIN_TRIMMED_WIDTH = 300;
const MIN_TRIMMED_HEIGHT = 160;

export interface ShareFraming {
  layout: Layout;
  viewState: ViewState;
}

/** All of `imageryExtent`. The result does not depend on the camera. */
export function frameWholeView({layout, panes}: PaneGrid, imageryExtent: Extent): ShareFraming {
  if (panes.length > 1) return {layout, viewState: fitExtent(imageryExtent, panes[0].contentSize)};

  const viewState = fitExtent(imageryExtent, [WHOLE_VIEW_LONGEST_SIDE, WHOLE_VIEW_LONGEST_SIDE]);
  const width = Math.round(getWidth(imageryExtent) / viewState.resolution);
  const height = Math.round(getHeight(imageryExtent) / viewState.resolution);
  return {layout: {...layout, width, height, padding: NO_PADDING}, viewState};
}

/** What is on screen. A single pane is trimmed of margins that hold neither imagery nor `drawings`, as a wide view has on a tall phone. */
export function frameVisibleArea({layout, panes, projection}: PaneGrid, imageryExtent: Extent, drawings: Drawing[]): ShareFraming {
  const [{viewState, viewport}] = panes;
  if (panes.length > 1) return {layout, viewState};

  const {resolution} = viewState;
  const drawingCoordinates = drawings.flatMap(({points}) => points.map(([lat, lon]) => projection.project({lat, lon}))).filter(coordinate => coordinate !== null);
  const drawingExtent = buffer(boundingExtent(drawingCoordinates), DRAWING_MARGIN * resolution);
  const extent = getIntersection(viewport.extent, extend(drawingExtent, imageryExtent));
  const width = Math.round(getWidth(extent) / resolution);
  const height = Math.round(getHeight(extent) / resolution);
  if (width < MIN_TRIMMED_WIDTH || height < MIN_TRIMMED_HEIGHT) return {layout, viewState};
  return {layout: {...layout, width, height, padding: NO_PADDING}, viewState: {center: getCenter(extent), resolution}};
}
