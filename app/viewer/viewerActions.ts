import type {ArchivePage, ModeName, SheetName, ViewerSession} from '@skyperch/app/stores/viewerSession';
import type {ViewerChoices} from '@skyperch/app/stores/viewerStore';
import {listPanes} from '@skyperch/app/viewer/allowedChoices';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import type {Satellite} from '@skyperch/domain/satellites';
import {viewerStateSchema, type Pane, type ViewerState} from '@skyperch/domain/viewerState';
import {DEFAULT_VIEW, findView} from '@skyperch/domain/views/catalog';
import type {StoreApi} from 'zustand';

interface ChoiceActions {
  /** Opens the view fitted. One that only the other satellite sees switches to it. */
  chooseView: (viewId: string, bbox?: Bbox) => void;
  /** Goes to CONUS where that satellite cannot see the view. */
  chooseSatellite: (satellite: Satellite) => void;
  /** Sets a pane's product, color table or layers. */
  changePane: (index: number, change: Partial<Pane>) => void;
  choosePaneLayout: (paneLayout: ViewerState['paneLayout']) => void;
  choose: (change: Partial<Pick<ViewerChoices, 'loopFrames' | 'loopHours' | 'parallax' | 'rapid' | 'centerIsLocation'>>) => void;
  moveCamera: (camera: Pick<ViewerChoices, 'center'> & Partial<Pick<ViewerChoices, 'zoom' | 'centerIsLocation'>>) => void;
  /** Opens a favorite, live. */
  restore: (state: ViewerState & {fitted?: boolean}, centerIsLocation?: boolean) => void;
}

interface SessionActions {
  openSheet: (sheet: SheetName) => void;
  closeSheet: () => void;
  startMode: (mode: ModeName) => void;
  endMode: () => void;
  activatePane: (index: number) => void;
  setPlaying: (playing: boolean) => void;
  /** Pauses on the frame nearest to a time. With a page, or null for live, the loop moves there first. */
  showFrame: (scanTime: string | null, archivePage?: ArchivePage | null) => void;
  goLive: () => void;
}

export type ViewerActions = ChoiceActions & SessionActions;

function createChoiceActions(choices: StoreApi<ViewerChoices>, session: StoreApi<ViewerSession>): ChoiceActions {
  function changeWithCamera(change: Partial<ViewerChoices>): void {
    choices.setState(change);
    session.setState(({cameraOrders}) => ({cameraOrders: cameraOrders + 1}));
  }

  return {
    chooseView: (viewId, bbox) => {
      const {satellite} = choices.getState();
      const {satellites} = findView(viewId, bbox) ?? DEFAULT_VIEW;
      changeWithCamera({viewId, bbox, satellite: satellites.includes(satellite) ? satellite : (satellites.at(0) ?? satellite), fitted: true, rapid: false});
    },
    chooseSatellite: satellite => {
      const {viewId, bbox, fitted} = choices.getState();
      const view = findView(viewId, bbox);
      // A local view is the same ground from both satellites, so the camera stays for a comparison.
      if (view?.satellites.includes(satellite)) changeWithCamera({satellite, fitted: fitted || view.grid.kind !== 'local'});
      else changeWithCamera({satellite, viewId: DEFAULT_VIEW.id, bbox: undefined, fitted: true});
    },
    changePane: (index, change) => {
      const [first, ...others] = listPanes(choices.getState(), index + 1).map((pane, position) => (position === index ? {...pane, ...change} : pane));
      choices.setState(index === 0 ? first : {otherPanes: others});
    },
    choosePaneLayout: paneLayout => choices.setState(state => ({paneLayout, otherPanes: listPanes(state, paneLayout).slice(1)})),
    choose: change => choices.setState(change),
    moveCamera: camera => changeWithCamera({...camera, fitted: false}),
    restore: (state, centerIsLocation = false) => {
      const unset = {bbox: undefined, colorTable: undefined, otherPanes: undefined, parallax: undefined};
      changeWithCamera({...unset, ...viewerStateSchema.parse(state), fitted: state.fitted ?? false, centerIsLocation, rapid: false});
      session.setState({archivePage: null, playing: true});
    },
  };
}

export function createViewerActions(choices: StoreApi<ViewerChoices>, session: StoreApi<ViewerSession>): ViewerActions {
  return {
    ...createChoiceActions(choices, session),
    openSheet: sheet => session.setState({sheet}),
    closeSheet: () => session.setState({sheet: null}),
    startMode: mode => session.setState({mode, sheet: null}),
    endMode: () => session.setState({mode: null}),
    activatePane: activePane => session.setState({activePane}),
    setPlaying: playing => session.setState({playing}),
    showFrame: (scanTime, archivePage = session.getState().archivePage) => session.setState({playing: false, seek: {scanTime}, archivePage}),
    goLive: () => session.setState({playing: true, seek: {scanTime: null}, archivePage: null}),
  };
}
