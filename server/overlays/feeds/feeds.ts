import {ACTIVE_ALERTS} from '@skyperch/server/overlays/feeds/alerts/activeAlerts';
import {PAST_WARNINGS} from '@skyperch/server/overlays/feeds/alerts/pastWarnings';
import {AIRMETS} from '@skyperch/server/overlays/feeds/aviation/airmets';
import {METARS, WITH_FLIGHT_CATEGORY} from '@skyperch/server/overlays/feeds/aviation/metars';
import {PILOT_REPORTS} from '@skyperch/server/overlays/feeds/aviation/pilotReports';
import {SIGMETS} from '@skyperch/server/overlays/feeds/aviation/sigmets';
import {TAF_LAYER, TAFS} from '@skyperch/server/overlays/feeds/aviation/tafs';
import {DISCUSSIONS} from '@skyperch/server/overlays/feeds/discussions';
import {FIRES} from '@skyperch/server/overlays/feeds/fires';
import {OUTLOOKS} from '@skyperch/server/overlays/feeds/outlooks';
import {STORM_REPORTS} from '@skyperch/server/overlays/feeds/stormReports';
import {SURFACE_ANALYSIS} from '@skyperch/server/overlays/feeds/surfaceAnalysis';
import {CYCLONES} from '@skyperch/server/overlays/feeds/tropical/cyclones';
import {DISTURBANCES} from '@skyperch/server/overlays/feeds/tropical/disturbances';
import type {StoredLayer} from '@skyperch/server/overlays/history/historyProvider';
import type {Feed} from '@skyperch/server/overlays/polling/feed';

export const FEEDS: Feed[] = [
  ACTIVE_ALERTS,
  PAST_WARNINGS,
  DISCUSSIONS,
  ...OUTLOOKS,
  STORM_REPORTS,
  SURFACE_ANALYSIS,
  METARS,
  TAFS,
  PILOT_REPORTS,
  ...SIGMETS,
  AIRMETS,
  FIRES,
  CYCLONES,
  ...DISTURBANCES,
];

/** Where a layer's features are stored. Station plots and flight categories draw the same reports. */
export function storedLayer(layerId: string): StoredLayer {
  if (!METARS.layerIds.includes(layerId)) return {storedLayerId: layerId};
  return {storedLayerId: 'stations', companionLayerId: TAF_LAYER, variant: layerId === 'flight-categories' ? WITH_FLIGHT_CATEGORY : undefined};
}
