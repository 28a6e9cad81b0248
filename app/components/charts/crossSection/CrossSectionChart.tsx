import {ChartCursorArea, type CursorStep} from '@skyperch/app/components/charts/ChartCursorArea';
import {findNearestIndex, type ChartPoint, type ChartSize} from '@skyperch/app/components/charts/chartGeometry';
import {ChartReadout, toValueText} from '@skyperch/app/components/charts/ChartReadout';
import {getColumnLevels, type CrossSectionScale} from '@skyperch/app/components/charts/crossSection/contourBands';
import {CrossSectionPlot} from '@skyperch/app/components/charts/crossSection/CrossSectionPlot';
import {useChartWidth} from '@skyperch/app/components/charts/useChartWidth';
import {Column} from '@skyperch/app/components/core';
import {ColorScale} from '@skyperch/app/components/legend/ColorScale';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {COLORS} from '@skyperch/app/theme/colors';
import {CROSS_SECTION_VARIABLES, type CrossSection} from '@skyperch/domain/analysis/crossSection';
import {clamp} from '@skyperch/domain/numbers';
import {formatDistance, formatNumber} from '@skyperch/domain/units';
import {scaleLinear, scaleSqrt} from 'd3-scale';
import {useMemo, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

const MARGINS = {left: 34, top: 8, bottom: 22};
const PRESSURE_RANGE = [1050, 100];
const MIN_HEIGHT = 210;
const WINDOW_HEIGHT_FRACTION = 0.3;

export interface CrossSectionCursor {
  column: number;
  pressure: number;
}

interface CrossSectionChartProps {
  section: CrossSection;
  cursor: CrossSectionCursor;
  onMoveCursor: (cursor: CrossSectionCursor) => void;
}

/** A square-root pressure axis keeps the boundary layer legible on a short chart, where a logarithmic one would not. */
function createScale({width, height}: ChartSize, columnCount: number): CrossSectionScale {
  const area = {left: MARGINS.left, top: MARGINS.top, right: width, bottom: height - MARGINS.bottom};
  return {area, columnScale: scaleLinear([0, columnCount - 1], [area.left, area.right]), pressureScale: scaleSqrt(PRESSURE_RANGE, [area.bottom, area.top])};
}

export function CrossSectionChart({section, cursor, onMoveCursor}: CrossSectionChartProps): ReactNode {
  const [units] = useSetting('units');
  const [width, handleLayout] = useChartWidth();
  const height = Math.max(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION, MIN_HEIGHT);
  const columnCount = section.distances.length;
  const scale = useMemo(() => createScale({width, height}, columnCount), [width, height, columnCount]);

  const {name, decimals, colorTable} = CROSS_SECTION_VARIABLES[section.variable];
  const levels = getColumnLevels(section, cursor.column);
  const pressures = levels.map(level => level.pressure);
  const levelIndex = findNearestIndex(pressures, cursor.pressure);
  const cursorX = scale.columnScale(cursor.column);
  const readoutItems = [
    {label: name, value: `${formatNumber(levels[levelIndex].value, decimals)} ${section.unit}`},
    {label: 'Level', value: `${Math.round(pressures[levelIndex])} hPa`},
    {label: 'From A', value: formatDistance(section.distances[cursor.column], units)},
    {label: 'A to B', value: formatDistance(section.distances[columnCount - 1], units)},
  ];

  const moveCursor = (column: number, pressure: number): void => onMoveCursor({column: clamp(Math.round(column), 0, columnCount - 1), pressure});
  const handleTouch = ({x, y}: ChartPoint): void => moveCursor(scale.columnScale.invert(x), scale.pressureScale.invert(y));
  const handleStep = ({right, up}: CursorStep): void => moveCursor(cursor.column + right, pressures[clamp(levelIndex + up, 0, levels.length - 1)]);

  return (
    <Column gap={4} onLayout={handleLayout}>
      <ChartReadout items={readoutItems} />
      <ChartCursorArea label="Cross-section chart" valueText={toValueText(readoutItems)} index={cursor.column} count={columnCount} onTouch={handleTouch} onStep={handleStep}>
        <Svg width={width} height={height} aria-hidden>
          <CrossSectionPlot section={section} scale={scale} />
          <Path d={`M${cursorX} ${scale.area.top}V${scale.area.bottom}`} stroke={COLORS.page} strokeDasharray="3 3" />
          <Circle cx={cursorX} cy={scale.pressureScale(pressures[levelIndex])} r={5} fill={COLORS.warning} stroke={COLORS.page} strokeWidth={2} />
        </Svg>
      </ChartCursorArea>
      <ColorScale table={colorTable} pl={MARGINS.left} />
    </Column>
  );
}
