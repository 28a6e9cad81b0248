import {COLORS, type ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';
import {ActivityIndicator, View} from 'react-native';

interface SpinnerProps {
  /** Omit it when adjacent text says what is loading. The spinner is then hidden from screen readers. */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({label, size, color = 'accent'}: SpinnerProps): ReactNode {
  // The native indicator ignores aria-* props, so a View carries them.
  return (
    <View accessible={label !== undefined} role="progressbar" aria-label={label} aria-hidden={label === undefined}>
      <ActivityIndicator size={size} color={COLORS[color]} aria-hidden />
    </View>
  );
}
