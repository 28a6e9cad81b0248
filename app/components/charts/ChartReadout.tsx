import {Column, Row} from '@skyperch/app/components/core';
import {CaptionText, HeavySmallText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export interface ReadoutItem {
  label: string;
  value: string;
  color?: string;
  /** Keeps neighboring items still while a value's length changes. */
  minWidth?: number;
}

export function toValueText(items: ReadoutItem[]): string {
  return items.map(({label, value}) => `${label} ${value}`).join(', ');
}

/** The values at a chart's cursor. It sits above the chart, where the finger does not cover it. */
export function ChartReadout({items}: {items: ReadoutItem[]}): ReactNode {
  return (
    <Row alignItems="flex-start" flexWrap="wrap" justifyContent="space-between" gap={8}>
      {items.map(({label, value, color, minWidth = 56}) => (
        <Column key={label} minWidth={minWidth}>
          <CaptionText color="text.faint">{label}</CaptionText>
          <HeavySmallText style={color !== undefined && {color}}>{value}</HeavySmallText>
        </Column>
      ))}
    </Row>
  );
}
