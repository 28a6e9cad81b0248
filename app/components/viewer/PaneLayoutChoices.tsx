import {OptionCard} from '@skyperch/app/components/content/OptionCard';
import {Box, Row} from '@skyperch/app/components/core';
import {useAllowedChoices, useFitsFourPanes, useViewer} from '@skyperch/app/viewer/useViewer';
import type {ViewerState} from '@skyperch/domain/viewerState';
import {paneBoxes} from '@skyperch/map/messages/paneBoxes';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

type PaneLayout = ViewerState['paneLayout'];

const NO_PADDING = {top: 0, right: 0, bottom: 0, left: 0};

function LayoutDiagram({layout, isSelected}: {layout: PaneLayout; isSelected: boolean}): ReactNode {
  const {width, height} = useWindowDimensions();
  const size = width > height ? {width: 60, height: 44} : {width: 40, height: 56};
  return (
    <Box {...size}>
      {paneBoxes(layout, size, NO_PADDING).map((box, index) => (
        <Box key={index} position="absolute" p={1} {...box}>
          <Box flex={1} radius="input" bg={isSelected ? 'accent' : 'border'} />
        </Box>
      ))}
    </Box>
  );
}

function LayoutCard({layout, label}: {layout: PaneLayout; label: string}): ReactNode {
  const {choosePaneLayout} = useViewer();
  const isSelected = useAllowedChoices().panes.length === layout;
  const selectLayout = (): void => choosePaneLayout(layout);
  return (
    <OptionCard label={label} isSelected={isSelected} onPress={selectLayout} flex={1} alignItems="center" gap={8} p={12}>
      <LayoutDiagram layout={layout} isSelected={isSelected} />
    </OptionCard>
  );
}

export function PaneLayoutChoices(): ReactNode {
  const fitsFourPanes = useFitsFourPanes();
  return (
    <Row role="radiogroup" aria-label="Layout" gap={8}>
      <LayoutCard layout={1} label="Single" />
      <LayoutCard layout={2} label="Dual" />
      {fitsFourPanes && <LayoutCard layout={4} label="Quad" />}
    </Row>
  );
}
