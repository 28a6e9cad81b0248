import {useProGate} from '@skyperch/app/accounts/useTier';
import {Button} from '@skyperch/app/components/content/Button';
import {notify} from '@skyperch/app/components/content/Notices';
import {NameDialog} from '@skyperch/app/components/form/NameDialog';
import {SmallText} from '@skyperch/app/components/text';
import {RailButton} from '@skyperch/app/components/viewer/RailButton';
import {describeImagery} from '@skyperch/app/content/favorites';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {saveFavorite} from '@skyperch/app/sync/favoriteActions';
import {useCustomRegions} from '@skyperch/app/sync/useCustomRegions';
import {useFavorites} from '@skyperch/app/sync/useFavorites';
import {checkFavoriteCount} from '@skyperch/domain/sync/limits';
import {shortenName} from '@skyperch/domain/sync/records';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

function AddFavoriteDialog({onClose}: {onClose: () => void}): ReactNode {
  const runtime = useRuntime();
  const choices = useStore(runtime.viewer.choices);
  const imagery = describeImagery(choices, useCustomRegions());

  function addFavorite(name: string): void {
    saveFavorite(runtime, name);
    notify('success', 'Saved to Favorites.');
  }

  return (
    <NameDialog title="Add a favorite" initialName={shortenName(imagery)} onSave={addFavorite} onClose={onClose}>
      <SmallText color="text.secondary">Saves the Viewer as it is now: its view, panes, layers, loop and map position.</SmallText>
      {choices.centerIsLocation && (
        <SmallText color="text.secondary">The map is on your location, so that position stays on this device. Other devices open the whole view.</SmallText>
      )}
    </NameDialog>
  );
}

/** At the tier limit, `startAdding` opens the Paywall for a free user and shows an error to a Pro user. The caller renders `dialog`. */
function useAddFavorite(): {startAdding: () => void; dialog: ReactNode} {
  const runWithPro = useProGate();
  const favoriteCount = useFavorites().countedItems.length;
  const {isOpen, open, close} = useDisclosure();

  function startAddingAsPro(): void {
    const limitMessage = checkFavoriteCount(favoriteCount, 'pro');
    if (limitMessage) notify('error', limitMessage);
    else open();
  }

  function startAdding(): void {
    const limitMessage = checkFavoriteCount(favoriteCount, 'free');
    if (limitMessage) runWithPro(startAddingAsPro, limitMessage);
    else open();
  }

  return {startAdding, dialog: isOpen && <AddFavoriteDialog onClose={close} />};
}

export function AddFavoriteButton(): ReactNode {
  const {startAdding, dialog} = useAddFavorite();
  return (
    <>
      <Button label="Add" aria-label="Add current view" kind="primary" icon="add" onPress={startAdding} />
      {dialog}
    </>
  );
}

export function AddFavoriteRailButton(): ReactNode {
  const {startAdding, dialog} = useAddFavorite();
  return (
    <>
      <RailButton icon="star-outline" label="Save as favorite" onPress={startAdding} />
      {dialog}
    </>
  );
}
