import type {Viewer} from '@skyperch/app/viewer/openViewer';

export const DEVICE_MARKER_ID = 'device-position';
const ANCHOR_MARKER_ID = 'location-anchor';

/**
 * Keeps `centerIsLocation` true exactly while a located position is on screen.
 * That position is the center of any camera order made with the flag set: Locate, a favorite saved after it, or the launch.
 * An invisible marker there makes the page report its visibility.
 */
export function trackCenterIsLocation({choices, session, map}: Viewer): void {
  function updateAnchor(): void {
    const {centerIsLocation, fitted, center} = choices.getState();
    if (centerIsLocation && !fitted) map.setMarkers(ANCHOR_MARKER_ID, [{id: ANCHOR_MARKER_ID, kind: 'anchor', position: center}]);
  }

  updateAnchor();
  // A store subscription runs before React's effects, so the page has the marker before it moves the camera.
  session.subscribe((state, previousState) => {
    if (state.cameraOrders !== previousState.cameraOrders) updateAnchor();
  });
  map.on('cameraMoved', ({visibleMarkers}) => {
    const centerIsLocation = visibleMarkers.includes(ANCHOR_MARKER_ID) || visibleMarkers.includes(DEVICE_MARKER_ID);
    if (centerIsLocation !== choices.getState().centerIsLocation) choices.setState({centerIsLocation});
  });
}
