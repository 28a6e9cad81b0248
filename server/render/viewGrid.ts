import type {Level, TiledPicture} from '@skyperch/domain/frames';
import {bboxCenter, bboxWidth, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround} from '@skyperch/domain/geo/fixedGrid';
import {interpolate, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import type {Footprint} from '@skyperch/server/abi/footprint';

/** North up on a sphere. It is centered on its own meridian, so a box across 180° is like any other. */
interface MercatorGrid extends Omit<Footprint, 'viewpoint'> {
  centralLongitude: number;
}

/** The pixels of a picture and where they lie. A file's footprint is itself the satellite's own grid. */
export type ViewGrid = Footprint | MercatorGrid;

const MERCATOR_RADIUS = 6_378_137;
const LOCAL_SIZE = {width: 2500, height: 1500};
const WIDEST_TILE = 1400;
const WIDEST_FIRST_LEVEL = 700;

export function halfDiskGrid(disk: Footprint, half: 'north' | 'south'): Footprint {
  const [left, bottom, right, top] = disk.extent;
  const equator = (bottom + top) / 2;
  return {...disk, extent: half === 'north' ? [left, equator, right, top] : [left, bottom, right, equator], width: 5424, height: 2712};
}

function mercatorNorthing(latitude: number): number {
  return MERCATOR_RADIUS * Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE));
}

/** A local view of the box, widened about its middle to 5:3. */
export function mercatorGrid(bbox: Bbox): ViewGrid {
  const [south, north] = [mercatorNorthing(bbox[1]), mercatorNorthing(bbox[3])];
  const aspect = LOCAL_SIZE.width / LOCAL_SIZE.height;
  const halfWidth = Math.max(bboxWidth(bbox) * RADIANS_PER_DEGREE * MERCATOR_RADIUS, (north - south) * aspect) / 2;
  const middle = (south + north) / 2;
  return {centralLongitude: bboxCenter(bbox).lon, extent: [-halfWidth, middle - halfWidth / aspect, halfWidth, middle + halfWidth / aspect], ...LOCAL_SIZE};
}

/** Projected meters of a position given in pixels from the grid's top left corner. */
export function pixelToMeters({extent: [left, bottom, right, top], width, height}: ViewGrid, column: number, row: number): {x: number; y: number} {
  return {x: interpolate(left, right, column / width), y: interpolate(top, bottom, row / height)};
}

/** Null in space. A Mercator grid's longitudes run on past 180°. */
export function pixelToGround(grid: ViewGrid, column: number, row: number): LatLon | null {
  const {x, y} = pixelToMeters(grid, column, row);
  if ('viewpoint' in grid) return anglesToGround(grid.viewpoint, {x: x / grid.viewpoint.height, y: y / grid.viewpoint.height});
  return {lat: Math.atan(Math.sinh(y / MERCATOR_RADIUS)) / RADIANS_PER_DEGREE, lon: grid.centralLongitude + x / MERCATOR_RADIUS / RADIANS_PER_DEGREE};
}

function projString(grid: ViewGrid): string {
  if (!('viewpoint' in grid)) return `+proj=merc +lon_0=${grid.centralLongitude} +a=${MERCATOR_RADIUS} +b=${MERCATOR_RADIUS} +units=m`;
  const {longitude, height, equatorialRadius, polarRadius} = grid.viewpoint;
  return `+proj=geos +sweep=x +lon_0=${longitude} +h=${height} +a=${equatorialRadius} +b=${polarRadius} +units=m`;
}

function levelsUpTo(width: number, height: number): Level[] {
  const level = {width, height, columns: Math.ceil(width / WIDEST_TILE), rows: Math.ceil(height / WIDEST_TILE)};
  return width > WIDEST_FIRST_LEVEL ? [...levelsUpTo(Math.round(width / 2), Math.round(height / 2)), level] : [level];
}

/** What a client needs to place a grid's tiles. */
export function describeGrid(grid: ViewGrid): Omit<TiledPicture, 'tileUrlTemplate'> {
  return {projection: projString(grid), extent: grid.extent, levels: levelsUpTo(grid.width, grid.height)};
}
