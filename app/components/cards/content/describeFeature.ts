import {describeAviationHazard, describePilotReport} from '@skyperch/app/components/cards/content/aviation';
import type {CardContent, CardContext} from '@skyperch/app/components/cards/content/cardContent';
import {describeContour, describeFlash, describeWindBarb} from '@skyperch/app/components/cards/content/grids';
import {describeAlert, describeDiscussion, describeOutlook, describeProbSevere, describeStormReport} from '@skyperch/app/components/cards/content/severe';
import {describeFire, describeFront, describePressureCenter, describeStation} from '@skyperch/app/components/cards/content/surface';
import {describeCycloneCoast, describeCyclonePath, describeCyclonePosition, describeDisturbance} from '@skyperch/app/components/cards/content/tropical';
import type {OverlayProperties} from '@skyperch/domain/overlays/overlay';

export function describeFeature(properties: OverlayProperties, context: CardContext): CardContent {
  switch (properties.kind) {
    case 'alert':
      return describeAlert(properties, context);
    case 'discussion':
      return describeDiscussion(properties, context);
    case 'outlook':
      return describeOutlook(properties, context);
    case 'probsevere':
      return describeProbSevere(properties, context);
    case 'storm-report':
      return describeStormReport(properties, context);
    case 'station':
      return describeStation(properties, context);
    case 'front':
      return describeFront(properties, context);
    case 'pressure-center':
      return describePressureCenter(properties, context);
    case 'fire':
      return describeFire(properties, context);
    case 'pirep':
      return describePilotReport(properties, context);
    case 'aviation-hazard':
      return describeAviationHazard(properties, context);
    case 'cyclone-position':
      return describeCyclonePosition(properties, context);
    case 'cyclone-path':
      return describeCyclonePath(properties, context);
    case 'cyclone-coast':
      return describeCycloneCoast(properties, context);
    case 'disturbance':
      return describeDisturbance(properties, context);
    case 'flash':
      return describeFlash(properties, context);
    case 'contour':
      return describeContour(properties, context);
    case 'wind-barb':
      return describeWindBarb(properties, context);
    // The map never reports a tap on these: pictures get a value card, and batches are unpacked first.
    case 'picture':
    case 'flash-batch':
    case 'wind-batch':
      return {};
  }
}
