import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import type {ReactNode} from 'react';

export function SignInScreen(): ReactNode {
  return <ScrollingPage />;
}
