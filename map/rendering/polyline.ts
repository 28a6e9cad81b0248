import {interpolate} from '@skyperch/domain/numbers';
import type {Pixel} from 'ol/pixel.js';

export interface PolylineSample {
  pixel: Pixel;
  /** The direction of the line, in radians clockwise from the x axis. */
  angle: number;
}

function interpolatePixel(from: Pixel, to: Pixel, fraction: number): Pixel {
  return [interpolate(from[0], to[0], fraction), interpolate(from[1], to[1], fraction)];
}

/** Returns points along `pixels` at distances `offset`, `offset + spacing`, and so on. */
export function samplePolyline(pixels: Pixel[], spacing: number, offset: number): PolylineSample[] {
  const samples: PolylineSample[] = [];
  let distance = offset;
  for (let index = 1; index < pixels.length; index++) {
    const from = pixels[index - 1];
    const to = pixels[index];
    const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
    for (; distance < length; distance += spacing) {
      samples.push({pixel: interpolatePixel(from, to, distance / length), angle: Math.atan2(to[1] - from[1], to[0] - from[0])});
    }
    distance -= length;
  }
  return samples;
}

/** Rounds corners with Chaikin's algorithm. The endpoints do not move. */
export function smoothPolyline(pixels: Pixel[], iterationCount: number): Pixel[] {
  if (iterationCount === 0) return pixels;
  const inner = pixels.slice(1).flatMap((to, index) => [0.25, 0.75].map(fraction => interpolatePixel(pixels[index], to, fraction)));
  return smoothPolyline([pixels[0], ...inner, pixels[pixels.length - 1]], iterationCount - 1);
}
