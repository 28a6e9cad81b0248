import {Sheet} from '@skyperch/app/components/content/Sheet';
import {TOOL_TEXT, type ToolName} from '@skyperch/app/content/tools';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {EMPTY_SELECTION} from '@skyperch/app/tools/toolStore';
import {getRequiredPointCount} from '@skyperch/app/tools/usePointSelection';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {listPointsAlong} from '@skyperch/domain/geo/greatCircle';
import {clamp} from '@skyperch/domain/numbers';
import {useEffect, type ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

const CHART_PANEL = {windowFraction: 0.46, minWidth: 380, maxWidth: 560};

/** Holds the tool's result once it has all its points. Closing it returns to the prompt. */
export function ToolSheet({tool, children}: {tool: ToolName; children: ReactNode}): ReactNode {
  const {toolStore, viewer} = useRuntime();
  const [points] = useToolState('points');
  const isOpen = points.length === getRequiredPointCount(tool);
  const chartPanelWidth = clamp(Math.round(useWindowDimensions().width * CHART_PANEL.windowFraction), CHART_PANEL.minWidth, CHART_PANEL.maxWidth);
  const clearSelection = (): void => toolStore.setState(EMPTY_SELECTION);

  // The sheet shrinks the map. A fitted camera refits by itself, but any other could leave the selection off screen.
  useEffect(() => {
    if (!isOpen || viewer.choices.getState().fitted) return;
    const [start, end = start] = toolStore.getState().points;
    const [, midpoint] = listPointsAlong(start, end, 3);
    viewer.map.send({type: 'moveCamera', center: midpoint, animate: true});
  }, [isOpen, toolStore, viewer]);

  if (!isOpen) return null;
  return (
    <Sheet title={TOOL_TEXT[tool].title} size={tool === 'sounding' ? 'full' : 'docked'} panelWidth={tool === 'inspector' ? undefined : chartPanelWidth} onClose={clearSelection}>
      {children}
    </Sheet>
  );
}
