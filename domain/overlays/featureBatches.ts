import type {LatLon} from '@skyperch/domain/geo/coordinates';
import type {OverlayFeature, PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';

// A loop holds thousands of flashes or barbs. Delta-encoded arrays are much smaller than one GeoJSON feature for each point.

/** How long a flash stays on the map, and the shortest window of the lightning grids. */
export const FLASH_LIFETIME = 5 * MINUTE;

/** Quantizes coordinates to about 500 m. */
const UNITS_PER_DEGREE = 200;

export interface Flash extends LatLon {
  time: number;
  areaKm2?: number;
}

export interface WindBarb extends LatLon {
  windDirection: number;
  windKt: number;
}

interface PositionDeltas {
  lonDeltas: number[];
  latDeltas: number[];
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => Math.round(value) - (index === 0 ? 0 : Math.round(values[index - 1])));
}

function decodeDeltas(deltas: number[]): number[] {
  let total = 0;
  return deltas.map(delta => (total += delta));
}

function encodePositions(positions: LatLon[]): PositionDeltas {
  return {lonDeltas: encodeDeltas(positions.map(({lon}) => lon * UNITS_PER_DEGREE)), latDeltas: encodeDeltas(positions.map(({lat}) => lat * UNITS_PER_DEGREE))};
}

function decodePositions({lonDeltas, latDeltas}: PositionDeltas): LatLon[] {
  const latitudes = decodeDeltas(latDeltas);
  return decodeDeltas(lonDeltas).map((longitude, index) => ({lon: longitude / UNITS_PER_DEGREE, lat: latitudes[index] / UNITS_PER_DEGREE}));
}

export function createFlashFeature({lat, lon, time, areaKm2}: Flash): OverlayFeature {
  return {
    type: 'Feature',
    id: `${time}/${lat}/${lon}`,
    layerId: 'lightning-flashes',
    validFrom: toIsoTime(time),
    validTo: toIsoTime(time + FLASH_LIFETIME),
    geometry: {type: 'Point', coordinates: [lon, lat]},
    properties: {kind: 'flash', title: 'Lightning flash', areaKm2},
  };
}

export function packFlashes(flashes: Flash[]): PropertiesOf<'flash-batch'> {
  return {
    kind: 'flash-batch',
    title: 'Lightning flashes',
    ...encodePositions(flashes),
    secondDeltas: encodeDeltas(flashes.map(({time}) => time / SECOND)),
    areasKm2: flashes.map(({areaKm2}) => areaKm2 ?? null),
  };
}

export function packWindBarbs(barbs: WindBarb[]): Omit<PropertiesOf<'wind-batch'>, 'title'> {
  return {
    kind: 'wind-batch',
    ...encodePositions(barbs),
    directionDeltas: encodeDeltas(barbs.map(({windDirection}) => windDirection)),
    knotDeltas: encodeDeltas(barbs.map(({windKt}) => windKt)),
  };
}

function unpackFlashes(batch: PropertiesOf<'flash-batch'>): OverlayFeature[] {
  const seconds = decodeDeltas(batch.secondDeltas);
  return decodePositions(batch).map((position, index) => createFlashFeature({...position, time: seconds[index] * SECOND, areaKm2: batch.areasKm2[index] ?? undefined}));
}

function unpackWindBarbs(feature: OverlayFeature, batch: PropertiesOf<'wind-batch'>): OverlayFeature[] {
  const {title, runTime, validTime} = batch;
  const directions = decodeDeltas(batch.directionDeltas);
  const knots = decodeDeltas(batch.knotDeltas);
  return decodePositions(batch).map(({lat, lon}, index) => ({
    ...feature,
    id: `${feature.id}/${index}`,
    geometry: {type: 'Point', coordinates: [lon, lat]},
    properties: {kind: 'wind-barb', title, windDirection: directions[index], windKt: knots[index], runTime, validTime},
  }));
}

/** Expands each batch into one Point feature for each flash or barb. Other features pass through unchanged. */
export function unpackFeatures(features: OverlayFeature[]): OverlayFeature[] {
  return features.flatMap(feature => {
    if (feature.properties.kind === 'flash-batch') return unpackFlashes(feature.properties);
    if (feature.properties.kind === 'wind-batch') return unpackWindBarbs(feature, feature.properties);
    return [feature];
  });
}
