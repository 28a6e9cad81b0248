import type {TiledPicture} from '@skyperch/domain/frames';
import {bboxCenter, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, groundToAngles} from '@skyperch/domain/geo/fixedGrid';
import {RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {groundToMercator, LOCAL_HEIGHT, LOCAL_WIDTH, localExtent, mercatorToGround} from '@skyperch/domain/views/localGrid';
import type {Footprint} from '@skyperch/server/abi/footprint';
import {fromPixel, toPixel, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import {listLevels} from '@skyperch/server/render/tiling';

/** North up on a sphere. It is centered on its own meridian, so a box across 180° is like any other. */
interface MercatorGrid extends Layout {
  centralLongitude: number;
}

/** The pixels of a picture and where they lie. A file's footprint is itself the satellite's own grid. */
export type ViewGrid = Footprint | MercatorGrid;

const MERCATOR_RADIUS = 6_378_137;

export function halfDiskGrid(disk: Footprint, half: 'north' | 'south'): Footprint {
  const [left, bottom, right, top] = disk.extent;
  const equator = (bottom + top) / 2;
  return {...disk, extent: half === 'north' ? [left, equator, right, top] : [left, bottom, right, equator], width: 5424, height: 2712};
}

/** A local view of the box, widened about its middle to 5:3. */
export function mercatorGrid(bbox: Bbox): ViewGrid {
  const [left, bottom, right, top] = localExtent(bbox);
  return {centralLongitude: bboxCenter(bbox).lon, extent: [(left - right) / 2, bottom, (right - left) / 2, top], width: LOCAL_WIDTH, height: LOCAL_HEIGHT};
}

/** Null in space. */
export function pixelToGround(grid: ViewGrid, column: number, row: number): LatLon | null {
  const {x, y} = fromPixel(grid, column, row);
  if ('viewpoint' in grid) return anglesToGround(grid.viewpoint, {x: x / grid.viewpoint.height, y: y / grid.viewpoint.height});
  return mercatorToGround(x + grid.centralLongitude * RADIANS_PER_DEGREE * MERCATOR_RADIUS, y);
}

/** The inverse of `pixelToGround`. Null beyond the limb. */
export function groundToPixel(grid: ViewGrid, {lat, lon}: LatLon): Point | null {
  if (!('viewpoint' in grid)) return toPixel(grid, groundToMercator({lat, lon: lon - grid.centralLongitude}));
  const angles = groundToAngles(grid.viewpoint, {lat, lon});
  return angles && toPixel(grid, {x: angles.x * grid.viewpoint.height, y: angles.y * grid.viewpoint.height});
}

function projString(grid: ViewGrid): string {
  if (!('viewpoint' in grid)) return `+proj=merc +lon_0=${grid.centralLongitude} +a=${MERCATOR_RADIUS} +b=${MERCATOR_RADIUS} +units=m`;
  const {longitude, height, equatorialRadius, polarRadius} = grid.viewpoint;
  return `+proj=geos +sweep=x +lon_0=${longitude} +h=${height} +a=${equatorialRadius} +b=${polarRadius} +units=m`;
}

/** What a client needs to place a grid's tiles. */
export function describeGrid(grid: ViewGrid): Omit<TiledPicture, 'tileUrlTemplate'> {
  return {projection: projString(grid), extent: grid.extent, levels: listLevels(grid.width, grid.height)};
}
