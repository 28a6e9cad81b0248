import {CrossSectionResult} from '@skyperch/app/components/tools/CrossSectionResult';
import {InspectorResult} from '@skyperch/app/components/tools/inspector/InspectorResult';
import {FollowStormResult} from '@skyperch/app/components/tools/series/FollowStormResult';
import {TimeSeriesResult} from '@skyperch/app/components/tools/series/TimeSeriesResult';
import {SoundingResult} from '@skyperch/app/components/tools/sounding/SoundingResult';
import {ToolPrompt} from '@skyperch/app/components/tools/ToolPrompt';
import {ToolSheet} from '@skyperch/app/components/tools/ToolSheet';
import type {ModeParts} from '@skyperch/app/components/viewer/parts';
import type {ToolName} from '@skyperch/app/content/tools';
import type {ComponentType} from 'react';

function createToolMode(tool: ToolName, Result: ComponentType): ModeParts {
  return {
    needsRoom: true,
    AboveLoop: () => <ToolPrompt tool={tool} />,
    Sheet: () => (
      <ToolSheet tool={tool}>
        <Result />
      </ToolSheet>
    ),
  };
}

export const TOOL_MODES: Record<ToolName, ModeParts> = {
  inspector: createToolMode('inspector', InspectorResult),
  sounding: createToolMode('sounding', SoundingResult),
  crossSection: createToolMode('crossSection', CrossSectionResult),
  timeSeries: createToolMode('timeSeries', TimeSeriesResult),
  followStorm: createToolMode('followStorm', FollowStormResult),
};
