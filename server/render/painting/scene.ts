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

/** A view that takes in more of an image than this fetches its whole file. */
const MOST_OF_AN_IMAGE = 0.6;

function fixedGridSampler(block: Block, viewpoint: Viewpoint): Sampler {
  const {grid} = block;
  if ('viewpoint' in grid && grid.viewpoint.longitude === viewpoint.longitude) return new Sampler(block, (column, row) => fromPixel(grid, column, row));
  return new Sampler(block, (column, row) => {
    const place = pixelToGround(grid, column, row);
    const angles = place && groundToAngles(viewpoint, place);
    return angles && {x: angles.x * viewpoint.height, y: angles.y * viewpoint.height};
  });
}

/** One scan as a block sees it. A channel is read only when a painter asks for it. */
export class Scene {
  readonly block: Block;
  readonly subsolar: LatLon;
  private readonly fileOf: (channel: Channel) => HdfFile;
  private sampler: Sampler | undefined;
  private readonly readers: Record<number, RowReader> = {};

  constructor(block: Block, scanTime: number, fileOf: (channel: Channel) => HdfFile) {
    this.block = block;
    this.subsolar = subsolarPoint(scanTime);
    this.fileOf = fileOf;
  }

  /** Opens the channels together, so that their files download side by side. */
  open(channels: Channel[]): {images: AbiImage[]; sampler: Sampler} {
    const images = channels.map(this.fileOf).map((file, index) => openAbiImage(file, channels[index]));
    const sampler = (this.sampler ??= fixedGridSampler(this.block, images[0].layout.viewpoint));
    for (const image of images) if (sampler.coverage(image.layout) > MOST_OF_AN_IMAGE) image.prefetch();
    return {images, sampler};
  }

  /** The block's values in percent or kelvin, by channel. */
  sample(channels: Channel[]): Record<number, RowReader> {
    const unread = channels.filter(channel => !(channel in this.readers));
    if (unread.length > 0) {
      const {images, sampler} = this.open(unread);
      images.forEach((image, index) => (this.readers[unread[index]] = sampler.sample(image)));
    }
    return this.readers;
  }

  groundMesh(evaluate: (place: LatLon) => number[]): Mesh {
    return new Mesh(this.block, (column, row) => {
      const place = pixelToGround(this.block.grid, column, row);
      return place && evaluate(place);
    });
  }
}
