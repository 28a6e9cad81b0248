import type {AbiImage} from '@skyperch/server/abi/abiImage';
import type {Atmosphere} from '@skyperch/server/parallax/atmosphere';
import {computeDisplacements, getMaxDisplacement} from '@skyperch/server/parallax/displacement';
import {sampleDisplaced} from '@skyperch/server/render/sampling/bilinear';
import {createFloatRows, memoizeRow, type Block, type RowReader} from '@skyperch/server/render/sampling/block';
import type {Field, Raster} from '@skyperch/server/render/sampling/field';
import {toPixel} from '@skyperch/server/render/sampling/layout';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {Sampler, type Projection} from '@skyperch/server/render/sampling/sampler';
import {SCRATCH} from '@skyperch/server/render/sampling/scratch';

// Module constants, for the reason given at `createFloatRows`.
const scratch = SCRATCH;
const [displacements, samples] = createFloatRows(2);

const clampIndex = (index: number, maxIndex: number): number => (index < 0 ? 0 : index > maxIndex ? maxIndex : index);

/** Nearest-neighbor sampling of the row that starts at index `offset` of `raster`. Where view and source pixels coincide, interpolation would only blur. */
const sampleAlignedRow = preventInlining((raster: Raster, offset: number, rowDisplacements: Float32Array): Float32Array => {
  const width = raster.width | 0;
  const maxRow = (raster.height - 1) | 0;
  const start = raster.values.byteOffset >> 2;
  const origin = toPixel(raster, {x: 0, y: 0});
  const y = Math.floor(offset / width) + 0.5;
  displacements.set(rowDisplacements);
  for (let index = 0, x = (offset % width) + 0.5, length = rowDisplacements.length; index < length; index++, x++) {
    const column = clampIndex((x + displacements[index] * (x - origin.x)) | 0, width - 1);
    const row = clampIndex((y + displacements[index] * (y - origin.y)) | 0, maxRow);
    const sample = scratch[(start + Math.imul(row, width) + column) | 0];
    samples[index] = Number.isNaN(sample) ? raster.values[offset + index] : sample;
  }
  return samples;
});

/** Samples a scan's channels with each cloud at its ground position. `project` must map to the satellite's projection. */
export class ParallaxSampler extends Sampler {
  private readonly heightImage: AbiImage;
  private readonly temperatures: Raster;
  private readonly readDisplacements: RowReader;

  constructor(block: Block, project: Projection, heightImage: AbiImage, atmosphere: Atmosphere) {
    super(block, project);
    this.heightImage = heightImage;
    heightImage.prefetch(this.getWindow(heightImage.layout));
    // One pixel of margin for the dilation of heights, and one for the rounding of ray steps.
    this.temperatures = this.read(heightImage, 2);
    this.readDisplacements = super.resample(computeDisplacements(this.temperatures, heightImage.layout, atmosphere));
  }

  override sample(field: Field): RowReader {
    return this.resample(field === this.heightImage ? this.temperatures : this.read(field));
  }

  override resample(raster: Raster): RowReader {
    const offset = this.findAlignedOffset(raster);
    if (offset !== null) return memoizeRow(this.block, row => sampleAlignedRow(raster, offset + row * raster.width, this.readDisplacements(row)));
    const {mesh, xs, ys} = this.getPositions();
    return memoizeRow(this.block, row => sampleDisplaced(raster, mesh.knots, xs(row), ys(row), this.readDisplacements(row)));
  }

  /** Extends the range away from the subsatellite point, to where the clouds above the block appear. */
  protected override getSourceRange(axisIndex: number): [min: number, max: number] {
    const [min, max] = super.getSourceRange(axisIndex);
    const scale = 1 + getMaxDisplacement(this.heightImage.layout.viewpoint);
    return [Math.min(min, min * scale), Math.max(max, max * scale)];
  }
}
