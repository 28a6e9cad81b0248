import {ListRow} from '@skyperch/app/components/content/ListRow';
import {ProLock} from '@skyperch/app/components/content/ProLock';
import {Column, Icon, Row} from '@skyperch/app/components/core';
import {SmallText} from '@skyperch/app/components/text';
import {useState, type ReactNode} from 'react';

interface ViewFolderProps {
  title: string;
  leading: ReactNode;
  isLocked: boolean;
  startsOpen: boolean;
  children: ReactNode[];
}

/** A group of views folded into one row, so that every group fits on the first screen. */
export function ViewFolder({title, leading, isLocked, startsOpen, children}: ViewFolderProps): ReactNode {
  const [isOpen, setOpen] = useState(startsOpen);
  const toggle = (): void => setOpen(!isOpen);
  const marks = (
    <Row gap={12}>
      <SmallText color="text.faint">{children.length}</SmallText>
      {isLocked && <ProLock />}
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="text.faint" />
    </Row>
  );
  return (
    <>
      <ListRow title={title} leading={leading} trailing={marks} aria-expanded={isOpen} onPress={toggle} py={8} />
      {isOpen && <Column bg="surface">{children}</Column>}
    </>
  );
}
