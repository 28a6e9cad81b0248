import type {AbiImage} from '@skyperch/server/abi/abiImage';
import type {Atmosphere} from '@skyperch/server/parallax/atmosphere';
import {computeDisplacements, getMaxDisplacement} from '@skyperch/server/parallax/displacement';
import {sampleDisplaced} from '@skyperch/server/render/sampling/bilinear';
import {memoizeRow, type Block, type RowReader} from '@skyperch/server/render/sampling/block';
import type {Field, Raster} from '@skyperch/server/render/sampling/field';
import {Sampler, type Projection} from '@skyperch/server/render/sampling/sampler';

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
    return memoizeRow(this.block, row => sampleDisplaced(raster, this.mesh.knots, this.xs(row), this.ys(row), this.readDisplacements(row)));
  }

  /** Extends the range away from the subsatellite point, to where the clouds above the block appear. */
  protected override getSourceRange(axisIndex: number): [min: number, max: number] {
    const [min, max] = super.getSourceRange(axisIndex);
    const scale = 1 + getMaxDisplacement(this.heightImage.layout.viewpoint);
    return [Math.min(min, min * scale), Math.max(max, max * scale)];
  }
}
