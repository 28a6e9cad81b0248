import type {AccountStatus} from '@skyperch/app/accounts/account';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

export function useAccountStatus(): AccountStatus {
  return useStore(
    useRuntime().account.statusStore,
    useShallow(status => status),
  );
}
