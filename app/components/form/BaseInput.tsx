import {COLORS} from '@skyperch/app/theme/colors';
import {FONTS, MAX_FONT_SCALE, TEXT_STEPS} from '@skyperch/app/theme/typography';
import type {ReactNode, Ref} from 'react';
import {TextInput, type TextInputProps, type TextStyle} from 'react-native';

const BASE_STYLE: TextStyle = {color: COLORS.text, fontFamily: FONTS.regular, fontSize: TEXT_STEPS.body.fontSize, outlineStyle: 'solid', outlineWidth: 0};

/** A themed TextInput without the browser's focus outline. The caller must show focus with a border. */
export function BaseInput({style, ...props}: TextInputProps & {ref?: Ref<TextInput>}): ReactNode {
  return (
    <TextInput
      keyboardAppearance="dark"
      placeholderTextColor={COLORS['text.faint']}
      cursorColor={COLORS.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[BASE_STYLE, style]}
      {...props}
    />
  );
}
