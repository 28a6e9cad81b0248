import type {ServerContext} from '@skyperch/server/capability';
import type {ModelReader} from '@skyperch/server/grids/model/modelReader';
import type {Footprints} from '@skyperch/server/imagery/footprints';
import type {FrameSubject} from '@skyperch/server/imagery/frames/frameTiles';
import type {Renderer} from '@skyperch/server/render/renderer';
import type {Sources} from '@skyperch/server/sources/createSources';
import type {PictureKind, Tiles} from '@skyperch/server/tiles/createTiles';

/** What imagery shares with the picture layers. */
export interface Pipeline {
  sources: Sources;
  renderer: Renderer;
  tiles: Tiles;
  model: ModelReader;
}

export interface ImageryContext extends ServerContext, Pipeline {
  footprints: Footprints;
  frameTiles: PictureKind<FrameSubject>;
}
