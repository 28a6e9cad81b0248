import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Field} from '@skyperch/server/render/sampling/field';
import type {Layout, Point} from '@skyperch/server/render/sampling/layout';
import {readFileSync} from 'node:fs';
import {brotliDecompressSync} from 'node:zlib';

/** The ground under the night's clouds, one byte a pixel: 0 is water, `LAND` is unlit land, and anything above is city light. */
export const NIGHT_EARTH_FILE = new URL('nightEarth.bin.br', import.meta.url);
/** In degrees, over the land that either satellite sees well. Longitudes run on west past 180°. */
export const NIGHT_EARTH_LAYOUT: Layout = {extent: [-215, -57, 5, 75], width: 5280, height: 3168};
export const LAND = 16;

let bytes: Uint8Array | undefined;

export const nightEarth: Field = {
  layout: NIGHT_EARTH_LAYOUT,
  fill: 256,
  valueOfCount: Float32Array.from({length: 256}, (_, count) => count),
  *readRows(window) {
    const {width, height} = NIGHT_EARTH_LAYOUT;
    bytes ??= brotliDecompressSync(readFileSync(NIGHT_EARTH_FILE), {chunkSize: width * height + 1});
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
