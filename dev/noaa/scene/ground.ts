import {ramp} from '@skyperch/dev/noaa/scene/curves';
import {BILLOW_NOISE, sample} from '@skyperch/dev/noaa/scene/textures';
import {clamp, interpolate} from '@skyperch/domain/numbers';
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

// NASA Earth Observatory's Blue Marble Next Generation, from pole to pole and from 140° E eastward to 10° E.
const WEST_EDGE = 140;
const PIXELS_PER_DEGREE = 15;
const {data: marble, info} = await sharp(fileURLToPath(new URL('blueMarble.webp', import.meta.url)))
  .raw()
  .toBuffer({resolveWithObject: true});

/** Reads something off the ground's red, green and blue reflectance, and says what it is at sea. */
export type GroundProperty = {land: (red: number, green: number, blue: number) => number; sea: number};

export const LAND: GroundProperty = {land: () => 1, sea: 0};

/** By solar channel. Snow is the only ground that is bright in blue, and it is dark in the infrared. */
export const ALBEDO: Record<number, GroundProperty> = {
  1: {land: (_red, _green, blue) => blue, sea: 0.056},
  2: {land: red => red, sea: 0.013},
  3: {land: (red, green, blue) => Math.max(clamp(11 * green - 5 * (red + blue), 0.17, 0.42), red), sea: 0.006},
  4: {land: () => 0, sea: 0},
  5: {land: (red, _green, blue) => (0.13 + red) * ramp(blue, 0.45, 0.1), sea: 0.004},
  6: {land: (red, _green, blue) => (0.04 + red) * ramp(blue, 0.45, 0.1), sea: 0.003},
};

/** Degrees east of the picture's edge. Unlike longitude, it has no jump in either satellite's view. */
export function eastingOf(longitude: number): number {
  return (longitude - WEST_EDGE + 360) % 360;
}

export function groundAt({land, sea}: GroundProperty, easting: number, latitude: number): number {
  const x = easting * PIXELS_PER_DEGREE - 0.5;
  const y = (90 - latitude) * PIXELS_PER_DEGREE - 0.5;
  const red = colorAt(x, y, 0);
  const blue = colorAt(x, y, 2);
  const ashore = ramp(red * 1.7 - blue, -0.02, 0.05);
  if (ashore === 0) return sea;

  const grain = 1 + 0.04 * sample(BILLOW_NOISE, x * 7, y * 7);
  return interpolate(sea, grain * land(reflectanceOf(red), reflectanceOf(colorAt(x, y, 1)), reflectanceOf(blue)), ashore);
}

function reflectanceOf(color: number): number {
  return 0.018 + color * (0.13 + 0.42 * color);
}

function colorAt(x: number, y: number, band: number): number {
  const upper = ((y | 0) * info.width + (x | 0)) * 3 + band;
  const lower = upper + info.width * 3;
  const across = x - (x | 0);
  return interpolate(interpolate(marble[upper], marble[upper + 3], across), interpolate(marble[lower], marble[lower + 3], across), y - (y | 0)) / 255;
}
