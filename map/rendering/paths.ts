import type {Coordinate} from 'ol/coordinate.js';
import {LineString, MultiPolygon, type MultiLineString} from 'ol/geom.js';
import type {Pixel} from 'ol/pixel.js';

export type PathGeometry = MultiLineString | MultiPolygon;

/** In points. */
const SIMPLIFY_TOLERANCE = 0.5;

const scaledPaths = new WeakMap<PathGeometry, {path: Path2D; resolution: number}>();

export function createPolylinePath(pixels: Pixel[]): Path2D {
  const path = new Path2D();
  for (const [x, y] of pixels) path.lineTo(x, y);
  return path;
}

export function getLines(geometry: PathGeometry): Coordinate[][] {
  return geometry instanceof MultiPolygon ? geometry.getCoordinates().flat() : geometry.getCoordinates();
}

function createScaledPath(geometry: PathGeometry, resolution: number): Path2D {
  const path = new Path2D();
  for (const line of getLines(geometry)) {
    // A LineString simplifies with Douglas-Peucker, which keeps far fewer vertices than a polygon's grid snapping.
    const simplified = new LineString(line).simplify(SIMPLIFY_TOLERANCE * resolution) as LineString;
    const part = createPolylinePath(simplified.getCoordinates().map(([x, y]) => [x / resolution, -y / resolution]));
    if (geometry instanceof MultiPolygon) part.closePath();
    path.addPath(part);
  }
  return path;
}

/** Returns `geometry` simplified, in map units divided by `resolution`, with y pointing down. The last result is cached. */
export function getScaledPath(geometry: PathGeometry, resolution: number): Path2D {
  const cached = scaledPaths.get(geometry);
  if (cached?.resolution === resolution) return cached.path;
  const path = createScaledPath(geometry, resolution);
  scaledPaths.set(geometry, {path, resolution});
  return path;
}
