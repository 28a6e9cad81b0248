import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Icon, Row, Tappable, type BoxProps, type IconName} from '@skyperch/app/components/core';
import {HeavySmallText, SmallText} from '@skyperch/app/components/text';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {useState, type ReactNode} from 'react';

interface MapNoticeProps extends BoxProps {
  icon: IconName;
  message: string;
  action?: string;
  onAction?: () => void;
  /** Once closed, it stays away until its message changes. */
  closable?: boolean;
}

export function MapNotice({icon, message, action, onAction, closable = false, ...props}: MapNoticeProps): ReactNode {
  const [closedMessage, setClosedMessage] = useState<string>();
  const close = (): void => setClosedMessage(message);
  if (message === closedMessage) return null;
  return (
    <Row role="status" minHeight={TOUCH_TARGET} pl={12} radius="dialog" {...FLOATING_SURFACE} {...props}>
      <Icon name={icon} size={18} color="warning" />
      <SmallText flex={1} p={8}>
        {message}
      </SmallText>
      {action !== undefined && (
        <Tappable onPress={onAction} px={12} radius="dialog">
          <HeavySmallText color="accent">{action}</HeavySmallText>
        </Tappable>
      )}
      {closable && <IconButton icon="close" size={18} color="text.secondary" label="Dismiss" onPress={close} />}
    </Row>
  );
}
