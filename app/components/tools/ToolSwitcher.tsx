import {IconRadio} from '@skyperch/app/components/content/IconRadio';
import {Row, type IconName} from '@skyperch/app/components/core';
import {TOOL_NAMES, TOOL_TEXT, type ToolName} from '@skyperch/app/content/tools';
import {useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

const TOOL_ICONS: Record<ToolName, IconName> = {
  inspector: 'eyedrop-outline',
  sounding: 'balloon-outline',
  crossSection: 'cut-outline',
  timeSeries: 'trending-down-outline',
  followStorm: 'thunderstorm-outline',
};

function ToolRadio({tool}: {tool: ToolName}): ReactNode {
  const {startMode} = useViewer();
  const mode = useViewerSession('mode');
  const startTool = (): void => startMode(tool);
  return <IconRadio icon={TOOL_ICONS[tool]} label={TOOL_TEXT[tool].title} isChecked={mode === tool} onPress={startTool} />;
}

export function ToolSwitcher(): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Tool">
      {TOOL_NAMES.map(tool => (
        <ToolRadio key={tool} tool={tool} />
      ))}
    </Row>
  );
}
