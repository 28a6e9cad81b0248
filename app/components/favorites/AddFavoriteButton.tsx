import {useProGate} from '@skyperch/app/accounts/useTier';
import {Button} from '@skyperch/app/components/content/Button';
import {notify} from '@skyperch/app/components/content/Notices';
import {NameDialog} from '@skyperch/app/components/form/NameDialog';
import {SmallText} from '@skyperch/app/components/text';
import {describeImagery} from '@skyperch/app/content/favorites';
import {useDisclosure} from '@skyperch/app/hooks/useDisclosure';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {saveFavorite} from '@skyperch/app/sync/favoriteActions';
import {useCustomRegions} from '@skyperch/app/sync/useCustomRegions';
import {checkFavoriteCount} from '@skyperch/domain/sync/limits';
import {shortenName} from '@skyperch/domain/sync/records';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';

function AddFavoriteDialog({onClose}: {onClose: () => void}): ReactNode {
  const runtime = useRuntime();
  const choices = useStore(runtime.viewer.choices);
  const imagery = describeImagery(choices, useCustomRegions());
  const addFavorite = (name: string): void => saveFavorite(runtime, name);
  return (
    <NameDialog title="Add a favorite" initialName={shortenName(imagery)} onSave={addFavorite} onClose={onClose}>
      <SmallText color="text.secondary">Saves the Viewer as it is now: its view, panes, layers, loop and map position.</SmallText>
      {choices.centerIsLocation && (
        <SmallText color="text.secondary">The map is on your location, so that position stays on this device. Other devices open the whole view.</SmallText>
      )}
    </NameDialog>
  );
}

/** At the tier limit, it opens the Paywall for a free user and shows an error to a Pro user. */
export function AddFavoriteButton({favoriteCount}: {favoriteCount: number}): ReactNode {
  const runWithPro = useProGate();
  const dialog = useDisclosure();

  function startAddingAsPro(): void {
    const limitMessage = checkFavoriteCount(favoriteCount, 'pro');
    if (limitMessage) notify('error', limitMessage);
    else dialog.open();
  }

  function startAdding(): void {
    const limitMessage = checkFavoriteCount(favoriteCount, 'free');
    if (limitMessage) runWithPro(startAddingAsPro, limitMessage);
    else dialog.open();
  }

  return (
    <>
      <Button label="Add" aria-label="Add current view" kind="primary" icon="add" onPress={startAdding} />
      {dialog.isOpen && <AddFavoriteDialog onClose={dialog.close} />}
    </>
  );
}
