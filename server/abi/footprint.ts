import type {TiledPicture} from '@skyperch/domain/frames';
import type {Viewpoint} from '@skyperch/domain/geo/fixedGrid';

/** Where an ABI image lies, as its own file states it. The extent runs along the outer pixel edges, in projected meters. */
export interface Footprint {
  viewpoint: Viewpoint;
  extent: TiledPicture['extent'];
  width: number;
  height: number;
}
