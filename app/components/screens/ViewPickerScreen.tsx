import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useProGate} from '@skyperch/app/accounts/useTier';
import {ViewPicker} from '@skyperch/app/components/pickers/ViewPicker';
import type {StackRoutes} from '@skyperch/app/routes';
import {useCustomRegions} from '@skyperch/app/sync/useCustomRegions';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import type {View} from '@skyperch/domain/views/view';
import type {ReactNode} from 'react';

export function ViewPickerScreen({navigation}: NativeStackScreenProps<StackRoutes, 'viewPicker'>): ReactNode {
  const viewer = useViewer();
  const showing = useAllowedChoices();
  const regions = useCustomRegions();
  const runWithPro = useProGate();

  function openView({id, group, grid}: View): void {
    viewer.chooseView(id, group === 'custom' && grid.kind === 'local' ? grid.bbox : undefined);
    navigation.goBack();
  }
  const selectView = (view: View): void => (view.tier === 'pro' ? runWithPro(() => openView(view), `${view.name} is a Pro view.`) : openView(view));
  const editRegion = (regionId?: string): void => navigation.navigate('regionEditor', regionId ? {regionId} : undefined);

  return <ViewPicker showing={showing} regions={regions} onChoose={selectView} onEditRegion={editRegion} />;
}
