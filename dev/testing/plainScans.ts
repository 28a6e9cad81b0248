import {abiNamer, type Family} from '@skyperch/dev/noaa/abi/abiName';
import {abiGrid} from '@skyperch/dev/noaa/abi/grid';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import {noaaAddress} from '@skyperch/dev/noaa/names';
import type {MemorySky} from '@skyperch/dev/noaa/sky';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Sector} from '@skyperch/domain/satellites';

interface PlainScan extends Partial<Pick<Parameters<typeof writeAbi>[0], 'channels' | 'deflateLevel'>> {
  sector?: Sector;
  family?: Family;
  aim?: LatLon;
  width?: number;
}

/** Publishes one East file's content under each of these scan times: by default a small CONUS channel 13 at 280 K. */
export async function publishScans(sky: MemorySky, starts: number[], scan: PlainScan = {}): Promise<{addresses: string[]; bytes: Uint8Array}> {
  const {sector = 'C', family = 'L1b-Rad', channels = {13: () => 280}, aim, width = 100} = scan;
  const {bytes} = await writeAbi({grid: abiGrid('east', sector, width, aim), start: starts[0], channels, family, deflateLevel: scan.deflateLevel});
  const addresses = starts.map(start => noaaAddress(abiNamer({satellite: 'east', sector, start}, family)(Number(Object.keys(channels)[0]))));
  for (const address of addresses) sky.put(address, bytes);
  return {addresses, bytes};
}

/** `count` times that end at `last`, oldest first. */
export function timesUpTo(last: number, count: number, step: number): number[] {
  return Array.from({length: count}, (_, index) => last - (count - 1 - index) * step);
}
