import {Button} from '@skyperch/app/components/content/Button';
import {Dialog} from '@skyperch/app/components/content/Dialog';
import {FormError} from '@skyperch/app/components/form/FormError';
import {BodyText} from '@skyperch/app/components/text';
import type {ReactNode} from 'react';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isPending?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for confirmation of a destructive action. */
export function ConfirmDialog({title, message, confirmLabel, isPending, errorMessage, onConfirm, onClose}: ConfirmDialogProps): ReactNode {
  const actions = (
    <>
      <Button label={confirmLabel} kind="destructive" busy={isPending} onPress={onConfirm} />
      <Button label="Cancel" kind="quiet" onPress={onClose} />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      <BodyText color="text.secondary">{message}</BodyText>
      <FormError message={errorMessage} />
    </Dialog>
  );
}
