import {Column, Row, Spinner} from '@skyperch/app/components/core';
import {CaptionText, HeavyCaptionText, HeavySmallText, SmallText} from '@skyperch/app/components/text';
import {TermLabel} from '@skyperch/app/components/tools/TermLabel';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import {formatUtc} from '@skyperch/app/utils/formatTime';
import {formatLatLon} from '@skyperch/domain/geo/formatGeo';
import type {CloudTop, Probe} from '@skyperch/domain/probe';
import {formatNumber} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

function CloudTopValue({cloudTop}: {cloudTop: CloudTop | null}): ReactNode {
  if (!cloudTop) return <SmallText color="text.secondary">Clear, or very low cloud</SmallText>;
  return (
    <Column alignItems="flex-end">
      <HeavySmallText>{`${formatNumber(cloudTop.heightKm, 1)} km · FL${String(Math.max(cloudTop.flightLevel, 0)).padStart(3, '0')}`}</HeavySmallText>
      {cloudTop.isOvershooting && <HeavyCaptionText color="warning">Overshooting top</HeavyCaptionText>}
      {cloudTop.profileSource === 'standard' && <CaptionText color="text.faint">Standard atmosphere</CaptionText>}
    </Column>
  );
}

/** The cloud top, position and scan time. All come from the response, so they always describe the readings beside them. */
export function ProbeSummary({probe, isUpdating}: {probe: Probe; isUpdating: boolean}): ReactNode {
  return (
    <>
      {probe.cloudTop !== undefined && (
        <Row justifyContent="space-between" gap={8}>
          <TermLabel term={ANALYSIS_TERMS.cloudTop} label="Estimated cloud top" />
          <CloudTopValue cloudTop={probe.cloudTop} />
        </Row>
      )}
      <Row flexWrap="wrap" gap={8} mt={probe.cloudTop === undefined ? 8 : 0}>
        <SmallText color="text.secondary" flexGrow={1}>
          {formatLatLon(probe, 3)}
        </SmallText>
        {isUpdating && <Spinner label="Updating" />}
        <SmallText color="text.secondary">{formatUtc(probe.scanTime, 'HH:mm:ss')}</SmallText>
      </Row>
    </>
  );
}
