import {Box, Row, type BoxProps} from '@skyperch/app/components/core';
import {HeavySmallText, SmallText} from '@skyperch/app/components/text';
import {formatBearing, formatDistances, type Leg} from '@skyperch/app/field/measurement';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useRef, type ReactNode} from 'react';
import {ScrollView} from 'react-native';

function LegRow({leg}: {leg: Leg}): ReactNode {
  const [units] = useSetting('units');
  const {primary, secondary} = formatDistances(leg.kilometers, units);
  return (
    <Row role="listitem" accessible gap={8} py={2}>
      <HeavySmallText color="accent" minWidth={32}>
        {leg.name}
      </HeavySmallText>
      <SmallText color="text.secondary" flex={1}>
        <HeavySmallText>{primary}</HeavySmallText> · {secondary}
      </SmallText>
      <HeavySmallText>{formatBearing(leg.bearing)}</HeavySmallText>
    </Row>
  );
}

export function LegList({legs, ...props}: {legs: Leg[]} & BoxProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToLastLeg = (): void => scrollViewRef.current?.scrollToEnd();
  return (
    <Box borderColor="rule" {...props}>
      <ScrollView ref={scrollViewRef} tabIndex={0} onContentSizeChange={scrollToLastLeg}>
        <Box role="list" aria-label="Legs" pl={16} pr={12} py={6}>
          {legs.map(leg => (
            <LegRow key={leg.name} leg={leg} />
          ))}
        </Box>
      </ScrollView>
    </Box>
  );
}
