import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {paintMatter, type Stratum} from '@skyperch/dev/noaa/simulated/paintMatter';
import {paintSunlight, type Sunlight} from '@skyperch/dev/noaa/simulated/sunlight';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {subsolarPoint} from '@skyperch/domain/geo/sun';
import {LRUCache} from 'lru-cache';

interface Shot {
  grid: AbiGrid;
  time: number;
}

export interface Exposure extends Shot {
  sun: LatLon;
  ice: Stratum;
  water: Stratum;
  smoke: Stratum;
  light: Sunlight;
}

const exposures = new LRUCache<string, Exposure, Shot>({max: 3, memoMethod: (_key, _stale, {context}) => expose(context)});

/** The costly part of a scan, which its channels share. */
export function exposureOf(shot: Shot): Exposure {
  return exposures.memo(JSON.stringify(shot), {context: shot});
}

function expose({grid, time}: Shot): Exposure {
  const sun = subsolarPoint(time);
  const ice = paintMatter(grid, time, 'ice');
  const water = paintMatter(grid, time, 'water');
  return {grid, time, sun, ice, water, smoke: paintMatter(grid, time, 'smoke'), light: paintSunlight(grid, sun, ice, water)};
}
