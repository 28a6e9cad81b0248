import type {ServerContext} from '@skyperch/server/capability';
import type {Footprints} from '@skyperch/server/imagery/footprints';
import type {Renderer} from '@skyperch/server/render/renderer';
import type {Sources} from '@skyperch/server/sources/createSources';
import type {Tiles} from '@skyperch/server/tiles/createTiles';

/** What imagery shares with the picture layers. */
export interface Pipeline {
  sources: Sources;
  renderer: Renderer;
  tiles: Tiles;
}

export interface ImageryContext extends ServerContext, Pipeline {
  footprints: Footprints;
}
