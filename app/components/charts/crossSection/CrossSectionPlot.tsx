import {toPathData} from '@skyperch/app/components/charts/chartGeometry';
import {ChartLabel} from '@skyperch/app/components/charts/ChartLabel';
import {createFilledContours, type CrossSectionScale} from '@skyperch/app/components/charts/crossSection/contourBands';
import {PlotClip} from '@skyperch/app/components/charts/PlotClip';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import {COLORS} from '@skyperch/app/theme/colors';
import type {CrossSection} from '@skyperch/domain/analysis/crossSection';
import {formatLatLon} from '@skyperch/domain/geo/formatGeo';
import {formatNumber} from '@skyperch/domain/units';
import {memo, type ReactNode} from 'react';
import {Path} from 'react-native-svg';

const LABELED_PRESSURES = [1000, 850, 700, 500, 300, 200, 100];
const END_LETTER_WIDTH = 13;

export const CrossSectionPlot = memo(function CrossSectionPlot({section, scale}: {section: CrossSection; scale: CrossSectionScale}): ReactNode {
  const {area, columnScale, pressureScale} = scale;
  const {positions, groundPressures} = section;
  const {bands, labels} = createFilledContours(section, scale);
  const groundLine = toPathData(groundPressures.map((pressure, column) => ({x: columnScale(column), y: pressureScale(pressure)})));
  const endLabelY = area.bottom + 12;

  return (
    <>
      <PlotClip area={area}>
        {bands.map(({threshold, color, pathData}) => (
          <Path key={threshold} d={pathData} fill={color} fillRule="evenodd" stroke={CHART_COLORS.contourLine} strokeWidth={0.75} />
        ))}
        <Path d={`${groundLine}V${area.bottom}H${area.left}z`} fill={CHART_COLORS.terrain} />
        <Path d={groundLine} stroke={CHART_COLORS.terrainEdge} strokeWidth={1.5} />
        {labels.map(({x, y, value}) => (
          <ChartLabel key={`${x} ${y}`} x={x} y={y} text={formatNumber(value, Number.isInteger(value) ? 0 : 2)} color={COLORS.text} hasHalo />
        ))}
      </PlotClip>
      {LABELED_PRESSURES.map(pressure => (
        <ChartLabel key={pressure} x={area.left - 4} y={pressureScale(pressure)} text={String(pressure)} anchor="end" />
      ))}
      <ChartLabel x={area.left - 4} y={area.top + 14} text="hPa" anchor="end" />
      <ChartLabel x={area.left} y={endLabelY} text="A" anchor="start" color={COLORS.accent} />
      <ChartLabel x={area.left + END_LETTER_WIDTH} y={endLabelY} text={formatLatLon(positions[0], 1)} anchor="start" />
      <ChartLabel x={area.right - END_LETTER_WIDTH} y={endLabelY} text={formatLatLon(positions[positions.length - 1], 1)} anchor="end" />
      <ChartLabel x={area.right} y={endLabelY} text="B" anchor="end" color={COLORS.accent} />
    </>
  );
});
