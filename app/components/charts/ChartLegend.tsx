import {Box, Row} from '@skyperch/app/components/core';
import {CaptionText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

export interface LegendItem {
  label: string;
  color: string;
  isArea?: boolean;
}

export function ChartLegend({items}: {items: LegendItem[]}): ReactNode {
  return (
    <Row flexWrap="wrap" justifyContent="center" style={{columnGap: 12}}>
      {items.map(({label, color, isArea}) => (
        <Row key={label} gap={4}>
          <Box width={12} height={isArea ? 12 : 3} radius="input" style={{backgroundColor: color}} />
          <CaptionText color="text.secondary">{label}</CaptionText>
        </Row>
      ))}
    </Row>
  );
}
