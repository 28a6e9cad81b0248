import {Box, Centered, Column, Icon, Row} from '@skyperch/app/components/core';
import {CapitalsText, HeavySmallText, SmallText} from '@skyperch/app/components/text';
import {CARD_SURFACE} from '@skyperch/app/theme/surfaces';
import {TIER_LIMITS, type Tier} from '@skyperch/domain/tiers';
import type {ReactNode} from 'react';

const VALUE_COLUMN_WIDTH = 56;

interface FeatureRow {
  feature: string;
  free: string | boolean;
  pro: string | boolean;
}

const FEATURE_ROWS: FeatureRow[] = [
  {feature: 'All channels, RGBs and overlays', free: true, pro: true},
  {feature: 'CONUS, Full Disk and Meso 2', free: true, pro: true},
  {feature: 'Full-resolution regions, states, metros and custom views', free: false, pro: true},
  {feature: 'Meso 1, oceans and half disks', free: false, pro: true},
  {feature: 'Soundings, cross-sections, pixel inspector and time series', free: false, pro: true},
  {feature: 'Two panes, or four on tablets', free: false, pro: true},
  {feature: 'Frames in a loop', free: `${TIER_LIMITS.free.frames}`, pro: `${TIER_LIMITS.pro.frames}`},
  {feature: 'Archive', free: `${TIER_LIMITS.free.archiveHours} h`, pro: `${TIER_LIMITS.pro.archiveHours} h`},
  {feature: 'Favorites', free: `${TIER_LIMITS.free.favorites}`, pro: `${TIER_LIMITS.pro.favorites}`},
];

function ValueCell({tier, value, role = 'cell'}: {tier: Tier; value: string | boolean; role?: 'cell' | 'columnheader'}): ReactNode {
  const color = tier === 'pro' ? 'accent' : 'text.secondary';
  return (
    <Centered role={role} width={VALUE_COLUMN_WIDTH} alignSelf="stretch" bg={tier === 'pro' ? 'accent.tint' : 'clear'}>
      {typeof value === 'string' ? (
        <HeavySmallText color={color}>{value}</HeavySmallText>
      ) : (
        <Box accessible role="img" aria-label={`${value ? 'Included' : 'Not included'} in ${tier === 'pro' ? 'Pro' : 'Free'}`}>
          <Icon name={value ? 'checkmark' : 'remove'} size={18} color={value ? color : 'border'} />
        </Box>
      )}
    </Centered>
  );
}

export function TierComparison(): ReactNode {
  return (
    <Column role="table" aria-label="Free and Pro compared" {...CARD_SURFACE} overflow="hidden">
      <Row role="row">
        <CapitalsText role="columnheader" color="text.faint" flex={1} px={12} py={10}>
          What you get
        </CapitalsText>
        <ValueCell role="columnheader" tier="free" value="Free" />
        <ValueCell role="columnheader" tier="pro" value="Pro" />
      </Row>
      {FEATURE_ROWS.map(({feature, free, pro}) => (
        <Row key={feature} role="row" borderTopWidth={1} borderColor="rule">
          <SmallText role="rowheader" flex={1} px={12} py={6}>
            {feature}
          </SmallText>
          <ValueCell tier="free" value={free} />
          <ValueCell tier="pro" value={pro} />
        </Row>
      ))}
    </Column>
  );
}
