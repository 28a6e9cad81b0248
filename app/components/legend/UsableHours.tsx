import {Icon, Row} from '@skyperch/app/components/core';
import {CaptionText} from '@skyperch/app/components/text';
import type {Product} from '@skyperch/domain/products/product';
import type {ReactNode} from 'react';

const DAY_ONLY = {icon: 'sunny-outline', text: 'Day only'} as const;
const NIGHT_ONLY = {icon: 'moon-outline', text: 'Night only'} as const;
const ALWAYS = {icon: 'time-outline', text: 'Works day and night'} as const;

export function UsableHours({product}: {product: Product}): ReactNode {
  const {icon, text} = product.nightCounterpart ? DAY_ONLY : product.dayCounterpart ? NIGHT_ONLY : ALWAYS;
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} color="text.secondary" />
      <CaptionText color="text.secondary">{text}</CaptionText>
    </Row>
  );
}
