import {useNow} from '@skyperch/app/hooks/useNow';
import {matchPictures} from '@skyperch/app/layers/frameFeatures';
import {useOverlays, type Overlay} from '@skyperch/app/layers/overlayContext';
import {useMapOverlay, useMapState} from '@skyperch/app/map/useMap';
import {useSetting} from '@skyperch/app/stores/settingsStore';
import {useLoops} from '@skyperch/app/viewer/loopContext';
import {useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {ReactNode} from 'react';

const isVector = ({layer}: Overlay): boolean => layer.kind === 'vector';
const isPicture = ({layer}: Overlay): boolean => layer.kind === 'picture';

function VectorOverlay({overlayKey, features}: {overlayKey: string; features?: OverlayFeature[]}): null {
  useMapOverlay(useViewer().map, overlayKey, features);
  return null;
}

/** Sends every pane's overlays to the map page. Renders nothing. */
export function MapOverlays(): ReactNode {
  const overlaysByPane = useOverlays();
  const [{frames}] = useLoops();
  const [units] = useSetting('units');
  const now = useNow();
  const liveNow = useViewerSession('archivePage') === null ? now : undefined;

  useMapState(useViewer().map, {
    units,
    liveNow: liveNow ?? null,
    overlayKeys: overlaysByPane.map(overlays => Object.fromEntries(overlays.filter(isVector).map(({layer, key}) => [layer.id, key]))),
    pictures: overlaysByPane.map(overlays =>
      Object.fromEntries(overlays.filter(isPicture).map(({layer, reply}) => [layer.id, matchPictures(reply?.features ?? [], frames, liveNow)])),
    ),
  });

  const vectorOverlays = overlaysByPane.flat().filter(isVector);
  const featuresByKey = new Map(vectorOverlays.map(({key, reply}) => [key, reply?.features]));
  return [...featuresByKey].map(([key, features]) => <VectorOverlay key={key} overlayKey={key} features={features} />);
}
