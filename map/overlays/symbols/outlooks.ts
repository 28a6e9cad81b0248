import {outlookLevels} from '@skyperch/domain/layers/outlookColors';
import {getFeatureColor} from '@skyperch/domain/layers/symbolColors';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {queueAreaLabel} from '@skyperch/map/overlays/symbols/areas';
import type {PathGeometry} from '@skyperch/map/rendering/paths';
import type {Surface} from '@skyperch/map/rendering/Surface';
import {COLORS} from '@skyperch/map/theme';
import {getBottomRight, getIntersection, getTopLeft} from 'ol/extent.js';

const FILL_OPACITY = 0.38;
const HATCH_SPACING = 12;
const HATCH_LINE = {color: COLORS.space, width: 1.1, casing: 'rgba(255, 255, 255, 0.3)'};

/** Diagonal lines across the visible part of `geometry`, anchored to the map so that they do not shift during a pan. */
function createHatchPath(surface: Surface, geometry: PathGeometry, slope: 1 | -1): Path2D {
  const extent = getIntersection(geometry.getExtent(), surface.extent);
  const [left, top] = surface.toPixel(getTopLeft(extent));
  const [right, bottom] = surface.toPixel(getBottomRight(extent));
  const [originX, originY] = surface.toPixel([0, 0]);
  const height = bottom - top;
  const anchorX = originX + slope * (top - originY);
  const firstX = anchorX + Math.floor((left - height - anchorX) / HATCH_SPACING) * HATCH_SPACING;

  const path = new Path2D();
  for (let x = firstX; x < right + height; x += HATCH_SPACING) {
    path.moveTo(x, top);
    path.lineTo(x + slope * height, bottom);
  }
  return path;
}

/** Group 1 has dashed diagonals, group 2 solid diagonals and group 3 cross-hatching. Each pattern covers that of the group around it. */
function drawIntensityGroup(surface: Surface, geometry: PathGeometry, group: number): void {
  const hatchPaths = [createHatchPath(surface, geometry, -1)];
  if (group === 3) hatchPaths.push(createHatchPath(surface, geometry, 1));
  surface.context.save();
  surface.clipToGeometry(geometry);
  surface.strokePaths(hatchPaths, {...HATCH_LINE, dash: group === 1 ? [6, 5] : []});
  surface.context.restore();
  surface.strokeGeometries([geometry], {...HATCH_LINE, width: 1.75});
}

export function drawOutlook(surface: Surface, geometry: PathGeometry, outlook: PropertiesOf<'outlook'>): void {
  if (outlook.intensityGroup) return drawIntensityGroup(surface, geometry, outlook.intensityGroup);

  const fill = getFeatureColor(outlook);
  const stroke = outlookLevels(outlook.variable).find(({label}) => label === outlook.label)?.stroke ?? fill;
  // Risk areas are nested. Erasing the lower level first keeps the translucent fills from mixing.
  surface.context.globalCompositeOperation = 'destination-out';
  surface.fillGeometries([geometry], fill);
  surface.context.globalCompositeOperation = 'source-over';
  surface.fillGeometries([geometry], fill, FILL_OPACITY);
  surface.strokeGeometries([geometry], {color: stroke, width: 1.25, casing: fill});
  queueAreaLabel(surface, geometry, outlook.label);
}
