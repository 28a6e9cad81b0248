import {bboxCenter} from '@skyperch/domain/geo/coordinates';
import type {Channel} from '@skyperch/domain/products/channels';
import type {Satellite, Sector} from '@skyperch/domain/satellites';
import {MINUTE} from '@skyperch/domain/time';
import type {View} from '@skyperch/domain/views/view';
import type {Footprint} from '@skyperch/server/abi/footprint';
import {abiProduct, ALL_CHANNELS, type ScanSource} from '@skyperch/server/imagery/abiProducts';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {coversGrid, holdsPlace, usualConus} from '@skyperch/server/imagery/viewGeometry';
import {mercatorGrid} from '@skyperch/server/render/viewGrid';
import {ignoreOutage} from '@skyperch/server/sources/bucketRequest';

export const MESO_SECTORS = ['M1', 'M2'] as const;
type MesoSector = (typeof MESO_SECTORS)[number];

const STILL_POINTED_FOR = 10 * MINUTE;
const ANY_CHANNEL = 13;

/** Where a mesoscale sector pointed at an instant. Undefined where it had not scanned lately, or its files are out of reach. */
export function mesoFootprint({settings, sources, footprints}: ImageryContext, source: ScanSource, time: number): Promise<Footprint | undefined> {
  const readNewest = async (): Promise<Footprint | undefined> => {
    for (const family of settings.IMAGERY_FAMILIES) {
      const file = (await sources.index.list(abiProduct(settings, source, family), time - STILL_POINTED_FOR, time)).at(-1);
      if (file) return footprints.of({file, channel: file.part === ALL_CHANNELS ? ANY_CHANNEL : (file.part as Channel)});
    }
    return undefined;
  };
  return sources.avoidingDamage(readNewest).catch(ignoreOutage);
}

/** The mesoscale sector that covers all of a local view, if one does. */
export async function findRapidSector(context: ImageryContext, satellite: Satellite, {grid}: View, time: number): Promise<MesoSector | undefined> {
  if (grid.kind !== 'local') return undefined;
  const footprints = await Promise.all(MESO_SECTORS.map(sector => mesoFootprint(context, {satellite, sector}, time)));
  return MESO_SECTORS[footprints.findIndex(footprint => footprint && coversGrid(footprint, mercatorGrid(grid.bbox)))];
}

export function usualSector(satellite: Satellite, {grid}: View): Sector {
  if (grid.kind !== 'local') return grid.sector;
  return coversGrid(usualConus(satellite), mercatorGrid(grid.bbox)) ? 'C' : 'F';
}

/** The sectors that a view can be drawn from, best first. In an outage, part of a local view is better than none. */
export async function* sectorsOfView(context: ImageryContext, satellite: Satellite, view: View, time: number): AsyncGenerator<Sector> {
  const usual = usualSector(satellite, view);
  yield usual;
  if (view.grid.kind !== 'local') return;

  const center = bboxCenter(view.grid.bbox);
  if (usual === 'C') yield 'F';
  else if (holdsPlace(usualConus(satellite), center)) yield 'C';
  for (const sector of MESO_SECTORS) {
    const footprint = await mesoFootprint(context, {satellite, sector}, time);
    if (footprint && holdsPlace(footprint, center)) yield sector;
  }
}
