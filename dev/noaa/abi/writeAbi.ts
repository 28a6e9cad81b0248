import {abiNamer, channelCode, publishedAt, scanEnd, SPACECRAFT, type Family, type Scan} from '@skyperch/dev/noaa/abi/abiName';
import {bandConstants, imageryPacking, packCounts, radiancePacking} from '@skyperch/dev/noaa/abi/calibration';
import {pixelKm, type AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {writeNetcdf, type Attributes, type Variable} from '@skyperch/dev/noaa/abi/netcdf';
import {noaaAddress} from '@skyperch/dev/noaa/names';
import {SATELLITES} from '@skyperch/domain/satellites';
import {SECOND, toIsoTime} from '@skyperch/domain/time';

const EPOCH = '2000-01-01 12:00:00';
const SCENE_NAMES = {F: 'Full Disk', C: 'CONUS', M1: 'Mesoscale', M2: 'Mesoscale'};

/** Reflectance factors (1 is 100 %) for channels 1 to 6 and kelvin for the rest, in rows from the north. NaN is no value. */
type Pixels = Float32Array | ((column: number, row: number) => number);
type Variables = Record<string, Variable>;

interface AbiContent {
  grid: AbiGrid;
  start: number;
  /** By channel number. Only an MCMIP file holds more than one. */
  channels: Record<number, Pixels>;
  family?: Family;
  deflateLevel?: number;
}

/** One ABI image file, with NOAA's name for it and its address in NOAA's bucket. */
export async function writeAbi(content: AbiContent): Promise<{name: string; address: string; bytes: Uint8Array}> {
  const {grid, start, channels, family = 'L1b-Rad'} = content;
  const numbers = Object.keys(channels).map(Number);
  if (family !== 'L2-MCMIP' && numbers.length !== 1) throw new Error(`An ${family} file holds one channel, not ${numbers.length}.`);

  const scan = {...grid, start};
  const name = abiNamer(scan, family)(numbers[0]);
  const variables = {...gridVariables(grid), ...timeVariables(scan)};
  for (const channel of numbers) {
    const suffix = family === 'L2-MCMIP' ? `_${channelCode(channel)}` : '';
    for (const [key, variable] of Object.entries(createChannelVariables(content, family, channel))) variables[key + suffix] = variable;
  }
  return {name, address: noaaAddress(name), bytes: await writeNetcdf(fileAttributes(scan, name), variables)};
}

function fileAttributes(scan: Scan & AbiGrid, name: string): Attributes {
  const inTenths = (instant: number): string => `${toIsoTime(instant).slice(0, 21)}Z`;
  return {
    title: 'Simulated ABI imagery, not an observation',
    dataset_name: name,
    platform_ID: SPACECRAFT[scan.satellite],
    orbital_slot: `GOES-${SATELLITES[scan.satellite].name}`,
    scene_id: SCENE_NAMES[scan.sector],
    spatial_resolution: `${Number(pixelKm(scan).toFixed(1))}km at nadir`,
    timeline_id: 'ABI Mode 6',
    time_coverage_start: inTenths(scan.start),
    time_coverage_end: inTenths(scanEnd(scan)),
    date_created: inTenths(publishedAt(scan)),
  };
}

function gridVariables({viewpoint, width, height, x, y, step}: AbiGrid): Variables {
  const axis = (name: string, length: number, first: number, increment: number): Variable => ({
    values: Int16Array.from({length}, (_, index) => index),
    dimensions: [name],
    attributes: {scale_factor: Float32Array.of(increment), add_offset: Float32Array.of(first), units: 'rad'},
  });
  return {
    y: axis('y', height, y, -step),
    x: axis('x', width, x, step),
    goes_imager_projection: {
      values: Int32Array.of(0),
      attributes: {
        grid_mapping_name: 'geostationary',
        perspective_point_height: Float64Array.of(viewpoint.height),
        semi_major_axis: Float64Array.of(viewpoint.equatorialRadius),
        semi_minor_axis: Float64Array.of(viewpoint.polarRadius),
        latitude_of_projection_origin: Float64Array.of(0),
        longitude_of_projection_origin: Float64Array.of(viewpoint.longitude),
        sweep_angle_axis: 'x',
      },
    },
    yaw_flip_flag: {values: Int8Array.of(0)},
    ...scalars({nominal_satellite_subpoint_lat: 0, nominal_satellite_subpoint_lon: viewpoint.longitude, nominal_satellite_height: viewpoint.height / 1000}),
  };
}

function timeVariables(scan: Scan): Variables {
  const middle = (scan.start + scanEnd(scan)) / 2;
  return {
    t: {values: Float64Array.of((middle - Date.parse(`${EPOCH}Z`)) / SECOND), attributes: {units: `seconds since ${EPOCH}`}},
    ...scalars({earth_sun_distance_anomaly_in_AU: 1}),
  };
}

function createChannelVariables({grid, channels, deflateLevel}: AbiContent, family: Family, channel: number): Variables {
  const packing = family === 'L1b-Rad' ? radiancePacking(channel) : imageryPacking(channel);
  const generateRows = (firstRow: number, rowCount: number): Float32Array => getRows(grid, channels[channel], firstRow, rowCount);
  const shared = {_Unsigned: 'true', grid_mapping: 'goes_imager_projection'};
  return {
    [family === 'L1b-Rad' ? 'Rad' : 'CMI']: {
      values: (firstRow, rowCount) => packCounts(generateRows(firstRow, rowCount), packing),
      deflateLevel,
      dimensions: ['y', 'x'],
      attributes: {
        ...shared,
        _FillValue: Int16Array.of(packing.fill),
        valid_range: Int16Array.of(0, packing.highestCount),
        scale_factor: Float32Array.of(packing.scale),
        add_offset: Float32Array.of(packing.offset),
        units: packing.units,
      },
    },
    DQF: {values: (firstRow, rowCount) => getQualityFlags(generateRows(firstRow, rowCount)), dimensions: ['y', 'x'], attributes: {...shared, _FillValue: Int8Array.of(-1)}},
    band_id: {values: Int8Array.of(channel)},
    ...scalars(bandConstants(channel)),
  };
}

function getRows({width}: AbiGrid, pixels: Pixels, firstRow: number, rowCount: number): Float32Array {
  if (typeof pixels !== 'function') return pixels.subarray(firstRow * width, (firstRow + rowCount) * width);
  const values = new Float32Array(rowCount * width);
  for (let row = 0; row < rowCount; row++) for (let column = 0; column < width; column++) values[row * width + column] = pixels(column, firstRow + row);
  return values;
}

function getQualityFlags(values: Float32Array): Int8Array {
  const flags = new Int8Array(values.length);
  for (let index = 0; index < values.length; index++) if (Number.isNaN(values[index])) flags[index] = -1;
  return flags;
}

function scalars(values: Record<string, number>): Variables {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, {values: Float32Array.of(value)}]));
}
