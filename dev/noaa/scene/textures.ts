import {chance} from '@skyperch/dev/noaa/scene/curves';

const TEXTURE_SIZE = 512;
const WRAP = TEXTURE_SIZE - 1;

const mergeBySum: Merge = (sum, height, weight) => sum + height * height * (weight - 0.5);
const mergeByMaximum: Merge = (highest, height, weight) => Math.max(highest, height * (0.4 + weight));
const WARP_NOISE = sumOfScales([48, 24, 12, 6], 0.5, mergeBySum);

/** Smooth fractal noise for stratiform cloud. Every texture is tileable, with mean 0 and standard deviation 1. */
export const SMOOTH_NOISE = warpTexture(sumOfScales([64, 32, 16, 8, 4, 2], 0.6, mergeBySum), 5);

/** Rounded heaps with creases between them, for cumulus. */
export const BILLOW_NOISE = warpTexture(sumOfScales([13, 6, 3], 0.85, mergeByMaximum), 3);

/** Ridged noise, which arranges fair-weather cumulus in open cells. */
export const RIDGED_NOISE = standardized(warpTexture(sumOfScales([28, 14, 7], 0.55, mergeBySum), 5).map((value, index) => 0.4 * SMOOTH_NOISE[index] - Math.abs(value) ** 0.7));

export function sample(texture: Float32Array, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const upperRow = (top & WRAP) * TEXTURE_SIZE;
  const lowerRow = ((top + 1) & WRAP) * TEXTURE_SIZE;
  const upper = texture[upperRow + (left & WRAP)] * (1 - across) + texture[upperRow + ((left + 1) & WRAP)] * across;
  const lower = texture[lowerRow + (left & WRAP)] * (1 - across) + texture[lowerRow + ((left + 1) & WRAP)] * across;
  return upper + (lower - upper) * (y - top);
}

type Merge = (soFar: number, domeHeight: number, weight: number) => number;

/** Each radius counts `falloff` times as much as the one before. */
function sumOfScales(radii: number[], falloff: number, merge: Merge): Float32Array {
  const scales = radii.map(radius => scatterDomes(radius, merge));
  return standardized(scales.reduceRight((finer, domes) => domes.map((value, index) => value + falloff * finer[index])));
}

function scatterDomes(radius: number, merge: Merge): Float32Array {
  const texture = new Float32Array(TEXTURE_SIZE * TEXTURE_SIZE);
  const perSide = Math.round(TEXTURE_SIZE / radius);
  for (let dome = 0; dome < perSide * perSide; dome++) {
    const centerX = (((dome % perSide) + 1.3 * chance(dome, radius)) * TEXTURE_SIZE) / perSide;
    const centerY = ((Math.floor(dome / perSide) + 1.3 * chance(dome, -radius)) * TEXTURE_SIZE) / perSide;
    const weight = chance(dome, radius + TEXTURE_SIZE);
    for (let y = Math.ceil(centerY - radius); y < centerY + radius; y++) {
      for (let x = Math.ceil(centerX - radius); x < centerX + radius; x++) {
        const height = 1 - ((x - centerX) * (x - centerX) + (y - centerY) * (y - centerY)) / (radius * radius);
        const index = (y & WRAP) * TEXTURE_SIZE + (x & WRAP);
        if (height > 0) texture[index] = merge(texture[index], height, weight);
      }
    }
  }
  return texture;
}

/** Domain warping: displaces `texture` by noise with a standard deviation of `amplitudePixels`. */
function warpTexture(texture: Float32Array, amplitudePixels: number): Float32Array {
  return texture.map((_, index) =>
    sample(texture, (index % TEXTURE_SIZE) + amplitudePixels * WARP_NOISE[index], Math.floor(index / TEXTURE_SIZE) + amplitudePixels * WARP_NOISE[WARP_NOISE.length - 1 - index]),
  );
}

function standardized(texture: Float32Array): Float32Array {
  const mean = texture.reduce((sum, value) => sum + value) / texture.length;
  const deviation = Math.sqrt(texture.reduce((sum, value) => sum + (value - mean) * (value - mean), 0) / texture.length);
  return texture.map(value => (value - mean) / deviation);
}
