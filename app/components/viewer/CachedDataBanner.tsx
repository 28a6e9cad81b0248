import {Icon, Row} from '@skyperch/app/components/core';
import {BoldSmallText} from '@skyperch/app/components/text';
import {formatLocal} from '@skyperch/app/utils/formatTime';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import type {ReactNode} from 'react';

export function CachedDataBanner(): ReactNode {
  const [{cachedAt, isOffline}] = useLoops();
  if (cachedAt === undefined) return null;
  return (
    <Row role="alert" maxWidth={400} gap={8} px={16} py={4} radius="pill" bg="warning.tint">
      <Icon name={isOffline ? 'cloud-offline-outline' : 'warning-outline'} size={16} color="warning" />
      <BoldSmallText color="warning" flexShrink={1}>
        {isOffline ? 'Offline' : 'Can’t refresh'} — showing cached data from {formatLocal(cachedAt, 'HH:mm')}
      </BoldSmallText>
    </Row>
  );
}
