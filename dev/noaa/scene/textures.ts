import {chance} from '@skyperch/dev/noaa/scene/curves';

const SIDE = 1024;
const WRAP = SIDE - 1;

/** Soft and fibrous, for sheets of cloud. Like the puffs, it tiles, and has a mean of 0 and a deviation of 1. */
export const WISPS = standardized(sumOfScales([128, 64, 32, 16, 8, 4, 2], 0.68, (sum, height, weight) => sum + height * height * (weight - 0.5)));

/** Rounded heaps with creases between them, for cumulus. */
export const PUFFS = standardized(stirred(sumOfScales([11, 6, 3], 0.75, (highest, height, weight) => Math.max(highest, height * (0.4 + weight)))));

export function sample(texture: Float32Array, x: number, y: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const across = x - left;
  const upperRow = (top & WRAP) * SIDE;
  const lowerRow = ((top + 1) & WRAP) * SIDE;
  const upper = texture[upperRow + (left & WRAP)] * (1 - across) + texture[upperRow + ((left + 1) & WRAP)] * across;
  const lower = texture[lowerRow + (left & WRAP)] * (1 - across) + texture[lowerRow + ((left + 1) & WRAP)] * across;
  return upper + (lower - upper) * (y - top);
}

type Merge = (soFar: number, domeHeight: number, weight: number) => number;

/** Each radius counts `falloff` times as much as the one before. */
function sumOfScales(radii: number[], falloff: number, merge: Merge): Float32Array {
  const sum = new Float32Array(SIDE * SIDE);
  radii.forEach((radius, order) => {
    const domes = scatterDomes(radius, merge);
    const share = falloff ** order;
    for (let index = 0; index < sum.length; index++) sum[index] += domes[index] * share;
  });
  return sum;
}

function scatterDomes(radius: number, merge: Merge): Float32Array {
  const texture = new Float32Array(SIDE * SIDE);
  const perSide = Math.round(SIDE / radius);
  for (let dome = 0; dome < perSide * perSide; dome++) {
    const centerX = (((dome % perSide) + 1.3 * chance(dome, radius)) * SIDE) / perSide;
    const centerY = ((Math.floor(dome / perSide) + 1.3 * chance(dome, -radius)) * SIDE) / perSide;
    const weight = chance(dome, radius + SIDE);
    for (let y = Math.ceil(centerY - radius); y < centerY + radius; y++) {
      for (let x = Math.ceil(centerX - radius); x < centerX + radius; x++) {
        const height = 1 - ((x - centerX) * (x - centerX) + (y - centerY) * (y - centerY)) / (radius * radius);
        const index = (y & WRAP) * SIDE + (x & WRAP);
        if (height > 0) texture[index] = merge(texture[index], height, weight);
      }
    }
  }
  return texture;
}

/** Pushes a texture about, so that no two heaps have the same shape. */
function stirred(texture: Float32Array): Float32Array {
  return texture.map((_, index) => sample(texture, (index % SIDE) + 3 * WISPS[index], Math.floor(index / SIDE) + 3 * WISPS[WISPS.length - 1 - index]));
}

function standardized(texture: Float32Array): Float32Array {
  const mean = texture.reduce((sum, value) => sum + value) / texture.length;
  const deviation = Math.sqrt(texture.reduce((sum, value) => sum + (value - mean) * (value - mean), 0) / texture.length);
  return texture.map(value => (value - mean) / deviation);
}
