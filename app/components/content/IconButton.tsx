import {Icon, Tappable, type IconName, type TappableProps} from '@skyperch/app/components/core';
import type {ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

export interface IconButtonProps extends TappableProps {
  /** Omit it when the children supply the graphic. */
  icon?: IconName;
  label: string;
  color?: ColorToken;
  size?: number;
}

/** Children lie over the icon, as a badge does. */
export function IconButton({icon, label, color, size, children, ...props}: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} alignItems="center" radius="pill" {...props}>
      {icon && <Icon name={icon} color={color} size={size} />}
      {children}
    </Tappable>
  );
}
