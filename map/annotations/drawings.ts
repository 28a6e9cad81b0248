import {DRAWING_STROKE_WIDTH, getArrowhead, type Drawing} from '@skyperch/domain/drawing';
import {createStyledFeature} from '@skyperch/map/annotations/AnnotationLayer';
import {projectLine} from '@skyperch/map/projection/geometry';
import type {MapProjection} from '@skyperch/map/projection/projection';
import {createCasedLine, createHaloText} from '@skyperch/map/theme';
import type {Coordinate} from 'ol/coordinate.js';
import type Feature from 'ol/Feature.js';
import {MultiLineString, Point} from 'ol/geom.js';
import {Style} from 'ol/style.js';

const TEXT_SIZE = 18;

/** The head keeps its size on the screen at every zoom. */
function createArrowStyle(parts: Coordinate[][], color: string, resolution: number): Style[] {
  const [tail, tip] = parts[parts.length - 1].slice(-2);
  const geometry = new MultiLineString([...parts, getArrowhead(tail, tip, resolution)]);
  return createCasedLine(color, DRAWING_STROKE_WIDTH, {geometry});
}

export function createDrawingFeatures({type, points, color, text = ''}: Drawing, projection: MapProjection): Feature[] {
  const positions = points.map(([lat, lon]) => ({lat, lon}));
  if (type === 'text') {
    const anchor = projection.project(positions[0]);
    return anchor ? [createStyledFeature(new Point(anchor), new Style({text: createHaloText(text, TEXT_SIZE, {}, color), zIndex: 2}))] : [];
  }
  const parts = projectLine(positions, projection);
  if (parts.length === 0) return [];
  return [
    createStyledFeature(
      new MultiLineString(parts),
      type === 'arrow' ? (_, resolution) => createArrowStyle(parts, color, resolution) : createCasedLine(color, DRAWING_STROKE_WIDTH),
    ),
  ];
}
