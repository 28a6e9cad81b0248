import {Column, Row} from '@skyperch/app/components/core';
import {CaptionText, HeavySmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export interface ReadoutItem {
  label: string;
  value: string;
  color?: string;
}

export function toValueText(items: ReadoutItem[]): string {
  return items.map(({label, value}) => `${label} ${value}`).join(', ');
}

/** The values at a chart's cursor. It sits above the chart, where the finger does not cover it. */
export function ChartReadout({items}: {items: ReadoutItem[]}): ReactNode {
  return (
    <Row alignItems="flex-start" flexWrap="wrap" justifyContent="space-between" gap={4}>
      {items.map(({label, value, color}) => (
        <Column key={label} minWidth={56}>
          <CaptionText color="text.faint">{label}</CaptionText>
          <HeavySmallText style={color !== undefined && {color}}>{value}</HeavySmallText>
        </Column>
      ))}
    </Row>
  );
}
