import type {Pane} from '@skyperch/map/panes/Pane';
import {COLORS} from '@skyperch/map/theme';
import type {Coordinate} from 'ol/coordinate.js';
import {shiftKeyOnly} from 'ol/events/condition.js';
import KeyboardPan from 'ol/interaction/KeyboardPan.js';
import KeyboardZoom from 'ol/interaction/KeyboardZoom.js';

const PAN_STEP = 48;
const FINE_PAN_STEP = 4;
const INSTRUCTIONS = 'Arrows move the map, + and − zoom, Enter selects';

/** Makes the pane a tab stop. While it has keyboard focus, page.css shows its label and a crosshair on the coordinate that Enter selects. */
export function addKeyboardControls(pane: Pane, onSelect: (coordinate: Coordinate) => void): void {
  const {element, map} = pane;
  element.tabIndex = 0;
  element.role = 'application';
  element.ariaLabel = INSTRUCTIONS;
  element.style.color = COLORS.text;
  element.style.setProperty('--halo-color', COLORS.page);

  map.getInteractions().extend([new KeyboardPan({pixelDelta: PAN_STEP}), new KeyboardPan({pixelDelta: FINE_PAN_STEP, condition: shiftKeyOnly}), new KeyboardZoom()]);
  element.addEventListener('keydown', ({key}) => {
    if (key === 'Enter') onSelect(pane.viewState.center);
  });
}
