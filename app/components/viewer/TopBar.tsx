import {Column, Row} from '@skyperch/app/components/core';
import {CachedDataBanner} from '@skyperch/app/components/viewer/CachedDataBanner';
import {ProductPill, SatellitePill, ViewPill} from '@skyperch/app/components/viewer/Pills';
import {TimeLine} from '@skyperch/app/components/viewer/TimeLine';
import {useIsNarrowForText} from '@skyperch/app/hooks/useIsNarrowForText';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

const TIME_WIDTH = 340;

interface TopBarProps {
  /** Whether the time fits beside the pills. */
  isWide: boolean;
  legend: ReactNode;
}

/** The pills, the time and the legend, on as few rows as the width allows. With several panes, each has its own product pill. */
export function TopBar({isWide, legend}: TopBarProps): ReactNode {
  const {panes} = useAllowedChoices();
  const wrapsPills = useIsNarrowForText();
  return (
    <Column pointerEvents="box-none" gap={4}>
      <Row pointerEvents="box-none" flexWrap="wrap" justifyContent="space-between" gap={isWide ? 8 : 4}>
        <Row pointerEvents="box-none" maxWidth="100%" flexWrap={wrapsPills ? 'wrap' : 'nowrap'} gap={isWide ? 8 : 4}>
          <SatellitePill />
          <ViewPill />
          {panes.length === 1 && <ProductPill pane={0} />}
          {isWide && <TimeLine width={TIME_WIDTH} minHeight={TOUCH_TARGET} />}
        </Row>
        {!isWide && <TimeLine width="100%" maxWidth={400} />}
        {legend}
      </Row>
      <CachedDataBanner />
    </Column>
  );
}
