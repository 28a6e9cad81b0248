export const COMPASS_POINTS = 'N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW'.split(' ');

/** The nearest of the 16 compass points to `degrees` true. */
export function formatCompassPoint(degrees: number): string {
  const index = Math.round((((degrees % 360) + 360) / 360) * COMPASS_POINTS.length);
  return COMPASS_POINTS[index % COMPASS_POINTS.length];
}
