import {hazardRank} from '@skyperch/domain/layers/hazardColors';
import {outlookLevels} from '@skyperch/domain/layers/outlookColors';
import {FLIGHT_CATEGORY_COLORS, getWorstIntensity, PILOT_REPORT_COLORS} from '@skyperch/domain/layers/symbolColors';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';

const TOP_PRIORITY = 100;

/** Within a layer, a feature with a higher priority is drawn on top, survives thinning and is listed first on a tap. */
export function getDrawPriority({layerId, validFrom, properties}: OverlayFeature): number {
  switch (properties.kind) {
    case 'alert':
      return (properties.emergency ? TOP_PRIORITY : 0) - hazardRank(properties.event);
    case 'outlook':
      return properties.intensityGroup ? TOP_PRIORITY + properties.intensityGroup : outlookLevels(properties.variable).findIndex(({label}) => label === properties.label);
    case 'probsevere':
      return properties.severePercent;
    case 'storm-report':
      return ['wind', 'hail', 'tornado'].indexOf(properties.hazard);
    case 'station': {
      // Thinning must not hide an airport's low ceiling behind a clear neighbor.
      const severity = layerId === 'flight-categories' ? Object.keys(FLIGHT_CATEGORY_COLORS).indexOf(properties.flightCategory ?? '') : 0;
      return severity * TOP_PRIORITY - properties.rank;
    }
    case 'flash':
      return Date.parse(validFrom);
    case 'fire':
      return properties.megawatts ?? 0;
    case 'pirep':
      return (properties.urgent ? TOP_PRIORITY : 0) + Object.keys(PILOT_REPORT_COLORS).indexOf(getWorstIntensity(properties));
    case 'cyclone-path':
      return properties.part === 'cone' ? -1 : 0;
    case 'cyclone-position':
      return 1 + ['past', 'forecast', 'current'].indexOf(properties.phase);
    case 'pressure-center':
      return 1;
    default:
      return 0;
  }
}
