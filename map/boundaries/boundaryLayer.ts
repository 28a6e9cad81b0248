import type {BoundaryId} from '@skyperch/domain/layers/boundaries';
import {CITY_ZOOMS} from '@skyperch/map/boundaries/coverage';
import {createDetailLayers, SHORE_ZOOM, type DetailLevel} from '@skyperch/map/boundaries/detailLevels';
import {createGridLabelReader, createGridLineReader} from '@skyperch/map/boundaries/grid';
import {createCityReader, createTopologyReader} from '@skyperch/map/boundaries/shapes';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {COLORS, createCasedLine, createHaloText} from '@skyperch/map/theme';
import type {FeatureLike} from 'ol/Feature.js';
import type LayerGroup from 'ol/layer/Group.js';
import {Circle, Fill, Stroke, Style} from 'ol/style.js';

const COUNTY_ZOOM = 6.3;
const BORDER = '#FFFFFF';
const ROAD = '#FFB37A';
const WATER = '#7CC4FF';
const GRID_LINE = createCasedLine(COLORS.secondaryText, 0.5);
const CITY_DOT = new Circle({radius: 2.5, fill: new Fill({color: COLORS.text}), stroke: new Stroke({color: COLORS.backing, width: 1.25})});

const readStates = createTopologyReader('states', 'states');
const readLightCoasts = createTopologyReader('world', 'coasts');

function createCityStyle(city: FeatureLike): Style {
  return new Style({image: CITY_DOT, text: createHaloText(city.get('name') as string, 11, {offsetY: -10, padding: [2, 4, 2, 4]})});
}

function createGridLabelStyle(intersection: FeatureLike): Style {
  return new Style({text: createHaloText(intersection.get('name') as string, 10, {textAlign: 'left', offsetX: 4, offsetY: 9, padding: [8, 8, 8, 8]})});
}

function createGridLevels(degrees: number, labelDegrees: number, zooms: Pick<DetailLevel, 'from' | 'until'>): DetailLevel[] {
  return [
    {read: createGridLineReader(degrees), style: GRID_LINE, ...zooms},
    {read: createGridLabelReader(labelDegrees), style: createGridLabelStyle, isText: true, ...zooms},
  ];
}

const DETAIL_LEVELS: Record<BoundaryId, DetailLevel[]> = {
  states: [
    {read: readStates, style: createCasedLine(BORDER, 0.4), until: 4},
    {read: readStates, style: createCasedLine(BORDER, 0.7), from: 4, until: COUNTY_ZOOM},
    {read: readStates, style: createCasedLine(BORDER, 1.1), from: COUNTY_ZOOM},
  ],
  counties: [{read: createTopologyReader('counties', 'counties'), style: createCasedLine(COLORS.secondaryText, 0.5), from: COUNTY_ZOOM}],
  coasts: [
    {read: readLightCoasts, style: createCasedLine(BORDER, 0.4), until: 4},
    {read: readLightCoasts, style: createCasedLine(BORDER, 0.7), from: 4, until: SHORE_ZOOM},
    {read: createTopologyReader('shores', 'coasts'), style: createCasedLine(BORDER, 0.8), from: SHORE_ZOOM},
  ],
  roads: [
    {read: createTopologyReader('roads', 'minor'), style: createCasedLine(ROAD, 0.5), from: 6.8},
    {read: createTopologyReader('roads', 'major'), style: createCasedLine(ROAD, 0.9), from: 5.5},
  ],
  rivers: [
    {read: createTopologyReader('rivers', 'minor'), style: createCasedLine(WATER, 0.5), from: 5.5},
    {read: createTopologyReader('rivers', 'major'), style: createCasedLine(WATER, 0.7)},
  ],
  // Of two names that collide, the one in the later layer stays.
  cities: CITY_ZOOMS.map(zoom => ({read: createCityReader(zoom), style: createCityStyle, from: zoom, isText: true})).reverse(),
  grid: [
    ...createGridLevels(10, 30, {until: 3.3}),
    ...createGridLevels(10, 10, {from: 3.3, until: 5}),
    ...createGridLevels(5, 5, {from: 5, until: 7}),
    ...createGridLevels(1, 1, {from: 7}),
  ],
};

export function isBoundary(layerId: string): layerId is BoundaryId {
  return Object.hasOwn(DETAIL_LEVELS, layerId);
}

export function createBoundaryLayer(id: BoundaryId, projection: MapProjection): LayerGroup {
  return createDetailLayers(DETAIL_LEVELS[id], projection);
}
