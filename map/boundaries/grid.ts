import {wrapLongitude} from '@skyperch/domain/geo/coordinates';
import {COVERAGE} from '@skyperch/map/boundaries/coverage';
import type {BoundaryFeature, BoundaryReader} from '@skyperch/map/boundaries/shapes';
import type {Position} from 'geojson';

function listMultiples(step: number, from: number, to: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({length: Math.floor(to / step) - first + 1}, (_, index) => (first + index) * step);
}

/** Row by row. */
function listIntersections(degrees: number): Position[][] {
  return listMultiples(degrees, COVERAGE.south, COVERAGE.north).map(lat => listMultiples(degrees, COVERAGE.west, COVERAGE.east).map(lon => [wrapLongitude(lon), lat]));
}

function formatDegrees(degrees: number, positive: string, negative: string): string {
  const side = degrees > 0 ? positive : negative;
  return `${Math.abs(degrees)}°${degrees % 180 === 0 ? '' : side}`;
}

export function createGridLineReader(degrees: number): BoundaryReader {
  return () => {
    const parallels = listIntersections(degrees);
    const meridians = parallels[0].map((_, column) => parallels.map(row => row[column]));
    return [...parallels, ...meridians].map(coordinates => ({geometry: {type: 'LineString', coordinates}}));
  };
}

export function createGridLabelReader(degrees: number): BoundaryReader {
  return () =>
    listIntersections(degrees)
      .flat()
      .map(([lon, lat]): BoundaryFeature => ({name: `${formatDegrees(lat, 'N', 'S')} ${formatDegrees(lon, 'E', 'W')}`, geometry: {type: 'Point', coordinates: [lon, lat]}}));
}
