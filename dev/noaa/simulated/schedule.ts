import {publishedAt, type Scan} from '@skyperch/dev/noaa/abi/abiName';
import {abiGrid, type AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {GOES_HOSTS, goesFolder} from '@skyperch/dev/noaa/names';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {satelliteSchema, SECTOR_CADENCE, type Satellite, type Sector} from '@skyperch/domain/satellites';
import {floorTime, HOUR, SECOND} from '@skyperch/domain/time';

/** A little more than the longest loop reaches back. */
const ARCHIVE_HOURS = 50;
const SECTORS: Sector[] = ['F', 'C', 'M1', 'M2'];
const MISHAP_PERIOD = 6 * HOUR;
const START_SECOND: Record<Sector, number> = {F: 20, C: 77, M1: 25, M2: 55};
/** Image width in pixels. Mesoscale channel 2 is twice as wide. */
const COLUMNS: Record<Sector, number> = {F: 1500, C: 1250, M1: 500, M2: 500};

/** A sector with two aims changes between them at each move. */
const MESO_AIMS: Record<Satellite, Partial<Record<Sector, LatLon[]>>> = {
  east: {
    M1: [{lat: 26.5, lon: -71.5}],
    M2: [
      {lat: 35.2, lon: -97.6},
      {lat: 33.6, lon: -98.4},
    ],
  },
  west: {M1: [{lat: 38, lon: -121}], M2: [{lat: 47, lon: -142}]},
};

/** The published scans in the folders that an address or a prefix leads to. */
export function scansUnder(prefix: string, now: number): Scan[] {
  const hours = Array.from({length: ARCHIVE_HOURS}, (_, age) => floorTime(now, HOUR) - age * HOUR);
  const leadsTo = (folder: string): boolean => prefix.startsWith(folder) || folder.startsWith(prefix);
  const satellite = satelliteSchema.options.find(option => prefix.startsWith(GOES_HOSTS[option]));
  if (!satellite) return [];
  return SECTORS.flatMap(sector => hours.filter(start => leadsTo(scanFolder({satellite, sector, start}))).flatMap(hour => scansInHour(satellite, sector, hour, now)));
}

export function scanFolder({satellite, sector, start}: Scan): string {
  return goesFolder(satellite, `ABI-L1b-Rad${sector[0]}`, start);
}

function scansInHour(satellite: Satellite, sector: Sector, hour: number, now: number): Scan[] {
  const starts = Array.from({length: HOUR / SECTOR_CADENCE[sector]}, (_, index) => hour + index * SECTOR_CADENCE[sector] + START_SECOND[sector] * SECOND);
  return starts.map(start => ({satellite, sector, start})).filter(scan => publishedAt(scan) <= now && scan.start !== lastMissingScan(sector, scan.start));
}

/** Each sector skips its first scan after 01, 07, 13 and 19 UTC. This is when the latest would have started. */
function lastMissingScan(sector: Sector, time: number): number {
  return lastMishap(HOUR + START_SECOND[sector] * SECOND, time);
}

/** East's Meso 2 moves at 04, 10, 16 and 22 UTC. */
function lastMesoMove(time: number): number {
  return lastMishap(4 * HOUR, time);
}

export function scanGrid({satellite, sector, start}: Scan, channel: number, detail: number): AbiGrid {
  const aims = MESO_AIMS[satellite][sector];
  const aim = aims?.[Math.floor(lastMesoMove(start) / MISHAP_PERIOD) % aims.length];
  // A multiple of five keeps the rows of CONUS whole.
  const columns = 5 * Math.ceil((COLUMNS[sector] * detail) / 5);
  return abiGrid(satellite, sector, aim && channel === 2 ? 2 * columns : columns, aim);
}

function lastMishap(firstOfDay: number, time: number): number {
  return floorTime(time - firstOfDay, MISHAP_PERIOD) + firstOfDay;
}
