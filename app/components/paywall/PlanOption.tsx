import type {PlanOffer} from '@skyperch/app/accounts/billingService';
import {Row, Tappable, type TappableProps} from '@skyperch/app/components/core';
import {formatPrice} from '@skyperch/app/components/paywall/prices';
import {BodyText, HeavyBodyText, HeavyCaptionText} from '@skyperch/app/components/text';
import {PLAN_NAMES} from '@skyperch/app/content/account';
import type {Plan} from '@skyperch/domain/accounts/entitlement';
import type {ReactNode} from 'react';

interface PlanOptionProps {
  offer: PlanOffer;
  discountPercent: number;
  isSelected: boolean;
  onSelect: (plan: Plan) => void;
}

export function PlanOption({offer, discountPercent, isSelected, onSelect}: PlanOptionProps): ReactNode {
  const selectPlan = (): void => onSelect(offer.plan);
  const colors: TappableProps = isSelected ? {bg: 'accent.tint', borderColor: 'accent'} : {borderColor: 'border'};
  return (
    <Tappable role="radio" aria-checked={isSelected} onPress={selectPlan} flexGrow={1} minWidth="48%" px={12} py={8} radius="card" borderWidth={2} {...colors}>
      <Row flexWrap="wrap" justifyContent="space-between" gap={4}>
        <HeavyBodyText>{PLAN_NAMES[offer.plan]}</HeavyBodyText>
        {discountPercent > 0 && <HeavyCaptionText color="success">Save {discountPercent}%</HeavyCaptionText>}
      </Row>
      <BodyText>{formatPrice(offer)}</BodyText>
    </Tappable>
  );
}
