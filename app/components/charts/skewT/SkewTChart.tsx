import {ChartCursorArea, type CursorStep} from '@skyperch/app/components/charts/ChartCursorArea';
import {findNearestIndex, type ChartPoint} from '@skyperch/app/components/charts/chartGeometry';
import {ChartLegend, type LegendItem} from '@skyperch/app/components/charts/ChartLegend';
import {ChartReadout, toValueText, type ReadoutItem} from '@skyperch/app/components/charts/ChartReadout';
import {PlotClip} from '@skyperch/app/components/charts/PlotClip';
import {SkewTAxes, SkewTGrid} from '@skyperch/app/components/charts/skewT/SkewTGrid';
import {HeightMarks, ParcelMarks, WindBarbs} from '@skyperch/app/components/charts/skewT/SkewTMarks';
import {createSkewTScale, type SkewTScale} from '@skyperch/app/components/charts/skewT/skewTScale';
import {SkewTTraces, type SkewTLayerProps} from '@skyperch/app/components/charts/skewT/SkewTTraces';
import {useChartWidth} from '@skyperch/app/components/charts/useChartWidth';
import {Column} from '@skyperch/app/components/core';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import {COLORS} from '@skyperch/app/theme/colors';
import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {clamp} from '@skyperch/domain/numbers';
import {formatHeight, formatNumber, type UnitSystem} from '@skyperch/domain/units';
import {memo, useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

const HEIGHT_TO_WIDTH_RATIO = 1.1;
const MIN_HEIGHT = 220;
/** The sheet's heading, the caption and the readout. On a short screen the chart shrinks to stay visible with them. */
const HEIGHT_ABOVE_CHART = 160;

const LEGEND_ITEMS: LegendItem[] = [
  {label: 'Temp', color: CHART_COLORS.temperature},
  {label: 'Dewpoint', color: CHART_COLORS.dewpoint},
  {label: 'Parcel', color: CHART_COLORS.parcel},
  {label: 'CAPE', color: CHART_COLORS.cape, isArea: true},
  {label: 'CIN', color: CHART_COLORS.cin, isArea: true},
];

const Diagram = memo(function Diagram({scale, levels, parcel}: SkewTLayerProps): ReactNode {
  return (
    <>
      <PlotClip area={scale.area}>
        <SkewTGrid scale={scale} />
        <SkewTTraces scale={scale} levels={levels} parcel={parcel} />
        <HeightMarks scale={scale} levels={levels} />
        <ParcelMarks scale={scale} parcel={parcel} />
      </PlotClip>
      <SkewTAxes scale={scale} />
      <WindBarbs scale={scale} levels={levels} />
    </>
  );
});

function LevelCursor({scale: {area, getY, getPoint}, level}: {scale: SkewTScale; level: SoundingLevel}): ReactNode {
  return (
    <>
      <Path d={`M${area.left} ${getY(level.pressure)}H${area.right}`} stroke={COLORS.accent} />
      {(['dewpoint', 'temperature'] as const).map(trace => {
        const {x, y} = getPoint(level.pressure, level[trace]);
        return x >= area.left && x <= area.right && <Circle key={trace} cx={x} cy={y} r={4} fill={CHART_COLORS[trace]} stroke={COLORS.text} strokeWidth={1.5} />;
      })}
    </>
  );
}

function describeLevel(level: SoundingLevel, ground: SoundingLevel, units: UnitSystem): ReadoutItem[] {
  return [
    {label: 'Level', value: `${Math.round(level.pressure)} hPa`},
    {label: 'AGL', value: formatHeight(level.height - ground.height, units)},
    {label: 'Temp', value: `${formatNumber(level.temperature, 1)} °C`, color: CHART_COLORS.temperature},
    {label: 'Dewpoint', value: `${formatNumber(level.dewpoint, 1)} °C`, color: CHART_COLORS.dewpoint},
    {label: 'Wind', value: `${formatNumber(level.windDirection)}° ${formatNumber(level.windSpeed)} kt`},
  ];
}

interface SkewTChartProps extends Omit<SkewTLayerProps, 'scale'> {
  levelIndex: number;
  onSelectLevel: (levelIndex: number) => void;
}

export function SkewTChart({levels, parcel, levelIndex, onSelectLevel}: SkewTChartProps): ReactNode {
  const [units] = useSetting('units');
  const [width, handleLayout] = useChartWidth();
  const height = Math.min(width * HEIGHT_TO_WIDTH_RATIO, Math.max(useWindowDimensions().height - HEIGHT_ABOVE_CHART, MIN_HEIGHT));
  const scale = useMemo(() => createSkewTScale({width, height}, levels[0].temperature), [width, height, levels]);
  const readoutItems = describeLevel(levels[levelIndex], levels[0], units);
  const levelYs = levels.map(level => scale.getY(level.pressure));

  const handleTouch = ({y}: ChartPoint): void => onSelectLevel(findNearestIndex(levelYs, y));
  const handleStep = ({right, up}: CursorStep): void => onSelectLevel(clamp(levelIndex + right + up, 0, levels.length - 1));

  return (
    <Column gap={4} onLayout={handleLayout}>
      <ChartReadout items={readoutItems} />
      <ChartCursorArea label="Skew-T chart" valueText={toValueText(readoutItems)} index={levelIndex} count={levels.length} onTouch={handleTouch} onStep={handleStep}>
        <Svg width={width} height={height} aria-hidden>
          <Diagram scale={scale} levels={levels} parcel={parcel} />
          <LevelCursor scale={scale} level={levels[levelIndex]} />
        </Svg>
      </ChartCursorArea>
      <ChartLegend items={LEGEND_ITEMS} />
    </Column>
  );
}
