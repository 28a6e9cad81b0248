import {FLASH_AGE_CLASSES, getClassColor, getFeatureColor, getWorstIntensity, PILOT_REPORT_COLORS} from '@skyperch/domain/layers/symbolColors';
import {clamp} from '@skyperch/domain/numbers';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {formatFlightLevel} from '@skyperch/map/overlays/symbols/areas';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import type {Pixel} from 'ol/pixel.js';

/** Map meters per point below which airports and pilot reports are labeled. */
const MAX_LABEL_RESOLUTION = 1500;
const OLDEST_FLASH_OPACITY = 0.45;
/** The Storm Prediction Center's thresholds for a significant report. */
const SIGNIFICANT = {hailInches: 2, gustKt: 65};

const STORM_REPORT_PATHS = {tornado: 'M-6 -5H6L0 6z', hail: 'M-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0', wind: 'M-3.5 -3.5h7v7h-7z'};
const TURBULENCE_PATH = 'M-7 3h3L0 -4L4 3h3';
const ICING_PATH = 'M-6 -5a6 6 0 0 0 12 0M0 -3v9';

export function drawFlash(surface: Surface, pixel: Pixel, age: number): void {
  const {context} = surface;
  const [x, y] = pixel.map(Math.round);
  context.globalAlpha = 1 - age * (1 - OLDEST_FLASH_OPACITY);
  context.fillStyle = COLORS.casing;
  context.fillRect(x - 4, y - 1.5, 8, 3);
  context.fillRect(x - 1.5, y - 4, 3, 8);
  context.fillStyle = getClassColor(FLASH_AGE_CLASSES, age);
  context.fillRect(x - 3.25, y - 0.75, 6.5, 1.5);
  context.fillRect(x - 0.75, y - 3.25, 1.5, 6.5);
  context.globalAlpha = 1;
}

export function drawFire(surface: Surface, pixel: Pixel, fire: PropertiesOf<'fire'>): void {
  const radius = clamp(1.2 * Math.cbrt(fire.megawatts ?? 0), 2, 8);
  surface.drawDot(pixel, radius, getFeatureColor(fire));
}

export function drawStormReport(surface: Surface, pixel: Pixel, report: PropertiesOf<'storm-report'>): void {
  const {hazard, hailInches = 0, gustKt = 0} = report;
  const isSignificant = hailInches >= SIGNIFICANT.hailInches || gustKt >= SIGNIFICANT.gustKt;
  const path = new Path2D(STORM_REPORT_PATHS[hazard]);
  surface.drawAt(pixel, 0, () => {
    if (isSignificant) surface.context.scale(1.4, 1.4);
    surface.strokePaths([path], {color: COLORS.text, width: 2.1});
    surface.fillPath(path, getFeatureColor(report));
  });
}

export function drawFlightCategory(surface: Surface, [x, y]: Pixel, station: PropertiesOf<'station'>): void {
  const isLabeled = surface.resolution < MAX_LABEL_RESOLUTION;
  surface.drawDot([x, y], isLabeled ? 5 : 3.5, getFeatureColor(station));
  if (isLabeled) surface.queueLabel({text: station.title, pixel: [x, y + 14], style: {size: 10}});
}

export function drawPilotReport(surface: Surface, [x, y]: Pixel, report: PropertiesOf<'pirep'>): void {
  const intensity = getWorstIntensity(report);
  const color = getFeatureColor(report);
  if (report.urgent) surface.drawDot([x, y], 11.5, PILOT_REPORT_COLORS.severe);
  if (intensity === 'none') {
    surface.drawDot([x, y], 3, color);
  } else {
    const path = new Path2D(report.turbulence === intensity ? TURBULENCE_PATH : ICING_PATH);
    surface.fillCircle([x, y], 9.5, COLORS.page);
    surface.drawAt([x, y], 0, () => surface.strokePaths([path], {color, width: 1.75, casing: null}));
  }
  if (report.altitudeFeet !== undefined && surface.resolution < MAX_LABEL_RESOLUTION) {
    surface.queueLabel({text: formatFlightLevel(report.altitudeFeet), pixel: [x, y + 18], style: {size: 10}});
  }
}
