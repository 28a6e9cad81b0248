import {sampleColor, type ColorStop, type ColorTable} from '@skyperch/domain/colors/colorTable';

const TRANSPARENT = '#00000000';

/** Spaces `colors` evenly from `minimum` to `maximum`. */
export function createEvenStops(minimum: number, maximum: number, colors: string[]): ColorStop[] {
  return colors.map((color, index) => [minimum + ((maximum - minimum) * index) / (colors.length - 1), color]);
}

function sampleHexColor(table: ColorTable, value: number): string {
  const hexBytes = sampleColor(table, value).map(byte => byte.toString(16).padStart(2, '0'));
  return `#${hexBytes.join('')}`;
}

/** Quantizes `gradient` into flat bands between consecutive `edges`. Bands are easier to read against a legend, and compress well losslessly. */
export function createBandedTable(gradient: ColorTable, edges: number[]): ColorTable {
  const stops = edges.slice(0, -1).flatMap((edge, index): ColorStop[] => {
    const color = sampleHexColor(gradient, edge);
    return [
      [edge, color],
      [edges[index + 1], color],
    ];
  });
  return {...gradient, stops};
}

/** Makes values below the first stop transparent. */
export function hideBelowMinimum(table: ColorTable): ColorTable {
  return {...table, stops: [[table.stops[0][0], TRANSPARENT], ...table.stops]};
}
