import {createMapLink, type MapLink} from '@skyperch/app/map/mapLink';
import type {AppServices} from '@skyperch/app/services';
import {createViewerSession, type ViewerSession} from '@skyperch/app/stores/viewerSession';
import {openViewerStore, type ViewerChoices} from '@skyperch/app/stores/viewerStore';
import {createViewerActions, type ViewerActions} from '@skyperch/app/viewer/viewerActions';
import type {StoreApi} from 'zustand';

export interface Viewer extends ViewerActions {
  choices: StoreApi<ViewerChoices>;
  session: StoreApi<ViewerSession>;
  map: MapLink;
}

export async function openViewer(services: AppServices): Promise<Viewer> {
  const choices = await openViewerStore(services);
  const session = createViewerSession();
  return {choices, session, map: createMapLink(services.log), ...createViewerActions(choices, session)};
}
