import {splitLayoutProps, type LayoutProps} from '@skyperch/app/components/core/layoutProps';
import {COLORS, type ColorToken} from '@skyperch/app/theme/colors';
import {FONTS, MAX_FONT_SCALE, TEXT_STEPS} from '@skyperch/app/theme/typography';
import type {ComponentType, ReactNode} from 'react';
import {Text, type TextProps, type TextStyle} from 'react-native';

type ScaleTextProps = LayoutProps & TextProps & {color?: ColorToken; align?: TextStyle['textAlign']};

function textStep(step: keyof typeof TEXT_STEPS, weight: keyof typeof FONTS): ComponentType<ScaleTextProps> {
  const base: TextStyle = {...TEXT_STEPS[step], fontFamily: FONTS[weight], fontVariant: ['tabular-nums']};
  return function ScaleText({color = 'text', align, style, ...props}: ScaleTextProps): ReactNode {
    const [layout, textProps] = splitLayoutProps(props);
    return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...textProps} style={[base, {color: COLORS[color], textAlign: align}, style, layout as TextStyle]} />;
  };
}

export const DisplayText = textStep('display', 'heavy');
export const ReadoutText = textStep('readout', 'heavy');
export const TitleText = textStep('title', 'heavy');
export const BodyText = textStep('body', 'regular');
export const BoldBodyText = textStep('body', 'bold');
export const HeavyBodyText = textStep('body', 'heavy');
export const SmallText = textStep('small', 'regular');
export const BoldSmallText = textStep('small', 'bold');
export const HeavySmallText = textStep('small', 'heavy');
export const CapitalsText = textStep('capitals', 'bold');
export const CaptionText = textStep('caption', 'regular');
export const HeavyCaptionText = textStep('caption', 'heavy');
