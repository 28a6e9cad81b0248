import {Icon, Row, type BoxProps} from '@skyperch/app/components/core';
import {HeavySmallText, SmallText} from '@skyperch/app/components/text';
import {useNow} from '@skyperch/app/hooks/useNow';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {formatAge, formatLocal, formatUtc} from '@skyperch/app/utils/formatTime';
import {useLoops, useShownFrame} from '@skyperch/app/viewer/loopContext';
import type {PaneLoop} from '@skyperch/app/viewer/usePaneLoop';
import {useViewerSession} from '@skyperch/app/viewer/useViewer';
import {HOUR, MINUTE, SECOND} from '@skyperch/domain/time';
import type {ReactNode} from 'react';

const DELIVERY_TIME = 2 * MINUTE;
const NEEDS_WEEKDAY_AFTER = 12 * HOUR;

/** The next scan starts one cadence after the newest, and takes up to another to make. */
function isOverdue({frames, list}: PaneLoop, now: number): boolean {
  const newest = frames.at(-1);
  return newest !== undefined && list !== undefined && now - Date.parse(newest.scanTime) > 2 * list.cadenceSeconds * SECOND + DELIVERY_TIME;
}

function ShownTime(): ReactNode {
  const [loop] = useLoops();
  const scanTime = useShownFrame()?.scanTime;
  const now = useNow();
  const overdue = useViewerSession('archivePage') === null && isOverdue(loop, now);
  if (!scanTime) return <SmallText color="text.secondary">No scan on screen yet</SmallText>;

  const needsWeekday = now - Date.parse(loop.frames[0].scanTime) > NEEDS_WEEKDAY_AFTER;
  return (
    <>
      <SmallText testID="frame-time" color="text.secondary" numberOfLines={1} adjustsFontSizeToFit flex={1}>
        <HeavySmallText>{formatUtc(scanTime, needsWeekday ? 'EEE HH:mm' : undefined)}</HeavySmallText> · {formatLocal(scanTime)} ·{' '}
        <SmallText color={overdue ? 'warning' : 'text.secondary'}>{formatAge(scanTime, now)}</SmallText>
      </SmallText>
      {overdue && (
        <Row accessible role="img" aria-label="The next scan is overdue">
          <Icon name="time-outline" size={16} color="warning" />
        </Row>
      )}
    </>
  );
}

export function TimeLine(props: BoxProps): ReactNode {
  return (
    <Row minHeight={28} pl={16} pr={12} radius="pill" {...FLOATING_SURFACE} {...props}>
      <ShownTime />
    </Row>
  );
}
