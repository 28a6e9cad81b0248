import type {PixelBox} from '@skyperch/domain/frames';
import {sampleBilinear} from '@skyperch/server/render/sampling/bilinear';
import {memoizeRow, type Block, type RowReader} from '@skyperch/server/render/sampling/block';
import {createValueRowReader, readRaster, type Field, type Raster} from '@skyperch/server/render/sampling/field';
import {pixelSize, shrunkLayout, toPixel, windowWithin, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import {Mesh} from '@skyperch/server/render/sampling/mesh';
import type {ViewGrid} from '@skyperch/server/render/viewGrid';

/** Maps a position on the view grid to a field’s projection, or to null where the projection is undefined. */
export type Projection = (column: number, row: number) => Point | null;

/** The projected position of each pixel of a block. `xs` and `ys` give one value per knot of `mesh`. */
interface ProjectedPositions {
  mesh: Mesh;
  xs: RowReader;
  ys: RowReader;
}

/** Pixel centers within this distance, in pixels, are treated as equal. */
const PIXEL_TOLERANCE = 0.02;
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

/** The median size of a view pixel in projected units. It is computed over the whole view, so all blocks get the same shrink factor and have no seams. */
function getMedianPixelSpan({width, height}: ViewGrid, project: Projection): Point {
  const spans = SAMPLE_FRACTIONS.flatMap(columnFraction =>
    SAMPLE_FRACTIONS.flatMap(rowFraction => {
      const [column, row] = [columnFraction * width, rowFraction * height];
      const [origin, nextColumn, nextRow] = [project(column, row), project(column + 1, row), project(column, row + 1)];
      return origin && nextColumn && nextRow ? {x: Math.hypot(nextColumn.x - origin.x, nextRow.x - origin.x), y: Math.hypot(nextColumn.y - origin.y, nextRow.y - origin.y)} : [];
    }),
  );
  const getMedian = (axis: keyof Point): number => spans.map(span => span[axis]).sort((first, second) => first - second)[spans.length >> 1] ?? 0;
  return {x: getMedian('x'), y: getMedian('y')};
}

function projectBlock(block: Block, project: Projection): ProjectedPositions {
  const mesh = new Mesh(block, (column, row) => {
    const point = project(column, row);
    return point && [point.x, point.y];
  });
  return {mesh, xs: mesh.createKnotReader(0), ys: mesh.createKnotReader(1)};
}

/** Resamples fields of one projection onto a block: box averaging where the view is coarser than the field, bilinear interpolation where it is finer. */
export class Sampler {
  protected readonly block: Block;
  private readonly project: Projection;
  private readonly span: Point;
  private positions: ProjectedPositions | undefined;

  constructor(block: Block, project: Projection) {
    this.block = block;
    this.project = project;
    this.span = getMedianPixelSpan(block.grid, project);
  }

  /** The approximate fraction of a layout’s area that the whole view covers. */
  getCoverage({extent: [left, bottom, right, top]}: Layout): number {
    const {width, height} = this.block.grid;
    return Math.min((width * this.span.x) / (right - left), 1) * Math.min((height * this.span.y) / (top - bottom), 1);
  }

  /** The number of pixels of `layout` that are averaged into one along each axis. Interpolation covers the fractional remainder. */
  getShrinkFactor(layout: Layout): Point {
    const getFactor = (axis: keyof Point): number => Math.max(Math.floor(this.span[axis] / pixelSize(layout)[axis] + 0.25), 1);
    return {x: getFactor('x'), y: getFactor('y')};
  }

  sample(field: Field): RowReader {
    const alignedWindow = this.findAlignedWindow(field.layout);
    if (!alignedWindow) return this.resample(this.read(field));
    // Without interpolation no raster is needed: each row goes from the file to the painter while it is in the CPU cache.
    return memoizeRow(this.block, createValueRowReader(field, alignedWindow, this.getShrinkFactor(field.layout)));
  }

  /** Reads the window of `getWindow` at about the view’s resolution. */
  read(field: Field, margin: number = 0): Raster {
    return readRaster(field, this.getWindow(field.layout, margin), this.getShrinkFactor(field.layout));
  }

  /** The pixels of `layout` under the block, plus `margin` averaged pixels on each side. The window starts at a multiple of `margin`. */
  getWindow(layout: Layout, margin: number = 0): PixelBox {
    const shrink = this.getShrinkFactor(layout);
    const [[west, east], [south, north]] = [this.getSourceRange(0), this.getSourceRange(1)];
    const [first, last] = [toPixel(layout, {x: west, y: north}), toPixel(layout, {x: east, y: south})];
    const {mesh} = this.getPositions();
    // Pixels between the last node and the limb lie outside the nodes' range.
    const padding = 0.5 - PIXEL_TOLERANCE + margin + (mesh.hasNullNodes ? 3 * mesh.step : 0);
    const alignment = Math.max(margin, 1);
    const getStart = (axis: keyof Point): number => Math.floor((first[axis] / shrink[axis] - padding) / alignment) * alignment * shrink[axis];
    const getEnd = (axis: keyof Point): number => Math.ceil(last[axis] / shrink[axis] + padding) * shrink[axis];
    return windowWithin(layout, getStart('x'), getStart('y'), getEnd('x'), getEnd('y'));
  }

  resample(raster: Raster): RowReader {
    const offset = this.findAlignedOffset(raster);
    if (offset !== null) return row => raster.values.subarray(offset + row * raster.width, offset + row * raster.width + this.block.width);
    const {mesh, xs, ys} = this.getPositions();
    return memoizeRow(this.block, row => sampleBilinear(raster, mesh.knots, xs(row), ys(row)));
  }

  /** Computed on first use, because a block on the satellite’s own grid needs none. */
  protected getPositions(): ProjectedPositions {
    return (this.positions ??= projectBlock(this.block, this.project));
  }

  /** The projected coordinates that the block samples, along x (`axisIndex` 0) or y (1). */
  protected getSourceRange(axisIndex: number): [min: number, max: number] {
    return this.getPositions().mesh.getRange(axisIndex);
  }

  /** The index in `raster` of the block’s first pixel, if all of the block’s pixels coincide with pixels of `raster`, as on the satellite’s own grid. */
  protected findAlignedOffset(raster: Layout): number | null {
    const {left, top, width, height} = this.block;
    const corners = SAMPLE_FRACTIONS.map(fraction => {
      const pixel = toPixel(raster, this.project(left + fraction * width, top + fraction * height) ?? {x: NaN, y: NaN});
      return {x: pixel.x - fraction * width, y: pixel.y - fraction * height};
    });
    const [column, row] = [Math.round(corners[0].x), Math.round(corners[0].y)];
    const isAligned = corners.every(({x, y}) => Math.hypot(x - column, y - row) < PIXEL_TOLERANCE);
    const isInside = column >= 0 && row >= 0 && column + width <= raster.width && row + height <= raster.height;
    return isAligned && isInside ? row * raster.width + column : null;
  }

  /** The window of `layout` whose averaged pixels are exactly the block’s pixels, if there is one. */
  private findAlignedWindow(layout: Layout): PixelBox | null {
    const shrink = this.getShrinkFactor(layout);
    const averagedLayout = shrunkLayout(layout, {left: 0, top: 0, width: layout.width, height: layout.height}, shrink);
    const offset = this.findAlignedOffset(averagedLayout);
    if (offset === null) return null;
    const [left, top] = [(offset % averagedLayout.width) * shrink.x, Math.floor(offset / averagedLayout.width) * shrink.y];
    return windowWithin(layout, left, top, left + this.block.width * shrink.x, top + this.block.height * shrink.y);
  }
}
