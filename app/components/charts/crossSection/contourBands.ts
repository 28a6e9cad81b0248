import {toPathData, type ChartPoint, type PlotArea} from '@skyperch/app/components/charts/chartGeometry';
import {CROSS_SECTION_VARIABLES, type CrossSection} from '@skyperch/domain/analysis/crossSection';
import {interpolateAtPressure} from '@skyperch/domain/thermodynamics/profile';
import {contours} from 'd3-contour';
import {scaleLinear, type ScaleContinuousNumeric} from 'd3-scale';

const ROW_COUNT = 64;
const LABEL_COLUMN_FRACTIONS = [0.25, 0.75];
const MIN_LABEL_SPACING = 26;

export interface CrossSectionScale {
  area: PlotArea;
  columnScale: ScaleContinuousNumeric<number, number>;
  pressureScale: ScaleContinuousNumeric<number, number>;
}

interface ColumnLevel {
  pressure: number;
  value: number;
}

interface ContourLabel extends ChartPoint {
  value: number;
}

interface FilledContours {
  /** Each band covers all values from its threshold up, so they must be drawn in this order. */
  bands: {threshold: number; color: string; pathData: string}[];
  labels: ContourLabel[];
}

/** Returns one column from the ground up. */
export function getColumnLevels({pressures, values, groundPressures, groundValues}: CrossSection, column: number): ColumnLevel[] {
  const levelsAloft = pressures.flatMap((pressure, row) => {
    const value = values[row][column];
    return value === null ? [] : [{pressure, value}];
  });
  return [{pressure: groundPressures[column], value: groundValues[column]}, ...levelsAloft];
}

/** Labels the thresholds that one column crosses, skipping those that would overlap the ground, the top edge or each other. */
function getLabelColumn(levels: ColumnLevel[], x: number, thresholds: number[], {area, pressureScale}: CrossSectionScale): ContourLabel[] {
  const getBandIndex = (y: number): number => {
    const value = interpolateAtPressure(levels, pressureScale.invert(y), level => level.value);
    return thresholds.filter(threshold => threshold <= value).length;
  };

  const labels: ContourLabel[] = [];
  for (let y = pressureScale(levels[0].pressure) - MIN_LABEL_SPACING / 2; y > area.top + MIN_LABEL_SPACING / 2; y--) {
    const [lowerBand, upperBand] = [getBandIndex(y + 0.5), getBandIndex(y - 0.5)];
    const hasRoom = (labels.at(-1)?.y ?? Infinity) - y >= MIN_LABEL_SPACING;
    if (lowerBand !== upperBand && hasRoom) labels.push({x, y, value: thresholds[Math.min(lowerBand, upperBand)]});
  }
  return labels;
}

/** Resamples the section onto evenly spaced rows and contours it. Below ground, a column repeats its ground value. */
export function createFilledContours(section: CrossSection, scale: CrossSectionScale): FilledContours {
  const {area, columnScale, pressureScale} = scale;
  const columns = section.distances.map((_, column) => getColumnLevels(section, column));
  const rowScale = scaleLinear([0, ROW_COUNT - 1], [area.top, area.bottom]);
  const rowPressures = Array.from({length: ROW_COUNT}, (_, row) => pressureScale.invert(rowScale(row)));
  const grid = rowPressures.flatMap(pressure => columns.map(levels => interpolateAtPressure(levels, pressure, level => level.value)));

  // d3-contour puts the sample with index i at coordinate i + 0.5.
  const toChartPoint = ([column, row]: number[]): ChartPoint => ({x: columnScale(column - 0.5), y: rowScale(row - 0.5)});
  const generator = contours().size([columns.length, ROW_COUNT]);
  // A banded table has two stops for each band, and the first holds its lower edge.
  const bandStops = CROSS_SECTION_VARIABLES[section.variable].colorTable.stops.filter((_, index) => index % 2 === 0);
  const bands = bandStops.map(([edge, color], index) => {
    const threshold = index === 0 ? -Infinity : edge;
    const rings = generator.contour(grid, threshold).coordinates.flat();
    return {threshold, color, pathData: rings.map(ring => `${toPathData(ring.map(toChartPoint))}z`).join('')};
  });

  const thresholds = bands.slice(1).map(band => band.threshold);
  const labelColumns = LABEL_COLUMN_FRACTIONS.map(fraction => Math.round(fraction * (columns.length - 1)));
  return {
    bands: bands.filter(band => band.pathData !== ''),
    labels: labelColumns.flatMap(column => getLabelColumn(columns[column], columnScale(column), thresholds, scale)),
  };
}
