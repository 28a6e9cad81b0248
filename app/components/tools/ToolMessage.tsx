import {Icon, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export function ToolMessage({message}: {message: string}): ReactNode {
  return (
    <Row role="status" gap={8} p={12} my={4} radius="card" bg="warning.tint">
      <Icon name="alert-circle-outline" size={20} color="warning" />
      <SmallText flex={1}>{message}</SmallText>
    </Row>
  );
}

export function NoImageryMessage(): ReactNode {
  return <ToolMessage message="There is no imagery on screen yet. The result will show when the loop loads." />;
}
