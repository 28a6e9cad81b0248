import {listActiveLayers} from '@skyperch/app/layers/layerStates';
import type {AllowedChoices} from '@skyperch/app/viewer/allowedChoices';
import type {Frame} from '@skyperch/domain/frames';
import type {ServedLayer} from '@skyperch/domain/layers/layer';
import type {Pane} from '@skyperch/domain/viewerState';
import {viewBounds} from '@skyperch/domain/views/boxes';

/** One request for all of a layer's features in a loop. */
export interface OverlayRequest {
  layer: ServedLayer;
  /** Identifies everything in the request except the frame times. Panes with equal keys share one request. */
  key: string;
  isLive: boolean;
  params: Record<string, string | number | boolean | undefined>;
}

export function listOverlayRequests(pane: Pane, choices: AllowedChoices, frames: Frame[], isLive: boolean): OverlayRequest[] {
  // The view's bounds, never the viewport's, so that no request reveals the user's location.
  const bounds = viewBounds(choices.view, choices.satellite, frames.at(-1)?.extent);
  const times = frames.map(frame => frame.scanTime).join(',') || undefined;

  return listActiveLayers(pane.layers).flatMap(({layer, variable, level}) => {
    if (layer.kind === 'bundled') return [];
    const params = {
      sat: choices.satellite,
      view: choices.view.id,
      // A picture is rendered on the view's grid, so its bbox has the same meaning as in /frames.
      bbox: (layer.kind === 'picture' ? choices.bbox : bounds)?.join(','),
      variable: variable?.id,
      level,
      parallax: layer.group === 'lightning' ? choices.parallax : undefined,
      live: isLive,
      packed: true,
    };
    return [{layer, key: `${layer.id}/${JSON.stringify(params)}`, isLive, params: {...params, times}}];
  });
}
