import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {useManageSubscription, useRestorePurchases} from '@skyperch/app/accounts/useBilling';
import {Button} from '@skyperch/app/components/content/Button';
import {Column, Tappable} from '@skyperch/app/components/core';
import {PurchaseForm} from '@skyperch/app/components/paywall/PurchaseForm';
import {PurchasesUnavailable} from '@skyperch/app/components/paywall/PurchasesUnavailable';
import {HeavyBodyText, HeavySmallText, SmallText} from '@skyperch/app/components/text';
import {describeSubscription} from '@skyperch/app/content/account';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {ReactNode} from 'react';

export function PurchasePanel(): ReactNode {
  const {billing} = useRuntime().account;
  const status = useAccountStatus();
  const {restorePurchases, isRestoring} = useRestorePurchases();
  const manageSubscription = useManageSubscription();

  if (status.tier === 'pro') {
    return (
      <Column gap={4} pb={12}>
        <HeavyBodyText align="center">You have Skyperch Pro</HeavyBodyText>
        <SmallText color="text.secondary" align="center">
          {describeSubscription(status)}
        </SmallText>
        <Button label="Manage subscription" mt={8} onPress={manageSubscription} />
      </Column>
    );
  }
  return (
    <Column>
      {billing ? <PurchaseForm billing={billing} /> : <PurchasesUnavailable />}
      <Tappable alignSelf="center" px={16} radius="button" disabled={isRestoring} onPress={restorePurchases}>
        <HeavySmallText color="accent">Restore purchases</HeavySmallText>
      </Tappable>
    </Column>
  );
}
