import type {Coordinate} from 'ol/coordinate.js';
import {MultiPolygon, type MultiLineString} from 'ol/geom.js';
import type {Pixel} from 'ol/pixel.js';

export type PathGeometry = MultiLineString | MultiPolygon;

interface ScaledPath {
  /** In map units divided by `resolution`, with y pointing down. */
  path: Path2D;
  resolution: number;
}

/** In points. */
const SIMPLIFY_TOLERANCE = 0.4;

const scaledPaths = new WeakMap<PathGeometry, ScaledPath>();

export function createPolylinePath(pixels: Pixel[]): Path2D {
  const path = new Path2D();
  for (const [x, y] of pixels) path.lineTo(x, y);
  return path;
}

export function getLines(geometry: PathGeometry): Coordinate[][] {
  return geometry instanceof MultiPolygon ? geometry.getCoordinates().flat() : geometry.getCoordinates();
}

function createScaledPath(geometry: PathGeometry, resolution: number): ScaledPath {
  const path = new Path2D();
  for (const line of getLines(geometry.simplify(SIMPLIFY_TOLERANCE * resolution) as PathGeometry)) {
    const part = createPolylinePath(line.map(([x, y]) => [x / resolution, -y / resolution]));
    if (geometry instanceof MultiPolygon) part.closePath();
    path.addPath(part);
  }
  return {path, resolution};
}

/** Returns `geometry` simplified for `resolution`. It is rebuilt only when the resolution crosses a power of two. */
export function getScaledPath(geometry: PathGeometry, resolution: number): ScaledPath {
  const pathResolution = 2 ** Math.floor(Math.log2(resolution));
  const cached = scaledPaths.get(geometry);
  if (cached?.resolution === pathResolution) return cached;
  const scaledPath = createScaledPath(geometry, pathResolution);
  scaledPaths.set(geometry, scaledPath);
  return scaledPath;
}
