import {Icon, Row, type IconName} from '@skyperch/app/components/core';
import {BoldSmallText} from '@skyperch/app/components/text';
import {SECOND} from '@skyperch/domain/time';
import type {ReactNode} from 'react';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';

type NoticeKind = 'success' | 'info' | 'warning' | 'error';

const ICONS: Record<NoticeKind, IconName> = {success: 'checkmark-circle-outline', info: 'information-circle-outline', warning: 'warning-outline', error: 'alert-circle-outline'};

// Clear of the tab bar, the loop controls and the row of buttons above them.
const BOTTOM_OFFSET = 160;
const TOP_OFFSET = 8;

export function notify(kind: NoticeKind, message: string): void {
  // The library lifts a toast above the keyboard on iOS only.
  const position = Keyboard.isVisible() ? 'top' : 'bottom';
  Toast.show({type: kind, text1: message, position, visibilityTime: (kind === 'success' ? 2.5 : 5) * SECOND});
  // VoiceOver and TalkBack do not announce the `alert` role by themselves.
  AccessibilityInfo.announceForAccessibility(message);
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
  const {top, bottom} = useSafeAreaInsets();
  return <Toast config={CONFIG} position="bottom" topOffset={TOP_OFFSET + top} bottomOffset={BOTTOM_OFFSET + bottom} />;
}
