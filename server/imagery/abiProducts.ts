import {CHANNEL_NUMBERS} from '@skyperch/domain/products/channels';
import {SECTOR_CADENCE, type Satellite, type Sector} from '@skyperch/domain/satellites';
import {HOUR} from '@skyperch/domain/time';
import type {Family} from '@skyperch/server/imagery/settings';
import type {Settings} from '@skyperch/server/settings';
import type {BucketProduct, KeyFacts} from '@skyperch/server/sources/bucketProduct';
import {goesHost, goesHourFolder, goesStartTime} from '@skyperch/server/sources/goesNames';

export const SECTORS: Sector[] = ['C', 'F', 'M1', 'M2'];

/** The part of a file that holds every channel. */
export const ALL_CHANNELS = 0;

const FAMILY_NAMES: Record<Family, string> = {l1b: 'ABI-L1b-Rad', cmip: 'ABI-L2-CMIP', mcmip: 'ABI-L2-MCMIP'};
const MODE_AND_CHANNEL = /-M(\d)(?:C(\d\d))?_G\d+_s/;

/** One satellite's scans of one sector. */
export interface ScanSource {
  satellite: Satellite;
  sector: Sector;
}

function parseKey(key: string): KeyFacts | null {
  const [time, name] = [goesStartTime(key), MODE_AND_CHANNEL.exec(key)];
  return time === null || !name ? null : {time, part: Number(name.at(2) ?? ALL_CHANNELS)};
}

export function scanModeOf(url: string): number {
  return Number(MODE_AND_CHANNEL.exec(url)?.[1]);
}

export function abiProduct(settings: Settings, {satellite, sector}: ScanSource, family: Family): BucketProduct {
  const familyName = FAMILY_NAMES[family];
  return {
    name: `abi-${satellite}-${sector}-${family}`,
    host: goesHost(settings, satellite),
    period: HOUR,
    // Both mesoscale sectors share one folder, so the prefix reaches into the file's name.
    prefixes: hour => [`${familyName}${sector[0]}/${goesHourFolder(hour)}/OR_${familyName}${sector}`],
    parseKey,
    filesPerPeriod: (HOUR / SECTOR_CADENCE[sector]) * (family === 'mcmip' ? 1 : CHANNEL_NUMBERS.length),
  };
}
