import {sampleBilinear} from '@skyperch/server/render/sampling/bilinear';
import {computedRows, type Block, type RowReader} from '@skyperch/server/render/sampling/block';
import {readRaster, type Field, type Raster} from '@skyperch/server/render/sampling/field';
import {pixelSize, toPixel, windowWithin, type Layout, type Point} from '@skyperch/server/render/sampling/layout';
import {Mesh} from '@skyperch/server/render/sampling/mesh';
import type {ViewGrid} from '@skyperch/server/render/viewGrid';

/** Where a position on the view's grid lies in a field's projection. Null where it has no place there. */
type Projection = (column: number, row: number) => Point | null;

/** Pixel centers this close, in pixels, are the same. */
const TOLERANCE = 0.02;
const SURVEY_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];

/** How much of the field's projection a typical view pixel spans. It is judged over the whole view, so that all blocks shrink alike and show no seams. */
function typicalSpan({width, height}: ViewGrid, project: Projection): Point {
  const spans = SURVEY_FRACTIONS.flatMap(across =>
    SURVEY_FRACTIONS.flatMap(down => {
      const [column, row] = [across * width, down * height];
      const [here, beside, below] = [project(column, row), project(column + 1, row), project(column, row + 1)];
      return here && beside && below ? {x: Math.hypot(beside.x - here.x, below.x - here.x), y: Math.hypot(beside.y - here.y, below.y - here.y)} : [];
    }),
  );
  const median = (axis: keyof Point): number => spans.map(span => span[axis]).sort((first, second) => first - second)[spans.length >> 1] ?? 0;
  return {x: median('x'), y: median('y')};
}

/** Carries fields of one projection onto a block: it averages where the view is coarser than the field, and interpolates where it is finer. */
export class Sampler {
  private readonly block: Block;
  private readonly project: Projection;
  private readonly mesh: Mesh;
  private readonly span: Point;
  private readonly xs: RowReader;
  private readonly ys: RowReader;

  constructor(block: Block, project: Projection) {
    this.block = block;
    this.project = project;
    this.mesh = new Mesh(block, (column, row) => {
      const point = project(column, row);
      return point && [point.x, point.y];
    });
    this.span = typicalSpan(block.grid, project);
    this.xs = this.mesh.reader(0);
    this.ys = this.mesh.reader(1);
  }

  /** Roughly how much of a layout's area the whole view takes in. */
  coverage({extent: [left, bottom, right, top]}: Layout): number {
    const {width, height} = this.block.grid;
    return Math.min((width * this.span.x) / (right - left), 1) * Math.min((height * this.span.y) / (top - bottom), 1);
  }

  /** How many of a layout's pixels are averaged into one, along each axis. Interpolation takes care of the remainder. */
  shrinkFor(layout: Layout): Point {
    const along = (axis: keyof Point): number => Math.max(Math.floor(this.span[axis] / pixelSize(layout)[axis] + 0.25), 1);
    return {x: along('x'), y: along('y')};
  }

  sample(field: Field): RowReader {
    return this.resample(this.read(field));
  }

  /** The part of the field under the block and `margin` pixels around, shrunk to about the view's resolution. It starts on a multiple of the margin. */
  read(field: Field, margin: number = 0): Raster {
    const shrink = this.shrinkFor(field.layout);
    const [[west, east], [south, north]] = [this.mesh.range(0), this.mesh.range(1)];
    const [first, last] = [toPixel(field.layout, {x: west, y: north}), toPixel(field.layout, {x: east, y: south})];
    // Pixels between the last node and the limb lie outside the nodes' range.
    const reach = 0.5 - TOLERANCE + margin + (this.mesh.hasGaps ? 3 * this.mesh.step : 0);
    const multiple = Math.max(margin, 1);
    const start = (axis: keyof Point): number => Math.floor((first[axis] / shrink[axis] - reach) / multiple) * multiple * shrink[axis];
    const end = (axis: keyof Point): number => Math.ceil(last[axis] / shrink[axis] + reach) * shrink[axis];
    return readRaster(field, windowWithin(field.layout, start('x'), start('y'), end('x'), end('y')), shrink);
  }

  resample(raster: Raster): RowReader {
    const {width} = this.block;
    if (this.liesOnBlock(raster)) return row => raster.values.subarray(row * width, (row + 1) * width);
    return computedRows(this.block, (row, samples) => sampleBilinear(raster, this.xs(row), this.ys(row), samples));
  }

  /** Whether the raster's pixels are the block's own, as on the satellite's grid. */
  private liesOnBlock(raster: Raster): boolean {
    const {left, top, width, height} = this.block;
    const coincidesAt = (fraction: number): boolean => {
      const point = this.project(left + fraction * width, top + fraction * height);
      const pixel = point && toPixel(raster, point);
      return pixel !== null && Math.hypot(pixel.x - fraction * width, pixel.y - fraction * height) < TOLERANCE;
    };
    return raster.width === width && raster.height === height && SURVEY_FRACTIONS.every(coincidesAt);
  }
}
