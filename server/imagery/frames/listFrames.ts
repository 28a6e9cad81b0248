import type {Frame, FrameList} from '@skyperch/domain/frames';
import {archiveStart} from '@skyperch/domain/loop';
import {effectiveColorTable, type Product} from '@skyperch/domain/products/product';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import {SECTOR_CADENCE, type Satellite, type Sector} from '@skyperch/domain/satellites';
import type {Tier} from '@skyperch/domain/tiers';
import {floorTime, MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';
import type {View} from '@skyperch/domain/views/view';
import {findLoop} from '@skyperch/server/imagery/frames/findLoop';
import type {FrameSubject} from '@skyperch/server/imagery/frames/frameTiles';
import type {LoopWindow} from '@skyperch/server/imagery/frames/loopWindow';
import type {PlacedLoop} from '@skyperch/server/imagery/frames/placeLoop';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {findAtmosphereKeys} from '@skyperch/server/imagery/parallax';
import {findScanNear, surveyScans, type ScanQuery} from '@skyperch/server/imagery/scans';
import {findRapidSector, sectorsOfView, usualSector} from '@skyperch/server/imagery/sectors';
import {gridOfView, isCoarseView} from '@skyperch/server/imagery/viewGeometry';
import {describeGrid} from '@skyperch/server/render/viewGrid';
import {ignoreOutage} from '@skyperch/server/sources/bucketRequest';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';

const PATIENCE_FOR_AN_OFFER = 2 * SECOND;

/** What a loop shows. */
export interface LoopChoice {
  satellite: Satellite;
  view: View;
  product: Product;
  colorTable?: string;
  /** Whether a local view takes the scans of a mesoscale sector that covers it. */
  rapid?: boolean;
  parallax?: boolean;
}

/** One subject for each of `scanTimes`. */
export async function findFrameSubjects(context: ImageryContext, choice: LoopChoice, sector: Sector, scanTimes: number[]): Promise<FrameSubject[]> {
  const {satellite, view, product, colorTable} = choice;
  const subject = [satellite, sector, product.id, effectiveColorTable(product, colorTable), view.grid.kind === 'local' ? view.grid.bbox : view.id] satisfies FrameSubject;
  if (!choice.parallax) return scanTimes.map(() => subject);
  return (await findAtmosphereKeys(context, scanTimes)).map(parallaxKey => [...subject, parallaxKey]);
}

export function createScanQuery({satellite, view, product, parallax}: LoopChoice, sector: Sector): ScanQuery {
  return {satellite, sector, channels: recipeChannels(product.recipe), isCoarse: isCoarseView(view), parallax};
}

/** The best sector that is scanning at the loop's anchor, or failing that the best with any scan in its window. */
async function chooseSector(context: ImageryContext, choice: LoopChoice, window: LoopWindow, anchor: number): Promise<Sector> {
  const {satellite, view} = choice;
  if (view.grid.kind !== 'local') return view.grid.sector;
  const idle: Sector[] = [];
  for await (const sector of sectorsOfView(context, satellite, view, anchor)) {
    if (await findScanNear(context, createScanQuery(choice, sector), anchor).catch(ignoreOutage)) return sector;
    idle.push(sector);
  }
  for (const sector of idle) if ((await surveyScans(context, createScanQuery(choice, sector), window.from, window.to)).scans.length > 0) return sector;
  return usualSector(satellite, view);
}

async function toFrames(context: ImageryContext, choice: LoopChoice, sector: Sector, {scans, footprint}: PlacedLoop, tier: Tier): Promise<Frame[]> {
  const grid = gridOfView(choice.view, footprint);
  const shared = {satellite: choice.satellite, viewId: choice.view.id, productId: choice.product.id, width: grid.width, height: grid.height, ...describeGrid(grid)};
  const scanTimes = scans.map(scan => scan.time);
  const subjects = await findFrameSubjects(context, choice, sector, scanTimes);
  return scanTimes.map((time, index) => ({
    ...shared,
    scanTime: toIsoTime(time),
    tileUrlTemplate: context.frameTiles.urlTemplate({subject: subjects[index], time, levels: shared.levels}, tier),
  }));
}

export async function listFrames(context: ImageryContext, choice: LoopChoice, window: LoopWindow, tier: Tier): Promise<FrameList> {
  // A window that ends before the archive begins is empty, and must not have old hours listed.
  const anchor = window.pick === 'oldest' ? window.from : Math.max(window.from, window.to);
  const findingRapid = findRapidSector(context, choice.satellite, choice.view, anchor);
  const [rapidSector, steadySector] = await Promise.all([
    choice.rapid ? findingRapid : waitAtMost(PATIENCE_FOR_AN_OFFER, findingRapid),
    chooseSector(context, choice, window, anchor),
  ]);
  const sector = choice.rapid && rapidSector ? rapidSector : steadySector;
  const {placed, gaps} = await findLoop(context, createScanQuery(choice, sector), window);
  return {
    frames: placed ? await toFrames(context, choice, sector, placed, tier) : [],
    gaps: gaps.map(toIsoTime),
    sectorMovedAt: placed?.movedAt === undefined ? undefined : toIsoTime(placed.movedAt),
    // Whole minutes keep an unchanged list's ETag the same.
    archiveStart: toIsoTime(floorTime(archiveStart(tier, context.clock.now()), MINUTE)),
    sector,
    cadenceSeconds: (placed?.scans.at(-1)?.cadence ?? SECTOR_CADENCE[sector]) / SECOND,
    rapidSector,
  };
}
