import type {Rgba} from '@skyperch/domain/colors/colorTable';
import type {Bbox, LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToPixel, mercatorGrid} from '@skyperch/server/render/viewGrid';
import sharp from 'sharp';

/** Returns a function that reads the color at a point. `tile` is a whole level of the custom view of `bbox`. */
export async function createColorReader(tile: Buffer, bbox: Bbox): Promise<(point: LatLon) => Rgba> {
  const {data, info} = await sharp(tile).ensureAlpha().raw().toBuffer({resolveWithObject: true});
  const grid = {...mercatorGrid(bbox), width: info.width, height: info.height};
  return point => {
    const pixel = groundToPixel(grid, point);
    if (!pixel) throw new Error(`Point ${point.lat}, ${point.lon} is not on the grid`);
    const offset = 4 * (Math.floor(pixel.y) * info.width + Math.floor(pixel.x));
    return [...data.subarray(offset, offset + 4)] as Rgba;
  };
}
