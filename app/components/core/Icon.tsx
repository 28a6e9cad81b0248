import Ionicons from '@expo/vector-icons/Ionicons';
import {COLORS, type ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decoration: the control round it carries the label. */
export function Icon({name, size = 24, color = 'text'}: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
