import type {UnitSystem} from '@skyperch/domain/units';
import type {ProjectedFeature} from '@skyperch/map/overlays/layout';
import {drawAlert, drawAviationHazard, drawDiscussion, drawProbSevere} from '@skyperch/map/overlays/symbols/areas';
import {drawContour} from '@skyperch/map/overlays/symbols/contours';
import {drawFront, drawPressureCenter} from '@skyperch/map/overlays/symbols/fronts';
import {drawOutlook} from '@skyperch/map/overlays/symbols/outlooks';
import {drawFire, drawFlash, drawFlightCategory, drawPilotReport, drawStormReport} from '@skyperch/map/overlays/symbols/points';
import {drawStationPlot} from '@skyperch/map/overlays/symbols/stationPlot';
import {drawCycloneCoast, drawCyclonePath, drawCyclonePosition, drawDisturbanceArea, drawDisturbancePosition} from '@skyperch/map/overlays/symbols/tropical';
import {drawWindBarb} from '@skyperch/map/overlays/symbols/windBarb';
import {isPoint} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import type {PathGeometry} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import type {Coordinate} from 'ol/coordinate.js';

interface DrawOptions {
  projection: MapProjection;
  units: UnitSystem;
}

const SELECTION_RING_RADIUS = 14;
const SELECTION_RING = {color: COLORS.text, width: 2.5};
/** Drawn under the feature's own line, which keeps its color. */
const SELECTION_OUTLINE = {color: COLORS.text, width: 9};

function drawSymbol(surface: Surface, coordinate: Coordinate, {feature: {layerId, properties}, age = 0}: ProjectedFeature, {projection, units}: DrawOptions): void {
  const pixel = surface.toPixel(coordinate);
  switch (properties.kind) {
    case 'station':
      if (layerId === 'flight-categories') return drawFlightCategory(surface, pixel, properties);
      drawWindBarb(surface, coordinate, properties, projection);
      return drawStationPlot(surface, pixel, properties, units);
    case 'wind-barb':
      return drawWindBarb(surface, coordinate, properties, projection);
    case 'flash':
      return drawFlash(surface, pixel, age);
    case 'fire':
      return drawFire(surface, pixel, properties);
    case 'storm-report':
      return drawStormReport(surface, pixel, properties);
    case 'pirep':
      return drawPilotReport(surface, pixel, properties);
    case 'pressure-center':
      return drawPressureCenter(surface, pixel, properties);
    case 'cyclone-position':
      return drawCyclonePosition(surface, pixel, properties);
    case 'disturbance':
      return drawDisturbancePosition(surface, pixel, properties);
  }
}

function drawLineOrArea(surface: Surface, geometry: PathGeometry, {feature: {layerId, properties}, isIssuedLater = false}: ProjectedFeature): void {
  switch (properties.kind) {
    case 'alert':
      return drawAlert(surface, geometry, properties, {isWarning: layerId === 'warnings', isIssuedLater});
    case 'discussion':
      return drawDiscussion(surface, geometry, properties);
    case 'outlook':
      return drawOutlook(surface, geometry, properties);
    case 'probsevere':
      return drawProbSevere(surface, geometry, properties);
    case 'aviation-hazard':
      return drawAviationHazard(surface, geometry, properties);
    case 'front':
      return drawFront(surface, geometry, properties);
    case 'contour':
      return drawContour(surface, geometry, properties);
    case 'cyclone-path':
      return drawCyclonePath(surface, geometry, properties);
    case 'cyclone-coast':
      return drawCycloneCoast(surface, geometry, properties);
    case 'disturbance':
      return drawDisturbanceArea(surface, geometry, properties);
  }
}

function drawSelection(surface: Surface, {shape}: ProjectedFeature): void {
  if (!isPoint(shape)) return surface.strokeGeometries([shape], SELECTION_OUTLINE);
  const [x, y] = surface.toPixel(shape);
  const ring = new Path2D();
  ring.arc(x, y, SELECTION_RING_RADIUS, 0, 2 * Math.PI);
  surface.strokePaths([ring], SELECTION_RING);
}

export function drawFeature(surface: Surface, item: ProjectedFeature, options: DrawOptions): void {
  if (item.isSelected) drawSelection(surface, item);
  if (isPoint(item.shape)) drawSymbol(surface, item.shape, item, options);
  else drawLineOrArea(surface, item.shape, item);
}
