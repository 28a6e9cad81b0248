import {Box, Row} from '@skyperch/app/components/core';
import {FloatingControls} from '@skyperch/app/components/viewer/FloatingControls';
import {SHEETS, useModeParts} from '@skyperch/app/components/viewer/parts';
import {ViewerMap} from '@skyperch/app/components/viewer/ViewerMap';
import {useBackAction} from '@skyperch/app/hooks/useBackAction';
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
  useViewerAddress();
  return (
    <LoopsProvider>
      <Row flex={1} alignItems="stretch" overflow="hidden">
        <Box flex={1}>
          <ViewerMap />
          {mode && <ActiveMode />}
          <FloatingControls />
        </Box>
        <OpenSheet />
      </Row>
    </LoopsProvider>
  );
}
