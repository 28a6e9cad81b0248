import type {Raster} from '@skyperch/server/render/sampling/field';
import type {Point} from '@skyperch/server/render/sampling/layout';

const MIN_CORRELATION = 0.7;
const MIN_VALID_WEIGHT_FRACTION = 0.8;
/** Peaks nearer than this many pixels belong to one feature. */
const MIN_PEAK_SEPARATION = 3;
/** A second peak makes the match ambiguous unless its mismatch, 1 - correlation, is this many times the best peak's. */
const MIN_MISMATCH_RATIO = 1.5;
/** Added to every mismatch, so that noise cannot decide between two near-perfect matches. */
const MISMATCH_FLOOR = 0.04;

/** A raster and the integer index of one pixel in it. */
export interface Patch {
  raster: Raster;
  center: Point;
}

interface Peak extends Point {
  correlation: number;
}

/** Returns NaN outside the search area and where too few pixels are valid. */
type CorrelationSurface = (x: number, y: number) => number;

function getPixel({values, width, height}: Raster, x: number, y: number): number {
  return x >= 0 && y >= 0 && x < width && y < height ? values[y * width + x] : NaN;
}

function blurAlongAxis(raster: Raster, step: Point): Raster {
  const values = raster.values.map((value, index) => {
    const [x, y] = [index % raster.width, Math.floor(index / raster.width)];
    return (getPixel(raster, x - step.x, y - step.y) + 2 * value + getPixel(raster, x + step.x, y + step.y)) / 4;
  });
  return {...raster, values};
}

/** Applies a 3 by 3 binomial filter, without which pixel noise distorts the sub-pixel fit. The outermost pixels become NaN. */
export function smoothRaster(raster: Raster): Raster {
  return blurAlongAxis(blurAlongAxis(raster, {x: 1, y: 0}), {x: 0, y: 1});
}

/** Gaussian weights along one axis. They favor the cold top over the anvil around it, which moves with the upper wind. */
function createWeights(patchRadius: number): number[] {
  return Array.from({length: 2 * patchRadius + 1}, (_, index) => Math.exp(-2 * (index / patchRadius - 1) ** 2));
}

/** Returns the weighted Pearson correlation, which a uniform cooling or warming does not change. */
function correlatePatches(source: Patch, target: Patch, weights: number[]): number {
  const radius = (weights.length - 1) / 2;
  const sums = {allWeights: 0, weights: 0, source: 0, target: 0, sourceSquares: 0, targetSquares: 0, products: 0};
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) {
      const weight = weights[x + radius] * weights[y + radius];
      const sourceValue = getPixel(source.raster, source.center.x + x, source.center.y + y);
      const targetValue = getPixel(target.raster, target.center.x + x, target.center.y + y);
      sums.allWeights += weight;
      if (Number.isNaN(sourceValue) || Number.isNaN(targetValue)) continue;
      sums.weights += weight;
      sums.source += weight * sourceValue;
      sums.target += weight * targetValue;
      sums.sourceSquares += weight * sourceValue * sourceValue;
      sums.targetSquares += weight * targetValue * targetValue;
      sums.products += weight * sourceValue * targetValue;
    }
  }
  if (sums.weights < MIN_VALID_WEIGHT_FRACTION * sums.allWeights) return NaN;
  const covariance = sums.products - (sums.source * sums.target) / sums.weights;
  const varianceProduct = (sums.sourceSquares - sums.source ** 2 / sums.weights) * (sums.targetSquares - sums.target ** 2 / sums.weights);
  return varianceProduct > 1 ? covariance / Math.sqrt(varianceProduct) : 0;
}

function listOffsets(radius: number): Point[] {
  const size = 2 * radius + 1;
  return Array.from({length: size * size}, (_, index) => ({x: (index % size) - radius, y: Math.floor(index / size) - radius}));
}

function createSurface(source: Patch, {raster, center}: Patch, patchRadius: number, searchRadius: number): CorrelationSurface {
  const weights = createWeights(patchRadius);
  const correlations = listOffsets(searchRadius).map(({x, y}) => correlatePatches(source, {raster, center: {x: center.x + x, y: center.y + y}}, weights));
  return (x, y) => (Math.max(Math.abs(x), Math.abs(y)) > searchRadius ? NaN : correlations[(y + searchRadius) * (2 * searchRadius + 1) + x + searchRadius]);
}

/** Returns the local maxima, highest first. */
function findPeaks(surface: CorrelationSurface, searchRadius: number): Peak[] {
  const neighborhood = listOffsets(1);
  return listOffsets(searchRadius)
    .map(({x, y}) => ({x, y, correlation: surface(x, y)}))
    .filter(peak => peak.correlation > 0 && !neighborhood.some(({x, y}) => surface(peak.x + x, peak.y + y) > peak.correlation))
    .sort((first, second) => second.correlation - first.correlation);
}

/** Returns the maximum of a quadratic fitted around the peak. Returns null on the edge of the search area, or on a ridge with no maximum nearby. */
function refinePeak(surface: CorrelationSurface, {x, y, correlation}: Peak): Peak | null {
  const slopeX = (surface(x + 1, y) - surface(x - 1, y)) / 2;
  const slopeY = (surface(x, y + 1) - surface(x, y - 1)) / 2;
  const curvatureX = surface(x + 1, y) + surface(x - 1, y) - 2 * correlation;
  const curvatureY = surface(x, y + 1) + surface(x, y - 1) - 2 * correlation;
  const curvatureXY = (surface(x + 1, y + 1) + surface(x - 1, y - 1) - surface(x + 1, y - 1) - surface(x - 1, y + 1)) / 4;
  const determinant = curvatureX * curvatureY - curvatureXY ** 2;
  const step = {x: (curvatureXY * slopeY - curvatureY * slopeX) / determinant, y: (curvatureXY * slopeX - curvatureX * slopeY) / determinant};
  const hasMaximumNearby = determinant > 0 && Math.hypot(step.x, step.y) < MIN_PEAK_SEPARATION;
  return hasMaximumNearby ? {x: x + step.x, y: y + step.y, correlation: correlation + (slopeX * step.x + slopeY * step.y) / 2} : null;
}

function isCompetingPeak(peak: Peak, best: Peak): boolean {
  const getMismatch = ({correlation}: Peak): number => 1 - correlation + MISMATCH_FLOOR;
  return Math.hypot(peak.x - best.x, peak.y - best.y) >= MIN_PEAK_SEPARATION && getMismatch(peak) < MIN_MISMATCH_RATIO * getMismatch(best);
}

/** Returns the sub-pixel offset from `target.center` at which the source patch reappears, or null if no single match stands out. Radii are in pixels. */
export function findPatchOffset(source: Patch, target: Patch, patchRadius: number, searchRadius: number): Point | null {
  const surface = createSurface(source, target, patchRadius, searchRadius);
  const peaks = findPeaks(surface, searchRadius);
  const best = peaks.length > 0 ? refinePeak(surface, peaks[0]) : null;
  if (!best || best.correlation < MIN_CORRELATION) return null;
  const isAmbiguous = peaks.some(peak => isCompetingPeak(refinePeak(surface, peak) ?? peak, best));
  return isAmbiguous ? null : best;
}
