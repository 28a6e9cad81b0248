import type {TiledPicture} from '@skyperch/domain/frames';
import {wrapLongitude, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {interpolate} from '@skyperch/domain/numbers';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';
import {localExtent, mercatorToGround} from '@skyperch/domain/views/localGrid';
import type {View} from '@skyperch/domain/views/view';

type Extent = TiledPicture['extent'];

const LIMB_DEGREES = 82;
// Just inside the Earth's edge at the poles, where it looks smallest.
const LIMB_RADIANS = 0.1513;
const HALF_EQUATOR_METERS = 20_037_508;
const EDGE_FRACTIONS = Array.from({length: 9}, (_, step) => step / 8);

// Meridians converge in the satellite's projection, so East's box spans both coasts at the latitude of its southern corners.
const CONUS_HOME: Record<Satellite, Bbox> = {east: [-115, 24.5, -68.5, 49.5], west: [-161, 18, -104, 50]};
const CONUS_BOUNDS: Record<Satellite, Bbox> = {east: [-153, 14, -52, 57], west: [175, 14, -89, 54]};

function diskBox(satellite: Satellite, half?: 'north' | 'south'): Bbox {
  const {longitude} = SATELLITES[satellite];
  return [wrapLongitude(longitude - LIMB_DEGREES), half === 'north' ? 0 : -LIMB_DEGREES, wrapLongitude(longitude + LIMB_DEGREES), half === 'south' ? 0 : LIMB_DEGREES];
}

/** The ground at a fraction of the way across and up a picture on the satellite's grid. A point in space gives the nearest ground on the limb. */
export function sectorPoint(satellite: Satellite, [left, bottom, right, top]: Extent, across: number, up: number): LatLon {
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  const x = interpolate(left, right, across) / viewpoint.height;
  const y = interpolate(bottom, top, up) / viewpoint.height;
  const pull = Math.min(1, LIMB_RADIANS / Math.hypot(x, y));
  return anglesToGround(viewpoint, {x: x * pull, y: y * pull}) as LatLon;
}

function sectorBox(satellite: Satellite, extent: Extent): Bbox {
  const {longitude} = SATELLITES[satellite];
  const points = EDGE_FRACTIONS.flatMap(across => EDGE_FRACTIONS.map(up => sectorPoint(satellite, extent, across, up)));
  const latitudes = points.map(({lat}) => lat);
  const offsets = points.map(({lon}) => wrapLongitude(lon - longitude));
  return [wrapLongitude(longitude + Math.min(...offsets)), Math.min(...latitudes), wrapLongitude(longitude + Math.max(...offsets)), Math.max(...latitudes)];
}

function reachesLimb([left, bottom, right, top]: Extent): boolean {
  return Math.hypot(Math.max(-left, right), Math.max(-bottom, top)) > LIMB_RADIANS * nominalViewpoint(0).height;
}

function localBounds(bbox: Bbox, satellite: Satellite): Bbox {
  const [left, bottom, right, top] = localExtent(bbox);
  if (right - left > HALF_EQUATOR_METERS) return diskBox(satellite);
  const [southwest, northeast] = [mercatorToGround(left, bottom), mercatorToGround(right, top)];
  return [southwest.lon, southwest.lat, northeast.lon, northeast.lat];
}

function roundOutward([west, south, east, north]: Bbox): Bbox {
  return [Math.floor(west * 10) / 10, Math.floor(south * 10) / 10, Math.ceil(east * 10) / 10, Math.ceil(north * 10) / 10];
}

/** The area that a view names, which the camera opens fitted to. A mesoscale sector may be anywhere on the disk until its newest frame's `extent` is known. */
export function homeBox({grid}: View, satellite: Satellite, extent?: Extent): Bbox {
  if (grid.kind === 'local') return grid.bbox;
  if (grid.kind === 'meso') return extent ? sectorBox(satellite, extent) : diskBox(satellite);
  return grid.sector === 'C' ? CONUS_HOME[satellite] : diskBox(satellite, grid.half);
}

/** A box around everything that the view can show. Overlays are asked for by it, so that no request tells where the user is looking. */
export function viewBounds(view: View, satellite: Satellite, extent?: Extent): Bbox {
  const {grid} = view;
  if (grid.kind === 'local') return roundOutward(localBounds(grid.bbox, satellite));
  // The last few pixels before the limb cover thousands of kilometers.
  if (grid.kind === 'meso' && extent && reachesLimb(extent)) return diskBox(satellite);
  return grid.sector === 'C' ? CONUS_BOUNDS[satellite] : roundOutward(homeBox(view, satellite, extent));
}
