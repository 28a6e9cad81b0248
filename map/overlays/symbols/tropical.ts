import {getFeatureColor} from '@skyperch/domain/layers/symbolColors';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {drawArea, queueAreaLabel} from '@skyperch/map/overlays/symbols/areas';
import type {PathGeometry} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import {MultiPolygon} from 'ol/geom.js';
import type {Pixel} from 'ol/pixel.js';

const TROPICAL_STORM_KT = 34;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const CYCLONE_ARMS_PATH = 'M-9 0C-9 -10 -3 -16 7 -16C1 -13 0 -10 1 -8zM9 0C9 10 3 16 -7 16C-1 13 0 10 -1 8z';
const CROSS_PATH = 'M-6 -6L6 6M-6 6L6 -6';
const PATH_LINES = {cone: {width: 1.25}, 'past-track': {width: 1.25}, 'forecast-track': {width: 1.75, dash: [6, 4]}};

function formatForecastTime(time: string): string {
  const date = new Date(time);
  return `${WEEKDAYS[date.getUTCDay()]} ${`${date.getUTCHours()}`.padStart(2, '0')}Z`;
}

/** The Saffir-Simpson category, or S for storm-force and D for depression-force winds. */
function getIntensityCode({category, windKt}: PropertiesOf<'cyclone-position'>): string {
  if (category) return `${category}`;
  if (windKt === undefined) return '';
  return windKt >= TROPICAL_STORM_KT ? 'S' : 'D';
}

export function drawCyclonePosition(surface: Surface, [x, y]: Pixel, position: PropertiesOf<'cyclone-position'>): void {
  const color = getFeatureColor(position);
  if (position.phase === 'past') return surface.drawDot([x, y], 2.75, color);

  if (position.phase === 'current') {
    const arms = new Path2D(CYCLONE_ARMS_PATH);
    surface.drawAt([x, y], 0, () => {
      surface.strokePaths([arms], {color: COLORS.backing, width: 2, casing: null});
      surface.drawDot([0, 0], 9, color);
      surface.fillPath(arms, color);
    });
    surface.queueLabel({text: position.stormName, pixel: [x, y + 27], style: {size: 14}});
  } else {
    surface.drawDot([x, y], 7, color);
    surface.queueLabel({text: formatForecastTime(position.time), pixel: [x + 32, y - 6], style: {size: 10}});
  }
  surface.fillText(getIntensityCode(position), [x, y + 0.5], {size: 11, color: COLORS.page});
}

export function drawCyclonePath(surface: Surface, geometry: PathGeometry, path: PropertiesOf<'cyclone-path'>): void {
  drawArea(surface, geometry, {color: getFeatureColor(path), ...PATH_LINES[path.part]}, 0.18);
}

export function drawCycloneCoast(surface: Surface, geometry: PathGeometry, coast: PropertiesOf<'cyclone-coast'>): void {
  drawArea(surface, geometry, {color: getFeatureColor(coast), width: 5, casing: COLORS.lightCasing}, 0);
}

export function drawDisturbanceArea(surface: Surface, geometry: PathGeometry, disturbance: PropertiesOf<'disturbance'>): void {
  const color = getFeatureColor(disturbance);
  drawArea(surface, geometry, {color, width: 1.75}, 0.18);
  if (geometry instanceof MultiPolygon) queueAreaLabel(surface, geometry, `${disturbance.sevenDayPercent}% in 7 days`, color);
}

export function drawDisturbancePosition(surface: Surface, pixel: Pixel, disturbance: PropertiesOf<'disturbance'>): void {
  surface.drawAt(pixel, 0, () => surface.strokePaths([new Path2D(CROSS_PATH)], {color: getFeatureColor(disturbance), width: 3}));
}
