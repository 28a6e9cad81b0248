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
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

function ActiveMode(): ReactNode {
  const {OverMap} = useModeParts();
  useBackAction(useViewer().endMode);
  return OverMap && <OverMap />;
}

function OpenSheet(): ReactNode {
  const name = useViewerSession('sheet');
  const mode = useModeParts();
  const insets = useSafeAreaInsets();
  const Sheet = name ? SHEETS[name] : mode.Sheet;
  if (!Sheet) return null;
  // The tab bar covers the bottom inset, unless the mode has hidden it.
  return (
    <SafeAreaInsetsContext value={mode.needsRoom ? insets : {...insets, bottom: 0}}>
      <Sheet />
    </SafeAreaInsetsContext>
  );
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
