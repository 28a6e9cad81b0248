import {chance} from '@skyperch/dev/noaa/scene/curves';

const SIDE = 512;
const WRAP = SIDE - 1;

const blend: Merge = (sum, height, weight) => sum + height * height * (weight - 0.5);
const heap: Merge = (highest, height, weight) => Math.max(highest, height * (0.4 + weight));
const EDDIES = sumOfScales([48, 24, 12, 6], 0.5, blend);

/** Soft and fibrous, for sheets of cloud. Each texture tiles, and has a mean of 0 and a deviation of 1. */
export const WISPS = stirred(sumOfScales([64, 32, 16, 8, 4, 2], 0.6, blend), 5);

/** Rounded heaps with creases between them, for cumulus. */
export const PUFFS = stirred(sumOfScales([13, 6, 3], 0.85, heap), 3);

/** Arcs and rings, which fair-weather cumulus gathers along. */
export const LACE = standardized(stirred(sumOfScales([28, 14, 7], 0.55, blend), 5).map((value, index) => 0.4 * WISPS[index] - Math.abs(value) ** 0.7));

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
  const scales = radii.map(radius => scatterDomes(radius, merge));
  return standardized(scales.reduceRight((finer, domes) => domes.map((value, index) => value + falloff * finer[index])));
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

/** Pushes a texture about by some pixels, as turbulence would. */
function stirred(texture: Float32Array, pixels: number): Float32Array {
  return texture.map((_, index) => sample(texture, (index % SIDE) + pixels * EDDIES[index], Math.floor(index / SIDE) + pixels * EDDIES[EDDIES.length - 1 - index]));
}

function standardized(texture: Float32Array): Float32Array {
  const mean = texture.reduce((sum, value) => sum + value) / texture.length;
  const deviation = Math.sqrt(texture.reduce((sum, value) => sum + (value - mean) * (value - mean), 0) / texture.length);
  return texture.map(value => (value - mean) / deviation);
}
