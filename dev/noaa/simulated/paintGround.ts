import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {ALBEDO, eastingOf, groundAt, LAND} from '@skyperch/dev/noaa/scene/ground';
import {sweepMesh} from '@skyperch/dev/noaa/simulated/mesh';
import {LRUCache} from 'lru-cache';

const painted = new LRUCache<string, Float32Array>({maxSize: 64e6, sizeCalculation: pixels => pixels.byteLength});

/** The share of land in each pixel, or its albedo in a solar channel. All scans of a sector share the result. */
export function paintGround(grid: AbiGrid, subject: 'land' | number): Float32Array {
  const key = JSON.stringify([grid, subject]);
  const known = painted.get(key);
  if (known) return known;

  const property = subject === 'land' ? LAND : ALBEDO[subject];
  const pixels = new Float32Array(grid.width * grid.height);
  sweepMesh(grid, {smoothKm: 24, getValues: ({lat, lon}) => [eastingOf(lon), lat]}, (start, length, values, slopes) => {
    for (let step = 0; step < length; step++) pixels[start + step] = groundAt(property, values[0] + slopes[0] * step, values[1] + slopes[1] * step);
  });
  painted.set(key, pixels);
  return pixels;
}
