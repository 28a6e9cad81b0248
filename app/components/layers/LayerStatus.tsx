import {Button} from '@skyperch/app/components/content/Button';
import {Row} from '@skyperch/app/components/core';
import {CaptionText, SmallText} from '@skyperch/app/components/text';
import {useNow} from '@skyperch/app/hooks/useNow';
import {findFrameFeature} from '@skyperch/app/layers/frameFeatures';
import {isOverlayStale, useOverlay, type Overlay} from '@skyperch/app/layers/overlayContext';
import {useRetryOverlay} from '@skyperch/app/layers/useRetryOverlay';
import {formatAge, formatUtc, formatZuluHour} from '@skyperch/app/utils/formatTime';
import {useLoops, useShownFrame} from '@skyperch/app/viewer/loopContext';
import type {ReactNode} from 'react';

/** The model run and valid time of the frame on screen. */
function ModelRun({overlay: {reply, isLive}}: {overlay: Overlay}): ReactNode {
  const [{frames}] = useLoops();
  const frame = useShownFrame() ?? frames.at(-1);
  const now = useNow();
  if (!reply || !frame) return null;

  const properties = findFrameFeature(reply.features, frames, frame, isLive ? now : undefined)?.properties;
  const {runTime, validTime} = properties && 'runTime' in properties ? properties : {};
  return (
    <CaptionText color="text.secondary">{runTime && validTime ? `RAP ${formatZuluHour(runTime)} run, valid ${formatUtc(validTime)}` : 'Nothing to draw on this frame'}</CaptionText>
  );
}

export function LayerAge({overlay}: {overlay: Overlay}): ReactNode {
  const {layer, reply, errorMessage, isLive} = overlay;
  const now = useNow();
  if (!reply) return <CaptionText color="text.secondary">{errorMessage ? 'No data' : 'Loading…'}</CaptionText>;
  if (isOverlayStale(overlay, now)) return <CaptionText color="warning">Stale: updated {formatAge(reply.dataTime, now)}</CaptionText>;
  if (layer.group === 'model') return <ModelRun overlay={overlay} />;

  const age = isLive ? `Updated ${formatAge(reply.dataTime, now)}` : 'From the archive';
  return <CaptionText color="text.secondary">{reply.features.length === 0 ? `${age} · None in this view` : age}</CaptionText>;
}

/** Renders nothing unless the layer is failing in the active pane. */
export function LayerError({layerId}: {layerId: string}): ReactNode {
  const overlay = useOverlay(layerId);
  const {mutate, isPending} = useRetryOverlay();
  if (!overlay?.errorMessage) return null;

  const retryOverlay = (): void => mutate(overlay);
  return (
    <Row gap={8} mx={16} mb={8} p={8} pl={12} radius="button" bg="error.tint">
      <SmallText color="error" flex={1}>
        {overlay.errorMessage}
      </SmallText>
      <Button label="Retry" aria-label={`Retry ${overlay.layer.name}`} kind="quiet" py={4} busy={isPending} onPress={retryOverlay} />
    </Row>
  );
}
