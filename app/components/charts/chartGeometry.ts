export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartSize {
  width: number;
  height: number;
}

/** The plot area's edges, in points from the chart's top left corner. */
export interface PlotArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function toPathData(points: ChartPoint[]): string {
  return points.map(({x, y}, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

export function toRectProps({left, top, right, bottom}: PlotArea): ChartPoint & ChartSize {
  return {x: left, y: top, width: right - left, height: bottom - top};
}

export function findNearestIndex(values: number[], target: number): number {
  const distances = values.map(value => Math.abs(value - target));
  return distances.indexOf(Math.min(...distances));
}
