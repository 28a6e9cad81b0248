import {FRONT_COLORS, getFeatureColor} from '@skyperch/domain/layers/symbolColors';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {getLines, type PathGeometry} from '@skyperch/map/rendering/paths';
import {samplePolyline} from '@skyperch/map/rendering/polyline';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import type {Pixel} from 'ol/pixel.js';

const LINE_WIDTH = 2.25;
const SYMBOL_SPACING = 28;

// SVG path data for a line that runs along the x axis. Negative y is the line's left side.
const LEFT_TRIANGLE = 'M-6.5 0L0 -9L6.5 0z';
const LEFT_SEMICIRCLE = 'M-6.5 0A6.5 6.5 0 0 1 6.5 0z';
const RIGHT_SEMICIRCLE = 'M-6.5 0A6.5 6.5 0 0 0 6.5 0z';

/** The symbols that repeat along each type of front. */
const SYMBOL_SEQUENCES = {
  cold: [{pathData: LEFT_TRIANGLE, color: FRONT_COLORS.cold}],
  warm: [{pathData: LEFT_SEMICIRCLE, color: FRONT_COLORS.warm}],
  occluded: [LEFT_TRIANGLE, LEFT_SEMICIRCLE].map(pathData => ({pathData, color: FRONT_COLORS.occluded})),
  stationary: [
    {pathData: LEFT_TRIANGLE, color: FRONT_COLORS.cold},
    {pathData: RIGHT_SEMICIRCLE, color: FRONT_COLORS.warm},
  ],
};

function drawFrontSymbols(surface: Surface, pixels: Pixel[], front: keyof typeof SYMBOL_SEQUENCES): void {
  const sequence = SYMBOL_SEQUENCES[front].map(({pathData, color}) => ({path: new Path2D(pathData), color}));
  for (const [index, {pixel, angle}] of samplePolyline(pixels, SYMBOL_SPACING, SYMBOL_SPACING / 2).entries()) {
    if (!surface.containsPixel(pixel, SYMBOL_SPACING)) continue;
    const {path, color} = sequence[index % sequence.length];
    surface.drawAt(pixel, angle, () => {
      surface.fillPath(path, color);
      surface.context.globalCompositeOperation = 'destination-over';
      surface.strokePaths([path], {color: COLORS.casing, width: 2.25, casing: null});
    });
  }
}

export function drawFront(surface: Surface, geometry: PathGeometry, properties: PropertiesOf<'front'>): void {
  const {front} = properties;
  const line = {color: getFeatureColor(properties), width: LINE_WIDTH};
  if (front === 'trough') return surface.strokeGeometries([geometry], {...line, dash: [10, 7]});

  surface.strokeGeometries([geometry], line);
  // The dashes recolor every second segment, under the warm symbols.
  if (front === 'stationary') surface.strokeGeometries([geometry], {...line, color: FRONT_COLORS.warm, dash: [0, SYMBOL_SPACING, SYMBOL_SPACING, 0], casing: null});
  for (const coordinates of getLines(geometry)) {
    const pixels = coordinates.map(coordinate => surface.toPixel(coordinate));
    drawFrontSymbols(surface, pixels, front);
  }
}

export function drawPressureCenter(surface: Surface, [x, y]: Pixel, properties: PropertiesOf<'pressure-center'>): void {
  surface.drawHaloText(properties.center === 'high' ? 'H' : 'L', [x, y], {size: 24, color: getFeatureColor(properties)});
  if (properties.pressureHpa !== undefined) surface.queueLabel({text: `${properties.pressureHpa}`, pixel: [x, y + 17], style: {size: 11}});
}
