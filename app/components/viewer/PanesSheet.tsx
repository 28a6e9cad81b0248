import {useProGate} from '@skyperch/app/accounts/useTier';
import {Sheet} from '@skyperch/app/components/content/Sheet';
import {Centered, Column, Icon} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import {PaneLayoutChoices} from '@skyperch/app/components/viewer/PaneLayoutChoices';
import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {useAllowedChoices, useFitsFourPanes, useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

export function PanesButton(): ReactNode {
  const {openSheet} = useViewer();
  const withPro = useProGate();
  const isLocked = useAllowedChoices().tier !== 'pro';
  const open = (): void => withPro(() => openSheet('panes'), 'Comparing products side by side needs Pro.');
  return (
    <RailButton icon="grid-outline" label={isLocked ? 'Panes, needs Pro' : 'Panes'} onPress={open}>
      {isLocked && (
        <Centered position="absolute" top={-3} right={-3} width={18} height={18} radius="pill" bg="warning.tint">
          <Icon name="lock-closed" size={10} color="warning" />
        </Centered>
      )}
    </RailButton>
  );
}

export function PanesSheet(): ReactNode {
  const {closeSheet} = useViewer();
  const fitsFourPanes = useFitsFourPanes();
  return (
    <Sheet title="Panes" onClose={closeSheet}>
      <Column gap={12} p={16}>
        <PaneLayoutChoices />
        <SmallText color="text.secondary">
          Each pane has its own product and layers. Time and map position are shared.{!fitsFourPanes && ' Four panes need a tablet or a desktop.'}
        </SmallText>
      </Column>
    </Sheet>
  );
}
