import {Icon, Spinner, Tappable, type IconName, type TappableProps} from '@skyperch/app/components/core';
import {HeavyBodyText} from '@skyperch/app/components/text';
import {type ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

type ButtonKind = 'primary' | 'outline' | 'quiet' | 'destructive';

const LOOKS: Record<ButtonKind, Record<'bg' | 'pressedBg' | 'borderColor' | 'ink', ColorToken>> = {
  primary: {bg: 'accent.fill', pressedBg: 'accent.pressed', borderColor: 'accent.fill', ink: 'text.onFill'},
  outline: {bg: 'clear', pressedBg: 'accent.tint', borderColor: 'accent', ink: 'accent'},
  quiet: {bg: 'clear', pressedBg: 'surface.pressed', borderColor: 'border', ink: 'text'},
  destructive: {bg: 'error.fill', pressedBg: 'error.pressed', borderColor: 'error.fill', ink: 'text.onFill'},
};

interface ButtonProps extends TappableProps {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
}

export function Button({label, kind = 'outline', icon, busy = false, disabled, ...props}: ButtonProps): ReactNode {
  const {ink, ...look} = LOOKS[kind];
  return (
    <Tappable flexDirection="row" alignItems="center" gap={8} px={16} py={10} radius="button" borderWidth={2} aria-busy={busy} disabled={disabled || busy} {...look} {...props}>
      {busy ? <Spinner color={ink} /> : icon && <Icon name={icon} size={20} color={ink} />}
      <HeavyBodyText color={ink} align="center" flexShrink={1}>
        {label}
      </HeavyBodyText>
    </Tappable>
  );
}
