import {Icon, Row} from '@skyperch/app/components/core';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export function ProLock(): ReactNode {
  return (
    <Row accessible role="img" aria-label="Locked, needs Pro" gap={4} px={8} py={4} radius="pill" bg="warning.tint">
      <Icon name="lock-closed" size={12} color="warning" />
      <HeavyCaptionText color="warning">Pro</HeavyCaptionText>
    </Row>
  );
}
