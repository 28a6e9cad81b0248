import {Icon, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export function FormError({message}: {message: string | undefined}): ReactNode {
  if (!message) return null;
  return (
    <Row role="alert" aria-live="assertive" alignItems="flex-start" gap={6}>
      <Icon name="alert-circle-outline" size={20} color="error" />
      <SmallText color="error" flex={1}>
        {message}
      </SmallText>
    </Row>
  );
}
