import {useNavigation} from '@react-navigation/native';
import type {BillingService, PlanOffer} from '@skyperch/app/accounts/billingService';
import {useAccountStatus} from '@skyperch/app/accounts/useAccountStatus';
import {usePlanOffers, usePurchase} from '@skyperch/app/accounts/useBilling';
import {Button} from '@skyperch/app/components/content/Button';
import {RequestStatus} from '@skyperch/app/components/content/RequestStatus';
import {Column, Row} from '@skyperch/app/components/core';
import {FormError} from '@skyperch/app/components/form/FormError';
import {PlanOption} from '@skyperch/app/components/paywall/PlanOption';
import {PurchasesUnavailable} from '@skyperch/app/components/paywall/PurchasesUnavailable';
import {computeDiscountPercent, formatPrice} from '@skyperch/app/components/paywall/prices';
import {CaptionText} from '@skyperch/app/components/text';
import {type Entitlement, type Plan, TRIAL_DAYS} from '@skyperch/domain/accounts/entitlement';
import {type ReactNode, useState} from 'react';

function describeTerms(offer: PlanOffer, entitlement: Entitlement | undefined): string {
  const renewalTerms = `${formatPrice(offer)} until you cancel`;
  if (!entitlement) return `${TRIAL_DAYS} days free for new subscribers, then ${renewalTerms}.`;
  return entitlement.trialAvailable ? `${TRIAL_DAYS} days free, then ${renewalTerms}.` : `You’ve had your free trial. Pro is ${renewalTerms}.`;
}

export function PurchaseForm({billing}: {billing: BillingService}): ReactNode {
  const navigation = useNavigation();
  const {user, entitlement} = useAccountStatus();
  const offersQuery = usePlanOffers(billing);
  const purchase = usePurchase(billing);
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');

  const offers = offersQuery.data;
  if (!offers) return <RequestStatus query={offersQuery} />;
  const selectedOffer = offers.find(({plan}) => plan === selectedPlan) ?? offers.at(0);
  if (!selectedOffer) return <PurchasesUnavailable />;

  const startPurchase = (): void => (user ? purchase.mutate(selectedOffer.plan) : navigation.navigate('signIn'));
  const purchaseLabel = entitlement?.trialAvailable === false ? 'Subscribe' : 'Start free trial';

  return (
    <Column gap={8}>
      <Row role="radiogroup" aria-label="Plan" alignItems="stretch" flexWrap="wrap" gap={8}>
        {offers.map(offer => (
          <PlanOption key={offer.plan} offer={offer} discountPercent={computeDiscountPercent(offer, offers)} isSelected={offer === selectedOffer} onSelect={setSelectedPlan} />
        ))}
      </Row>
      <Button label={user ? purchaseLabel : 'Sign in to start free trial'} kind="primary" busy={purchase.isPending} onPress={startPurchase} />
      <FormError message={purchase.error?.message} />
      <CaptionText color="text.secondary" align="center">
        {describeTerms(selectedOffer, entitlement)}
      </CaptionText>
    </Column>
  );
}
