import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {distanceKm} from '@skyperch/domain/geo/greatCircle';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Coordinate} from 'ol/coordinate.js';
import {getCenter, getHeight, getWidth, type Extent} from 'ol/extent.js';
import type {Size} from 'ol/size.js';

/** The camera in one projection's own terms. */
export interface ViewState {
  center: Coordinate;
  resolution: number;
}

/** The camera in terms that hold in every projection. */
export interface CameraPosition {
  center: LatLon;
  zoom: number;
}

const GROUND_METERS_AT_ZOOM_ZERO = 156_543;
const PROBE_METERS = 100;

export function getGroundResolution(zoom: number): number {
  return GROUND_METERS_AT_ZOOM_ZERO / 2 ** zoom;
}

export function getZoom(groundResolution: number): number {
  return Math.log2(GROUND_METERS_AT_ZOOM_ZERO / groundResolution);
}

/** Map meters to a meter of ground: the geometric mean of the scales across and up the screen. */
function getScaleFactor(position: LatLon, projection: MapProjection): number {
  const [x, y] = projection.projectNearest(position);
  // Probing toward the middle of the disk stays on the Earth.
  const across = projection.unproject([x + (x > 0 ? -PROBE_METERS : PROBE_METERS), y]) as LatLon;
  const up = projection.unproject([x, y + (y > 0 ? -PROBE_METERS : PROBE_METERS)]) as LatLon;
  return PROBE_METERS / (1000 * Math.sqrt(distanceKm(position, across) * distanceKm(position, up)));
}

function findNearestPosition([x, y]: Coordinate, {unproject, horizon}: MapProjection): LatLon {
  const distance = (point: Coordinate): number => Math.hypot(point[0] - x, point[1] - y);
  return unproject([x, y]) ?? (unproject(horizon.reduce((nearest, point) => (distance(point) < distance(nearest) ? point : nearest))) as LatLon);
}

export function toCameraPosition(viewState: ViewState, projection: MapProjection): CameraPosition {
  const center = findNearestPosition(viewState.center, projection);
  return {center, zoom: getZoom(viewState.resolution / getScaleFactor(center, projection))};
}

/** Null if the satellite cannot see the position. */
export function toViewState(position: CameraPosition, projection: MapProjection): ViewState | null {
  const center = projection.project(position.center);
  return center && {center, resolution: getGroundResolution(position.zoom) * getScaleFactor(position.center, projection)};
}

export function fitExtent(extent: Extent, [width, height]: Size): ViewState {
  return {center: getCenter(extent), resolution: Math.max(getWidth(extent) / width, getHeight(extent) / height)};
}
