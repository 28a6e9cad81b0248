import type {Frame, FrameList} from '@skyperch/domain/frames';
import {archiveStart} from '@skyperch/domain/loop';
import {SECTOR_CADENCE, type Satellite} from '@skyperch/domain/satellites';
import {floorTime, SECOND, toIsoTime} from '@skyperch/domain/time';

export interface FramesParams {
  sat: Satellite;
  view: string;
  product: string;
  count: number;
  to?: string;
  after?: string;
}

const CADENCE = SECTOR_CADENCE.C;

const CONUS_GRID: Pick<Frame, 'width' | 'height' | 'projection' | 'extent' | 'levels'> = {
  width: 2500,
  height: 1500,
  projection: '+proj=geos +sweep=x +lon_0=-75 +h=35786023 +a=6378137 +b=6356752.31414 +units=m',
  extent: [-3627271, 1583174, 1382772, 4589200],
  levels: [
    {width: 625, height: 375, columns: 1, rows: 1},
    {width: 1250, height: 750, columns: 1, rows: 1},
    {width: 2500, height: 1500, columns: 2, rows: 2},
  ],
};

/** The response of `GET /frames` at `now`, for an archive with a CONUS scan every five minutes over the free tier's window. */
export function createFrameList({sat, view, product, count, to, after}: FramesParams, now: number): FrameList {
  const startTime = archiveStart('free', now);
  const scanCount = Math.floor((floorTime(now, CADENCE) - startTime) / CADENCE) + 1;
  const allScanTimes = Array.from({length: scanCount}, (_, index) => toIsoTime(floorTime(now, CADENCE) - index * CADENCE)).reverse();
  const scanTimes = after ? allScanTimes.filter(scanTime => scanTime > after).slice(0, count) : allScanTimes.filter(scanTime => !to || scanTime <= to).slice(-count);
  return {
    frames: scanTimes.map(scanTime => ({
      ...CONUS_GRID,
      satellite: sat,
      viewId: view,
      productId: product,
      scanTime,
      tileUrlTemplate: `/tiles/${sat}.${view}.${product}.${scanTime}/{z}/{x}/{y}`,
    })),
    gaps: [],
    archiveStart: toIsoTime(startTime),
    sector: 'C',
    cadenceSeconds: CADENCE / SECOND,
  };
}
