import {createDrawingStore, type DrawingState} from '@skyperch/app/field/drawingStore';
import {trackCenterIsLocation} from '@skyperch/app/field/locationPrivacy';
import type {Viewer} from '@skyperch/app/viewer/openViewer';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createStore, type StoreApi} from 'zustand';

interface LocationState {
  lastFix: {position: LatLon; time: number} | null;
}

/** State of Draw and Locate. It lasts for the session, and is neither stored nor sent. */
export interface Field {
  drawingStore: StoreApi<DrawingState>;
  locationStore: StoreApi<LocationState>;
}

export function createField(viewer: Viewer): Field {
  const drawingStore = createDrawingStore();
  drawingStore.subscribe(({drawings}) => viewer.map.state.setState({drawings}));
  trackCenterIsLocation(viewer);
  return {drawingStore, locationStore: createStore<LocationState>(() => ({lastFix: null}))};
}
