import {goesStamp} from '@skyperch/dev/noaa/names';
import type {Satellite, Sector} from '@skyperch/domain/satellites';
import {SECOND} from '@skyperch/domain/time';

export type Family = 'L1b-Rad' | 'L2-CMIP' | 'L2-MCMIP';

export interface Scan {
  satellite: Satellite;
  sector: Sector;
  start: number;
}

export const SPACECRAFT: Record<Satellite, string> = {east: 'G19', west: 'G18'};

const SCAN_SECONDS: Record<Sector, number> = {F: 571, C: 157, M1: 6, M2: 6};
const LATENCY_SECONDS: Record<Sector, number> = {F: 40, C: 18, M1: 18, M2: 18};

export function scanEnd({sector, start}: Scan): number {
  return start + SCAN_SECONDS[sector] * SECOND;
}

/** When a scan's files reach the bucket. */
export function publishedAt(scan: Scan): number {
  return scanEnd(scan) + LATENCY_SECONDS[scan.sector] * SECOND;
}

/** Names the files of one scan, by channel. */
export function abiNamer(scan: Scan, family: Family): (channel: number) => string {
  const ending = `_${SPACECRAFT[scan.satellite]}_s${goesStamp(scan.start)}_e${goesStamp(scanEnd(scan))}_c${goesStamp(publishedAt(scan))}.nc`;
  return channel => `OR_ABI-${family}${scan.sector}-M6${family === 'L2-MCMIP' ? '' : channelCode(channel)}${ending}`;
}

export function channelCode(channel: number): string {
  return `C${String(channel).padStart(2, '0')}`;
}
