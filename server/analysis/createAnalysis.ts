import {addCrossSectionRoute} from '@skyperch/server/analysis/crossSectionRoute';
import {addSoundingRoute} from '@skyperch/server/analysis/soundingRoute';
import {addTrackRoute} from '@skyperch/server/analysis/trackRoute';
import type {Capability} from '@skyperch/server/capability';
import type {ModelReader} from '@skyperch/server/grids/model/modelReader';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';

export function createAnalysis(context: ImageryContext, model: ModelReader): Capability {
  return {
    addRoutes: api => {
      addSoundingRoute(api, model, context.clock);
      addCrossSectionRoute(api, model, context.clock);
      addTrackRoute(api, context);
    },
  };
}
