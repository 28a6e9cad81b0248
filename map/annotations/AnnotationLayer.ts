import Feature from 'ol/Feature.js';
import type {Geometry} from 'ol/geom.js';
import VectorLayer from 'ol/layer/Vector.js';
import VectorSource from 'ol/source/Vector.js';
import type {StyleLike} from 'ol/style/Style.js';

const ANNOTATION_Z_INDEX = 1000;

export function createStyledFeature(geometry: Geometry, style: StyleLike): Feature {
  const feature = new Feature(geometry);
  feature.setStyle(style);
  return feature;
}

/** Draws the app's drawings or markers. */
export class AnnotationLayer<Item> {
  items: Item[] = [];
  private readonly source = new VectorSource({wrapX: false, useSpatialIndex: false});
  readonly layer = new VectorLayer({source: this.source, visible: false, zIndex: ANNOTATION_Z_INDEX, renderBuffer: 400, updateWhileAnimating: true, updateWhileInteracting: true});
  private override?: (item: Item) => Item;

  constructor(private readonly toFeatures: (item: Item) => Feature[]) {}

  show(items: Item[]): void {
    if (items.length === this.items.length && items.every((item, index) => item === this.items[index])) return;
    this.items = items;
    this.layer.setVisible(items.length > 0);
    this.draw();
  }

  /** Applies `override` to every item, so that a dragged marker moves without a round trip to the app. */
  setOverride(override: ((item: Item) => Item) | undefined): void {
    this.override = override;
    if (override) this.draw();
  }

  private draw(): void {
    this.source.clear(true);
    this.source.addFeatures(this.items.flatMap(item => this.toFeatures(this.override?.(item) ?? item)));
  }
}
