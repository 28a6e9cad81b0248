import {Column} from '@skyperch/app/components/core';
import {BaseInput} from '@skyperch/app/components/form/BaseInput';
import {FormError} from '@skyperch/app/components/form/FormError';
import {HeavySmallText} from '@skyperch/app/components/text';
import {COLORS} from '@skyperch/app/theme/colors';
import {RADII} from '@skyperch/app/theme/shapes';
import {type ReactNode, useState} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {type TextInputProps, type TextStyle} from 'react-native';

const INPUT_STYLE: TextStyle = {minHeight: 48, paddingHorizontal: 12, borderWidth: 2, borderRadius: RADII.input};

interface FormInputProps<Values extends FieldValues> extends TextInputProps {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

/** A react-hook-form text input with its label and validation error. */
export function FormInput<Values extends FieldValues>({control, name, label, style, onChangeText, ...inputProps}: FormInputProps<Values>): ReactNode {
  const {field, fieldState} = useController({control, name});
  const [isFocused, setIsFocused] = useState(false);
  const handleFocus = (): void => setIsFocused(true);

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
  }

  const colors = fieldState.error
    ? {borderColor: COLORS.error, backgroundColor: COLORS['error.tint']}
    : {borderColor: isFocused ? COLORS.accent : COLORS.border, backgroundColor: COLORS.page};

  return (
    <Column gap={4}>
      <HeavySmallText>{label}</HeavySmallText>
      <BaseInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={[INPUT_STYLE, colors, style]}
        {...inputProps}
      />
      <FormError message={fieldState.error?.message} />
    </Column>
  );
}
