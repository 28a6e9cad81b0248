import type {TiledPicture} from '@skyperch/domain/frames';
import {PicturePainter} from '@skyperch/map/pictures/PicturePainter';
import {CanvasLayer} from '@skyperch/map/rendering/CanvasLayer';
import {PANE_MARGIN} from '@skyperch/map/rendering/PaneCanvas';
import type {Surface} from '@skyperch/map/rendering/Surface';

/** A tiled picture above the imagery, such as a radar mosaic. */
export class PictureLayer extends CanvasLayer {
  protected readonly movingMargin = PANE_MARGIN;
  private readonly painter = new PicturePainter(this.grid);

  show(picture: TiledPicture | null): void {
    if (this.painter.setPicture(picture)) this.invalidate();
  }

  protected hasContent(): boolean {
    return this.painter.isDecoded();
  }

  protected paint(surface: Surface): void {
    this.painter.paint(surface);
  }
}
