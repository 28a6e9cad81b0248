import type {Shape} from '@skyperch/domain/overlays/overlay';
import {polygonsOf} from '@skyperch/server/overlays/shapes/shapes';
import {union} from '@turf/union';
import type {Feature, Polygon, Position} from 'geojson';
import {LRUCache} from 'lru-cache';
import {hash} from 'node:crypto';

/** Joining takes too long beyond this, as for a coast of many islands. Such an area keeps its inner borders. */
const MOST_POINTS = 4000;
/** Neighbors that were simplified one by one leave gaps along their border, up to about this wide. */
const SLIVER_DEGREES = 0.005;

const outlines = new LRUCache<string, Shape>({max: 2000});

function isSliver(ring: Position[]): boolean {
  const edges = ring.slice(1).map(([x, y], index) => [ring[index][0], ring[index][1], x, y]);
  const doubleArea = edges.reduce((sum, [x0, y0, x1, y1]) => sum + x0 * y1 - x1 * y0, 0);
  const perimeter = edges.reduce((sum, [x0, y0, x1, y1]) => sum + Math.hypot(x1 - x0, y1 - y0), 0);
  return Math.abs(doubleArea) / perimeter < SLIVER_DEGREES;
}

function dissolve(polygons: Position[][][]): Position[][][] {
  if (polygons.length < 2 || polygons.flat(2).length > MOST_POINTS) return polygons;
  const features = polygons.map((coordinates): Feature<Polygon> => ({type: 'Feature', properties: null, geometry: {type: 'Polygon', coordinates}}));
  try {
    const joined = union({type: 'FeatureCollection', features});
    return joined ? polygonsOf(joined.geometry).map(([outline, ...holes]) => [outline, ...holes.filter(hole => !isSliver(hole))]) : polygons;
  } catch {
    // Clipping gives up on some tangled rings, and an alert with inner borders is better than none.
    return polygons;
  }
}

/** One outline round adjoining areas. It is remembered, because every poll lists the same alerts again. */
export function joinPolygons(polygons: Position[][][]): Shape {
  const key = hash('sha1', JSON.stringify(polygons));
  const outline = outlines.get(key) ?? {type: 'MultiPolygon', coordinates: dissolve(polygons)};
  outlines.set(key, outline);
  return outline;
}
