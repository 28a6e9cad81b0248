import {COLORS} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';
import Svg, {G, Path} from 'react-native-svg';

const CLOUD = 'M72 112a24 24 0 0 1-2-47.9 38 38 0 0 1 73-10 29 29 0 0 1 19 57.9z';
const STREAKS = 'M34 36h70M128 36h62M14 68h190M48 100h178M26 132h58M108 132h92';

const DRAWINGS = {
  offline: {shape: CLOUD, accent: 'M76 24l92 108'},
  failed: {shape: CLOUD, accent: 'M124 76l-18 30h26l-18 34'},
  search: {shape: 'M112 36a38 38 0 1 0 .01 0z', accent: 'M140 102l30 30M92 72a21 21 0 0 1 18-19'},
  favorite: {shape: 'M120 28l16 33 37 5-27 26 7 37-33-18-33 18 7-37-27-26 37-5z', accent: 'M184 26v20M174 36h20M58 108v14M51 115h14'},
} as const;

export type StatusArtName = keyof typeof DRAWINGS;

export function StatusArt({name, height}: {name: StatusArtName; height: number}): ReactNode {
  return (
    <Svg width={height * 1.5} height={height} viewBox="0 0 240 160" aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round" strokeWidth={6}>
        <Path d={STREAKS} stroke={COLORS['accent.tint']} strokeWidth={16} />
        <Path d={DRAWINGS[name].shape} stroke={COLORS['accent.fill']} fill={COLORS.page} />
        <Path d={DRAWINGS[name].accent} stroke={COLORS.accent} />
      </G>
    </Svg>
  );
}
