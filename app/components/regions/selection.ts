import {type Bbox, EARTH_RADIUS_KM, type LatLon, bboxCenter, bboxWidth, wrapLongitude} from '@skyperch/domain/geo/coordinates';
import {} from '@skyperch/domain/geo/greatCircle';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';
import {type UnitSystem, formatDistance} from '@skyperch/domain/units';
import {satellitesSeeing} from '@skyperch/domain/views/visibility';
import type {Marker} from '@skyperch/map/messages/markers';

const DEGREE_DECIMALS = 2;
const MIN_SPAN_DEGREES = 0.1;

/** Two opposite corners of a rectangle, in either order. */
export type Selection = [LatLon, LatLon];

/** Each corner handle takes its latitude from one point of the selection, and its longitude from one. */
const CORNER_HANDLES = [
  {id: 'corner-0-0', latIndex: 0, lonIndex: 0},
  {id: 'corner-0-1', latIndex: 0, lonIndex: 1},
  {id: 'corner-1-0', latIndex: 1, lonIndex: 0},
  {id: 'corner-1-1', latIndex: 1, lonIndex: 1},
];

export function convertBboxToSelection([west, south, east, north]: Bbox): Selection {
  return [
    {lat: south, lon: west},
    {lat: north, lon: east},
  ];
}

/** Longitudes are ordered relative to `satellite`, as its map orders them, so a selection can cross 180°. */
export function convertSelectionToBbox([first, second]: Selection, satellite: Satellite): Bbox {
  const getEastOffset = (lon: number): number => wrapLongitude(lon - SATELLITES[satellite].longitude);
  const [west, east] = getEastOffset(first.lon) <= getEastOffset(second.lon) ? [first.lon, second.lon] : [second.lon, first.lon];
  const bbox = [west, Math.min(first.lat, second.lat), east, Math.max(first.lat, second.lat)];
  return bbox.map(degrees => Number(degrees.toFixed(DEGREE_DECIMALS))) as Bbox;
}

export function listHandleMarkers(selection: Selection): Marker[] {
  return CORNER_HANDLES.map(({id, latIndex, lonIndex}) => ({id, kind: 'handle', position: {lat: selection[latIndex].lat, lon: selection[lonIndex].lon}}));
}

export function moveHandle(selection: Selection, handleId: string, position: LatLon): Selection {
  const handle = CORNER_HANDLES.find(({id}) => id === handleId);
  return selection.map((point, index) => ({lat: index === handle?.latIndex ? position.lat : point.lat, lon: index === handle?.lonIndex ? position.lon : point.lon})) as Selection;
}

/** The user-facing message if `bbox` cannot be saved as a region. */
export function validateRegionBbox(bbox: Bbox): string | undefined {
  const [, south, , north] = bbox;
  if (Math.min(bboxWidth(bbox), north - south) < MIN_SPAN_DEGREES) return 'This area is too small. Drag a larger rectangle.';
  if (satellitesSeeing(bbox).length === 0) return 'Neither satellite can see this area.';
  return undefined;
}

/** For example, "310 mi × 186 mi", measured through the center of `bbox`. */
export function formatBboxSize(bbox: Bbox, units: UnitSystem): string {
  const [, south, , north] = bbox;
  const kilometersPerDegree = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
  const widthKm = bboxWidth(bbox) * kilometersPerDegree * Math.cos(bboxCenter(bbox).lat * RADIANS_PER_DEGREE);
  return `${formatDistance(widthKm, units)} × ${formatDistance((north - south) * kilometersPerDegree, units)}`;
}
