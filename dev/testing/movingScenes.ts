import {abiGrid, pixelAngles, type AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import {chance} from '@skyperch/dev/noaa/scene/curves';
import type {MemorySky} from '@skyperch/dev/noaa/sky';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround} from '@skyperch/domain/geo/fixedGrid';
import {getDestination} from '@skyperch/domain/geo/greatCircle';
import {HOUR} from '@skyperch/domain/time';
import {KILOMETERS_PER_NAUTICAL_MILE} from '@skyperch/domain/units';

const MESO_PIXEL_COUNT = 500;

export interface Velocity {
  knots: number;
  heading: number;
}

interface MovingScene {
  center: LatLon;
  times: number[];
  getKelvin: (position: LatLon, time: number) => number;
  /** The amplitude of uniform noise, which differs from scan to scan but not from run to run. */
  noiseKelvin: number;
  pixelCount?: number;
}

export function advancePosition(position: LatLon, {knots, heading}: Velocity, duration: number): LatLon {
  return getDestination(position, heading, (knots * KILOMETERS_PER_NAUTICAL_MILE * duration) / HOUR);
}

/** The middle `pixelCount` square of an East mesoscale sector, at the real 2 km resolution. */
function createCroppedGrid(center: LatLon, pixelCount: number): AbiGrid {
  const grid = abiGrid('east', 'M1', MESO_PIXEL_COUNT, center);
  const margin = (MESO_PIXEL_COUNT - pixelCount) / 2;
  return {...grid, ...pixelAngles(grid, margin, margin), width: pixelCount, height: pixelCount};
}

/** Publishes one Meso 1 channel 13 file for each of `times`, and returns their addresses. */
export async function publishMovingScene(sky: MemorySky, {center, times, getKelvin, noiseKelvin, pixelCount = 80}: MovingScene): Promise<string[]> {
  const grid = createCroppedGrid(center, pixelCount);
  const positions = Array.from({length: pixelCount ** 2}, (_, index) => anglesToGround(grid.viewpoint, pixelAngles(grid, index % pixelCount, Math.floor(index / pixelCount))));
  const addresses: string[] = [];
  for (const [scanIndex, start] of times.entries()) {
    const pixels = Float32Array.from(positions, (position, index) => (position ? getKelvin(position, start) + noiseKelvin * (2 * chance(index, scanIndex) - 1) : NaN));
    const {address, bytes} = await writeAbi({grid, start, channels: {13: pixels}});
    sky.put(address, bytes);
    addresses.push(address);
  }
  return addresses;
}
