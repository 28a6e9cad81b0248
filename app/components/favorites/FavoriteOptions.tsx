import {Icon, type IconName, Row, Tappable, type TappableProps} from '@skyperch/app/components/core';
import {ConfirmDialog} from '@skyperch/app/components/form/ConfirmDialog';
import {NameDialog} from '@skyperch/app/components/form/NameDialog';
import {HeavyCaptionText} from '@skyperch/app/components/text';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {type FavoriteItem, useFavorites} from '@skyperch/app/sync/useFavorites';
import type {ColorToken} from '@skyperch/app/theme/colors';
import type {ReactNode} from 'react';

interface OptionButtonProps extends TappableProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
}

function OptionButton({icon, label, color = 'accent', ...props}: OptionButtonProps): ReactNode {
  return (
    <Tappable flex={1} alignItems="center" gap={2} py={8} {...props}>
      <Icon name={icon} size={20} color={color} />
      <HeavyCaptionText color={color} align="center">
        {label}
      </HeavyCaptionText>
    </Tappable>
  );
}

/** The alternative to dragging, for keyboards and screen readers. */
function MoveButtons({favoriteId}: {favoriteId: string}): ReactNode {
  const {records} = useRuntime();
  const activeItems = useFavorites().countedItems.filter(item => item.status === 'active');
  if (activeItems.length < 2) return null;

  const index = activeItems.findIndex(item => item.favorite.id === favoriteId);
  const moveUp = (): void => records.moveFavorite(favoriteId, index - 1);
  const moveDown = (): void => records.moveFavorite(favoriteId, index + 1);
  return (
    <>
      <OptionButton icon="arrow-up-outline" label="Move up" disabled={index === 0} onPress={moveUp} />
      <OptionButton icon="arrow-down-outline" label="Move down" disabled={index === activeItems.length - 1} onPress={moveDown} />
    </>
  );
}

/** The row of actions in an expanded favorite card. */
export function FavoriteOptions({favorite: {id, name}, status}: FavoriteItem): ReactNode {
  const {records} = useRuntime();
  const renameDialog = useDisclosure();
  const deleteDialog = useDisclosure();
  const makeActive = (): void => records.moveFavorite(id, 0);
  const renameFavorite = (newName: string): void => records.updateRecord('favorites', id, {name: newName});
  const deleteFavorite = (): void => records.updateRecord('favorites', id, {deleted: true});

  return (
    <Row alignItems="stretch" borderTopWidth={1} borderColor="rule">
      {status === 'readOnly' ? (
        <OptionButton icon="checkmark-circle-outline" label="Make active" onPress={makeActive} />
      ) : (
        <OptionButton icon="create-outline" label="Rename" onPress={renameDialog.open} />
      )}
      {status === 'active' && <MoveButtons favoriteId={id} />}
      <OptionButton icon="trash-outline" label="Delete" color="error" onPress={deleteDialog.open} />
      {renameDialog.isOpen && <NameDialog title="Rename favorite" initialName={name} onSave={renameFavorite} onClose={renameDialog.close} />}
      {deleteDialog.isOpen && (
        <ConfirmDialog
          title="Delete this favorite?"
          message={`“${name}” will be gone for good.`}
          confirmLabel="Delete favorite"
          onConfirm={deleteFavorite}
          onClose={deleteDialog.close}
        />
      )}
    </Row>
  );
}
