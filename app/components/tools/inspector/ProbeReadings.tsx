import {InfoButton} from '@skyperch/app/components/content/InfoButton';
import {Column, Row} from '@skyperch/app/components/core';
import {HeavySmallText, ReadoutText, SmallText} from '@skyperch/app/components/text';
import {ANALYSIS_TERMS} from '@skyperch/app/content/analysisTerms';
import type {Probe} from '@skyperch/domain/probe';
import {CHANNELS, type Channel} from '@skyperch/domain/products/channels';
import {formatNumber, ZERO_CELSIUS_IN_KELVIN} from '@skyperch/domain/units';
import type {ReactNode} from 'react';

type Reading = Probe['readings'][number];

function formatValues({value, unit}: Reading): string[] {
  return unit === 'K' ? [`${formatNumber(value, 1)} K`, `${formatNumber(value - ZERO_CELSIUS_IN_KELVIN, 1)} °C`] : [`${formatNumber(value, 1)} %`];
}

function SingleReading({reading}: {reading: Reading}): ReactNode {
  const {nickname, wavelength} = CHANNELS[reading.channel as Channel];
  return (
    <Row>
      <Column flex={1}>
        <Row flexWrap="wrap">
          {formatValues(reading).map(text => (
            <ReadoutText key={text} mr={20}>
              {text}
            </ReadoutText>
          ))}
        </Row>
        <SmallText color="text.secondary">{`Channel ${reading.channel} · ${nickname} · ${wavelength} µm`}</SmallText>
      </Column>
      <InfoButton {...(reading.unit === 'K' ? ANALYSIS_TERMS.brightnessTemperature : ANALYSIS_TERMS.reflectance)} mr={-12} />
    </Row>
  );
}

function ReadingRow({reading}: {reading: Reading}): ReactNode {
  return (
    <Row gap={4}>
      <SmallText color="text.secondary" flex={1} numberOfLines={1}>{`Ch ${reading.channel} · ${CHANNELS[reading.channel as Channel].nickname}`}</SmallText>
      {formatValues(reading).map(text => (
        <HeavySmallText key={text} minWidth={64} align="right">
          {text}
        </HeavySmallText>
      ))}
    </Row>
  );
}

export function ProbeReadings({readings}: {readings: Reading[]}): ReactNode {
  if (readings.length === 1) return <SingleReading reading={readings[0]} />;
  return readings.map(reading => <ReadingRow key={reading.channel} reading={reading} />);
}
