import {IconButton} from '@skyperch/app/components/content/IconButton';
import {Row} from '@skyperch/app/components/core';
import {RowIcon} from '@skyperch/app/components/pickers/RowIcon';
import {ViewRow, type ViewChoosing} from '@skyperch/app/components/pickers/ViewRow';
import type {CustomRegion} from '@skyperch/domain/sync/records';
import {customView} from '@skyperch/domain/views/catalog';
import type {ReactNode} from 'react';

interface RegionRowProps extends ViewChoosing {
  region: CustomRegion;
  onEdit: (regionId: string) => void;
}

export function RegionRow({region, onEdit, ...choosing}: RegionRowProps): ReactNode {
  const edit = (): void => onEdit(region.id);
  return (
    <Row borderBottomWidth={1} borderColor="rule">
      <ViewRow view={{...customView(region.bbox), name: region.name}} leading={<RowIcon name="crop-outline" />} flex={1} borderBottomWidth={0} {...choosing} />
      <IconButton icon="create-outline" size={20} color="accent" label={`Edit ${region.name}`} onPress={edit} mx={4} />
    </Row>
  );
}
