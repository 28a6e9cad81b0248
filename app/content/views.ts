import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Satellite} from '@skyperch/domain/satellites';
import {findView} from '@skyperch/domain/views/catalog';
import type {SectorCenters} from '@skyperch/domain/views/sectorCenters';
import type {View, ViewGroup} from '@skyperch/domain/views/view';
import {viewAround} from '@skyperch/domain/views/viewAround';

export const VIEW_GROUP_TITLES: Record<ViewGroup, string> = {
  wide: 'Wide views',
  meso: 'One-minute mesoscale sectors',
  hemisphere: 'Half disks',
  ocean: 'Oceans',
  region: 'Regions',
  subregion: 'Sub-regions',
  state: 'States',
  metro: 'Metro areas',
  custom: 'Your regions',
};

const WIDE_VIEW_TEXTS: Partial<Record<string, Record<Satellite, string>>> = {
  conus: {east: 'The lower 48, every 5 minutes', west: 'Hawaii to the Rockies, every 5 minutes'},
  disk: {east: 'The Americas, every 10 minutes', west: 'The Pacific, every 10 minutes'},
  'disk-north': {east: 'North America and the North Atlantic', west: 'The North Pacific and Alaska'},
  'disk-south': {east: 'South America and its oceans', west: 'The South Pacific'},
};

/** Other words that people search by. */
export const VIEW_ALIASES: Partial<Record<string, string>> = {
  conus: 'pacus contiguous united states usa national',
  'ocean-gulf': 'of mexico america',
  'metro-los-angeles': 'la',
  'metro-dallas-fort-worth': 'dfw',
  'metro-minneapolis-saint-paul': 'st twin cities',
  'metro-new-york-city': 'nyc',
  'metro-oklahoma-city': 'okc norman',
  'metro-san-francisco': 'bay area',
  'metro-st-louis': 'saint',
};

export function stateName(postalCode: string): string {
  return postalCode === 'DC' ? 'District of Columbia' : (findView(`state-${postalCode.toLowerCase()}`)?.name ?? postalCode);
}

function placeInWords(place: LatLon): string {
  const metro = viewAround(place, ['metro']);
  if (metro) return `Centered near ${metro.name}`;
  const area = viewAround(place, ['subregion']) ?? viewAround(place, ['state', 'region', 'ocean']);
  const position = `${Math.abs(place.lat).toFixed(0)}°${place.lat < 0 ? 'S' : 'N'} ${Math.abs(place.lon).toFixed(0)}°${place.lon < 0 ? 'W' : 'E'}`;
  return area ? `${area.name}, ${position}` : `Centered on ${position}`;
}

/** The line under a view's name. */
export function describeView({id, group, grid, states}: View, satellite: Satellite, centers: SectorCenters | undefined): string | undefined {
  if (grid.kind === 'meso') {
    const center = centers?.[grid.sector];
    if (center === undefined) return 'Follows the day’s active weather';
    return center ? placeInWords(center) : 'No recent scans';
  }
  if (group === 'state') return undefined;
  return WIDE_VIEW_TEXTS[id]?.[satellite] ?? (states && states.length <= 2 ? states.map(stateName) : states)?.join(', ');
}
