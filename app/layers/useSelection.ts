import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import {listActiveLayers} from '@skyperch/app/layers/layerStates';
import {useOverlays} from '@skyperch/app/layers/overlayContext';
import {listCardSubjects, type Selection} from '@skyperch/app/layers/selection';
import {useMapEvent} from '@skyperch/app/map/useMap';
import type {ViewerSession} from '@skyperch/app/stores/viewerSession';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import {useRef, useState} from 'react';

/** Pauses the loop on the current frame. `resumeLoop` undoes that unless the user has moved to another frame since. */
function useLoopPause(): {pauseLoop: () => void; resumeLoop: () => void} {
  const {map, session, showFrame, setPlaying} = useViewer();
  const pauseSeek = useRef<ViewerSession['seek']>(null);
  return {
    pauseLoop: () => {
      if (!session.getState().playing) return;
      showFrame(map.status.getState().scanTime);
      pauseSeek.current = session.getState().seek;
    },
    resumeLoop: () => {
      if (session.getState().seek === pauseSeek.current) setPlaying(true);
      pauseSeek.current = null;
    },
  };
}

/** Tracks what the user tapped on the map. The loop pauses meanwhile, so that the tapped feature stays visible. */
export function useSelection(): {selection: Selection | null; clearSelection: () => void} {
  const {map, closeSheet} = useViewer();
  const {panes} = useAllowedChoices();
  const overlays = useOverlays();
  const hasSidePanel = useSidePanelLayout();
  const {pauseLoop, resumeLoop} = useLoopPause();
  const [selection, setSelection] = useState<Selection | null>(null);

  function clearSelection(): void {
    setSelection(null);
    resumeLoop();
  }

  useMapEvent(map, 'tap', ({pane: paneIndex, position, features}) => {
    const subjects = listCardSubjects(listActiveLayers(panes[paneIndex].layers), overlays[paneIndex], features);
    // With a gridded layer visible every tap has a value, but a tap on bare map must still close feature cards.
    const isDismissal = features.length === 0 && selection?.subjects.some(subject => subject.feature);
    if (!position || subjects.length === 0 || isDismissal) return clearSelection();

    setSelection({id: (selection?.id ?? 0) + 1, paneIndex, position, subjects});
    pauseLoop();
    if (!hasSidePanel) closeSheet();
  });

  const visibleSubjects = selection?.subjects.filter(({layer}) => overlays.at(selection.paneIndex)?.some(overlay => overlay.layer.id === layer.id)) ?? [];
  return {selection: selection && visibleSubjects.length > 0 ? {...selection, subjects: visibleSubjects} : null, clearSelection};
}
