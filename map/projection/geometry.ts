import {bboxWidth, wrapLongitude, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {interpolate} from '@skyperch/domain/numbers';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {Geometry as GeoJsonGeometry, Position} from 'geojson';
import type {Coordinate} from 'ol/coordinate.js';
import {GeometryCollection, MultiLineString, MultiPoint, MultiPolygon, Point, type Geometry} from 'ol/geom.js';

const LONGEST_SEGMENT_DEGREES = 0.5;
const SEAM_JUMP_METERS = 20_000_000;

/** Adds points to long segments, which are straight in latitude and longitude but curved on the map. Each goes the short way round. */
function densify(positions: Position[]): LatLon[] {
  const points: LatLon[] = [];
  for (const [lon, lat] of positions) {
    const last = points.at(-1) ?? {lat, lon};
    const eastward = wrapLongitude(lon - last.lon);
    const count = Math.ceil(Math.max(Math.abs(eastward), Math.abs(lat - last.lat)) / LONGEST_SEGMENT_DEGREES);
    for (let step = 1; step < count; step++) points.push({lat: interpolate(last.lat, lat, step / count), lon: last.lon + (eastward * step) / count});
    points.push({lat, lon});
  }
  return points;
}

/** The parts of a line that are on the map: it breaks at the limb, and where a flat map's two ends meet. */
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
  const seen = polygons.map(rings => rings.map(densify)).filter(rings => rings.at(0)?.some(projection.project));
  return seen.length > 0 ? new MultiPolygon(seen.map(rings => rings.map(ring => ring.map(projection.projectNearest)))) : null;
}

/** Null if none of it is on the map. Lines and polygons come back in their multiple forms. */
export function projectGeometry(geometry: GeoJsonGeometry, projection: MapProjection): Geometry | null {
  switch (geometry.type) {
    case 'Point': {
      const coordinate = projection.project({lat: geometry.coordinates[1], lon: geometry.coordinates[0]});
      return coordinate && new Point(coordinate);
    }
    case 'MultiPoint': {
      const coordinates = geometry.coordinates.map(([lon, lat]) => projection.project({lat, lon})).filter(coordinate => coordinate !== null);
      return coordinates.length > 0 ? new MultiPoint(coordinates) : null;
    }
    case 'LineString':
      return projectLines([geometry.coordinates], projection);
    case 'MultiLineString':
      return projectLines(geometry.coordinates, projection);
    case 'Polygon':
      return projectPolygons([geometry.coordinates], projection);
    case 'MultiPolygon':
      return projectPolygons(geometry.coordinates, projection);
    case 'GeometryCollection': {
      const parts = geometry.geometries.map(part => projectGeometry(part, projection)).filter(part => part !== null);
      return parts.length > 0 ? new GeometryCollection(parts) : null;
    }
  }
}

/** A box's edge as a closed ring, following the limb where the box reaches past it. */
export function projectBox(bbox: Bbox, projection: MapProjection): Coordinate[] {
  const [west, south, , north] = bbox;
  // In thirds, so that even the widest box is never taken the short way round.
  const longitudes = [0, 1, 2, 3].map(third => west + (bboxWidth(bbox) * third) / 3);
  return densify([...longitudes.map(lon => [lon, south]), ...longitudes.map(lon => [lon, north]).reverse(), [west, south]]).map(projection.projectNearest);
}
