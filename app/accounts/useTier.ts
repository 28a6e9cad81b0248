import {useNavigation} from '@react-navigation/native';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {Tier} from '@skyperch/domain/tiers';
import {useStore} from 'zustand';

export function useTier(): Tier {
  return useStore(useRuntime().account.statusStore, status => status.tier);
}

/** Runs `action` for a Pro user. For a free user it opens the Paywall with the sentence `reason`, and runs `action` after they subscribe. */
export function useProGate(): (action: () => void, reason?: string) => void {
  const navigation = useNavigation();
  const {statusStore, paywallStore} = useRuntime().account;
  return (action, reason) => {
    if (statusStore.getState().tier === 'pro') return action();
    paywallStore.setState({reason, pendingAction: action});
    navigation.navigate('paywall');
  };
}
