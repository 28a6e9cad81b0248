import {bboxWidth, type Bbox} from '@skyperch/domain/geo/coordinates';
import type {OverlayFeature, PropertiesOf, Shape} from '@skyperch/domain/overlays/overlay';
import {HOUR, SECOND, toIsoTime} from '@skyperch/domain/time';
import {viewBounds} from '@skyperch/domain/views/boxes';
import {DEFAULT_VIEW} from '@skyperch/domain/views/catalog';
import {listLoopSteps, mergeSteps, type LoopStep} from '@skyperch/server/grids/loopSteps';
import {findOverlayGrid} from '@skyperch/server/grids/pictures/overlayGrid';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {requireView, requireViewAccess} from '@skyperch/server/imagery/queries';
import type {OverlayProvider, OverlayRequest} from '@skyperch/server/overlays/provider';
import {tidyShape} from '@skyperch/server/overlays/shapes/shapes';
import {paintTiles, type Canvas} from '@skyperch/server/render/canvas';
import {encodeLosslessWebp} from '@skyperch/server/render/encoding';
import type {Block} from '@skyperch/server/render/sampling/block';
import {describeGrid, type ViewGrid} from '@skyperch/server/render/viewGrid';
import {ignoreOutage} from '@skyperch/server/sources/bucketRequest';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';

/** A tile URL expires when its time leaves the archive. Data is older than the frame that shows it, so the URL's time is later by this much. */
const EXPIRY_MARGIN = 2 * HOUR;
const VERIFICATION_TIMEOUT = 5 * SECOND;

/** The block that a worker task paints, and the canvas that contains it. */
export interface PaintTarget {
  canvas: Canvas;
  block: Block;
}

interface Picture<Subject> {
  /** JSON that travels in the tile URL. With `dataTime`, it determines every pixel. */
  subject: Subject;
  dataTime: number;
  properties: Pick<PropertiesOf<'picture'>, 'title' | 'runTime' | 'validTime'>;
}

export interface PictureSource<Subject> {
  /** The tile kind. */
  name: string;
  /** Returns one entry for each step, and whether any source file is damaged. Rejects if no step has a picture. */
  findPictures: (request: OverlayRequest, steps: LoopStep[]) => Promise<{pictures: (Picture<Subject> | undefined)[]; failed: boolean}>;
  /** Loads a picture's data, and returns the function that paints one block of it. */
  loadPainter: (subject: Subject, dataTime: number, signal?: AbortSignal) => Promise<(target: PaintTarget) => Promise<void>>;
  readValue: NonNullable<OverlayProvider['readValue']>;
}

function createBoxShape(bbox: Bbox): Shape {
  const [west, south, , north] = bbox;
  const east = west + bboxWidth(bbox);
  const ring = [west, east].map(lon => [lon, south]).concat([east, west].map(lon => [lon, north]));
  return tidyShape({type: 'Polygon', coordinates: [ring]});
}

/** Serves a gridded layer as tiles on the view's grid, with one feature for each distinct picture of the loop. */
export function createPictureProvider<Subject>(context: ImageryContext, source: PictureSource<Subject>): OverlayProvider {
  const tileKind = context.tiles.addKind<[ViewGrid, Subject]>(source.name, async ([viewGrid, subject], urlTime, levelIndex, signal) => {
    const paint = await context.sources.avoidingDamage(() => source.loadPainter(subject, urlTime - EXPIRY_MARGIN, signal));
    const level = describeGrid(viewGrid).levels[levelIndex];
    const grid = {...viewGrid, width: level.width, height: level.height};
    return paintTiles(level, {channels: 4, paint: (canvas, box) => paint({canvas, block: {...box, grid}})}, encodeLosslessWebp);
  });

  /** Loads the newest picture's data ahead of its tiles, so that a damaged file shows in this response as a layer error. */
  const findVerifiedPictures: PictureSource<Subject>['findPictures'] = async (request, steps) => {
    const newest = (await source.findPictures(request, steps)).pictures.findLast(Boolean);
    const loading = context.sources.avoidingDamage(async () => newest && source.loadPainter(newest.subject, newest.dataTime));
    await waitAtMost(VERIFICATION_TIMEOUT, loading).catch(ignoreOutage);
    return source.findPictures(request, steps);
  };

  const answer: OverlayProvider['answer'] = async request => {
    const {layer, sat = 'east'} = request;
    const {tier} = await request.caller();
    const view = requireView(request.view ?? DEFAULT_VIEW.id, request.bbox);
    requireViewAccess(view, tier);

    const steps = await listLoopSteps(request, context.clock);
    const newestFrameTime = Date.parse(steps[steps.length - 1].validFrom);
    const [{pictures, failed}, grid] = await Promise.all([findVerifiedPictures(request, steps), findOverlayGrid(context, sat, view, newestFrameTime)]);
    const placement = describeGrid(grid);
    const geometry = createBoxShape(viewBounds(view, sat, grid.extent));
    const spans = mergeSteps(steps, pictures);
    const features = spans.map(({source: {subject, dataTime, properties}, validity}): OverlayFeature => {
      const tileUrlTemplate = tileKind.urlTemplate({subject: [grid, subject], time: dataTime + EXPIRY_MARGIN, levels: placement.levels}, tier);
      const id = `${layer.id}/${validity.validFrom}`;
      return {
        type: 'Feature',
        id,
        layerId: layer.id,
        ...validity,
        geometry,
        properties: {kind: 'picture', ...properties, dataTime: toIsoTime(dataTime), ...placement, tileUrlTemplate},
      };
    });
    return {featuresJson: JSON.stringify(features), dataTime: spans[spans.length - 1].source.dataTime, failed};
  };

  return {answer, readValue: (request, point) => context.sources.avoidingDamage(() => source.readValue(request, point))};
}
