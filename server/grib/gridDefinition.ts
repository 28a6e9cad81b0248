import {wrapLongitude, type LatLon} from '@skyperch/domain/geo/coordinates';
import {GribError} from '@skyperch/server/grib/gribError';
import type {Section} from '@skyperch/server/grib/section';

const MICRODEGREES_PER_DEGREE = 1e6;
const MILLIMETERS_PER_METER = 1000;
const MISSING_UINT32 = 0xffffffff;

/** The largest grid in use is the 14000 × 7000 rotation track. */
const MAX_POINT_COUNT = 100_000_000;
const MAX_DIMENSION = 20_000;

/** Flag table 3.4. No other flag may be set: columns run west to east, and rows are contiguous. */
const ROWS_RUN_NORTHWARD = 0x40;
/** Flag table 3.3. */
const WINDS_ARE_GRID_RELATIVE = 0x08;

/** Code table 3.2: the spheres of fixed radius, in meters. */
const EARTH_RADII: Partial<Record<number, number>> = {0: 6_367_470, 6: 6_371_229, 8: 6_371_200};

interface GridBase {
  width: number;
  height: number;
  firstPoint: LatLon;
  /** In degrees on a lat/lon grid, and in meters on a Lambert grid. `rowStep` is negative when rows run southward. */
  columnStep: number;
  rowStep: number;
}

export interface LatLonGrid extends GridBase {
  kind: 'lat-lon';
}

export interface LambertGrid extends GridBase {
  kind: 'lambert';
  earthRadius: number;
  centralLongitude: number;
  standardParallels: [number, number];
  hasGridRelativeWinds: boolean;
}

export type GribGrid = LatLonGrid | LambertGrid;

function readAngle(section: Section, octet: number): number {
  return section.readSigned(octet, 4) / MICRODEGREES_PER_DEGREE;
}

function readPoint(section: Section, octet: number): LatLon {
  return {lat: readAngle(section, octet), lon: wrapLongitude(readAngle(section, octet + 4))};
}

function readRowDirection(section: Section, octet: number): 1 | -1 {
  const scanningMode = section.readUnsigned(octet);
  if (scanningMode & ~ROWS_RUN_NORTHWARD) throw new GribError(`scanning mode ${scanningMode} is not supported`);
  return scanningMode === ROWS_RUN_NORTHWARD ? 1 : -1;
}

function readDimensions(section: Section): Pick<GridBase, 'width' | 'height'> {
  const pointCount = section.readUnsigned(7, 4);
  const width = section.readUnsigned(31, 4);
  const height = section.readUnsigned(35, 4);
  if (pointCount === 0 || width * height !== pointCount) throw new GribError(`a grid of ${width} × ${height} does not match its point count of ${pointCount}`);
  if (pointCount > MAX_POINT_COUNT || Math.max(width, height) > MAX_DIMENSION) throw new GribError(`a grid of ${width} × ${height} exceeds the size limit`);
  return {width, height};
}

function readLatLonGrid(section: Section): LatLonGrid {
  const basicAngle = section.readUnsigned(39, 4);
  if (basicAngle !== 0 && basicAngle !== MISSING_UINT32 && section.readUnsigned(43, 4) / basicAngle !== MICRODEGREES_PER_DEGREE) {
    throw new GribError('angle units other than microdegrees are not supported');
  }
  return {
    kind: 'lat-lon',
    ...readDimensions(section),
    firstPoint: readPoint(section, 47),
    columnStep: readAngle(section, 64),
    rowStep: readAngle(section, 68) * readRowDirection(section, 72),
  };
}

function readLambertGrid(section: Section): LambertGrid {
  const earthShape = section.readUnsigned(15);
  const earthRadius = EARTH_RADII[earthShape];
  if (!earthRadius) throw new GribError(`earth shape ${earthShape} is not supported on a Lambert grid`);
  if (section.readUnsigned(64) !== 0) throw new GribError('Lambert grids centered on the South Pole are not supported');
  return {
    kind: 'lambert',
    ...readDimensions(section),
    firstPoint: readPoint(section, 39),
    columnStep: section.readUnsigned(56, 4) / MILLIMETERS_PER_METER,
    rowStep: (section.readUnsigned(60, 4) / MILLIMETERS_PER_METER) * readRowDirection(section, 65),
    earthRadius,
    centralLongitude: wrapLongitude(readAngle(section, 52)),
    standardParallels: [readAngle(section, 66), readAngle(section, 70)],
    hasGridRelativeWinds: (section.readUnsigned(47) & WINDS_ARE_GRID_RELATIVE) !== 0,
  };
}

/** Parses section 3. */
export function readGrid(section: Section): GribGrid {
  const template = section.readUnsigned(13, 2);
  if (template === 0) return readLatLonGrid(section);
  if (template === 30) return readLambertGrid(section);
  throw new GribError(`grid definition template 3.${template} is not supported`);
}
