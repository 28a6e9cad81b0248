import {Button} from '@skyperch/app/components/content/Button';
import {Dialog} from '@skyperch/app/components/content/Dialog';
import {IconButton} from '@skyperch/app/components/content/IconButton';
import type {TappableProps} from '@skyperch/app/components/core';
import {BodyText} from '@skyperch/app/components/text';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import type {ReactNode} from 'react';

interface InfoButtonProps extends TappableProps {
  title: string;
  text: string;
}

/** An info icon that opens a short explanation. Children follow the text. */
export function InfoButton({title, text, children, ...props}: InfoButtonProps): ReactNode {
  const {isOpen, open, close} = useDisclosure();
  return (
    <>
      <IconButton icon="information-circle-outline" size={20} color="accent" label={`About ${title}`} onPress={open} {...props} />
      {isOpen && (
        <Dialog title={title} onClose={close} actions={<Button label="Done" kind="primary" onPress={close} />}>
          <BodyText color="text.secondary">{text}</BodyText>
          {children}
        </Dialog>
      )}
    </>
  );
}
