import {ScrollingPage} from '@skyperch/app/components/content/ScrollingPage';
import {ToolCard} from '@skyperch/app/components/tools/ToolCard';
import {TOOL_NAMES} from '@skyperch/app/content/tools';
import type {ReactNode} from 'react';

export function ToolsScreen(): ReactNode {
  return (
    <ScrollingPage gap={8} p={16}>
      {TOOL_NAMES.map(tool => (
        <ToolCard key={tool} tool={tool} />
      ))}
    </ScrollingPage>
  );
}
