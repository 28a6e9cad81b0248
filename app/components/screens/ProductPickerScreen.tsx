import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {ProductPicker} from '@skyperch/app/components/pickers/ProductPicker';
import type {StackRoutes} from '@skyperch/app/routes';
import {useAllowedChoices, useViewer} from '@skyperch/app/viewer/useViewer';
import type {Pane} from '@skyperch/domain/viewerState';
import type {ReactNode} from 'react';

export function ProductPickerScreen({navigation, route}: NativeStackScreenProps<StackRoutes, 'productPicker'>): ReactNode {
  const viewer = useViewer();
  const {satellite, panes} = useAllowedChoices();
  // A link may name a pane that is not on screen.
  const paneIndex = route.params?.pane !== undefined && route.params.pane in panes ? route.params.pane : 0;

  function apply(change: Partial<Pane>): void {
    viewer.changePane(paneIndex, change);
    navigation.goBack();
  }
  const chooseProduct = (productId: string): void => apply({productId});
  const chooseColorTable = (colorTable: string): void => apply({colorTable});

  return <ProductPicker satellite={satellite} pane={panes[paneIndex]} onChooseProduct={chooseProduct} onChooseColorTable={chooseColorTable} />;
}
