import type {PixelBox} from '@skyperch/domain/frames';
import {shrunkLayout, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import {borrowFloats} from '@skyperch/server/render/sampling/scratch';

export interface Packing {
  /** The count that marks a pixel with no value. */
  fill: number;
  /** NaN for the fill. */
  valueOfCount: Float32Array;
}

/** Gridded data, stored as counts, of which any window can be read. */
export interface Field extends Packing {
  layout: Layout;
  /** Lends the window's rows one by one from the top. */
  readRows: (window: PixelBox, takeRow: (counts: Uint16Array) => void) => void;
}

/** Values in memory, NaN where there is none. */
export interface Raster extends Layout {
  values: Float32Array;
}

function unpackRow(counts: Uint16Array, valueOfCount: Float32Array, values: Float32Array): void {
  for (let index = 0; index < counts.length; index++) values[index] = valueOfCount[counts[index]];
}

function addToCells(counts: Uint16Array, fill: number, cellWidth: number, sums: Int32Array, tallies: Int32Array): void {
  for (let cell = 0, index = 0; cell < sums.length; cell++) {
    const end = Math.min(index + cellWidth, counts.length);
    let sum = 0;
    let tally = end - index;
    for (; index < end; index++) {
      const count = counts[index];
      if (count === fill) tally -= 1;
      else sum += count;
    }
    sums[cell] += sum;
    tallies[cell] += tally;
  }
}

function takeMeans(sums: Int32Array, tallies: Int32Array, valueOfCount: Float32Array, values: Float32Array): void {
  for (let cell = 0; cell < sums.length; cell++) values[cell] = tallies[cell] > 0 ? valueOfCount[(sums[cell] / tallies[cell] + 0.5) | 0] : NaN;
  sums.fill(0);
  tallies.fill(0);
}

/** Reads a window, averaging each `shrink.x` by `shrink.y` pixels into one as they arrive. */
export function readRaster({layout, fill, valueOfCount, readRows}: Field, window: PixelBox, shrink: Point): Raster {
  const {extent, width, height} = shrunkLayout(layout, window, shrink);
  const raster = {extent, width, height, values: borrowFloats(width * height)};
  if (raster.values.length === 0) return raster;

  const [sums, tallies] = [new Int32Array(width), new Int32Array(width)];
  let rowsRead = 0;
  readRows(window, counts => {
    const values = raster.values.subarray(Math.floor(rowsRead / shrink.y) * width);
    rowsRead += 1;
    if (shrink.x === 1 && shrink.y === 1) return unpackRow(counts, valueOfCount, values);
    addToCells(counts, fill, shrink.x, sums, tallies);
    if (rowsRead % shrink.y === 0 || rowsRead === window.height) takeMeans(sums, tallies, valueOfCount, values);
  });
  return raster;
}
