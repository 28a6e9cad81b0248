import type {LatLon} from '@skyperch/domain/geo/coordinates';

/** "35.47° N, 97.52° W" */
export function formatLatLon({lat, lon}: LatLon, decimals: number = 2): string {
  return `${Math.abs(lat).toFixed(decimals)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(decimals)}° ${lon < 0 ? 'W' : 'E'}`;
}
