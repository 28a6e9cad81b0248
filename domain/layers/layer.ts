export const LAYER_GROUPS = [
  {id: 'radar', name: 'Radar'},
  {id: 'lightning', name: 'Lightning'},
  {id: 'hazards', name: 'Hazards'},
  {id: 'outlooks', name: 'Outlooks/Guidance'},
  {id: 'model', name: 'Model'},
  {id: 'surface', name: 'Surface/Obs'},
  {id: 'aviation', name: 'Aviation'},
  {id: 'fires', name: 'Fires'},
  {id: 'tropical', name: 'Tropical'},
  {id: 'boundaries', name: 'Boundaries'},
] as const;

export interface LayerVariable {
  id: string;
  name: string;
  /** The pressure levels that it comes at, in hPa. */
  levels?: readonly number[];
  defaultLevel?: number;
}

interface LayerBasics {
  id: string;
  group: (typeof LAYER_GROUPS)[number]['id'];
  name: string;
  /** One line on what it shows. */
  summary: string;
  credit: string;
  defaultOpacity: number;
  /** Higher draws on top: pictures from 100, broad areas from 200, boundaries from 300, lines and points from 400, urgent hazards from 500. */
  defaultOrder: number;
  /** The first is the default. */
  variables?: readonly LayerVariable[];
}

/** Ships inside the map page. */
export interface BundledLayer extends LayerBasics {
  kind: 'bundled';
}

/** Comes from `/overlays`, as shapes or as tiles. */
export interface ServedLayer extends LayerBasics {
  kind: 'vector' | 'picture';
  refreshInterval: number;
  /** The age of its data past which it is marked as stale. */
  staleAfter: number;
}

export type Layer = BundledLayer | ServedLayer;

/** The server and the app both ask, each by its own clock, since either can be the one that is behind. */
export function isStale(layer: ServedLayer, dataTime: number, now: number): boolean {
  return now - dataTime > layer.staleAfter;
}
