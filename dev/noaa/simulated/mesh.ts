import {pixelAngles, pixelKm, type AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {movedBy, turned} from '@skyperch/dev/noaa/scene/plane';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, groundToAngles, type ScanAngles} from '@skyperch/domain/geo/fixedGrid';
import {clamp} from '@skyperch/domain/numbers';

/** An ellipse of scan angles just inside the Earth's edge. */
const LIMB = {x: 0.1518, y: 0.1513};

/** In pixels. On a coarse grid, a mesh that spans the globe would otherwise cost as much as on a fine one. */
const MIN_NODE_SPACING = {local: 2, global: 8};

interface Mesh {
  smoothKm: number;
  /** The nodes are where the lines of sight cross this height, which is what gives clouds their parallax. */
  altitudeKm?: number;
  within?: {center: LatLon; radiusKm: number};
  /** A cell is skipped when its first value is below this at all four corners. */
  floor?: number;
  getValues: (position: LatLon) => number[];
}

/** Takes a run of pixels in one row, with the values at its start and their change from each pixel to the next. */
type RunPainter = (start: number, length: number, values: Float64Array, slopes: Float64Array) => void;

/** Works out costly values at a few nodes, and hands them interpolated to a tight loop over the pixels between. */
export function sweepMesh(grid: AbiGrid, mesh: Mesh, paintRun: RunPainter): void {
  const {smoothKm, altitudeKm = 0, floor = -Infinity, getValues} = mesh;
  const spacing = Math.max(mesh.within ? MIN_NODE_SPACING.local : MIN_NODE_SPACING.global, Math.round(smoothKm / pixelKm(grid)));
  const [left, top, right, bottom] = pixelBounds(grid, mesh);
  const nodeRow = (row: number): number[][] =>
    Array.from({length: Math.ceil((right - left) / spacing) + 1}, (_, node) => getValues(placeSeen(grid, left + node * spacing, row, altitudeKm)));

  let lower = nodeRow(top);
  const values = new Float64Array(lower[0].length);
  const slopes = new Float64Array(values.length);
  for (let cellTop = top; cellTop < bottom; cellTop += spacing) {
    const upper = lower;
    lower = nodeRow(cellTop + spacing);
    for (let node = 0, cellLeft = left; cellLeft < right; node++, cellLeft += spacing) {
      const [northwest, northeast, southwest, southeast] = [upper[node], upper[node + 1], lower[node], lower[node + 1]];
      if (Math.max(northwest[0], northeast[0], southwest[0], southeast[0]) < floor) continue;
      for (let row = cellTop; row < Math.min(cellTop + spacing, bottom); row++) {
        const down = (row - cellTop) / spacing;
        for (let which = 0; which < values.length; which++) {
          values[which] = northwest[which] + (southwest[which] - northwest[which]) * down;
          slopes[which] = (northeast[which] + (southeast[which] - northeast[which]) * down - values[which]) / spacing;
        }
        paintRun(row * grid.width + cellLeft, Math.min(spacing, right - cellLeft), values, slopes);
      }
    }
  }
}

/** Blanks the pixels that look past the Earth. */
export function blankSpace(grid: AbiGrid, pixels: Float32Array): Float32Array {
  for (let row = 0; row < grid.height; row++) {
    const halfChord = LIMB.x * Math.sqrt(Math.max(1 - (pixelAngles(grid, 0, row).y / LIMB.y) ** 2, 0));
    const [west, east] = [-halfChord, halfChord].map(x => Math.max(Math.ceil((x - grid.x) / grid.step), 0));
    const rowPixels = pixels.subarray(row * grid.width, (row + 1) * grid.width);
    rowPixels.fill(NaN, 0, west).fill(NaN, east);
  }
  return pixels;
}

/** Null beyond the limb. */
export function getPixelPosition(grid: AbiGrid, position: LatLon, altitudeKm: number = 0): {column: number; row: number} | null {
  const angles = groundToAngles(grid.viewpoint, position, altitudeKm * 1000);
  return angles && {column: (angles.x - grid.x) / grid.step, row: (grid.y - angles.y) / grid.step};
}

/** A node in space takes the nearest place on the limb, so that the cells along the Earth's edge are whole. */
function placeSeen(grid: AbiGrid, column: number, row: number, altitudeKm: number): LatLon {
  const {longitude, height, equatorialRadius, polarRadius} = grid.viewpoint;
  const altitude = altitudeKm * 1000;
  const raisedGround = {longitude, height: height - altitude, equatorialRadius: equatorialRadius + altitude, polarRadius: polarRadius + altitude};
  const angles = pixelAngles(grid, column, row);
  const overshoot = Math.max(1, towardLimb(angles));
  return anglesToGround(raisedGround, {x: angles.x / overshoot, y: angles.y / overshoot}) as LatLon;
}

function towardLimb({x, y}: ScanAngles): number {
  return Math.sqrt((x * x) / (LIMB.x * LIMB.x) + (y * y) / (LIMB.y * LIMB.y));
}

function pixelBounds(grid: AbiGrid, {within, altitudeKm}: Mesh): [left: number, top: number, right: number, bottom: number] {
  if (!within) return [0, 0, grid.width, grid.height];
  const rim = Array.from({length: 48}, (_, index) => movedBy(within.center, turned({east: within.radiusKm, north: 0}, (index * Math.PI) / 24)));
  const seen = rim.flatMap(position => getPixelPosition(grid, position, altitudeKm) ?? []);
  if (seen.length === 0) return [0, 0, 0, 0];
  const columns = seen.map(({column}) => clamp(Math.round(column), 0, grid.width));
  const rows = seen.map(({row}) => clamp(Math.round(row), 0, grid.height));
  return [Math.min(...columns), Math.min(...rows), Math.max(...columns), Math.max(...rows)];
}
