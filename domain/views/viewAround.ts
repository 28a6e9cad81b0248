import {bboxCenter, bboxContains, bboxWidth, wrapLongitude, type Bbox, type LatLon} from '@skyperch/domain/geo/coordinates';
import {LOCAL_VIEWS} from '@skyperch/domain/views/localViews';
import type {LocalView, ViewGroup} from '@skyperch/domain/views/view';

/** 0 at the box's center and 1 at the middle of an edge. */
function offCenter(bbox: Bbox, {lat, lon}: LatLon): number {
  const center = bboxCenter(bbox);
  return 2 * Math.hypot(wrapLongitude(lon - center.lon) / bboxWidth(bbox), (lat - center.lat) / (bbox[3] - bbox[1]));
}

/** Of the views in these groups that hold the place, the one that has it nearest its middle. */
export function viewAround(place: LatLon, groups: ViewGroup[]): LocalView | undefined {
  return LOCAL_VIEWS.filter(({group, grid}) => groups.includes(group) && bboxContains(grid.bbox, place)).sort(
    (first, second) => offCenter(first.grid.bbox, place) - offCenter(second.grid.bbox, place),
  )[0];
}
