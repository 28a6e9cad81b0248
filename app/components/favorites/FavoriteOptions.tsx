import {Button} from '@skyperch/app/components/content/Button';
import {Dialog} from '@skyperch/app/components/content/Dialog';
import {ListRow} from '@skyperch/app/components/content/ListRow';
import {Column, Icon, type IconName} from '@skyperch/app/components/core';
import {ConfirmDialog} from '@skyperch/app/components/form/ConfirmDialog';
import {NameDialog} from '@skyperch/app/components/form/NameDialog';
import {SmallText} from '@skyperch/app/components/text';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {FavoriteItem} from '@skyperch/app/sync/useFavorites';
import type {ColorToken} from '@skyperch/app/theme/colors';
import {type ReactNode, useState} from 'react';

interface FavoriteOptionsProps {
  item: FavoriteItem;
  /** The list that `item` can be moved in. It does not contain a device-only item. */
  countedItems: FavoriteItem[];
  onClose: () => void;
}

function OptionRow({icon, label, color = 'text', onPress}: {icon: IconName; label: string; color?: ColorToken; onPress: () => void}): ReactNode {
  return <ListRow title={label} titleColor={color} leading={<Icon name={icon} size={20} color={color} />} trailing={null} px={4} onPress={onPress} />;
}

/** Rename, delete, and the alternative to dragging for keyboards and screen readers. */
export function FavoriteOptions({item, countedItems, onClose}: FavoriteOptionsProps): ReactNode {
  const {records} = useRuntime();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  const {id, name} = item.favorite;
  const index = countedItems.indexOf(item);
  const isActive = item.status === 'active';

  function moveToIndex(toIndex: number): void {
    records.moveFavorite(id, toIndex);
    onClose();
  }

  function deleteFavorite(): void {
    records.updateRecord('favorites', id, {deleted: true});
    onClose();
  }
  const renameFavorite = (newName: string): void => records.updateRecord('favorites', id, {name: newName});
  const makeActive = (): void => moveToIndex(0);
  const moveUp = (): void => moveToIndex(index - 1);
  const moveDown = (): void => moveToIndex(index + 1);
  const showRenameStep = (): void => setStep('rename');
  const showDeleteStep = (): void => setStep('delete');

  if (step === 'rename') return <NameDialog title="Rename favorite" initialName={name} onSave={renameFavorite} onClose={onClose} />;
  if (step === 'delete')
    return <ConfirmDialog title="Delete this favorite?" message={`“${name}” will be gone for good.`} confirmLabel="Delete" onConfirm={deleteFavorite} onClose={onClose} />;
  return (
    <Dialog title={name} actions={<Button label="Close" kind="quiet" onPress={onClose} />} onClose={onClose}>
      {item.status === 'readOnly' && <SmallText color="text.secondary">Make this your active favorite to open or rename it. You can switch at any time.</SmallText>}
      <Column>
        {item.status === 'readOnly' ? (
          <OptionRow icon="checkmark-circle-outline" label="Make active" onPress={makeActive} />
        ) : (
          <OptionRow icon="create-outline" label="Rename" onPress={showRenameStep} />
        )}
        {isActive && index > 0 && <OptionRow icon="arrow-up-outline" label="Move up" onPress={moveUp} />}
        {isActive && countedItems.at(index + 1)?.status === 'active' && <OptionRow icon="arrow-down-outline" label="Move down" onPress={moveDown} />}
        <OptionRow icon="trash-outline" label="Delete" color="error" onPress={showDeleteStep} />
      </Column>
    </Dialog>
  );
}
