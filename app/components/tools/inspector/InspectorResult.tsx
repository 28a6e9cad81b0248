import {Column, Rule} from '@skyperch/app/components/core';
import {CapitalsText} from '@skyperch/app/components/text';
import {ProbeReadings} from '@skyperch/app/components/tools/inspector/ProbeReadings';
import {ProbeSummary} from '@skyperch/app/components/tools/inspector/ProbeSummary';
import {QueryResult} from '@skyperch/app/components/tools/QueryResult';
import {NoImageryMessage, ToolMessage} from '@skyperch/app/components/tools/ToolMessage';
import {useProbe} from '@skyperch/app/tools/toolQueries';
import {useToolState} from '@skyperch/app/tools/useToolState';
import {useShownFrame} from '@skyperch/app/viewer/loopContext';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {Frame} from '@skyperch/domain/frames';
import {findProduct} from '@skyperch/domain/products/catalog';
import type {ReactNode} from 'react';

function FrameProbe({frame, hasSummary}: {frame: Frame; hasSummary: boolean}): ReactNode {
  const [[position]] = useToolState('markerPoints');
  const query = useProbe(frame.productId, position, frame.scanTime);
  // The illustrated offline state, once per pane, would leave no room for the map.
  if (query.isPaused && (query.isPending || query.isPlaceholderData)) return <ToolMessage message="You’re offline. The reading will load when the signal is back." />;
  return (
    <QueryResult query={query} dimsPreviousData={false}>
      {probe => (
        <>
          <ProbeReadings readings={probe.readings} />
          {hasSummary && <Rule mt={8} />}
          {hasSummary && <ProbeSummary probe={probe} isUpdating={query.isPlaceholderData} />}
        </>
      )}
    </QueryResult>
  );
}

function PaneProbe({paneIndex}: {paneIndex: number}): ReactNode {
  const {panes} = useAllowedChoices();
  const frame = useShownFrame(paneIndex);
  return (
    <Column gap={4}>
      {panes.length > 1 && <CapitalsText color="text.faint">{findProduct(panes[paneIndex].productId)?.name}</CapitalsText>}
      {frame ? <FrameProbe key={frame.productId} frame={frame} hasSummary={paneIndex === panes.length - 1} /> : <NoImageryMessage />}
    </Column>
  );
}

/** The crosshair is shared, so every pane's product is read at the same point. */
export function InspectorResult(): ReactNode {
  const {panes} = useAllowedChoices();
  return (
    <Column role="group" aria-label="Pixel values" gap={12} px={16} py={12}>
      {panes.map((_, paneIndex) => (
        <PaneProbe key={paneIndex} paneIndex={paneIndex} />
      ))}
    </Column>
  );
}
