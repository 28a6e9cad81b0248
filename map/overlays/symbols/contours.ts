import {getFeatureColor} from '@skyperch/domain/layers/symbolColors';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {getLines, type PathGeometry} from '@skyperch/map/rendering/paths';
import {samplePolyline} from '@skyperch/map/rendering/polyline';
import type {Surface} from '@skyperch/map/rendering/Surface';

const LABEL_SPACING = 280;
/** Also the length below which a contour has no label. */
const FIRST_LABEL_DISTANCE = 70;
const LABEL_SIZE = 11;

export function drawContour(surface: Surface, geometry: PathGeometry, contour: PropertiesOf<'contour'>): void {
  const color = getFeatureColor(contour);
  surface.strokeGeometries([geometry], {color, width: 1.3, dash: contour.dashed ? [6, 4] : []});
  for (const coordinates of getLines(geometry)) {
    const pixels = coordinates.map(coordinate => surface.toPixel(coordinate));
    for (const {pixel} of samplePolyline(pixels, LABEL_SPACING, FIRST_LABEL_DISTANCE)) {
      if (surface.containsPixel(pixel, LABEL_SIZE)) surface.queueLabel({text: contour.label, pixel, style: {size: LABEL_SIZE, color}});
    }
  }
}
