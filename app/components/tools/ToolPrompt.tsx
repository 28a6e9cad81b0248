import {useTier} from '@skyperch/app/accounts/useTier';
import {Column, Row} from '@skyperch/app/components/core';
import {HeavyBodyText, SmallText} from '@skyperch/app/components/text';
import {DoneButton} from '@skyperch/app/components/viewer/DoneButton';
import {TOOL_TEXT, type ToolName} from '@skyperch/app/content/tools';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {usePointSelection} from '@skyperch/app/tools/usePointSelection';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {useEffect, type ReactNode} from 'react';

/** Mounted for as long as the tool is active. It is visible until the tool has all its points. */
export function ToolPrompt({tool}: {tool: ToolName}): ReactNode {
  const {endMode} = useViewer();
  const tier = useTier();
  const [points] = useToolState('points');
  const [hasTappedSpace] = useToolState('hasTappedSpace');
  usePointSelection(tool);
  useEffect(() => {
    if (tier !== 'pro') endMode();
  }, [tier, endMode]);

  const {title, prompts} = TOOL_TEXT[tool];
  const prompt = prompts.at(points.length);
  if (!prompt) return null;
  return (
    <Row gap={8} pl={16} pr={8} py={8} radius="sheet" {...FLOATING_SURFACE}>
      <Column role="status" aria-live="polite" flex={1}>
        <HeavyBodyText>{title}</HeavyBodyText>
        {hasTappedSpace ? <SmallText color="warning">That point is in space. Tap the Earth.</SmallText> : <SmallText color="text.secondary">{prompt}</SmallText>}
      </Column>
      <DoneButton />
    </Row>
  );
}
