import {createStore, type StoreApi} from 'zustand';

export type SheetName = 'loop' | 'panes' | 'layers' | 'featureText' | 'share';
export type ModeName = 'draw' | 'measure' | 'inspector' | 'sounding' | 'crossSection' | 'timeSeries' | 'followStorm';

/** A stretch of the archive: the scans up to an instant, or those after it. */
export type ArchivePage = {to: string} | {after: string};

/** What the Viewer is doing now. A launch starts it afresh. */
export interface ViewerSession {
  sheet: SheetName | null;
  mode: ModeName | null;
  isCardOpen: boolean;
  /** The pane that was touched last. */
  activePane: number;
  playing: boolean;
  /** Null while the loop is live. */
  archivePage: ArchivePage | null;
  /** The latest order to show a frame, where a null time means the newest. */
  seek: {scanTime: string | null};
  /** Counts the orders to put the camera where the choices say. */
  cameraOrders: number;
}

export function createViewerSession(): StoreApi<ViewerSession> {
  return createStore<ViewerSession>(() => ({sheet: null, mode: null, isCardOpen: false, activePane: 0, playing: true, archivePage: null, seek: {scanTime: null}, cameraOrders: 0}));
}
