import type {Coordinate} from 'ol/coordinate.js';

/** Larger than any row index, so that each cell has a unique numeric key. */
const COLUMN_STRIDE = 2 ** 20;
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap(column => [0, -1, 1].map(row => column * COLUMN_STRIDE + row));

/** Returns a predicate that accepts a point only if it is at least `minDistance` from every point accepted before. */
export function createSpacingFilter(minDistance: number): (point: Coordinate) => boolean {
  const cells = new Map<number, Coordinate[]>();

  function hasNeighbor(key: number, x: number, y: number): boolean {
    for (const offset of NEIGHBOR_OFFSETS) {
      const points = cells.get(key + offset);
      if (!points) continue;
      for (const point of points) if ((point[0] - x) ** 2 + (point[1] - y) ** 2 < minDistance ** 2) return true;
    }
    return false;
  }

  return point => {
    const key = Math.floor(point[0] / minDistance) * COLUMN_STRIDE + Math.floor(point[1] / minDistance);
    if (hasNeighbor(key, point[0], point[1])) return false;
    cells.set(key, [...(cells.get(key) ?? []), point]);
    return true;
  };
}
