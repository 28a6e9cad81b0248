import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

export function ShareButton(): ReactNode {
  const {openSheet} = useViewer();
  const openShareSheet = (): void => openSheet('share');
  return <RailButton icon="share-outline" label="Share" onPress={openShareSheet} />;
}
