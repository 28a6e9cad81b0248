import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Column, Row} from '@skyperch/app/components/core';
import {LegList} from '@skyperch/app/components/measure/LegList';
import {HeavyBodyText, ReadoutText, SmallText} from '@skyperch/app/components/text';
import {DoneButton} from '@skyperch/app/components/viewer/DoneButton';
import {formatDistances, type Leg} from '@skyperch/app/field/measurement';
import {useMeasurement} from '@skyperch/app/field/useMeasurement';
import {useIsShortWindow} from '@skyperch/app/hooks/useIsShortWindow';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {FLOATING_SURFACE} from '@skyperch/app/theme/surfaces';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

const SUMMARY_HEIGHT = 64;
/** The leg list scrolls beyond this fraction of the window's height, to leave the map visible. */
const LEG_LIST_HEIGHT_FRACTION = 0.13;
// On a phone held sideways, the legs go beside the total.
const MIN_SINGLE_ROW_WIDTH = 640;

function Prompt({pointCount}: {pointCount: number}): ReactNode {
  return (
    <>
      <HeavyBodyText>Measure</HeavyBodyText>
      <SmallText color="text.secondary">{pointCount === 0 ? 'Tap the first point' : 'Tap the next point'}</SmallText>
    </>
  );
}

function TotalDistance({legs}: {legs: Leg[]}): ReactNode {
  const [units] = useSetting('units');
  const totalKilometers = legs.reduce((sum, leg) => sum + leg.kilometers, 0);
  const {primary, secondary} = formatDistances(totalKilometers, units);
  return (
    <>
      <ReadoutText numberOfLines={1} adjustsFontSizeToFit>
        {primary}
      </ReadoutText>
      <SmallText color="text.secondary">{secondary}</SmallText>
    </>
  );
}

export function MeasurePanel(): ReactNode {
  const {pointCount, legs, removeLastPoint, clearPoints} = useMeasurement();
  const {width, height} = useWindowDimensions();
  const hasLegs = legs.length > 0;
  const isSingleRow = useIsShortWindow() && width >= MIN_SINGLE_ROW_WIDTH;
  return (
    <Column role="group" aria-label="Measurement" radius="sheet" {...FLOATING_SURFACE} overflow="hidden">
      <Row minHeight={SUMMARY_HEIGHT} pl={16} pr={8}>
        <Column role="status" aria-live="polite" flexShrink={1} mr="auto" py={4} pr={8}>
          {hasLegs ? <TotalDistance legs={legs} /> : <Prompt pointCount={pointCount} />}
        </Column>
        {hasLegs && isSingleRow && <LegList legs={legs} flex={1} maxHeight={SUMMARY_HEIGHT} borderLeftWidth={1} />}
        <IconButton icon="arrow-undo-outline" size={22} label="Remove the last point" disabled={pointCount === 0} onPress={removeLastPoint} />
        <IconButton icon="trash-outline" size={22} label="Clear points" disabled={pointCount === 0} onPress={clearPoints} mr={4} />
        <DoneButton />
      </Row>
      {hasLegs && !isSingleRow && <LegList legs={legs} maxHeight={height * LEG_LIST_HEIGHT_FRACTION} borderTopWidth={1} />}
    </Column>
  );
}
