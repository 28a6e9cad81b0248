import {toPathData, toRectProps} from '@skyperch/app/components/charts/chartGeometry';
import type {SkewTScale} from '@skyperch/app/components/charts/skewT/skewTScale';
import {CHART_COLORS} from '@skyperch/app/theme/chartColors';
import type {SoundingLevel} from '@skyperch/domain/analysis/sounding';
import type {BuoyancyLayer, LiftedParcel} from '@skyperch/domain/thermodynamics/parcel';
import type {ReactNode} from 'react';
import {Path, Rect} from 'react-native-svg';

export interface SkewTLayerProps {
  scale: SkewTScale;
  levels: SoundingLevel[];
  parcel: LiftedParcel;
}

function outlineLayers({getPoint}: SkewTScale, layers: BuoyancyLayer[]): string {
  const outlines = layers.map(({points}) => {
    const parcelSide = points.map(point => getPoint(point.pressure, point.parcel));
    const environmentSide = points.map(point => getPoint(point.pressure, point.environment));
    return `${toPathData([...parcelSide, ...environmentSide.reverse()])}z`;
  });
  return outlines.join('');
}

/** The shaded areas lie between the virtual temperature curves, so they show the same buoyancy that CAPE and CIN integrate. */
export function SkewTTraces({scale, levels, parcel}: SkewTLayerProps): ReactNode {
  const {area, getY, getPoint} = scale;
  return (
    <>
      <Rect {...toRectProps({...area, top: Math.min(getY(levels[0].pressure), area.bottom)})} fill={CHART_COLORS.terrain} />
      <Path d={outlineLayers(scale, parcel.capeLayers)} fill={CHART_COLORS.cape} />
      <Path d={outlineLayers(scale, parcel.cinLayers)} fill={CHART_COLORS.cin} />
      <Path d={toPathData(parcel.path.map(point => getPoint(point.pressure, point.environment)))} stroke={CHART_COLORS.temperature} strokeDasharray="1 3" />
      <Path d={toPathData(levels.map(level => getPoint(level.pressure, level.dewpoint)))} stroke={CHART_COLORS.dewpoint} strokeWidth={2.5} />
      <Path d={toPathData(levels.map(level => getPoint(level.pressure, level.temperature)))} stroke={CHART_COLORS.temperature} strokeWidth={2.5} />
      <Path d={toPathData(parcel.path.map(point => getPoint(point.pressure, point.parcel)))} stroke={CHART_COLORS.parcel} strokeWidth={1.5} strokeDasharray="4 4" />
    </>
  );
}
