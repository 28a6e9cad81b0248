import {bboxContains, type Bbox} from '@skyperch/domain/geo/coordinates';
import type {Flash} from '@skyperch/domain/overlays/featureBatches';
import type {FileFlashes} from '@skyperch/server/grids/lightning/readGlmFlashes';

const WHOLE_EARTH: Bbox = [-180, -90, 180, 90];
const MIN_CELL_DEGREES = 0.02;
const CELL_GROWTH_FACTOR = 1.25;
const CELL_KEY_STRIDE = 2 ** 16;

interface FlashSelection {
  files: FileFlashes[];
  /** Selects flashes after `from`, up to and including `to`. */
  from: number;
  to: number;
  bbox?: Bbox;
  parallax?: boolean;
  maxCount: number;
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e4) / 1e4;
}

function listFlashes({epoch, timeOffsets, areasKm2, groundPositions, apparentPositions}: FileFlashes, parallax?: boolean): Flash[] {
  const positions = parallax ? groundPositions : apparentPositions;
  return Array.from(timeOffsets, (timeOffset, index) => ({
    lat: roundDegrees(positions[2 * index]),
    lon: roundDegrees(positions[2 * index + 1]),
    time: epoch + Math.round(timeOffset),
    areaKm2: Number.isFinite(areasKm2[index]) ? Math.round(areasKm2[index]) : undefined,
  }));
}

/** `flashes` is oldest first. */
function keepNewestInEachCell(flashes: Flash[], cellDegrees: number): Flash[] {
  const getCellKey = ({lat, lon}: Flash): number => Math.floor(lat / cellDegrees) * CELL_KEY_STRIDE + Math.floor(lon / cellDegrees);
  const newestByCell = new Map(flashes.map(flash => [getCellKey(flash), flash]));
  return flashes.filter(flash => newestByCell.get(getCellKey(flash)) === flash);
}

/** A worker task. Above `maxCount` it drops only flashes that have a newer neighbor, so an isolated flash always remains. */
export function selectFlashes({files, from, to, bbox = WHOLE_EARTH, parallax, maxCount}: FlashSelection): {flashes: Flash[]; thinned: boolean} {
  const isSelected = (flash: Flash): boolean => flash.time > from && flash.time <= to && bboxContains(bbox, flash);
  let flashes = files.flatMap(file => listFlashes(file, parallax).filter(isSelected)).sort((first, second) => first.time - second.time);
  const thinned = flashes.length > maxCount;
  for (let cellDegrees = MIN_CELL_DEGREES; flashes.length > maxCount; cellDegrees *= CELL_GROWTH_FACTOR) flashes = keepNewestInEachCell(flashes, cellDegrees);
  return {flashes, thinned};
}
