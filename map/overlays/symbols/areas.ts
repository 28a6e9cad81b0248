import {AVIATION_HAZARD_STYLES, getFeatureColor} from '@skyperch/domain/layers/symbolColors';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {getLines, type PathGeometry} from '@skyperch/map/rendering/paths';
import type {LineStyle, Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import {asArray} from 'ol/color.js';
import {getHeight, getWidth} from 'ol/extent.js';
import {MultiPolygon} from 'ol/geom.js';

const DARK_LUMA_LIMIT = 60;
const LABEL_OFFSET = 10;
/** In points. Smaller areas get no label and a thinner outline. */
const SMALL_AREA_SIZE = 16;
const ISSUED_LATER_DASH = [5, 4];

function isSmall(surface: Surface, geometry: PathGeometry): boolean {
  const extent = geometry.getExtent();
  return Math.max(getWidth(extent), getHeight(extent)) < SMALL_AREA_SIZE * surface.resolution;
}

/** Official colors such as the flash flood warning's dark red need a light casing on dark imagery. */
function isDark(color: string): boolean {
  const [red, green, blue] = asArray(color);
  return 0.299 * red + 0.587 * green + 0.114 * blue < DARK_LUMA_LIMIT;
}

export function drawArea(surface: Surface, geometry: PathGeometry, line: LineStyle, fillOpacity: number): void {
  if (geometry instanceof MultiPolygon && fillOpacity > 0) surface.fillGeometries([geometry], line.color, fillOpacity);
  surface.strokeGeometries([geometry], line);
}

/** Places the label above the topmost vertex, where it does not cover the weather inside the area. */
export function queueAreaLabel(surface: Surface, geometry: PathGeometry, text: string, color: string = COLORS.text): void {
  const vertices = getLines(geometry).flat();
  const [x, y] = surface.toPixel(vertices.reduce((topmost, vertex) => (vertex[1] > topmost[1] ? vertex : topmost)));
  surface.queueLabel({text, pixel: [x, y - LABEL_OFFSET], style: {size: 12, color}});
}

export function drawAlert(surface: Surface, geometry: PathGeometry, alert: PropertiesOf<'alert'>, {isWarning, isIssuedLater}: {isWarning: boolean; isIssuedLater: boolean}): void {
  const color = getFeatureColor(alert);
  const lightCasing = isDark(color) ? COLORS.lightCasing : null;
  if (!isWarning) return drawArea(surface, geometry, {color, width: 1, casing: lightCasing}, 0.2);

  // An opaque casing keeps a red or orange outline visible on infrared storm tops and radar cores of the same color.
  const line = {color, casing: lightCasing ?? COLORS.space, dash: isIssuedLater ? ISSUED_LATER_DASH : []};
  const fillOpacity = isIssuedLater ? 0 : 0.14;
  if (!alert.emergency) return drawArea(surface, geometry, {...line, width: isSmall(surface, geometry) ? 1.5 : 2.25}, fillOpacity);

  drawArea(surface, geometry, {...line, width: isSmall(surface, geometry) ? 3.5 : 5.5, casing: COLORS.text}, fillOpacity);
  drawArea(surface, geometry, {...line, color: COLORS.space, width: 1.25, casing: null}, 0);
  queueAreaLabel(surface, geometry, alert.event.replace('Warning', 'Emergency').toUpperCase());
}

export function drawDiscussion(surface: Surface, geometry: PathGeometry, discussion: PropertiesOf<'discussion'>): void {
  drawArea(surface, geometry, {color: getFeatureColor(discussion), width: 2}, 0.08);
  if (!isSmall(surface, geometry)) queueAreaLabel(surface, geometry, `MD ${discussion.number}`);
}

export function drawProbSevere(surface: Surface, geometry: PathGeometry, storm: PropertiesOf<'probsevere'>): void {
  const color = getFeatureColor(storm);
  drawArea(surface, geometry, {color, width: 1.75}, 0);
  if (!isSmall(surface, geometry)) queueAreaLabel(surface, geometry, `${storm.severePercent}%`, color);
}

export function drawAviationHazard(surface: Surface, geometry: PathGeometry, {hazard, baseFeet}: PropertiesOf<'aviation-hazard'>): void {
  const {color, abbreviation} = AVIATION_HAZARD_STYLES[hazard];
  const isFreezingLevel = hazard === 'freezing-level';
  const label = isFreezingLevel && baseFeet !== undefined ? `${abbreviation} ${formatFlightLevel(baseFeet)}` : abbreviation;
  drawArea(surface, geometry, {color, width: 1.5, dash: isFreezingLevel ? [8, 5] : []}, 0.12);
  if (!isSmall(surface, geometry)) queueAreaLabel(surface, geometry, label);
}

/** Hundreds of feet in three digits, as on aviation charts. */
export function formatFlightLevel(feet: number): string {
  return feet === 0 ? 'SFC' : `${Math.round(feet / 100)}`.padStart(3, '0');
}
