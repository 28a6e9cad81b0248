import {bboxWidth, wrapLongitude, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {interpolate} from '@skyperch/domain/numbers';
import type {Shape} from '@skyperch/domain/overlays/overlay';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Position} from 'geojson';
import type {Coordinate} from 'ol/coordinate.js';
import {containsCoordinate, intersects, type Extent} from 'ol/extent.js';
import {MultiLineString, MultiPolygon, Polygon} from 'ol/geom.js';

/** A point is a plain coordinate, which takes far less memory than an OpenLayers Point. */
export type ProjectedShape = Coordinate | MultiLineString | MultiPolygon;

const MAX_SEGMENT_DEGREES = 0.5;
const SEAM_JUMP_METERS = 20_000_000;

/** Subdivides long segments, which are straight in latitude and longitude but curved on the map. No segment spans more than 180° of longitude. */
function densify(positions: Position[]): LatLon[] {
  const points: LatLon[] = [];
  for (const [lon, lat] of positions) {
    const last = points.at(-1) ?? {lat, lon};
    const eastward = wrapLongitude(lon - last.lon);
    const count = Math.ceil(Math.max(Math.abs(eastward), Math.abs(lat - last.lat)) / MAX_SEGMENT_DEGREES);
    for (let step = 1; step < count; step++) points.push({lat: interpolate(last.lat, lat, step / count), lon: last.lon + (eastward * step) / count});
    points.push({lat, lon});
  }
  return points;
}

/** Projects `points`, splitting the line at the limb and at the Mercator seam. */
export function projectLine(points: LatLon[], projection: MapProjection): Coordinate[][] {
  const parts: Coordinate[][] = [];
  let last: Coordinate | null = null;
  for (const coordinate of points.map(projection.project)) {
    if (coordinate && (!last || Math.abs(coordinate[0] - last[0]) > SEAM_JUMP_METERS)) parts.push([]);
    if (coordinate) parts[parts.length - 1].push(coordinate);
    last = coordinate;
  }
  return parts.filter(part => part.length > 1);
}

function projectLines(lines: Position[][], projection: MapProjection): MultiLineString | null {
  const parts = lines.flatMap(line => projectLine(densify(line), projection));
  return parts.length > 0 ? new MultiLineString(parts) : null;
}

function projectPolygons(polygons: Position[][][], projection: MapProjection): MultiPolygon | null {
  const visible = polygons.map(rings => rings.map(densify)).filter(rings => rings.at(0)?.some(projection.project));
  return visible.length > 0 ? new MultiPolygon(visible.map(rings => rings.map(ring => ring.map(projection.projectNearest)))) : null;
}

/** Returns null if all of `shape` is beyond the limb. */
export function projectShape(shape: Shape, projection: MapProjection): ProjectedShape | null {
  switch (shape.type) {
    case 'Point':
      return projection.project({lat: shape.coordinates[1], lon: shape.coordinates[0]});
    case 'LineString':
      return projectLines([shape.coordinates], projection);
    case 'MultiLineString':
      return projectLines(shape.coordinates, projection);
    case 'Polygon':
      return projectPolygons([shape.coordinates], projection);
    case 'MultiPolygon':
      return projectPolygons(shape.coordinates, projection);
  }
}

export function isPoint(shape: ProjectedShape): shape is Coordinate {
  return Array.isArray(shape);
}

/** Compares bounding boxes only. */
export function intersectsExtent(shape: ProjectedShape, extent: Extent): boolean {
  return isPoint(shape) ? containsCoordinate(extent, shape) : intersects(extent, shape.getExtent());
}

export function isInsideHorizon([minX, minY, maxX, maxY]: Extent, {horizon}: MapProjection): boolean {
  const disk = new Polygon([horizon]);
  return [minX, maxX].every(x => [minY, maxY].every(y => disk.intersectsCoordinate([x, y])));
}

/** Returns the outline of `bbox` as a closed ring, clamped to the limb. */
export function projectBox(bbox: Bbox, projection: MapProjection): Coordinate[] {
  const [west, south, , north] = bbox;
  // Each third spans less than 180°, so `densify` keeps its direction.
  const longitudes = [0, 1, 2, 3].map(third => west + (bboxWidth(bbox) * third) / 3);
  return densify([...longitudes.map(lon => [lon, south]), ...longitudes.map(lon => [lon, north]).reverse(), [west, south]]).map(projection.projectNearest);
}
