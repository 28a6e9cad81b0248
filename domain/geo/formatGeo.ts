import type {LatLon} from '@skyperch/domain/geo/coordinates';

const COMPASS_POINTS = ['N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE', 'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW'];

/** "35.47° N, 97.52° W" */
export function formatLatLon({lat, lon}: LatLon, decimals: number = 2): string {
  return `${Math.abs(lat).toFixed(decimals)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lon).toFixed(decimals)}° ${lon < 0 ? 'W' : 'E'}`;
}

/** Returns the nearest of 16 points, such as "ENE", for `degrees` in [0, 360]. */
export function formatCompassPoint(degrees: number): string {
  return COMPASS_POINTS[Math.round((degrees / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length];
}
