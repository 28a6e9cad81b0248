import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {paintMatter, type Stratum} from '@skyperch/dev/noaa/simulated/paintMatter';
import {paintSunlight, type Sunlight} from '@skyperch/dev/noaa/simulated/sunlight';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {subsolarPoint} from '@skyperch/domain/geo/sun';
import {LRUCache} from 'lru-cache';

interface ExposureKey {
  grid: AbiGrid;
  time: number;
}

export interface Exposure extends ExposureKey {
  sun: LatLon;
  ice: Stratum;
  water: Stratum;
  smoke: Stratum;
  light: Sunlight;
}

const exposureCache = new LRUCache<string, Exposure, ExposureKey>({max: 3, memoMethod: (_key, _stale, {context}) => computeExposure(context)});

/** Returns the cached cloud and light fields that all channels of a scan share. */
export function getExposure(key: ExposureKey): Exposure {
  return exposureCache.memo(JSON.stringify(key), {context: key});
}

function computeExposure({grid, time}: ExposureKey): Exposure {
  const sun = subsolarPoint(time);
  const ice = paintMatter(grid, time, 'ice');
  const water = paintMatter(grid, time, 'water');
  return {grid, time, sun, ice, water, smoke: paintMatter(grid, time, 'smoke'), light: paintSunlight(grid, sun, ice, water)};
}
