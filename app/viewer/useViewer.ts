import {useTier} from '@skyperch/app/accounts/useTier';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import type {ViewerSession} from '@skyperch/app/stores/viewerSession';
import type {ViewerChoices} from '@skyperch/app/stores/viewerStore';
import {allowChoices, type AllowedChoices, type PictureChoices} from '@skyperch/app/viewer/allowedChoices';
import type {Viewer} from '@skyperch/app/viewer/openViewer';
import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

const SMALLEST_TABLET_SIDE = 600;

/** The Viewer's actions, stores and map. It never causes a render. */
export function useViewer(): Viewer {
  return useRuntime().viewer;
}

export function useViewerSession<Name extends keyof ViewerSession>(name: Name): ViewerSession[Name] {
  return useStore(useViewer().session, session => session[name]);
}

export function useFitsFourPanes(): boolean {
  const {width, height} = useWindowDimensions();
  return Math.min(width, height) >= SMALLEST_TABLET_SIDE;
}

function withoutCamera({center, zoom, fitted, ...choices}: ViewerChoices): PictureChoices {
  return choices;
}

export function useAllowedChoices(): AllowedChoices {
  const choices = useStore(useViewer().choices, useShallow(withoutCamera));
  const tier = useTier();
  const fitsFourPanes = useFitsFourPanes();
  return useMemo(() => allowChoices(choices, tier, fitsFourPanes), [choices, tier, fitsFourPanes]);
}

/** The index of the pane on screen that was touched last. */
export function useActivePane(): number {
  const activePane = useViewerSession('activePane');
  return activePane < useAllowedChoices().panes.length ? activePane : 0;
}
