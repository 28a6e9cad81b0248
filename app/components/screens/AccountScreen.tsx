import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {AccountSection} from '@skyperch/app/components/account/AccountSection';
import {CreditsSection} from '@skyperch/app/components/account/CreditsSection';
import {PrivacySection} from '@skyperch/app/components/account/PrivacySection';
import {ProfileCard} from '@skyperch/app/components/account/ProfileCard';
import {SessionSection} from '@skyperch/app/components/account/SessionSection';
import {SubscriptionSection} from '@skyperch/app/components/account/SubscriptionSection';
import {UnitsSection} from '@skyperch/app/components/account/UnitsSection';
import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {StorageSettings} from '@skyperch/app/components/viewer/StorageSettings';
import type {ReactNode} from 'react';

export function AccountScreen(): ReactNode {
  const {user} = useAccountStatus();
  return (
    <ScrollingPage gap={20} p={16}>
      <ProfileCard />
      <SubscriptionSection />
      <UnitsSection />
      <AccountSection title="Data and storage">
        <StorageSettings />
      </AccountSection>
      <PrivacySection />
      <CreditsSection />
      {user && <SessionSection user={user} />}
    </ScrollingPage>
  );
}
