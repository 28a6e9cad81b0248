import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, nominalViewpoint, type ScanAngles, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {SATELLITES, type Satellite, type Sector} from '@skyperch/domain/satellites';

/** Radians from the west edge to the east edge. */
const SECTOR_SPAN: Record<Sector, number> = {F: 0.303744, C: 0.14, M1: 0.028, M2: 0.028};
const CONUS_CENTER: Record<Satellite, ScanAngles> = {east: {x: -0.03136, y: 0.08624}, west: {x: 0, y: 0.08624}};
const CONUS_ASPECT = 3 / 5;
const OKLAHOMA = {lat: 35.5, lon: -97.5};

/** `x` and `y` are the middle of the top left pixel, and `step` is a pixel's side, all in radians. */
export interface AbiGrid extends ScanAngles {
  satellite: Satellite;
  sector: Sector;
  viewpoint: Viewpoint;
  width: number;
  height: number;
  step: number;
}

/** A sector's real extent, cut into `width` columns. `aim` places a mesoscale sector. */
export function abiGrid(satellite: Satellite, sector: Sector, width: number, aim: LatLon = OKLAHOMA): AbiGrid {
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  const aimed = groundToAngles(viewpoint, aim);
  const center = {F: {x: 0, y: 0}, C: CONUS_CENTER[satellite], M1: aimed, M2: aimed}[sector];
  if (!center) throw new Error(`GOES ${satellite} cannot see ${aim.lat}, ${aim.lon}.`);

  const height = sector === 'C' ? Math.round(width * CONUS_ASPECT) : width;
  const step = SECTOR_SPAN[sector] / width;
  return {satellite, sector, viewpoint, width, height, step, x: center.x - ((width - 1) * step) / 2, y: center.y + ((height - 1) * step) / 2};
}

export function pixelAngles({x, y, step}: AbiGrid, column: number, row: number): ScanAngles {
  return {x: x + column * step, y: y - row * step};
}

/** Below the satellite. */
export function pixelKm({step, viewpoint}: AbiGrid): number {
  return (step * viewpoint.height) / 1000;
}
