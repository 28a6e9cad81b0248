import type {Coordinate} from 'ol/coordinate.js';

/** Larger than any row index, so that each cell has a unique numeric key. */
const COLUMN_STRIDE = 2 ** 20;
const NEIGHBOR_OFFSETS = [0, -1, 1].flatMap(column => [0, -1, 1].map(row => column * COLUMN_STRIDE + row));

/** Returns a predicate that accepts a point only if it is at least `minDistance` from every point accepted before. */
export function createSpacingFilter(minDistance: number): (point: Coordinate) => boolean {
  const cells = new Map<number, Coordinate[]>();
  return point => {
    const [x, y] = point;
    const key = Math.floor(x / minDistance) * COLUMN_STRIDE + Math.floor(y / minDistance);
    const isTooClose = (other: Coordinate): boolean => (other[0] - x) ** 2 + (other[1] - y) ** 2 < minDistance ** 2;
    if (NEIGHBOR_OFFSETS.some(offset => cells.get(key + offset)?.some(isTooClose))) return false;
    cells.set(key, [...(cells.get(key) ?? []), point]);
    return true;
  };
}
