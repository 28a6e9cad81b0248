import type {ChartSize, PlotArea} from '@skyperch/app/components/charts/chartGeometry';
import {ChartLabel} from '@skyperch/app/components/charts/ChartLabel';
import {PlotClip} from '@skyperch/app/components/charts/PlotClip';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import {COLORS} from '@skyperch/app/theme/colors';
import type {TemperatureSample} from '@skyperch/domain/analysis/temperatureTrend';
import {formatNumber} from '@skyperch/domain/units';
import {scaleLinear, scaleUtc, type ScaleLinear, type ScaleTime} from 'd3-scale';
import {line} from 'd3-shape';
import {memo, type ReactNode} from 'react';
import {Path} from 'react-native-svg';

const MARGINS = {left: 38, top: 6, bottom: 22};
const INNER_PADDING = 10;
const TEMPERATURE_PADDING = 2;
const TIME_TICK_SPACING = 80;
const TIME_LABEL_HALF_WIDTH = 18;
const TEMPERATURE_TICK_COUNT = 4;

export interface TimeSeriesScale {
  area: PlotArea;
  timeScale: ScaleTime<number, number>;
  celsiusScale: ScaleLinear<number, number>;
}

/** `samples` must be in time order and include at least one temperature. */
export function createTimeSeriesScale({width, height}: ChartSize, samples: TemperatureSample[]): TimeSeriesScale {
  const area = {left: MARGINS.left, top: MARGINS.top, right: width, bottom: height - MARGINS.bottom};
  const temperatures = samples.flatMap(sample => sample.celsius ?? []);
  return {
    area,
    timeScale: scaleUtc([samples[0].time, samples[samples.length - 1].time], [area.left + INNER_PADDING, area.right - INNER_PADDING]),
    celsiusScale: scaleLinear(
      [Math.min(...temperatures) - TEMPERATURE_PADDING, Math.max(...temperatures) + TEMPERATURE_PADDING],
      [area.bottom - INNER_PADDING, area.top + INNER_PADDING],
    ),
  };
}

export const TimeSeriesPlot = memo(function TimeSeriesPlot({samples, scale}: {samples: TemperatureSample[]; scale: TimeSeriesScale}): ReactNode {
  const {area, timeScale, celsiusScale} = scale;
  const temperatureTicks = celsiusScale.ticks(TEMPERATURE_TICK_COUNT);
  const timeTickCount = Math.floor((area.right - area.left) / TIME_TICK_SPACING);
  const timeTicks = timeScale
    .ticks(timeTickCount)
    .filter(time => time.getUTCSeconds() === 0 && Math.min(timeScale(time) - area.left, area.right - timeScale(time)) > TIME_LABEL_HALF_WIDTH);
  const formatTick = timeScale.tickFormat(timeTickCount, '%H:%M');

  const points = samples.map(({time, celsius}): [number, number] => [timeScale(time), celsius === null ? NaN : celsiusScale(celsius)]);
  const hasValue = ([, y]: [number, number]): boolean => !Number.isNaN(y);
  const dots = points.filter(hasValue).map(([x, y]) => `M${x} ${y}h0.01`);
  const gapMarks = points.filter(point => !hasValue(point)).map(([x]) => `M${x - 3} ${area.bottom - 10}l6 6m0 -6l-6 6`);

  return (
    <>
      <PlotClip area={area}>
        <Path d={temperatureTicks.map(celsius => `M${area.left} ${celsiusScale(celsius)}H${area.right}`).join('')} stroke={CHART_COLORS.grid} />
        <Path d={timeTicks.map(time => `M${timeScale(time)} ${area.top}V${area.bottom}`).join('')} stroke={CHART_COLORS.grid} />
        <Path d={line().defined(hasValue)(points) ?? ''} stroke={COLORS.accent} strokeWidth={2} />
        <Path d={dots.join('')} stroke={COLORS.accent} strokeWidth={samples.length > 50 ? 3 : 5} />
        <Path d={gapMarks.join('')} stroke={COLORS.warning} strokeWidth={1.5} />
      </PlotClip>
      {temperatureTicks.map(celsius => (
        <ChartLabel key={celsius} x={area.left - 4} y={celsiusScale(celsius)} text={`${formatNumber(celsius)}°`} anchor="end" />
      ))}
      {timeTicks.map(time => (
        <ChartLabel key={time.getTime()} x={timeScale(time)} y={area.bottom + 12} text={formatTick(time)} />
      ))}
      <ChartLabel x={area.left - 4} y={area.bottom + 12} text="UTC" anchor="end" />
    </>
  );
});
