import {Sheet} from '@skyperch/app/components/content/Sheet';
import {StatusView} from '@skyperch/app/components/content/StatusView';
import {ShareForm} from '@skyperch/app/components/share/ShareForm';
import {useStillCapture} from '@skyperch/app/components/share/useStillCapture';
import {useShareForm} from '@skyperch/app/field/useShareForm';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {useEffect, type ReactNode} from 'react';
import {useStore} from 'zustand';

/** Pauses a playing loop on its newest frame until unmount, so that the picture is not of an arbitrary frame. */
function usePauseOnNewestFrame(): void {
  const {session, showFrame, setPlaying} = useViewer();
  useEffect(() => {
    if (!session.getState().playing) return undefined;
    showFrame(null);
    return () => setPlaying(true);
  }, [session, showFrame, setPlaying]);
}

export function ShareSheet(): ReactNode {
  const {map, closeSheet} = useViewer();
  const [{frames}] = useLoops();
  const hasImagery = useStore(map.status, status => status.scanTime !== null) && frames.length > 0;
  // Rotating the device remounts the children of Sheet, so the job's state is held here.
  const {captureStill, captureView} = useStillCapture();
  const form = useShareForm(captureStill);
  usePauseOnNewestFrame();
  return (
    <Sheet title="Share" onClose={closeSheet}>
      {hasImagery ? <ShareForm form={form} /> : <StatusView inline art="search" headline="Nothing to share yet" message="You can share as soon as imagery is on the map." />}
      {captureView}
    </Sheet>
  );
}
