import {Box} from '@skyperch/app/components/core';
import {FloatingControls} from '@skyperch/app/components/viewer/FloatingControls';
import {SHEETS, useModeParts} from '@skyperch/app/components/viewer/parts';
import {ViewerMap} from '@skyperch/app/components/viewer/ViewerMap';
import {useBackAction} from '@skyperch/app/hooks/useBackAction';
import {useSidePanelLayout} from '@skyperch/app/hooks/useSidePanelLayout';
import {OverlaysProvider} from '@skyperch/app/layers/overlayContext';
import {LoopsProvider} from '@skyperch/app/viewer/loopContext';
import {useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {useViewerAddress} from '@skyperch/app/viewer/useViewerAddress';
import type {ReactNode} from 'react';

function ActiveMode(): ReactNode {
  const {OverMap} = useModeParts();
  useBackAction(useViewer().endMode);
  return OverMap && <OverMap />;
}

function OpenSheet(): ReactNode {
  const name = useViewerSession('sheet');
  const mode = useModeParts();
  const Sheet = name ? SHEETS[name] : mode.Sheet;
  return Sheet && <Sheet />;
}

export function ViewerScreen(): ReactNode {
  const mode = useViewerSession('mode');
  const hasSidePanel = useSidePanelLayout();
  useViewerAddress();
  return (
    <LoopsProvider>
      <OverlaysProvider>
        <Box flex={1} flexDirection={hasSidePanel ? 'row' : 'column'} overflow="hidden">
          <Box flex={1}>
            <ViewerMap />
            {mode && <ActiveMode />}
            <FloatingControls />
          </Box>
          <OpenSheet />
        </Box>
      </OverlaysProvider>
    </LoopsProvider>
  );
}
