import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles, type Viewpoint} from '@skyperch/domain/geo/fixedGrid';
import {subsolarPoint} from '@skyperch/domain/geo/sun';
import type {Channel} from '@skyperch/domain/products/channels';
import {openAbiImage, type AbiImage} from '@skyperch/server/abi/abiImage';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import type {Block, RowReader} from '@skyperch/server/render/sampling/block';
import {fromPixel} from '@skyperch/server/render/sampling/layout';
import {Mesh} from '@skyperch/server/render/sampling/mesh';
import {Sampler} from '@skyperch/server/render/sampling/sampler';
import {pixelToGround} from '@skyperch/server/render/viewGrid';

/** A view that covers more than this fraction of an image prefetches the whole file. */
const FULL_PREFETCH_COVERAGE = 0.6;

function createFixedGridSampler(block: Block, viewpoint: Viewpoint): Sampler {
  const {grid} = block;
  if ('viewpoint' in grid && grid.viewpoint.longitude === viewpoint.longitude) return new Sampler(block, (column, row) => fromPixel(grid, column, row));
  return new Sampler(block, (column, row) => {
    const location = pixelToGround(grid, column, row);
    const angles = location && groundToAngles(viewpoint, location);
    return angles && {x: angles.x * viewpoint.height, y: angles.y * viewpoint.height};
  });
}

/** One scan, sampled onto one block. Channels are read on demand. */
export class Scene {
  readonly block: Block;
  readonly subsolar: LatLon;
  private readonly openChannelFile: (channel: Channel) => HdfFile;
  private sampler: Sampler | undefined;
  private readonly readers: Record<number, RowReader> = {};

  constructor(block: Block, scanTime: number, openChannelFile: (channel: Channel) => HdfFile) {
    this.block = block;
    this.subsolar = subsolarPoint(scanTime);
    this.openChannelFile = openChannelFile;
  }

  /** Opens all files before it parses any, so that their metadata downloads concurrently. */
  open(channels: Channel[]): {images: AbiImage[]; sampler: Sampler} {
    const images = channels.map(this.openChannelFile).map((file, index) => openAbiImage(file, channels[index]));
    const sampler = (this.sampler ??= createFixedGridSampler(this.block, images[0].layout.viewpoint));
    for (const image of images) if (sampler.getCoverage(image.layout) > FULL_PREFETCH_COVERAGE) image.prefetch();
    return {images, sampler};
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
}
