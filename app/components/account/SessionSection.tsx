import {useTier} from '@skyperch/app/accounts/useTier';
import {AccountSection} from '@skyperch/app/components/account/AccountSection';
import {ListRow} from '@skyperch/app/components/content/ListRow';
import {Icon} from '@skyperch/app/components/core';
import {ConfirmDialog} from '@skyperch/app/components/form/ConfirmDialog';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {getReplica} from '@skyperch/app/sync/recordRepository';
import {EMPTY_REPLICA} from '@skyperch/app/sync/replica';
import type {User} from '@skyperch/domain/accounts/signIn';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

interface SessionDialogProps {
  user: User;
  onClose: () => void;
}

function SignOutDialog({user, onClose}: SessionDialogProps): ReactNode {
  const {account, records} = useRuntime();
  const hasUnsentWrites = useStore(records.store, state => getReplica(state, user.id).queue.length > 0);
  const message = hasUnsentWrites
    ? 'Some of your changes haven’t synced yet. They will sync the next time you sign in on this device.'
    : 'Your favorites and regions stay in your account, and leave this device until you sign in again.';
  return <ConfirmDialog title="Sign out?" message={message} confirmLabel="Sign out" onConfirm={account.signOut} onClose={onClose} />;
}

function DeleteAccountDialog({user, onClose}: SessionDialogProps): ReactNode {
  const {account, records} = useRuntime();
  const {mutate, isPending, error} = useMutation({mutationFn: account.deleteAccount, onSuccess: () => records.updateReplica(user.id, () => EMPTY_REPLICA)});
  const deleteAccount = (): void => mutate();
  const billingWarning = useTier() === 'pro' ? ' It doesn’t stop billing, so cancel your subscription first.' : '';
  return (
    <ConfirmDialog
      title="Delete your account?"
      message={`This erases ${user.email} with its favorites and regions, on every device. It can’t be undone.${billingWarning}`}
      confirmLabel="Delete account"
      isPending={isPending}
      errorMessage={error?.message}
      onConfirm={deleteAccount}
      onClose={onClose}
    />
  );
}

export function SessionSection({user}: {user: User}): ReactNode {
  const signOutDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  return (
    <AccountSection title="Your account">
      <ListRow title="Sign out" leading={<Icon name="log-out-outline" size={20} />} onPress={signOutDialog.open} />
      <ListRow title="Delete account" titleColor="error" leading={<Icon name="trash-outline" size={20} color="error" />} borderBottomWidth={0} onPress={deleteDialog.open} />
      {signOutDialog.isOpen && <SignOutDialog user={user} onClose={signOutDialog.close} />}
      {deleteDialog.isOpen && <DeleteAccountDialog user={user} onClose={deleteDialog.close} />}
    </AccountSection>
  );
}
