import type {ViewerSession} from '@skyperch/app/stores/viewerSession';
import type {CrossSectionVariable} from '@skyperch/domain/analysis/crossSection';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {ParcelType} from '@skyperch/domain/thermodynamics/analyzeSounding';
import {createStore, type StoreApi} from 'zustand';

interface ToolSelection {
  /** The active tool's points as of the last tap or completed drag. */
  points: LatLon[];
  /** Equal to `points`, except that it follows a drag in progress. */
  markerPoints: LatLon[];
  /** The frame that was showing when `points` last changed. */
  scanTime: string | null;
  hasTappedSpace: boolean;
}

export interface ToolState extends ToolSelection {
  parcelType: ParcelType;
  crossSectionVariable: CrossSectionVariable;
  seriesProductId: string;
  /** An index into the radius choices, which differ by unit system. */
  seriesRadiusIndex: number;
  keepsStormCentered: boolean;
}

export const EMPTY_SELECTION: ToolSelection = {points: [], markerPoints: [], scanTime: null, hasTappedSpace: false};

/** Options last until the app closes. The selection is cleared whenever the Viewer's mode changes. */
export function createToolStore(session: StoreApi<ViewerSession>): StoreApi<ToolState> {
  const store = createStore<ToolState>(() => ({
    ...EMPTY_SELECTION,
    parcelType: 'surface',
    crossSectionVariable: 'theta-e',
    seriesProductId: 'c13',
    seriesRadiusIndex: 1,
    keepsStormCentered: false,
  }));
  session.subscribe((next, previous) => {
    if (next.mode !== previous.mode) store.setState(EMPTY_SELECTION);
  });
  return store;
}
