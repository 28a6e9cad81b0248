import {type BoxProps, Column} from '@skyperch/app/components/core';
import {CapitalsText} from '@skyperch/app/components/text';
import {CARD_SURFACE} from '@skyperch/app/theme/surfaces';
import type {ReactNode} from 'react';

export function AccountSection({title, ...props}: BoxProps & {title: string}): ReactNode {
  return (
    <Column gap={8}>
      <CapitalsText role="heading" aria-level={2} color="text.faint" px={16}>
        {title}
      </CapitalsText>
      <Column {...CARD_SURFACE} overflow="hidden" {...props} />
    </Column>
  );
}
