import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Coordinate} from 'ol/coordinate.js';
import {getCenter, getHeight, getWidth, type Extent} from 'ol/extent.js';
import type {Size} from 'ol/size.js';

/** The camera in the map units of one projection. */
export interface ViewState {
  center: Coordinate;
  resolution: number;
}

/** The camera, independent of projection. */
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

/** Map meters per ground meter: the geometric mean of the x and y scales. */
function getScaleFactor(position: LatLon, projection: MapProjection): number {
  const [x, y] = projection.projectNearest(position);
  // Offsets toward the center of the disk stay inside the limb.
  const xNeighbor = projection.unproject([x + (x > 0 ? -PROBE_METERS : PROBE_METERS), y]) as LatLon;
  const yNeighbor = projection.unproject([x, y + (y > 0 ? -PROBE_METERS : PROBE_METERS)]) as LatLon;
  return PROBE_METERS / (1000 * Math.sqrt(getDistanceKm(position, xNeighbor) * getDistanceKm(position, yNeighbor)));
}

function findNearestPosition([x, y]: Coordinate, {unproject, horizon}: MapProjection): LatLon {
  const getDistance = (point: Coordinate): number => Math.hypot(point[0] - x, point[1] - y);
  return unproject([x, y]) ?? (unproject(horizon.reduce((nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest))) as LatLon);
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
