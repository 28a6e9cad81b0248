import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {ConfirmDialog} from '@skyperch/app/components/form/ConfirmDialog';
import {type ReactNode, useState} from 'react';

/** While `hasChanges` is true, asks for confirmation before the screen closes. */
export function DiscardPrompt({hasChanges}: {hasChanges: boolean}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  const closeDialog = (): void => setBlockedAction(undefined);
  const discardChanges = (): void => navigation.dispatch(blockedAction);
  return <ConfirmDialog title="Discard your changes?" message="They haven’t been saved." confirmLabel="Discard" onConfirm={discardChanges} onClose={closeDialog} />;
}
