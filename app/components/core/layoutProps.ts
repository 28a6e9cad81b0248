import {COLORS, type ColorToken} from '@skyperch/app/theme/colors';
import {RADII, type RadiusToken} from '@skyperch/app/theme/shapes';
import type {ViewStyle} from 'react-native';

// prettier-ignore
const STYLE_NAMES = [
  'flex', 'flexBasis', 'flexDirection', 'flexGrow', 'flexShrink', 'flexWrap', 'alignItems', 'alignSelf', 'justifyContent', 'gap',
  'width', 'minWidth', 'maxWidth', 'height', 'minHeight', 'maxHeight', 'aspectRatio',
  'position', 'inset', 'top', 'right', 'bottom', 'left', 'zIndex', 'overflow', 'opacity',
  'borderWidth', 'borderTopWidth', 'borderBottomWidth', 'borderLeftWidth',
] as const;

// prettier-ignore
const SHORT_NAMES = {
  p: 'padding', px: 'paddingHorizontal', py: 'paddingVertical', pt: 'paddingTop', pr: 'paddingRight', pb: 'paddingBottom', pl: 'paddingLeft',
  m: 'margin', mx: 'marginHorizontal', my: 'marginVertical', mt: 'marginTop', mr: 'marginRight', mb: 'marginBottom', ml: 'marginLeft',
} as const;

interface TokenProps {
  bg?: ColorToken;
  borderColor?: ColorToken;
  radius?: RadiusToken;
}

export type LayoutProps = TokenProps & Pick<ViewStyle, (typeof STYLE_NAMES)[number]> & {[Name in keyof typeof SHORT_NAMES]?: ViewStyle['margin']};

const STYLE_NAME_OF_PROP = new Map<string, string>([...STYLE_NAMES.map(name => [name, name] as const), ...Object.entries(SHORT_NAMES)]);

/** Turns the layout props into a style, and returns the other props as they came. */
export function splitLayoutProps<Props extends LayoutProps>({bg, borderColor, radius, ...props}: Props): [ViewStyle, Omit<Props, keyof LayoutProps>] {
  const style: Record<string, unknown> = {};
  const others: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(props)) {
    const styleName = STYLE_NAME_OF_PROP.get(name);
    if (!styleName) others[name] = value;
    else if (value !== undefined) style[styleName] = value;
  }
  if (bg) style.backgroundColor = COLORS[bg];
  if (borderColor) style.borderColor = COLORS[borderColor];
  if (radius) style.borderRadius = RADII[radius];
  return [style, others as Omit<Props, keyof LayoutProps>];
}
