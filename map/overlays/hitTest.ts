import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {ProjectedFeature} from '@skyperch/map/overlays/layout';
import {isPoint, type ProjectedShape} from '@skyperch/map/projection/geometry';
import type {Coordinate} from 'ol/coordinate.js';
import {MultiPolygon} from 'ol/geom.js';

/** In points. A symbol's target is 44 points wide. */
const HIT_TOLERANCE = {symbol: 22, outline: 12};
const MAX_SYMBOL_HITS = 5;

function getDistance(shape: ProjectedShape, coordinate: Coordinate): number {
  if (shape instanceof MultiPolygon && shape.intersectsCoordinate(coordinate)) return 0;
  const [x, y] = isPoint(shape) ? shape : shape.getClosestPoint(coordinate);
  return Math.hypot(x - coordinate[0], y - coordinate[1]);
}

/** Returns the symbols at `coordinate`, nearest first, then the lines and areas, topmost first. `features` is in draw order. */
export function findFeaturesAt(features: ProjectedFeature[], coordinate: Coordinate, resolution: number): OverlayFeature[] {
  const candidates = features.map(({feature, shape}) => ({feature, isSymbol: isPoint(shape), distance: getDistance(shape, coordinate) / resolution})).reverse();
  const symbols = candidates.filter(({isSymbol, distance}) => isSymbol && distance <= HIT_TOLERANCE.symbol).sort((first, second) => first.distance - second.distance);
  const outlines = candidates.filter(({isSymbol, distance}) => !isSymbol && distance <= HIT_TOLERANCE.outline);
  return [...symbols.slice(0, MAX_SYMBOL_HITS), ...outlines].map(({feature}) => feature);
}
