import type {Runtime} from '@skyperch/app/runtime';
import {FIRST_LAUNCH, type ViewerChoices} from '@skyperch/app/stores/viewerStore';
import type {Draft} from '@skyperch/app/sync/recordRepository';
import {bboxCenter} from '@skyperch/domain/geo/coordinates';
import type {Favorite} from '@skyperch/domain/sync/records';
import {viewerStateSchema} from '@skyperch/domain/viewerState';
import {homeBox} from '@skyperch/domain/views/boxes';
import {DEFAULT_VIEW, findView} from '@skyperch/domain/views/catalog';
import {randomUUID} from 'expo-crypto';

type FavoriteServices = Pick<Runtime, 'viewer' | 'records'>;

/** The Viewer's state as a new favorite. A camera centered on the device location is replaced by the view's own center, fitted. */
function createFavoriteDraft(choices: ViewerChoices, name: string): Draft<'favorites'> {
  const draft = {...viewerStateSchema.parse(choices), id: randomUUID(), name, fitted: choices.fitted};
  if (!choices.centerIsLocation) return draft;
  const view = findView(choices.viewId, choices.bbox) ?? DEFAULT_VIEW;
  return {...draft, center: bboxCenter(homeBox(view, choices.satellite)), zoom: FIRST_LAUNCH.zoom, fitted: true};
}

export function saveFavorite({viewer, records}: FavoriteServices, name: string): void {
  const choices = viewer.choices.getState();
  const {center, zoom, fitted, centerIsLocation} = choices;
  records.addRecord('favorites', createFavoriteDraft(choices, name), centerIsLocation && !fitted ? {center, zoom} : undefined);
}

export function restoreFavorite({viewer, records}: FavoriteServices, favorite: Favorite): void {
  const privateCamera = records.store.getState().privateCameras[favorite.id];
  if (privateCamera) viewer.restore({...favorite, ...privateCamera, fitted: false}, true);
  else viewer.restore(favorite);
}
