import {useNavigation} from '@react-navigation/native';
import type {BillingService, PlanOffer} from '@skyperch/app/accounts/billingService';
import {notify} from '@skyperch/app/components/content/Notices';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {scheduleSync} from '@skyperch/app/sync/useSync';
import type {Plan} from '@skyperch/domain/accounts/entitlement';
import {HOUR} from '@skyperch/domain/time';
import {type UseMutationResult, type UseQueryResult, useMutation, useQuery} from '@tanstack/react-query';

const showError = (error: Error): void => notify('error', error.message);

export function usePlanOffers(billing: BillingService): UseQueryResult<PlanOffer[]> {
  return useQuery({queryKey: ['planOffers'], queryFn: () => billing.getPlans(), staleTime: HOUR});
}

export function usePurchase(billing: BillingService): UseMutationResult<void, Error, Plan> {
  const {queryClient} = useRuntime();
  // Sync retries until it has read the entitlement, so a connection lost after payment is not reported as a failed purchase.
  return useMutation({mutationFn: plan => billing.startPurchase(plan), onSuccess: () => scheduleSync(queryClient)});
}

/** A purchase belongs to an account, so `restorePurchases` opens Sign in for a signed-out user. */
export function useRestorePurchases(): {restorePurchases: () => void; isRestoring: boolean} {
  const {account} = useRuntime();
  const navigation = useNavigation();
  const {mutate, isPending} = useMutation({
    mutationFn: async () => {
      await account.billing?.restore();
      await account.refreshEntitlement();
      if (account.statusStore.getState().tier === 'pro') notify('success', 'Skyperch Pro is active.');
      else notify('info', 'No active subscription was found for this account.');
    },
    onError: showError,
  });
  return {restorePurchases: () => (account.statusStore.getState().user ? mutate() : navigation.navigate('signIn')), isRestoring: isPending};
}

export function useManageSubscription(): () => void {
  const {billing} = useRuntime().account;
  return () => {
    if (billing) billing.manage().catch(showError);
    else notify('info', 'Change or cancel your plan in the store where you subscribed.');
  };
}
