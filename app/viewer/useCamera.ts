import {useMapEvent} from '@skyperch/app/map/useMap';
import {useAllowedChoices, useViewer, useViewerSession} from '@skyperch/app/viewer/useViewer';
import {homeBox} from '@skyperch/domain/views/boxes';
import {useEffect, useEffectEvent} from 'react';

/** Puts the page's camera where the choices say, and saves where it comes to rest. */
export function useCamera(): void {
  const {map, choices} = useViewer();
  const {view, satellite, lockedView} = useAllowedChoices();
  const cameraOrders = useViewerSession('cameraOrders');
  const isFallback = lockedView !== undefined;

  function placeCamera(): void {
    const {fitted, center, zoom} = choices.getState();
    // The corners of a disk are in space and a sector moves, so those are fitted by their picture.
    const hasNamedArea = view.grid.kind === 'local' || view.grid.sector === 'C';
    map.send(fitted || isFallback ? {type: 'fit', bbox: hasNamedArea ? homeBox(view, satellite) : null} : {type: 'moveCamera', center, zoom});
  }

  const placeLatest = useEffectEvent(placeCamera);
  useEffect(() => placeLatest(), [cameraOrders, isFallback]);
  useMapEvent(map, 'ready', placeCamera);
  // A camera that was moved over the fallback says nothing of the chosen view, which opens fitted when Pro returns.
  useMapEvent(map, 'cameraMoved', ({center, zoom, byUser}) => choices.setState(({fitted}) => ({center, zoom, fitted: isFallback || (fitted && !byUser)})));
}
