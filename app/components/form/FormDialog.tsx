import {Button} from '@skyperch/app/components/content/Button';
import {Dialog} from '@skyperch/app/components/content/Dialog';
import {Row} from '@skyperch/app/components/core';
import type {ReactNode} from 'react';

interface FormDialogProps {
  title: string;
  submitLabel: string;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormDialog({submitLabel, onSubmit, ...dialogProps}: FormDialogProps): ReactNode {
  const actions = (
    <Row gap={8}>
      <Button label="Cancel" kind="quiet" flex={1} onPress={dialogProps.onClose} />
      <Button label={submitLabel} kind="primary" flex={1} onPress={onSubmit} />
    </Row>
  );
  return <Dialog {...dialogProps} actions={actions} />;
}
