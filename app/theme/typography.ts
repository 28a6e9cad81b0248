import {Lato_400Regular} from '@expo-google-fonts/lato/400Regular';
import {Lato_700Bold} from '@expo-google-fonts/lato/700Bold';
import {Lato_900Black} from '@expo-google-fonts/lato/900Black';

export const FONT_FILES = {Lato_400Regular, Lato_700Bold, Lato_900Black};

export const FONTS = {regular: 'Lato_400Regular', bold: 'Lato_700Bold', heavy: 'Lato_900Black'} as const satisfies Record<string, keyof typeof FONT_FILES>;

/** Above this system font scale, the floating controls would cover the whole map. */
export const MAX_FONT_SCALE = 1.6;

/** For labels at fixed positions, such as the ticks of a color scale, which would overlap. */
export const MAX_TICK_FONT_SCALE = 1.2;

export const TEXT_STEPS = {
  display: {fontSize: 32, lineHeight: 36, letterSpacing: 0.4},
  readout: {fontSize: 28, lineHeight: 34, letterSpacing: 0.38},
  title: {fontSize: 20, lineHeight: 24, letterSpacing: -0.2},
  body: {fontSize: 16, lineHeight: 22},
  small: {fontSize: 14, lineHeight: 21},
  capitals: {fontSize: 13, lineHeight: 18, letterSpacing: 0.6, textTransform: 'uppercase'},
  caption: {fontSize: 12, lineHeight: 16},
} as const;
