import {Centered, Column, Row} from '@skyperch/app/components/core';
import {LayersButton} from '@skyperch/app/components/layers/LayersButton';
import {LegendButton, LegendPill} from '@skyperch/app/components/legend/LegendPill';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import {LoopStatus} from '@skyperch/app/components/viewer/LoopStatus';
import {ProductPill} from '@skyperch/app/components/viewer/Pills';
import {type Size} from '@skyperch/app/hooks/useMeasuredSize';
import {useNow} from '@skyperch/app/hooks/useNow';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import {formatAge, formatUtc} from '@skyperch/app/utils/formatTime';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import {paneBoxes} from '@skyperch/map/messages/paneBoxes';
import type {Padding} from '@skyperch/map/messages/state';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

const MIN_WIDTH_FOR_INLINE_LEGEND = 540;
const MIN_HEIGHT_FOR_LEGEND_ROW = 360;

/** Dates a pane whose product has no scan for the loop's time, and shows an earlier one. */
function LateScanLabel({pane}: {pane: number}): ReactNode {
  const lateTime = useStore(useViewer().map.status, ({scanTime, paneTimes}) => (paneTimes.at(pane) === scanTime ? null : paneTimes.at(pane)));
  const now = useNow();
  if (!lateTime) return null;
  return (
    <HeavyCaptionText color="warning" alignSelf="flex-start" px={12} py={4} radius="pill" bg="page.floating">
      {formatUtc(lateTime)} · {formatAge(lateTime, now)}
    </HeavyCaptionText>
  );
}

function getLegendPosition({width, height}: Size): 'inline' | 'secondRow' | 'dialog' {
  if (width >= MIN_WIDTH_FOR_INLINE_LEGEND) return 'inline';
  return height >= MIN_HEIGHT_FOR_LEGEND_ROW ? 'secondRow' : 'dialog';
}

function PaneHeader({pane, size}: {pane: number; size: Size}): ReactNode {
  const {productId, colorTable} = useAllowedChoices().panes[pane];
  const legendPosition = getLegendPosition(size);
  return (
    <Column pointerEvents="box-none" gap={4}>
      <Row pointerEvents="box-none" gap={4}>
        <ProductPill pane={pane} />
        <LayersButton paneIndex={pane} />
        {legendPosition === 'inline' && <LegendPill productId={productId} colorTable={colorTable} />}
        {legendPosition === 'dialog' && <LegendButton productId={productId} colorTable={colorTable} {...FLOATING_SURFACE} />}
      </Row>
      {legendPosition === 'secondRow' && <LegendPill productId={productId} colorTable={colorTable} maxWidth="100%" />}
      <LateScanLabel pane={pane} />
    </Column>
  );
}

/** Over the part of each pane that the controls leave free: its status and, where there are several, its own controls. */
export function PaneOverlays({size, padding, railInset}: {size: Size; padding: Padding; railInset: number}): ReactNode {
  const count = useAllowedChoices().panes.length;
  return paneBoxes(count, size, padding).map((box, pane) => {
    const edges = {
      left: Math.max(box.left, padding.left) + 8,
      top: Math.max(box.top + 8, padding.top),
      right: Math.max(size.width - box.left - box.width + 8, railInset),
      bottom: Math.max(size.height - box.top - box.height + 8, padding.bottom),
    };
    const freeSize = {width: size.width - edges.left - edges.right, height: size.height - edges.top - edges.bottom};
    return (
      <Column key={pane} pointerEvents="box-none" position="absolute" {...edges}>
        {count > 1 && <PaneHeader pane={pane} size={freeSize} />}
        <Centered pointerEvents="box-none" flex={1}>
          <LoopStatus pane={pane} paneHeight={freeSize.height} />
        </Centered>
      </Column>
    );
  });
}
