import {getShapeSource, type ShapeReader} from '@skyperch/map/boundaries/shapes';
import {getGroundResolution} from '@skyperch/map/camera/viewState';
import type {MapProjection} from '@skyperch/map/projection/projection';
import LayerGroup from 'ol/layer/Group.js';
import VectorLayer from 'ol/layer/Vector.js';
import type {StyleLike} from 'ol/style/Style.js';

/** The part of a layer that shows between two zooms. */
export interface DetailLevel {
  read: ShapeReader;
  style: StyleLike;
  from?: number;
  until?: number;
  isText?: boolean;
}

/** The zoom at which the detailed coast takes over from the light one. */
export const SHORE_ZOOM = 5.7;

export function createDetailLayers(detailLevels: DetailLevel[], projection: MapProjection): LayerGroup {
  const layers = detailLevels.map(
    ({read, style, from = -Infinity, until = Infinity, isText}) =>
      new VectorLayer({
        source: getShapeSource(read, projection),
        style,
        maxResolution: getGroundResolution(from) * projection.typicalScale,
        minResolution: getGroundResolution(until) * projection.typicalScale,
        declutter: isText && 'places',
        updateWhileAnimating: true,
        updateWhileInteracting: true,
      }),
  );
  return new LayerGroup({layers});
}
