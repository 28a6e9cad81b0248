import {Column} from '@skyperch/app/components/core';
import {HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export function PurchasesUnavailable(): ReactNode {
  return (
    <Column gap={4}>
      <HeavyBodyText align="center">Purchases are unavailable here</HeavyBodyText>
      <SmallText color="text.secondary" align="center">
        This version of Skyperch has no store. If you subscribed elsewhere, Pro works here with the same account.
      </SmallText>
    </Column>
  );
}
