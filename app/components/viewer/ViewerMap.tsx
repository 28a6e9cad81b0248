import {useIsFocused} from '@react-navigation/native';
import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {MapCanvas} from '@skyperch/app/map/MapCanvas';
import {useMapEvent, useMapState} from '@skyperch/app/map/useMap';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useIsInForeground} from '@skyperch/app/viewer/useAppPresence';
import {useCamera} from '@skyperch/app/viewer/useCamera';
import {useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {Frame} from '@skyperch/domain/frames';
import {getSmallestTileUrl} from '@skyperch/domain/frames';
import {useKeepAwake} from 'expo-keep-awake';
import {useEffect, type ReactNode} from 'react';

const DATA_SAVER_WIDTH = 1400;

function KeepAwake(): null {
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  return null;
}

/** The sharpest level of a modest size, and never the full one. */
function dataSaverLevel({levels}: Frame): number {
  return Math.max(levels.slice(0, -1).filter(level => level.width <= DATA_SAVER_WIDTH).length - 1, 0);
}

/** Loads the first picture while the page is still starting. */
function useHeadStart(newest: Frame | undefined): void {
  const {tiles, viewer} = useRuntime();
  const template = newest?.tileUrlTemplate;
  useEffect(() => {
    if (template && !viewer.map.status.getState().isReady) return tiles.load(getSmallestTileUrl(template)).cancel;
  }, [tiles, viewer, template]);
}

/** The map, kept in step with the choices, the session and the loops. */
export function ViewerMap(): ReactNode {
  const {map, activatePane} = useViewer();
  const {satellite, panes, centerIsLocation} = useAllowedChoices();
  const loops = useLoops();
  const [fps] = useSetting('fps');
  const [dataSaver] = useSetting('dataSaver');
  const seek = useViewerSession('seek');
  const playing = [useViewerSession('playing'), useIsFocused(), useIsInForeground()].every(Boolean);
  const newest = loops[0].frames.at(-1);

  useMapState(map, {
    satellite,
    loops: loops.map(loop => loop.frames),
    layers: panes.map(pane => pane.layers),
    playing,
    fps,
    levelCap: dataSaver && newest ? dataSaverLevel(newest) : null,
    wholeView: centerIsLocation,
  });
  useCamera();
  useHeadStart(newest);
  useEffect(() => map.send({type: 'seek', ...seek}), [map, seek]);
  useMapEvent(map, 'ready', () => map.send({type: 'seek', scanTime: map.status.getState().scanTime}));
  useMapEvent(map, 'tap', ({pane}) => activatePane(pane));

  return (
    <>
      <MapCanvas map={map} />
      {playing && newest && <KeepAwake />}
    </>
  );
}
