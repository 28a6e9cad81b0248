import {Button} from '@skyperch/app/components/content/Button';
import {Dialog} from '@skyperch/app/components/content/Dialog';
import {Row} from '@skyperch/app/components/core';
import {TextField} from '@skyperch/app/components/form/TextField';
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

  const actions = (
    <Row gap={8}>
      <Button label="Cancel" kind="quiet" flex={1} onPress={onClose} />
      <Button label="Save" kind="primary" flex={1} onPress={submitForm} />
    </Row>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      <TextField control={control} name="name" label="Name" autoFocus selectTextOnFocus enterKeyHint="done" onSubmitEditing={submitForm} />
      {children}
    </Dialog>
  );
}
