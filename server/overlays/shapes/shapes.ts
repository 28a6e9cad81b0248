import {bboxWidth, type Bbox} from '@skyperch/domain/geo/coordinates';
import {roundTo} from '@skyperch/domain/numbers';
import type {Shape} from '@skyperch/domain/overlays/overlay';
import {splitLine, splitPolygon} from '@skyperch/server/overlays/shapes/antimeridian';
import {simplify} from '@turf/simplify';
import type {Position} from 'geojson';

/** About 100 m, and 500 m: the finest satellite pixel. */
const DECIMALS = 3;
const TOLERANCE_DEGREES = 0.005;
/** A warning's polygon has fewer corners than this, and keeps every one. */
const FEW_POINTS = 32;

function tidyPoint([lon, lat]: Position): Position {
  if (!(Math.abs(lon) <= 180 && Math.abs(lat) <= 90)) throw new Error(`${lat}, ${lon} is not a place on Earth`);
  return [roundTo(lon, DECIMALS), roundTo(lat, DECIMALS)];
}

function tidyLine(line: Position[]): Position[] {
  const points = line.map(tidyPoint).filter(([lon, lat], index, all) => index === 0 || lon !== all[index - 1][0] || lat !== all[index - 1][1]);
  if (points.length <= FEW_POINTS) return points;
  const simpler = simplify({type: 'LineString', coordinates: points}, {tolerance: TOLERANCE_DEGREES}).coordinates;
  const isCollapsedRing = simpler.length < 4 && String(points[0]) === String(points.at(-1));
  return isCollapsedRing ? points : simpler;
}

function tidyPolygon(rings: Position[][]): Position[][][] {
  const closed = rings.map(ring => tidyLine([...ring, ...ring.slice(0, 1)]));
  return closed[0].length < 4 ? [] : [closed.filter(ring => ring.length >= 4)];
}

function pointsOf(shape: Shape): Position[] {
  if (shape.type === 'Point') return [shape.coordinates];
  if (shape.type === 'LineString') return shape.coordinates;
  return shape.type === 'MultiPolygon' ? shape.coordinates.flat(2) : shape.coordinates.flat();
}

export function polygonsOf(shape: Shape): Position[][][] {
  if (shape.type === 'Polygon') return [shape.coordinates];
  return shape.type === 'MultiPolygon' ? shape.coordinates : [];
}

/** Closes, rounds and simplifies a shape, and cuts it at 180°. Throws if it lies off the globe or nothing is left of it. */
export function tidyShape(shape: Shape): Shape {
  if (shape.type === 'Point') return {type: 'Point', coordinates: tidyPoint(shape.coordinates)};
  if (pointsOf(shape).some(([lon]) => Math.abs(lon) > 360)) throw new Error('a longitude is out of range');

  if (shape.type === 'LineString' || shape.type === 'MultiLineString') {
    const given = shape.type === 'LineString' ? [shape.coordinates] : shape.coordinates;
    const lines = given
      .flatMap(splitLine)
      .map(tidyLine)
      .filter(line => line.length >= 2);
    if (lines.length === 0) throw new Error('a line has no length');
    return lines.length === 1 ? {type: 'LineString', coordinates: lines[0]} : {type: 'MultiLineString', coordinates: lines};
  }

  const polygons = polygonsOf(shape).flatMap(splitPolygon).flatMap(tidyPolygon);
  if (polygons.length === 0) throw new Error('a polygon has no area');
  return polygons.length === 1 ? {type: 'Polygon', coordinates: polygons[0]} : {type: 'MultiPolygon', coordinates: polygons};
}

function range(values: number[]): [number, number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/** The box of a shape that straddles 180° has its east edge beyond 180°, so that it does not span the globe. */
export function shapeBounds(shape: Shape): Bbox {
  const points = pointsOf(shape);
  const [south, north] = range(points.map(([, lat]) => lat));
  const [west, east] = range(points.map(([lon]) => lon));
  const [pacificWest, pacificEast] = range(points.map(([lon]) => (lon < 0 ? lon + 360 : lon)));
  return east - west > 180 && pacificEast - pacificWest < 180 ? [pacificWest, south, pacificEast, north] : [west, south, east, north];
}

/** The box on each turn of the globe where it could meet the bounds of a shape. */
export function boxTurns(bbox: Bbox): Bbox[] {
  const [west, south, , north] = bbox;
  return [-360, 0, 360].map(turn => [west + turn, south, west + turn + bboxWidth(bbox), north]);
}

export function touchesBox(shape: Shape, bbox: Bbox): boolean {
  const [west, south, east, north] = shapeBounds(shape);
  return boxTurns(bbox).some(box => west <= box[2] && east >= box[0] && south <= box[3] && north >= box[1]);
}
