import {Icon, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import {useEffect, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';

export function FormError({message}: {message: string | undefined}): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row role="alert" alignItems="flex-start" gap={6}>
      <Icon name="alert-circle-outline" size={20} color="error" />
      <SmallText color="error" flex={1}>
        {message}
      </SmallText>
    </Row>
  );
}
