import type {NamedImage} from '@skyperch/dev/noaa/names';
import {findRecordings} from '@skyperch/dev/noaa/replay/folderSky';
import type {Satellite, Sector} from '@skyperch/domain/satellites';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {existsSync} from 'node:fs';

const SECTOR_VIEWS: Record<Sector, string> = {C: 'conus', F: 'disk', M1: 'meso1', M2: 'meso2'};

/** True Color, then what shows weather by day and by night: the windows, then water vapor. */
const PRODUCTS_BEST_FIRST = [
  {productId: 'true-color', channels: [1, 2, 3, 7, 13]},
  ...[13, 14, 15, 11, 7, 9, 8, 10, 16, 12, 2, 1, 3, 5, 6, 4].map(channel => ({productId: `c${String(channel).padStart(2, '0')}`, channels: [channel]})),
];

export interface Opening {
  satellite: Satellite;
  viewId: string;
  productId: string;
}

interface ReplaySurvey {
  startTime: number;
  /** Absent when the folder holds no ABI image. */
  opening?: Opening;
}

/** When a replay's clock starts, and what the app should show first. */
export async function surveyReplay(folder: string, now?: number): Promise<ReplaySurvey> {
  if (!existsSync(folder)) throw new Error(`There is no replay folder at ${folder}.`);
  const recordings = await findRecordings(folder);
  const startTime = now ?? Math.max(...recordings.flatMap(({time}) => time ?? [])) + MINUTE;
  if (!Number.isFinite(startTime)) throw new Error(`No file in ${folder} has a NOAA name to take the time from. Give one with --now, such as --now 2024-05-09T21:00:00Z.`);

  const images = recordings.flatMap(({image}) => image ?? []).sort((first, second) => second.start - first.start);
  const nearest = images.find(({start}) => start <= startTime) ?? images.at(-1);
  return {startTime, opening: nearest && bestOpening(images.filter(({start}) => start <= nearest.start && start > nearest.start - HOUR))};
}

function bestOpening(images: NamedImage[]): Opening | undefined {
  const scanHolds = ({satellite, sector, start}: NamedImage, channel: number): boolean =>
    images.some(image => image.start === start && image.satellite === satellite && image.sector === sector && image.channels.includes(channel));

  for (const {productId, channels} of PRODUCTS_BEST_FIRST) {
    const scan = images.find(image => channels.every(channel => scanHolds(image, channel)));
    if (scan) return {satellite: scan.satellite, viewId: SECTOR_VIEWS[scan.sector], productId};
  }
  return undefined;
}
