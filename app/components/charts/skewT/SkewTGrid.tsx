import {toPathData} from '@skyperch/app/components/charts/chartGeometry';
import {ChartLabel} from '@skyperch/app/components/charts/ChartLabel';
import {BOTTOM_PRESSURE, TOP_PRESSURE, type SkewTScale} from '@skyperch/app/components/charts/skewT/skewTScale';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import {createRange} from '@skyperch/domain/numbers';
import {followDryAdiabat, followMoistAdiabat, REFERENCE_PRESSURE} from '@skyperch/domain/thermodynamics/adiabats';
import {getDewpointFromMixingRatio} from '@skyperch/domain/thermodynamics/moisture';
import {formatNumber} from '@skyperch/domain/units';
import type {ReactNode} from 'react';
import {Path} from 'react-native-svg';

const ISOBARS = [1000, 850, 700, 500, 400, 300, 200, 150, 100];
const ISOTHERMS = createRange(-140, 60, 10);
const HIGHLIGHTED_ISOTHERMS = [0, -20];
// Adiabats are identified by their temperature in °C at the reference pressure.
const DRY_ADIABATS = createRange(-50, 170, 20);
const MOIST_ADIABATS = createRange(-16, 40, 8);
const MIXING_RATIOS_GRAMS_PER_KG = [1, 2, 4, 8, 14, 24];
const MIXING_LINE_TOP_PRESSURE = 600;
const MOIST_ADIABAT_TOP_PRESSURE = 200;

type GetTemperature = (curveValue: number, pressure: number) => number;

const getIsotherm: GetTemperature = temperature => temperature;
const getDryAdiabat: GetTemperature = (temperature, pressure) => followDryAdiabat(temperature, REFERENCE_PRESSURE, pressure);
const getMoistAdiabat: GetTemperature = (temperature, pressure) => followMoistAdiabat(temperature, REFERENCE_PRESSURE, pressure);
const getMixingLine: GetTemperature = (gramsPerKg, pressure) => getDewpointFromMixingRatio(pressure, gramsPerKg / 1000);

export function SkewTGrid({scale: {area, getY, getPoint}}: {scale: SkewTScale}): ReactNode {
  function traceCurves(curveValues: number[], getTemperature: GetTemperature, topPressure: number = TOP_PRESSURE): string {
    const pressures = createRange(topPressure, BOTTOM_PRESSURE, 25);
    return curveValues.map(value => toPathData(pressures.map(pressure => getPoint(pressure, getTemperature(value, pressure))))).join('');
  }

  return (
    <>
      <Path d={ISOBARS.map(pressure => `M${area.left} ${getY(pressure)}H${area.right}`).join('')} stroke={CHART_COLORS.grid} />
      <Path d={traceCurves(ISOTHERMS, getIsotherm)} stroke={CHART_COLORS.grid} />
      <Path d={traceCurves(DRY_ADIABATS, getDryAdiabat)} stroke={CHART_COLORS.dryAdiabat} strokeWidth={0.75} />
      <Path d={traceCurves(MOIST_ADIABATS, getMoistAdiabat, MOIST_ADIABAT_TOP_PRESSURE)} stroke={CHART_COLORS.moistAdiabat} strokeWidth={0.75} />
      <Path d={traceCurves(MIXING_RATIOS_GRAMS_PER_KG, getMixingLine, MIXING_LINE_TOP_PRESSURE)} stroke={CHART_COLORS.mixingLine} strokeDasharray="1 4" />
      <Path d={traceCurves(HIGHLIGHTED_ISOTHERMS, getIsotherm)} stroke={CHART_COLORS.freezingLine} strokeDasharray="4 4" />
      {MIXING_RATIOS_GRAMS_PER_KG.map(gramsPerKg => {
        const {x, y} = getPoint(MIXING_LINE_TOP_PRESSURE, getMixingLine(gramsPerKg, MIXING_LINE_TOP_PRESSURE));
        return <ChartLabel key={gramsPerKg} x={x + 2} y={y - 7} text={String(gramsPerKg)} color={CHART_COLORS.mixingLine} />;
      })}
    </>
  );
}

export function SkewTAxes({scale: {area, getY, getPoint}}: {scale: SkewTScale}): ReactNode {
  const labelY = area.bottom + 12;
  const ticks = ISOTHERMS.map(temperature => ({temperature, x: getPoint(BOTTOM_PRESSURE, temperature).x})).filter(({x}) => x > area.left + 10 && x < area.right - 6);
  return (
    <>
      {ISOBARS.map(pressure => (
        <ChartLabel key={pressure} x={area.left - 4} y={getY(pressure)} text={String(pressure)} anchor="end" />
      ))}
      {ticks.map(({temperature, x}) => (
        <ChartLabel key={temperature} x={x} y={labelY} text={formatNumber(temperature)} />
      ))}
      <ChartLabel x={area.left - 4} y={area.top + 14} text="hPa" anchor="end" />
      <ChartLabel x={area.right} y={labelY} text="°C" anchor="start" />
    </>
  );
}
