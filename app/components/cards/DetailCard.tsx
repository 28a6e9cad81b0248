import type {CardContent} from '@skyperch/app/components/cards/content/cardContent';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Box, Column, Icon, Row, Tappable, type IconName} from '@skyperch/app/components/core';
import {BoldBodyText, BoldSmallText, CaptionText, HeavySmallText, SmallText, TitleText} from '@skyperch/app/components/text';
import {useNow} from '@skyperch/app/hooks/useNow';
import {formatLocal, formatUtc} from '@skyperch/app/utils/formatTime';
import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';

const MAX_HEIGHT = 252;
const MAX_WINDOW_FRACTION = 0.45;

/** What the strip passes to each of its cards. */
export interface CardControls {
  pager: ReactNode;
  /** Puts the controls beside the title instead of in a footer. */
  isWide: boolean;
  onClose: () => void;
}

interface CardAction {
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface DetailCardProps extends CardControls, CardContent {
  title: string;
  color: string;
  action?: CardAction;
}

function listDefinedEntries(values: CardContent['facts'] = {}): [label: string, value: string][] {
  return Object.entries(values).flatMap(([label, value]) => (value ? [[label, value]] : []));
}

function Facts({facts}: Pick<CardContent, 'facts'>): ReactNode {
  const entries = listDefinedEntries(facts);
  if (entries.length === 0) return null;
  return (
    <Row flexWrap="wrap" alignItems="flex-start" style={{columnGap: 16, rowGap: 4}}>
      {entries.map(([label, value]) => (
        <Column key={label} accessible maxWidth="100%">
          <CaptionText color="text.faint">{label}</CaptionText>
          <BoldBodyText>{value}</BoldBodyText>
        </Column>
      ))}
    </Row>
  );
}

function Times({times}: Pick<CardContent, 'times'>): ReactNode {
  const today = formatLocal(useNow(), 'yyyy-MM-dd');
  const formatLocalTime = (time: string): string => (formatLocal(time, 'yyyy-MM-dd') === today ? formatLocal(time) : formatLocal(time, 'MMM d, h:mm a zzz'));
  return (
    <Row flexWrap="wrap" style={{columnGap: 16}}>
      {listDefinedEntries(times).map(([label, time]) => (
        <SmallText key={label} color="text.secondary">
          {label} <BoldSmallText>{formatLocalTime(time)}</BoldSmallText> · {formatUtc(time)}
        </SmallText>
      ))}
    </Row>
  );
}

function ActionButton({label, icon, onPress}: CardAction): ReactNode {
  return (
    <Tappable onPress={onPress} flexDirection="row" alignItems="center" flexShrink={1} gap={8} px={16}>
      <Icon name={icon} size={18} color="accent" />
      <HeavySmallText color="accent" flexShrink={1}>
        {label}
      </HeavySmallText>
    </Tappable>
  );
}

export function DetailCard({title, color, notice, facts, times, description, action, pager, isWide, onClose}: DetailCardProps): ReactNode {
  const {height, fontScale} = useWindowDimensions();
  const maxHeight = Math.min(MAX_HEIGHT * fontScale, MAX_WINDOW_FRACTION * height);
  const controls = (action || pager) && (
    <Row borderTopWidth={isWide ? 0 : 1} borderColor="rule">
      {action && <ActionButton {...action} />}
      {pager}
    </Row>
  );
  return (
    <Column role="article" aria-label={title} maxHeight={maxHeight} radius="card" overflow="hidden" bg="surface" borderWidth={1} borderColor="rule">
      <Box testID="card-band" height={6} style={{backgroundColor: color}} />
      <Row pl={16} alignItems="flex-start">
        <TitleText role="heading" flex={1} pt={10} pb={6} numberOfLines={2}>
          {title}
        </TitleText>
        {isWide && controls}
        <IconButton icon="close" size={20} color="text.secondary" label="Close card" onPress={onClose} />
      </Row>
      <ScrollView tabIndex={0} nestedScrollEnabled persistentScrollbar>
        <Column gap={8} px={16} pb={12}>
          {notice !== undefined && <BoldSmallText color="warning">{notice}</BoldSmallText>}
          <Facts facts={facts} />
          {times && <Times times={times} />}
          {description ? <SmallText color="text.secondary">{description}</SmallText> : null}
        </Column>
      </ScrollView>
      {!isWide && controls}
    </Column>
  );
}
