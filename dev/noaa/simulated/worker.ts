import {LAST_SOLAR_CHANNEL} from '@skyperch/dev/noaa/abi/calibration';
import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import {getExposure} from '@skyperch/dev/noaa/simulated/exposure';
import {paintInfraredChannel} from '@skyperch/dev/noaa/simulated/infraredChannels';
import {blankSpace} from '@skyperch/dev/noaa/simulated/mesh';
import {paintSolarChannel} from '@skyperch/dev/noaa/simulated/solarChannels';

export interface FileOrder {
  grid: AbiGrid;
  start: number;
  channel: number;
}

export default async function writeSimulatedFile({grid, start, channel}: FileOrder): Promise<Uint8Array> {
  const paint = channel <= LAST_SOLAR_CHANNEL ? paintSolarChannel : paintInfraredChannel;
  const pixels = blankSpace(grid, paint(getExposure({grid, time: start}), channel));
  // The file is served at a fixed size, so compression would only cost time.
  const {bytes} = await writeAbi({grid, start, channels: {[channel]: pixels}, deflateLevel: 0});
  return bytes;
}
