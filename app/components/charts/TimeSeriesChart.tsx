import {ChartCursorArea, type CursorStep} from '@skyperch/app/components/charts/ChartCursorArea';
import {findNearestIndex, type ChartPoint} from '@skyperch/app/components/charts/chartGeometry';
import {ChartReadout, toValueText, type ReadoutItem} from '@skyperch/app/components/charts/ChartReadout';
import {createTimeSeriesScale, TimeSeriesPlot} from '@skyperch/app/components/charts/TimeSeriesPlot';
import {useChartWidth} from '@skyperch/app/components/charts/useChartWidth';
import {Box, Column} from '@skyperch/app/components/core';
import {formatUtc} from '@skyperch/app/utils/formatTime';
import {getTemperatureTrend, type TemperatureSample} from '@skyperch/domain/analysis/temperatureTrend';
import {clamp} from '@skyperch/domain/numbers';
import {formatNumber, ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import {useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg from 'react-native-svg';

const MIN_HEIGHT = 150;
const WINDOW_HEIGHT_FRACTION = 0.21;
const CURSOR_DOT_SIZE = 12;

function formatTrend(trend: number | null): string {
  if (trend === null) return 'Not enough scans';
  if (Math.abs(trend) < 0.05) return 'Steady';
  return `${trend < 0 ? 'Cooling' : 'Warming'} ${formatNumber(Math.abs(trend), 1)} °C`;
}

function describeSample(samples: TemperatureSample[], index: number): ReadoutItem[] {
  const {time, celsius} = samples[index];
  return [
    {label: 'Scan', value: formatUtc(time)},
    {label: 'Coldest', value: celsius === null ? 'No data' : `${formatNumber(celsius, 1)} °C · ${formatNumber(celsius + ZERO_CELSIUS_IN_KELVIN, 1)} K`, minWidth: 120},
    {label: 'Rate per 15 min', value: formatTrend(getTemperatureTrend(samples, index)), minWidth: 116},
  ];
}

interface TimeSeriesChartProps {
  samples: TemperatureSample[];
  cursorTime: number;
  onSelectTime: (time: number) => void;
  onStep: (step: CursorStep) => void;
}

export function TimeSeriesChart({samples, cursorTime, onSelectTime, onStep}: TimeSeriesChartProps): ReactNode {
  const [width, handleLayout] = useChartWidth();
  const height = clamp(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION, MIN_HEIGHT, width);
  const scale = useMemo(() => createTimeSeriesScale({width, height}, samples), [width, height, samples]);
  const {area, timeScale, celsiusScale} = scale;

  const times = samples.map(sample => sample.time);
  const index = findNearestIndex(times, cursorTime);
  const {time, celsius} = samples[index];
  const readoutItems = describeSample(samples, index);
  const handleTouch = ({x}: ChartPoint): void => onSelectTime(timeScale.invert(x).getTime());

  return (
    <Column gap={4} onLayout={handleLayout}>
      <ChartReadout items={readoutItems} />
      <ChartCursorArea label="Time series chart" valueText={toValueText(readoutItems)} index={index} count={samples.length} onTouch={handleTouch} onStep={onStep}>
        <Svg width={width} height={height} aria-hidden>
          <TimeSeriesPlot samples={samples} scale={scale} />
        </Svg>
        {/* The cursor moves with every frame of the loop. As plain views, it does not cause the SVG to be redrawn. */}
        <Box position="absolute" left={timeScale(time) - 0.5} top={area.top} width={1} height={area.bottom - area.top} bg="text.secondary" />
        {celsius !== null && (
          <Box
            position="absolute"
            left={timeScale(time) - CURSOR_DOT_SIZE / 2}
            top={celsiusScale(celsius) - CURSOR_DOT_SIZE / 2}
            width={CURSOR_DOT_SIZE}
            height={CURSOR_DOT_SIZE}
            radius="pill"
            bg="accent.fill"
            borderWidth={2}
            borderColor="text"
          />
        )}
      </ChartCursorArea>
    </Column>
  );
}
