import {SECOND} from '@skyperch/domain/time';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import type {Scan, ScanImage} from '@skyperch/server/imagery/scans';
import {isSamePlace} from '@skyperch/server/imagery/viewGeometry';
import {ignoreOutage} from '@skyperch/server/sources/bucketRequest';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';

/** How long a loop waits for a file that it only checks, and for one that it cannot list unopened. */
const PATIENCE = {check: 2 * SECOND, need: 8 * SECOND};
const SUSPICIOUSLY_SMALL = 0.75;

export interface PlacedLoop {
  scans: Scan[];
  footprint: Footprint;
  movedAt?: number;
}

type PickScans = (scans: Scan[]) => Scan[];

function footprintsInTime({footprints}: ImageryContext, images: ScanImage[], patience: number): Promise<(Footprint | undefined)[]> {
  return Promise.all(images.map(image => waitAtMost(patience, footprints.of(image)).catch(ignoreOutage)));
}

/** Opening every file would hold up the first picture. A truncated one gives itself away by being much smaller than its neighbors. */
function imagesWorthChecking(scans: Scan[], picked: Scan[]): ScanImage[] {
  return picked.flatMap(scan => {
    if (scan === picked.at(-1)) return scan.images;
    const position = scans.indexOf(scan);
    const neighbors = scans.slice(Math.max(position - 2, 0), position + 3);
    return scan.images.filter(({file}, index) => neighbors.some(({images}) => file.size < SUSPICIOUSLY_SMALL * images[index].file.size));
  });
}

/** For CONUS and the full disk, which stay where they are: any one scan places them all. */
export async function placeFixedLoop(context: ImageryContext, scans: Scan[], pick: PickScans): Promise<PlacedLoop> {
  const picked = pick(scans);
  const finest = picked.map(scan => scan.images[0]);
  const newest = finest[finest.length - 1];
  const [opened] = await footprintsInTime(context, [newest, ...imagesWorthChecking(scans, picked)], PATIENCE.check);
  return {scans: picked, footprint: opened ?? (await context.footprints.newestStored(finest)) ?? (await context.footprints.of(newest))};
}

/** A mesoscale sector may move between any two scans, so each is opened, and the loop is picked again from those after the last move. */
export async function placeMesoLoop(context: ImageryContext, scans: Scan[], pick: PickScans, movedAt?: number): Promise<PlacedLoop> {
  const picked = pick(scans);
  // A spread loop skips scans, and the move may lie among those before its first.
  const checked = movedAt === undefined ? picked : [...scans.slice(0, scans.indexOf(picked[0])), ...picked];
  const finest = checked.map(scan => scan.images[0]);
  const places = await footprintsInTime(context, finest, PATIENCE.need);
  const footprint = places.findLast(Boolean);
  if (!footprint) return context.footprints.of(finest[finest.length - 1]).then(() => placeMesoLoop(context, scans, pick, movedAt));

  const elsewhere = checked.findLast((_, index) => places[index] && !isSamePlace(places[index], footprint));
  if (!elsewhere) return {scans: picked.filter(scan => places[checked.indexOf(scan)]), footprint, movedAt};
  const later = scans.slice(scans.indexOf(elsewhere) + 1);
  return placeMesoLoop(context, later, pick, later[0].time);
}
