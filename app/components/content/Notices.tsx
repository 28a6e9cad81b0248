import {Icon, Row, type IconName} from '@skyperch/app/components/core';
import {BoldSmallText} from '@skyperch/app/components/text';
import {SECOND} from '@skyperch/domain/time';
import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';

type NoticeKind = 'success' | 'info' | 'warning' | 'error';

const ICONS: Record<NoticeKind, IconName> = {success: 'checkmark-circle-outline', info: 'information-circle-outline', warning: 'warning-outline', error: 'alert-circle-outline'};

// Clear of the tab bar and the loop controls.
const BOTTOM_OFFSET = 132;

export function notify(kind: NoticeKind, message: string): void {
  Toast.show({type: kind, text1: message, visibilityTime: (kind === 'success' ? 2.5 : 5) * SECOND});
}

function renderNotice({type, text1, isVisible}: ToastConfigParams<unknown>): ReactNode {
  const kind = type as NoticeKind;
  const color = kind === 'info' ? 'accent' : kind;
  if (!isVisible) return null;
  return (
    <Row role="alert" maxWidth={480} mx={24} p={12} gap={12} radius="toast" bg="surface.raised" borderWidth={1} borderLeftWidth={8} borderColor={color}>
      <Icon name={ICONS[kind]} color={color} />
      <BoldSmallText flexShrink={1}>{text1}</BoldSmallText>
    </Row>
  );
}

const CONFIG: ToastConfig = Object.fromEntries(Object.keys(ICONS).map(kind => [kind, renderNotice]));

export function Notices(): ReactNode {
  return <Toast config={CONFIG} position="bottom" bottomOffset={BOTTOM_OFFSET + useSafeAreaInsets().bottom} />;
}
