import {createMarkerDrag} from '@skyperch/map/annotations/markerDrag';
import type {Send} from '@skyperch/map/bridge';
import type {FromPage} from '@skyperch/map/messages/fromPage';
import {addKeyboardControls} from '@skyperch/map/panes/keyboard';
import type {Pane} from '@skyperch/map/panes/Pane';
import type {Coordinate} from 'ol/coordinate.js';
import DragPan from 'ol/interaction/DragPan.js';
import MouseWheelZoom from 'ol/interaction/MouseWheelZoom.js';
import PinchZoom from 'ol/interaction/PinchZoom.js';
import Kinetic from 'ol/Kinetic.js';
import type {Pixel} from 'ol/pixel.js';

const DOUBLE_TAP = {delay: 250, points: 20};
const ZOOM_DURATION = 250;

type Tap = Extract<FromPage, {type: 'tap'}>;

function readTap(pane: Pane, pixel: Pixel, coordinate: Coordinate): Tap {
  const features = pane.findFeatures(coordinate).map(({layerId, id}) => ({layerId, id}));
  return {type: 'tap', position: pane.toPosition(pixel), pane: pane.context.index, features};
}

/** OpenLayers treats any two quick taps as a double tap, whatever their distance, which would drop the points of a quick measurement. */
function listenForTaps(pane: Pane, send: Send): void {
  let last: {pixel: Pixel; time: number; timer: ReturnType<typeof setTimeout>} | undefined;
  pane.map.on('click', ({pixel, coordinate}) => {
    const time = performance.now();
    if (last && time - last.time < DOUBLE_TAP.delay && Math.hypot(pixel[0] - last.pixel[0], pixel[1] - last.pixel[1]) < DOUBLE_TAP.points) {
      clearTimeout(last.timer);
      last = undefined;
      pane.view.animate({resolution: pane.viewState.resolution / 2, anchor: coordinate, duration: ZOOM_DURATION});
    } else {
      // Hit-test now: the loop may advance before the timer fires.
      const tap = readTap(pane, pixel, coordinate);
      last = {pixel, time, timer: setTimeout(() => send(tap), DOUBLE_TAP.delay)};
    }
  });
}

export function addGestures(pane: Pane, send: Send): void {
  pane.map.getInteractions().extend([new DragPan({kinetic: new Kinetic(-0.005, 0.05, 100)}), new PinchZoom(), new MouseWheelZoom(), createMarkerDrag(pane, send)]);
  listenForTaps(pane, send);
  addKeyboardControls(pane, coordinate => send(readTap(pane, pane.map.getPixelFromCoordinate(coordinate), coordinate)));
  // Keeps keyboard focus in the app, so that its shortcuts still work after a click on the map.
  pane.element.addEventListener('mousedown', event => event.preventDefault());
  // Pointer capture continues a drag under the app's floating controls.
  pane.element.addEventListener('pointerdown', event => pane.map.getViewport()?.setPointerCapture(event.pointerId));
}
