import {MapNotice} from '@skyperch/app/components/viewer/MapNotice';
import {useNow} from '@skyperch/app/hooks/useNow';
import {isOverlayStale, useOverlays, type Overlay} from '@skyperch/app/layers/overlayContext';
import {formatAge} from '@skyperch/app/utils/formatTime';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

function formatLayerNames(overlays: Overlay[]): string {
  return [...new Set(overlays.map(({layer}) => layer.name.toLowerCase()))].join(', ').replace(/, ([^,]+)$/, ' and $1');
}

/** Marks stale or missing hazard layers on the map, where their absence would read as "no hazards". */
export function HazardNotice(): ReactNode {
  const {openSheet} = useViewer();
  const [{frames}] = useLoops();
  const now = useNow();
  const hazards = useOverlays()
    .flat()
    .filter(({layer}) => layer.group === 'hazards');
  const stale = hazards.filter(overlay => isOverlayStale(overlay, now));
  const missing = hazards.filter(({reply, errorMessage}) => !reply && errorMessage);
  const oldestDataTime = Math.min(...stale.map(({reply}) => (reply ? Date.parse(reply.dataTime) : now)));
  const noticeProps = {icon: 'warning-outline', action: 'Details', onAction: () => openSheet('layers')} as const;

  return (
    <>
      {stale.length > 0 && <MapNotice {...noticeProps} borderColor="warning" message={`Stale ${formatLayerNames(stale)}: last updated ${formatAge(oldestDataTime, now)}.`} />}
      {missing.length > 0 && frames.length > 0 && <MapNotice {...noticeProps} closable message={`Can’t show ${formatLayerNames(missing)} right now.`} />}
    </>
  );
}
