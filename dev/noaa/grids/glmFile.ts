import {writeNetcdf, type Variable} from '@skyperch/dev/noaa/abi/netcdf';
import {goesStamp, noaaAddress} from '@skyperch/dev/noaa/names';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';
import {SECOND, toIsoTime} from '@skyperch/domain/time';

export const GLM_CADENCE = 20 * SECOND;

const DEGREES_PER_COUNT = 0.00203128;
/** Event coordinates are packed from this far south and west of the satellite. */
const FIELD_OF_VIEW_DEGREES = 66.56;

export interface GlmScan {
  satellite: Satellite;
  start: number;
}

export interface FlashToWrite extends LatLon {
  secondsAfterStart: number;
  areaKm2: number;
  events: LatLon[];
}

export function getGlmAddress({satellite, start}: GlmScan): string {
  const end = goesStamp(start + GLM_CADENCE);
  return noaaAddress(`OR_GLM-L2-LCFA_G${satellite === 'east' ? 19 : 18}_s${goesStamp(start)}_e${end}_c${end}.nc`);
}

function packUnsigned(values: number[], scale: number, offset: number, units: string): Variable {
  return {
    values: Int16Array.from(values, value => Math.round((value - offset) / scale)),
    attributes: {_Unsigned: 'true', scale_factor: Float32Array.of(scale), add_offset: Float32Array.of(offset), units},
  };
}

/** Declares the dimension `name` for one-dimensional `variables` of equal length. */
function addDimension(name: string, variables: Record<string, Variable>): Record<string, Variable> {
  const coordinate = {values: new Int8Array(Object.values(variables)[0].values.length)};
  return Object.fromEntries(Object.entries({[name]: coordinate, ...variables}).map(([key, variable]) => [key, {...variable, dimensions: [name]}]));
}

/** An LCFA file in the current format, with one group for each flash. */
export function writeGlmFile({satellite, start}: GlmScan, flashes: FlashToWrite[]): Promise<Uint8Array> {
  const ids = flashes.map((_, index) => index + 1);
  const events = flashes.flatMap((flash, index) => flash.events.map(event => ({...event, groupId: ids[index]})));
  const seconds = flashes.map(flash => flash.secondsAfterStart);
  const squareMeters = flashes.map(flash => flash.areaKm2 * 1e6);
  const eventLatitudes = events.map(event => event.lat);
  const eventLongitudes = events.map(event => (event.lon > 0 ? event.lon - 360 : event.lon));
  return writeNetcdf(
    {title: 'GLM L2 Lightning Detections: Events, Groups, and Flashes'},
    {
      ...addDimension('number_of_flashes', {
        flash_id: {values: Int16Array.from(ids)},
        flash_lat: {values: Float32Array.from(flashes, flash => flash.lat)},
        flash_lon: {values: Float32Array.from(flashes, flash => flash.lon)},
        flash_time_offset_of_first_event: packUnsigned(seconds, 0.0003814756, -5, `seconds since ${toIsoTime(start).slice(0, -1).replace('T', ' ')}`),
        flash_area: packUnsigned(squareMeters, 152_601.86, 0, 'm2'),
      }),
      ...addDimension('number_of_groups', {group_id: {values: Int32Array.from(ids)}, group_parent_flash_id: {values: Int16Array.from(ids)}}),
      ...addDimension('number_of_events', {
        event_parent_group_id: {values: Int32Array.from(events, event => event.groupId)},
        event_lat: packUnsigned(eventLatitudes, DEGREES_PER_COUNT, -FIELD_OF_VIEW_DEGREES, 'degrees_north'),
        event_lon: packUnsigned(eventLongitudes, DEGREES_PER_COUNT, SATELLITES[satellite].longitude - FIELD_OF_VIEW_DEGREES, 'degrees_east'),
      }),
    },
  );
}
