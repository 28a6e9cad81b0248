import type {AbiGrid} from '@skyperch/dev/noaa/abi/grid';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {groundToAngles} from '@skyperch/domain/geo/fixedGrid';
import type {Channel} from '@skyperch/domain/products/channels';
import {paintTiles} from '@skyperch/server/render/canvas';
import type {ByteSource} from '@skyperch/server/render/pool/fileRequests';
import type {ChannelFile, FrameJob, Renderer} from '@skyperch/server/render/renderer';
import type {Point} from '@skyperch/server/render/sampling/layout';
import type {SourceFile} from '@skyperch/server/sources/sourceFile';

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}

/** A `ByteSource` over files in memory. */
export class MemorySource implements ByteSource {
  private readonly contents: Uint8Array[] = [];

  readonly readInto: ByteSource['readInto'] = (file, start, target) => Promise.resolve(Buffer.from(this.getBytes(file).subarray(start, start + target.length)).copy(target));
  readonly prefetchRange: ByteSource['prefetchRange'] = () => Promise.resolve();

  getBytes({url}: SourceFile): Uint8Array {
    return this.contents[Number(url)];
  }

  addFile(bytes: Uint8Array): SourceFile {
    return {url: String(this.contents.push(bytes) - 1), size: bytes.length, version: ''};
  }

  async addImage(grid: AbiGrid, channel: Channel, getValue: (column: number, row: number) => number): Promise<ChannelFile> {
    const {bytes} = await writeAbi({grid, start: Date.UTC(2027, 0), channels: {[channel]: getValue}});
    return {channel, file: this.addFile(bytes)};
  }
}

/** The pixels of `job` before encoding. */
export async function renderRgba(renderer: Renderer, job: FrameJob): Promise<RgbaImage> {
  const {width, height} = job.grid;
  const [data] = await paintTiles({width, height, columns: 1, rows: 1}, {channels: 4, paint: (canvas, box) => renderer.runTask('paintImagery', {job, canvas, box})}, ({pixels}) =>
    Promise.resolve(new Uint8Array(pixels, 0, width * height * 4).slice()),
  );
  return {width, height, data};
}

export function getPixel({width, data}: RgbaImage, {x, y}: Point): number[] {
  const offset = 4 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(offset, offset + 4)];
}

export function countTransparentPixels({data}: RgbaImage): number {
  let count = 0;
  for (let offset = 3; offset < data.length; offset += 4) if (data[offset] === 0) count++;
  return count;
}

/** The centroid of the pixels, each weighted by how far its red component exceeds `threshold`. */
export function findCentroid({width, height, data}: RgbaImage, threshold: number): Point {
  let [xSum, ySum, weightSum] = [0, 0, 0];
  for (let index = 0; index < width * height; index++) {
    const weight = Math.max(data[4 * index] - threshold, 0);
    xSum += weight * ((index % width) + 0.5);
    ySum += weight * (Math.floor(index / width) + 0.5);
    weightSum += weight;
  }
  return {x: xSum / weightSum, y: ySum / weightSum};
}

/** The fractional column and row of `grid` that show a point `altitude` meters above `location`. Pixel centers are whole numbers. */
export function toSourcePixel(grid: AbiGrid, location: LatLon, altitude: number = 0): Point {
  const angles = groundToAngles(grid.viewpoint, location, altitude);
  if (!angles) throw new Error(`${location.lat}, ${location.lon} is beyond the limb`);
  return {x: (angles.x - grid.x) / grid.step, y: (grid.y - angles.y) / grid.step};
}
