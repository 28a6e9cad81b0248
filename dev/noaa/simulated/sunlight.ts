import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {KM_PER_DEGREE, movedBy} from '@skyperch/dev/noaa/scene/plane';
import {getPixelPosition, sweepMesh} from '@skyperch/dev/noaa/simulated/mesh';
import type {Stratum} from '@skyperch/dev/noaa/simulated/paintMatter';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {solarZenithCosine} from '@skyperch/domain/geo/sun';
import {clamp, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';

/** The sun's zenith cosine where the highest cloud loses it. */
const DUSK = -0.05;

/** The sunlight that ice and water cloud send back, and what white ground would. Each solar channel weighs the three in its own way. */
export type Sunlight = Record<'ice' | 'water' | 'ground', Float32Array>;

export function paintSunlight(grid: AbiGrid, sun: LatLon, ice: Stratum, water: Stratum): Sunlight {
  const blank = (): Float32Array => new Float32Array(grid.width * grid.height);
  const light = {ice: blank(), water: blank(), ground: blank()};
  sweepMesh(grid, {smoothKm: 100, floor: DUSK, getValues: position => getSunVector(grid, sun, position)}, (start, length, values, slopes) =>
    paintSunlightRun(grid, ice, water, light, start, length, values, slopes),
  );
  return light;
}

/** The sun's zenith cosine, then the columns and rows that a ray to the sun crosses as it climbs a kilometer. */
function getSunVector(grid: AbiGrid, sun: LatLon, position: LatLon): number[] {
  const cosine = solarZenithCosine(sun, position);
  const lean = (east: number, north: number): number =>
    ((solarZenithCosine(sun, movedBy(position, {east, north})) - cosine) * KM_PER_DEGREE) / RADIANS_PER_DEGREE / Math.max(cosine, 0.15);
  const [foot, head] = [getPixelPosition(grid, position), getPixelPosition(grid, movedBy(position, {east: lean(1, 0), north: lean(0, 1)}))];
  return foot && head ? [cosine, head.column - foot.column, head.row - foot.row] : [cosine, 0, 0];
}

function paintSunlightRun(grid: AbiGrid, ice: Stratum, water: Stratum, light: Sunlight, start: number, length: number, values: Float64Array, slopes: Float64Array): void {
  const pixelsPerKm = Math.sqrt(values[1] * values[1] + values[2] * values[2]) + 0.001;
  const neighborOffset = getShadowOffset(grid, start, length, values, 1 / pixelsPerKm);
  const waterShadowOffset = getShadowOffset(grid, start, length, values, 2);
  const iceShadowOffset = getShadowOffset(grid, start, length, values, 8);
  const steepness = 0.25 + 0.8 * pixelsPerKm;

  for (let step = 0; step < length; step++) {
    const index = start + step;
    const cosine = values[0] + slopes[0] * step;
    const iceCover = reflected(ice.depth[index]);
    const waterCover = reflected(water.depth[index]);
    const underIce = daylight(cosine) * (1 - iceCover) * (1 - 0.6 * reflected(ice.depth[index + iceShadowOffset]));
    if (iceCover > 0) light.ice[index] = daylight(cosine + 0.012) * iceCover * getReliefShading(ice, index, neighborOffset, steepness);
    if (waterCover > 0) light.water[index] = underIce * waterCover * getReliefShading(water, index, neighborOffset, steepness);
    light.ground[index] = underIce * (1 - waterCover) * (1 - 0.8 * reflected(water.depth[index + waterShadowOffset]));
  }
}

/** The index offset from a run of pixels to the cloud at `heightKm` that shades it, clamped to the image. */
function getShadowOffset({width, height}: AbiGrid, start: number, length: number, sunVector: Float64Array, heightKm: number): number {
  const row = Math.floor(start / width);
  const column = start - row * width;
  return (clamp(Math.round(sunVector[2] * heightKm), -row, height - 1 - row) * width + clamp(Math.round(sunVector[1] * heightKm), -column, width - length - column)) | 0;
}

function reflected(depth: number): number {
  return depth / (depth + 7);
}

/** Follows the sun's height, and fades through twilight instead of ending at sunset. */
function daylight(cosine: number): number {
  return cosine > -DUSK ? cosine : Math.max(cosine - DUSK, 0) ** 2 / (-4 * DUSK);
}

/** Brightens the slopes that face the sun and dims those that face away. */
function getReliefShading({depth, topKm}: Stratum, index: number, neighborOffset: number, steepness: number): number {
  const rise = depth[index + neighborOffset] > 0 ? (topKm[index] - topKm[index + neighborOffset]) * steepness : 0;
  return 1 + rise / (1 + 2 * Math.abs(rise));
}
