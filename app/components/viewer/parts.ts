import {FeatureTextSheet} from '@skyperch/app/components/cards/FeatureTextSheet';
import {MapCards} from '@skyperch/app/components/cards/MapCards';
import {DrawButton} from '@skyperch/app/components/draw/DrawButton';
import {DrawSurface} from '@skyperch/app/components/draw/DrawSurface';
import {DrawToolbar} from '@skyperch/app/components/draw/DrawToolbar';
import {AddFavoriteRailButton} from '@skyperch/app/components/favorites/AddFavoriteButton';
import {HazardNotice} from '@skyperch/app/components/layers/HazardNotice';
import {LayersButton} from '@skyperch/app/components/layers/LayersButton';
import {LayersSheet} from '@skyperch/app/components/layers/LayersSheet';
import {MapOverlays} from '@skyperch/app/components/layers/MapOverlays';
import {LocateButton} from '@skyperch/app/components/locate/LocateButton';
import {LocationMarker} from '@skyperch/app/components/locate/LocationMarker';
import {MeasureButton} from '@skyperch/app/components/measure/MeasureButton';
import {MeasurePanel} from '@skyperch/app/components/measure/MeasurePanel';
import {ShareButton} from '@skyperch/app/components/share/ShareButton';
import {ShareSheet} from '@skyperch/app/components/share/ShareSheet';
import {TOOL_MODES} from '@skyperch/app/components/tools/toolModes';
import {LoopSheet} from '@skyperch/app/components/viewer/LoopSheet';
import {PanesButton, PanesSheet} from '@skyperch/app/components/viewer/PanesSheet';
import type {ModeName, SheetName} from '@skyperch/app/stores/viewerSession';
import {useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {ComponentType} from 'react';

/** What a mode adds to the Viewer while it is active. */
export interface ModeParts {
  /** Hides the button rail and slides the tab bar away. */
  needsRoom?: boolean;
  /** Covers the map, in the page's own coordinates, under the floating controls. */
  OverMap?: ComponentType;
  AboveLoop?: ComponentType;
  /** Shows while no other sheet is open. */
  Sheet?: ComponentType;
}

const MODES: Partial<Record<ModeName, ModeParts>> = {
  draw: {needsRoom: true, OverMap: DrawSurface, AboveLoop: DrawToolbar},
  measure: {needsRoom: true, AboveLoop: MeasurePanel},
  ...TOOL_MODES,
};

export const SHEETS: Partial<Record<SheetName, ComponentType>> = {
  layers: LayersSheet,
  featureText: FeatureTextSheet,
  loop: LoopSheet,
  panes: PanesSheet,
  share: ShareSheet,
};

/** From the top. */
export const RAIL_BUTTONS: ComponentType[] = [LayersButton, PanesButton, DrawButton, MeasureButton, ShareButton, AddFavoriteRailButton, LocateButton];

/** Always mounted above the loop controls. One that only feeds the map renders nothing. */
export const COMPANIONS: ComponentType[] = [LocationMarker, MapOverlays, HazardNotice, MapCards];

export function useModeParts(): ModeParts {
  const mode = useViewerSession('mode');
  return (mode && MODES[mode]) ?? {};
}
