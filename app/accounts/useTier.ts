import {useNavigation} from '@react-navigation/native';
import type {Tier} from '@skyperch/domain/tiers';

/** Without an account, everyone is on the free tier. */
export function useTier(): Tier {
  return 'free';
}

/** Runs a Pro action, or opens the Paywall in its place. */
export function useProGate(): (action: () => void) => void {
  const navigation = useNavigation();
  const tier = useTier();
  return action => (tier === 'pro' ? action() : navigation.navigate('paywall'));
}
