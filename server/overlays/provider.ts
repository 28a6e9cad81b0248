import type {Bbox, LatLon} from '@skyperch/domain/geo/coordinates';
import type {GridValue} from '@skyperch/domain/grids/gridValue';
import type {ServedLayer} from '@skyperch/domain/layers/layer';
import type {TextSection} from '@skyperch/domain/overlays/overlay';
import type {Satellite} from '@skyperch/domain/satellites';
import type {Caller} from '@skyperch/server/http/caller';

export interface OverlayRequest {
  layer: ServedLayer;
  /** Oldest first, never empty, and none older than the history. */
  instants: number[];
  /** The last of the instants. */
  time: number;
  /** Asks for the whole span from here to `time` instead. */
  from?: number;
  /** The last instant is the present, which the newest frame shows. */
  live?: boolean;
  bbox?: Bbox;
  /** Checked against the layer's row, or its default. */
  variable?: string;
  level?: number;
  sat?: Satellite;
  view?: string;
  /** Whether the imagery under the layer is corrected for parallax. */
  parallax?: boolean;
  /** Whether flashes and wind barbs may come as batches. */
  packed?: boolean;
  caller: () => Promise<Caller>;
}

export interface OverlayAnswer {
  /** An array of `OverlayFeature` as JSON text. */
  featuresJson: string;
  dataTime: number;
  failed?: boolean;
  skipped?: number;
  thinned?: boolean;
  incomplete?: boolean;
}

/** Answers for one layer. With nothing to show for a source that never loaded, it throws `source_unavailable`. */
export interface OverlayProvider {
  answer: (request: OverlayRequest) => Promise<OverlayAnswer>;
  readValue?: (request: OverlayRequest, point: LatLon) => Promise<GridValue>;
  text?: (featureId: string) => Promise<TextSection[]>;
  /** Runs before the answer when a user presses Retry. */
  retry?: (request: OverlayRequest) => Promise<void>;
}

/** By layer id. */
export type OverlayProviders = Partial<Record<string, OverlayProvider>>;
