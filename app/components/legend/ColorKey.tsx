import {Box, Column, Row} from '@skyperch/app/components/core';
import {BAR_HEIGHT} from '@skyperch/app/components/legend/ColorScale';
import {HeavyCaptionText, SmallText} from '@skyperch/app/components/text';
import type {KeyEntry} from '@skyperch/app/content/products/productText';
import type {ReactNode} from 'react';

const ENTRIES_IN_STRIP = 4;

/** The leading colors of a key, side by side. */
export function KeyStrip({entries}: {entries: KeyEntry[]}): ReactNode {
  return (
    <Row gap={4}>
      {entries.slice(0, ENTRIES_IN_STRIP).map(([color, label]) => (
        <Column key={label} flexGrow={1} flexShrink={1} gap={2}>
          <Box height={BAR_HEIGHT} radius="input" borderWidth={1} borderColor="rule" style={{backgroundColor: color}} />
          <HeavyCaptionText align="center" numberOfLines={1}>
            {label}
          </HeavyCaptionText>
        </Column>
      ))}
    </Row>
  );
}

export function KeyList({entries}: {entries: KeyEntry[]}): ReactNode {
  return (
    <Column role="list" gap={8}>
      {entries.map(([color, label, meaning]) => (
        <Row key={label} role="listitem" gap={12}>
          <Box width={24} height={24} radius="input" borderWidth={1} borderColor="border" style={{backgroundColor: color}} />
          <SmallText flex={1}>{meaning}</SmallText>
        </Row>
      ))}
    </Column>
  );
}
