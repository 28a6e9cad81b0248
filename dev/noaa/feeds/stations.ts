import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {getPressureSystems} from '@skyperch/dev/noaa/feeds/surface';
import {formatTimestamp, padNumber, type FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {bell, chance, ramp} from '@skyperch/dev/noaa/scene/curves';
import {eastingOf, groundAt, LAND} from '@skyperch/dev/noaa/scene/ground';
import {lengthOf, movedBy, offsetFrom, turned} from '@skyperch/dev/noaa/scene/plane';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {clamp, createRange, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {DAY, floorTime, HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {gzipSync} from 'node:zlib';

const HPA_PER_INCH = 33.8639;
const STATION_SPACING = 1.4;
const CONDITIONS = [
  {cover: 'CLR', base: 0, miles: 10, weather: '', category: 'VFR'},
  {cover: 'FEW', base: 6000, miles: 10, weather: '', category: 'VFR'},
  {cover: 'SCT', base: 4500, miles: 10, weather: '', category: 'VFR'},
  {cover: 'BKN', base: 2400, miles: 7, weather: '', category: 'MVFR'},
  {cover: 'OVC', base: 800, miles: 3, weather: '-RA', category: 'IFR'},
  {cover: 'OVC', base: 300, miles: 1, weather: 'RA BR', category: 'LIFR'},
];

interface Station extends LatLon {
  id: string;
  /** Per-station random value in [0, 1]. */
  noise: number;
}

/** Synthetic airports on land, about `spacing` degrees apart. */
export function createStations(spacing: number): Station[] {
  const gridPoints = createRange(25, 49, spacing).flatMap(lat => createRange(-124, -67, spacing * 1.25).map(lon => ({lat, lon})));
  return gridPoints
    .map(({lat, lon}, index) => ({
      id: `K${[676, 26, 1].map(unit => String.fromCharCode(65 + (Math.floor((index * 7919) / unit) % 26))).join('')}`,
      lat: lat + spacing * 0.7 * (chance(index, 0) - 0.5),
      lon: lon + spacing * (chance(index, 1) - 0.5),
      noise: chance(index, 2),
    }))
    .filter(({lat, lon}) => groundAt(LAND, eastingOf(lon), lat) > 0.5);
}

/** The wind follows the isobars, the air is moist east of the dryline, and cloud thickens toward low pressure. */
function simulateObservation(
  station: Station,
  time: number,
): {temperature: number; dewpoint: number; pressure: number; direction: number; knots: number; groups: string} & (typeof CONDITIONS)[number] {
  const systems = getPressureSystems(time);
  const getPressure = (east: number, north: number): number =>
    systems.reduce((sum, {center, pressureHpa, radiusKm}) => sum + (pressureHpa - 1013) * bell(lengthOf(offsetFrom(center, movedBy(station, {east, north}))), radiusKm), 1013);
  const pressure = getPressure(0, 0);
  const wind = turned({east: getPressure(100, 0) - pressure, north: getPressure(0, 100) - pressure}, 1.8 + 0.4 * station.noise);
  const knots = Math.round(9 * lengthOf(wind));
  const direction = knots && (10 * Math.round(Math.atan2(wind.east, wind.north) / RADIANS_PER_DEGREE / 10 + 18) || 360);
  const dryness = ramp(station.lon, -99, -104) * ramp(station.lon, -124, -118);
  const temperature = 26 - 0.9 * (station.lat - 30) + 5 * Math.cos(2 * Math.PI * (time / DAY + station.lon / 360 - 0.63)) + 2 * station.noise;
  const condition = CONDITIONS[clamp(Math.round((1017 - pressure) / 5.5 + 2 * station.noise - 3 * dryness), 0, CONDITIONS.length - 1)];
  const dewpoint = temperature - (condition.base || 5000) / 600 - 14 * dryness;
  const groups = [
    `${padNumber(direction, 3)}${padNumber(knots, 2)}KT ${condition.miles}SM`,
    condition.weather,
    condition.cover + (condition.base ? padNumber(condition.base / 100, 3) : ''),
  ];
  return {...condition, temperature, dewpoint, pressure, direction, knots, groups: groups.filter(Boolean).join(' ')};
}

function writeElements({id, lat, lon}: Station, values: Record<string, string | number>): string {
  return Object.entries({station_id: id, latitude: lat.toFixed(4), longitude: lon.toFixed(4), ...values})
    .map(([name, value]) => `<${name}>${value}</${name}>`)
    .join('');
}

export function writeMetar(station: Station, time: number): string {
  const observation = simulateObservation(station, time);
  const formatDegrees = (value: number): string => (value < 0 ? 'M' : '') + padNumber(Math.abs(value), 2);
  const values = {
    raw_text: `METAR ${station.id} ${formatTimestamp(time, 6, 12)}Z ${observation.groups} ${formatDegrees(observation.temperature)}/${formatDegrees(observation.dewpoint)} A${padNumber((100 * observation.pressure) / HPA_PER_INCH, 4)} RMK AO2`,
    observation_time: toIsoTime(time),
    temp_c: observation.temperature.toFixed(1),
    dewpoint_c: observation.dewpoint.toFixed(1),
    wind_dir_degrees: observation.knots > 0 && observation.knots < 3 ? 'VRB' : observation.direction,
    wind_speed_kt: observation.knots,
    visibility_statute_mi: observation.miles === 10 ? '10+' : observation.miles,
    altim_in_hg: (observation.pressure / HPA_PER_INCH).toFixed(2),
    sea_level_pressure_mb: observation.pressure.toFixed(1),
    wx_string: observation.weather,
    flight_category: observation.category,
  };
  return `<METAR>${writeElements(station, values)}<sky_condition sky_cover="${observation.cover}"${observation.base ? ` cloud_base_ft_agl="${observation.base}"` : ''}/></METAR>`;
}

export function writeTaf(station: Station, issued: number): string {
  const changeTime = issued + DAY / 2;
  const text = `TAF ${station.id} ${formatTimestamp(issued, 6, 12)}Z ${formatTimestamp(issued, 6, 10)}/${formatTimestamp(issued + DAY, 6, 10)} ${simulateObservation(station, issued).groups} FM${formatTimestamp(changeTime, 6, 12)} ${simulateObservation(station, changeTime).groups}`;
  return `<TAF>${writeElements(station, {raw_text: `<![CDATA[${text.replaceAll('10SM', 'P6SM')}]]>`, issue_time: toIsoTime(issued), valid_time_to: toIsoTime(issued + DAY)})}</TAF>`;
}

export function writeCache(records: string[]): Uint8Array {
  return gzipSync(`<?xml version="1.0" encoding="UTF-8"?><response><data num_results="${records.length}">${records.join('')}</data></response>`);
}

export function createStationFiles(now: number): FeedFiles {
  const latestTime = floorTime(now, 20 * MINUTE) - 5 * MINUTE;
  // The real cache holds only the latest report. Earlier ones give a new dev server history for its first loop.
  const observationTimes = [...createRange(floorTime(now, HOUR) - 2 * HOUR - 5 * MINUTE, latestTime - MINUTE, HOUR), latestTime];
  return {
    [FEED_ADDRESSES.metars]: () => writeCache(createStations(STATION_SPACING).flatMap(station => observationTimes.map(time => writeMetar(station, time)))),
    [FEED_ADDRESSES.tafs]: () => writeCache(createStations(STATION_SPACING).map(station => writeTaf(station, floorTime(now, 6 * HOUR)))),
  };
}
