import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {subsolarPoint} from '@skyperch/domain/geo/sun';
import type {Channel} from '@skyperch/domain/products/channels';
import {openAbiImage, type AbiImage} from '@skyperch/server/abi/abiImage';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import type {Atmosphere} from '@skyperch/server/parallax/atmosphere';
import {HEIGHT_CHANNEL} from '@skyperch/server/parallax/cloudHeight';
import {ParallaxSampler} from '@skyperch/server/parallax/parallaxSampler';
import type {Block, RowReader} from '@skyperch/server/render/sampling/block';
import {fromPixel} from '@skyperch/server/render/sampling/layout';
import {Mesh} from '@skyperch/server/render/sampling/mesh';
import {Sampler, type Projection} from '@skyperch/server/render/sampling/sampler';
import {pixelToGround, type ViewGrid} from '@skyperch/server/render/viewGrid';

/** A view that covers more than this fraction of an image prefetches all of it, for the blocks that are still queued. */
const FULL_PREFETCH_COVERAGE = 0.6;

function createFixedGridProjection(grid: ViewGrid, viewpoint: Viewpoint): Projection {
  if ('viewpoint' in grid && grid.viewpoint.longitude === viewpoint.longitude) return (column, row) => fromPixel(grid, column, row);
  return (column, row) => {
    const location = pixelToGround(grid, column, row);
    const angles = location && groundToAngles(viewpoint, location);
    return angles && {x: angles.x * viewpoint.height, y: angles.y * viewpoint.height};
  };
}

function prefetchImage({layout, prefetch, prefetchAll}: AbiImage, sampler: Sampler): void {
  if (sampler.getCoverage(layout) > FULL_PREFETCH_COVERAGE) prefetchAll();
  else prefetch(sampler.getWindow(layout));
}

/** One scan, sampled onto one block. Channels are read on demand. With `parallaxAtmosphere`, they are parallax-corrected. */
export class Scene {
  readonly subsolar: LatLon;
  private sampler: Sampler | undefined;
  private readonly images: Record<number, AbiImage> = {};
  private readonly readers: Record<number, RowReader> = {};

  constructor(
    readonly block: Block,
    scanTime: number,
    private readonly openChannelFile: (channel: Channel) => HdfFile,
    private readonly parallaxAtmosphere?: Atmosphere,
  ) {
    this.subsolar = subsolarPoint(scanTime);
  }

  /** Opens all files before it parses any, so that their metadata downloads concurrently. */
  open(channels: Channel[]): {images: AbiImage[]; sampler: Sampler} {
    channels.forEach(this.openChannelFile);
    if (this.parallaxAtmosphere) this.openChannelFile(HEIGHT_CHANNEL);
    const images = channels.map(channel => this.getImage(channel));
    this.sampler ??= this.createSampler(images[0].layout.viewpoint);
    for (const image of images) prefetchImage(image, this.sampler);
    return {images, sampler: this.sampler};
  }

  /** Returns readers of the block’s values in percent or kelvin, by channel. */
  sample(channels: Channel[]): Record<number, RowReader> {
    const unread = channels.filter(channel => !(channel in this.readers));
    if (unread.length > 0) {
      const {images, sampler} = this.open(unread);
      images.forEach((image, index) => (this.readers[unread[index]] = sampler.sample(image)));
    }
    return this.readers;
  }

  createGroundMesh(evaluate: (location: LatLon) => number[]): Mesh {
    return new Mesh(this.block, (column, row) => {
      const location = pixelToGround(this.block.grid, column, row);
      return location && evaluate(location);
    });
  }

  private getImage(channel: Channel): AbiImage {
    return (this.images[channel] ??= openAbiImage(this.openChannelFile(channel), channel));
  }

  private createSampler(viewpoint: Viewpoint): Sampler {
    const project = createFixedGridProjection(this.block.grid, viewpoint);
    if (!this.parallaxAtmosphere) return new Sampler(this.block, project);
    return new ParallaxSampler(this.block, project, this.getImage(HEIGHT_CHANNEL), this.parallaxAtmosphere);
  }
}
