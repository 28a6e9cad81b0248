import type {Frame} from '@skyperch/domain/frames';
import type {Bbox} from '@skyperch/domain/geo/coordinates';
import {defaultLayerState, LAYERS} from '@skyperch/domain/layers/catalog';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import type {LayerState} from '@skyperch/domain/viewerState';

const SCAN_INTERVAL = 5 * MINUTE;

const FIRST_SCAN_TIME = Date.parse('2027-05-06T18:00:00Z');
const EAST_CONUS: Omit<Frame, 'productId' | 'scanTime' | 'tileUrlTemplate'> = {
  satellite: 'east',
  viewId: 'conus',
  projection: '+proj=geos +sweep=x +lon_0=-75 +h=35786023 +a=6378137 +b=6356752.31414 +units=m',
  extent: [-3627271, 1583174, 1382772, 4589199],
  width: 2500,
  height: 1500,
  levels: [
    {width: 625, height: 375, columns: 1, rows: 1},
    {width: 1250, height: 750, columns: 1, rows: 1},
    {width: 2500, height: 1500, columns: 2, rows: 2},
  ],
};

/** `frameIndex` may be fractional or negative. */
export function getScanTime(frameIndex: number): number {
  return FIRST_SCAN_TIME + frameIndex * SCAN_INTERVAL;
}

/** Creates consecutive East CONUS frames. Their tile URLs are `productId/frameIndex/level/column/row`. */
export function createFrames(frameCount: number, {productId = 'c13', ...overrides}: Partial<Frame> = {}): Frame[] {
  return Array.from({length: frameCount}, (_, index) => ({
    ...EAST_CONUS,
    productId,
    scanTime: toIsoTime(getScanTime(index)),
    tileUrlTemplate: `${productId}/${index}/{z}/{x}/{y}`,
    ...overrides,
  }));
}

export function parseTileUrl(url: string): {productId: string; frameIndex: number; levelIndex: number} {
  const [productId, frameIndex, levelIndex] = url.split('/');
  return {productId, frameIndex: Number(frameIndex), levelIndex: Number(levelIndex)};
}

export function createLayerStates(layerIds: string[]): LayerState[] {
  return LAYERS.filter(({id}) => layerIds.includes(id)).map(defaultLayerState);
}

interface WarningOptions {
  id: string;
  /** The frame indexes of `validFrom` and `validTo`. */
  frameRange?: [number, number];
  bbox?: Bbox;
  event?: string;
  eventId?: string;
  emergency?: boolean;
}

export function createWarning({id, frameRange = [0, 1000], bbox = [-98, 34, -96, 36], event = 'Tornado Warning', eventId = id, emergency = false}: WarningOptions): OverlayFeature {
  const [validFrom, validTo] = frameRange.map(frameIndex => toIsoTime(getScanTime(frameIndex)));
  const [west, south, east, north] = bbox;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    type: 'Feature',
    id,
    layerId: 'warnings',
    validFrom,
    validTo,
    geometry: {type: 'Polygon', coordinates: [ring]},
    properties: {kind: 'alert', title: event, event, eventId, emergency, area: 'Grady, OK', office: 'NWS Norman OK', startsAt: validFrom, endsAt: validTo},
  };
}
