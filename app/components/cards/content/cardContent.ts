import type {Formatter} from '@skyperch/app/components/cards/content/formatter';
import type {ActiveLayer} from '@skyperch/app/layers/layerStates';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';

/** The text of a detail card, in display order. Entries of `facts` and `times` without a value are omitted. */
export interface CardContent {
  /** Overrides the feature's title. */
  title?: string;
  /** A highlighted line above the facts. */
  notice?: string;
  facts?: Record<string, string | undefined>;
  /** ISO 8601 times by label. */
  times?: Record<string, string | undefined>;
  description?: string;
}

export interface CardContext extends ActiveLayer {
  feature: OverlayFeature;
  format: Formatter;
  now: number;
}
