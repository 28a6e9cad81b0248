import {toPathData, type ChartPoint, type ChartSize} from '@skyperch/app/components/charts/chartGeometry';
import {ChartLabel} from '@skyperch/app/components/charts/ChartLabel';
import {ChartLegend} from '@skyperch/app/components/charts/ChartLegend';
import {PlotClip} from '@skyperch/app/components/charts/PlotClip';
import {useChartWidth} from '@skyperch/app/components/charts/useChartWidth';
import {Column} from '@skyperch/app/components/core';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import {COLORS} from '@skyperch/app/theme/colors';
import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {createRange} from '@skyperch/domain/numbers';
import type {WindVector} from '@skyperch/domain/thermodynamics/wind';
import {interpolateWind, sliceWindProfile, toWindProfile} from '@skyperch/domain/thermodynamics/windProfile';
import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

const HEIGHT_TO_WIDTH_RATIO = 0.7;
const MARGIN = 32;
const MIN_SPAN_KNOTS = 30;
const MIN_RING_SPACING = 30;
const HELICITY_TOP_METERS = 3000;
const LAYER_EDGES_KM = [0, 1, 3, 6, 9];

const LAYERS = CHART_COLORS.hodographLayers.map((color, index) => {
  const [bottomKm, topKm] = LAYER_EDGES_KM.slice(index);
  return {color, bottom: bottomKm * 1000, top: topKm * 1000, label: `${bottomKm}–${topKm} km`};
});

interface HodographScale extends ChartSize {
  pointsPerKnot: number;
  getPoint: (wind: WindVector) => ChartPoint;
}

/** Fits `winds` with the same scale on both axes. */
function createScale({width, height}: ChartSize, winds: WindVector[]): HodographScale {
  const [eastward, northward] = [winds.map(wind => wind.u), winds.map(wind => wind.v)];
  const getSpan = (values: number[]): number => Math.max(Math.max(...values) - Math.min(...values), MIN_SPAN_KNOTS);
  const getMiddle = (values: number[]): number => (Math.max(...values) + Math.min(...values)) / 2;
  const pointsPerKnot = Math.min((width - 2 * MARGIN) / getSpan(eastward), (height - 2 * MARGIN) / getSpan(northward));
  const center = {u: getMiddle(eastward), v: getMiddle(northward)};
  return {width, height, pointsPerKnot, getPoint: ({u, v}) => ({x: width / 2 + (u - center.u) * pointsPerKnot, y: height / 2 - (v - center.v) * pointsPerKnot})};
}

function SpeedRings({scale: {width, height, pointsPerKnot, getPoint}}: {scale: HodographScale}): ReactNode {
  const origin = getPoint({u: 0, v: 0});
  const ringStep = 10 * Math.ceil(MIN_RING_SPACING / pointsPerKnot / 10);
  const speeds = createRange(ringStep, Math.hypot(width, height) / pointsPerKnot, ringStep);
  const labelDirection = origin.x <= width / 2 ? 1 : -1;
  const labels = speeds.map(speed => ({speed, x: origin.x + labelDirection * speed * pointsPerKnot})).filter(({x}) => x > 20 && x < width - 20);
  return (
    <>
      {speeds.map(speed => (
        <Circle key={speed} cx={origin.x} cy={origin.y} r={speed * pointsPerKnot} stroke={CHART_COLORS.grid} />
      ))}
      <Path d={`M0 ${origin.y}H${width}M${origin.x} 0V${height}`} stroke={COLORS.border} />
      {labels.map(({speed, x}, index) => (
        <ChartLabel key={speed} x={x} y={origin.y + 11} text={index === labels.length - 1 ? `${speed} kt` : String(speed)} hasHalo />
      ))}
    </>
  );
}

interface HodographProps {
  levels: SoundingLevel[];
  stormMotion: WindVector;
  levelIndex: number;
}

export function Hodograph({levels, stormMotion, levelIndex}: HodographProps): ReactNode {
  const [width, handleLayout] = useChartWidth();
  const height = width * HEIGHT_TO_WIDTH_RATIO;
  const profile = toWindProfile(levels);
  const scale = createScale({width, height}, [{u: 0, v: 0}, stormMotion, ...sliceWindProfile(profile, 0, LAYERS[LAYERS.length - 1].top)]);
  const {getPoint} = scale;
  const storm = getPoint(stormMotion);
  const cursor = getPoint(profile[levelIndex]);

  return (
    <Column accessible role="img" aria-label="Hodograph of the wind from the ground to 9 km" gap={8} onLayout={handleLayout}>
      <Svg width={width} height={height}>
        <PlotClip area={{left: 0, top: 0, right: width, bottom: height}}>
          <Path d={`${toPathData([stormMotion, ...sliceWindProfile(profile, 0, HELICITY_TOP_METERS)].map(getPoint))}z`} fill={COLORS['accent.tint']} />
          <SpeedRings scale={scale} />
          {LAYERS.map(({color, bottom, top}) => (
            <Path key={top} d={toPathData(sliceWindProfile(profile, bottom, top).map(getPoint))} stroke={color} strokeWidth={3} />
          ))}
          {LAYERS.map(({color, top}) => {
            const {x, y} = getPoint(interpolateWind(profile, top));
            return (
              <G key={top}>
                <Circle cx={x} cy={y} r={8} fill={color} />
                <ChartLabel x={x} y={y} text={String(top / 1000)} color={COLORS.page} />
              </G>
            );
          })}
          <Circle cx={storm.x} cy={storm.y} r={5} fill={COLORS.page} stroke={COLORS.text} strokeWidth={2} />
          <ChartLabel x={storm.x + 9} y={storm.y - 6} text="RM" anchor="start" color={COLORS.text} hasHalo />
          <Circle cx={cursor.x} cy={cursor.y} r={4} fill={COLORS.accent} stroke={COLORS.text} strokeWidth={1.5} />
        </PlotClip>
      </Svg>
      <ChartLegend items={LAYERS} />
    </Column>
  );
}
