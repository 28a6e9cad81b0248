import type {Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';

const PROJECTION_ATTRIBUTES = ['longitude_of_projection_origin', 'perspective_point_height', 'semi_major_axis', 'semi_minor_axis'];

function readViewpoint(file: HdfFile): Viewpoint {
  const [longitude, height, equatorialRadius, polarRadius] = file.attributes('goes_imager_projection', PROJECTION_ATTRIBUTES);
  if (longitude === undefined || !height || !equatorialRadius || !polarRadius) throw file.damaged('its projection is incomplete');
  return {longitude, height, equatorialRadius, polarRadius};
}

/** The scan angles of an axis's two outer edges. NOAA packs the pixel centers as integers, and re-saved files hold plain radians. */
function readEdges(file: HdfFile, axis: 'x' | 'y', pixels: number): number[] {
  const centers = file.variable(axis, variable => variable.value) as Int16Array | Float32Array;
  const [scale = 1, offset = 0] = file.attributes(axis, ['scale_factor', 'add_offset']);
  const step = (centers[pixels - 1] - centers[0]) / (pixels - 1);
  const isEven = centers.length === pixels && centers.every((center, index) => Math.abs((center - centers[0]) / step - index) < 0.5);
  if (!isEven) throw file.damaged(`its ${axis} axis does not match its image`);
  return [-0.5, pixels - 0.5].map(position => (centers[0] + position * step) * scale + offset);
}

export function readFootprint(file: HdfFile, width: number, height: number): Footprint {
  const viewpoint = readViewpoint(file);
  const [left, right, top, bottom] = [...readEdges(file, 'x', width), ...readEdges(file, 'y', height)].map(angle => Math.round(angle * viewpoint.height));
  if (!(left < right && bottom < top)) throw file.damaged('its axes do not run east and south');
  return {viewpoint, extent: [left, bottom, right, top], width, height};
}
