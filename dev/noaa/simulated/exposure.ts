import type {Scan} from '@skyperch/dev/noaa/abi/abiName';
import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {paintMatter, type Stratum} from '@skyperch/dev/noaa/simulated/paintMatter';
import {scanGrid} from '@skyperch/dev/noaa/simulated/schedule';
import {paintSunlight, type Sunlight} from '@skyperch/dev/noaa/simulated/sunlight';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {subsolarPoint} from '@skyperch/domain/geo/sun';

/** The costly part of a scan, which its 16 channels share. */
export interface Exposure {
  time: number;
  sun: LatLon;
  grid: AbiGrid;
  ice: Stratum;
  water: Stratum;
  light: Sunlight;
  /** At twice the size, for channel 2. */
  sharp: {grid: AbiGrid; light: Sunlight};
}

export function expose(scan: Scan, detail: number): Exposure {
  const {start: time} = scan;
  const [sharpGrid, grid] = [2, 1].map(channel => scanGrid(scan, channel, detail));
  const sun = subsolarPoint(time);
  const ice = paintMatter(sharpGrid, time, 'ice');
  const water = paintMatter(sharpGrid, time, 'water');
  const light = paintSunlight(sharpGrid, sun, ice, water);
  return {time, sun, grid, ice: halveEach(grid, ice), water: halveEach(grid, water), light: halveEach(grid, light), sharp: {grid: sharpGrid, light}};
}

function halveEach<Name extends string>(grid: AbiGrid, pictures: Record<Name, Float32Array>): Record<Name, Float32Array> {
  const halved = {...pictures};
  for (const name in pictures) halved[name] = halve(grid, pictures[name]);
  return halved;
}

function halve({width, height}: AbiGrid, sharp: Float32Array): Float32Array {
  const pixels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const corner = 4 * row * width + 2 * column;
      pixels[row * width + column] = (sharp[corner] + sharp[corner + 1] + sharp[corner + 2 * width] + sharp[corner + 2 * width + 1]) / 4;
    }
  }
  return pixels;
}
