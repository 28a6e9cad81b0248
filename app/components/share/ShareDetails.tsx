import {Column} from '@skyperch/app/components/core';
import {HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import type {ShareFormat} from '@skyperch/app/field/pageRequests';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {formatUtc} from '@skyperch/app/utils/formatTime';
import {useLoops, useShownFrame} from '@skyperch/app/viewer/loopContext';
import type {ReactNode} from 'react';

function FrameDetails(): ReactNode {
  const frame = useShownFrame();
  return (
    <>
      <SmallText color="text.secondary">The frame on screen</SmallText>
      {frame && <SmallText color="text.secondary">{formatUtc(frame.scanTime)}</SmallText>}
    </>
  );
}

function LoopDetails(): ReactNode {
  const [{frames}] = useLoops();
  const [fps] = useSetting('fps');
  return (
    <>
      <SmallText color="text.secondary">
        {frames.length} {frames.length === 1 ? 'frame' : 'frames'} at {fps} fps
      </SmallText>
      <SmallText color="text.secondary">
        {formatUtc(frames[0].scanTime)} to {formatUtc(frames[frames.length - 1].scanTime)}
      </SmallText>
    </>
  );
}

export function ShareDetails({title, format}: {title: string; format: ShareFormat}): ReactNode {
  return (
    <Column>
      <HeavyBodyText>{title}</HeavyBodyText>
      {format === 'still' ? <FrameDetails /> : <LoopDetails />}
    </Column>
  );
}
