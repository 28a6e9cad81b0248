import type {PixelBox} from '@skyperch/domain/frames';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {CloudTop} from '@skyperch/domain/probe';
import {findProduct} from '@skyperch/domain/products/catalog';
import type {Channel} from '@skyperch/domain/products/channels';
import {productRecipe} from '@skyperch/domain/products/product';
import {openAbiImage, type AbiImage} from '@skyperch/server/abi/abiImage';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {minimumWithin} from '@skyperch/server/abi/pointValues';
import {findColdTop, matchColdTop, type MatchRequest, type MatchResult} from '@skyperch/server/analysis/tracking/coldTop';
import {GRID_TASKS} from '@skyperch/server/grids/gridTasks';
import type {TemperatureProfile} from '@skyperch/server/parallax/atmosphere';
import {HEIGHT_CHANNEL} from '@skyperch/server/parallax/cloudHeight';
import {estimateCloudTop} from '@skyperch/server/parallax/cloudTop';
import {correctImage} from '@skyperch/server/parallax/correctedImage';
import {createAtmosphere} from '@skyperch/server/parallax/modelAtmosphere';
import {paintOnCanvas, type Canvas} from '@skyperch/server/render/canvas';
import {createRecipePainter} from '@skyperch/server/render/painting/recipePainter';
import {Scene} from '@skyperch/server/render/painting/scene';
import type {ChannelFile, FrameJob} from '@skyperch/server/render/renderer';
import type {Point} from '@skyperch/server/render/sampling/layout';
import type {SourceFile} from '@skyperch/server/sources/sourceFile';

/** The file stays open until the task ends. */
export type OpenFile = (file: SourceFile) => HdfFile;

function openImage({file, channel, parallax}: ChannelFile, open: OpenFile): AbiImage {
  const image = openAbiImage(open(file), channel);
  return parallax ? correctImage(image, openAbiImage(open(parallax.heightFile), HEIGHT_CHANNEL), createAtmosphere(parallax.atmosphere)) : image;
}

function paintImagery({job, canvas, box}: {job: FrameJob; canvas: Canvas; box: PixelBox}, open: OpenFile): void {
  const product = findProduct(job.productId);
  if (!product) throw new Error(`There is no product ${job.productId}`);
  const openChannelFile = (channel: Channel): HdfFile => {
    const image = job.files.find(candidate => candidate.channel === channel);
    if (!image) throw new Error(`${product.name} needs a file for channel ${channel}`);
    return open(image.file);
  };
  // A leading spread would give each block a new hidden class, which deoptimizes the painters.
  const scene = new Scene({grid: job.grid, ...box}, job.scanTime, openChannelFile, job.parallaxAtmosphere && createAtmosphere(job.parallaxAtmosphere));
  paintOnCanvas(canvas, box, createRecipePainter(scene, productRecipe(product, job.colorTable)));
}

/** The functions that a worker thread runs. Inputs and results must be structured-cloneable. */
export const TASKS = {
  findColdTop: ({image, position}: {image: ChannelFile; position: Point}, open: OpenFile): Point | null => findColdTop(openImage(image, open), position),
  matchColdTop: ({reference, target, request}: {reference: ChannelFile; target: ChannelFile; request: MatchRequest}, open: OpenFile): MatchResult =>
    matchColdTop(openImage(reference, open), openImage(target, open), request),
  paintImagery,
  ...GRID_TASKS,
  estimateCloudTop: ({image, location, profile}: {image: ChannelFile; location: LatLon; profile: TemperatureProfile}, open: OpenFile): CloudTop | null =>
    estimateCloudTop(openImage(image, open), location, profile),
  footprint: (image: ChannelFile, open: OpenFile): Footprint => openImage(image, open).layout,
  minimumWithin: ({image, location, radiusKm}: {image: ChannelFile; location: LatLon; radiusKm: number}, open: OpenFile): number | null =>
    minimumWithin(openImage(image, open), location, radiusKm),
};

export type TaskName = keyof typeof TASKS;
export type TaskInput<Name extends TaskName> = Parameters<(typeof TASKS)[Name]>[0];
export type TaskResult<Name extends TaskName> = Awaited<ReturnType<(typeof TASKS)[Name]>>;
