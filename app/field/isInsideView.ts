import type {Frame} from '@skyperch/domain/frames';
import {bboxContains, type LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {SATELLITES, type Satellite} from '@skyperch/domain/satellites';
import {viewBounds} from '@skyperch/domain/views/boxes';
import type {View} from '@skyperch/domain/views/view';

/** Whether the imagery of `view` covers `position`. Without the `extent` of a frame, the view's bounding box approximates the imagery. */
export function isInsideView(position: LatLon, view: View, satellite: Satellite, extent?: Frame['extent']): boolean {
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  const angles = groundToAngles(viewpoint, position);
  if (!angles) return false;
  if (view.grid.kind === 'local' || !extent) return bboxContains(viewBounds(view, satellite), position);

  const [minX, minY, maxX, maxY] = extent;
  const x = angles.x * viewpoint.height;
  const y = angles.y * viewpoint.height;
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}
