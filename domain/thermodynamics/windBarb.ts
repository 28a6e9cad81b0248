const FEATHER_LENGTH = 0.42;
const FEATHER_SLANT = 0.14;
const FEATHER_SPACING = 0.14;
const PENNANT_WIDTH = 0.19;
const CALM_RADIUS = 0.12;

/** SVG path data. Stroke `lines`; stroke and fill `pennants`. */
export interface WindBarbPaths {
  lines: string;
  pennants: string;
}

/** Returns the barb of a north wind, from the origin up to y = -`length`. Rotate it clockwise by the wind direction. */
export function createWindBarb(knots: number, length: number): WindBarbPaths {
  let remainingKnots = Math.round(knots / 5) * 5;
  const calmRadius = CALM_RADIUS * length;
  if (remainingKnots === 0) return {lines: `M0 ${-calmRadius}a${calmRadius} ${calmRadius} 0 1 0 0.01 0`, pennants: ''};

  const paths = {lines: `M0 0V${-length}`, pennants: ''};
  // A lone half feather is set in from the tip, so that it is not read as a full one.
  let y = remainingKnots === 5 ? (FEATHER_SPACING - 1) * length : -length;
  for (; remainingKnots >= 50; remainingKnots -= 50) {
    paths.pennants += `M0 ${y}h${FEATHER_LENGTH * length}L0 ${y + PENNANT_WIDTH * length}z`;
    y += (PENNANT_WIDTH + FEATHER_SPACING / 2) * length;
  }
  for (; remainingKnots > 0; remainingKnots -= 10) {
    const size = remainingKnots >= 10 ? length : length / 2;
    paths.lines += `M0 ${y}l${FEATHER_LENGTH * size} ${-FEATHER_SLANT * size}`;
    y += FEATHER_SPACING * length;
  }
  return paths;
}
