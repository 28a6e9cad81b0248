import {sampleColor, type ColorTable} from '@skyperch/domain/colors/colorTable';
import {NO_COVERAGE_COLOR} from '@skyperch/domain/grids/observationColors';
import {NO_COVERAGE, NONE_DETECTED} from '@skyperch/server/grids/pictures/sparseGrid';
import {NO_COLOR, packColor} from '@skyperch/server/render/painting/painter';

/** Add this to an int16 code to index a lookup. */
export const LOOKUP_OFFSET = 0x8000;

/** The packed color of every int16 code, where a code stands for `code * precision`. `table` must consist of flat bands. */
export function createColorLookup(table: ColorTable, precision: number): Int32Array {
  const lookup = new Int32Array(2 * LOOKUP_OFFSET);
  const edges = [-Infinity, ...new Set(table.stops.map(([value]) => value))];
  const startIndices = edges.map(edge => LOOKUP_OFFSET + Math.ceil(Math.fround(edge / precision)));
  edges.forEach((edge, index) => lookup.fill(packColor(...sampleColor(table, edge)), startIndices[index], startIndices.at(index + 1)));
  lookup[LOOKUP_OFFSET + NONE_DETECTED] = NO_COLOR;
  lookup[LOOKUP_OFFSET + NO_COVERAGE] = packColor(...sampleColor({...table, stops: [[0, NO_COVERAGE_COLOR]]}, 0));
  return lookup;
}
