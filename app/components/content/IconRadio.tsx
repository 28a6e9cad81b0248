import {IconButton} from '@skyperch/app/components/content/IconButton';
import type {IconName, TappableProps} from '@skyperch/app/components/core';
import type {ReactNode} from 'react';

const CHECKED_COLORS: TappableProps = {bg: 'accent.fill', pressedBg: 'accent.pressed'};

interface IconRadioProps {
  icon: IconName;
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function IconRadio({isChecked, ...props}: IconRadioProps): ReactNode {
  return <IconButton role="radio" aria-checked={isChecked} size={22} {...props} {...(isChecked && CHECKED_COLORS)} />;
}
