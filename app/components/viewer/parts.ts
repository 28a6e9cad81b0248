import {LoopSheet} from '@skyperch/app/components/viewer/LoopSheet';
import {PanesButton, PanesSheet} from '@skyperch/app/components/viewer/PanesSheet';
import type {ModeName, SheetName} from '@skyperch/app/stores/viewerSession';
import {useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {ComponentType} from 'react';

/** What a mode adds to the Viewer while it is active. */
interface ModeParts {
  /** Hides the button rail and slides the tab bar away. */
  needsRoom?: boolean;
  /** Covers the map, in the page's own coordinates, under the floating controls. */
  OverMap?: ComponentType;
  AboveLoop?: ComponentType;
  /** Shows while no other sheet is open. */
  Sheet?: ComponentType;
}

const MODES: Partial<Record<ModeName, ModeParts>> = {};

export const SHEETS: Partial<Record<SheetName, ComponentType>> = {
  loop: LoopSheet,
  panes: PanesSheet,
};

/** From the top. */
export const RAIL_BUTTONS: ComponentType[] = [PanesButton];

/** Always mounted above the loop controls. One that only feeds the map renders nothing. */
export const COMPANIONS: ComponentType[] = [];

export function useModeParts(): ModeParts {
  const mode = useViewerSession('mode');
  return (mode && MODES[mode]) ?? {};
}
