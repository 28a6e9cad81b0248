import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {EARTH_RADIUS_KM} from '@skyperch/domain/geo/coordinates';
import {groundToAngles} from '@skyperch/domain/geo/fixedGrid';
import {solarZenithCosine as arcCosine} from '@skyperch/domain/geo/sun';
import type {AbiImage} from '@skyperch/server/abi/abiImage';
import {pixelSize, toPixel, windowWithin} from '@skyperch/server/render/sampling/layout';
import {pixelToGround} from '@skyperch/server/render/viewGrid';

/** The lowest value among the pixel that holds the location and those whose centers lie within the radius. */
export function minimumWithin({layout, valueOfCount, readRows}: AbiImage, location: LatLon, radiusKm: number): number | null {
  const angles = groundToAngles(layout.viewpoint, location);
  if (!angles) return null;
  const position = toPixel(layout, {x: angles.x * layout.viewpoint.height, y: angles.y * layout.viewpoint.height});
  const [nearestColumn, nearestRow] = [Math.floor(position.x), Math.floor(position.y)];
  if (nearestColumn < 0 || nearestRow < 0 || nearestColumn >= layout.width || nearestRow >= layout.height) return null;

  const isWithin = (column: number, row: number): boolean => {
    if (column === nearestColumn && row === nearestRow) return true;
    const center = pixelToGround(layout, column + 0.5, row + 0.5);
    return center !== null && arcCosine(location, center) >= Math.cos(radiusKm / EARTH_RADIUS_KM);
  };

  // No pixel covers less ground than the one below the satellite, so this square holds the circle.
  const reach = Math.ceil((radiusKm * 1000) / Math.min(pixelSize(layout).x, pixelSize(layout).y));
  const window = windowWithin(layout, nearestColumn - reach, nearestRow - reach, nearestColumn + reach + 1, nearestRow + reach + 1);
  let lowest = Infinity;
  let row = window.top;
  for (const counts of readRows(window)) {
    counts.forEach((count, index) => {
      if (valueOfCount[count] < lowest && isWithin(window.left + index, row)) lowest = valueOfCount[count];
    });
    row += 1;
  }
  return lowest === Infinity ? null : lowest;
}
