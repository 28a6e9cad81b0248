import {IconButton, type IconButtonProps} from '@skyperch/app/components/content/IconButton';
import type {ReactNode} from 'react';

export function RailButton(props: IconButtonProps): ReactNode {
  return <IconButton size={22} bg="page.floating" borderWidth={1} borderColor="rule" {...props} />;
}
