import {ChartLabel} from '@skyperch/app/components/charts/ChartLabel';
import {TOP_PRESSURE} from '@skyperch/app/components/charts/skewT/skewTScale';
import type {SkewTLayerProps} from '@skyperch/app/components/charts/skewT/SkewTTraces';
import {COLORS} from '@skyperch/app/theme/colors';
import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import {createWindBarb} from '@skyperch/domain/thermodynamics/windBarb';
import {scaleLinear} from 'd3-scale';
import type {ReactNode} from 'react';
import {G, Path} from 'react-native-svg';

const HEIGHT_MARKS_KM = [1, 3, 6, 9, 12];
const TICK_LENGTH = 6;
const MIN_LABEL_SPACING = 12;
const BARB_LENGTH = 21;
const MIN_BARB_SPACING = 13;

type ProfileProps = Omit<SkewTLayerProps, 'parcel'>;

/** Heights above ground, along the left edge. */
export function HeightMarks({scale: {area, getY}, levels}: ProfileProps): ReactNode {
  const heightsKm = levels.map(level => (level.height - levels[0].height) / 1000);
  const levelYs = levels.map(level => getY(level.pressure));
  const getHeightY = scaleLinear(heightsKm, levelYs);
  return HEIGHT_MARKS_KM.filter(heightKm => heightKm <= Math.max(...heightsKm)).map(heightKm => (
    <G key={heightKm}>
      <Path d={`M${area.left} ${getHeightY(heightKm)}h${TICK_LENGTH}`} stroke={COLORS['text.faint']} />
      <ChartLabel x={area.left + TICK_LENGTH + 3} y={getHeightY(heightKm)} text={`${heightKm} km`} anchor="start" hasHalo />
    </G>
  ));
}

/** The LCL, LFC and EL, along the right edge. */
export function ParcelMarks({scale: {area, getY}, parcel}: Omit<SkewTLayerProps, 'levels'>): ReactNode {
  const pressuresByName = {LCL: parcel.lclPressure, LFC: parcel.lfcPressure, EL: parcel.elPressure};
  let labelY = Infinity;
  return Object.entries(pressuresByName).map(([name, pressure]) => {
    if (pressure === null) return null;
    labelY = Math.min(getY(pressure), labelY - MIN_LABEL_SPACING);
    return (
      <G key={name}>
        <Path d={`M${area.right} ${getY(pressure)}h${-TICK_LENGTH}`} stroke={COLORS.warning} strokeWidth={2} />
        <ChartLabel x={area.right - TICK_LENGTH - 3} y={labelY} text={name} anchor="end" color={COLORS.warning} hasHalo />
      </G>
    );
  });
}

export function WindBarbs({scale: {area, getY}, levels}: ProfileProps): ReactNode {
  const spacedLevels: SoundingLevel[] = [levels[0]];
  for (const level of levels) {
    const previous = spacedLevels[spacedLevels.length - 1];
    if (level.pressure > TOP_PRESSURE && getY(previous.pressure) - getY(level.pressure) >= MIN_BARB_SPACING) spacedLevels.push(level);
  }

  return spacedLevels.map(({pressure, windDirection, windSpeed}) => {
    const {lines, pennants} = createWindBarb(windSpeed, BARB_LENGTH);
    return (
      <G key={pressure} transform={`translate(${area.right + BARB_LENGTH + 2} ${getY(pressure)}) rotate(${windDirection})`} stroke={COLORS.text} strokeLinecap="round">
        <Path d={lines} fill="none" />
        <Path d={pennants} fill={COLORS.text} />
      </G>
    );
  });
}
