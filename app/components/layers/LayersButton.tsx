import {Box, Centered} from '@skyperch/app/components/core';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {listActiveLayers} from '@skyperch/app/layers/layerStates';
import {useOverlays} from '@skyperch/app/layers/overlayContext';
import {useActivePane, useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

/** Opens the Layers sheet for `paneIndex`, or without it for the active pane. */
export function LayersButton({paneIndex}: {paneIndex?: number}): ReactNode {
  const {activatePane, openSheet} = useViewer();
  const activePaneIndex = useActivePane();
  const targetIndex = paneIndex ?? activePaneIndex;
  const layerCount = listActiveLayers(useAllowedChoices().panes[targetIndex].layers).length;
  const errorCount = useOverlays()[targetIndex].filter(overlay => overlay.errorMessage).length;
  const name = paneIndex === undefined ? 'Layers' : `Layers of pane ${paneIndex + 1}`;

  function openLayers(): void {
    activatePane(targetIndex);
    openSheet('layers');
  }

  return (
    <RailButton icon="layers-outline" label={`${name}, ${layerCount} on${errorCount > 0 ? `, ${errorCount} failing` : ''}`} onPress={openLayers}>
      {layerCount > 0 && (
        <Centered position="absolute" top={-4} right={-4} minWidth={18} minHeight={18} px={4} radius="pill" bg="accent.fill">
          <HeavyCaptionText color="text.onFill">{layerCount}</HeavyCaptionText>
        </Centered>
      )}
      {errorCount > 0 && <Box position="absolute" bottom={-2} right={-2} width={14} height={14} radius="pill" bg="error" borderWidth={2} borderColor="page" />}
    </RailButton>
  );
}
