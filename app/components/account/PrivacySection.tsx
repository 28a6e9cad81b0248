import {AccountSection} from '@skyperch/app/components/account/AccountSection';
import {Icon, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import {PRIVACY_NOTES} from '@skyperch/app/content/account';
import type {ReactNode} from 'react';

export function PrivacySection(): ReactNode {
  return (
    <AccountSection title="Privacy" gap={8} p={16}>
      {PRIVACY_NOTES.map(note => (
        <Row key={note} alignItems="flex-start" gap={12}>
          <Icon name="shield-checkmark-outline" size={20} color="accent" />
          <SmallText color="text.secondary" flex={1}>
            {note}
          </SmallText>
        </Row>
      ))}
    </AccountSection>
  );
}
