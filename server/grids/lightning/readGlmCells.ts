import type {ScanAngles} from '@skyperch/domain/geo/fixedGrid';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {anglesToCell, CELL_RADIANS, CELLS_PER_SIDE} from '@skyperch/server/grids/lightning/cellGrid';
import {createGlmNavigation, type Navigation} from '@skyperch/server/grids/lightning/glmNavigation';
import type {GlmFile} from '@skyperch/server/grids/lightning/glmProduct';
import {readFlashAreas, readPacked, readStored} from '@skyperch/server/grids/lightning/glmVariables';
import type {OpenFile} from '@skyperch/server/render/pool/tasks';

/** The pixel size in microradians from each off-axis angle outward, in radians. */
type PitchTable = [fromAngle: number, pitch: number][];

// GLM's pixels narrow toward the edge of its detector. These are the median spacings of adjacent events in GOES-16 to GOES-19 files.
const X_PITCHES: PitchTable = [
  [0, 226],
  [0.065, 213],
  [0.073, 199],
  [0.09, 185],
];
const Y_PITCHES: PitchTable = [...X_PITCHES, [0.1, 170], [0.113, 153]];

/** The cells that the flashes of one file lit, as parallel arrays. */
export interface FileCells {
  /** `row * CELLS_PER_SIDE + column` */
  cellIndices: Int32Array;
  flashCounts: Uint16Array;
  /** Infinity where no flash in the cell has an area. */
  minAreasKm2: Float32Array;
}

/** Half a pixel at `angle`, in cells. */
function getHalfPitch(table: PitchTable, angle: number): number {
  const [, microradians] = table.findLast(([fromAngle]) => Math.abs(angle) >= fromAngle) ?? table[0];
  return (microradians * 1e-6) / CELL_RADIANS / 2;
}

/** Adds the cells whose centers lie in the GLM pixel at `angles`. */
function addPixelCells(footprint: Set<number>, angles: ScanAngles): void {
  const center = anglesToCell(angles);
  const halfWidth = getHalfPitch(X_PITCHES, angles.x);
  const halfHeight = getHalfPitch(Y_PITCHES, angles.y);
  for (let row = Math.ceil(center.row - halfHeight); row <= center.row + halfHeight; row++) {
    for (let column = Math.ceil(center.column - halfWidth); column <= center.column + halfWidth; column++) footprint.add(row * CELLS_PER_SIDE + column);
  }
}

/** The cells that each flash lit, in the order of the file's flashes. Events whose group or flash is absent are skipped. */
export function readFlashFootprints(file: HdfFile, navigation: Navigation): Set<number>[] {
  const flashIds = Array.from(readStored(file, 'flash_id'));
  const footprints = flashIds.map(() => new Set<number>());
  const footprintsByFlashId = new Map(flashIds.map((flashId, index) => [flashId, footprints[index]]));
  const parentFlashIds = readStored(file, 'group_parent_flash_id');
  const footprintsByGroupId = new Map(Array.from(readStored(file, 'group_id'), (groupId, index) => [groupId, footprintsByFlashId.get(parentFlashIds[index])]));

  const latitudes = readPacked(file, 'event_lat');
  const longitudes = readPacked(file, 'event_lon');
  readStored(file, 'event_parent_group_id').forEach((groupId, index) => {
    const footprint = footprintsByGroupId.get(groupId);
    const angles = navigation.toAngles({lat: latitudes[index], lon: longitudes[index]});
    if (footprint && angles) addPixelCells(footprint, angles);
  });
  return footprints;
}

/** A worker task. A flash counts once in each cell, however many of its events lit the cell. */
export function readGlmCells({satellite, file}: GlmFile, open: OpenFile): FileCells {
  const hdfFile = open(file);
  const areas = readFlashAreas(hdfFile);
  const cells = new Map<number, {flashCount: number; minArea: number}>();
  readFlashFootprints(hdfFile, createGlmNavigation(satellite, file.time)).forEach((footprint, flashIndex) => {
    for (const cellIndex of footprint) {
      const {flashCount, minArea} = cells.get(cellIndex) ?? {flashCount: 0, minArea: Infinity};
      cells.set(cellIndex, {flashCount: flashCount + 1, minArea: areas[flashIndex] < minArea ? areas[flashIndex] : minArea});
    }
  });
  return {
    cellIndices: Int32Array.from(cells.keys()),
    flashCounts: Uint16Array.from(cells.values(), cell => cell.flashCount),
    minAreasKm2: Float32Array.from(cells.values(), cell => cell.minArea),
  };
}
