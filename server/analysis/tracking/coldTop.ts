import type {TrackLoss} from '@skyperch/domain/analysis/stormTrack';
import {ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import {findPatchOffset, smoothRaster} from '@skyperch/server/analysis/tracking/correlation';
import {readRaster, type Field, type Raster} from '@skyperch/server/render/sampling/field';
import {fromPixel, pixelSize, toPixel, windowWithin, type Layout, type Point} from '@skyperch/server/render/sampling/layout';

// These functions run on a worker thread. Positions, shifts and radii are in projected meters unless their name says pixels.

export const MAX_TOP_CELSIUS = -10;
const SNAP_RADIUS = 16_000;
const PATCH_RADIUS = 30_000;
const MIN_PATCH_RADIUS_PIXELS = 4;
const SEARCH_MARGIN_PIXELS = 2;
const MAX_ROUND_TRIP_ERROR_PIXELS = 1.5;

export interface MatchRequest {
  /** The cold top's position in the reference image. */
  position: Point;
  expectedShift: Point;
  searchRadius: number;
}

export type MatchResult = {position: Point} | {lossReason: TrackLoss['reason']};

function addPoints(first: Point, second: Point): Point {
  return {x: first.x + second.x, y: first.y + second.y};
}

function getPixelIndex(layout: Layout, position: Point): Point {
  const {x, y} = toPixel(layout, position);
  return {x: Math.floor(x), y: Math.floor(y)};
}

function toPixelCount(layout: Layout, length: number): number {
  return Math.ceil(length / pixelSize(layout).x);
}

function readSquare(image: Field, position: Point, radiusPixels: number): Raster {
  const {x, y} = getPixelIndex(image.layout, position);
  return readRaster(image, windowWithin(image.layout, x - radiusPixels, y - radiusPixels, x + radiusPixels + 1, y + radiusPixels + 1), {x: 1, y: 1});
}

function isNearEdge(layout: Layout, position: Point, marginPixels: number): boolean {
  const {x, y} = toPixel(layout, position);
  return Math.min(x, y, layout.width - x, layout.height - y) < marginPixels;
}

/** Returns the center of the coldest pixel near `position`, or null if none is colder than `MAX_TOP_CELSIUS`. */
function findColdestPixel(raster: Raster, position: Point): Point | null {
  const center = getPixelIndex(raster, position);
  const radiusPixels = toPixelCount(raster, SNAP_RADIUS);
  let coldest: Point | null = null;
  let minimum = MAX_TOP_CELSIUS + ZERO_CELSIUS_IN_KELVIN;
  for (let index = 0; index < raster.values.length; index++) {
    const [x, y] = [index % raster.width, Math.floor(index / raster.width)];
    if (raster.values[index] < minimum && Math.hypot(x - center.x, y - center.y) <= radiusPixels) {
      minimum = raster.values[index];
      coldest = fromPixel(raster, x + 0.5, y + 0.5);
    }
  }
  return coldest;
}

export function findColdTop(image: Field, position: Point): Point | null {
  return findColdestPixel(readSquare(image, position, toPixelCount(image.layout, SNAP_RADIUS)), position);
}

function measureShift(source: Raster, target: Raster, {position, expectedShift, searchRadius}: MatchRequest): Point | null {
  const sourceCenter = getPixelIndex(source, position);
  const targetCenter = getPixelIndex(target, addPoints(position, expectedShift));
  const searchRadiusPixels = getSearchRadiusPixels(source, searchRadius);
  const offset = findPatchOffset({raster: source, center: sourceCenter}, {raster: target, center: targetCenter}, getPatchRadiusPixels(source), searchRadiusPixels);
  if (!offset) return null;
  const from = fromPixel(source, sourceCenter.x, sourceCenter.y);
  const to = fromPixel(target, targetCenter.x + offset.x, targetCenter.y + offset.y);
  return {x: to.x - from.x, y: to.y - from.y};
}

function getPatchRadiusPixels(layout: Layout): number {
  return Math.max(toPixelCount(layout, PATCH_RADIUS), MIN_PATCH_RADIUS_PIXELS);
}

function getSearchRadiusPixels(layout: Layout, searchRadius: number): number {
  return toPixelCount(layout, searchRadius) + SEARCH_MARGIN_PIXELS;
}

/** Finds the cold top of `referenceImage` again in `targetImage`. */
export function matchColdTop(referenceImage: Field, targetImage: Field, request: MatchRequest): MatchResult {
  const {layout} = targetImage;
  const {expectedShift, searchRadius} = request;
  const expectedPosition = addPoints(request.position, expectedShift);
  const patchRadiusPixels = getPatchRadiusPixels(layout);
  const loss: MatchResult = {lossReason: isNearEdge(layout, expectedPosition, patchRadiusPixels) ? 'outside_sector' : 'no_match'};

  const searchRadiusPixels = getSearchRadiusPixels(layout, searchRadius);
  const reference = smoothRaster(readSquare(referenceImage, request.position, patchRadiusPixels + 2 * searchRadiusPixels + 2));
  const target = smoothRaster(readSquare(targetImage, expectedPosition, patchRadiusPixels + searchRadiusPixels + 1));
  const shift = measureShift(reference, target, request);
  if (!shift) return loss;

  // A neighboring storm can resemble this one, but matching it backward leads to its own earlier position.
  const position = addPoints(request.position, shift);
  const reverseShift = measureShift(target, reference, {position, expectedShift: {x: -expectedShift.x, y: -expectedShift.y}, searchRadius});
  if (!reverseShift) return loss;
  const roundTripErrorPixels = Math.hypot(shift.x + reverseShift.x, shift.y + reverseShift.y) / pixelSize(layout).x;
  if (roundTripErrorPixels > MAX_ROUND_TRIP_ERROR_PIXELS || !findColdestPixel(target, position)) return loss;

  // An asymmetric correlation peak biases both measurements in the same direction, so averaging them cancels the bias.
  return {position: addPoints(request.position, {x: (shift.x - reverseShift.x) / 2, y: (shift.y - reverseShift.y) / 2})};
}
