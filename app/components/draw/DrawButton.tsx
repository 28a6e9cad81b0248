import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {useViewer} from '@skyperch/app/viewer/useViewer';
import type {ReactNode} from 'react';

export function DrawButton(): ReactNode {
  const {startMode} = useViewer();
  const startDrawing = (): void => startMode('draw');
  return <RailButton icon="brush-outline" label="Draw" onPress={startDrawing} />;
}
