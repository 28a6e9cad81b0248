import {unwrapLines} from '@skyperch/app/components/cards/content/bulletinText';
import {RequestStatus} from '@skyperch/app/components/content/RequestStatus';
import {Sheet} from '@skyperch/app/components/content/Sheet';
import {Column} from '@skyperch/app/components/core';
import {BodyText, CaptionText, HeavyBodyText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import {findLayer} from '@skyperch/domain/layers/catalog';
import {overlayTextSchema, type OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {useQuery} from '@tanstack/react-query';
import {useEffect, type ReactNode} from 'react';
import {useStore} from 'zustand';

function FeatureText({layerId, id}: Pick<OverlayFeature, 'layerId' | 'id'>): ReactNode {
  const {api} = useRuntime();
  const query = useQuery({
    queryKey: ['overlayText', layerId, id],
    queryFn: ({signal}) => api.request(overlayTextSchema, {url: `/overlays/${layerId}/text/${encodeURIComponent(id)}`, signal}),
  });
  if (!query.data) return <RequestStatus query={query} />;

  const layer = findLayer(layerId);
  // In coded text, such as a TAF, the line breaks carry meaning.
  const isProse = layer?.group === 'hazards' || layer?.group === 'tropical';
  return (
    <Column gap={20} p={16}>
      {query.data.sections.map(({heading, text}, index) => (
        <Column key={index} gap={8}>
          <HeavyBodyText role="heading">{heading}</HeavyBodyText>
          <BodyText selectable color="text.secondary">
            {isProse ? unwrapLines(text) : text}
          </BodyText>
        </Column>
      ))}
      <CaptionText color="text.faint">Source: {layer?.credit}</CaptionText>
    </Column>
  );
}

/** The official text of the feature that is selected on the map. It closes when the selection is cleared. */
export function FeatureTextSheet(): ReactNode {
  const {map, closeSheet} = useViewer();
  const selectedFeature = useStore(map.state, state => state.selectedFeature);
  useEffect(() => {
    if (!selectedFeature) closeSheet();
  }, [selectedFeature, closeSheet]);
  return (
    <Sheet title="Official text" size="full" onClose={closeSheet}>
      {selectedFeature && <FeatureText {...selectedFeature} />}
    </Sheet>
  );
}
