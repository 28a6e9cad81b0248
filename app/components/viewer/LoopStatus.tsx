import {Button} from '@skyperch/app/components/content/Button';
import {StatusArt, type StatusArtName} from '@skyperch/app/components/content/StatusArt';
import {Centered, Row, Spinner} from '@skyperch/app/components/core';
import {BoldSmallText, HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import type {PaneLoop} from '@skyperch/app/viewer/usePaneLoop';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

const MIN_HEIGHT_FOR_ART = 340;
const MIN_HEIGHT_FOR_CARD = 230;

interface Trouble {
  art: StatusArtName;
  headline: string;
  message: string;
}

function findTrouble({frames, list, error, isOffline}: PaneLoop, allFailed: boolean): Trouble | undefined {
  if (frames.length > 0 && !allFailed) return undefined;
  if (isOffline) return {art: 'offline', headline: 'You’re offline', message: 'This picture isn’t saved on this device. It will load when the signal is back.'};
  if (error || frames.length > 0) return {art: 'failed', headline: 'The imagery didn’t load', message: error?.message ?? 'The scans are listed, but their pictures didn’t arrive.'};
  return list && {art: 'search', headline: 'No scans here', message: 'There are none of this product for this view and time. Try another product or view.'};
}

/** Stands in for a pane's picture while there is none. */
export function LoopStatus({pane, paneHeight}: {pane: number; paneHeight: number}): ReactNode {
  const {map} = useViewer();
  const loop = useLoops()[pane];
  const hasPicture = useStore(map.status, ({loadStates, paneTimes}) =>
    loop.frames.some(({scanTime}) => loadStates[scanTime] === 'loaded' || (paneTimes.length > 1 && scanTime === paneTimes[pane])),
  );
  const allFailed = useStore(map.status, ({loadStates}) => loop.frames.every(({scanTime}) => loadStates[scanTime] === 'failed'));
  const retrying = useMutation({mutationFn: () => loop.retry()});
  const retry = (): void => retrying.mutate();
  if (hasPicture) return null;

  const trouble = findTrouble(loop, allFailed);
  if (!trouble) {
    return (
      <Row role="status" pointerEvents="none" gap={8} px={16} py={10} radius="pill" bg="page.floating">
        <Spinner />
        <BoldSmallText>Loading imagery</BoldSmallText>
      </Row>
    );
  }
  const retryButton = trouble.art === 'failed' && <Button label="Retry" busy={retrying.isPending} onPress={retry} />;
  if (paneHeight < MIN_HEIGHT_FOR_CARD) {
    return (
      <Row role="status" maxWidth={400} gap={8} px={12} py={8} radius="dialog" bg="surface" borderWidth={1} borderColor="rule">
        <SmallText flexShrink={1}>{trouble.message}</SmallText>
        {retryButton}
      </Row>
    );
  }
  return (
    <Centered role="status" maxWidth={300} gap={8} p={16} radius="dialog" bg="surface" borderWidth={1} borderColor="rule">
      {paneHeight >= MIN_HEIGHT_FOR_ART && <StatusArt name={trouble.art} height={72} />}
      <HeavyBodyText role="heading">{trouble.headline}</HeavyBodyText>
      <SmallText color="text.secondary" align="center">
        {trouble.message}
      </SmallText>
      {retryButton}
    </Centered>
  );
}
