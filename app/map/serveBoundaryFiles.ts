import type {MapLink} from '@skyperch/app/map/mapLink';
import type {AssetModule} from '@skyperch/app/platform/assets';
import type {AppServices} from '@skyperch/app/services';
import cities from '@skyperch/map/data/cities.mapdata';
import counties from '@skyperch/map/data/counties.mapdata';
import rivers from '@skyperch/map/data/rivers.mapdata';
import roads from '@skyperch/map/data/roads.mapdata';
import shores from '@skyperch/map/data/shores.mapdata';
import states from '@skyperch/map/data/states.mapdata';
import world from '@skyperch/map/data/world.mapdata';
import type {BoundaryFileName} from '@skyperch/map/messages/boundaryFiles';

const ASSET_MODULES: Record<BoundaryFileName, AssetModule> = {cities, counties, rivers, roads, shores, states, world};

/** Answers a page's requests for boundary files, until the returned function is called. */
export function serveBoundaryFiles(map: MapLink, {device, log}: Pick<AppServices, 'device' | 'log'>): () => void {
  async function sendFile(name: BoundaryFileName): Promise<void> {
    const text = await device.readTextAsset(ASSET_MODULES[name]).catch((error: unknown) => {
      log.info({err: error, fileName: name}, 'could not read a boundary file');
      return null;
    });
    map.send({type: 'boundaryFile', name, text});
  }

  return map.on('requestBoundaryFile', ({name}) => void sendFile(name));
}
