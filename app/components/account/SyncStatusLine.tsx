import {Icon, type IconName, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import {type SyncStatus, useSyncOnFocus} from '@skyperch/app/sync/useSync';
import type {ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

const STATUS_DISPLAY: Record<SyncStatus, {icon: IconName; color: ColorToken; label: string}> = {
  syncing: {icon: 'sync-outline', color: 'text.secondary', label: 'Syncing…'},
  synced: {icon: 'cloud-done-outline', color: 'text.secondary', label: 'Synced'},
  retrying: {icon: 'cloud-offline-outline', color: 'warning', label: 'Will sync when online'},
};

export function SyncStatusLine(): ReactNode {
  const {icon, color, label} = STATUS_DISPLAY[useSyncOnFocus()];
  return (
    <Row gap={6}>
      <Icon name={icon} size={16} color={color} />
      <SmallText color={color} flexShrink={1}>
        {label}
      </SmallText>
    </Row>
  );
}
