import {useNavigation} from '@react-navigation/native';
import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {SyncStatusLine} from '@skyperch/app/components/account/SyncStatusLine';
import {Button} from '@skyperch/app/components/content/Button';
import {Centered, Column, Icon, Row} from '@skyperch/app/components/core';
import {HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import {CARD_SURFACE} from '@skyperch/app/theme/surfaces';
import type {ReactNode} from 'react';

const AVATAR_SIZE = 48;

export function ProfileCard(): ReactNode {
  const navigation = useNavigation();
  const {user} = useAccountStatus();
  const openSignIn = (): void => navigation.navigate('signIn');
  return (
    <Column gap={16} p={16} {...CARD_SURFACE}>
      <Row gap={12}>
        <Centered width={AVATAR_SIZE} height={AVATAR_SIZE} radius="pill" bg="accent.tint">
          <Icon name="person-outline" color="accent" />
        </Centered>
        <Column flex={1}>
          <HeavyBodyText>{user?.email ?? 'You’re not signed in'}</HeavyBodyText>
          {user ? <SyncStatusLine /> : <SmallText color="text.secondary">A free account syncs your favorites and regions across devices.</SmallText>}
        </Column>
      </Row>
      {!user && <Button label="Sign in or sign up" kind="primary" onPress={openSignIn} />}
    </Column>
  );
}
