import {useTier} from '@skyperch/app/accounts/useTier';
import {notify} from '@skyperch/app/components/content/Notices';
import {Column, Row} from '@skyperch/app/components/core';
import {HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import {ToolSwitcher} from '@skyperch/app/components/tools/ToolSwitcher';
import {DoneButton} from '@skyperch/app/components/viewer/DoneButton';
import {TOOL_TEXT, type ToolName} from '@skyperch/app/content/tools';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {usePointSelection} from '@skyperch/app/tools/usePointSelection';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {useEffect, type ReactNode} from 'react';

const MIN_TEXT_WIDTH = 300;

/** Mounted for as long as the tool is active. It is visible until the tool has all its points. */
export function ToolPrompt({tool}: {tool: ToolName}): ReactNode {
  const {endMode} = useViewer();
  const tier = useTier();
  const [points] = useToolState('points');
  const [hasTappedSpace] = useToolState('hasTappedSpace');
  usePointSelection(tool);
  useEffect(() => {
    if (tier === 'pro') return;
    endMode();
    notify('info', 'Pro has ended, so the tool closed.');
  }, [tier, endMode]);

  const {title, prompts} = TOOL_TEXT[tool];
  const prompt = prompts.at(points.length);
  if (!prompt) return null;
  return (
    <Row flexWrap="wrap" gap={4} p={4} radius="sheet" {...FLOATING_SURFACE}>
      <Column role="status" aria-live="polite" flexGrow={1} flexBasis={MIN_TEXT_WIDTH} px={12} py={4}>
        <HeavyBodyText>{title}</HeavyBodyText>
        {hasTappedSpace ? <SmallText color="warning">That point is in space. Tap the Earth.</SmallText> : <SmallText color="text.secondary">{prompt}</SmallText>}
      </Column>
      <Row flexGrow={1} justifyContent="space-between">
        <ToolSwitcher />
        <DoneButton />
      </Row>
    </Row>
  );
}
