import {Button} from '@skyperch/app/components/content/Button';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

/** Ends the active mode. */
export function DoneButton(): ReactNode {
  return <Button label="Done" onPress={useViewer().endMode} py={4} radius="dialog" />;
}
