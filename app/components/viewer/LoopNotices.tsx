import {useNavigation} from '@react-navigation/native';
import {DaylightNotice} from '@skyperch/app/components/legend/DaylightNotice';
import {MapNotice} from '@skyperch/app/components/viewer/MapNotice';
import {formatUtc} from '@skyperch/app/utils/formatTime';
import {pageBefore} from '@skyperch/app/viewer/archivePages';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useActivePane, useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

const MESO_NAMES = {M1: 'Meso 1', M2: 'Meso 2'};

function ProNotice({message, closable}: {message: string; closable?: boolean}): ReactNode {
  const navigation = useNavigation();
  const openPaywall = (): void => navigation.navigate('paywall');
  return <MapNotice icon="lock-closed" message={message} action="See Pro" onAction={openPaywall} closable={closable} />;
}

function ArchiveEdgeNotice(): ReactNode {
  const [{frames, list}] = useLoops();
  const {tier} = useAllowedChoices();
  const playing = useViewerSession('playing');
  const oldest = frames.at(0)?.scanTime;
  const restsOnOldest = useStore(useViewer().map.status, status => !playing && status.scanTime === oldest);
  if (!restsOnOldest || !oldest || !list || pageBefore(oldest, list)) return null;

  const {free, pro} = TIER_LIMITS;
  if (tier === 'pro') return <MapNotice icon="time-outline" message={`The archive ends here, ${pro.archiveHours} hours back.`} />;
  return <ProNotice message={`The free archive ends ${free.archiveHours} hours back. Pro reaches ${pro.archiveHours}.`} />;
}

function LockedPanesNotice(): ReactNode {
  const {tier} = useAllowedChoices();
  const paneLayout = useStore(useViewer().choices, choices => choices.paneLayout);
  return tier !== 'pro' && paneLayout > 1 && <ProNotice message="Multiple panes need Pro, so this is the first one." closable />;
}

function RapidScanOffer(): ReactNode {
  const {choose} = useViewer();
  const {rapid, view} = useAllowedChoices();
  const sector = useLoops()[0].list?.rapidSector;
  const flip = (): void => choose({rapid: !rapid});
  if (!sector) return null;
  if (rapid) return <MapNotice icon="flash" message={`One-minute scans from ${MESO_NAMES[sector]}`} action="Turn off" onAction={flip} />;
  return <MapNotice icon="flash-outline" message={`${MESO_NAMES[sector]} scans ${view.name} every minute.`} action="Use it" onAction={flip} closable />;
}

/** What the user should know about the loop that is playing. */
export function LoopNotices(): ReactNode {
  const {changePane} = useViewer();
  const {lockedView, bbox} = useAllowedChoices();
  const loops = useLoops();
  const pane = useActivePane();
  const movedAt = loops[0].list?.sectorMovedAt;
  const chooseProduct = (productId: string): void => changePane(pane, {productId});
  return (
    <>
      {lockedView ? <ProNotice message={`${lockedView.name} needs Pro, so this is CONUS.`} closable /> : <LockedPanesNotice />}
      {movedAt && <MapNotice icon="move-outline" message={`The sector moved at ${formatUtc(movedAt)}. The loop starts there.`} closable />}
      <RapidScanOffer />
      <DaylightNotice frame={loops[pane].frames.at(-1)} bbox={bbox} onSelectProduct={chooseProduct} />
      <ArchiveEdgeNotice />
    </>
  );
}
