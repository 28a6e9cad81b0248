import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {RegionEditor} from '@skyperch/app/components/regions/RegionEditor';
import type {StackRoutes} from '@skyperch/app/routes';
import {useCustomRegions} from '@skyperch/app/sync/useCustomRegions';
import type {ReactNode} from 'react';

export function RegionEditorScreen({route}: NativeStackScreenProps<StackRoutes, 'regionEditor'>): ReactNode {
  const region = useCustomRegions().find(({id}) => id === route.params?.regionId);
  return <RegionEditor region={region} />;
}
