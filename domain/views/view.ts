import type {Bbox} from '@skyperch/domain/geo/coordinates';
import type {Satellite} from '@skyperch/domain/satellites';
import type {Tier} from '@skyperch/domain/tiers';

export type ViewGroup = 'wide' | 'meso' | 'hemisphere' | 'ocean' | 'region' | 'subregion' | 'state' | 'metro' | 'custom';

type ViewGrid =
  /** A whole scan on the satellite's own grid, or its north or south half. */
  | {kind: 'fixed'; sector: 'C' | 'F'; width: number; height: number; half?: 'north' | 'south'}
  /** The satellite's own grid wherever the sector points, at the resolution of the product's finest channel. */
  | {kind: 'meso'; sector: 'M1' | 'M2'}
  /** Mercator, from the CONUS scan where that covers it, else the full disk. `bbox` is the named area, before it is widened to the picture's shape. */
  | {kind: 'local'; bbox: Bbox};

export interface View {
  id: string;
  name: string;
  group: ViewGroup;
  tier: Tier;
  /** Those that see it, the one with the better angle first. */
  satellites: Satellite[];
  grid: ViewGrid;
  /** The postal codes of the states that it is mainly about. */
  states?: string[];
}

export type LocalView = View & {grid: {kind: 'local'}};
