import {GLM_CADENCE, writeGlmFile, type FlashToWrite, type GlmScan} from '@skyperch/dev/noaa/grids/glmFile';
import {chance} from '@skyperch/dev/noaa/scene/curves';
import {movedBy, turned} from '@skyperch/dev/noaa/scene/plane';
import {hurricaneAt, stormsAt, type Storm} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange} from '@skyperch/domain/numbers';
import {SECOND} from '@skyperch/domain/time';
import {createGlmNavigation, type Navigation} from '@skyperch/server/grids/lightning/glmNavigation';

const PIXEL_RADIANS = 190e-6;
const PIXEL_AREA_KM2 = 75;
/** For one storm at full strength, in one file. */
const MAX_FLASH_COUNT = 14;

/** Returns the next value, from 0 to 1, of a seeded sequence. */
type Random = () => number;

interface FlashOutline {
  center: LatLon;
  radiusInPixels: number;
}

/** Flashes are frequent and small near the updraft, and rare and large under the anvil. */
function listStormFlashes({center, strength, coreRadiusKm}: Storm, random: Random): FlashOutline[] {
  return Array.from({length: Math.floor(MAX_FLASH_COUNT * strength ** 2 + random())}, () => {
    const anvilFraction = random() ** 6;
    const scatter = turned({east: 0.55 * coreRadiusKm * Math.sqrt(-Math.log(1 - random())), north: 0}, 2 * Math.PI * random());
    const offset = {east: scatter.east + 3 * coreRadiusKm * anvilFraction, north: scatter.north + 1.4 * coreRadiusKm * anvilFraction};
    return {center: movedBy(center, offset), radiusInPixels: 0.72 + 0.9 * random() ** 2 + 1.6 * anvilFraction};
  });
}

/** One event at the center of each pixel within the outline. */
function listEvents({center, radiusInPixels}: FlashOutline, navigation: Navigation): LatLon[] {
  const angles = navigation.toAngles(center);
  if (!angles) return [];
  const [column, row] = [angles.x / PIXEL_RADIANS, angles.y / PIXEL_RADIANS];
  const listIndices = (middle: number): number[] => createRange(Math.floor(middle - radiusInPixels), Math.ceil(middle + radiusInPixels), 1);
  return listIndices(row)
    .flatMap(y => listIndices(column).map(x => ({x, y})))
    .filter(({x, y}) => Math.hypot(x - column, y - row) <= radiusInPixels)
    .flatMap(({x, y}) => navigation.toPoint({x: x * PIXEL_RADIANS, y: y * PIXEL_RADIANS}) ?? []);
}

export function writeSimulatedGlm(scan: GlmScan): Promise<Uint8Array> {
  let randomIndex = 0;
  const random: Random = () => chance(scan.start / GLM_CADENCE, randomIndex++);
  const outlines = stormsAt(scan.start).flatMap(storm => listStormFlashes(storm, random));
  // The hurricane is outside the western GLM's field of view.
  if (scan.satellite === 'east') {
    const {center, eyeRadiusKm} = hurricaneAt(scan.start);
    outlines.push({center: movedBy(center, turned({east: 1.6 * eyeRadiusKm, north: 0}, 2.5 * random())), radiusInPixels: 1 + random()});
  }

  const navigation = createGlmNavigation(scan.satellite, scan.start);
  const flashes = outlines.map((outline): FlashToWrite => {
    const events = listEvents(outline, navigation);
    return {...outline.center, secondsAfterStart: (random() * GLM_CADENCE) / SECOND, areaKm2: events.length * PIXEL_AREA_KM2, events};
  });
  return writeGlmFile(scan, flashes);
}
