import type {PixelBox} from '@skyperch/domain/frames';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {anglesToGround, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {Atmosphere} from '@skyperch/server/parallax/atmosphere';
import {MAX_CLOUD_HEIGHT} from '@skyperch/server/parallax/cloudHeight';
import {CELL_SIZE, writeCellDisplacements} from '@skyperch/server/parallax/rayMarch';
import type {Raster} from '@skyperch/server/render/sampling/field';
import {fromPixel, pixelSize, toPixel, windowWithin, type Point} from '@skyperch/server/render/sampling/layout';
import {allocateFloats} from '@skyperch/server/render/sampling/scratch';

// In the satellite's projection, parallax is radial: the cloud above the ground position p appears at p × (1 + displacement).

/** The displacement per meter of height at the projected `position`. */
function getDisplacementPerMeter({height, equatorialRadius}: Viewpoint, position: Point): number {
  const orbitRadius = height + equatorialRadius;
  const scanAngle = Math.hypot(position.x, position.y) / height;
  const halfChord = Math.sqrt(Math.max(equatorialRadius ** 2 - (orbitRadius * Math.sin(scanAngle)) ** 2, 0));
  const slantRange = orbitRadius * Math.cos(scanAngle) - halfChord;
  return orbitRadius / (slantRange * equatorialRadius);
}

export function getMaxDisplacement(viewpoint: Viewpoint): number {
  return MAX_CLOUD_HEIGHT * getDisplacementPerMeter(viewpoint, {x: 0, y: 0});
}

/** The location at the projected `position`, or the nearest one inside the limb. */
function getNearestLocation(viewpoint: Viewpoint, {x, y}: Point): LatLon {
  const maxScanAngle = viewpoint.polarRadius / (viewpoint.height + viewpoint.equatorialRadius);
  const scale = Math.min(1 / viewpoint.height, maxScanAngle / Math.hypot(x, y));
  return anglesToGround(viewpoint, {x: x * scale, y: y * scale}) as LatLon;
}

/** The cells that overlap `raster`. They are aligned to the corner of `footprint`, so that every window of an image gives the same displacements. */
function* listCells(raster: Raster, footprint: Footprint): Generator<{box: PixelBox; center: Point}> {
  const corner = toPixel(raster, fromPixel(footprint, 0, 0));
  for (let top = Math.round(corner.y) % CELL_SIZE; top < raster.height; top += CELL_SIZE) {
    for (let left = Math.round(corner.x) % CELL_SIZE; left < raster.width; left += CELL_SIZE) {
      yield {box: windowWithin(raster, left, top, left + CELL_SIZE, top + CELL_SIZE), center: fromPixel(raster, left + CELL_SIZE / 2, top + CELL_SIZE / 2)};
    }
  }
}

/** For each ground position of `temperatures`, a channel 13 window of the image at `footprint`, computes the displacement of the highest cloud above it. */
export function computeDisplacements(temperatures: Raster, footprint: Footprint, atmosphere: Atmosphere): Raster {
  const {extent, width, height} = temperatures;
  const displacements = {extent, width, height, values: allocateFloats(width * height).fill(0)};
  const size = pixelSize(temperatures);
  for (const {box, center} of listCells(temperatures, footprint)) {
    const displacementPerMeter = getDisplacementPerMeter(footprint.viewpoint, center);
    const pixelsPerMeter = {x: (displacementPerMeter * center.x) / size.x, y: (-displacementPerMeter * center.y) / size.y};
    const profile = atmosphere(getNearestLocation(footprint.viewpoint, center));
    writeCellDisplacements({box, profile, displacementPerMeter, pixelsPerMeter}, temperatures, displacements);
  }
  return displacements;
}
