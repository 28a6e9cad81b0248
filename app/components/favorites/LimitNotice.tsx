import {useNavigation} from '@react-navigation/native';
import {useTier} from '@skyperch/app/accounts/useTier';
import {Button} from '@skyperch/app/components/content/Button';
import {Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export function LimitNotice({message}: {message: string}): ReactNode {
  const navigation = useNavigation();
  const isFree = useTier() === 'free';
  const openPaywall = (): void => navigation.navigate('paywall');
  return (
    <Row gap={12} p={12} radius="card" bg="warning.tint">
      <SmallText flex={1}>{message}</SmallText>
      {isFree && <Button label="Get Pro" kind="quiet" onPress={openPaywall} />}
    </Row>
  );
}
