import type {ChartPoint, ChartSize, PlotArea} from '@skyperch/app/components/charts/chartGeometry';
import {scaleLinear, scaleLog} from 'd3-scale';

export const BOTTOM_PRESSURE = 1050;
export const TOP_PRESSURE = 100;

const MARGINS = {left: 34, top: 12, right: 44, bottom: 22};
const TEMPERATURE_SPAN = 80;
const DEFAULT_MIN_TEMPERATURE = -35;
const SURFACE_TEMPERATURE_MARGIN = 15;
/** How far an isotherm leans over the plot's height, as a fraction of the plot's width. */
const SKEW = 0.95;

export interface SkewTScale {
  area: PlotArea;
  getY: (pressure: number) => number;
  getPoint: (pressure: number, temperature: number) => ChartPoint;
}

/** The temperature axis is fixed, so that soundings can be compared by eye. It shifts only to keep an extreme `surfaceTemperature` inside. */
export function createSkewTScale({width, height}: ChartSize, surfaceTemperature: number): SkewTScale {
  const area = {left: MARGINS.left, top: MARGINS.top, right: width - MARGINS.right, bottom: height - MARGINS.bottom};
  const coldShift = Math.min(surfaceTemperature - SURFACE_TEMPERATURE_MARGIN - DEFAULT_MIN_TEMPERATURE, 0);
  const warmShift = Math.max(surfaceTemperature + SURFACE_TEMPERATURE_MARGIN - DEFAULT_MIN_TEMPERATURE - TEMPERATURE_SPAN, 0);
  const minTemperature = DEFAULT_MIN_TEMPERATURE + coldShift + warmShift;

  const getY = scaleLog([BOTTOM_PRESSURE, TOP_PRESSURE], [area.bottom, area.top]);
  const getBottomX = scaleLinear([minTemperature, minTemperature + TEMPERATURE_SPAN], [area.left, area.right]);
  const getSkewOffset = scaleLog([BOTTOM_PRESSURE, TOP_PRESSURE], [0, SKEW * (area.right - area.left)]);
  return {area, getY, getPoint: (pressure, temperature) => ({x: getBottomX(temperature) + getSkewOffset(pressure), y: getY(pressure)})};
}
