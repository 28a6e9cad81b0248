import {bboxCenter, type LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';
import type {View} from '@skyperch/domain/views/view';
import type {Footprint} from '@skyperch/server/abi/footprint';
import {describeGrid, halfDiskGrid, mercatorGrid, pixelToGround, type ViewGrid} from '@skyperch/server/render/viewGrid';

type Placement = Pick<Footprint, 'viewpoint' | 'extent'>;

const COARSE_PIXEL_METERS = 2000;
// Files of one place differ by rounding alone, and a sector moves by whole 2 km pixels.
const SAME_PLACE_METERS = 250;
const SAMPLE_FRACTIONS = Array.from({length: 9}, (_, step) => step / 8);
const CONUS_RADIANS: Record<Satellite, Footprint['extent']> = {east: [-0.10136, 0.04424, 0.03864, 0.12824], west: [-0.07, 0.04424, 0.07, 0.12824]};

/** The footprint is that of the scan's finest channel. */
export function gridOfView({grid}: View, footprint: Footprint): ViewGrid {
  if (grid.kind === 'local') return mercatorGrid(grid.bbox);
  if (grid.kind === 'meso') return footprint;
  return grid.half ? halfDiskGrid(footprint, grid.half) : {...footprint, width: grid.width, height: grid.height};
}

/** Whether a level of the view, by default its last, has pixels of 2 km or more. */
export function isCoarseView({grid}: View, levelIndex?: number): boolean {
  if (grid.kind !== 'local') return grid.kind === 'fixed';
  const {extent, levels} = describeGrid(mercatorGrid(grid.bbox));
  const groundMeters = (extent[2] - extent[0]) * Math.cos(bboxCenter(grid.bbox).lat * RADIANS_PER_DEGREE);
  return groundMeters / levels[levelIndex ?? levels.length - 1].width >= COARSE_PIXEL_METERS;
}

/** For choosing a sector before any of its files is open. */
export function usualConus(satellite: Satellite): Placement {
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  return {viewpoint, extent: CONUS_RADIANS[satellite].map(angle => angle * viewpoint.height) as Footprint['extent']};
}

export function holdsPlace({viewpoint, extent: [left, bottom, right, top]}: Placement, place: LatLon | null): boolean {
  const angles = place && groundToAngles(viewpoint, place);
  if (!angles) return false;
  const [x, y] = [angles.x * viewpoint.height, angles.y * viewpoint.height];
  return x >= left && x <= right && y >= bottom && y <= top;
}

export function coversGrid(sector: Placement, grid: ViewGrid): boolean {
  return SAMPLE_FRACTIONS.every(across => SAMPLE_FRACTIONS.every(down => holdsPlace(sector, pixelToGround(grid, across * grid.width, down * grid.height))));
}

export function isSamePlace(first: Placement, second: Placement): boolean {
  return first.viewpoint.longitude === second.viewpoint.longitude && first.extent.every((edge, index) => Math.abs(edge - second.extent[index]) < SAME_PLACE_METERS);
}
