import {useNavigation} from '@react-navigation/native';
import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {useManageSubscription, useRestorePurchases} from '@skyperch/app/accounts/useBilling';
import {AccountSection} from '@skyperch/app/components/account/AccountSection';
import {Button} from '@skyperch/app/components/content/Button';
import {ListRow} from '@skyperch/app/components/content/ListRow';
import {Column, Icon, Row, Rule} from '@skyperch/app/components/core';
import {SmallText, TitleText} from '@skyperch/app/components/text';
import {describeSubscription} from '@skyperch/app/content/account';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {TRIAL_DAYS} from '@skyperch/domain/accounts/entitlement';
import type {ReactNode} from 'react';

export function SubscriptionSection(): ReactNode {
  const navigation = useNavigation();
  const {billing} = useRuntime().account;
  const status = useAccountStatus();
  const {restorePurchases, isRestoring} = useRestorePurchases();
  const manageSubscription = useManageSubscription();
  const openPaywall = (): void => navigation.navigate('paywall');
  const isPro = status.tier === 'pro';
  const upgradeLabel = status.entitlement?.trialAvailable === false ? 'Get Skyperch Pro' : `Try Pro free for ${TRIAL_DAYS} days`;

  return (
    <AccountSection title="Subscription">
      <Column gap={4} p={16}>
        <Row gap={8}>
          <TitleText flexShrink={1}>{isPro ? 'Skyperch Pro' : 'Skyperch Free'}</TitleText>
          {isPro && <Icon name="checkmark-circle" size={20} color="success" />}
        </Row>
        <SmallText color="text.secondary">{describeSubscription(status)}</SmallText>
        {!isPro && <Button label={billing ? upgradeLabel : 'See what Pro adds'} mt={8} onPress={openPaywall} />}
      </Column>
      <Rule />
      {isPro && <ListRow title="Manage subscription" onPress={manageSubscription} />}
      <ListRow title="Restore purchases" borderBottomWidth={0} disabled={isRestoring} onPress={restorePurchases} />
    </AccountSection>
  );
}
