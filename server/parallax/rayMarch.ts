import type {PixelBox} from '@skyperch/domain/frames';
import {clamp} from '@skyperch/domain/numbers';
import type {TemperatureProfile} from '@skyperch/server/parallax/atmosphere';
import {getCloudHeight} from '@skyperch/server/parallax/cloudHeight';
import type {Raster} from '@skyperch/server/render/sampling/field';
import type {Point} from '@skyperch/server/render/sampling/layout';
import {SCRATCH} from '@skyperch/server/render/sampling/scratch';

/** A part of a raster over which the temperature profile and the viewing direction are treated as constant. */
interface Cell {
  box: PixelBox;
  profile: TemperatureProfile;
  displacementPerMeter: number;
  /** The apparent shift in columns and rows per meter of height. */
  pixelsPerMeter: Point;
}

export const CELL_SIZE = 64;
/** The shift of the highest cloud at the limb in 2 km pixels, plus 1 for dilation. */
export const MAX_SHIFT_PIXELS = 11;
const STRIDE = CELL_SIZE + 2 * MAX_SHIFT_PIXELS;
/** The index of the cell's top left pixel in the buffers below. */
const ORIGIN = MAX_SHIFT_PIXELS * STRIDE + MAX_SHIFT_PIXELS;
const MIN_TEMPERATURE = 170;
const MAX_TEMPERATURE = 320;

// Module constants, for the reason given at `createFloatRows`.
const scratch = SCRATCH;
const heightByKelvin = new Int32Array(MAX_TEMPERATURE);
const heights = new Int32Array(STRIDE * STRIDE);
const dilatedHeights = new Int32Array(STRIDE * STRIDE);
const stepOffsets = new Int32Array(MAX_SHIFT_PIXELS);
const stepMinHeights = new Int32Array(MAX_SHIFT_PIXELS);
const stepMaxHeights = new Int32Array(MAX_SHIFT_PIXELS);

/** Branch-free, because comparisons of neighboring heights are unpredictable. */
const getMax = (first: number, second: number): number => (first - ((first - second) & ((first - second) >> 31))) | 0;

const getColumnMax = (index: number): number => getMax(getMax(heights[index - STRIDE], heights[index]), heights[index + STRIDE]);

/** The pixels that the cell's rays and the dilation can read, relative to the cell's top left pixel. */
function getSearchBox({box, pixelsPerMeter}: Cell, maxHeight: number): PixelBox {
  const [columnShift, rowShift] = [Math.round(pixelsPerMeter.x * maxHeight) | 0, Math.round(pixelsPerMeter.y * maxHeight) | 0];
  return {left: Math.min(columnShift, 0) - 1, top: Math.min(rowShift, 0) - 1, width: box.width + Math.abs(columnShift) + 2, height: box.height + Math.abs(rowShift) + 2};
}

/** Fills `heights` within `searchBox`, repeating the edge pixels of `temperatures` outside that raster. */
function loadHeights(temperatures: Raster, box: PixelBox, searchBox: PixelBox): void {
  const {values, width} = temperatures;
  const firstColumn = (box.left + searchBox.left) | 0;
  const endColumn = (firstColumn + searchBox.width) | 0;
  const lastColumn = (width - 1) | 0;
  for (let row = searchBox.top; row < searchBox.top + searchBox.height; row++) {
    const sourceOffset = ((values.byteOffset >> 2) + clamp(box.top + row, 0, temperatures.height - 1) * width) | 0;
    for (let column = firstColumn, index = (ORIGIN + row * STRIDE + searchBox.left) | 0; column < endColumn; column++, index++) {
      const kelvin = scratch[sourceOffset + (column < 0 ? 0 : column > lastColumn ? lastColumn : column)] + 0.5;
      heights[index] = kelvin < MAX_TEMPERATURE ? heightByKelvin[kelvin | 0] : 0;
    }
  }
}

/**
 * Fills `dilatedHeights` with the 3×3 maximum of `heights`, and returns the overall maximum.
 * A partly cloudy edge pixel is warmer than its cloud, and without dilation it would be left behind as lower cloud.
 */
function dilateHeights({left, top, width, height}: PixelBox): number {
  let maxHeight = 0;
  for (let row = top + 1; row < top + height - 1; row++) {
    const start = (ORIGIN + row * STRIDE + left) | 0;
    let previous = getColumnMax(start);
    let current = getColumnMax(start + 1);
    for (let index = start + 1, end = (start + width - 1) | 0; index < end; index++) {
      const next = getColumnMax(index + 1);
      const dilatedHeight = getMax(getMax(previous, current), next);
      dilatedHeights[index] = dilatedHeight;
      if (dilatedHeight > maxHeight) maxHeight = dilatedHeight;
      previous = current;
      current = next;
    }
  }
  return maxHeight;
}

/**
 * Descends the vertical above each ground pixel from `topStep`, and stops at the first step where the image shows cloud at least that high.
 * Where that cloud is much higher than the step, the satellite cannot see the ground there, and `stepMaxHeights` selects the first pixel behind the cloud.
 */
function marchRays({box, displacementPerMeter}: Cell, topStep: number, {values, width}: Raster): void {
  for (let row = 0; row < box.height; row++) {
    let outputIndex = ((values.byteOffset >> 2) + (box.top + row) * width + box.left) | 0;
    for (let index = ORIGIN + row * STRIDE, end = (index + box.width) | 0; index < end; index++) {
      let step = topStep;
      while (dilatedHeights[index + stepOffsets[step]] < stepMinHeights[step]) step--;
      scratch[outputIndex++] = Math.min(dilatedHeights[index + stepOffsets[step]], stepMaxHeights[step]) * displacementPerMeter;
    }
  }
}

/** Writes the displacements within `cell.box`. `displacements` must be zero-filled and have the layout of `temperatures`. */
export function writeCellDisplacements(cell: Cell, temperatures: Raster, displacements: Raster): void {
  const {box, profile, pixelsPerMeter} = cell;
  for (let kelvin = MIN_TEMPERATURE; kelvin < MAX_TEMPERATURE; kelvin++) heightByKelvin[kelvin] = Math.max(getCloudHeight(profile, kelvin), 0);
  const heightLimit = heightByKelvin[MIN_TEMPERATURE];
  heightByKelvin.fill(heightLimit, 0, MIN_TEMPERATURE);

  // One step is the height that shifts a cloud by one pixel along the major axis.
  const stepHeight = Math.min(1 / Math.max(Math.abs(pixelsPerMeter.x), Math.abs(pixelsPerMeter.y)), heightLimit);
  const searchBox = getSearchBox(cell, Math.round(heightLimit / stepHeight) * stepHeight);
  loadHeights(temperatures, box, searchBox);
  const maxHeight = dilateHeights(searchBox);
  if (maxHeight === 0) return;

  const topStep = Math.round(maxHeight / stepHeight) | 0;
  for (let step = 0; step <= topStep; step++) {
    stepOffsets[step] = Math.round(step * stepHeight * pixelsPerMeter.y) * STRIDE + Math.round(step * stepHeight * pixelsPerMeter.x);
    stepMinHeights[step] = (step - 0.5) * stepHeight;
    stepMaxHeights[step] = (step + 1) * stepHeight;
  }
  marchRays(cell, topStep, displacements);
}
