import type {Scan} from '@skyperch/dev/noaa/abi/abiName';
import {LAST_SOLAR_CHANNEL} from '@skyperch/dev/noaa/abi/calibration';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import {expose, type Exposure} from '@skyperch/dev/noaa/simulated/exposure';
import {paintInfraredChannel} from '@skyperch/dev/noaa/simulated/infraredChannels';
import {blankSpace} from '@skyperch/dev/noaa/simulated/mesh';
import {scanGrid} from '@skyperch/dev/noaa/simulated/schedule';
import {paintSolarChannel} from '@skyperch/dev/noaa/simulated/solarChannels';
import {LRUCache} from 'lru-cache';

export interface FileOrder {
  scan: Scan;
  channel: number;
  detail: number;
}

const exposures = new LRUCache<string, Exposure, FileOrder>({max: 3, memoMethod: (_key, _stale, {context}) => expose(context.scan, context.detail)});

export default async function writeSimulatedFile(order: FileOrder): Promise<Uint8Array> {
  const {scan, channel, detail} = order;
  const exposure = exposures.memo(JSON.stringify([scan, detail]), {context: order});
  const pixels = channel <= LAST_SOLAR_CHANNEL ? paintSolarChannel(exposure, channel) : paintInfraredChannel(exposure, channel);
  const grid = scanGrid(scan, channel, detail);
  return (await writeAbi({grid, start: scan.start, channels: {[channel]: blankSpace(grid, pixels)}})).bytes;
}
