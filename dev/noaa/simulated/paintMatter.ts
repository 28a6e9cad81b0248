import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {ramp} from '@skyperch/dev/noaa/scene/curves';
import type {Layer} from '@skyperch/dev/noaa/scene/layer';
import {layersAt} from '@skyperch/dev/noaa/scene/layersAt';
import {getPlanarDistanceKm} from '@skyperch/dev/noaa/scene/plane';
import {BILLOW_NOISE, sample} from '@skyperch/dev/noaa/scene/textures';
import {sweepMesh} from '@skyperch/dev/noaa/simulated/mesh';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {HOUR} from '@skyperch/domain/time';

/** The speed of the detail texture relative to `baseTexture`, which makes clouds change shape over time. */
const CHURN_KMH = 5;
/** Textures seldom pass this many deviations. */
const TEXTURE_PEAK = 2.6;

/** For each pixel, the optical depth of one kind of matter and the height of its top. */
export interface Stratum {
  depth: Float32Array;
  topKm: Float32Array;
}

export function paintMatter(grid: AbiGrid, time: number, matter: Layer['matter']): Stratum {
  const stratum = {depth: new Float32Array(grid.width * grid.height), topKm: new Float32Array(grid.width * grid.height)};
  for (const layer of layersAt(time)) if (layer.matter === matter) paintLayer(grid, time, layer, stratum);
  return stratum;
}

function paintLayer(grid: AbiGrid, time: number, layer: Layer, stratum: Stratum): void {
  const {baseTexture, puffs, altitudeKm, within} = layer;
  const churn = (CHURN_KMH * time) / HOUR;
  const getValues = (position: LatLon): number[] => {
    const {air, cover, riseKm = 0} = layer.at(position);
    const edgeFade = within ? ramp(getPlanarDistanceKm(within.center, position), 0.8 * within.radiusKm, within.radiusKm) : 0;
    return [cover - edgeFade, altitudeKm + riseKm, air.east, air.north];
  };
  const mesh = {...layer, getValues, floor: -TEXTURE_PEAK * Math.hypot(baseTexture[1], puffs[0])};
  sweepMesh(grid, mesh, (start, length, values, slopes) => paintRun(layer, stratum, churn, start, length, values, slopes));
}

function paintRun(
  {baseTexture, puffs, density, reliefKm}: Layer,
  {depth, topKm}: Stratum,
  churn: number,
  start: number,
  length: number,
  values: Float64Array,
  slopes: Float64Array,
): void {
  const basePixelsPerKm = 1 / baseTexture[2];
  const puffsPerKm = 1 / puffs[1];
  for (let step = 0; step < length; step++) {
    const east = values[2] + slopes[2] * step;
    const north = values[3] + slopes[3] * step;
    const baseCover = values[0] + slopes[0] * step + baseTexture[1] * sample(baseTexture[0], east * basePixelsPerKm, north * basePixelsPerKm);
    if (baseCover < -TEXTURE_PEAK * puffs[0]) continue;
    const cover = baseCover + puffs[0] * sample(BILLOW_NOISE, east * puffsPerKm, (north + churn) * puffsPerKm);
    if (cover <= 0) continue;

    const index = start + step;
    const addedDepth = density * cover * (0.2 + 0.8 * cover);
    const share = addedDepth / (addedDepth + Math.min(depth[index], 8));
    topKm[index] += (values[1] + slopes[1] * step + reliefKm * cover - topKm[index]) * share;
    depth[index] += addedDepth;
  }
}
