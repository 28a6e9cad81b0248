import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {Send} from '@skyperch/map/bridge';
import type {Pane} from '@skyperch/map/panes/Pane';
import PointerInteraction from 'ol/interaction/Pointer.js';
import type {Pixel} from 'ol/pixel.js';

const HIT_RADIUS = 24;

interface DragState {
  id: string;
  position: LatLon;
  /** From the pointer to the marker at the start of the drag. */
  offset: Pixel;
  hasMoved?: boolean;
}

function findDraggableMarker(pane: Pane, [x, y]: Pixel): DragState | undefined {
  const candidates = pane.markers.items.flatMap((marker): DragState[] => {
    if (marker.kind !== 'handle' && marker.kind !== 'crosshair') return [];
    const pixel = pane.toPixel(marker.position);
    return pixel ? [{id: marker.id, position: marker.position, offset: [pixel[0] - x, pixel[1] - y]}] : [];
  });
  return candidates.sort((first, second) => Math.hypot(...first.offset) - Math.hypot(...second.offset)).find(({offset}) => Math.hypot(...offset) <= HIT_RADIUS);
}

export function createMarkerDrag(pane: Pane, send: Send): PointerInteraction {
  let drag: DragState | undefined;
  return new PointerInteraction({
    handleMoveEvent: ({pixel}) => {
      pane.element.style.cursor = findDraggableMarker(pane, pixel) ? 'move' : '';
    },
    handleDownEvent: ({pixel}) => {
      drag = findDraggableMarker(pane, pixel);
      return drag !== undefined;
    },
    handleDragEvent: ({pixel}) => {
      const position = drag && pane.toPosition([pixel[0] + drag.offset[0], pixel[1] + drag.offset[1]]);
      if (!drag || !position) return;
      const {id} = drag;
      drag = {...drag, position, hasMoved: true};
      pane.markers.setOverride(marker => (marker.id === id ? {...marker, position} : marker));
      send({type: 'markerDragged', id, position, done: false});
    },
    handleUpEvent: () => {
      pane.markers.setOverride(undefined);
      if (drag?.hasMoved) send({type: 'markerDragged', id: drag.id, position: drag.position, done: true});
      return false;
    },
  });
}
