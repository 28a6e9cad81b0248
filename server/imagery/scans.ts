import {scanCadence} from '@skyperch/domain/loopGaps';
import {CHANNELS, type Channel} from '@skyperch/domain/products/channels';
import {abiProduct, ALL_CHANNELS, scanModeOf, type ScanSource} from '@skyperch/server/imagery/abiProducts';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {Family} from '@skyperch/server/imagery/settings';
import {HEIGHT_CHANNEL} from '@skyperch/server/parallax/cloudHeight';
import type {IndexedFile} from '@skyperch/server/sources/bucketProduct';

const NEAR_CADENCES = 3;
const SLOWEST_MODE = 3;

export interface ScanQuery extends ScanSource {
  channels: Channel[];
  /** Whether 2 km is fine enough for every channel. */
  isCoarse: boolean;
  /** If true, only scans with a `heightImage` are complete. */
  parallax?: boolean;
}

export interface ScanImage {
  channel: Channel;
  file: IndexedFile;
}

/** A scan that has every wanted channel. Its images come finest channel first. */
export interface Scan {
  time: number;
  cadence: number;
  images: ScanImage[];
  /** The channel that gives cloud heights, if it is listed. */
  heightImage?: ScanImage;
}

export interface ScanSurvey {
  /** Oldest first. */
  scans: Scan[];
  /** The scans that would be among them but for a damaged file. */
  damagedTimes: number[];
}

/** The multi-channel file has everything at 2 km and comes last, so it is preferred only where it saves reading a finer file. */
function familiesInOrder(channel: Channel, isCoarse: boolean): Family[] {
  if (CHANNELS[channel].resolutionKm === 2) return ['l1b', 'cmip', 'mcmip'];
  return isCoarse ? ['mcmip', 'l1b', 'cmip'] : ['l1b', 'cmip'];
}

export async function surveyScans({settings, sources}: ImageryContext, query: ScanQuery, from: number, to: number): Promise<ScanSurvey> {
  const surveys = new Map(
    await Promise.all(settings.IMAGERY_FAMILIES.map(async family => [family, await sources.index.survey(abiProduct(settings, query, family), from, to)] as const)),
  );
  const channels = query.channels.toSorted((a, b) => CHANNELS[a].resolutionKm - CHANNELS[b].resolutionKm);
  const filesBestLast = (channel: Channel, state: 'files' | 'damaged'): IndexedFile[] =>
    familiesInOrder(channel, query.isCoarse)
      .reverse()
      .flatMap(family => surveys.get(family)?.[state].filter(({part}) => part === channel || part === ALL_CHANNELS) ?? []);

  const indexByTime = (channel: Channel): Map<number, IndexedFile> => new Map(filesBestLast(channel, 'files').map(file => [file.time, file]));
  const requiredChannels: Channel[] = query.parallax ? [...channels, HEIGHT_CHANNEL] : channels;
  const bestFiles = requiredChannels.map(indexByTime);
  const heightFiles = indexByTime(HEIGHT_CHANNEL);
  const isComplete = (time: number): boolean => bestFiles.every(files => files.has(time));
  const toScan = (time: number): Scan => {
    const images = channels.map((channel, index) => ({channel, file: bestFiles[index].get(time) as IndexedFile}));
    const heightFile = heightFiles.get(time);
    return {time, cadence: scanCadence(query.sector, scanModeOf(images[0].file.url)), images, heightImage: heightFile && {channel: HEIGHT_CHANNEL, file: heightFile}};
  };
  const damagedTimes = new Set(requiredChannels.flatMap(channel => filesBestLast(channel, 'damaged')).map(file => file.time));
  return {
    scans: [...bestFiles[0].keys()]
      .filter(isComplete)
      .sort((a, b) => a - b)
      .map(toScan),
    damagedTimes: [...damagedTimes].filter(time => !isComplete(time)).sort((a, b) => a - b),
  };
}

/** The start of the oldest scan that can count as near this instant, in any scan mode. */
export function earliestNear({sector}: ScanSource, time: number): number {
  return time - NEAR_CADENCES * scanCadence(sector, SLOWEST_MODE);
}

/** The newest scan that started at or before the instant, unless that was more than three cadences earlier. */
export function scanNear(scans: Scan[], time: number): Scan | undefined {
  const scan = scans.findLast(candidate => candidate.time <= time);
  return scan && time - scan.time <= NEAR_CADENCES * scan.cadence ? scan : undefined;
}

export async function findScanNear(context: ImageryContext, query: ScanQuery, time: number): Promise<Scan | undefined> {
  return scanNear((await surveyScans(context, query, earliestNear(query, time), time)).scans, time);
}
