import Slider from '@react-native-community/slider';
import {Box, Row} from '@skyperch/app/components/core';
import {BoldSmallText, SmallText} from '@skyperch/app/components/text';
import {COLORS} from '@skyperch/app/theme/colors';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {clamp} from '@skyperch/domain/numbers';
import type {KeyboardEvent, ReactNode} from 'react';

const KEY_STEPS: Partial<Record<string, number>> = {ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity};

interface LabeledSliderProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function LabeledSlider({label, valueText, value, min, max, step, onChange}: LabeledSliderProps): ReactNode {
  // In a browser the library's slider takes no keys and states no value.
  const browserProps = {
    tabIndex: 0 as const,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': valueText,
    onKeyDown: (event: KeyboardEvent): void => {
      const steps = KEY_STEPS[event.key];
      if (steps === undefined) return;
      event.preventDefault();
      event.stopPropagation();
      onChange(clamp(value + steps * step, min, max));
    },
  };
  return (
    <Row gap={12}>
      <SmallText color="text.secondary">{label}</SmallText>
      <Box flex={1}>
        <Slider
          {...browserProps}
          // The native slider ignores aria-* props.
          accessibilityLabel={label}
          accessibilityValue={{text: valueText}}
          style={{height: TOUCH_TARGET}}
          value={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          onValueChange={onChange}
          minimumTrackTintColor={COLORS.accent}
          maximumTrackTintColor={COLORS.border}
          thumbTintColor={COLORS.text}
        />
      </Box>
      <BoldSmallText minWidth={44} align="right">
        {valueText}
      </BoldSmallText>
    </Row>
  );
}
