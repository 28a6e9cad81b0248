import type {BundledLayer} from '@skyperch/domain/layers/layer';

const CENSUS = 'US Census Bureau';
const NATURAL_EARTH = 'Natural Earth';

const ROWS = [
  {id: 'states', name: 'States', summary: 'State, provincial and national borders', credit: `${CENSUS}, ${NATURAL_EARTH}`, defaultOpacity: 0.8, defaultOrder: 350},
  {id: 'counties', name: 'Counties', summary: 'US county lines, once you zoom in', credit: CENSUS, defaultOpacity: 0.6, defaultOrder: 320},
  {id: 'coasts', name: 'Coasts', summary: 'Coastlines and lakeshores', credit: NATURAL_EARTH, defaultOpacity: 0.8, defaultOrder: 340},
  {id: 'roads', name: 'Roads', summary: 'Interstates, then highways as you zoom in', credit: NATURAL_EARTH, defaultOpacity: 0.8, defaultOrder: 330},
  {id: 'cities', name: 'Cities', summary: 'Large cities, then towns as you zoom in', credit: 'GeoNames (CC BY 4.0)', defaultOpacity: 1, defaultOrder: 360},
  {id: 'rivers', name: 'Rivers', summary: 'Major rivers, then smaller ones as you zoom in', credit: NATURAL_EARTH, defaultOpacity: 0.8, defaultOrder: 310},
  {id: 'grid', name: 'Lat/lon grid', summary: 'Lines every 10°, closer as you zoom in', credit: 'Skyperch', defaultOpacity: 0.7, defaultOrder: 300},
] as const;

export type BoundaryId = (typeof ROWS)[number]['id'];

export const BOUNDARY_LAYERS: BundledLayer[] = ROWS.map(row => ({...row, kind: 'bundled', group: 'boundaries'}));
