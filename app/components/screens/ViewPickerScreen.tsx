import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import type {ReactNode} from 'react';

export function ViewPickerScreen(): ReactNode {
  return <ScrollingPage />;
}
