import {DarkTheme, type Theme} from '@react-navigation/native';
import {COLORS} from '@skyperch/app/theme/colors';
import {FONTS, TEXT_STEPS} from '@skyperch/app/theme/typography';

// Each weight of Lato is its own family, so a bold weight on top would be synthesized.
const font = (fontFamily: string): Theme['fonts']['regular'] => ({fontFamily, fontWeight: 'normal'});

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {primary: COLORS.accent, background: COLORS.page, card: COLORS.surface, text: COLORS.text, border: COLORS.rule, notification: COLORS['error.fill']},
  fonts: {regular: font(FONTS.regular), medium: font(FONTS.bold), bold: font(FONTS.heavy), heavy: font(FONTS.heavy)},
};

export const HEADER_OPTIONS = {
  headerTitleAlign: 'center',
  headerTintColor: COLORS.accent,
  headerTitleStyle: {...font(FONTS.heavy), fontSize: TEXT_STEPS.title.fontSize, color: COLORS.text},
} as const;
