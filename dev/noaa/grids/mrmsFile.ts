import {listReflectivityEchoes, listSwathEchoes, type Echo} from '@skyperch/dev/noaa/grids/radarEchoes';
import {packPng, writeGribMessage, type Scaling} from '@skyperch/dev/noaa/grids/writeGrib';
import {noaaAddress} from '@skyperch/dev/noaa/names';
import {offsetFrom} from '@skyperch/dev/noaa/scene/plane';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import type {LatLonGrid} from '@skyperch/server/grib/gridDefinition';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {gzipSync} from 'node:zlib';
import type {PngOptions} from 'sharp';

export interface MrmsScan {
  /** Such as `MESH_00.50`. */
  product: string;
  time: number;
}

/** Packed codes are whole units above `noCoverageValue`. */
interface SimulatedProduct {
  noCoverageValue: number;
  noEchoValue: number;
  echoes: Echo[];
}

const PARAMETERS_BY_PREFIX = {MESH_Max: '209/3/30', MESH: '209/3/28', RotationTrack: '209/3/3'};
const REFLECTIVITY_PARAMETER = '209/10/0';

/** The CONUS domain with cells of `step` degrees. MRMS uses 0.01, and 0.005 for rotation. */
export function createMrmsGrid(step: number): LatLonGrid {
  return {kind: 'lat-lon', width: Math.round(70 / step), height: Math.round(35 / step), firstPoint: {lat: 55 - step / 2, lon: -130 + step / 2}, columnStep: step, rowStep: -step};
}

export function getMrmsAddress({product, time}: MrmsScan): string {
  return noaaAddress(`MRMS_${product}_${toIsoTime(time).slice(0, 19).replace(/[-:]/g, '').replace('T', '-')}.grib2.gz`);
}

export async function writeMrmsFile({product, time}: MrmsScan, grid: LatLonGrid, codes: Uint8Array | Uint16Array, scaling: Scaling, options?: PngOptions): Promise<Buffer> {
  const parameter = Object.entries(PARAMETERS_BY_PREFIX).find(([prefix]) => product.startsWith(prefix))?.[1] ?? REFLECTIVITY_PARAMETER;
  const field = {product: {parameter, surfaceType: 102, surfaceValue: 500}, values: await packPng(codes, grid, scaling, options)};
  return gzipSync(writeGribMessage({grid, referenceTime: time, fields: [field]}));
}

function simulateProduct({product, time}: MrmsScan): SimulatedProduct {
  const duration = Number(/(\d+)min/.exec(product)?.[1] ?? 0) * MINUTE;
  if (product.startsWith('MESH')) return {noCoverageValue: -3, noEchoValue: -1, echoes: listSwathEchoes(time, duration, 68, 7)};
  if (product.startsWith('RotationTrack')) return {noCoverageValue: 0, noEchoValue: 0, echoes: listSwathEchoes(time, duration, 20, 3)};
  return {noCoverageValue: -999, noEchoValue: -99, echoes: listReflectivityEchoes(time)};
}

/** Fills a superellipse around the lower 48 states and the hurricane with `code`. */
function fillCoverage(codes: Uint16Array, grid: LatLonGrid, code: number): void {
  const {toGrid, toGround} = createGridProjection(grid);
  for (let row = 0; row < grid.height; row++) {
    const {lat} = toGround({column: 0, row});
    const halfWidth = 33 * Math.max(1 - ((lat - 37) / 16) ** 4, 0) ** 0.25;
    const [start, end] = [-halfWidth, halfWidth].map(offset => row * grid.width + Math.round(toGrid({lat, lon: -95.5 + offset}).column));
    codes.fill(code, start, end);
  }
}

function drawEcho(codes: Uint16Array, grid: LatLonGrid, {center, radiusKm, getValue}: Echo, referenceValue: number): void {
  const middle = createGridProjection(grid).toGrid(center);
  const cellKm = offsetFrom(center, {lat: center.lat - grid.rowStep, lon: center.lon + grid.columnStep});
  const [columnRadius, rowRadius] = [radiusKm / cellKm.east, radiusKm / cellKm.north];
  for (let row = Math.max(Math.ceil(middle.row - rowRadius), 0); row < middle.row + rowRadius; row++) {
    for (let column = Math.ceil(middle.column - columnRadius); column < middle.column + columnRadius; column++) {
      const value = Math.round(getValue({east: (column - middle.column) * cellKm.east, north: (middle.row - row) * cellKm.north}));
      const index = row * grid.width + column;
      if (value > 0) codes[index] = Math.max(codes[index], value - referenceValue);
    }
  }
}

export function writeSimulatedMrms({step, ...scan}: MrmsScan & {step: number}): Promise<Buffer> {
  const grid = createMrmsGrid(step);
  const {noCoverageValue, noEchoValue, echoes} = simulateProduct(scan);
  const codes = new Uint16Array(grid.width * grid.height);
  fillCoverage(codes, grid, noEchoValue - noCoverageValue);
  for (const echo of echoes) drawEcho(codes, grid, echo, noCoverageValue);
  return writeMrmsFile(scan, grid, codes, {referenceValue: noCoverageValue, binaryScale: 0, decimalScale: 0}, {adaptiveFiltering: false});
}
