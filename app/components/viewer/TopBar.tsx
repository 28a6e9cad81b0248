import {Column, Row} from '@skyperch/app/components/core';
import {LegendPill} from '@skyperch/app/components/legend/LegendPill';
import {CachedDataBanner} from '@skyperch/app/components/viewer/CachedDataBanner';
import {ProductPill, SatellitePill, ViewPill} from '@skyperch/app/components/viewer/Pills';
import {TimeLine} from '@skyperch/app/components/viewer/TimeLine';
import {TOUCH_TARGET} from '@skyperch/app/theme/shapes';
import {useAllowedChoices} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

const TIME_WIDTH = 340;
const FITS_TIME_BESIDE_PILLS = 700;
const FITS_LEGEND_TOO = 1180;

/** The pills, the time and the legend, on as few rows as the width allows. Panes bring their own product and legend. */
export function TopBar({width}: {width: number}): ReactNode {
  const {panes} = useAllowedChoices();
  const legend = panes.length === 1 && <LegendPill productId={panes[0].productId} colorTable={panes[0].colorTable} />;
  return (
    <Column pointerEvents="box-none" gap={4}>
      <Row pointerEvents="box-none" gap={width < FITS_TIME_BESIDE_PILLS ? 4 : 8}>
        <SatellitePill />
        <ViewPill />
        {panes.length === 1 && <ProductPill pane={0} />}
        {width >= FITS_TIME_BESIDE_PILLS && <TimeLine width={TIME_WIDTH} minHeight={TOUCH_TARGET} mr="auto" />}
        {width >= FITS_LEGEND_TOO && legend}
      </Row>
      {width < FITS_TIME_BESIDE_PILLS && <TimeLine maxWidth={400} />}
      {width < FITS_LEGEND_TOO && legend}
      <CachedDataBanner />
    </Column>
  );
}
