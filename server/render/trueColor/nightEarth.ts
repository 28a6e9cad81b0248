import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Field} from '@skyperch/server/render/sampling/field';
import type {Layout, Point} from '@skyperch/server/render/sampling/layout';
import {readFileSync} from 'node:fs';
import {getEnvironmentData, setEnvironmentData} from 'node:worker_threads';
import {brotliDecompressSync} from 'node:zlib';

/** The ground under the night's clouds, one byte a pixel: 0 is water, `LAND` is unlit land, and anything above is city light. */
export const NIGHT_EARTH_FILE = new URL('nightEarth.bin.br', import.meta.url);
/** In degrees, over the land that either satellite sees well. Longitudes run on west past 180°. */
export const NIGHT_EARTH_LAYOUT: Layout = {extent: [-215, -57, 5, 75], width: 5280, height: 3168};
export const LAND = 16;

const ENVIRONMENT_KEY = 'nightEarth';

/** Call on the main thread before a worker starts. All threads then share one copy of the 17 MB picture. */
export function loadNightEarth(): void {
  if (getEnvironmentData(ENVIRONMENT_KEY)) return;
  const bytes = new Uint8Array(new SharedArrayBuffer(NIGHT_EARTH_LAYOUT.width * NIGHT_EARTH_LAYOUT.height));
  bytes.set(brotliDecompressSync(readFileSync(NIGHT_EARTH_FILE), {chunkSize: bytes.length + 1}));
  setEnvironmentData(ENVIRONMENT_KEY, bytes);
}

export const nightEarth: Field = {
  layout: NIGHT_EARTH_LAYOUT,
  fill: 256,
  valueOfCount: Float32Array.from({length: 256}, (_, count) => count),
  *readRows(window) {
    const {width} = NIGHT_EARTH_LAYOUT;
    const bytes = getEnvironmentData(ENVIRONMENT_KEY) as Uint8Array;
    const counts = new Uint16Array(window.width);
    for (let row = window.top; row < window.top + window.height; row++) {
      const start = row * width + window.left;
      counts.set(bytes.subarray(start, start + window.width));
      yield counts;
    }
  },
};

/** Longitude wraps at 75°E, which neither satellite sees. */
export function toNightEarth({lat, lon}: LatLon): Point {
  return {x: lon > 75 ? lon - 360 : lon, y: lat};
}
