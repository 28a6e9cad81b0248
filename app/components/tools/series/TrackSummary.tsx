import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Centered, Column, Icon, Row} from '@skyperch/app/components/core';
import {SmallText, TitleText} from '@skyperch/app/components/text';
import {ToolMessage} from '@skyperch/app/components/tools/ToolMessage';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {formatUtc} from '@skyperch/app/utils/formatTime';
import type {StormTrack, TrackLoss, TrackMotion} from '@skyperch/domain/analysis/stormTrack';
import {formatCompassPoint} from '@skyperch/domain/geo/compass';
import {MINUTE} from '@skyperch/domain/time';
import {formatNumber, formatSpeed} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

const LOSS_EXPLANATIONS: Record<TrackLoss['reason'], string> = {
  no_match: 'the cloud top changed too much to recognize.',
  outside_sector: 'the storm is outside the scanned area.',
  interval_too_long: 'too many scans in a row are missing.',
};

function MotionReadout({motion: {speed, heading, from, to}}: {motion: TrackMotion}): ReactNode {
  const [units] = useSetting('units');
  const minutes = Math.round((Date.parse(to) - Date.parse(from)) / MINUTE);
  return (
    <Row gap={12}>
      <Centered width={40} height={40} radius="pill" bg="accent.tint" style={{transform: [{rotate: `${heading}deg`}]}}>
        <Icon name="arrow-up" color="accent" />
      </Centered>
      <Column flex={1}>
        <TitleText>{`Moving ${formatCompassPoint(heading)} at ${formatSpeed(speed, units)}`}</TitleText>
        <SmallText color="text.secondary">{`${formatNumber(heading)}° · ${formatNumber(speed)} kt · ${minutes} min to ${formatUtc(to)}`}</SmallText>
      </Column>
      <InfoButton {...ANALYSIS_TERMS.stormTrack} mr={-12} />
    </Row>
  );
}

export function TrackSummary({track: {motion, lostBefore, lostAfter}}: {track: StormTrack}): ReactNode {
  if (!motion) {
    const loss = lostAfter ?? lostBefore;
    return <ToolMessage message={loss ? `This storm can’t be tracked: ${LOSS_EXPLANATIONS[loss.reason]}` : 'Tracking needs a loop of at least two frames.'} />;
  }
  return (
    <>
      <MotionReadout motion={motion} />
      {lostAfter && <ToolMessage message={`Track lost after ${formatUtc(lostAfter.scanTime)}: ${LOSS_EXPLANATIONS[lostAfter.reason]}`} />}
      {lostBefore && <SmallText color="warning" mt={4}>{`No track before ${formatUtc(lostBefore.scanTime)}: ${LOSS_EXPLANATIONS[lostBefore.reason]}`}</SmallText>}
    </>
  );
}
