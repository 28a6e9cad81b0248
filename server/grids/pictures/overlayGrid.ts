import {ApiError} from '@skyperch/domain/errors';
import {nominalViewpoint} from '@skyperch/domain/geo/fixedGrid';
import {SATELLITES, type Satellite, type Sector} from '@skyperch/domain/satellites';
import type {View} from '@skyperch/domain/views/view';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {mesoFootprint} from '@skyperch/server/imagery/sectors';
import {gridOfView, usualConus} from '@skyperch/server/imagery/viewGeometry';
import {mercatorGrid, type ViewGrid} from '@skyperch/server/render/viewGrid';

/** Half the width of the full disk scan. */
const DISK_RADIANS = 0.151872;
/** One kilometer per pixel, like the radar mosaic, whatever the imagery's resolution. */
const MESO_SIZE = {width: 1000, height: 1000};

function getNominalPlacement(satellite: Satellite, sector: Sector): Pick<Footprint, 'viewpoint' | 'extent'> {
  if (sector === 'C') return usualConus(satellite);
  if (sector !== 'F') throw new ApiError('not_found', 'This mesoscale sector has no scan near that time.');
  const viewpoint = nominalViewpoint(SATELLITES[satellite].longitude);
  const radius = DISK_RADIANS * viewpoint.height;
  return {viewpoint, extent: [-radius, -radius, radius, radius]};
}

/** The grid of the view's imagery at `frameTime`. Without imagery, CONUS and the full disk use their nominal grids. */
export async function findOverlayGrid(context: ImageryContext, satellite: Satellite, view: View, frameTime: number): Promise<ViewGrid> {
  if (view.grid.kind === 'local') return mercatorGrid(view.grid.bbox);
  const {sector} = view.grid;
  const {viewpoint, extent} = (await mesoFootprint(context, {satellite, sector}, frameTime)) ?? getNominalPlacement(satellite, sector);
  // The files of one sector differ by rounding, which must not change tile URLs.
  return gridOfView(view, {viewpoint, extent: extent.map(edge => Math.round(edge / 100) * 100) as Footprint['extent'], ...MESO_SIZE});
}
