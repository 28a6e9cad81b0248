import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useTier} from '@skyperch/app/accounts/useTier';
import {notify} from '@skyperch/app/components/content/Notices';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useEffect, useState} from 'react';

/** When the tier changes to Pro, closes the calling screen and runs the action that `useProGate` deferred. */
export function useResumeAfterUpgrade(): void {
  const navigation = useNavigation();
  const {paywallStore} = useRuntime().account;
  const tier = useTier();
  const [initialTier] = useState(tier);
  // The Sign in screen may be on top when the tier changes. It closes itself first.
  const shouldResume = useIsFocused() && initialTier === 'free' && tier === 'pro';

  useEffect(() => {
    if (!shouldResume) return;
    const {pendingAction} = paywallStore.getState();
    navigation.goBack();
    notify('success', 'Skyperch Pro is active.');
    pendingAction?.();
  }, [shouldResume, navigation, paywallStore]);

  useEffect(() => () => paywallStore.setState({}, true), [paywallStore]);
}
