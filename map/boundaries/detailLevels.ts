import type {BoundaryId} from '@skyperch/domain/layers/boundaries';
import {CITY_ZOOMS} from '@skyperch/map/boundaries/coverage';
import {createGridLabelReader, createGridLineReader} from '@skyperch/map/boundaries/grid';
import {createCityReader, createTopologyReader, type BoundaryReader} from '@skyperch/map/boundaries/shapes';
import type {LineStyle} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';

interface ZoomRange {
  minZoom?: number;
  /** Exclusive. */
  maxZoom?: number;
}

/** The data and style of one part of a boundary layer within a zoom range. */
export interface DetailLevel extends ZoomRange {
  read: BoundaryReader;
  line?: LineStyle;
  fill?: string;
  label?: 'city' | 'grid';
}

const REGIONAL_ZOOM = 4.5;
const DETAILED_COAST_ZOOM = 6;
const COUNTY_ZOOM = 6.3;
const BORDER_COLOR = '#FFFFFF';
const ROAD_COLOR = '#FFB37A';
const RIVER_COLOR = '#7CC4FF';

const readStates = createTopologyReader('states', 'states');
const readCoarseCoasts = createTopologyReader('world', 'coasts');
const readMajorRoads = createTopologyReader('roads', 'major');

function createGridLevels(lineDegrees: number, labelDegrees: number, zoomRange: ZoomRange): DetailLevel[] {
  return [
    {read: createGridLineReader(lineDegrees), line: {color: BORDER_COLOR, width: 0.5}, ...zoomRange},
    {read: createGridLabelReader(labelDegrees), label: 'grid', ...zoomRange},
  ];
}

export const BASE_MAP_LEVELS: DetailLevel[] = [
  {read: createTopologyReader('world', 'land'), fill: COLORS.land},
  {read: createTopologyReader('world', 'lakes'), fill: COLORS.sea},
  {read: readStates, line: {color: COLORS.landEdge, width: 0.33, casing: null}},
];

export const BOUNDARY_LEVELS: Record<BoundaryId, DetailLevel[]> = {
  states: [
    {read: readStates, line: {color: BORDER_COLOR, width: 0.5}, maxZoom: REGIONAL_ZOOM},
    {read: readStates, line: {color: BORDER_COLOR, width: 0.9}, minZoom: REGIONAL_ZOOM, maxZoom: COUNTY_ZOOM},
    {read: readStates, line: {color: BORDER_COLOR, width: 1.4}, minZoom: COUNTY_ZOOM},
  ],
  counties: [{read: createTopologyReader('counties', 'counties'), line: {color: BORDER_COLOR, width: 0.7}, minZoom: COUNTY_ZOOM}],
  coasts: [
    {read: readCoarseCoasts, line: {color: BORDER_COLOR, width: 0.5}, maxZoom: REGIONAL_ZOOM},
    {read: readCoarseCoasts, line: {color: BORDER_COLOR, width: 0.9}, minZoom: REGIONAL_ZOOM, maxZoom: DETAILED_COAST_ZOOM},
    {read: createTopologyReader('shores', 'coasts'), line: {color: BORDER_COLOR, width: 1}, minZoom: DETAILED_COAST_ZOOM},
  ],
  roads: [
    {read: createTopologyReader('roads', 'minor'), line: {color: ROAD_COLOR, width: 0.7}, minZoom: 6.8},
    {read: readMajorRoads, line: {color: ROAD_COLOR, width: 0.7}, minZoom: 3, maxZoom: 5.5},
    {read: readMajorRoads, line: {color: ROAD_COLOR, width: 1.25}, minZoom: 5.5},
  ],
  rivers: [
    {read: createTopologyReader('rivers', 'minor'), line: {color: RIVER_COLOR, width: 0.8}, minZoom: 5.5},
    {read: createTopologyReader('rivers', 'major'), line: {color: RIVER_COLOR, width: 1.1}},
  ],
  // Reversed because a later level wins a label collision.
  cities: CITY_ZOOMS.map((zoom): DetailLevel => ({read: createCityReader(zoom), label: 'city', minZoom: zoom})).reverse(),
  grid: [
    ...createGridLevels(10, 30, {maxZoom: 3.3}),
    ...createGridLevels(10, 20, {minZoom: 3.3, maxZoom: 5}),
    ...createGridLevels(5, 10, {minZoom: 5, maxZoom: 7}),
    ...createGridLevels(1, 2, {minZoom: 7, maxZoom: 8}),
    ...createGridLevels(1, 1, {minZoom: 8}),
  ],
};

export function isBoundaryId(layerId: string): layerId is BoundaryId {
  return Object.hasOwn(BOUNDARY_LEVELS, layerId);
}
