import {IconButton, type IconButtonProps} from '@skyperch/app/components/content/IconButton';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import type {ReactNode} from 'react';

export function RailButton(props: IconButtonProps): ReactNode {
  return <IconButton size={22} {...FLOATING_SURFACE} {...props} />;
}
