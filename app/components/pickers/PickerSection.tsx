import {Column} from '@skyperch/app/components/core';
import {CapitalsText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export function PickerSection({title, children}: {title: string; children: ReactNode}): ReactNode {
  return (
    <Column>
      <CapitalsText role="heading" aria-level={2} color="text.faint" px={16} pt={20} pb={8}>
        {title}
      </CapitalsText>
      {children}
    </Column>
  );
}
