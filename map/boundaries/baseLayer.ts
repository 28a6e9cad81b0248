import {createDetailLayers, SHORE_ZOOM, type DetailLevel} from '@skyperch/map/boundaries/detailLevels';
import {createTopologyReader} from '@skyperch/map/boundaries/shapes';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {COLORS} from '@skyperch/map/theme';
import Feature from 'ol/Feature.js';
import {Polygon} from 'ol/geom.js';
import LayerGroup from 'ol/layer/Group.js';
import VectorLayer from 'ol/layer/Vector.js';
import VectorSource from 'ol/source/Vector.js';
import {Fill, Stroke, Style} from 'ol/style.js';

const SEA = new Style({fill: new Fill({color: COLORS.sea}), stroke: new Stroke({color: COLORS.landEdge, width: 0.5})});
const LAND = new Style({fill: new Fill({color: COLORS.land})});
const LAKE = new Style({fill: new Fill({color: COLORS.sea})});

const DETAIL_LEVELS: DetailLevel[] = [
  {read: createTopologyReader('world', 'land'), style: LAND, until: SHORE_ZOOM},
  {read: createTopologyReader('world', 'lakes'), style: LAKE, until: SHORE_ZOOM},
  {read: createTopologyReader('shores', 'land'), style: LAND, from: SHORE_ZOOM},
  {read: createTopologyReader('shores', 'lakes'), style: LAKE, from: SHORE_ZOOM},
  {read: createTopologyReader('states', 'states'), style: new Style({stroke: new Stroke({color: COLORS.landEdge, width: 0.33})})},
];

/** The quiet map of sea, land and borders that lies under the imagery and goes on past its edge. */
export function createBaseLayer(projection: MapProjection): LayerGroup {
  const source = new VectorSource({features: [new Feature(new Polygon([projection.outline]))], wrapX: false});
  const sea = new VectorLayer({source, style: SEA, background: COLORS.space, updateWhileAnimating: true, updateWhileInteracting: true});
  return new LayerGroup({layers: [sea, createDetailLayers(DETAIL_LEVELS, projection)]});
}
