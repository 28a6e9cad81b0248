import {FormDialog} from '@skyperch/app/components/form/FormDialog';
import {FormInput} from '@skyperch/app/components/form/FormInput';
import {useNameForm} from '@skyperch/app/components/form/useNameForm';
import type {ReactNode} from 'react';

interface NameDialogProps {
  title: string;
  initialName: string;
  onSave: (name: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

export function NameDialog({title, initialName, onSave, onClose, children}: NameDialogProps): ReactNode {
  const {control, handleSubmit} = useNameForm(initialName);

  function saveAndClose({name}: {name: string}): void {
    onSave(name);
    onClose();
  }
  const submitForm = (): void => void handleSubmit(saveAndClose)();

  return (
    <FormDialog title={title} submitLabel="Save" onSubmit={submitForm} onClose={onClose}>
      <FormInput control={control} name="name" label="Name" autoFocus selectTextOnFocus enterKeyHint="done" onSubmitEditing={submitForm} />
      {children}
    </FormDialog>
  );
}
